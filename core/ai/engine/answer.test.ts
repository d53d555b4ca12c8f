import {SAMPLE_CARDS} from '@deckbuilder/server/localCards/sample/sampleCards';
import {sumBy} from 'es-toolkit/math';
import fc from 'fast-check';
import {makeCard} from '../../../testing/support/makeCard';
import {artifact, creature, EARLY_PAIR, sorcery} from '../../../testing/support/scoringCards';
import {
  BAD_PICKS,
  carelessAdvice,
  COMMANDER,
  GOOD_PICK,
} from '../../../testing/vendors/carelessAdvice';
import {hasType, isLand, oracleTextOf} from '../../cards/card';
import {fromScryfall} from '../../cards/fromScryfall';
import {canLead} from '../../deckRules/commanders';
import {warningsOf} from '../../deckRules/warnings';
import {hasRole} from '../../scoring/roles';
import {scoreDeck} from '../../scoring/scoreDeck';
import {aiRequestSchema} from '../request';
import {answer} from './answer';
import {CardPool, lowestPrice} from './cardPool';
import {Ranking} from './ranking';
import {readTheme} from './theme';

const pool = new CardPool();
const middleEarth = {set_name: 'Tales of Middle-earth', edhrec_rank: 30_000, cmc: 6};
for (const raw of SAMPLE_CARDS) pool.add(fromScryfall(raw, 1));
pool.add(makeCard('Old Pipe', {...middleEarth, prices: {usd: '90.00'}}));
pool.add(makeCard('Second Supper', middleEarth));
const rare = {edhrec_rank: 20_000, prices: {usd: '5.00'}};
const legend = {type_line: 'Legendary Creature — Human', color_identity: ['W', 'U', 'B', 'R', 'G']};
for (const card of [
  ...EARLY_PAIR.map(piece => ({...piece, edhrecRank: 300})),
  creature('Odo the Great', '', 3, {...legend, game_changer: true, edhrec_rank: 30_000}),
  creature('Wall Marshal', 'Creatures you control with defender can attack.', 3, legend),
  creature('Grave Counter', 'Whenever another creature you control dies, scry 1.', 3, legend),
  creature('Low Wall', 'Defender', 2, {...rare, keywords: ['Defender']}),
  artifact('Bone Altar', 'Sacrifice a creature: Scry 1.', 1, rare),
  artifact('Kindred Horn', 'As this artifact enters, choose a creature type.', 3, {
    edhrec_rank: 4_000,
  }),
  sorcery(
    'Parting Gift',
    'Destroy target creature. Its controller creates a 3/3 green Ape creature token.',
    1,
    {edhrec_rank: 2, prices: {usd: '16.85'}},
  ),
])
  pool.add(card);

