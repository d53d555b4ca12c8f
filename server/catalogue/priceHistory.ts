import {promisify} from 'node:util';
import {deflateRaw, inflateRaw} from 'node:zlib';
import {
  DAILY_FOR_DAYS,
  type HistoryRequest,
  type PriceHistory,
} from '@deckbuilder/core/api/catalogue';
import {type Card, CURRENCIES, FINISHES} from '@deckbuilder/core/cards/card';
import {groupBy} from '@deckbuilder/core/shared/collections';
import {daysBetween} from '@deckbuilder/core/shared/days';
import {and, eq, gte, notInArray, sql} from 'drizzle-orm';
import {chunk, uniqBy} from 'es-toolkit/array';
import type {Database} from '../db/database';
import {bytesOf, priceBlocks, priceDays} from './schema';

/** After this, one day of each month is kept. */
const WEEKLY_FOR_DAYS = 400;
const CENTS_BYTES = 4;
const MAX_CENTS = 2 ** 32 - 1;
const ROWS_PER_INSERT = 200;

const blockOf = (scryfallId: string) => parseInt(scryfallId.charAt(0), 16) || 0;

/** Of `days`, oldest first, those that are kept. The first of each week or month stands for it. */
export function thinned(days: string[], today: string): string[] {
  return uniqBy(days, day => {
    const age = daysBetween(day, today);
    if (age <= DAILY_FOR_DAYS) return day;
    const month = day.slice(0, 7);
    // Weeks are counted within the month, so that a month's first day survives both steps.
    return age <= WEEKLY_FOR_DAYS
      ? `${month} ${Math.min(3, Math.floor((+day.slice(8) - 1) / 7))}`
      : month;
  });
}

export interface PricedDay {
  day: string;
  /** What the card's price was multiplied by on that day. Only invented history has one. */
  factor?(card: Card): number;
}

async function idsIn(db: Database, source: string, block: number) {
  const where = and(eq(priceBlocks.source, source), eq(priceBlocks.block, block));
  return (await db.select().from(priceBlocks).where(where))[0]?.ids ?? [];
}

/** Saves the cards' prices as those of each of `days`, and thins out older ones. */
export async function recordPrices(
  db: Database,
  source: string,
  cards: readonly Card[],
  days: PricedDay[],
) {
  for (const [block, inBlock] of groupBy(cards, card => blockOf(card.scryfallId))) {
    const known = await idsIn(db, source, block);
    const byId = new Map(inBlock.map(card => [card.scryfallId, card]));
    const ids = [...new Set([...known, ...byId.keys()])];
    if (ids.length > known.length) {
      await db
        .insert(priceBlocks)
        .values({source, block, ids})
        .onConflictDoUpdate({target: [priceBlocks.source, priceBlocks.block], set: {ids}});
    }
    const ordered = ids.map(id => byId.get(id));
    const rows = days.flatMap(({day, factor}) =>
      CURRENCIES.map(async currency => {
        const cents = Buffer.alloc(FINISHES.length * ids.length * CENTS_BYTES);
        ordered.forEach((card, at) =>
          FINISHES.forEach((finish, column) => {
            const price = card?.prices[currency][finish];
            if (!card || !price || price < 0) return;
            const value = Math.min(MAX_CENTS, Math.ceil(price * (factor?.(card) ?? 1)));
            cents.writeUInt32LE(value, (column * ids.length + at) * CENTS_BYTES);
          }),
        );
        return {source, currency, block, day, cents: await promisify(deflateRaw)(cents)};
      }),
    );
    for (const some of chunk(await Promise.all(rows), ROWS_PER_INSERT)) {
      await db
        .insert(priceDays)
        .values(some)
        .onConflictDoUpdate({
          target: [priceDays.source, priceDays.currency, priceDays.block, priceDays.day],
          set: {cents: sql`excluded.cents`},
        });
    }
  }
  const recorded = await recordedDays(db, source);
  const kept = thinned(recorded, recorded.at(-1) ?? '');
  await db
    .delete(priceDays)
    .where(and(eq(priceDays.source, source), notInArray(priceDays.day, kept)));
}

async function recordedDays(db: Database, source: string, since = '1993-01-01') {
  const rows = await db
    .selectDistinct({day: priceDays.day})
    .from(priceDays)
    .where(and(eq(priceDays.source, source), gte(priceDays.day, since)))
    .orderBy(priceDays.day);
  return rows.map(({day}) => day);
}

/** Reads a block at a time, so memory grows with the answer and not with the history. */
export async function readPrices(
  db: Database,
  source: string,
  {currency, printings, since}: HistoryRequest,
): Promise<PriceHistory> {
  const days = await recordedDays(db, source, since);
  const cents = days.map(() => new Array<number>(printings.length).fill(0));
  const asked = printings.map(([id, finish], at) => ({id, column: FINISHES.indexOf(finish), at}));
  for (const [block, wanted] of days[0] ? groupBy(asked, ({id}) => blockOf(id)) : []) {
    const places = new Map((await idsIn(db, source, block)).map((id, place) => [id, place]));
    const rows = await db
      .select({day: priceDays.day, cents: bytesOf(priceDays.cents)})
      .from(priceDays)
      .where(
        and(
          eq(priceDays.source, source),
          eq(priceDays.currency, currency),
          eq(priceDays.block, block),
          gte(priceDays.day, days[0]!),
        ),
      );
    const placed = wanted.map(each => ({...each, place: places.get(each.id) ?? Infinity}));
    await Promise.all(
      rows.map(async row => {
        const prices = await promisify(inflateRaw)(row.cents, {chunkSize: 128 * 1024});
        const length = prices.length / FINISHES.length / CENTS_BYTES;
        const onDay = cents[days.indexOf(row.day)] ?? [];
        for (const {place, column, at} of placed) {
          if (place < length)
            onDay[at] = prices.readUInt32LE((column * length + place) * CENTS_BYTES);
        }
      }),
    );
  }
  return {days, cents};
}
