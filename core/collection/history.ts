import {nameOf} from '../cards/cardRef';
import {ensure, groupBy} from '../shared/collections';
import {newId} from '../shared/record';
import {deviceIdOf} from '../store/deviceId';
import type {LocalStore} from '../store/localStore';
import type {TableRules} from '../store/tables';
import type {Transaction} from '../store/transaction';
import {changedSince} from '../store/undo';
import {
  type CollectionEntry,
  NO_PURCHASE,
  type Purchase,
  PURCHASE_FIELDS,
  type Traits,
} from './entry';
import {addFlow, balanceOf, changeEntry, moveBetween, undoLots} from './ledger';

const MAX_CHANGES = 100;
/** Older changes are forgotten once the history names this many entries, or twice the largest's. */
const MAX_STEPS = 2_000;
/** Keeps a row far below Android's limit on one value. */
const STEPS_PER_ROW = 200;

/** What happened to one entry, with enough to take it back. */
export type Step =
  | {did: 'add'}
  | {did: 'take'; count: number}
  | {did: 'move'; count: number; to: string}
  | {did: 'recount'; from: number; to: number; wasUndone?: boolean}
  | {did: 'label'; from: Partial<Traits>; to: Partial<Traits>}
  | {did: 'purchase'; from: Purchase; to: Purchase};

/** One action on the collection, as the History page lists it. */
export interface PastChange {
  id: string;
  at: number;
  /** Orders the changes, whatever the clock does. */
  position: number;
  kind: 'add' | 'take' | 'move' | 'recount' | 'label' | 'purchase' | 'restore' | 'putBack';
  /** The first card that it touched. */
  name: string;
  hasOtherCards: boolean;
  copies: number;
  /** Where the copies went, for a move. */
  location?: string;
  stepCount: number;
  isUndone?: boolean;
}

/** Some of a change's steps, each as JSON, with the entries that it happened to. */
interface StepRow {
  id: string;
  steps: Record<string, string[]>;
}

declare module '../store/tables' {
  interface LocalTables {
    history: PastChange;
    historySteps: StepRow;
  }
}

const rowIdsOf = ({id, stepCount}: PastChange) =>
  Array.from({length: Math.ceil(stepCount / STEPS_PER_ROW)}, (_, at) => `${id}/${at}`);

const newestFirst = (a: PastChange, b: PastChange) => b.position - a.position;

export const pastChanges = (store: LocalStore) => [...store.list('history')].sort(newestFirst);

function forgetOld(tx: Transaction, changes: PastChange[]) {
  const budget = Math.max(MAX_STEPS, ...changes.map(({stepCount}) => 2 * stepCount));
  let steps = 0;
  changes.forEach((change, at) => {
    steps += change.stepCount;
    if (at < MAX_CHANGES - 1 && steps <= budget) return;
    tx.remove('history', change.id);
    for (const id of rowIdsOf(change)) tx.remove('historySteps', id);
  });
}

const underWay = new WeakMap<Transaction, PastChange>();

/** The transaction's line in the history. The first call says what kind of change it is. */
export function describeChange(tx: Transaction, details: Pick<PastChange, 'kind' | 'location'>) {
  return ensure(underWay, tx, () => {
    const earlier = tx.storedRows('history').sort(newestFirst);
    forgetOld(tx, earlier);
    const position = (earlier[0]?.position ?? 0) + 1;
    const blank = {name: '', hasOtherCards: false, copies: 0, stepCount: 0};
    return {id: newId(), at: tx.now, position, ...blank, ...details};
  });
}

/** Adds a step that touched `copies` copies to the transaction's line in the history. */
export function noteStep(tx: Transaction, entry: CollectionEntry, copies: number, step: Step) {
  const change = describeChange(tx, {kind: step.did});
  const id = `${change.id}/${Math.floor(change.stepCount / STEPS_PER_ROW)}`;
  // Nothing else sees these two rows until the transaction commits, so they can grow in place.
  const {steps} = tx.get('historySteps', id) ?? tx.put('historySteps', {id, steps: {}});
  (steps[JSON.stringify(step)] ??= []).push(entry.id);
  if (change.stepCount++ === 0) tx.put('history', change).name = nameOf(entry);
  change.hasOtherCards ||= nameOf(entry) !== change.name;
  change.copies += copies;
}

/** Returns false, and does nothing, if a later change stands in the way. */
function undoStep(tx: Transaction, entry: CollectionEntry, step: Step): boolean {
  const {id} = entry;
  switch (step.did) {
    case 'add':
      return undoLots(tx, [id]) > 0;
    case 'take':
      if (!entry.undone) addFlow(tx, id, deviceIdOf(tx), step.count);
      return !entry.undone;
    case 'move': {
      const count = Math.min(step.count, tx.get('entries', step.to)?.quantity ?? 0);
      if (count === 0 || entry.undone || balanceOf(entry) < 0) return false;
      moveBetween(tx, step.to, id, deviceIdOf(tx), count);
      return true;
    }
    case 'recount':
      if (entry.recount !== step.to || balanceOf(entry) < step.to - step.from) return false;
      changeEntry(tx, id, {recount: step.from, ...(step.wasUndone && {undone: true})});
      return true;
    case 'purchase':
      if (PURCHASE_FIELDS.some(field => entry[field] !== step.to[field])) return false;
      changeEntry(tx, id, {...NO_PURCHASE, ...step.from});
      return true;
    case 'label': {
      const fields = Object.keys(step.to) as (keyof Traits)[];
      if (fields.some(field => entry[field] !== step.to[field])) return false;
      changeEntry(tx, id, step.from);
      return true;
    }
  }
}

/**
 * Takes a change back, except for entries on which a later change has built. Returns how many of
 * those there were, and refuses if that is all of them.
 */
export function undoChange(tx: Transaction, changeId: string): number {
  const change = tx.get('history', changeId);
  if (!change || change.isUndone) throw changedSince();
  const steps = rowIdsOf(change)
    .flatMap(id => Object.entries(tx.get('historySteps', id)?.steps ?? {}))
    .reverse()
    .flatMap(([text, ids]) => {
      const step = JSON.parse(text) as Step;
      return ids.map(id => ({id, step}));
    });
  const outcomes = groupBy(steps, ({id, step}) => {
    const entry = tx.stored('entries', id);
    return entry !== undefined && undoStep(tx, entry, step);
  });
  if (!outcomes.has(true)) throw changedSince();
  tx.put('history', {...change, isUndone: true});
  return outcomes.get(false)?.length ?? 0;
}

export const HISTORY_RULES: TableRules<PastChange> = {
  undo(tx, {id, before, after}) {
    if (after && !before) undoChange(tx, id);
  },
};
