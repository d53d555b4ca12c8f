import {nanoid} from 'nanoid';
import {z} from 'zod';

export const newId = () => nanoid(16);

export const idSchema = z.string().min(1).max(64);

/** Milliseconds since 1970. */
export const instantSchema = z.number().int().nonnegative();

/** What every synced record has. The store sets `updatedAt` and `stamps`. */
export const recordSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  /** When each field was last edited. A record that is as it was made has none. */
  stamps: z.record(z.string(), instantSchema).optional(),
});
export type SyncedRecord = z.infer<typeof recordSchema>;
