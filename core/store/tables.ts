import type {z} from 'zod';
import {aiJobSchema} from '../ai/job';
import {recommendationSchema} from '../ai/recommendation';
import type {Card} from '../cards/card';
import {entrySchema} from '../collection/entry';
import {deckSchema} from '../decks/deck';
import {gameSchema} from '../play/game';
import type {TrayRow} from '../scanning/trayRow';
import {tradeSchema} from '../trades/trade';

/** The user's own records. Sync and "export all" cover whatever is listed here. */
export const SYNCED_SCHEMAS = {
  entries: entrySchema,
  decks: deckSchema,
  trades: tradeSchema,
  games: gameSchema,
  aiJobs: aiJobSchema,
  recommendations: recommendationSchema,
};
export type SyncedTable = keyof typeof SYNCED_SCHEMAS;

export const isSynced = (table: string): table is SyncedTable =>
  Object.hasOwn(SYNCED_SCHEMAS, table);

/** A change that the server has not acknowledged. The record's absence makes it a deletion. */
export interface Unsent {
  /** `table/recordId`. */
  id: string;
  updatedAt: number;
}

export type Tables = {[T in SyncedTable]: z.infer<(typeof SYNCED_SCHEMAS)[T]>} & {
  cards: Card;
  outbox: Unsent;
  tray: TrayRow;
  slots: {id: string; value: unknown};
};
export type TableName = keyof Tables;

export const TABLE_NAMES = [
  ...Object.keys(SYNCED_SCHEMAS),
  'cards',
  'outbox',
  'tray',
  'slots',
] as TableName[];

export const idFieldOf = (table: TableName) => (table === 'cards' ? 'scryfallId' : 'id');

/** One value kept on this device only, such as a preference or the game in progress. */
export interface Slot<T> {
  id: string;
  initial: T;
}

export const defineSlot = <T>(id: string, initial: T): Slot<T> => ({id, initial});

export const outboxId = (table: SyncedTable, recordId: string) => `${table}/${recordId}`;
