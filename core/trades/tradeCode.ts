import {base32nopad} from '@scure/base';
import {deflateSync, inflateSync, strFromU8, strToU8} from 'fflate';
import {z} from 'zod';
import {FINISHES} from '../cards/card';
import {CONDITIONS} from '../collection/entry';
import {damagedCode, readCode, writeCode} from '../shared/appCode';
import {digestOf} from '../shared/digest';
import {hashOf} from '../store/bucketTable';
import {tradeTooLarge} from './edits';
import {
  type Cash,
  cashSchema,
  MAX_TRADE_LINES,
  type Side,
  SIDES,
  type TradeItem,
  tradeItemSchema,
} from './trade';

/** Makes a QR code of version 17 at most. Denser ones often fail from a hand-held camera. */
const PAGE_LENGTH = 900;
const MAX_PAGES = 200;
const MAX_UNPACKED_BYTES = 512 * 1024;
const PAGE = /^([A-Z\d]{1,7}):([1-9]\d*)\/([1-9]\d*):([A-Z2-7]+)$/;

/** Each travels as its place in this list, so the order is part of the format. */
const KINDS = SIDES.flatMap(side =>
  FINISHES.flatMap(finish => CONDITIONS.map(condition => ({side, finish, condition}))),
);

/** Ids are left out: they would not fit, and a set and number say as much. */
const FIELDS = ['name', 'setCode', 'collectorNumber', 'qty', 'language', 'kind'] as const;
/** Since format 2, a last column holds the trade's id and any cash. */
const columnsSchema = z
  .array(z.array(z.unknown()))
  .min(FIELDS.length)
  .max(FIELDS.length + 1);

/** The pages of one trade that have been read so far. */
export interface Pages {
  checksum: string;
  count: number;
  parts: Record<number, string>;
}

const checksumOf = (packed: string) => Math.abs(hashOf(packed)).toString(36).toUpperCase();

/**
 * The texts of the QR codes that carry a trade. Names take most of the room, and only a receiver
 * who is offline needs them.
 */
export function tradeCodes(
  items: readonly TradeItem[],
  {withNames, tradeId = '', cash}: {withNames: boolean; tradeId?: string; cash?: Cash},
): string[] {
  const rows = items.map(item => ({
    ...item,
    name: withNames || !item.setCode || !item.collectorNumber ? item.name : '',
    kind: KINDS.findIndex(
      ({side, finish, condition}) =>
        side === item.side && finish === item.finish && condition === item.condition,
    ),
  }));
  // Columns compress better than rows.
  const columns = [
    ...FIELDS.map(field => rows.map(row => row[field])),
    cash ? [tradeId, cash] : [tradeId],
  ];
  const packed = base32nopad.encode(deflateSync(strToU8(JSON.stringify(columns)), {level: 9}));
  const checksum = checksumOf(packed);
  const count = Math.ceil(packed.length / PAGE_LENGTH);
  const length = Math.ceil(packed.length / count);
  return Array.from({length: count}, (_, at) =>
    writeCode(
      'TRADE',
      `${checksum}:${at + 1}/${count}:${packed.slice(at * length, (at + 1) * length)}`,
    ),
  );
}

/** Adds a scanned code, in any order. A page of another trade starts afresh. */
export function withPage(pages: Pages | undefined, text: string): Pages {
  const [checksum = '', number, total, part = ''] = readCode('TRADE', text, PAGE);
  const count = Number(total);
  if (count > MAX_PAGES || part.length > PAGE_LENGTH) throw tradeTooLarge();
  if (Number(number) > count) throw damagedCode();
  const earlier = pages?.checksum === checksum && pages.count === count ? pages.parts : {};
  return {checksum, count, parts: {...earlier, [Number(number)]: part}};
}

export const pagesRead = ({parts}: Pages) => Object.keys(parts).length;

function unpack(packed: string) {
  try {
    // Output beyond the buffer is cut off, and then fails to parse.
    const bytes = inflateSync(base32nopad.decode(packed), {
      out: new Uint8Array(MAX_UNPACKED_BYTES),
    });
    return columnsSchema.parse(JSON.parse(strFromU8(bytes)));
  } catch {
    throw damagedCode();
  }
}

const opposite = (side: Side): Side => (side === 'give' ? 'get' : 'give');

/** The whole trade as its receiver sees it: sides swapped, and cards not yet looked up. */
export function receivedItems({checksum, parts}: Pages): TradeItem[] {
  const packed = Object.values(parts).join('');
  if (checksumOf(packed) !== checksum) throw damagedCode();
  const columns = unpack(packed);
  const length = Math.max(...columns.slice(0, FIELDS.length).map(column => column.length));
  if (length > MAX_TRADE_LINES) throw tradeTooLarge();
  return Array.from({length}, (_, line) => {
    const {kind, ...row} = Object.fromEntries(
      FIELDS.map((field, at) => [field, columns[at]?.[line]]),
    );
    const {data: item} = tradeItemSchema.safeParse({
      ...row,
      ...KINDS[kind as number],
      scryfallId: null,
      unitValue: null,
    });
    if (!item) throw damagedCode();
    return {...item, side: opposite(item.side)};
  });
}

export function receivedCash({parts}: Pages): Cash | undefined {
  const [, written] = unpack(Object.values(parts).join(''))[FIELDS.length] ?? [];
  if (written === undefined) return undefined;
  const {data: cash} = cashSchema.safeParse(written);
  if (!cash) throw damagedCode();
  return {...cash, side: opposite(cash.side)};
}

/**
 * The id that a received trade gets, the same each time that it is scanned. A code of format 1
 * names no trade, so it is known by its lines.
 */
export function receivedTradeId({parts}: Pages): string {
  const columns = unpack(Object.values(parts).join(''));
  const [sendersId] = columns[FIELDS.length] ?? [];
  const [, ...withoutNames] = columns;
  return `r${digestOf(JSON.stringify(sendersId || withoutNames))}`;
}
