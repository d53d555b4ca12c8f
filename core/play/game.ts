import {z} from 'zod';
import {idSchema, instantSchema, recordSchema} from '../shared/record';

export const MAX_PLAYERS = 8;

export const gameSchema = recordSchema.extend({
  startedAt: instantSchema,
  endedAt: instantSchema,
  startingLife: z.number().int(),
  players: z
    .array(
      z.object({
        label: z.string().max(60),
        deckId: idSchema.optional(),
        deckName: z.string().max(60).optional(),
        crispi: z.number().min(0).max(10).optional(),
        finalLife: z.number().int(),
        winner: z.boolean(),
      }),
    )
    .min(1)
    .max(MAX_PLAYERS),
});
export type Game = z.infer<typeof gameSchema>;
