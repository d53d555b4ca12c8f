import {leader, line, makeBasic, makeLegend} from '../../../testing/support/deckLines';
import {makeCard} from '../../../testing/support/makeCard';
import {exactOpeningOdds} from '../../../testing/support/openingOdds';
import {simulateOpenings} from './simulate';

const [forest, island] = [makeBasic('Forest', 'G'), makeBasic('Island', 'U')];
const filler = makeCard('Filler', {cmc: 9});
const general = (mana_cost, cmc) => leader(makeLegend('General', '', {mana_cost, cmc}));
const deck = (commander, ...lines) => [
  commander,
  ...lines,
  line(filler, 99 - lines.reduce((sum, {qty}) => sum + qty, 0)),
];
const run = (lines, games = 500) => simulateOpenings(lines, {games});

test.each([28, 38])('with %i lands it agrees with the exact odds', async lands => {
  const games = 6_000;
  const runs = await run(deck(general('{3}{G}', 4), line(forest, lands)), games);
  const exact = exactOpeningOdds(lands);
  const expectNear = (share, odds) =>
    expect(Math.abs(share - odds)).toBeLessThan(4 * Math.sqrt((odds * (1 - odds)) / games) + 1e-3);
  expectNear(runs.keepable, exact.keepable);
  expectNear(runs.shortHanded, exact.shortHanded);
  runs.landDrops.forEach((share, at) => expectNear(share, exact.landDrops[at]));
  // Without ramp, a four-drop comes on turn four exactly when no land drop is missed.
  expect(runs.commanders[0].castBy.slice(0, 3)).toEqual([0, 0, 0]);
  expect(runs.commanders[0].castBy[3]).toBeCloseTo(runs.landDrops[3], 9);
  expect(runs.colorTrouble).toBe(0);
});

test('rocks bring the commander sooner, and tapped lands later', async () => {
  const rock = makeCard('Rock', {oracle_text: '{T}: Add {C}.', cmc: 2, mana_cost: '{2}'});
  const gate = makeCard('Gate', {
    type_line: 'Land',
    oracle_text: 'Gate enters tapped.\n{T}: Add {G}.',
  });
  const turnWith = async (...lines) =>
    (await run(deck(general('{3}{G}', 4), ...lines))).commanders[0].usualTurn;
  expect(await turnWith(line(forest, 40))).toBe(4);
  expect(await turnWith(line(forest, 40), line(rock, 20))).toBe(3);
  expect(await turnWith(line(gate, 40))).toBe(5);
});

test('a missing colour is named, and keeps the commander from being cast', async () => {
  const runs = await run(deck(general('{G}{U}', 2), line(forest, 38)));
  expect(runs).toMatchObject({scarcest: 'U', commanders: [{usualTurn: null}]});
  expect(runs.colorTrouble).toBeGreaterThan(0.95);
});

test('one dual land pays for one symbol, not for two', async () => {
  const dual = makeCard('Dual', {type_line: 'Land — Forest Island'});
  const waste = makeCard('Waste', {type_line: 'Land', oracle_text: '{T}: Add {C}.'});
  const runs = await run(deck(general('{G}{U}', 2), line(dual), line(waste, 40)));
  expect(runs.commanders[0].castBy.at(-1)).toBe(0);
});

test('a deck gives the same figures in any order, and a tiny one does not break it', async () => {
  const lines = deck(general('{G}{U}', 2), line(forest, 19), line(island, 19));
  expect(await run([...lines].reverse())).toEqual(await run(lines));
  expect((await run([line(forest, 3)])).landDrops).toEqual([1, 1, 1, 0, 0, 0]);
});
