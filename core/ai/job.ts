import {z} from 'zod';
import {CURRENCIES} from '../cards/card';
import {cardRefSchema} from '../cards/cardRef';
import {deckCardSchema} from '../deckRules/deck';
import {idSchema, instantSchema, recordSchema} from '../shared/record';
import {aiRequestSchema} from './request';

export const MAX_REASON_LENGTH = 1_000;
export const MAX_NOTE_TEXT_LENGTH = 200;

/** What the user must be told about an answer. The app has a sentence for each code. */
const noteSchema = z.discriminatedUnion('code', [
  z.object({code: z.literal('overBudget'), cents: z.number(), currency: z.enum(CURRENCIES)}),
  z.object({
    code: z.enum(['bracketMissed', 'commanderBracket', 'fewGameChangers', 'bracketByOwner']),
    bracket: z.number(),
  }),
  z.object({code: z.literal('unknownWords'), words: z.string().max(MAX_NOTE_TEXT_LENGTH)}),
  z.object({code: z.literal('universe'), name: z.string().max(MAX_NOTE_TEXT_LENGTH)}),
  z.object({
    code: z.enum(['dropped', 'fewCards', 'extraBasics', 'unknownCards']),
    count: z.number(),
  }),
]);
export type Note = z.infer<typeof noteSchema>;

const resultSchema = z.object({
  engine: z.enum(['builtIn', 'model']),
  /** A built deck or a package. */
  cards: z.array(deckCardSchema).max(100),
  /** An analysis. */
  swaps: z
    .array(
      z.object({add: cardRefSchema, cut: cardRefSchema, reason: z.string().max(MAX_REASON_LENGTH)}),
    )
    .max(100),
  notes: z.array(noteSchema).max(10),
});
export type AiResult = z.infer<typeof resultSchema>;

/** Such a result costs no request. */
export const isEmptyResult = ({cards, swaps}: AiResult) => cards.length + swaps.length === 0;

export const JOB_STATUSES = ['queued', 'running', 'done', 'failed'] as const;

const jobErrorSchema = z.object({
  code: z.string().max(64),
  message: z.string().max(1_000),
  details: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type JobError = z.infer<typeof jobErrorSchema>;

/** The reply to `POST /ai/jobs` and `GET /ai/jobs/:id`. */
export const jobReplySchema = z.object({
  id: idSchema,
  status: z.enum(JOB_STATUSES),
  result: resultSchema.nullable(),
  error: jobErrorSchema.nullable(),
  createdAt: instantSchema,
});
export type JobReply = z.infer<typeof jobReplySchema>;

/** The user's own record of a job. */
export const aiJobSchema = recordSchema.extend({
  ...jobReplySchema.shape,
  request: aiRequestSchema,
  /** The user has saved or discarded the answer, so its page starts afresh. */
  isClosed: z.boolean(),
});
export type AiJob = z.infer<typeof aiJobSchema>;

export const isUnfinished = ({status}: JobReply) => status === 'queued' || status === 'running';

export const recommendationSchema = recordSchema.extend({
  aiJobId: idSchema,
  deckId: idSchema,
  add: cardRefSchema.nullable(),
  cut: cardRefSchema.nullable(),
  reason: z.string().max(MAX_REASON_LENGTH),
  state: z.enum(['pending', 'accepted', 'rejected']),
});
export type Recommendation = z.infer<typeof recommendationSchema>;

declare module '../store/tables' {
  interface SyncedTables {
    aiJobs: AiJob;
    recommendations: Recommendation;
  }
}
