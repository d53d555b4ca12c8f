import {createBackend} from '@deckbuilder/core/api/backend';
import type {Push} from '@deckbuilder/core/api/sync';
import {cardFor} from '@deckbuilder/core/cards/cardCache';
import {CardCatalog} from '@deckbuilder/core/cards/cardCatalog';
import {fromScryfall, type RawCard} from '@deckbuilder/core/cards/fromScryfall';
import {ScryfallGateway} from '@deckbuilder/core/cards/scryfallGateway';
import {addCopies} from '@deckbuilder/core/collection/edits';
import {holdingsOf, tallyOf} from '@deckbuilder/core/collection/holdings';
import {locationsOf} from '@deckbuilder/core/collection/locations';
import {naturalOrder, sortHoldings} from '@deckbuilder/core/collection/order';
import {setProgressOf} from '@deckbuilder/core/collection/sets';
import {StackIndex} from '@deckbuilder/core/collection/stack';
import {linesOf} from '@deckbuilder/core/deckRules/deck';
import {startDeck} from '@deckbuilder/core/decks/edits';
import {surveyDeck} from '@deckbuilder/core/decks/survey';
import {readBackup, writeBackup} from '@deckbuilder/core/formats/backup';
import {restoreBackup} from '@deckbuilder/core/formats/restore';
import {importToCollection} from '@deckbuilder/core/formats/collectionImport';
import {decodeText} from '@deckbuilder/core/formats/decodeText';
import {EXPORT_FORMATS, exportCollection} from '@deckbuilder/core/formats/exportCards';
import {planImport} from '@deckbuilder/core/formats/importPlan';
import {readCards} from '@deckbuilder/core/formats/readCards';
import {searchHoldings} from '@deckbuilder/core/insights/collectionSearch';
import {readScoreCode, scoreCode} from '@deckbuilder/core/play/pod';
import {NameIndex} from '@deckbuilder/core/recognition/nameIndex';
import {openRecords, TABLES} from '@deckbuilder/core/records/tables';
import {scoreDeck} from '@deckbuilder/core/scoring/scoreDeck';
import type {LocalStore} from '@deckbuilder/core/store/localStore';
import {SyncClient} from '@deckbuilder/core/sync/syncClient';
import {addToTrade, requireOpenTrade, startTrade} from '@deckbuilder/core/trades/edits';
import {type Pages, receivedItems, tradeCodes, withPage} from '@deckbuilder/core/trades/tradeCode';
import axios from 'axios';
import {MemoryDisk} from '../support/memoryDisk';

const catalogOf = (raws: RawCard[]) => new CardCatalog(raws.map(raw => fromScryfall(raw, 1)));

const emptyStore = (disk = new MemoryDisk()) => openRecords(disk, () => 1_000);

const holdingsIn = (store: LocalStore) =>
  sortHoldings(holdingsOf(new StackIndex(store).all(), store, 'usd'), naturalOrder('name'));

/** Two copies of every card. */
async function stockedStore({cards}: CardCatalog, disk?: MemoryDisk) {
  const store = await emptyStore(disk);
  const copies = cards.map((card, at) => ({card, quantity: 2, location: `Böx ${at % 3}`}));
  await store.transact(tx => addCopies(tx, copies));
  return store;
}

function answerRequests(reply: (body: string | undefined) => object) {
  axios.defaults.adapter = async config => {
    const data = JSON.stringify(reply(config.data));
    return {status: 200, statusText: 'OK', headers: {}, config, data};
  };
}

