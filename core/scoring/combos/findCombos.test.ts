import {leader, line} from '../../../testing/support/deckLines';
import {makeCard} from '../../../testing/support/makeCard';
import {creature, EARLY_PAIR, LATE_PAIR} from '../../../testing/support/scoringCards';
import {indexRatings, NO_RATINGS} from '../ratings/ratings';
import {findCombos} from './findCombos';
import {nearCombos} from './nearCombos';

const linesOf = cards => cards.map(card => line(card));
const loaded = (...combos) =>
  indexRatings({salt: [], combos: combos.map(row => ({does: 'Wins', ...row}))});
const [oracle, consultation] = ["Thassa's Oracle", 'Demonic Consultation'].map(name =>
  makeCard(name),
);

test('finds a famous pair by name, and new cards by their text, early ones first', () => {
  const combos = findCombos(
    linesOf([...LATE_PAIR, oracle, consultation, ...EARLY_PAIR]),
    NO_RATINGS,
  );
  expect(combos.map(({cards, isEarly}) => [cards, isEarly])).toEqual([
    [[oracle, consultation], true],
    [EARLY_PAIR, true],
    [LATE_PAIR, false],
  ]);
});

test('a combo that costs too much for the first six turns is late', () => {
  const giant = creature('Waking Giant', 'When this creature enters, untap target permanent.', 9);
  expect(findCombos(linesOf([EARLY_PAIR[0], giant]), NO_RATINGS)).toMatchObject([{isEarly: false}]);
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
  expect(combos).toMatchObject([{does: 'Wins', isEarly: true}, {cards: EARLY_PAIR}]);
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
    {cards: ['Lamp', 'Tithe of Veins'], pace: 'late'},
    {cards: ['Bloodthirsty Conqueror', 'Tithe of Veins'], pace: 'minor'},
    {cards: ['Bloodthirsty Conqueror', 'Sanguine Bond'], pace: 'minor'},
  );
  const bond = makeCard('Sanguine Bond');
  expect(nearCombos(linesOf([LATE_PAIR[0], bond]), ratings)).toMatchObject([
    {missing: 'Exquisite Blood', partners: [LATE_PAIR[0], bond]},
    {missing: 'Lamp', partners: [LATE_PAIR[0]]},
  ]);
});
