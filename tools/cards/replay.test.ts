import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {CardCatalog} from '@deckbuilder/core/cards/cardCatalog';
import {makeCard} from '../../testing/support/makeCard';
import {startReplayServer} from './replayServer';
import {replayStory, storySchema} from './replayStory';

const catalog = new CardCatalog(
  ['Bolt', 'Opt', 'Ring'].map((name, at) => makeCard(name, {collector_number: String(at)})),
);

let server;
before(async () => (server = await startReplayServer()));
after(() => server.close());

/** `a take 2 Box` is a step on device a. Steps are about Bolt unless they name another card. */
function stepsOf(text) {
  const [on, verb, ...words] = text.split(' ');
  if (on === 'sync') return [...'abcab'].map(device => ({on: device, do: 'sync'}));
  const name = words.find(word => /^(Opt|Ring)$/.test(word)) ?? 'Bolt';
  const [first, second, third] = words.filter(word => word !== name);
  const [qty, place] = [Number(first), word => (word === '-' ? '' : word)];
  const details = {
    move: {qty, to: place(second), location: place(third ?? '')},
    edit: {
      set: Object.fromEntries([first?.split('=')].filter(Boolean)),
      location: place(second ?? ''),
    },
    import: {label: first, text: `Quantity,Name\n${words.slice(1).join('\n')}\n`},
    'undo-import': {label: first},
    backup: {},
    restore: {},
    sync: {},
    'deck-add': {qty, deck: second ?? 'D'},
    'deck-cut': {qty, deck: second ?? 'D'},
    'deck-rename': {deck: 'D', to: first},
  }[verb] ?? {qty, location: second ?? ''};
  return [{on, do: verb, name, ...details}];
}

const describe = ({cards, decks}) =>
  [
    ...cards.map(({name, qty, location, condition}) =>
      [qty, name !== 'Bolt' && name, location, condition !== 'NM' && condition]
        .filter(Boolean)
        .join(' '),
    ),
    ...decks.map(
      deck =>
        `${deck.name}: ${deck.cards
          .map(row => `${row.qty} ${row.name}`)
          .sort()
          .join(' ')}`,
    ),
  ].join(', ');

