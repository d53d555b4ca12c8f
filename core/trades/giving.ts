import {refKey, refOf} from '../cards/cardRef';
import {deckHolding} from '../collection/place';
import type {Stack} from '../collection/stack';
import {groupBy} from '../shared/collections';
import type {StoreReader} from '../store/transaction';
import type {TradeItem} from './trade';

/** Some of a stack's copies, which one line gives. */
export interface Draw {
  item: TradeItem;
  stack: Stack;
  count: number;
}

export interface GivingPlan {
  draws: Draw[];
  /** How many copies of a line the collection lacks. */
  short: Map<TradeItem, number>;
  /** The copies that are given from each stack. */
  taken: Map<Stack, number>;
}

const isTied = (item: TradeItem, stack: Stack) => stack.entries.some(({id}) => id === item.stackId);

const isAlike = (item: TradeItem, stack: Stack) =>
  stack.finish === item.finish &&
  stack.condition === item.condition &&
  stack.language === item.language;

/** Copies in no deck come first, and among them the binder's. */
const readiness = (reader: StoreReader, stack: Stack) =>
  2 * Number(!deckHolding(reader, stack)) + Number(stack.tradeable);

/** The real copies of the printings that some lines name, by `refKey`. */
function stockFor(items: readonly TradeItem[], stacks: readonly Stack[]) {
  const wanted = new Set(items.map(refKey));
  return groupBy(
    stacks.filter(stack => wanted.has(refKey(stack)) && !stack.proxy),
    refKey,
  );
}

/** Takes what is left of `candidates` for a line, in order, and returns how many copies it lacks. */
function draw({draws, taken}: GivingPlan, item: TradeItem, wanted: number, candidates: Stack[]) {
  let needed = wanted;
  for (const stack of candidates) {
    const count = Math.min(needed, stack.quantity - (taken.get(stack) ?? 0));
    if (count === 0) continue;
    draws.push({item, stack, count});
    taken.set(stack, (taken.get(stack) ?? 0) + count);
    needed -= count;
  }
  return needed;
}

/** Which copies the "give" side would take. No copy serves two lines. */
export function planGiving(
  reader: StoreReader,
  items: readonly TradeItem[],
  stacks: readonly Stack[],
) {
  const plan: GivingPlan = {draws: [], short: new Map(), taken: new Map()};
  const given = items.filter(item => item.side === 'give');
  const stock = stockFor(given, stacks);
  const stockOf = (item: TradeItem) => stock.get(refKey(item)) ?? [];
  // Every line has its own stack first, so that no other line takes those copies.
  const untied = given.map(item =>
    draw(
      plan,
      item,
      item.qty,
      stockOf(item).filter(stack => isTied(item, stack)),
    ),
  );
  given.forEach((item, at) => {
    const alike = stockOf(item)
      .filter(stack => isAlike(item, stack))
      .sort((a, b) => readiness(reader, b) - readiness(reader, a));
    const missing = draw(plan, item, untied[at] ?? 0, alike);
    if (missing > 0) plan.short.set(item, missing);
  });
  return plan;
}

/** A line that gives copies of a stack, and describes them as they are. */
export const tiedTo = (stack: Stack) => {
  const {finish, condition, language} = stack;
  return {...refOf(stack), finish, condition, language, stackId: stack.id};
};

const likeness = (item: TradeItem, stack: Stack) =>
  16 * Number(stack.finish === item.finish) +
  8 * Number(stack.language === item.language) +
  4 * Number(stack.condition === item.condition);

/**
 * New "give" lines, each tied to the owned copies most like it that `earlier` lines leave. A search
 * or a scan knows the printing, but the collection knows the copy's condition and language.
 */
export function tieToOwnedCopies(
  reader: StoreReader,
  added: readonly TradeItem[],
  earlier: readonly TradeItem[],
  stacks: readonly Stack[],
): TradeItem[] {
  const plan = planGiving(reader, earlier, stacks);
  const stock = stockFor(added, stacks);
  return added.flatMap(item => {
    const rank = (stack: Stack) => likeness(item, stack) + readiness(reader, stack);
    const candidates = [...(stock.get(refKey(item)) ?? [])].sort((a, b) => rank(b) - rank(a));
    plan.draws = [];
    const missing = draw(plan, item, item.qty, candidates);
    const [best] = candidates;
    return [
      ...plan.draws.map(({stack, count}) => ({...item, ...tiedTo(stack), qty: count})),
      {...item, ...(best && tiedTo(best)), qty: missing},
    ];
  });
}
