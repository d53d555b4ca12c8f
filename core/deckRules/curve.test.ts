import {leader, line, makeBasic, makeLegend} from '../../testing/support/deckLines';
import {makeCard} from '../../testing/support/makeCard';
import {pieOf} from './colorPie';
import {curveOf} from './curve';

const counts = (...cards) => curveOf(cards.map(card => line(card))).bars.map(bar => bar.count);
const withFaces = (layout, cmc, ...faces) =>
  makeCard('Faces', {
    layout,
    cmc,
    card_faces: faces.map(([type_line, mana_cost]) => ({name: type_line, type_line, mana_cost})),
  });

test('mana values of 7 and more share the last bar, and the average is not capped', () => {
  const curve = curveOf([line(makeCard('Two', {cmc: 2}), 2), line(makeCard('Eight', {cmc: 8}))]);
  expect(curve.bars.map(bar => bar.count)).toEqual([0, 0, 2, 0, 0, 0, 0, 1]);
  expect(curve.average).toBe(4);
});

test('lands stay out of the 0 bar', () => {
  const thopter = makeCard('Ornithopter', {cmc: 0, type_line: 'Artifact Creature'});
  const arbor = makeCard('Dryad Arbor', {cmc: 0, type_line: 'Land Creature — Forest Dryad'});
  expect(counts(makeBasic('Forest', 'G'), arbor, thopter)).toEqual([1, 0, 0, 0, 0, 0, 0, 0]);
  expect(curveOf([line(arbor)]).average).toBeNull();
});

test.each([
  ['coloured symbols as well as the number', makeCard('Four', {mana_cost: '{2}{U}{U}', cmc: 4}), 4],
  ['X as nothing', makeCard('Fireball', {mana_cost: '{X}{R}', cmc: 1}), 1],
  [
    'both halves of a split card',
    withFaces('split', 7, ['Instant', '{R/W}{R/W}'], ['Sorcery', '{3}{R}{W}']),
    7,
  ],
  [
    'only the front of a two-faced card',
    withFaces('transform', 1, ['Creature', '{U}'], ['Creature', '']),
    1,
  ],
  [
    'a spell with a land on its back',
    withFaces('modal_dfc', 3, ['Sorcery', '{2}{G}'], ['Land', '']),
    3,
  ],
  [
    'an adventurer without its adventure',
    withFaces('adventure', 3, ['Creature', '{2}{R}'], ['Instant', '{1}{R}']),
    3,
  ],
  ['half a mana as none', makeCard('Little Girl', {cmc: 0.5}), 0],
])('counts %s, once', (_, card, bar) => {
  expect(counts(card)).toEqual(Array.from({length: 8}, (__, index) => Number(index === bar)));
});

test('a bar includes the commander and tells creatures from the rest', () => {
  const {bars} = curveOf([leader(makeLegend('Boss')), line(makeCard('Sol Ring'))]);
  expect(bars[1]).toMatchObject({count: 2, creatures: 1});
  expect(bars[1].lines.map(({card}) => card.name)).toEqual(['Boss', 'Sol Ring']);
});

test('the pie counts each non-land card in one slice', () => {
  const pie = pieOf([
    line(makeCard('Gold', {colors: ['W', 'U']})),
    line(makeCard('Rock')),
    line(makeCard('Rats', {colors: ['B']}), 2),
    line(makeBasic('Swamp', 'B'), 30),
  ]);
  expect(pie.map(({kind, count, share}) => [kind, count, share])).toEqual([
    ['B', 2, 0.5],
    ['multi', 1, 0.25],
    ['C', 1, 0.25],
  ]);
});
