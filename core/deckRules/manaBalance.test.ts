import {leader, line, makeBasic} from '../../testing/support/deckLines';
import {makeCard} from '../../testing/support/makeCard';
import {landAdviceOf} from '../decks/landCount';
import {seededRandom, shuffled} from '../shared/random';
import {basicsFor} from './basics';
import {chanceOfColor} from './drawOdds';
import {balanceOf} from './manaBalance';
import {sourcesOf} from './manaSources';

const [island, forest] = [makeBasic('Island', 'U'), makeBasic('Forest', 'G')];
const spell = (mana_cost, cmc = 2) => makeCard(mana_cost, {type_line: 'Instant', mana_cost, cmc});
const byKind = lines => Object.fromEntries(balanceOf(lines).map(color => [color.kind, color]));

describe('sources', () => {
  const dual = makeCard('Badlands', {type_line: 'Land — Swamp Mountain'});
  const kindsOf = card =>
    sourcesOf([line(card), line(island), line(forest), line(dual)])
      .find(source => source.line.card === card)
      ?.kinds.sort()
      .join('');

  test.each([
    ['Land', '{T}: Add {C}.\n{T}: Add {W} or {U}. This land deals 1 damage to you.', 'CUW'],
    ['Land', "{T}: Add one mana of any color in your commander's color identity.", 'BGRUW'],
    ['Land', '{T}, Sacrifice this land: Search your library for a Plains or Swamp card.', 'BR'],
    ['Land', '{T}, Sacrifice this land: Search your library for a basic land card.', 'GU'],
    [
      'Land',
      '{T}, Sacrifice this land: Search your library for a basic Swamp or Island card.',
      'U',
    ],
    ['Land', '{T}: Add {C}. Basic landcycling {1}', 'CGU'],
    ['Land', 'Each land is a Swamp in addition to its other land types.', 'B'],
    ['Land', '{R}{W}, {T}: Untap target attacking creature.', ''],
    ['Artifact', '{1}, {T}: Add {U}{B}.', 'BU'],
    ['Enchantment — Aura', 'Enchanted land has "{T}: Add {G}{G}."', 'G'],
    ['Sorcery', 'Search your library for a Forest card, put it onto the battlefield.', 'G'],
    ['Instant', 'Add {B}{B}{B}.', undefined],
    ['Creature', 'When this creature enters, add {R}{G}.', undefined],
    ['Creature', 'When this creature dies, create a token with "{T}: Add {G}."', undefined],
    ['Creature', 'Create a Treasure. (It has "{T}: Add one mana of any color.")', undefined],
  ])('%s: %s', (type_line, oracle_text, expected) => {
    expect(kindsOf(makeCard('Card', {type_line, oracle_text}))).toBe(expected);
  });

  test('a land on the back counts if it can be played, but not if it must be transformed into', () => {
    const card_faces = [
      {name: 'A', type_line: 'Enchantment'},
      {name: 'B', type_line: 'Land', oracle_text: '{T}: Add {G}.'},
    ];
    expect(kindsOf(makeCard('A // B', {layout: 'modal_dfc', card_faces}))).toBe('G');
    expect(kindsOf(makeCard('A // B', {layout: 'transform', card_faces}))).toBeUndefined();
  });
});

describe('balance', () => {
  test('a hybrid symbol is shared, and either colour pays for it', () => {
    const {U, G} = byKind([line(spell('{G/U}{G/U}')), line(spell('{1}{G}')), line(forest, 36)]);
    expect([U.symbols, G.symbols]).toEqual([1, 2]);
    expect(U).toMatchObject({symbolShare: 1 / 3, sourceShare: 0, shortBy: 0});
    expect(U.onTime).toBeCloseTo(1);
  });

  test('a Phyrexian symbol is counted but never required', () => {
    expect(byKind([line(spell('{U/P}')), line(forest, 36)]).U).toMatchObject({
      symbols: 1,
      onTime: null,
      shortBy: 0,
    });
  });

  test('a short colour says how many lands to change, and no more than are needed', () => {
    const blue = islands =>
      byKind([leader(spell('{1}{U}{U}', 3)), line(island, islands), line(forest, 36 - islands)]).U;
    const {shortBy, onTime} = blue(6);
    expect(onTime).toBeLessThan(0.3);
    expect(blue(6 + shortBy).shortBy).toBe(0);
    expect(blue(5 + shortBy).shortBy).toBe(1);
  });

  test('a mana rock helps only the spells that come after it', () => {
    const rock = makeCard('Rock', {cmc: 3, oracle_text: '{T}: Add {U}.'});
    const onTime = cost => byKind([line(spell(cost)), line(rock, 10), line(forest, 36)]).U.onTime;
    expect(onTime('{2}{U}')).toBeCloseTo(0);
    expect(onTime('{3}{U}')).toBeGreaterThan(0.5);
  });

  test('a deck with no lands has no chance, not an error', () => {
    expect(byKind([line(spell('{U}'))]).U).toMatchObject({onTime: 0, sourceShare: 0});
  });

  test('the odds agree with dealt hands', () => {
    const random = seededRandom(4);
    const library = Array.from({length: 99}, (_, index) => index);
    const hands = Array.from({length: 6_000}, () => shuffled(library, random).slice(0, 10));
    const enough = hands.filter(hand => hand.filter(card => card < 37).length >= 3);
    const hits = enough.filter(hand => hand.filter(card => card < 18).length >= 2);
    const exact = chanceOfColor({
      library: 99,
      sources: 37,
      matching: 18,
      seen: 10,
      mana: 3,
      pips: 2,
    });
    expect(Math.abs(exact - hits.length / enough.length)).toBeLessThan(0.02);
  });
});

test('basic lands go where sources are scarcest for the symbols', () => {
  const spells = [line(spell('{G}'), 36), line(spell('{U}'), 9)];
  expect(basicsFor(spells, ['U', 'G'], 30)).toEqual([
    {name: 'Island', qty: 10},
    {name: 'Forest', qty: 20},
  ]);
  expect(basicsFor([...spells, line(forest, 20)], ['U', 'G'], 5)).toEqual([
    {name: 'Island', qty: 5},
  ]);
  expect(basicsFor([], [], 3)).toEqual([{name: 'Wastes', qty: 3}]);
});

test('the land count follows the costs and the cheap ramp, once there are spells to go by', () => {
  const rock = makeCard('Rock', {cmc: 2, oracle_text: '{T}: Add {G}.'});
  const lines = [line(spell('{2}{G}', 3), 50), line(forest, 30)];
  expect(landAdviceOf(lines, 3)).toEqual({lands: 30, suggested: 41});
  expect(landAdviceOf([...lines, line(rock, 10)], 3).suggested).toBe(38);
  expect(landAdviceOf([line(rock)], 2).suggested).toBeNull();
});
