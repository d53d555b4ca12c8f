import {makeCard} from '../../testing/support/makeCard';
import {rulesText} from '../cards/rulesText';
import {rolesOf} from './roles';

const rolesFor = (oracle_text: string, type_line = 'Sorcery') =>
  rolesOf(makeCard('Test Card', {oracle_text, type_line}));

test.each([
  ['{T}: Add {C}{C}.', ['ramp']],
  ['{1}, {T}: Add {W}{U}.', ['ramp']],
  ['{1}, {T}: Add one mana of any color.', []],
  ['Search your library for a Forest card, put it onto the battlefield.', ['ramp', 'tutor']],
  ['Search your library for a card, put it into your hand, then shuffle.', ['tutor']],
  ['Target player draws two cards.', ['draw']],
  ['Cycling {2} ({2}, Discard this card: Draw a card.)', ['draw']],
  ['Whenever you draw a card, you gain 1 life.', []],
  ['Exile target nonland permanent. Its controller draws a card.', ['removal']],
  ['Exile target creature you control, then return it to the battlefield.', []],
  ['Exile target card from a graveyard.', ['graveyard-hate']],
  ['Test Card deals 3 damage to any target.', ['removal']],
  ['Test Card deals 3 damage to each opponent.', []],
  ['Prevent the next 1 damage that would be dealt to each creature.', []],
  ['All creatures get -2/-2 until end of turn.', ['removal', 'sweeper']],
  ["Destroy target artifact you don't control.\nOverload {4}{R}", ['removal', 'sweeper']],
  ['Counter target spell.', ['counterspell']],
  ["This spell can't be countered.", []],
  ['Return target creature card from your graveyard to your hand.', ['recursion']],
  ['Creatures you control gain indestructible until end of turn.', ['protection']],
  ['Noncreature spells cost {1} more to cast.', ['stax']],
  ['Take an extra turn after this one.', ['extra-turn']],
  ['Destroy all lands.', ['removal', 'sweeper', 'mass-land-denial']],
])('"%s" has the roles %j', (text, roles) => {
  expect(rolesFor(text)).toEqual(roles);
});

test('a land is ramp only when it gives more than a land does', () => {
  expect(rolesFor('{T}: Add {G}.', 'Land')).toEqual([]);
  expect(rolesFor('{T}: Add {C}{C}.', 'Land')).toEqual(['ramp']);
  const fetch =
    'Sacrifice this land: Search your library for a land card, put it onto the battlefield.';
  expect(rolesFor(fetch, 'Land')).toEqual(['tutor']);
});

test('rules text drops reminders and calls the card "~" by any of its names', () => {
  const card = makeCard('Vessa, Tide Caller', {
    type_line: 'Legendary Creature — Merfolk',
    oracle_text: 'Flying (It soars.)\nWhenever Vessa attacks, untap this creature.',
  });
  expect(rulesText(card)).toBe('flying\nwhenever ~ attacks, untap ~.');
});
