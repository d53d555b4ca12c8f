import {sampleCard, sampleRaw} from '@deckbuilder/server/localCards/sample/sampleCards';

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
