import {z} from 'zod';

/**
 * A run of one table's rows, as a JSON array of arrays. Each starts with its id less its index in
 * the run, which repeats and so compresses.
 */
const partSchema = z.object({
  /** Its name in `GET /catalogue/parts/:id`. The same id always has the same content. */
  id: z.string().regex(/^\w+$/),
  table: z.string(),
  /** CRC-32 of the text. */
  checksum: z.number(),
  /** As sent, gzipped. */
  bytes: z.number(),
});
export type Part = z.infer<typeof partSchema>;

/** The reply to `GET /catalogue`. */
export const manifestSchema = z.object({
  format: z.number(),
  /** Editions of one series number their rows alike, so one can be updated to the next. */
  series: z.string(),
  edition: z.number(),
  /** When the server fetched its cards. */
  fetchedAt: z.number(),
  printings: z.number(),
  /** The tables that seldom change. */
  whole: z.array(partSchema),
  /** Their new and changed rows in each recent edition, ending with this one. */
  changes: z.array(z.array(partSchema)),
  /** The tables that each edition replaces, such as prices. */
  daily: z.array(partSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The server keeps each day's prices for this long, and after that one day of each week. */
export const DAILY_FOR_DAYS = 35;
export const PRINTINGS_PER_HISTORY = 10_000;

/** The body of `POST /prices/history`. */
export const historyRequestSchema = z.object({
  currency: z.enum(['usd', 'eur']),
  /** Scryfall id and finish. */
  printings: z
    .array(z.tuple([z.string().max(64), z.enum(['plain', 'foil', 'etched'])]))
    .max(PRINTINGS_PER_HISTORY),
  /** The first day that is wanted. */
  since: z.iso.date().optional(),
});
export type HistoryRequest = z.infer<typeof historyRequestSchema>;

export interface PriceHistory {
  /** YYYY-MM-DD in UTC, oldest first. A day that the server missed or thinned out is absent. */
  days: string[];
  /** For each day, the cents of each printing in the order asked. 0 is "no price". */
  cents: number[][];
}
