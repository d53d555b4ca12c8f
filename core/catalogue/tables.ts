import {CARD_FIELDS, PRINTING_FIELDS} from '../cards/search/fields';

/** Raise it when a table, a row's content or a search field changes. Devices then download anew. */
export const CATALOGUE_FORMAT = 1;

/**
 * Each table's columns after its whole-number `id`. A card's rows share an id, and so do a
 * printing's. What a search scans is kept apart from what is read only for its results.
 */
export const COLUMNS = {
  cards: ['obscurity', ...Object.keys(CARD_FIELDS)],
  rules: ['rules'],
  texts: ['oracleId', 'text'],
  printings: ['card', ...Object.keys(PRINTING_FIELDS)],
  details: [
    'scryfallId',
    'style',
    'mtgoId',
    'mtgoFoilId',
    'tcgplayerId',
    'cardmarketId',
    'detail',
    'exceptions',
  ],
  styles: ['style'],
  ranks: ['edhrecRank', 'usualPrinting'],
  prices: ['preference', 'usd', 'usdFoil', 'usdEtched', 'eur', 'eurFoil', 'eurEtched'],
  sets: ['summary'],
};

export type Table = keyof typeof COLUMNS;
export type Row = [id: number, ...values: unknown[]];

export const TABLES = Object.keys(COLUMNS) as Table[];
export const DAILY_TABLES: Table[] = ['ranks', 'prices', 'sets'];

/** A search leaves obscure cards out, unless nothing else matches. */
export const OBSCURITY = {none: 0, digitalOnly: 1, extra: 2};
