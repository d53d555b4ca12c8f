import {cardRefSchema} from '../cards/cardRef';
import {stampOf} from '../store/fields';
import type {TableRules, Versions} from '../store/tables';
import type {Transaction} from '../store/transaction';
import {type CollectionEntry, DEFAULT_TRAITS, LABELS, type Ledger} from './entry';
import {changeEntry, ledgerOf, movesSince, withDestinations, withQuantity} from './ledger';
import {coverShortfalls} from './shortfalls';

type Entry = CollectionEntry;

const GROUPS = {card: cardRefSchema.keyof().options, cost: ['cost', 'costCurrency']} as const;

/** The parts of an entry that hold for its copies wherever they go, with the fields of each. */
const FOLLOWING_PARTS = Object.entries<readonly (keyof Entry)[]>({
  ...GROUPS,
  ...Object.fromEntries([...LABELS, 'acquired', 'undone'].map(field => [field, [field]])),
});

/**
 * Running totals only grow, so the larger is the later. An opening number differs only between
 * versions that the first release wrote, where it could only shrink.
 */
function mergeLedgers(ours: Ledger, theirs: Ledger): Ledger {
  const flows = {...theirs.flows};
  for (const [key, [copiesIn, copiesOut]] of Object.entries(ours.flows)) {
    const [theirsIn, theirsOut] = flows[key] ?? [0, 0];
    flows[key] = [Math.max(copiesIn, theirsIn), Math.max(copiesOut, theirsOut)];
  }
  const outAt = Math.max(ours.outAt ?? 0, theirs.outAt ?? 0);
  const withheld = Math.min(ours.withheld ?? 0, theirs.withheld ?? 0);
  const opening = Math.min(ours.opening, theirs.opening);
  return {opening, flows, ...(outAt > 0 && {outAt}), ...(withheld > 0 && {withheld})};
}

/** Two devices give one file's lots the same ids. Undoing one import must not undo a later one. */
const isAddedAgain = (undone: Entry, other: Entry) =>
  other.addedAt !== undone.addedAt && other.addedAt > stampOf(undone, 'undone') && !other.undone;

function finishMerge(merged: Entry, {ours, theirs}: Versions<Entry>): Entry {
  const ledger = mergeLedgers(ledgerOf(ours), ledgerOf(theirs));
  if (!ours.ledger && !theirs.ledger) return {...merged, quantity: ledger.opening};
  const isBack =
    merged.undone && (ours.undone ? isAddedAgain(ours, theirs) : isAddedAgain(theirs, ours));
  const stamps = {...merged.stamps, undone: merged.addedAt};
  return withQuantity({...merged, ledger, ...(isBack && {undone: false, stamps})});
}

/** An entry that is older than a label lacks it. */
const valueOf = (entry: Entry, field: keyof Entry) =>
  entry[field] ?? (DEFAULT_TRAITS as Partial<Entry>)[field];

/** Applies what one device said about an entry to the copies that another had moved out of it. */
function carryLabels(tx: Transaction, labeller: Entry, mover: Entry) {
  const moved = movesSince(mover, ledgerOf(labeller).flows);
  if (moved.length === 0) return;
  for (const [part, fields] of FOLLOWING_PARTS) {
    if (stampOf(labeller, part) <= stampOf(mover, part)) continue;
    const change = Object.fromEntries(fields.map(field => [field, labeller[field]]));
    for (const entry of withDestinations(tx, moved)) {
      const isAsMoved = fields.every(field => valueOf(entry, field) === valueOf(mover, field));
      if (entry.id !== mover.id && isAsMoved) changeEntry(tx, entry.id, change);
    }
  }
}

function reconcile(tx: Transaction, merges: Versions<Entry>[]) {
  for (const {ours, theirs} of merges) {
    carryLabels(tx, ours, theirs);
    carryLabels(tx, theirs, ours);
  }
  coverShortfalls(tx, merges);
}

export const ENTRY_RULES: TableRules<Entry> = {
  groups: GROUPS,
  derived: ['quantity', 'ledger'],
  isHidden: entry => entry.quantity === 0,
  finishMerge,
  reconcile,
  // Only the first release deleted entries, which it did when their last copy left.
  afterDeletion: entry => withQuantity({...entry, ledger: {opening: 0, flows: {}}}),
  // Entries are taken back through the history, or through the import that made them.
  undo() {},
};
