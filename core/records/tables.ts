import {aiJobSchema, recommendationSchema} from '../ai/job';
import type {} from '../cards/cardCache';
import {entrySchema} from '../collection/entry';
import {deckSchema} from '../deckRules/deck';
import {gameSchema} from '../play/game';
import type {KeyValue} from '../store/keyValue';
import {LocalStore} from '../store/localStore';
import type {TableSet} from '../store/tables';
import {tradeSchema} from '../trades/trade';
import type {} from '../tray/trayRow';

/** Every table of the app. */
export const TABLES: TableSet = {
  synced: {
    entries: entrySchema,
    decks: deckSchema,
    trades: tradeSchema,
    games: gameSchema,
    aiJobs: aiJobSchema,
    recommendations: recommendationSchema,
  },
  local: {cards: 'scryfallId', outbox: 'id', tray: 'id', slots: 'id'},
};

/** Opens one account's records. */
export const openRecords = (disk: KeyValue, clock?: () => number) =>
  LocalStore.open(disk, TABLES, clock);
