import {z} from 'zod';
import {idSchema, instantSchema, recordSchema} from '../shared/record';

export const MAX_PLAYERS = 8;
export const MAX_LABEL_LENGTH = 60;
export const STARTING_LIVES = [20, 30, 40] as const;

const seatSchema = z.object({
  label: z.string().max(MAX_LABEL_LENGTH),
  deckId: idSchema.optional(),
  deckName: z.string().max(MAX_LABEL_LENGTH).optional(),
  crispi: z.number().min(0).max(10).optional(),
});
/** Who plays and, where known, with what. */
export type Seat = z.infer<typeof seatSchema>;

/** What put a player out. `by` is the seat whose commander dealt the damage. */
const knockoutSchema = z.discriminatedUnion('cause', [
  z.object({cause: z.literal('poison')}),
  z.object({cause: z.literal('commander'), by: z.number().int().min(0)}),
]);
export type Knockout = z.infer<typeof knockoutSchema>;

export const gameSchema = recordSchema.extend({
  startedAt: instantSchema,
  endedAt: instantSchema,
  startingLife: z.number().int(),
  players: z
    .array(
      seatSchema.extend({
        finalLife: z.number().int(),
        winner: z.boolean(),
        knockout: knockoutSchema.optional(),
      }),
    )
    .min(1)
    .max(MAX_PLAYERS),
});
export type Game = z.infer<typeof gameSchema>;

declare module '../store/tables' {
  interface SyncedTables {
    games: Game;
  }
}
