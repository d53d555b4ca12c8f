import {makeCard} from '../../testing/support/makeCard';
import {ANY_CARD, identityScope, narrowCards, searchQuery} from './cardChoices';

test('a typed "or" cannot escape the commander’s colours', () => {
  expect(searchQuery(identityScope(['U', 'G']), ' t:elf or t:goblin ')).toBe(
    '(t:elf or t:goblin) id<=ug',
  );
  expect(searchQuery(identityScope([]), '')).toBe('f:commander order:edhrec id<=c');
});

test('owned cards match by name first, then by type or text, whatever the accents', () => {
  const cards = [
    makeCard('Hunter', {oracle_text: 'Destroy target Nazgûl.'}),
    makeCard('Nazgûl', {color_identity: ['B']}),
    makeCard('Sol Ring'),
  ];
  const found = scope => narrowCards(cards, scope, 'NAZGUL').map(card => card.name);
  expect(found(ANY_CARD)).toEqual(['Nazgûl', 'Hunter']);
  expect(found(identityScope(['G']))).toEqual(['Hunter']);
});