/** Each of these takes a path through `core` and the libraries under it, and sums up the result. */
const PATHS = {
  async collection(catalog: CardCatalog) {
    const disk = new MemoryDisk();
    await stockedStore(catalog, disk);
    const holdings = holdingsIn(await emptyStore(disk));
    return {
      ...tallyOf(holdings),
      found: searchHoldings(holdings, 'jotun').map(({stack}) => stack.name),
      locations: locationsOf(holdings.map(({stack}) => stack)),
      sets: setProgressOf(holdings, await catalog.sets()).map(({code}) => code),
    };
  },

  async nameCorrection(catalog: CardCatalog) {
    const index = new NameIndex(await catalog.names());
    return ['Jotuns Seanee', 'Meridlan Rinq'].map(misread => index.nearest(misread, 1)[0]?.name);
  },

  async cardLookup(_: CardCatalog, [raw]: RawCard[]) {
    answerRequests(() => ({object: 'card', ...raw}));
    const gateway = new ScryfallGateway({baseUrl: '/cards', cache: new MemoryDisk()});
    const answer = await gateway.fuzzy('cinder voley');
    return answer.kind === 'found' && answer.card.name;
  },

  async exportAndImport(catalog: CardCatalog) {
    const source = await stockedStore(catalog);
    const stacks = new StackIndex(source).all();
    const files = await Promise.all(
      EXPORT_FORMATS.map(format => exportCollection(stacks, format, ref => cardFor(source, ref))),
    );
    const dek = '<Deck><Cards Quantity="3" Name="Jötun&apos;s Séance" /></Deck>';
    const counts = [];
    for (const text of [...files.map(file => file.text), dek]) {
      const reading = await readCards(decodeText(new TextEncoder().encode(text)));
      const {rows} = await planImport(reading, catalog);
      const store = await emptyStore();
      const resolved = rows.filter(row => row.card);
      await store.transact(tx => importToCollection(tx, resolved, {label: ''}));
      counts.push(tallyOf(holdingsIn(store)).cards);
    }
    return counts;
  },

  async backup(catalog: CardCatalog) {
    const backup = await readBackup(TABLES, await writeBackup(await stockedStore(catalog), 1));
    const store = await emptyStore();
    await store.transact(tx => restoreBackup(tx, backup));
    return tallyOf(holdingsIn(store));
  },

  async deckScoring({cards}: CardCatalog) {
    const store = await emptyStore();
    const additions = cards.map(card => ({
      card,
      qty: 1,
      section: card.name.startsWith('Orrin') ? ('commander' as const) : ('main' as const),
    }));
    const {result: deck} = await store.transact(tx => startDeck(tx, {name: 'All'}, additions));
    const lines = linesOf(deck.cards, id => store.get('cards', id));
    return {score: scoreDeck(lines, deck), survey: surveyDeck(store, {...deck, id: 'fixed'})};
  },

  async codes({cards}: CardCatalog) {
    const store = await emptyStore();
    const {result: trade} = await store.transact(tx => {
      const {id} = startTrade(tx);
      const copies = cards.map(card => ({card, quantity: 1}));
      addToTrade(tx, id, 'give', copies);
      return requireOpenTrade(tx, id);
    });
    const codes = tradeCodes(trade.items, {withNames: true});
    const pages = codes.reduce<Pages | undefined>(withPage, undefined);
    return {
      names: pages && receivedItems(pages).map(item => item.name),
      rival: readScoreCode(scoreCode({crispi: 6.5, name: 'Séance'})),
    };
  },

  async sync(catalog: CardCatalog) {
    const changes: Push['changes'] = [];
    answerRequests(body => {
      if (!body) return {changes, mark: '', remaining: 0, restarted: false, serverTime: 1_000};
      changes.push(...(JSON.parse(body) as Push).changes);
      return {isStored: true, refused: [], mark: '', isBehind: false};
    });
    const [first, second] = [await stockedStore(catalog), await emptyStore()];
    for (const store of [first, second]) await new SyncClient(store, createBackend('')).sync();
    return {unsent: first.all('outbox').size, received: tallyOf(holdingsIn(second)).cards};
  },

  /** Shows that the context is as bare as it should be. */
  async globals() {
    const absent = ['TextDecoder', 'WebAssembly', 'structuredClone', 'Buffer'];
    return [
      ...absent.filter(name => name in globalThis),
      ...['toSorted'].filter(name => name in Array.prototype),
      ...['PluralRules'].filter(name => name in Intl),
    ];
  },
};

/** Takes and gives JSON, so that no object of the caller's enters the context. */
export async function runPath(name: keyof typeof PATHS, rawCards: string) {
  const raws = JSON.parse(rawCards) as RawCard[];
  return JSON.stringify(await PATHS[name](catalogOf(raws), raws));
}
