import {z} from 'zod';
import {cardRefSchema} from '../cards/cardRef';
import {idSchema, recordSchema} from '../shared/record';

export const MAX_REASON_LENGTH = 1_000;

export const recommendationSchema = recordSchema.extend({
  aiJobId: idSchema,
  deckId: idSchema,
  add: cardRefSchema.nullable(),
  cut: cardRefSchema.nullable(),
  reason: z.string().max(MAX_REASON_LENGTH),
  state: z.enum(['pending', 'accepted', 'rejected']),
});
