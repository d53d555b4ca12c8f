import {line, makeBasic} from '../../../testing/support/deckLines';
import {makeCard} from '../../../testing/support/makeCard';
import {creature, enchantment, sorcery} from '../../../testing/support/scoringCards';
import {indexRatings} from '../ratings/ratings';
import {annoyanceOf, saltOf} from './cardSalt';
import {deckSalt} from './deckSalt';

const bear = creature('Bear', '');

test('the total counts every copy and no basic land, saltiest card first', () => {
  const ratings = indexRatings({
    salt: [
      ['rat', 0.1],
      ['orb', 2.2],
      ['island', 0.9],
    ],
    combos: [],
  });
  const lines = [
    line(makeCard('Rat'), 30),
    line(makeCard('Orb')),
    line(makeBasic('Island', 'U'), 20),
  ];
  const {total, cards} = deckSalt(lines, ratings);
  expect(total).toBe(5.2);
  expect(cards.map(({card}) => card.name)).toEqual(['Orb', 'Rat']);
});

test('a surveyed rating is preferred, even a zero, and says so', () => {
  const ratings = indexRatings({salt: [['winterorb', 0]], combos: []});
  expect(saltOf(makeCard('Winter Orb'), ratings)).toEqual({salt: 0, isSurveyed: true});
  expect(saltOf(bear, ratings).isSurveyed).toBe(false);
});

test.each([
  [sorcery('New Ruin', 'Destroy all lands.'), 'landDenial'],
  [sorcery('New Dawn', 'Take an extra turn after this one.'), 'extraTurns'],
  [enchantment('New Law', "Each player can't cast more than one spell each turn."), 'stax'],
  [makeCard('Rhystic Study'), 'tax'],
])('an annoying card is saltier than a plain one, and says why: %#', (card, annoyance) => {
  expect(saltOf(card).salt).toBeGreaterThan(saltOf(bear).salt + 0.2);
  expect(annoyanceOf(card)).toBe(annoyance);
});

test('no price and no pile of abilities takes an estimate outside 0 to 4', () => {
  const text =
    "Annihilator 6, infect\nDestroy all lands. Take an extra turn. Players can't cast spells. You win the game.";
  const fields = {game_changer: true, edhrec_rank: 1, prices: {usd: '90000.00'}};
  for (const card of [
    creature('Horror', text, 15, fields),
    makeCard('Field', {type_line: 'Land', cmc: 0}),
  ]) {
    expect(saltOf(card).salt).toBeGreaterThanOrEqual(0);
    expect(saltOf(card).salt).toBeLessThanOrEqual(4);
  }
});
