import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CardCatalog} from '@deckbuilder/core/cards/cardCatalog';
import {fromScryfall} from '@deckbuilder/core/cards/fromScryfall';
import {CardReader} from '@deckbuilder/core/recognition/cardReader';
import {Lexicon} from '@deckbuilder/core/recognition/lexicon';
import {drawCard} from '@deckbuilder/server/localCards/cardPicture';
import type {ServedCard} from '@deckbuilder/server/localCards/cardShelf';
import {SAMPLE_CARDS, sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import sharp from 'sharp';
import {cardPng} from '../../testing/support/cardPhoto';
import {cardScene} from '../../testing/support/cardScene';
import {makeRawCard} from '../../testing/support/makeCard';
import {loadNodeModel} from '../model/nodeRuntime';
import {decodePhoto} from './photo';
import {photoScanner} from './photoScanner';

const volley = sampleRaw('Cinder Volley');
const sentinel = sampleRaw('Harbor Sentinel');
const scholar = sampleRaw('Tidewater Scholar');
const listed = makeRawCard(scholar.name, {
  set: 'plst',
  collector_number: `${scholar.set.toUpperCase()}-${scholar.collector_number}`,
});
const token = makeRawCard('Squirrel', {
  set: `t${sentinel.set}`,
  collector_number: sentinel.collector_number,
  layout: 'token',
});
// Real cards are named like keywords and types, and like the start of other names.
const decoys = ['Vigilance', 'Trample', 'Human Soldier', 'Harbor'].map(name => makeRawCard(name));
const catalog = new CardCatalog(
  [...SAMPLE_CARDS, listed, token, ...decoys].map(raw => fromScryfall(raw, 0)),
);
const scanner = photoScanner(catalog);

async function scan(photo: Buffer, many = false) {
  const cards = await (await scanner)(await decodePhoto(photo), many);
  return cards.map(({name, set, number, sure}) => `${name} ${set} ${number}${sure ? '' : '?'}`);
}

const sureOf = (card: ServedCard) => `${card.name} ${card.set} ${card.collector_number}`;
const namesIn = async (photo: Buffer) =>
  (await (await scanner)(await decodePhoto(photo), true)).map(card => card.name);
const onTable = (card: ServedCard | Buffer, turn = 0) =>
  cardScene(1300, 1300, [{card, left: 110, top: 90, turn}]);
const svg = (body: string) => Buffer.from(`<svg width="630" height="880">${body}</svg>`);
const drawnOver = (card: ServedCard, shapes: string) =>
  Buffer.from(drawCard(card).replace('</svg>', `${shapes}</svg>`));

test('reads the name and printing of a card that fills the picture', async () => {
  for (const card of [
    volley,
    sampleRaw('Cinder Volley', 'old'),
    sampleRaw("Jötun's Séance"),
    sampleRaw('Island'),
  ]) {
    assert.deepEqual(await scan(await cardPng(card)), [sureOf(card)]);
  }
});

for (const turn of [17, 90, 180, 270, 325]) {
  test(`reads a card turned by ${turn} degrees`, async () => {
    assert.deepEqual(await scan(await onTable(sentinel, turn)), [sureOf(sentinel)]);
  });
}

test('reads a dim, soft and slanted photo', async () => {
  const slanted = await sharp(await onTable(volley))
    .affine([1, 0.15, 0.04, 0.85], {background: '#b59a76'})
    .toBuffer();
  assert.deepEqual(await scan(await sharp(slanted).linear(0.25, 6).blur(1.1).toBuffer()), [
    sureOf(volley),
  ]);
});

test('reads a card whose edges are out of the picture', async () => {
  const top = sharp(await cardPng(sentinel)).extract({left: 36, top: 40, width: 480, height: 560});
  assert.deepEqual(await scan(await top.toBuffer()), [sureOf(sentinel)]);
});

test('one face gives the whole card', async () => {
  assert.deepEqual(await scan(await onTable(sampleRaw('Flare'))), [sureOf(sampleRaw('Flare'))]);
});

test('a card in another language, or under a flavour name, is known by its collector line', async () => {
  const german = {...sentinel, lang: 'de', printed_name: 'Wache des Hafens'};
  assert.deepEqual(await scan(await onTable(german)), [sureOf(sentinel)]);
  assert.deepEqual(await scan(await onTable(sampleRaw('Cinder Volley', 'far'))), [
    sureOf(sampleRaw('Cinder Volley', 'far')),
  ]);
});

test("a symbol in the border marks The List's reprint, which is never sure", async () => {
  const marked = drawnOver(scholar, '<path d="M11 826h20v18l-10 16-10-16z" fill="#fff"/>');
  assert.deepEqual(await scan(await onTable(marked)), [
    `${scholar.name} plst ${listed.collector_number}?`,
  ]);
  assert.deepEqual(await scan(await onTable(scholar)), [sureOf(scholar)]);
});

test('a hidden title does not turn a keyword into a sure card', async () => {
  const glared = drawnOver(sentinel, '<rect x="38" y="44" width="554" height="54" fill="#fff"/>');
  assert.deepEqual(await scan(await onTable(glared)), [`${sureOf(sentinel)}?`]);
});

test('the star makes a foil and the dot does not, in a sharp photo and a soft one', async () => {
  const finishes = [];
  for (const foil of [true, false]) {
    const photo = await onTable(
      Buffer.from(drawCard({...volley, lang: 'de', printed_name: 'Aschensalve'}, {foil})),
      12,
    );
    for (const version of [photo, await sharp(photo).linear(0.5, 10).blur(1.2).toBuffer()]) {
      const [card] = await (await scanner)(await decodePhoto(version));
      finishes.push(`${card?.finish} ${card?.language}`);
    }
  }
  assert.deepEqual(finishes, ['foil de', 'foil de', 'plain de', 'plain de']);
});

test('a token in another language is not the card with its number', async () => {
  const printed = {...token, set: sentinel.set, lang: 'de', printed_name: 'EICHHORN'};
  assert.deepEqual(await scan(await onTable(printed)), [`${sureOf(token)}?`]);
});

test('a card in another language is read upside down', async () => {
  const german = {...volley, lang: 'de', printed_name: 'Aschensalve'};
  assert.deepEqual(await scan(await onTable(german, 200)), [sureOf(volley)]);
});

test('a title whose letters run together is guessed, and is not sure', async () => {
  const soft = await sharp(await onTable(volley, 30))
    .blur(3.8)
    .toBuffer();
  const [card] = await (await scanner)(await decodePhoto(await sharp(soft).resize(420).toBuffer()));
  assert.deepEqual([card?.name, card?.sure], [volley.name, false]);
});

test('rules text gives no card when the title and the collector line are hidden', async () => {
  const covers =
    '<rect x="26" y="26" width="578" height="80" fill="#fff"/><rect y="818" width="630" height="50" fill="#111"/>';
  for (const oracle_text of ['Trample', 'When Harbor Sentinel', 'Cinder Volley']) {
    assert.deepEqual(await scan(await onTable(drawnOver({...scholar, oracle_text}, covers))), []);
  }
});

test('an empty table, a card back and a letter give nothing', async () => {
  const back =
    svg(`<rect width="630" height="880" rx="28" fill="#111"/><rect x="28" y="28" width="574" height="824" fill="#6b4526"/>
    <ellipse cx="315" cy="440" rx="250" ry="380" fill="#9a6236"/><g text-anchor="middle" fill="#8fb4e0">
    <text x="315" y="250" font-size="110">MAGIC</text><text x="315" y="320" font-size="44">The Gathering</text>
    <text x="315" y="790" font-size="40">DECKMASTER</text></g>`);
  const letter = svg(`<rect width="630" height="880" fill="#fff"/><g font-size="30">
    <text x="50" y="90">Dear customer,</text><text x="50" y="560">your order 2024 has shipped.</text></g>`);
  for (const photo of [
    await cardScene(900, 1200, []),
    await onTable(back),
    await onTable(letter),
  ]) {
    assert.deepEqual([await scan(photo), await scan(photo, true)], [[], []]);
  }
});

test('a fan gives each title, copies included, and no type line or keyword', async () => {
  const cards = [volley, scholar, volley, sentinel];
  const fan = cards.map((card, at) => ({
    card,
    left: 90 + 25 * at,
    top: 40 + 115 * at,
    turn: 2 * at - 3,
  }));
  assert.deepEqual(
    await namesIn(await cardScene(1000, 1400, fan)),
    cards.map(card => card.name),
  );
});

test('a binder page gives each card with its printing', async () => {
  const cards = [
    volley,
    scholar,
    sentinel,
    sampleRaw('Mossback Colossus'),
    sampleRaw('Forest'),
    volley,
  ];
  const page = cards.map((card, at) => ({
    card,
    left: 60 + 680 * (at % 3),
    top: 50 + 930 * Math.floor(at / 3),
  }));
  assert.deepEqual(
    (await scan(await cardScene(2120, 1920, page), true)).sort(),
    cards.map(sureOf).sort(),
  );
});

test('a card that the lexicon lacks still gives its title and collector line', async () => {
  const reader = await CardReader.load(loadNodeModel);
  const picture = await decodePhoto(await onTable(sentinel));
  const reading = await reader.readOne(picture, new Lexicon([], []), {quick: true});
  assert.deepEqual(
    [
      reading?.names,
      reading?.title.replace(' ', ''),
      reading?.setCodes[0]?.text,
      reading?.numbers[0]?.text,
    ],
    [[], 'HarborSentinel', sentinel.set, sentinel.collector_number],
  );
});

test('pixels that do not match their size, or too many of them, are refused', async () => {
  const read = await scanner;
  const data = new Uint8Array(400);
  await assert.rejects(read({data, width: 64, height: 64, order: 'rgba'}), {
    code: 'pictureCorrupt',
  });
  await assert.rejects(read({data, width: 9000, height: 9000, order: 'rgba'}), {
    code: 'pictureTooLarge',
  });
  assert.deepEqual(await read({data, width: 10, height: 10, order: 'rgba'}), []);
  assert.deepEqual(
    await read({data: new Uint8Array(4 * 32 * 9000), width: 9000, height: 32, order: 'rgba'}),
    [],
  );
});
