import {z} from 'zod';
import {cardRefSchema} from '../cards/cardRef';
import {idSchema, recordSchema} from '../shared/record';

export const recommendationSchema = recordSchema.extend({
  aiJobId: idSchema,
  deckId: idSchema,
  add: cardRefSchema.nullable(),
  cut: cardRefSchema.nullable(),
  reason: z.string().max(1_000),
  state: z.enum(['pending', 'accepted', 'rejected']),
});
export type Recommendation = z.infer<typeof recommendationSchema>;
