import {createNanoEvents} from 'nanoevents';
import type {Card} from '../cards/card';
import type {DeviceCatalogue} from '../catalogue/deviceCatalogue';
import type {Changes, LocalStore} from '../store/localStore';
import {cardIdsIn, rowsIn, TABLES_WITH_CARDS} from './cardRows';

type Progress = {done: number; total: number};

/** Without its mark, a card is saved with the records. */
const forSaving = (card: Card): Card => ({...card, isCatalogued: undefined});

/** So many load in the time that the app takes to draw its first page. */
const FEW_CARDS = 1_500;

/**
 * Keeps the catalogue's cards in the store for the records that name them, so that rules and
 * screens can read them at once. The store holds such cards in memory only.
 */
export class CardLoader {
  private queue = Promise.resolve();
  private isQueued = false;
  private current: Progress | null = null;
  /** Ids that the edition of this date lacks. */
  private lacking = {fetchedAt: 0, ids: new Set<string>()};
  private readonly events = createNanoEvents<{change(): void}>();

  constructor(
    private readonly store: LocalStore,
    private readonly catalogue: DeviceCatalogue,
  ) {}

  /** Null unless many cards are still to come. */
  readonly progress = () => this.current;

  readonly subscribe = (listener: () => void) => this.events.on('change', listener);

  /** Loads what no page can do without: the cards of decks and trades, and of a small collection. */
  async loadFirst() {
    const isSmall = this.store.all('entries').size <= FEW_CARDS;
    const ids = cardIdsIn(this.store, isSmall ? TABLES_WITH_CARDS : ['decks', 'trades']);
    const absent = [...ids].filter(id => !this.store.get('cards', id));
    if (absent.length > 0) await this.load(absent);
  }

  /** Loads the rest, and again for each new record or edition, until the result is called. */
  start(): () => void {
    let {installed} = this.catalogue.status();
    const stops = [
      this.store.subscribe(changes => this.lacksCards(changes) && this.catchUp()),
      this.catalogue.subscribe(() => {
        const before = installed;
        ({installed} = this.catalogue.status());
        if (installed && installed.fetchedAt !== before?.fetchedAt) void this.catchUp();
      }),
    ];
    void this.catchUp();
    return () => stops.forEach(stop => stop());
  }

  /** Resolves when the store has all that the catalogue can give it. It never fails. */
  catchUp(): Promise<void> {
    if (this.isQueued) return this.queue;
    this.isQueued = true;
    return (this.queue = this.queue
      .then(async () => {
        await this.catalogue.open();
        this.isQueued = false;
        if (this.catalogue.status().installed) await this.load([...cardIdsIn(this.store)]);
      })
      // Upkeep then fetches the cards from Scryfall, and reports a store that cannot be written.
      .catch(() => {}));
  }

  /** As `catchUp`, after trying for a newer edition. */
  async renew() {
    await this.catalogue.update().catch(() => {});
    await this.catchUp();
  }

  /** Deletes the catalogue. The user's own cards are saved in the store first, to keep their prices. */
  async removeCatalogue() {
    await this.catalogue.stopUpdating();
    await this.catchUp();
    const removing = this.queue.then(async () => {
      await this.store.transact(tx => {
        for (const card of this.store.list('cards')) {
          if (card.isCatalogued) tx.put('cards', forSaving(card));
        }
      });
      await this.catalogue.decline();
    });
    this.queue = removing.catch(() => {});
    return removing;
  }

  private lacksCards(changes: Changes) {
    return TABLES_WITH_CARDS.some(table =>
      changes[table]?.some(
        ({after}) =>
          after &&
          rowsIn(after).some(
            ({scryfallId: id}) => id && !this.store.get('cards', id) && !this.lacking.ids.has(id),
          ),
      ),
    );
  }

  private load(named: string[]) {
    const {store} = this;
    return this.catalogue.read(async reader => {
      const {fetchedAt} = reader.origin;
      if (this.lacking.fetchedAt !== fetchedAt) this.lacking = {fetchedAt, ids: new Set()};
      // What Scryfall said since the edition was built is newer, and stays.
      const isWanted = (id: string) => {
        const held = store.get('cards', id);
        return (
          !held || (held.isCatalogued ? held.fetchedAt !== fetchedAt : held.fetchedAt <= fetchedAt)
        );
      };
      const ids = named.filter(id => isWanted(id) && !this.lacking.ids.has(id));
      if (ids.length === 0) return;
      const isLong = ids.filter(id => !store.get('cards', id)).length > FEW_CARDS;
      try {
        const found = await reader.byIds(ids, {
          onProgress: (done, total) => isLong && this.show({done, total}),
        });
        await store.transact(tx => {
          for (const id of ids) {
            const [card, held] = [found.get(id), tx.get('cards', id)];
            if (card && isWanted(id)) tx.put('cards', card);
            // A withdrawn printing keeps its last price.
            else if (!card && held?.isCatalogued) tx.put('cards', forSaving(held));
          }
        });
        for (const id of ids) if (!found.has(id)) this.lacking.ids.add(id);
      } finally {
        if (isLong) this.show(null);
      }
    });
  }

  private show(progress: Progress | null) {
    this.current = progress;
    this.events.emit('change');
  }
}
