import type {Card} from '../cards/card';
import {lookUpReading, type ScanSource} from './lookUp';
import {sharedSetOf} from './sharedSet';
import type {Tray} from './tray';
import type {TrayRow} from './trayRow';

const RETRY_MS = 10_000;
/** Only the newest, so that a scan costs the same however full the tray is. */
const RECONSIDERED_ROWS = 24;

/**
 * Looks up a tray's waiting rows behind the scanning, oldest first, until it is stopped. A row in
 * doubt is looked up again when the cards beside it point to another set.
 */
export class CatchUp {
  private readonly stopped = new AbortController();
  private readonly unsubscribe: () => void;
  /** Rows whose lookup failed since the last retry. They must not hold up the others. */
  private readonly failed = new Set<string>();
  /** For each row, the sets that its lookups have been given as hints. */
  private readonly hinted = new Map<string, Set<string>>();
  /** Those of each name in doubt. */
  private readonly printings = new Map<string, Card[]>();
  private working?: Promise<void>;
  private timer?: ReturnType<typeof setTimeout>;

  /** `onFailure` gets the reason that rows are waiting, and null once they no longer are. */
  constructor(
    private readonly tray: Tray,
    private readonly source: ScanSource,
    private readonly onFailure: (error: unknown) => void,
    private readonly deckPrintings: readonly string[] = [],
  ) {
    this.unsubscribe = tray.subscribe(() => void this.work());
    void this.work();
  }

  retry() {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.failed.clear();
    void this.work();
  }

  stop() {
    this.stopped.abort();
    this.unsubscribe();
    clearTimeout(this.timer);
  }

  /** Resolves when every lookup that is due has been answered or has failed. */
  work(): Promise<void> {
    if (!this.working && this.nextIndex() !== undefined) this.working = this.resolveAll();
    return this.working ?? Promise.resolve();
  }

  private async resolveAll() {
    for (let at = this.nextIndex(); at !== undefined; at = this.nextIndex()) await this.resolve(at);
    this.working = undefined;
  }

  private nextIndex() {
    const rows = this.stopped.signal.aborted ? [] : this.tray.rows();
    const oldest = (isDue: (row: TrayRow, index: number) => boolean) => {
      for (let index = rows.length - 1; index >= 0; index--) {
        if (isDue(rows[index]!, index) && !this.failed.has(rows[index]!.id)) return index;
      }
    };
    const hasNewHint = ({id, standing}: TrayRow, index: number) => {
      const known = standing === 'doubtful' && index < RECONSIDERED_ROWS && this.hinted.get(id);
      return !!known && this.setsHintedAt(index).some(set => !known.has(set));
    };
    return oldest(row => row.standing === 'waiting') ?? oldest(hasNewHint);
  }

  private setsHintedAt(index: number): string[] {
    const settled = this.tray.setsAround(index);
    const possible = this.tray
      .around(index)
      .flatMap(({card, standing}) =>
        card ? [(standing === 'doubtful' && this.printings.get(card.name)) || [card]] : [],
      );
    const shared = sharedSetOf(possible);
    // It stands for each of the cards that could be from it.
    const sharers = possible.flatMap(
      cards => cards.find(card => card.setCode === shared)?.setCode ?? [],
    );
    return shared && !settled.includes(shared) ? [...settled, ...sharers] : settled;
  }

  private async resolve(index: number) {
    const row = this.tray.rows()[index]!;
    const {id, reading, setLock} = row;
    const {signal} = this.stopped;
    const runSets = this.setsHintedAt(index);
    try {
      const context = {setLock: setLock || undefined, runSets, deckPrintings: this.deckPrintings};
      const found = await lookUpReading(reading, this.source, {
        ...context,
        signal,
        background: true,
      });
      const standing = !found ? 'unmatched' : found.sure ? 'settled' : 'doubtful';
      if (found?.nameSure && found.alternatives.length > 0 && !found.sure) {
        const {name} = found.card;
        this.printings.set(name, await this.source.printings(name, {signal, background: true}));
      }
      const stays = row.wasSettled && found?.card.setCode !== setLock;
      await this.tray.answer(row, stays ? {standing: 'settled'} : {card: found?.card, standing});
      this.hinted.set(id, new Set([...(this.hinted.get(id) ?? []), ...runSets]));
      if (this.failed.size === 0) this.onFailure(null);
    } catch (error) {
      if (signal.aborted) return;
      this.failed.add(id);
      this.timer ??= setTimeout(() => this.retry(), RETRY_MS);
      this.onFailure(error);
    }
  }
}
