import {leader, line, makeBasic, makeLegend} from '../../testing/support/deckLines';
import {makeCard} from '../../testing/support/makeCard';
import {faultOf} from './cardWorth';
import {crispiOf, worthOf} from './crispi';
import {jobsOf} from './jobs';
import {annoyanceOf} from './salt/cardSalt';
import {standingIn} from './standing';

const swamp = makeBasic('Swamp', 'B');
const wastes = makeCard('Wastes', {type_line: 'Basic Land', oracle_text: '{T}: Add {C}.', cmc: 0});
const black = (name, type_line, oracle_text = '', fields = {}) =>
  makeCard(name, {type_line, oracle_text, cmc: 2, mana_cost: '{1}{B}', ...fields});
const kill = black('Kill', 'Instant', 'Destroy target creature.');
const deckOf = (...lines) => [
  leader(makeLegend('General', '', {mana_cost: '{B}{B}', cmc: 2})),
  line(swamp, 38),
  ...lines,
  line(kill, 61 - lines.reduce((sum, {qty}) => sum + qty, 0)),
];
const withLands = (card, qty = 38) =>
  deckOf().map(held => (held.card === swamp ? line(card, qty) : held));

test('a deck that cannot cast its spells scores far lower', () => {
  const {score} = crispiOf(deckOf());
  expect(crispiOf(withLands(wastes)).score).toBeLessThan(score - 2);
  expect(crispiOf([...withLands(swamp, 8), line(kill, 30)]).score).toBeLessThan(score - 1);
  expect(faultOf(worthOf(withLands(wastes), kill))).toBe('hardToCast');
});

test('mana is worth nothing when there is nothing to cast with it', () => {
  const ring = makeCard('Ring', {oracle_text: '{T}: Add {C}{C}.', mana_cost: '{1}'});
  expect(worthOf(deckOf(), ring).points).toBeGreaterThan(3);
  expect(worthOf(withLands(wastes), ring).points).toBe(0);
});

test('a deck is not marked down for the lands that it has yet to get', () => {
  expect(worthOf([line(kill, 20)], kill).castOdds).toBeGreaterThan(0.95);
});

test('a tutor needs its targets', () => {
  const tutor = black(
    'Seek',
    'Sorcery',
    'Search your library for an artifact or Dragon card, then shuffle.',
  );
  const [without, having] = [deckOf(), deckOf(line(black('Wyrm', 'Creature — Dragon'), 4))];
  expect(worthOf(without, tutor)).toMatchObject({points: 0, lacks: 'targets'});
  expect(worthOf(having, tutor).points).toBeGreaterThan(4);
});

test.each([
  ['Other Elves you control get +1/+1.', 'Creature — Elf'],
  ['Whenever you cast a Faerie spell, draw a card.', 'Creature — Faerie Rogue'],
  ['Bats, Birds, and Allies you control have haste.', 'Creature — Human Ally'],
  ['Whenever you cast an enchantment spell, draw a card.', 'Enchantment'],
])('"%s" needs cards such as %s', (text, type) => {
  const payoff = black('Banner', 'Artifact', text);
  const alone = worthOf(deckOf(), payoff);
  const supported = worthOf(deckOf(line(black('Member', type), 20)), payoff);
  expect([alone.lacks, supported.lacks]).toEqual(['theme', undefined]);
  expect(supported.points).toBeGreaterThan(3 * alone.points);
});

test.each([
  'Non-Human creatures you control get +1/+1.',
  'Attacking creatures you control get +1/+0.',
])('"%s" asks for no tribe', text =>
  expect(worthOf(deckOf(), black('Banner', 'Artifact', text)).lacks).toBeUndefined(),
);

test('a payoff gains from the cards that feed its mechanic, and loses nothing without them', () => {
  const payoff = black(
    'Vigil',
    'Enchantment',
    'Whenever you gain life, each opponent loses 1 life.',
  );
  const healers = line(black('Healer', 'Creature', 'Lifelink'), 15);
  expect(worthOf(deckOf(), payoff).lacks).toBeUndefined();
  expect(worthOf(deckOf(healers), payoff).points).toBeGreaterThan(
    worthOf(deckOf(), payoff).points + 1,
  );
});

describe("Thassa's Oracle", () => {
  const oracle = black("Thassa's Oracle", 'Creature', 'You win the game.', {game_changer: true});

  test('is worth most with its other half', () => {
    const paired = worthOf(deckOf(line(black('Demonic Consultation', 'Instant'))), oracle);
    expect(paired.jobs.map(({job}) => job)).toContain('earlyCombo');
    expect(worthOf(deckOf(), oracle).lacks).toBe('partner');
    expect(worthOf(deckOf(), oracle).points).toBeLessThan(paired.points / 4);
  });

  test('gets its Game Changer bonus for winning, and Ancient Tomb for its mana', () => {
    const tomb = makeCard('Ancient Tomb', {type_line: 'Land', game_changer: true});
    const bonused = card => jobsOf(card).filter(({points}) => points > 10);
    expect(bonused(oracle)).toMatchObject([{job: 'win', axis: 'speed'}]);
    expect(bonused(tomb)).toMatchObject([{job: 'fastMana', axis: 'speed'}]);
  });
});

test('the reasons for salt are what a player would say', () => {
  const fetch = makeCard('Fetch', {
    oracle_text: 'Search your library for an Island or Swamp card.',
  });
  const cards = [makeCard('Orcish Bowmasters'), makeCard('Counterspell'), fetch];
  expect(cards.map(annoyanceOf)).toEqual(['punishes', 'counterspell', undefined]);
});

test('one CRISPI is strong for a low bracket and gentle for a high one', () => {
  expect([1, 3, 4].map(bracket => standingIn(bracket, 6))).toMatchObject([
    {bracket: 2, verdict: 'stronger'},
    {verdict: 'typical'},
    {verdict: 'weaker'},
  ]);
});
