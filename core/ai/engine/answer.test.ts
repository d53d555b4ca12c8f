import {SAMPLE_CARDS} from '@deckbuilder/server/localCards/sample/sampleCards';
import {sumBy} from 'es-toolkit/math';
import fc from 'fast-check';
import {makeCard} from '../../../testing/support/makeCard';
import {
  BAD_PICKS,
  carelessAdvice,
  COMMANDER,
  GOOD_PICK,
} from '../../../testing/vendors/carelessAdvice';
import {isBasicLand, isLand} from '../../cards/card';
import {fromScryfall} from '../../cards/fromScryfall';
import {canLead} from '../../deckRules/commanders';
import {warningsOf} from '../../deckRules/warnings';
import {hasRole} from '../../scoring/roles';
import {scoreDeck} from '../../scoring/scoreDeck';
import {aiRequestSchema} from '../request';
import {answer} from './answer';
import {CardPool, lowestPrice} from './cardPool';

const pool = new CardPool();
const middleEarth = {set_name: 'Tales of Middle-earth', edhrec_rank: 30_000, cmc: 6};
for (const raw of SAMPLE_CARDS) pool.add(fromScryfall(raw, 1));
pool.add(makeCard('Old Pipe', {...middleEarth, prices: {usd: '90.00'}}));
pool.add(makeCard('Second Supper', middleEarth));

const FIVE_COLORS = 'Orrin, Prism Sovereign';
const usd = cents => ({cents, currency: 'usd'});
const ask = (kind, input, adviser?) =>
  answer(aiRequestSchema.parse({kind, input}), {pool, adviser});
const saying = ({cards = [], swaps = []}) => ({
  pickCards: async () => cards,
  pickSwaps: async () => swaps,
});
const namesOf = rows => rows.map(row => row.name);
const linesOf = rows =>
  rows.map(({name, qty, section, isCommander = section === 'commander'}) => ({
    card: pool.named(name).card,
    qty,
    isCommander,
  }));
const costOf = lines =>
  sumBy(lines, ({card, qty}) => qty * lowestPrice(pool.named(card.name), 'usd'));
const deckOf = (commander, names, theme = '') => ({
  id: 'deck',
  theme,
  cards: [{name: commander, qty: 1, isCommander: true}, ...names.map(name => ({name, qty: 1}))],
});
const swapped = (deck, swaps) =>
  linesOf([
    ...deck.cards.filter(row => !swaps.some(swap => swap.cut.name === row.name)),
    ...swaps.map(swap => ({name: swap.add.name, qty: 1})),
  ]);
const bracketOf = lines => scoreDeck(lines, {intent: 'normal'}).bracket;
const gameChangers = namesOf(
  pool.playable.map(entry => entry.card).filter(card => card.gameChanger),
);
const spellsOf = async commander =>
  namesOf(
    linesOf((await ask('build', {commanders: [commander]})).cards)
      .filter(({card, isCommander}) => !isCommander && !isLand(card) && !card.gameChanger)
      .map(line => line.card),
  );

describe('building', () => {
  test('every commander gets a legal deck of 100 cards with 33 to 40 lands', async () => {
    const leaders = pool.playable
      .filter(entry => canLead(entry.card))
      .map(entry => [entry.card.name]);
    expect(leaders.length).toBeGreaterThan(3);
    for (const commanders of [...leaders, ['Tamsin, Tide Caller', 'Corvin, Night Courier']]) {
      const result = await ask('build', {commanders});
      const lines = linesOf(result.cards);
      expect(result.engine).toBe('builtIn');
      expect(warningsOf(lines)).toEqual([]);
      const lands = sumBy(lines, line => (isLand(line.card) ? line.qty : 0));
      expect(lands).toBeGreaterThanOrEqual(33);
      expect(lands).toBeLessThanOrEqual(40);
    }
  });

  test('whatever a model names, the deck is legal', async () => {
    const anyName = fc.oneof(fc.constantFrom(...namesOf(SAMPLE_CARDS)), fc.string());
    await fc.assert(
      fc.asyncProperty(fc.array(anyName, {maxLength: 300, size: 'max'}), async cards => {
        const result = await ask('build', {commanders: [COMMANDER]}, saying({cards}));
        expect(warningsOf(linesOf(result.cards))).toEqual([]);
      }),
      {seed: 1, numRuns: 20},
    );
  });

  test("a model's good pick is kept and its bad ones are counted", async () => {
    const input = {commanders: [FIVE_COLORS]};
    const adviser = saying({cards: ['Second Supper', 'second supper', BAD_PICKS.banned]});
    expect(namesOf((await ask('build', input)).cards)).not.toContain('Second Supper');
    const result = await ask('build', input, adviser);
    expect(namesOf(result.cards)).toContain('Second Supper');
    expect(result).toMatchObject({engine: 'model', notes: [{code: 'dropped', count: 2}]});
  });

  test('a cap is kept without unpriced cards, or said to be out of reach', async () => {
    const build = async cents => {
      const input = {
        commanders: [FIVE_COLORS],
        budget: cents === undefined ? undefined : usd(cents),
      };
      const {cards, notes} = await ask('build', input, saying({cards: [GOOD_PICK, 'Old Pipe']}));
      const paid = linesOf(cards).filter(line => !line.isCommander && !isBasicLand(line.card));
      return {names: namesOf(cards), cents: costOf(paid), over: notes.find(note => note.cents)};
    };
    const [lavish, cheapest] = [await build(undefined), await build(0)];
    expect(cheapest.over).toEqual({code: 'overBudget', ...usd(cheapest.cents)});
    const cap = cheapest.cents + 2_000;
    const capped = await build(cap);
    expect(lavish.cents).toBeGreaterThan(cap);
    expect(capped.cents).toBeLessThanOrEqual(cap);
    expect(capped.over).toBeUndefined();
    expect(capped.names).not.toContain(GOOD_PICK);
  });

  test('a theme that names a universe brings in its cards', async () => {
    const {cards, notes} = await ask('build', {commanders: [FIVE_COLORS], theme: 'LOTR please'});
    expect(namesOf(cards)).toEqual(expect.arrayContaining(['Old Pipe', 'Second Supper']));
    expect(notes).toEqual([{code: 'universe', name: 'The Lord of the Rings'}]);
  });

  test.each([
    [['Nobody At All'], 'aiUnknownCard'],
    [['Cinder Volley'], 'aiCommander'],
    [[COMMANDER, FIVE_COLORS], 'aiCommander'],
  ])('%j cannot lead', async (commanders, code) => {
    await expect(ask('build', {commanders})).rejects.toMatchObject({code});
  });
});

