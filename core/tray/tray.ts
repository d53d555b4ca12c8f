import {sumBy} from 'es-toolkit/math';
import {createNanoEvents} from 'nanoevents';
import type {Currency} from '../cards/card';
import type {Copies} from '../collection/edits';
import type {Reading} from '../recognition/reading';
import {newId} from '../shared/record';
import type {Change, LocalStore} from '../store/localStore';
import type {Transaction} from '../store/transaction';
import {keepUnresolved} from './keptScans';
import {
  copiesOf,
  needsChecking,
  priceOfScan,
  readingOfName,
  type RunSettings,
  type Scan,
  type TrayRow,
} from './trayRow';

const UNDO_STEPS = 200;
/** The rows on either side of a card whose sets hint at its own. */
const NEIGHBOUR_ROWS = 12;

/** A row that is to be looked up again, under another set lock. */
function relocked(row: TrayRow): TrayRow {
  const {card, reading, standing} = row;
  const wasSettled = standing === 'settled' || (standing === 'waiting' && row.wasSettled);
  if (wasSettled && (!row.setLock || card?.setCode === row.setLock)) return row;
  const isCorrected =
    wasSettled && card && reading.nameSure && reading.names[0]?.name !== card.name;
  return {
    ...row,
    reading: isCorrected ? {...readingOfName(card.name), foilMark: reading.foilMark} : reading,
    standing: 'waiting',
    wasSettled,
  };
}

/** The scans that wait for Done. Every change is on disk before it shows. */
export class Tray {
  private history: Change<'tray'>[][] = [];
  private readonly events = createNanoEvents<{change(): void}>();
  private listed?: {version: number; rows: TrayRow[]};

  constructor(
    private readonly store: LocalStore,
    private readonly id: string,
  ) {}

  /** Newest first, and the same array until the tray changes. */
  rows = (): readonly TrayRow[] => {
    const version = this.store.versionOf('tray');
    if (this.listed?.version !== version) {
      const rows = [...this.store.all('tray').values()].filter(row => row.trayId === this.id);
      this.listed = {version, rows: rows.sort((a, b) => b.position - a.position)};
    }
    return this.listed.rows;
  };

  subscribe = (listener: () => void) => {
    const stopListening = this.events.on('change', listener);
    const unsubscribe = this.store.subscribe(({tray}) => tray && listener());
    return () => {
      stopListening();
      unsubscribe();
    };
  };

  canUndo = () => this.history.length > 0;

  add(scans: Scan[]) {
    return this.edit(tx => {
      let position = this.rows()[0]?.position ?? 0;
      for (const scan of scans) {
        tx.put('tray', {...scan, id: newId(), trayId: this.id, position: ++position});
      }
    });
  }

  change(ids: string[], changes: Partial<Scan>) {
    return this.edit(tx => {
      for (const id of ids) {
        const row = tx.get('tray', id);
        if (row) tx.put('tray', {...row, ...changes});
      }
    });
  }

  /** Gives every row these settings. Under another set lock, a row is looked up again. */
  applyRun(settings: Partial<RunSettings>) {
    return this.edit(tx => {
      for (const row of this.rows()) {
        const changed = {...row, ...settings};
        tx.put('tray', changed.setLock === row.setLock ? changed : relocked(changed));
      }
    });
  }

  /** The row at `index` and its neighbours, oldest first. A new card is at -1. */
  around(index: number): TrayRow[] {
    return this.rows()
      .slice(Math.max(0, index - NEIGHBOUR_ROWS), index + NEIGHBOUR_ROWS + 1)
      .reverse();
  }

  /** The sets of the settled cards among those. */
  setsAround(index: number): string[] {
    return this.around(index).flatMap(({card, standing}) =>
      card && standing === 'settled' ? card.setCode : [],
    );
  }

  remove(ids: string[]) {
    return this.edit(tx => ids.forEach(id => tx.remove('tray', id)));
  }

  /** Records a lookup's answer, unless the user has removed or settled the row meanwhile. */
  async answer(asked: TrayRow, answer: Pick<Scan, 'card' | 'standing'>) {
    await this.store.transact(tx => {
      const row = tx.get('tray', asked.id);
      const isOpen = row?.standing === asked.standing && row.setLock === asked.setLock;
      if (isOpen && row.reading === asked.reading) tx.put('tray', {...row, ...answer});
    });
  }

  /** Looks a row up again from a better reading, unless it is settled or gone. */
  async reread(earlier: Reading, reading: Reading) {
    await this.store.transact(tx => {
      const row = this.rows().find(each => each.reading === earlier);
      if (row && row.standing !== 'settled')
        tx.put('tray', {...row, reading, standing: 'waiting', wasSettled: false});
    });
  }

  /** Takes back the user's last scan or edit. Returns the rows that this took out of the tray. */
  async undo(): Promise<TrayRow[]> {
    const step = this.history.pop();
    if (!step) return [];
    try {
      await this.store.transact(tx => step.forEach(({id, before}) => tx.set('tray', id, before)));
    } catch (error) {
      this.remember([...this.history, step]);
      throw error;
    }
    return step.flatMap(({before, after}) => (after && !before ? after : []));
  }

  /** Hands every row to `keep` and empties the tray, in one transaction. Returns the card count. */
  async save(keep: (tx: Transaction, copies: Copies[]) => void): Promise<number> {
    const {result} = await this.store.transact(tx => {
      const rows = [...this.rows()].reverse();
      if (rows.length > 0) keep(tx, rows.map(copiesOf));
      keepUnresolved(tx, rows);
      for (const {id} of rows) tx.remove('tray', id);
      return sumBy(rows, row => row.quantity);
    });
    this.remember([]);
    return result;
  }

  private async edit(action: (tx: Transaction) => void) {
    const {changes} = await this.store.transact(action);
    if (changes.tray) this.remember([...this.history.slice(1 - UNDO_STEPS), changes.tray]);
  }

  private remember(history: Change<'tray'>[][]) {
    this.history = history;
    this.events.emit('change');
  }
}

export function totalsOf(scans: readonly Scan[], currency: Currency) {
  const countOf = (isCounted: (scan: Scan) => boolean) =>
    sumBy(scans, scan => (isCounted(scan) ? scan.quantity : 0));
  return {
    cards: countOf(() => true),
    cents: sumBy(scans, scan => scan.quantity * (priceOfScan(scan, currency) ?? 0)),
    toCheck: countOf(needsChecking),
    waiting: countOf(({standing}) => standing === 'waiting'),
  };
}
