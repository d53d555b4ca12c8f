import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CardReader} from '@deckbuilder/core/recognition/cardReader';
import {Lexicon} from '@deckbuilder/core/recognition/lexicon';
import type {ManyOptions, OnProgress} from '@deckbuilder/core/recognition/many/manyCards';
import {drawCard} from '@deckbuilder/server/localCards/cardPicture';
import {SAMPLE_CARDS, sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import {cardScene, type Placed} from '../../testing/support/cardScene';
import {loadNodeModel} from '../model/nodeRuntime';
import {ensureModels} from '../model/prepare';
import {decodePhoto} from './photo';

const OTHER_NAMES = [
  'Vigilance',
  'Start Your Engines',
  'Wandering Minstrel',
  'Human Soldier',
  'Goblin Guide',
  'Swords to Plowshares',
  'Lightning',
  'Lightning Bolt',
  'Lightning Helix',
];
const sampleNames = [...new Set(SAMPLE_CARDS.map(card => card.name))];
const lexicon = new Lexicon(
  [...sampleNames, ...OTHER_NAMES],
  [{code: 'smp', name: 'Sample', cardCount: 1, releasedAt: '2024-01-01', digital: false}],
);
const sentinel = sampleRaw('Harbor Sentinel');
const titled = (name: string) => ({...sentinel, name});

ensureModels();
const reader = CardReader.load(loadNodeModel);

async function read(photo: Promise<Buffer>, options?: ManyOptions, onProgress?: OnProgress) {
  return (await reader).readMany(
    await decodePhoto(await photo, true),
    lexicon,
    options,
    onProgress,
  );
}

/** In alphabetical order, with a question mark where the name is not sure. */
const namesIn = async (photo: Promise<Buffer>, options?: ManyOptions) =>
  (await read(photo, options))
    .map(({names, nameSure}) => `${names[0]?.name}${nameSure ? '' : '?'}`)
    .sort();

const deckNames = sampleNames
  .filter(name => /^\w+ \w+$/.test(name))
  .filter((_, at) => at % 7 === 0);
const columns: Placed[] = deckNames.slice(0, 16).map((_, at) => ({
  card: sampleRaw(deckNames[at % 4 === 3 ? at - 1 : at]!),
  left: 300 + 250 * Math.floor(at / 4) + 4 * (at % 3),
  top: 200 + 48 * (at % 4),
  height: 310,
  turn: (at % 3) - 1,
}));
const deck = cardScene(1700, 900, columns);

test('columns of small overlapped cards give every copy, where it lies, with rising progress', async () => {
  const shares: number[] = [];
  const readings = await read(deck, {}, share => shares.push(share) > 0);
  assert.equal(readings.length, 16);
  for (const {card, left, top} of columns) {
    const there = readings.find(
      ({place}) => Math.hypot(place.x - left - 25, place.y - top - 26) < 15,
    );
    assert.equal(there?.names[0]?.name, (card as {name: string}).name);
  }
  assert.ok(shares.length > 10 && shares.at(-1)! > 0.95 && shares.at(-1)! <= 1);
  assert.deepEqual(
    shares,
    [...shares].sort((a, b) => a - b),
  );
});

test('stops at the first report that is answered with false', async () => {
  let reports = 0;
  assert.deepEqual(await read(deck, {}, () => ++reports < 2), []);
  assert.equal(reports, 2);
});

test('reads cards at any angle, and one in another language by its collector line', async () => {
  const german = {...sampleRaw('Cinder Volley'), lang: 'de', printed_name: 'Feuriger Hagel'};
  const cards = [german, ...deckNames.slice(0, 3).map(name => sampleRaw(name))];
  const readings = await read(
    cardScene(
      1800,
      1800,
      cards.map((card, at) => ({
        card,
        left: 30 + 880 * (at % 2),
        top: 30 + 880 * Math.floor(at / 2),
        height: 680,
        turn: [140, 35, 180, 265][at],
      })),
    ),
  );
  assert.deepEqual(
    readings
      .map(({names, language, numbers}) => names[0]?.name ?? `${language} ${numbers[0]?.text}`)
      .sort(),
    [`de ${german.collector_number}`, ...deckNames.slice(0, 3)].sort(),
  );
});

/** Each card shows `shown` pixels of its width, and the last shows all. */
function row(...cards: [name: string, shown: number][]) {
  let right = 40;
  const placed = [...cards, [sentinel.name, 0] as const].map(([name, shown]) => ({
    card: titled(name),
    left: (right += shown) - shown,
    top: 40,
    height: 440,
  }));
  return cardScene(right + 360, 520, placed);
}

test('a title cut short is completed when one name fits, and is never sure', async () => {
  assert.deepEqual(await namesIn(row(['Swords to Plowshares', 142], ['Goblin Guide', 200])), [
    'Goblin Guide',
    'Harbor Sentinel',
    'Swords to Plowshares?',
  ]);
});

test('expected names choose among those that fit a cut title, and add no card', async () => {
  const photo = row(['Lightning Helix', 104], ['Goblin', 200]);
  const namesWith = (...expected: string[]) => namesIn(photo, {expected});
  assert.deepEqual(await namesWith('Lightning Helix'), ['Harbor Sentinel', 'Lightning Helix?']);
  // The Goblin's title ends in plain view, so it is not the beginning of Goblin Guide.
  assert.deepEqual(await namesWith('Goblin Guide', 'Swords to Plowshares'), [
    'Harbor Sentinel',
    'Lightning?',
  ]);
});

test('rules and flavour text never become cards, even when the title is hidden', async () => {
  const lines = ['Vigilance', 'Start your engines!', 'Harbor Sentinel', '—Wandering Minstrel'];
  const text = lines.map(
    (line, at) =>
      `<text x="62" y="${590 + 62 * at}" font-family="Liberation Serif, serif" font-size="30">${line}</text>`,
  );
  const wordy = drawCard({...sentinel, oracle_text: ''}).replace(
    '</svg>',
    `${text.join('')}</svg>`,
  );
  const glared = wordy.replace(
    '</svg>',
    '<rect y="30" width="630" height="80" fill="#fff"/></svg>',
  );
  const photo = cardScene(1400, 1000, [
    {card: Buffer.from(wordy), left: 40, top: 60},
    {card: Buffer.from(glared), left: 730, top: 60},
  ]);
  // The second card may be known by its collector line, which gives no name.
  const names = (await read(photo)).flatMap(reading => reading.names.slice(0, 1));
  assert.deepEqual(
    names.map(({name}) => name),
    ['Harbor Sentinel'],
  );
});
