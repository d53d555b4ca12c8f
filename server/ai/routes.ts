import type {JobReply} from '@deckbuilder/core/ai/job';
import {aiRequestSchema} from '@deckbuilder/core/ai/request';
import {and, eq} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {ApiError} from '../http/apiError';
import {admitJob, usageOf} from './allowance';
import type {AiQueue} from './queue';
import {aiJobs, type JobRow} from './schema';

const timeZoneSchema = z.string().transform((timeZone, context) => {
  try {
    return new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;
  } catch {
    context.addIssue('is not an IANA time zone');
    return z.NEVER;
  }
});
const senderSchema = z.object({timeZone: timeZoneSchema.default('UTC')});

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

  api.post('/ai/jobs', async ({account, body}, reply) => {
    const request = aiRequestSchema.parse(body);
    const job = await admitJob(context, account, request, senderSchema.parse(body).timeZone);
    await queue.enqueue(job.id);
    return reply.status(202).send(replyFor(job));
  });

  api.get<{Params: {id: string}}>('/ai/jobs/:id', async ({account, params: {id}}) => {
    await queue.failOverdue(account.id);
    const isOwn = and(eq(aiJobs.id, id), eq(aiJobs.userId, account.id));
    const isId = z.uuid().safeParse(id).success;
    const [job] = isId ? await context.db.select().from(aiJobs).where(isOwn) : [];
    if (!job) throw new ApiError(404, 'aiJobGone', 'There is no such job.');
    return replyFor(job);
  });
}
