import {sumBy} from 'es-toolkit/math';
import {keepCard} from '../cards/cardCache';
import {refKey, refOf} from '../cards/cardRef';
import {nearestFinish} from '../cards/money';
import type {Copies} from '../collection/edits';
import {DEFAULT_TRAITS, MAX_QUANTITY} from '../collection/entry';
import {type Stack, type StackIndex, stacksOf} from '../collection/stack';
import {newId} from '../shared/record';
import {Refusal} from '../shared/refusal';
import type {Draft, StoreReader, Transaction} from '../store/transaction';
import {planGiving, tiedTo, tieToOwnedCopies} from './giving';
import {
  type Cash,
  isBlank,
  isOpen,
  itemKey,
  MAX_PARTNER_LENGTH,
  MAX_TRADE_LINES,
  type Side,
  type Trade,
  type TradeItem,
} from './trade';
import {atCurrentPrices} from './value';

export function requireOpenTrade(reader: StoreReader, tradeId: string): Trade {
  const trade = reader.get('trades', tradeId);
  if (!trade) throw new Refusal('tradeGone', 'The trade has been deleted.');
  if (!isOpen(trade)) throw new Refusal('tradeClosed', `The trade is already ${trade.status}.`);
  return trade;
}

/** Equal items as one line, in the order of first mention, without empty lines. */
function tidied(items: readonly TradeItem[]): TradeItem[] {
  const lines = new Map<string, TradeItem>();
  for (const item of items) {
    const qty = item.qty + (lines.get(itemKey(item))?.qty ?? 0);
    if (qty > MAX_QUANTITY) {
      const details = {name: item.name, limit: MAX_QUANTITY};
      throw new Refusal('tooManyCopies', `More than ${MAX_QUANTITY} of ${item.name}.`, details);
    }
    if (qty > 0) lines.set(itemKey(item), {...item, qty});
  }
  if (lines.size > MAX_TRADE_LINES) throw tradeTooLarge();
  return [...lines.values()];
}

export const tradeTooLarge = () =>
  new Refusal('tradeTooLarge', `A trade holds at most ${MAX_TRADE_LINES} lines.`, {
    limit: MAX_TRADE_LINES,
  });

/** Every edit ends here, so a trade keeps the values that it had when it was closed. */
export const putTrade = (tx: Transaction, trade: Omit<Draft<'trades'>, 'currency'>): Trade =>
  tx.put('trades', atCurrentPrices(tx, {...trade, items: tidied(trade.items)}));

export const startTrade = (tx: Transaction, items: TradeItem[] = [], id = newId()) =>
  putTrade(tx, {id, partnerLabel: '', status: 'draft', items, createdAt: tx.now});

/** Drops a draft that was opened and left with nothing in it. */
export function dropIfBlank(tx: Transaction, tradeId: string) {
  const trade = tx.get('trades', tradeId);
  if (trade && isBlank(trade)) tx.remove('trades', tradeId);
}

/** The partner has not seen the change, so a shared trade becomes a draft again. */
function changeItems(
  tx: Transaction,
  tradeId: string,
  change: (items: TradeItem[]) => TradeItem[],
) {
  const trade = requireOpenTrade(tx, tradeId);
  return putTrade(tx, {...trade, status: 'draft', items: change(trade.items)});
}

function itemOf(side: Side, copies: Copies): TradeItem {
  const {card, quantity, finish, condition, language} = copies;
  return {
    ...refOf(card),
    side,
    qty: quantity,
    finish: finish ?? ('fetchedAt' in card ? nearestFinish(card, 'plain') : 'plain'),
    condition: condition ?? DEFAULT_TRAITS.condition,
    language: language ?? DEFAULT_TRAITS.language,
    unitValue: null,
  };
}

export function addToTrade(
  tx: Transaction,
  tradeId: string,
  side: Side,
  additions: readonly Copies[],
) {
  for (const {card} of additions) if ('fetchedAt' in card) keepCard(tx, card);
  const added = additions.map(copies => itemOf(side, copies));
  if (side === 'get') return changeItems(tx, tradeId, items => [...items, ...added]);
  const printings = new Set(added.map(refKey));
  const owned = stacksOf(
    tx.storedRows('entries').filter(entry => entry.quantity > 0 && printings.has(refKey(entry))),
  );
  return changeItems(tx, tradeId, items => [
    ...items,
    ...tieToOwnedCopies(tx, added, items, owned),
  ]);
}

/** Sets how many of a stack's copies the user gives, whichever lines gave them until now. */
export function offerStack(
  tx: Transaction,
  tradeId: string,
  stacks: StackIndex,
  stack: Stack,
  quantity: number,
) {
  return changeItems(tx, tradeId, items => {
    const draws = planGiving(tx, items, stacks.all()).draws.filter(
      draw => draw.stack.id === stack.id,
    );
    let wanted = quantity;
    const kept = items.map(item => {
      const drawn = sumBy(draws, draw => (draw.item === item ? draw.count : 0));
      const left = Math.min(drawn, wanted);
      wanted -= left;
      return {...item, qty: item.qty - drawn + left};
    });
    return [...kept, {...tiedTo(stack), side: 'give', qty: wanted, unitValue: null}];
  });
}

/** A quantity of 0 removes the line. Regrading it leaves it tied to the same copies. */
export function changeItem(
  tx: Transaction,
  tradeId: string,
  item: TradeItem,
  change: Partial<Omit<TradeItem, 'side' | 'unitValue'>>,
) {
  return changeItems(tx, tradeId, items =>
    items.map(line => (itemKey(line) === itemKey(item) ? {...line, ...change} : line)),
  );
}

export const setCash = (tx: Transaction, tradeId: string, cash: Cash | undefined) =>
  putTrade(tx, {...requireOpenTrade(tx, tradeId), status: 'draft', cash});

export const namePartner = (tx: Transaction, tradeId: string, label: string) =>
  putTrade(tx, {
    ...requireOpenTrade(tx, tradeId),
    partnerLabel: label.trim().slice(0, MAX_PARTNER_LENGTH),
  });

export const markTrade = (tx: Transaction, tradeId: string, status: 'shared' | 'cancelled') =>
  putTrade(tx, {...requireOpenTrade(tx, tradeId), status});

export const deleteTrade = (tx: Transaction, tradeId: string) => tx.remove('trades', tradeId);
