import {sumBy} from 'es-toolkit/math';
import {z} from 'zod';
import {type Card, CURRENCIES, FINISHES} from '../cards/card';
import {keepCard} from '../cards/cardCache';
import {type CardRef, cardRefSchema, refOf} from '../cards/cardRef';
import {nearestFinish, priceOf} from '../cards/money';
import {frontName} from '../cards/names';
import {ensure, groupBy} from '../shared/collections';
import {digestOf} from '../shared/digest';
import {instantSchema, recordSchema} from '../shared/record';
import type {TableRules} from '../store/tables';
import type {Transaction} from '../store/transaction';
import {quantitySchema} from './entry';
import type {Stack} from './stack';

/** A card on the wishlist. Its printing and finish give its price. */
export const wishSchema = recordSchema.extend({
  ...cardRefSchema.shape,
  finish: z.enum(FINISHES),
  quantity: quantitySchema,
  /** False when only this printing will do, as for a set. */
  isAnyPrinting: z.boolean(),
  /** The most that the user would pay for a copy. */
  target: z
    .object({cents: z.number().int().nonnegative(), currency: z.enum(CURRENCIES)})
    .optional(),
  addedAt: instantSchema,
});
export type Wish = z.infer<typeof wishSchema>;

declare module '../store/tables' {
  interface SyncedTables {
    wishes: Wish;
  }
}

export const WISH_RULES: TableRules<Wish> = {
  groups: {card: [...cardRefSchema.keyof().options, 'finish']},
};

export interface Wanted extends Partial<Pick<Wish, 'finish' | 'quantity' | 'isAnyPrinting'>> {
  card: Card | CardRef;
}

const printingKey = (ref: CardRef) => `${ref.setCode} ${ref.collectorNumber}`;

const isWishFor = (wish: Wish, ref: CardRef) =>
  wish.isAnyPrinting || printingKey(wish) === printingKey(ref);

const byName = <T extends CardRef>(rows: readonly T[]) => groupBy(rows, row => frontName(row.name));

/** Wishing for a card again, here or on another device, makes no second wish and adds no copies. */
export function addWishes(tx: Transaction, wanted: readonly Wanted[], stacks: readonly Stack[]) {
  const wishes = byName(tx.storedRows('wishes'));
  for (const {card, finish = 'plain', quantity = 1, isAnyPrinting = true} of wanted) {
    const name = frontName(card.name);
    const namesakes = ensure(wishes, name, () => []);
    const known = namesakes.find(
      wish => wish.isAnyPrinting === isAnyPrinting && isWishFor(wish, card),
    );
    if (known) {
      const wish = tx.get('wishes', known.id) ?? known;
      if (isGranted(wish, stacks)) tx.put('wishes', {...wish, quantity, addedAt: tx.now});
      else if (quantity > wish.quantity) tx.put('wishes', {...wish, quantity});
      continue;
    }
    let id = digestOf(isAnyPrinting ? name : `${name}\0${printingKey(card)}`);
    // A wish keeps its id when it is changed to another printing.
    while (tx.get('wishes', id)) id = digestOf(id);
    if ('fetchedAt' in card) keepCard(tx, card);
    const priced = 'fetchedAt' in card ? nearestFinish(card, finish) : finish;
    const details = {finish: priced, quantity, isAnyPrinting, addedAt: tx.now};
    namesakes.push(tx.put('wishes', {id, ...refOf(card), ...details}));
  }
}

export type WishChange = Partial<Pick<Wish, 'finish' | 'quantity' | 'isAnyPrinting' | 'target'>>;

export function changeWish(tx: Transaction, id: string, change: WishChange, printing?: Card) {
  const wish = tx.get('wishes', id);
  if (printing) keepCard(tx, printing);
  if (wish) tx.put('wishes', {...wish, ...change, ...(printing && refOf(printing))});
}

export function removeWishes(tx: Transaction, wishes: readonly Wish[]) {
  for (const {id} of wishes) tx.remove('wishes', id);
}

/** Judged in the target's own currency, whichever the app shows. */
export function isAtTarget({target, finish}: Wish, card: Card | undefined): boolean {
  const price = target ? priceOf(card, finish, target.currency) : null;
  return target !== undefined && price !== null && price <= target.cents;
}

const indexes = new WeakMap<readonly CardRef[], Map<string, CardRef[]>>();

const namesakesIn = <T extends CardRef>(rows: readonly T[], {name}: CardRef) =>
  (ensure(indexes, rows, () => byName(rows)).get(frontName(name)) ?? []) as T[];

/** Whether enough real copies have joined the collection since the wish was made. */
export function isGranted(wish: Wish, stacks: readonly Stack[]): boolean {
  const entries = namesakesIn(stacks, wish).flatMap(stack =>
    !stack.proxy && isWishFor(wish, stack) ? stack.entries : [],
  );
  return (
    sumBy(entries, entry => (entry.addedAt > wish.addedAt ? entry.quantity : 0)) >= wish.quantity
  );
}

/** The wishes that a copy of this printing would answer, granted or not. */
export const wishesFor = (wishes: readonly Wish[], card: CardRef) =>
  namesakesIn(wishes, card).filter(wish => isWishFor(wish, card));
