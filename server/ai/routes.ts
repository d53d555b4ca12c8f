import type {JobReply} from '@deckbuilder/core/ai/job';
import {postedRequestSchema} from '@deckbuilder/core/ai/request';
import {newId} from '@deckbuilder/core/shared/record';
import {and, eq} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {ApiError} from '../http/apiError';
import {admitJob, usageOf} from './allowance';
import type {AiQueue} from './queue';
import {aiJobs, type JobRow} from './schema';

/** Room for the name of every card there is. */
const BODY_LIMIT_BYTES = 2 * 1024 * 1024;

const jobIdSchema = z.string().regex(/^[\w-]{16,36}$/);
const timeZoneSchema = z.string().transform((timeZone, context) => {
  try {
    return new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;
  } catch {
    context.addIssue('is not an IANA time zone');
    return z.NEVER;
  }
});
const senderSchema = z.object({
  id: jobIdSchema.default(newId),
  timeZone: timeZoneSchema.default('UTC'),
});

const replyFor = ({id, status, result, error, createdAt}: JobRow): JobReply => ({
  id,
  status,
  result,
  error,
  createdAt: createdAt.getTime(),
});

export function aiRoutes(api: FastifyInstance, context: ServerContext, queue: AiQueue) {
  api.get('/ai/usage', async ({account}) => {
    await queue.failOverdue(account.id);
    return usageOf(context, account.id);
  });

  api.post('/ai/jobs', {bodyLimit: BODY_LIMIT_BYTES}, async ({account, body}, reply) => {
    const request = postedRequestSchema.parse(body);
    const {id, timeZone} = senderSchema.parse(body);
    const {job, isNew} = await admitJob(context, account, {id, request}, timeZone);
    if (isNew) await queue.enqueue(job.id);
    return reply.status(202).send(replyFor(job));
  });

  api.get<{Params: {id: string}}>('/ai/jobs/:id', async ({account, params: {id}}) => {
    await queue.failOverdue(account.id);
    const isOwn = and(eq(aiJobs.id, id), eq(aiJobs.userId, account.id));
    const isId = jobIdSchema.safeParse(id).success;
    const [job] = isId ? await context.db.select().from(aiJobs).where(isOwn) : [];
    if (!job) throw new ApiError(404, 'aiJobGone', 'There is no such job.');
    return replyFor(job);
  });
}