describe('analysis', () => {
  test('optimising replaces illegal cards first, and keeps the bracket', async () => {
    const deck = deckOf(COMMANDER, ['Old Pipe', BAD_PICKS.offColor, BAD_PICKS.banned]);
    const {swaps} = await ask('optimise', {deck});
    expect(namesOf(swaps.map(swap => swap.cut)).indexOf('Old Pipe')).toBe(2);
    expect(warningsOf(swapped(deck, swaps)).map(warning => warning.rule)).toEqual(['size']);
    expect(bracketOf(swapped(deck, swaps))).toBe(2);
  });

  test("only a model's sound swaps are shown", async () => {
    const deck = deckOf(COMMANDER, ['Old Pipe']);
    const advice = [
      {add: GOOD_PICK, cut: COMMANDER, reason: 'No.'},
      ...carelessAdvice('Old Pipe').swaps,
    ];
    const {swaps, notes} = await ask('synergy', {deck}, saying({swaps: advice}));
    expect(swaps).toMatchObject([{add: {name: GOOD_PICK}, cut: {name: 'Old Pipe'}}]);
    expect(notes).toEqual([{code: 'dropped', count: 6}]);
  });

  test.each(['optimise', 'synergy', 'budget'])(
    '%s cuts no card of the deck’s universe',
    async kind => {
      const cutsWith = async (theme, adviser?) => {
        const input = {
          deck: deckOf(FIVE_COLORS, ['Old Pipe', 'Cinder Volley'], theme),
          budget: usd(100),
        };
        return namesOf((await ask(kind, input, adviser)).swaps.map(swap => swap.cut));
      };
      expect(await cutsWith('')).toContain('Old Pipe');
      const adviser = saying({swaps: [{add: 'Meridian Ring', cut: 'Old Pipe', reason: 'Better.'}]});
      expect(await cutsWith('Lord of the Rings', adviser)).not.toContain('Old Pipe');
    },
  );

  test.each([
    [4, 3, []],
    [4, 2, []],
    [4, 1, [{code: 'bracketByOwner', bracket: 1}]],
    [0, 3, []],
    [0, 4, []],
  ])('a deck with %i Game Changers is tuned to bracket %i', async (count, target, notes) => {
    const names = [...(await spellsOf(FIVE_COLORS)), 'Old Pipe', ...gameChangers.slice(0, count)];
    const deck = deckOf(FIVE_COLORS, names);
    const result = await ask('bracket', {deck, target});
    expect(result.swaps.length).toBeGreaterThan(0);
    expect(bracketOf(swapped(deck, result.swaps))).toBe(Math.max(target, 2));
    expect(result.notes).toEqual(notes);
  });

  test('a bracket that the colours cannot reach is said to be missed', async () => {
    const deck = deckOf(COMMANDER, await spellsOf(COMMANDER));
    const {notes} = await ask('bracket', {deck, target: 4});
    expect(notes).toEqual([{code: 'bracketMissed', bracket: 3}]);
  });

  test('a budget cut reaches its target, or says how close it gets', async () => {
    const deck = deckOf(FIVE_COLORS, ['Old Pipe', ...gameChangers]);
    const cents = costOf(linesOf(deck.cards.slice(0, 1))) + 1_000;
    const met = await ask('budget', {deck, budget: usd(cents)});
    expect(costOf(swapped(deck, met.swaps))).toBeLessThanOrEqual(cents);
    expect(met.notes).toEqual([]);
    const missed = await ask('budget', {deck, budget: usd(0)});
    expect(missed.notes).toEqual([
      {code: 'overBudget', ...usd(costOf(swapped(deck, missed.swaps)))},
    ]);
  });

  test('a deck without a commander is refused', async () => {
    const deck = {id: 'deck', cards: [{name: 'Old Pipe', qty: 1}]};
    await expect(ask('optimise', {deck})).rejects.toMatchObject({code: 'aiNoCommander'});
  });
});

describe('packages', () => {
  test("a package meets the need, in the deck's colours, without the deck's own cards", async () => {
    const deck = deckOf(COMMANDER, ['Meridian Ring']);
    const {cards} = await ask('package', {theme: 'some ramp', size: 8, deck});
    const lines = linesOf(cards);
    expect(lines.filter(line => hasRole(line.card, 'ramp'))).toHaveLength(8);
    expect(warningsOf([...linesOf(deck.cards), ...lines]).map(({rule}) => rule)).toEqual(['size']);
  });

  test('a theme that nothing matches gives no padding', async () => {
    const result = await ask('package', {theme: 'xyzzy', size: 5});
    expect(result).toMatchObject({cards: [], notes: [{code: 'fewCards', count: 5}]});
  });
});
