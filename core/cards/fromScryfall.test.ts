import {sampleCard, sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';
import {makeCard} from '../../testing/support/makeCard';
import {isExtra} from './card';

test('a reversible card takes its oracle id and mana value from its first face', () => {
  expect(sampleRaw('Quillon, Mirror Duelist', 'far')).not.toHaveProperty('oracle_id');
  const {oracleId} = sampleCard('Quillon, Mirror Duelist', 'smp');
  const card = sampleCard('Quillon, Mirror Duelist', 'far');
  expect(card).toMatchObject({oracleId, manaValue: 4});
  expect(card.faces).toHaveLength(1);
});

test.each(['Flare', 'Hillside Ogre'])('%s has two faces and one picture', name => {
  const card = sampleCard(name);
  expect(card.faces).toHaveLength(2);
  expect(card).toMatchObject({
    imageUrl: sampleRaw(name).image_uris.normal,
    backImageUrl: undefined,
  });
});

test.each(['Village Lamplighter', 'Verdant Recovery'])('%s has a picture for each side', name => {
  expect(sampleCard(name)).toMatchObject({
    imageUrl: expect.stringContaining('/front/'),
    backImageUrl: expect.stringContaining('/back/'),
    colors: ['G'],
  });
});

test('each finish keeps its own price in cents, and a null is no price', () => {
  expect(sampleCard('Cinder Volley').prices).toEqual({
    usd: {plain: 120, foil: 450},
    eur: {plain: 108, foil: 405},
  });
  expect(sampleCard('Etched Reliquary').prices).toEqual({usd: {etched: 700}, eur: {}});
});

test('absent colours come from the mana cost', () => {
  const faces = [
    {name: 'Dawn', mana_cost: '{1}{W}{U/P}'},
    {name: 'Dusk', mana_cost: '{B}'},
  ];
  const colorsOf = fields => makeCard('Dawn // Dusk', {card_faces: faces, ...fields}).colors;
  expect(colorsOf({layout: 'transform'})).toEqual(['W', 'U']);
  expect(colorsOf({layout: 'split'})).toEqual(['W', 'U', 'B']);
  expect(colorsOf({keywords: ['Devoid']})).toEqual([]);
  expect(colorsOf({colors: []})).toEqual([]);
});

test('a theme card is not playable', () => {
  expect(isExtra(makeCard('Goblins', {layout: 'front_card'}))).toBe(true);
});
