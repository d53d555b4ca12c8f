import fc from 'fast-check';
import {leader, line} from '../../../testing/support/deckLines';
import {makeCard} from '../../../testing/support/makeCard';
import {EARLY_PAIR, gameChanger, LATE_PAIR, sorcery} from '../../../testing/support/scoringCards';
import {indexRatings} from '../ratings/ratings';
import {scoreDeck} from '../scoreDeck';
import {fewestCuts} from './cuts';

const ratingsFor = combos =>
  indexRatings({salt: [], combos: combos.map(([cards, pace]) => ({cards, pace, does: ''}))});

test('cuts the rest of the deck before a commander', () => {
  const [hub, ...spokes] = ['Hub', 'A', 'B'].map(name => makeCard(name));
  const ratings = ratingsFor(spokes.map(card => [['Hub', card.name], 'late']));
  const rest = spokes.map(card => line(card));
  expect(fewestCuts([line(hub), ...rest], 2, {ratings})).toEqual([hub]);
  expect(fewestCuts([leader(hub), ...rest], 2, {ratings})).toEqual(spokes);
});

test('names the commander when nothing else will do', () => {
  const commander = gameChanger('Tyrant');
  expect(fewestCuts([leader(commander)], 2)).toEqual([commander]);
});

test('meets the official criteria only when asked to', () => {
  const lines = [...EARLY_PAIR, ...LATE_PAIR, sorcery('Ruin', 'Destroy all lands.')].map(card =>
    line(card),
  );
  expect(fewestCuts(lines, 3)).toEqual([]);
  expect(fewestCuts(lines, 3, {official: true}).map(card => card.name)).toEqual([
    'Ruin',
    'Mirror Tinker',
  ]);
});

test('a deck of nothing but combos is no trouble', () => {
  const cards = Array.from({length: 100}, (_, at) => makeCard(`Card ${at}`));
  const ratings = ratingsFor(
    cards.map((card, at) => [[card.name, `Card ${(at + 1) % 100}`], 'early']),
  );
  expect(
    fewestCuts(
      cards.map(card => line(card)),
      2,
      {ratings},
    ),
  ).toHaveLength(50);
});

test('the cuts reach the bracket, and no smaller set does', () => {
  const SIZE = 7;
  const TEXTS = [
    '',
    '',
    'Destroy all lands.',
    'Take an extra turn after this one.',
    'Buyback {3}\nTake an extra turn after this one.',
  ];
  const kinds = fc.array(fc.tuple(fc.boolean(), fc.constantFrom(...TEXTS)), {
    minLength: SIZE,
    maxLength: SIZE,
  });
  const pairs = fc.array(
    fc.tuple(fc.nat(SIZE - 1), fc.nat(SIZE - 1), fc.constantFrom('early', 'late')),
  );
  const property = fc.property(
    kinds,
    pairs,
    fc.constantFrom(1, 2, 3),
    fc.boolean(),
    (deck, combos, target, official) => {
      const lines = deck.map(([game_changer, text], at) =>
        line(sorcery(`Card ${at}`, text, 5, {game_changer})),
      );
      const ratings = ratingsFor(combos.map(([a, b, pace]) => [[`Card ${a}`, `Card ${b}`], pace]));
      const reaches = kept => {
        const {bracket, playsLikeReasons} = scoreDeck(kept, {intent: 'casual', ratings});
        const broken = playsLikeReasons.filter(reason => reason.bracket > target);
        return bracket <= target && (!official || broken.length === 0);
      };
      const subsets = lines.reduce(
        (sets, next) => [...sets, ...sets.map(set => [...set, next])],
        [[]],
      );
      const mostKept = Math.max(...subsets.filter(reaches).map(kept => kept.length));

      const cuts = fewestCuts(lines, target, {ratings, official});
      expect(reaches(lines.filter(({card}) => !cuts.includes(card)))).toBe(true);
      expect(cuts).toHaveLength(SIZE - mostKept);
    },
  );
  fc.assert(property, {seed: 5, numRuns: 150});
});
