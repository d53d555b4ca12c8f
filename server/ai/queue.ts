import {answer} from '@deckbuilder/core/ai/engine/answer';
import type {CardPool} from '@deckbuilder/core/ai/engine/cardPool';
import {isEmptyResult} from '@deckbuilder/core/ai/job';
import {aiRequestSchema, type PostedRequest} from '@deckbuilder/core/ai/request';
import {indexRatings} from '@deckbuilder/core/scoring/ratings/ratings';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import {and, eq, inArray, lt, type SQL} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import {describeError} from '../http/apiError';
import {readShelf, shelfOf} from '../ratings/shelf';
import {modelGateway} from './modelGateway';
import {aiJobs, type JobRow} from './schema';

const QUEUE = 'ai';
/** Most of a job's time is spent waiting for the model. */
const WORKERS = 4;
/** A job whose process died is handed out again once it has run longer than a live one can. */
const DELIVERY = {retryLimit: 3, expireInSeconds: 12 * 60};
const OVERDUE_MS = 60 * 60_000;

const LOST = new Refusal('aiInternal', 'The server could not finish the request.');

const failure = ({code, message, details}: Refusal) =>
  ({status: 'failed', error: {code, message, details}}) as const;

export interface AiQueue {
  enqueue(jobId: string): Promise<void>;
  /** Fails the user's jobs that will never finish, which gives their requests back. */
  failOverdue(userId: string): Promise<unknown>;
}

/** Starts this process's workers. The queue holds only ids, so nothing outlives an account. */
export async function startAiQueue(
  app: FastifyInstance,
  cardPool: () => Promise<CardPool>,
): Promise<AiQueue> {
  const {db, jobs, settings, now} = app.context;
  const closing = new AbortController();
  app.addHook('preClose', async () => closing.abort());
  const model = modelGateway(settings.env, closing.signal);

  const updateUnfinished = (change: Partial<JobRow>, ...where: SQL[]) =>
    db
      .update(aiJobs)
      .set(change)
      .where(and(inArray(aiJobs.status, ['queued', 'running']), ...where))
      .returning({request: aiJobs.request});

  async function outcomeOf(request: PostedRequest): Promise<Partial<JobRow>> {
    try {
      const ratings = indexRatings(await readShelf(shelfOf(app.context)));
      const result = await answer(request, {pool: await cardPool(), ratings, model});
      return {status: 'done', result, isEmpty: isEmptyResult(result)};
    } catch (error) {
      // A job that a shutdown interrupts goes back to the queue.
      closing.signal.throwIfAborted();
      if (!(error instanceof Refusal)) app.log.error(describeError(error));
      else if (error.code.startsWith('aiModel')) app.log.warn(error.message);
      return failure(error instanceof Refusal ? error : LOST);
    }
  }

  async function run(jobId: string) {
    const [job] = await updateUnfinished({status: 'running'}, eq(aiJobs.id, jobId));
    if (!job) return;
    const outcome = await outcomeOf(job.request);
    // The list of owned cards is large, and of no use once the job is over.
    const request = aiRequestSchema.parse(job.request);
    await updateUnfinished({...outcome, request}, eq(aiJobs.id, jobId));
  }

  await jobs.createQueue(QUEUE);
  const startWorker = () =>
    jobs.work<{jobId: string}>(QUEUE, async batch => {
      for (const {data} of batch) await run(data.jobId);
    });
  const workers = await Promise.all(Array.from({length: WORKERS}, startWorker));

  return {
    async enqueue(jobId) {
      await jobs.send(QUEUE, {jobId}, DELIVERY).catch(async error => {
        await updateUnfinished(failure(LOST), eq(aiJobs.id, jobId));
        throw error;
      });
      for (const worker of workers) jobs.notifyWorker(worker);
    },
    failOverdue: userId =>
      updateUnfinished(
        failure(LOST),
        eq(aiJobs.userId, userId),
        lt(aiJobs.createdAt, new Date(now() - OVERDUE_MS)),
      ),
  };
}
