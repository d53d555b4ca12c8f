import {leader, line, makeBasic, makeLegend} from '../../testing/support/deckLines';
import {makeCard} from '../../testing/support/makeCard';
import {EARLY_PAIR} from '../../testing/support/scoringCards';
import {groupsOf} from './grouping';
import {suggestChanges} from './suggestions';

const [swamp, island] = [makeBasic('Swamp', 'B'), makeBasic('Island', 'U')];
const spell = (name, oracle_text, fields = {}) =>
  makeCard(name, {
    type_line: 'Instant',
    oracle_text,
    cmc: 2,
    mana_cost: '{1}{B}',
    edhrec_rank: 100,
    ...fields,
  });
const general = leader(
  makeLegend('General', '', {mana_cost: '{2}{B}', cmc: 3, color_identity: ['U', 'B']}),
);
const fillers = (count, fields = {}) =>
  Array.from({length: count}, (_, at) => line(spell(`Filler ${at}`, '', {cmc: 3, ...fields})));
const deck = [general, line(swamp, 40), ...fillers(59)];
const kill = (name, fields) => spell(name, 'Destroy target creature.', fields);
const suggest = (lines, owned, others = []) =>
  suggestChanges(lines, {owned, others}, {intent: 'normal'});
const added = suggestions => suggestions.map(({add}) => add.name);

test('owned cards come before better ones that are not, and each says why', async () => {
  const others = ['A', 'B', 'C'].map(name => kill(name, {cmc: 1}));
  const suggestions = await suggest(deck, [kill('Mine')], others);
  expect(suggestions).toMatchObject([
    {add: {name: 'Mine'}, isOwned: true, why: {gap: 'removal'}, whyCut: 'weakest'},
    {isOwned: false},
    {isOwned: false},
  ]);
  expect(new Set([...added(suggestions), ...suggestions.map(({cut}) => cut.name)]).size).toBe(6);
  expect(suggestions.every(({gain}) => gain > 0)).toBe(true);
});

test('nothing is offered that is off-colour, banned, held already or of another bracket', async () => {
  const held = kill('Held');
  const lines = [...deck.slice(0, -2), line(held), line(EARLY_PAIR[0])];
  const owned = [
    kill('Red', {color_identity: ['R']}),
    kill('Banned', {legalities: {commander: 'banned'}}),
    kill('Held', {set: 'old'}),
    kill('Changer', {game_changer: true}),
    spell('Ruin', 'Destroy all lands.'),
    {...EARLY_PAIR[1], edhrecRank: 1},
    kill('Fine'),
  ];
  expect(added(await suggest(lines, owned))).toEqual(['Fine']);
});

test('a deck that is short of lands or of a colour gets basic lands', async () => {
  const [starved] = await suggest([general, line(swamp, 25), ...fillers(74)], []);
  expect(starved).toMatchObject({add: swamp, why: {gap: 'lands'}});
  const blue = [general, line(swamp, 38), line(island, 2), ...fillers(59, {mana_cost: '{2}{U}'})];
  expect((await suggest(blue, []))[0]).toMatchObject({
    add: island,
    cut: swamp,
    why: {gap: 'colors'},
  });
});

test('an unfinished deck gets no advice', async () => {
  expect(await suggest([general, line(swamp, 30)], [kill('Mine')])).toEqual([]);
});

test('every card stands in one group, by type, mana value or role', () => {
  const cards = [
    swamp,
    kill('Kill'),
    spell('Wipe', 'Destroy all creatures.', {cmc: 9}),
    spell('No', 'Counter target spell.'),
  ];
  const items = cards.map(card => ({card, row: {name: card.name, qty: 1, section: 'main'}}));
  const kinds = grouping => groupsOf(items, grouping).map(({kind, count}) => `${kind} ${count}`);
  expect(kinds('type')).toEqual(['Instant 3', 'Land 1']);
  expect(kinds('manaValue')).toEqual(['mv2 2', 'mv7 1', 'Land 1']);
  expect(kinds('role')).toEqual(['removal 1', 'sweeper 1', 'counterspell 1', 'Land 1']);
});
