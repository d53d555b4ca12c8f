import {leader, line} from '../../../testing/support/deckLines';
import {makeCard} from '../../../testing/support/makeCard';
import {EARLY_PAIR, extraTurn, LATE_PAIR, NEW_SET} from '../../../testing/support/scoringCards';
import {indexRatings, NO_RATINGS} from '../ratings/ratings';
import {allCombos, findCombos} from './findCombos';
import {nearCombos} from './nearCombos';
import published from './published.json';

const newCard =
  type_line =>
  (name, oracle_text, cmc = 3) =>
    makeCard(name, {type_line, oracle_text, cmc, ...NEW_SET});
const [artifact, creature, enchantment, sorcery] = [
  'Artifact',
  'Creature',
  'Enchantment',
  'Sorcery',
].map(newCard);

const WAKES = 'When this creature enters, untap target permanent.';
const linesOf = cards => cards.map(card => line(card));
const loaded = (...combos) =>
  indexRatings({salt: [], combos: combos.map(row => ({does: 'Wins', ...row}))});
const [oracle, consultation] = ["Thassa's Oracle", 'Demonic Consultation'].map(name =>
  makeCard(name),
);

test('finds a published pair, and new cards by their text, early ones first', () => {
  const combos = findCombos(
    linesOf([...LATE_PAIR, oracle, consultation, ...EARLY_PAIR]),
    NO_RATINGS,
  );
  expect(combos.map(({cards, isEarly}) => [cards, isEarly])).toEqual([
    [EARLY_PAIR, true],
    [[consultation, oracle], true],
    [LATE_PAIR, false],
  ]);
});

test('a published pair that no text rule knows is found with nothing loaded', () => {
  const cards = ['Vito, Thorn of the Dusk Rose', 'Blood Tribute'].map(name => makeCard(name));
  expect(combosOf(...cards)).toMatchObject([{status: 'listed'}]);
});

test('an unlisted match of older cards is only possible, even in a new printing', () => {
  const older = EARLY_PAIR.map(card => ({...card, releasedAt: '2020-01-01'}));
  const reprint = {...EARLY_PAIR[1], name: published.olderCards[0]};
  for (const cards of [older, [older[0], reprint]]) {
    expect(allCombos(linesOf(cards), NO_RATINGS)).toMatchObject([{status: 'possible'}]);
    expect(combosOf(...cards)).toEqual([]);
  }
  expect(combosOf(older[0], EARLY_PAIR[1])).toMatchObject([{status: 'new'}]);
});

test("new cards that the operator's list has looked at are no longer judged by their text", () => {
  const ratings = loaded(...EARLY_PAIR.map(({name}) => ({cards: [name, 'Lamp'], pace: 'late'})));
  expect(allCombos(linesOf(EARLY_PAIR), ratings)).toMatchObject([{status: 'possible'}]);
});

test('a combo that costs too much for the first six turns is late', () => {
  const giant = creature('Waking Giant', WAKES, 9);
  expect(findCombos(linesOf([EARLY_PAIR[0], giant]), NO_RATINGS)).toMatchObject([{isEarly: false}]);
});

const combosOf = (...cards) => findCombos(linesOf(cards), NO_RATINGS);

test('a permanent can be cast the turn before, but a spell is paid for on the turn', () => {
  const echo = creature(
    'Echo',
    'When this creature enters, copy target instant or sorcery spell.',
    7,
  );
  const twin = cost => sorcery('Twin', "Create a token that's a copy of target creature.", cost);
  expect(combosOf(echo, twin(7))).toMatchObject([{isEarly: true}]);
  expect(combosOf(echo, twin(8))).toMatchObject([{isEarly: false}]);
});

test('a card that discounts itself is early in spite of its mana value', () => {
  const giant = creature('Waking Giant', `Affinity for creatures\n${WAKES}`, 9);
  expect(combosOf(EARLY_PAIR[0], giant)).toMatchObject([{isEarly: true}]);
});

