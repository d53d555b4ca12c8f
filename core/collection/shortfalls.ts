import {once} from 'es-toolkit/function';
import {sumBy} from 'es-toolkit/math';
import {refKey} from '../cards/cardRef';
import {groupBy} from '../shared/collections';
import {deviceIdOf} from '../store/deviceId';
import {firstVersionAt, stampOf} from '../store/fields';
import {outboxId, type Versions} from '../store/tables';
import type {Transaction} from '../store/transaction';
import {type CollectionEntry, LABELS, type Ledger, stackKey, traitsOf} from './entry';
import {
  addFlow,
  balanceOf,
  destinationOf,
  ledgerOf,
  moveBetween,
  movesSince,
  requireEntry,
  splitEntry,
  takeFrom,
  withDestinations,
} from './ledger';
import {oldestFirst} from './stack';

type Entry = CollectionEntry;

const MAX_NOTED_STACKMATES = 20;

declare module '../store/tables' {
  interface Unsent {
    /** For an entry that lost copies, the others in its stack at the time, with their flows. */
    stackmates?: Record<string, Ledger['flows']>;
  }
}

/** Remembers, until they are sent, where else these entries' copies could have come from. */
export function noteStackmates(tx: Transaction, drawn: Entry[], stack: Entry[]) {
  if (stack.length < 2) return;
  const left = stack.flatMap(({id}) => tx.get('entries', id) ?? []).slice(0, MAX_NOTED_STACKMATES);
  const mates = Object.fromEntries(left.map(entry => [entry.id, ledgerOf(entry).flows]));
  for (const {id} of drawn) {
    const unsent = tx.get('outbox', outboxId('entries', id));
    const stackmates = {...mates, ...unsent?.stackmates};
    if (unsent) tx.set('outbox', unsent.id, {...unsent, stackmates});
  }
}

/** When an entry's copies came to be in their stack. */
const arrivedAt = (entry: Entry) =>
  Math.max(firstVersionAt(entry), ...['card', ...LABELS].map(part => stampOf(entry, part)));

/** The copies that have left the collection from an entry. */
const takenFrom = (entry: Entry) =>
  sumBy(Object.entries(ledgerOf(entry).flows), ([key, [, copiesOut]]) =>
    destinationOf(entry.id, key) ? 0 : copiesOut,
  );

/** Equal for the entries that one recount was last to stamp. */
export const recountKey = (entry: Entry) =>
  entry.recount === undefined ? '' : `${refKey(entry)} ${stampOf(entry, 'recount')}`;

/** Finds other copies to stand for those that two devices both took from one entry. */
class Cover {
  private readonly stacks = once(() => groupBy(this.tx.storedRows('entries'), stackKey));
  private readonly recounts = once(() => groupBy(this.tx.storedRows('entries'), recountKey));

  constructor(
    private readonly tx: Transaction,
    private readonly merges: Map<string, Versions<Entry>>,
  ) {}

  /**
   * First the rest of the entry's stack, then the copies that were moved from it meanwhile, then
   * the stacks that those joined and were taken from, then whatever was recounted with it. What is
   * still short was never there.
   */
  make(id: string, shortfall: number) {
    const moved = this.followed(this.movesOutOf(id), id);
    const mates = this.stackmatesOf(id);
    let wanted = shortfall;
    for (const source of mates.beside) wanted -= this.draw(source, id, wanted, moved);
    for (const source of moved) wanted -= this.draw(source, id, wanted, moved);
    for (const source of mates.moved) wanted -= this.draw(source, id, wanted, moved);
    for (const place of wanted > 0 ? moved : []) {
      const {beside, moved: further} = this.stackmatesOf(place);
      let taken = takenFrom(requireEntry(this.tx, place));
      for (const source of [...beside, ...further].filter(other => other !== id)) {
        const count = this.draw(source, id, Math.min(wanted, taken), []);
        [wanted, taken] = [wanted - count, taken - count];
      }
    }
    for (const source of wanted > 0 ? this.recountedWith(id) : []) {
      wanted -= this.draw(source, id, wanted, []);
    }
  }

