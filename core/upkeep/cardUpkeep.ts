import {chunk} from 'es-toolkit/array';
import {distance} from 'fastest-levenshtein';
import {CARDS_PER_BATCH} from '../cards/batchLookup';
import type {Card} from '../cards/card';
import {cardFor, isFresh} from '../cards/cardCache';
import {type CardRef, refKey} from '../cards/cardRef';
import type {CardProvider, LookupOptions} from '../cards/cardSource';
import {flagMissing, wasMissingLately} from '../cards/missingCards';
import {frontName, nameKey} from '../cards/names';
import {resolveRefs} from '../cards/resolveRefs';
import {hashOf} from '../store/bucketTable';
import type {Changes, LocalStore} from '../store/localStore';
import {resolveKeptScans} from '../tray/keptScans';
import type {CardLoader} from './cardLoader';
import {dropUnusedCards, namedCards, repointRows, rowsIn, TABLES_WITH_CARDS} from './cardRows';

/** Each save redraws the lists, so several batches are saved together. */
const CARDS_PER_SAVE = 4 * CARDS_PER_BATCH;
/** Each is a slow request of its own. */
const MAX_RESPELLINGS = 50;
const LETTERS_PER_MISREADING = 8;

/** Whether a change brought in a row that has no card data yet. */
export const needsUpkeep = (store: LocalStore, changes: Changes) =>
  TABLES_WITH_CARDS.some(table =>
    changes[table]?.some(
      ({after}) =>
        after && rowsIn(after).some(ref => !cardFor(store, ref) && !wasMissingLately(store, ref)),
    ),
  );

export interface UpkeepProgress {
  done: number;
  total: number;
}

/** Hears how far a long fetch of absent cards has come, and null when there is none. */
type Report = (progress: UpkeepProgress | null) => void;

/** Neighbours in the store are saved together, so that each bucket is written about once. */
const inBucketOrder = (refs: CardRef[]) =>
  refs
    .map(ref => ({ref, hash: hashOf(refKey(ref))}))
    .sort((a, b) => a.hash - b.hash)
    .map(({ref}) => ref);

class Upkeep {
  constructor(
    private readonly store: LocalStore,
    private readonly source: CardProvider,
    private readonly options: LookupOptions,
    private readonly report?: Report,
    private readonly loader?: CardLoader,
  ) {}

  async run() {
    const {store} = this;
    await this.loader?.catchUp();
    await resolveKeptScans(store, this.source, this.options, (tx, found) =>
      repointRows(tx, store, found),
    );
    const refs = [...namedCards(store).values()];
    const hopeless = refs.filter(ref => wasMissingLately(store, ref));
    const asked = refs.filter(ref => !wasMissingLately(store, ref));
    const absent = asked.filter(ref => ref.scryfallId && !cardFor(store, ref));
    const isStale = (ref: CardRef) => !isFresh(cardFor(store, ref) ?? {fetchedAt: Date.now()});

    // Rows without a card show nothing at all, so they come before day-old prices.
    const unresolved = asked.filter(ref => !ref.scryfallId);
    const unmatched = await this.respell(await this.resolve(unresolved));
    const unknown = await this.refresh(absent, this.report).finally(() => this.report?.(null));
    if (asked.some(isStale)) await this.loader?.renew();
    const vanished = [...unknown, ...(await this.refresh(inBucketOrder(asked.filter(isStale))))];
    const gone = await this.resolve(await this.migrate(vanished));
    await store.transact(tx => {
      flagMissing(tx, [...gone, ...unmatched], hopeless);
      dropUnusedCards(tx, store);
    });
  }

  // Each step below returns the rows that it could not settle.

  private async refresh(refs: CardRef[], report?: Report) {
    const vanished: CardRef[] = [];
    const total = refs.length;
    for (const [index, batch] of chunk(refs, CARDS_PER_SAVE).entries()) {
      if (total > CARDS_PER_BATCH) report?.({done: index * CARDS_PER_SAVE, total});
      const cards = await this.byIds(batch.map(refKey));
      await this.store.transact(tx => cards.forEach(card => card && tx.put('cards', card)));
      vanished.push(...batch.filter((ref, at) => cards[at]?.scryfallId !== ref.scryfallId));
    }
    return vanished;
  }

  private async migrate(refs: CardRef[]) {
    if (refs.length === 0) return refs;
    const changes = await this.source.migrations(this.options);
    const successors = new Map(changes.map(({oldId, newId}) => [oldId, newId]));
    const latestId = (ref: CardRef) => {
      // An id can be merged more than once. A set visits what is added to it, but nothing twice.
      const trail = new Set([refKey(ref)]);
      for (const id of trail) trail.add(successors.get(id) ?? id);
      return [...trail].at(-1) ?? '';
    };
    return this.repoint(refs, await this.byIds(refs.map(latestId)));
  }

  /** Another printing has another price, so only the very card that a row describes is taken. */
  private async resolve(refs: CardRef[], described = refs) {
    if (refs.length === 0) return refs;
    const queries = described.map(({name, setCode, collectorNumber}) => ({
      scryfallId: null,
      name,
      setCode,
      collectorNumber,
    }));
    const {matches, failure} = await resolveRefs(this.source, queries, this.options);
    const left = await this.repoint(
      refs,
      matches.map(match => (match && !match.differs ? match.card : null)),
    );
    if (failure) throw failure;
    return left;
  }

  /** A name scanned offline may be misread. Scryfall guesses boldly, so only a near guess counts. */
  private async respell(refs: CardRef[]) {
    const respelled = new Map<CardRef, CardRef>();
    for (const ref of refs.filter(({name}) => name).slice(0, MAX_RESPELLINGS)) {
      const answer = await this.source.fuzzy(ref.name, this.options);
      if (answer.kind !== 'found') continue;
      const read = nameKey(frontName(ref.name));
      const errors = distance(read, nameKey(frontName(answer.card.name)));
      if (errors * LETTERS_PER_MISREADING <= read.length)
        respelled.set(ref, {...ref, name: answer.card.name});
    }
    const left = await this.resolve([...respelled.keys()], [...respelled.values()]);
    return [...left, ...refs.filter(ref => !respelled.has(ref))];
  }

  private async repoint(refs: CardRef[], cards: (Card | null)[]) {
    const found = new Map<string, Card>();
    refs.forEach((ref, at) => cards[at] && found.set(refKey(ref), cards[at]));
    if (found.size > 0) await this.store.transact(tx => repointRows(tx, this.store, found));
    return refs.filter(ref => !found.has(refKey(ref)));
  }

  private byIds(ids: string[]) {
    return this.source.lookUp(
      ids.map(scryfallId => ({scryfallId})),
      {...this.options, mustBeFresh: true},
    );
  }
}

/**
 * Brings the card data behind the user's rows up to date, behind whatever the user is waiting
 * for. If it fails part-way, what it had settled stays saved.
 */
export const keepCardsCurrent = (
  store: LocalStore,
  source: CardProvider,
  signal?: AbortSignal,
  report?: Report,
  loader?: CardLoader,
) => new Upkeep(store, source, {signal, background: true}, report, loader).run();
