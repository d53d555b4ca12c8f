import {sumBy} from 'es-toolkit/math';
import {createNanoEvents} from 'nanoevents';
import type {Currency} from '../cards/card';
import {priceOf} from '../cards/money';
import type {Copies} from '../collection/edits';
import type {Reading} from '../recognition/reading';
import {newId} from '../shared/record';
import type {Change, LocalStore} from '../store/localStore';
import type {Transaction} from '../store/transaction';
import {copiesOf, finishOf, needsChecking, type Scan, type TrayRow} from './trayRow';

const UNDO_STEPS = 200;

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

  remove(ids: string[]) {
    return this.edit(tx => ids.forEach(id => tx.remove('tray', id)));
  }

  /** Records a lookup's answer, unless the user has removed or settled the row meanwhile. */
  async answer({id, reading}: TrayRow, answer: Pick<Scan, 'card' | 'standing'>) {
    await this.store.transact(tx => {
      const row = tx.get('tray', id);
      if (row?.standing === 'waiting' && row.reading === reading)
        tx.put('tray', {...row, ...answer});
    });
  }

  /** Looks a row up again from a better reading, unless it is settled or gone. */
  async reread(earlier: Reading, reading: Reading) {
    await this.store.transact(tx => {
      const row = this.rows().find(each => each.reading === earlier);
      if (row && row.standing !== 'settled') tx.put('tray', {...row, reading, standing: 'waiting'});
    });
  }

  /** Takes back the user's last scan or edit. */
  async undo() {
    const step = this.history.pop();
    if (!step) return;
    try {
      await this.store.transact(tx => step.forEach(({id, before}) => tx.set('tray', id, before)));
    } catch (error) {
      this.remember([...this.history, step]);
      throw error;
    }
  }

  /** Hands every row to `keep` and empties the tray, in one transaction. Returns the card count. */
  async save(keep: (tx: Transaction, copies: Copies[]) => void): Promise<number> {
    const {result} = await this.store.transact(tx => {
      const rows = [...this.rows()].reverse();
      if (rows.length > 0) keep(tx, rows.map(copiesOf));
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
    cents: sumBy(
      scans,
      scan => scan.quantity * (priceOf(scan.card, finishOf(scan), currency) ?? 0),
    ),
    toCheck: countOf(needsChecking),
    waiting: countOf(({standing}) => standing === 'waiting'),
  };
}
