import {z} from 'zod';
import {instantSchema} from '../shared/record';

/** Every request names it, and the server refuses an app that merges records by older rules. */
export const SYNC_FORMAT = 2;

export const MAX_PAGE_CHANGES = 5_000;
/** A page ends with the change that takes it past its size, so it may be one record larger. */
export const MAX_PAGE_BYTES = 2_000_000;
export const MAX_RECORD_BYTES = 1_000_000;

/** A record's newest version. `key` is `table/recordId`, and a null record is a deletion. */
export interface SyncChange {
  key: string;
  updatedAt: number;
  record: object | null;
}

/** A place in the account's history. Only the server makes one; empty is the beginning. */
const markSchema = z
  .string()
  .regex(/^([0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}:\d{1,15})?$/, 'Not a mark from this server');

/** The query of `GET /sync`. */
export const pullQuerySchema = z.object({
  since: markSchema.default(''),
  bytes: z.coerce.number().int().min(1).max(MAX_PAGE_BYTES).default(MAX_PAGE_BYTES),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullReplySchema = z.object({
  /** The server checked each record when it took it. */
  changes: z.array(z.custom<SyncChange>()),
  mark: markSchema,
  /** At most this many changes follow. */
  remaining: z.number(),
  /** The server has lost history, so this page is from the beginning. */
  restarted: z.boolean(),
  serverTime: instantSchema,
});
export type PullReply = z.infer<typeof pullReplySchema>;

/** The body of `PUT /sync`. Records are checked one by one, so that a bad one blocks no other. */
export const pushSchema = z.object({
  since: markSchema.default(''),
  changes: z
    .array(z.object({key: z.string(), updatedAt: z.number(), record: z.unknown()}))
    .max(MAX_PAGE_CHANGES),
});
export type Push = z.infer<typeof pushSchema>;

export const pushReplySchema = z.object({
  /**
   * False if the server holds a version of one of the records that the sender has not merged. Then
   * nothing is stored, and the sender pulls and tries again.
   */
  isStored: z.boolean(),
  refused: z.array(z.object({key: z.string(), problem: z.string()})),
  /** Where to pull from next. It passes over the sender's own changes when it can. */
  mark: markSchema,
  isBehind: z.boolean(),
});
export type PushReply = z.infer<typeof pushReplySchema>;
