import {z} from 'zod';
import {foldText} from '../cards/names';
import {digestOf} from '../shared/digest';
import {recordSchema} from '../shared/record';
import type {Transaction} from '../store/transaction';
import {filterSchema, type HoldingFilter, NO_FILTER} from './filter';

export const MAX_SEARCH_NAME_LENGTH = 60;

/** What is typed in the search field, and what is chosen in the filter sheet. */
export interface Query {
  text: string;
  filter: HoldingFilter;
}

export const savedSearchSchema = recordSchema.extend({
  name: z.string().min(1).max(MAX_SEARCH_NAME_LENGTH),
  /** One field, so that two devices' versions are never mixed. A filter may gain parts later. */
  query: z.object({text: z.string().max(1_000), filter: filterSchema.partial()}),
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

declare module '../store/tables' {
  interface SyncedTables {
    searches: SavedSearch;
  }
}

/** Names that differ only in case or accents are one search, also across devices. */
export const searchIdOf = (name: string) => digestOf(foldText(name.trim()));

/** Replaces any search of that name. */
export const saveSearch = (tx: Transaction, name: string, query: Query) =>
  tx.put('searches', {id: searchIdOf(name), name: name.trim(), query});

export const forgetSearch = (tx: Transaction, id: string) => tx.remove('searches', id);

export const queryOf = ({query}: SavedSearch): Query => ({
  text: query.text,
  filter: {...NO_FILTER, ...query.filter},
});