const FIVE_COLORS = 'Orrin, Prism Sovereign';
const usd = cents => ({cents, currency: 'usd'});
const ask = (kind, input, model?) => answer(aiRequestSchema.parse({kind, input}), {pool, model});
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
    const singles = pool.playable
      .filter(entry => canLead(entry.card))
      .map(entry => [entry.card.name]);
    expect(singles.length).toBeGreaterThan(3);
    for (const commanders of [...singles, ['Tamsin, Tide Caller', 'Corvin, Night Courier']]) {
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
    const model = saying({cards: ['Second Supper', 'second supper', BAD_PICKS.banned]});
    expect(namesOf((await ask('build', input)).cards)).not.toContain('Second Supper');
    const result = await ask('build', input, model);
    expect(namesOf(result.cards)).toContain('Second Supper');
    expect(result).toMatchObject({engine: 'model', notes: [{code: 'dropped', count: 2}]});
  });

  test('a cap covers the whole deck and no unpriced card, or is said to be out of reach', async () => {
    const build = async (limits = {}) => {
      const input = {commanders: [FIVE_COLORS], ...limits};
      const {cards, notes} = await ask('build', input, saying({cards: [GOOD_PICK, 'Old Pipe']}));
      return {
        names: namesOf(cards),
        cents: costOf(linesOf(cards)),
        over: notes.find(note => note.cents),
      };
    };
    const commanderCents = lowestPrice(pool.named(FIVE_COLORS), 'usd');
    await expect(build({budget: usd(commanderCents - 1)})).rejects.toMatchObject({
      code: 'aiCommanderOverCap',
    });
    const cheapest = await build({budget: usd(commanderCents + 100)});
    expect(cheapest.over).toEqual({code: 'overBudget', ...usd(cheapest.cents)});
    const cap = cheapest.cents + 2_000;
    expect((await build()).cents).toBeGreaterThan(cap);
    for (const capped of [
      await build({budget: usd(cap)}),
      await build({theme: `under $${cap / 100}`}),
    ]) {
      expect(capped.cents).toBeLessThanOrEqual(cap);
      expect(capped.over).toBeUndefined();
      expect(capped.names).not.toContain(GOOD_PICK);
    }
  });

  describe.each([
    ['the engine', () => undefined],
    ['a model', cards => saying({cards})],
  ])('whatever %s prefers', (_, preferring) => {
    const build = (limits, cards) =>
      ask('build', {commanders: [FIVE_COLORS], ...limits}, preferring(cards));

    test.each([
      [{}, 3],
      [{theme: 'casual, bracket 2'}, 2],
      [{theme: 'casual', bracket: 4}, 4],
      [{bracket: 1}, 2],
    ])('%j gives a deck that is, and plays like, bracket %i', async (limits, bracket) => {
      const {cards, notes} = await build(limits, [
        ...gameChangers,
        ...namesOf(EARLY_PAIR),
        'Salt the Earth',
      ]);
      expect(scoreDeck(linesOf(cards), {intent: 'normal'})).toMatchObject({
        bracket,
        playsLike: bracket,
      });
      expect(notes.filter(note => note.code !== 'dropped')).toEqual([]);
    });

    test('what the theme rules out stays out', async () => {
      const elves = namesOf(
        pool.playable.map(entry => entry.card).filter(card => hasType(card, 'Elf')),
      );
      const unwanted = [...elves, 'Meridian Ring'];
      const found = async theme =>
        namesOf((await build({theme}, unwanted)).cards).filter(name => unwanted.includes(name));
      expect((await found('elves')).length).toBeGreaterThan(1);
      expect(await found('No elves or Meridian Ring')).toEqual([]);
    });

    test('a price for each card holds', async () => {
      const lines = linesOf((await build({theme: 'no cards over $1'}, ['Old Pipe'])).cards);
      expect(lines.filter(line => !line.isCommander && costOf([{...line, qty: 1}]) > 100)).toEqual(
        [],
      );
    });

    test('"no combos" holds in bracket 4 too', async () => {
      const combosWith = async theme =>
        scoreDeck(linesOf((await build({bracket: 4, theme}, namesOf(EARLY_PAIR))).cards), {
          intent: 'normal',
        }).combos;
      expect(await combosWith('')).not.toEqual([]);
      expect(await combosWith('no combos')).toEqual([]);
    });

    test('only owned cards are used, and what that costs the deck is said', async () => {
      const request = {kind: 'build', input: {commanders: [COMMANDER], theme: '', onlyOwned: true}};
      const resources = {pool, model: preferring([GOOD_PICK])};
      const {cards, notes} = await answer(
        {...request, owned: ['Old Pipe', BAD_PICKS.offColor]},
        resources,
      );
      expect(cards.map(row => [row.name, row.qty])).toEqual([
        [COMMANDER, 1],
        ['Old Pipe', 1],
        ['Forest', 98],
      ]);
      expect(notes.slice(0, 2)).toEqual([
        {code: 'fewGameChangers', bracket: 2},
        {code: 'extraBasics', count: 62},
      ]);
      await expect(answer({...request, owned: []}, resources)).rejects.toMatchObject({
        code: 'aiNoCards',
      });
    });
  });

  test('a commander above the bracket, and words that are not understood, are reported', async () => {
    const {notes} = await ask('build', {
      commanders: ['Odo the Great'],
      theme: 'spicy ramp, no cheese',
      bracket: 2,
    });
    expect(notes).toEqual(
      expect.arrayContaining([
        {code: 'commanderBracket', bracket: 3},
        {code: 'unknownWords', words: 'spicy, cheese'},
      ]),
    );
  });

  test.each([
    ['Wall Marshal', 'Low Wall'],
    ['Grave Counter', 'Bone Altar'],
    [COMMANDER, 'Kindred Horn'],
  ])('%s gets the unpopular %s, which others do not', async (commander, supply) => {
    const namesFor = async name => namesOf((await ask('build', {commanders: [name]})).cards);
    const synergyWith = name => {
      const {card} = pool.named(name);
      const ranking = new Ranking(pool, {
        commanders: [card],
        colors: card.colorIdentity,
        theme: readTheme('', pool),
      });
      return ranking.synergyOf(pool.named(supply));
    };
    expect(await namesFor(commander)).toContain(supply);
    expect(await namesFor('Odo the Great')).not.toContain(supply);
    expect(synergyWith(commander)).toBeGreaterThan(synergyWith('Odo the Great') + 1);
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
      const cutsWith = async (theme, model?) => {
        const input = {
          deck: deckOf(FIVE_COLORS, ['Old Pipe', 'Cinder Volley'], theme),
          budget: usd(100),
        };
        return namesOf((await ask(kind, input, model)).swaps.map(swap => swap.cut));
      };
      expect(await cutsWith('')).toContain('Old Pipe');
      const model = saying({swaps: [{add: 'Meridian Ring', cut: 'Old Pipe', reason: 'Better.'}]});
      expect(await cutsWith('Lord of the Rings', model)).not.toContain('Old Pipe');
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

  test.each([undefined, saying({cards: ['Parting Gift']})])(
    'tokens are for us, and a price limits each card: %#',
    async model => {
      const cardsFor = async theme =>
        linesOf((await ask('package', {theme, size: 5}, model)).cards).map(line => line.card);
      expect(namesOf(await cardsFor('removal'))).toContain('Parting Gift');
      const [tokens, cheap] = [await cardsFor('tokens'), await cardsFor('removal under $1')];
      expect(tokens.map(oracleTextOf)).toContainEqual(expect.stringMatching(/Create .* tokens?/));
      expect(namesOf(tokens)).not.toContain('Parting Gift');
      expect(
        cheap.filter(card => hasRole(card, 'removal') && costOf([{card, qty: 1}]) <= 100),
      ).toHaveLength(5);
    },
  );

  test('a theme that nothing matches gives no padding', async () => {
    const result = await ask('package', {theme: 'xyzzy', size: 5});
    expect(result).toMatchObject({
      cards: [],
      notes: [
        {code: 'unknownWords', words: 'xyzzy'},
        {code: 'fewCards', count: 5},
      ],
    });
  });
});
