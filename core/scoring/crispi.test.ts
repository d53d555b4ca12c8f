import fc from 'fast-check';
import {makeCard} from '../../testing/support/makeCard';
import type {Card} from '../cards/card';
import type {DeckLine} from '../deckRules/deck';
import {crispiChange, crispiOf} from './crispi';
import {AXES} from './jobs';

const line = (card: Card, qty = 1, isCommander = false): DeckLine => ({card, qty, isCommander});
const spell = (oracle_text: string, cmc: number, type_line = 'Instant', game_changer = false) =>
  makeCard(`Spell ${cmc}`, {oracle_text, cmc, type_line, game_changer});

const TUTOR = 'Search your library for a card, put it into your hand, then shuffle.';
const TEXTS = [
  '',
  TUTOR,
  'Add {B}{B}{B}.',
  '{T}: Add {C}{C}.',
  'Counter target spell.',
  'Destroy all creatures.',
  'Whenever an opponent casts a spell, draw a card.',
  'Target creature gains hexproof until end of turn.',
  "You may pay 2 life rather than pay this spell's mana cost.",
  'Take an extra turn after this one.',
];
const forests = (qty: number) =>
  line(makeCard('Forest', {type_line: 'Basic Land — Forest', cmc: 0}), qty);
const bears = (qty: number) => line(spell('', 4, 'Creature'), qty);

const anySpell = fc.record({
  text: fc.subarray(TEXTS, {maxLength: 3}).map(texts => texts.join('\n')),
  cost: fc.integer({min: 0, max: 12}),
  type: fc.constantFrom('Instant', 'Sorcery', 'Artifact', 'Creature'),
  isGameChanger: fc.boolean(),
});
const anyDeck = fc.array(
  fc
    .tuple(anySpell, fc.integer({min: 1, max: 4}))
    .map(([s, qty]) => line(spell(s.text, s.cost, s.type, s.isGameChanger), qty)),
  {maxLength: 60},
);

test('swapping a card for one with the same text and a lower cost never lowers the score', () => {
  const saving = fc.integer({min: 1, max: 6});
  fc.assert(
    fc.property(anyDeck, anySpell, saving, fc.boolean(), (rest, s, extra, leads) => {
      const deckWith = (cost: number) => [
        ...rest,
        line(spell(s.text, cost, s.type, s.isGameChanger), 1, leads),
      ];
      const [cheap, dear] = [deckWith(s.cost), deckWith(s.cost + extra)];
      expect(crispiOf(cheap).score).toBeGreaterThanOrEqual(crispiOf(dear).score);
      // Rounding could hide a small loss, so compare the unrounded gains too.
      const gain = (deck: DeckLine[]) => crispiChange(rest, (deck.at(-1) as DeckLine).card);
      expect(gain(cheap)).toBeGreaterThanOrEqual(gain(dear) - 1e-9);
    }),
    {seed: 1, numRuns: 200},
  );
});

test('the score is in tenths from 0 to 10, and lies between its axes', () => {
  fc.assert(
    fc.property(anyDeck, lines => {
      const {score, axes} = crispiOf(lines);
      const scores = AXES.map(axis => axes[axis].score);
      expect(score).toBe(Number(score.toFixed(1)));
      expect(score).toBeGreaterThanOrEqual(Math.max(0, Math.min(...scores)));
      expect(score).toBeLessThanOrEqual(Math.min(10, Math.max(...scores)));
    }),
    {seed: 1},
  );
});

test('each axis names the cards behind it, strongest first', () => {
  const [cheap, dear] = [spell(TUTOR, 1), spell(TUTOR, 5)];
  const counter = spell('Counter target spell.', 2);
  const {axes} = crispiOf([line(dear), line(counter), line(cheap)]);
  expect(axes.consistency.cards.map(entry => entry.card)).toEqual([cheap, dear]);
  expect(axes.interaction.cards.map(entry => entry.card)).toEqual([counter]);
});

test('the change shown for a card is the change that adding it makes', () => {
  const deck = [forests(38), bears(61)];
  const card = spell(TUTOR, 2, 'Sorcery', true);
  const actual = crispiOf([...deck, line(card)]).score - crispiOf(deck).score;
  expect(actual).toBeGreaterThan(0.5);
  expect(Math.abs(crispiChange(deck, card) - actual)).toBeLessThanOrEqual(0.1);
});

test('doubling a full deck does not raise its score', () => {
  expect(crispiOf([forests(76), bears(124)]).score).toBe(crispiOf([forests(38), bears(62)]).score);
});

test('a deck of fewer than 80 cards is too incomplete to judge', () => {
  expect(crispiOf([])).toMatchObject({score: 0, isComplete: false});
  expect(crispiOf([forests(30), bears(49)]).isComplete).toBe(false);
  expect(crispiOf([forests(30), bears(50)]).isComplete).toBe(true);
});
