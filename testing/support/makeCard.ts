import type {Card} from '@deckbuilder/core/cards/card';
import {fromScryfall, type RawCard} from '@deckbuilder/core/cards/fromScryfall';
import {uuidFor} from '@deckbuilder/server/localCards/sample/design';

/** A card in Scryfall's shape, with plain defaults for whatever a test does not care about. */
export function makeRawCard(name: string, fields: Partial<RawCard> = {}): RawCard {
  const {set = 'tst', collector_number = '1'} = fields;
  return {
    id: uuidFor(`${name}/${set}/${collector_number}`),
    oracle_id: uuidFor(name),
    name,
    set,
    collector_number,
    layout: 'normal',
    released_at: '2020-01-01',
    type_line: 'Artifact',
    cmc: 1,
    finishes: ['nonfoil', 'foil'],
    legalities: {commander: 'legal'},
    ...fields,
  };
}

export const makeCard = (name: string, fields: Partial<RawCard> = {}): Card =>
  fromScryfall(makeRawCard(name, fields), 1);
