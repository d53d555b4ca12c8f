import {createHash} from 'node:crypto';
import type {Card} from '@deckbuilder/core/cards/card';
import {fromScryfall, type RawCard} from '@deckbuilder/core/cards/fromScryfall';

/** The same id for the same text, shaped like the version-4 UUIDs that Scryfall insists on. */
export function uuidFor(text: string): string {
  const hex = createHash('sha256').update(text).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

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
