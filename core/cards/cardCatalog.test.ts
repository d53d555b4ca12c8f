import {makeCard} from '../../testing/support/makeCard';
import {CardCatalog} from './cardCatalog';

test('a name finds its own card before a newer one that differs in punctuation', () => {
  const catalog = new CardCatalog([
    makeCard('Rock Toss'),
    makeCard('Rock, Toss', {released_at: '2024-01-01'}),
  ]);
  expect(catalog.named('rock toss').name).toBe('Rock Toss');
  expect(catalog.printingsOf('Rock, Toss').map(card => card.name)).toEqual(['Rock, Toss']);
});

test('a name finds the paper card before a newer token or digital printing', () => {
  const newer = {released_at: '2024-01-01'};
  const catalog = new CardCatalog([
    makeCard('Goblin', {...newer, set: 'tok', layout: 'token'}),
    makeCard('Goblin', {...newer, set: 'web', digital: true}),
    makeCard('Goblin'),
  ]);
  expect(catalog.named('Goblin').setCode).toBe('tst');
});
