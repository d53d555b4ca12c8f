import {aiJobSchema, recommendationSchema} from '../ai/job';
import {CARD_RULES} from '../cards/cardCache';
import {ENTRY_RULES} from '../collection/conflicts';
import {entrySchema} from '../collection/entry';
import {HISTORY_RULES} from '../collection/history';
import {savedSearchSchema} from '../collection/savedSearches';
import {WISH_RULES, wishSchema} from '../collection/wishes';
import {DECK_RULES, deckSchema} from '../deckRules/deck';
import {IMPORT_RULES, pastImportSchema} from '../formats/collectionImport';
import {gameSchema} from '../play/game';
import type {KeyValue} from '../store/keyValue';
import {LocalStore} from '../store/localStore';
import type {TableSet} from '../store/tables';
import {TRADE_RULES} from '../trades/conflicts';
import {tradeSchema} from '../trades/trade';
import type {} from '../tray/trayRow';
import {upgrade} from './upgrade';

/** Every table of the app. */
export const TABLES: TableSet = {
  synced: {
    entries: entrySchema,
    imports: pastImportSchema,
    wishes: wishSchema,
    searches: savedSearchSchema,
    decks: deckSchema,
    trades: tradeSchema,
    games: gameSchema,
    aiJobs: aiJobSchema,
    recommendations: recommendationSchema,
  },
  local: {
    cards: 'scryfallId',
    outbox: 'id',
    inbox: 'key',
    history: 'id',
    historySteps: 'id',
    tray: 'id',
    slots: 'id',
  },
  // Trades come before entries: a trade that was completed twice gives copies back first.
  rules: {
    trades: TRADE_RULES,
    entries: ENTRY_RULES,
    wishes: WISH_RULES,
    decks: DECK_RULES,
    imports: IMPORT_RULES,
    history: HISTORY_RULES,
    cards: CARD_RULES,
  },
  upgrade,
};

/** Opens one account's records. */
export const openRecords = (disk: KeyValue, clock?: () => number) =>
  LocalStore.open(disk, TABLES, clock);