const FOUR = 'a add 4; sync';
const TWO_LOTS = 'a add 2; b add 1; sync';
const STORIES = [
  [`${FOUR}; a move 3 Box; b edit notes=x`, '1, 3 Box'],
  [`${FOUR}; a move 3 Box; b edit condition=LP`, '1 LP, 3 Box LP'],
  [`${FOUR}; b edit condition=LP; a move 3 Box; a move 1 Deck Box`, '1 LP, 2 Box LP, 1 Deck LP'],
  [`${FOUR}; a move 3 Box; b edit location=Crate`, '3 Box, 1 Crate'],
  [`${FOUR}; a move 3 Box; sync; b edit condition=LP`, '1 LP, 3 Box'],
  [`${FOUR}; a edit location=Box; b edit condition=LP`, '4 Box LP'],
  [`${FOUR}; a edit location=Box; b edit location=Crate`, '4 Crate'],
  [`${FOUR}; a edit condition=LP; b add 1`, '4 LP, 1'],
  [`${FOUR}; a take 4; b edit location=Crate`, ''],
  ['a add 1 Binder; b add 2 binder', '3 Binder'],

  // A recount that empties one entry of a stack still speaks for the whole stack.
  ['a add 1; a add 3; sync; a count 3; b count 6; a edit condition=LP; a count 5', '5 LP'],
  ['a add 1; a add 3; sync; b move 3 Box; b edit notes=x; b take 1; a count 3', '2 Box'],

  [`${FOUR}; a move 1 Box; b move 1 Box`, '2, 2 Box'],
  [`${FOUR}; a move 1 Box; b move 1 Crate`, '2, 1 Box, 1 Crate'],
  [`${FOUR}; a move 3 Box; b move 3 Crate`, '1 Box, 3 Crate'],
  [`${FOUR}; a move 3 Box; b move 3 Box`, '4 Box'],
  [`${FOUR}; a move 4 Box; b move 4 Crate`, '4 Crate'],
  [`${FOUR}; a move 4 Box; b take 1`, '3 Box'],
  [`${FOUR}; a move 3 Box; b take 2`, '2 Box'],
  [`${FOUR}; a move 3 Box; a move 2 Deck Box; b take 3`, '1 Deck'],
  [`${FOUR}; a move 3 Box; b take 4`, ''],
  [`${TWO_LOTS}; a move 1 Box; b move 1 Crate`, '1, 1 Box, 1 Crate'],
  [`${TWO_LOTS}; a move 1 Box; b take 1`, '1, 1 Box'],
  [`${TWO_LOTS}; a take 1; a move 1 Box; a take 1; b take 1`, ''],

  [`${FOUR}; a take 1; b take 1; c take 1`, '1'],
  [`${FOUR}; a take 3; b take 3`, ''],
  [`${FOUR}; a take 3; b take 3; a add 2`, '2'],
  [`${FOUR}; a take 3; b take 3; sync; c add 1`, '1'],
  [`${FOUR}; a move 2 Box; sync; a take 2; b take 2`, '2 Box'],
  [`${FOUR}; a add 2; b take 1`, '5'],
  [`${TWO_LOTS}; a take 1; b take 1`, '1'],
  [`${TWO_LOTS}; a take 1; b take 1; c take 1`, ''],
  [`${TWO_LOTS}; a take 1; a edit location=Box; b take 1`, '1 Box'],

  [`${FOUR}; a count 6; b count 6`, '6'],
  [`${FOUR}; a count 6; b count 3`, '3'],
  [`${FOUR}; a count 6; b count 4`, '4'],
  [`${FOUR}; a count 6; b take 1`, '5'],
  [`${FOUR}; b take 1; a count 6`, '5'],
  [`${FOUR}; b take 1; b sync; a sync; a count 6`, '6'],
  [`${FOUR}; a count 2; b add 3`, '5'],
  [`${FOUR}; a count 1; b take 3`, ''],
  [`${FOUR}; a count 6; a take 1; b count 3`, '2'],
  [`${FOUR}; a add 2; a count 3; b count 5`, '7'],
  [`${FOUR}; a move 3 Box; b count 6`, '3, 3 Box'],
  [`${FOUR}; a move 3 Box; b count 2`, '2 Box'],
  [`${FOUR}; a count 6; b edit condition=LP`, '6 LP'],
  [`${TWO_LOTS}; a count 1; b count 5`, '5'],
  [`${TWO_LOTS}; a count 1; b count 5; a count 2`, '2'],
  [`${TWO_LOTS}; a count 2; b take 1`, '1'],
  [`${TWO_LOTS}; a count 2; b take 2`, ''],

  ['a import i 4,Bolt 2,Opt; b import j 2,Opt 4,Bolt', '4, 2 Opt'],
  ['a import i 4,Bolt; sync; b import j 4,Bolt 1,Opt', '4, 1 Opt'],
  ['a import i 4,Bolt; a move 3 Box; a edit condition=LP; a import j 4,Bolt', '1 LP, 3 Box'],
  ['a import i 4,Bolt; a edit location=Box; b import j 4,Bolt', '4 Box'],
  ['a import i 1,Bolt 4,Opt; b import j 1,Bolt 4,Ring', '2, 4 Opt, 4 Ring'],
  ['a import i 4,Bolt 2,Opt; b import j 1,Ring 2,Opt 4,Bolt', '4, 2 Opt, 1 Ring'],
  ['a import i 4,Bolt; b import j 3,Bolt', '7'],
  ['a import i 4,Bolt; a undo-import i; b import j 4,Bolt', '4'],
  ['a import i 4,Bolt; a undo-import i; a import j 4,Bolt', '4'],
  ['a import i 4,Bolt; a move 2 Box; a undo-import i', ''],
  ['a add 1; a import i 4,Bolt; sync; b move 2 Box; c undo-import i', '1'],
  ['a add 1; a import i 4,Bolt; sync; a move 2 Box; a undo-import i; b undo-import i', '1'],
  ['a import i 4,Bolt; sync; b add 2; a take 1; a undo-import i', '2'],
  ['a import i 4,Bolt; a count 6; a undo-import i', '2'],

  ['a add 3; a backup; a move 1 Box; a restore', '2, 1 Box'],
  ['a add 1; a add 1; a backup; a move 1 Box; a restore', '1, 1 Box'],
  ['a add 4; a backup; a take 4; a restore; a restore', '4'],
  ['a add 4; a backup; a take 4; sync; a restore; b restore', '4'],
  ['a add 4; a backup; a take 4; a add 3; a restore', '4'],
  ['a add 4; a backup; a count 3; a edit condition=LP; a restore', '3 LP'],
  ['a add 4; a backup; a take 4; a sync; c restore', ''],
  ['a add 4; a backup; a move 3 Box; a edit condition=LP; a sync; c restore', '1 LP, 3 Box'],
  ['a add 4; a backup; c add 1; c restore', '5'],
  [`${FOUR}; a take 1; a backup; b take 1; b restore`, '2'],

  ['a deck-add 1; sync; a deck-add 1 Opt; b deck-rename E', 'E: 1 Bolt 1 Opt'],
  ['a deck-add 1; sync; a deck-add 1 Opt; b deck-add 1 Opt; c deck-cut 1', 'D: 1 Opt'],
  ['a deck-add 1; sync; b deck-cut 1; a deck-add 2', 'D: 3 Bolt'],
  ['a deck-add 1; a backup; a deck-cut 1; a deck-add 1 Opt; a sync; c restore', 'D: 1 Opt'],
];

for (const [script, expected] of STORIES) {
  test(`${script} leaves ${expected || 'nothing'}`, async () => {
    // Whichever device reaches the server first, the end is the same.
    for (const order of ['abc', 'cba']) {
      const ending = [...order].map(device => `${device} sync`);
      const steps = [...script.split('; '), ...ending].flatMap(stepsOf);
      const played = await replayStory(server, catalog, storySchema.parse({id: script, steps}));
      assert.equal(played.skipped, undefined);
      assert.deepEqual(Object.values(played.devices).map(describe), Array(3).fill(expected), order);
    }
  });
}