test('the cost of equipping counts', () => {
  const raider = creature(
    'Raider',
    'Whenever this creature attacks, untap it. After this phase, there is an additional combat phase.',
  );
  const helm = equip =>
    artifact(
      'Helm',
      `At the beginning of combat on your turn, create a token that's a copy of equipped creature. It gains haste.\nEquip {${equip}}`,
    );
  expect(combosOf(raider, helm(1))).toMatchObject([{isEarly: true}]);
  expect(combosOf(raider, helm(5))).toMatchObject([{isEarly: false}]);
});

const grower = mana => creature('Grower', `{T}: Add ${mana}.`);
const blueUntapper = enchantment(
  'Tide Charm',
  'Enchant creature\n{1}{U}: Untap enchanted creature.',
);
const scholar = extra => creature('Scholar', `Whenever you gain life, draw a card.${extra}`);
const healer = creature('Healer', 'Whenever you draw a card, you gain 1 life.');
const archivist = creature(
  'Dusk Archivist',
  'At the beginning of your upkeep, return target instant or sorcery card from your graveyard to your hand.',
);

test.each([
  [
    'mana that cannot pay for the untapping',
    blueUntapper,
    grower('X mana of any one color, where X is the number of Elves you control'),
    grower('{G} for each Elf you control'),
  ],
  [
    'a trigger that is limited',
    healer,
    scholar(''),
    scholar(' This ability triggers only once each turn.'),
  ],
  [
    'an extra turn that exiles itself',
    archivist,
    extraTurn('Long Day'),
    sorcery('Last Day', 'Take an extra turn after this one. Exile Last Day.'),
  ],
])('a family leaves out %s', (_, card, partner, lookalike) => {
  expect(combosOf(card, partner)).toHaveLength(1);
  expect(combosOf(card, lookalike)).toEqual([]);
});

test('half a combo, or two of the same half, is none', () => {
  const maniac = makeCard('Laboratory Maniac');
  expect(findCombos(linesOf([oracle, maniac, LATE_PAIR[0], EARLY_PAIR[1]]), NO_RATINGS)).toEqual(
    [],
  );
});

test("the operator's verdict on a pair replaces ours, and ours stands on the rest", () => {
  const ratings = loaded(
    {cards: ['DEMONIC CONSULTATION', 'Thassa’s Oracle'], pace: 'minor'},
    {cards: ['Red Harvest // Aftermath', 'Tithe of Veins'], pace: 'early'},
  );
  const combos = findCombos(linesOf([oracle, consultation, ...LATE_PAIR, ...EARLY_PAIR]), ratings);
  expect(combos).toMatchObject([{cards: EARLY_PAIR}, {does: 'Wins', isEarly: true}]);
});

test('a loaded combo that needs a commander counts only with that commander', () => {
  const [king, chain] = [makeCard('King'), makeCard('Chain')];
  const ratings = loaded({cards: ['King', 'Chain'], pace: 'early', commanders: ['King']});
  expect(findCombos([leader(king), line(chain)], ratings)).toHaveLength(1);
  expect(findCombos([line(king), line(chain)], ratings)).toHaveLength(0);
  expect(nearCombos([line(chain)], ratings)).toEqual([]);
});

test('names the cards that a deck is one short of, those with most partners first', () => {
  const ratings = loaded(
    {cards: ['Lamp', 'King'], pace: 'late'},
    {cards: ['Rope', 'King'], pace: 'late'},
    {cards: ['Rope', 'Queen'], pace: 'early'},
    {cards: ['Bell', 'Queen'], pace: 'minor'},
  );
  const [king, queen] = [makeCard('King'), makeCard('Queen')];
  expect(nearCombos(linesOf([king, queen]), ratings)).toMatchObject([
    {missing: 'Rope', partners: [king, queen]},
    {missing: 'Lamp', partners: [king]},
  ]);
  const missing = nearCombos([line(oracle)], NO_RATINGS).map(near => near.missing);
  expect(missing).toContain('Demonic Consultation');
});
