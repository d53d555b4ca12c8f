import assert from 'node:assert/strict';
import {before, test} from 'node:test';
import {CardCatalog} from '@deckbuilder/core/cards/cardCatalog';
import {fromScryfall} from '@deckbuilder/core/cards/fromScryfall';
import {searchCatalogue} from '@deckbuilder/core/catalogue/searchCatalogue';
import {SAMPLE_CARDS} from '@deckbuilder/server/localCards/sample/sampleCards';
import fc from 'fast-check';
import {catalogueOf} from '../../tools/cards/nodeDatabase';
import {SEARCH_CARDS, SEARCHES} from './searchExamples';

const sample = SAMPLE_CARDS.map(raw => fromScryfall(raw, 1));
let small, large;
before(async () => ([small, large] = [await catalogueOf(SEARCH_CARDS), await catalogueOf(sample)]));

const find = async (text, reader = small) => (await searchCatalogue(reader, text, 1, 1000)).cards;
const names = async text => (await find(text)).map(card => card.name);
const content = card => card && {...card, fetchedAt: 0, isCatalogued: 0, edhrecRank: 0};

test('each search finds its cards', async () => {
  for (const [query, expected] of SEARCHES) {
    assert.deepEqual((await names(query)).sort(), expected, query);
  }
});

test('an exact name comes first, then the most played', async () => {
  assert.deepEqual(await names('thunder dart'), ['Thunder Dart', 'Thunder Dartmaster']);
  assert.deepEqual(await names('thund'), ['Thunder Dartmaster', 'Thunder Dart']);
  for (const text of ['Truth or Dare', 'truth or da', '(truth or dare) id<=wu', 'truth or dsre']) {
    assert.equal((await names(text))[0], 'Truth or Dare', text);
  }
  assert.deepEqual(await names("ulm's ward:red"), ["Ûlm's Ward: Red"]);
  await assert.rejects(names('otag:ramp'), {code: 'unknownTerm'});
});

test('a card is shown in its usual printing among those that match', async () => {
  const sets = async text => (await find(text)).map(card => card.setCode);
  assert.deepEqual(await sets('!"thunder dart"'), ['tst']);
  assert.deepEqual(await sets('dart r:rare'), ['new']);
  assert.deepEqual(await sets('Laser Volley'), ['new']);
  assert.deepEqual(await sets('t:instant unique:prints order:usd'), ['new', 'tst']);
});

test('tokens and digital cards show only if asked for, or if nothing else matches', async () => {
  assert.deepEqual(await names('web dart'), ['Web Dart']);
  assert.deepEqual(await names('set:ttst'), ['Rat']);
  assert.deepEqual(await names('t:rat include:extras'), ['Rat', 'Truth Seeker']);
});

test('pages follow one another without a gap', async () => {
  const paged = [];
  for (let page = 1, hasMore = true; hasMore; page++) {
    const found = await searchCatalogue(large, 'order:mv', page);
    paged.push(...found.cards);
    hasMore = found.hasMore;
  }
  assert.deepEqual(paged, await find('order:mv', large));
  assert.ok(paged.length > 200);
});

test('every card comes out as it went in, however it is asked for', async () => {
  for (const [reader, cards] of [
    [small, SEARCH_CARDS],
    [large, sample],
  ]) {
    const memory = new CardCatalog(cards);
    const identifiers = cards.flatMap(
      ({
        scryfallId,
        name,
        faces,
        otherNames,
        setCode,
        collectorNumber,
        mtgoId = 1,
        tcgplayerId = 1,
        cardmarketId = 1,
      }) => [
        {scryfallId},
        {name},
        {name: otherNames?.[0] ?? faces.at(-1).name},
        {name, setCode},
        {setCode, collectorNumber},
        {mtgoId},
        {tcgplayerId},
        {cardmarketId},
      ],
    );
    assert.deepEqual(
      (await reader.lookUp(identifiers)).map(content),
      (await memory.lookUp(identifiers)).map(content),
    );
    assert.deepEqual((await reader.names()).sort(), (await memory.names()).sort());
    assert.deepEqual(await reader.sets(), await memory.sets());
    const {name} = cards[0];
    assert.deepEqual(
      (await reader.printings(name)).map(content),
      memory.printingsOf(name).map(content),
    );
  }
});

test('any mix of terms finds the cards that have a printing of which it is true', async () => {
  const term = fc.constantFrom(
    ['t:creature', card => card.faces.some(face => face.typeLine.includes('Creature'))],
    ['c:g', card => card.colors.includes('G')],
    ['id<=wu', card => card.colorIdentity.every(color => 'WU'.includes(color))],
    ['mv<3', card => card.manaValue < 3],
    ['pow>=2', card => card.faces.some(face => Number(face.power) >= 2)],
    ['set:old', card => card.setCode === 'old'],
    ['r:rare', card => card.rarity === 'rare'],
    ['eur>1', ({prices: {eur}}) => (eur.plain ?? eur.foil) > 100],
  );
  const {query} = fc.letrec(tie => ({
    query: fc.oneof(
      {maxDepth: 3},
      term,
      tie('query').map(([text, holds]) => [`-(${text})`, card => !holds(card)]),
      fc
        .tuple(tie('query'), tie('query'), fc.boolean())
        .map(([[a, first], [b, second], isOr]) =>
          isOr
            ? [`(${a} or ${b})`, card => first(card) || second(card)]
            : [`(${a} ${b})`, card => first(card) && second(card)],
        ),
    ),
  }));
  const ids = cards => [...new Set(cards.map(card => card.oracleId))].sort();
  await fc.assert(
    fc.asyncProperty(
      query,
      fc.constantFrom('name', 'usd', 'set', 'edhrec'),
      async ([text, holds], order) => {
        const found = await find(`${text} include:extras order:${order}`, large);
        assert.deepEqual(ids(found), ids(sample.filter(holds)));
        assert.ok(found.every(holds));
      },
    ),
    {seed: 1, numRuns: 100},
  );
});

test('no text upsets the database', async () => {
  const piece = fc.constantFrom(
    ...'( ) - " \' ! or t: o: cn: mv< a * [ % \\ \0 ? é 9e999 \ud800'.split(' '),
    ' ',
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, {maxLength: 8}), pieces =>
      find(pieces.join('')).then(
        () => {},
        error => assert.match(error.code, /badSearch|unknownTerm/),
      ),
    ),
    {seed: 1, numRuns: 300},
  );
});
