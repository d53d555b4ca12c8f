import {sorcery} from '../../testing/support/scoringCards';
import {allOf, anyOf, not, says, sieve} from './says';

const TESTS = {
  burns: says('damage', /deals \d/),
  uncued: card => card.manaValue === 3,
  either: anyOf(says('draw'), says('mill')),
  eitherUncued: anyOf(says('draw'), card => card.name === 'Blank'),
  both: allOf(not(says('mill')), says('draw')),
};
const names = Object.keys(TESTS);

test.each([
  sorcery('Blank', ''),
  sorcery('Study', 'Draw a card.', 1),
  sorcery('Everything', 'Mill a card. Draw a card. It deals 2 damage to you.'),
  sorcery('Fog', 'Prevent all damage.', 1),
])('a sieve gives what filtering would, in order, for $name', card => {
  const wanted = names.filter(name => TESTS[name](card));
  expect(sieve(names, name => TESTS[name])(card)).toEqual(wanted);
});