  /**
   * If one of the two devices had not seen the entry's recount, the other copies that it counted,
   * wherever they are now. A recount says how many there are, but not which entries hold them.
   */
  private recountedWith(id: string): string[] {
    const {ours, theirs} = this.merges.get(id) ?? {};
    const entry = requireEntry(this.tx, id);
    if (!ours || !theirs || recountKey(ours) === recountKey(theirs)) return [];
    const counted = (this.recounts().get(recountKey(entry)) ?? []).map(other => other.id);
    const later = withDestinations(this.tx, counted)
      .filter(other => firstVersionAt(other) >= stampOf(entry, 'recount'))
      .map(other => other.id);
    const unseen = counted.flatMap(other => this.movesOutOf(other));
    return [...counted.filter(other => other !== id), ...this.followed([...unseen, ...later], id)];
  }

  private held = (id: string) => this.tx.get('entries', id)?.quantity ?? 0;

  /** Has `source` make up to `wanted` copies good to the entry `id`, and returns how many. */
  private draw(source: string, id: string, wanted: number, moved: string[]): number {
    const {tx} = this;
    const place = moved.includes(source) ? source : moved.find(this.held);
    const count = Math.min(wanted, this.held(source), place ? this.held(place) : Infinity);
    if (count === 0) return 0;
    const device = deviceIdOf(tx);
    if (!place) {
      takeFrom(tx, source, device, count);
      addFlow(tx, id, device, count);
    } else {
      moveBetween(tx, place, id, device, count);
      // The move still happens, but with the stackmate's copies, so that each lot keeps its own.
      const there = requireEntry(tx, place);
      if (place !== source) {
        const to = splitEntry(tx, requireEntry(tx, source), device, count, traitsOf(there, there));
        if (!moved.includes(to)) moved.push(to);
      }
    }
    return count + this.draw(source, id, wanted - count, moved);
  }

  /** Where either device moved an entry's copies without the other's knowing. */
  private movesOutOf(id: string): string[] {
    const {ours, theirs} = this.merges.get(id) ?? {};
    if (!ours || !theirs) return [];
    return [
      ...movesSince(ours, ledgerOf(theirs).flows),
      ...movesSince(theirs, ledgerOf(ours).flows),
    ];
  }

  /** Earliest first, so that of two moves that wanted the same copies, the later keeps them. */
  private followed(destinations: string[], from: string): string[] {
    return withDestinations(this.tx, destinations)
      .sort((a, b) => firstVersionAt(a) - firstVersionAt(b))
      .flatMap(({id}) => (id === from ? [] : id));
  }

  /** The entries that were in a stack with this one when its copies left, and where theirs went. */
  private stackmatesOf(id: string) {
    const entry = requireEntry(this.tx, id);
    const noted = this.tx.get('outbox', outboxId('entries', id))?.stackmates ?? {};
    const lastOutAt = Math.max(ledgerOf(entry).outAt ?? 0, stampOf(entry, 'recount'));
    const found = (this.stacks().get(stackKey(entry)) ?? [])
      .filter(other => arrivedAt(other) <= lastOutAt)
      .sort(oldestFirst)
      .reverse();
    const beside = [...Object.keys(noted), ...found.map(other => other.id)].filter(
      other => other !== id,
    );
    const moves = beside.flatMap(other => {
      const [now, flows] = [this.tx.stored('entries', other), noted[other]];
      return [...(now && flows ? movesSince(now, flows) : []), ...this.movesOutOf(other)];
    });
    return {beside, moved: this.followed(moves, id)};
  }
}

/** After these merges, makes good each entry that they have left with fewer copies than none. */
export function coverShortfalls(tx: Transaction, merges: Versions<Entry>[]) {
  const cover = new Cover(tx, new Map(merges.map(versions => [versions.ours.id, versions])));
  for (const {ours, theirs} of merges) {
    const entry = requireEntry(tx, ours.id);
    const shortfall = Math.min(0, balanceOf(ours), balanceOf(theirs)) - balanceOf(entry);
    if (shortfall > 0 && !entry.undone) cover.make(entry.id, shortfall);
  }
}
