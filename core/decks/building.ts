import {sumBy} from 'es-toolkit/math';
import {changeSome, relabel} from '../collection/edits';
import {describeChange} from '../collection/history';
import type {Stack} from '../collection/stack';
import type {Deck} from '../deckRules/deck';
import {ensure, groupBy} from '../shared/collections';
import type {Transaction} from '../store/transaction';

/** Some of a stack's copies. */
export interface Portion {
  stack: Stack;
  count: number;
}

const heldStacks = new WeakMap<readonly Stack[], Map<string | undefined, Stack[]>>();

/** The copies that are in a deck. A deck with none is an idea, and one with any is built. */
export const stacksHeldBy = (stacks: readonly Stack[], deckId: string): readonly Stack[] =>
  ensure(heldStacks, stacks, () =>
    groupBy(
      stacks.filter(stack => stack.heldBy),
      stack => stack.heldBy,
    ),
  ).get(deckId) ?? [];

export const copiesHeldBy = (stacks: readonly Stack[], deckId: string) =>
  sumBy(stacksHeldBy(stacks, deckId), stack => stack.quantity);

/** Puts copies in a deck, from a location or from another deck. They keep their location. */
export function pullCopies(tx: Transaction, deck: Deck, portions: readonly Portion[]) {
  if (portions.length > 0) describeChange(tx, {kind: 'move', location: deck.name});
  // The deck is the mover, so two devices that tick off one line pull its copies once.
  for (const {stack, count} of portions)
    changeSome(tx, stack, count, {heldBy: deck.id}, `deck:${deck.id}`);
}

/** Sends copies from their deck back to their location. */
export function putBack(tx: Transaction, portions: readonly Portion[]) {
  if (portions.length > 0) describeChange(tx, {kind: 'putBack'});
  for (const {stack, count} of portions)
    changeSome(tx, stack, count, {heldBy: ''}, `back:${stack.heldBy}`);
}

/** Sends every copy in a deck back to its location. The list stays, as an idea. */
export function takeApart(tx: Transaction, deckId: string) {
  const held = tx.storedRows('entries').filter(entry => entry.heldBy === deckId && entry.quantity);
  if (held.length > 0) describeChange(tx, {kind: 'putBack'});
  for (const entry of held) relabel(tx, entry, {heldBy: ''});
}
