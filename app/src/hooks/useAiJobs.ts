import {fetchJob, fetchUsage, postJob} from '@deckbuilder/core/ai/aiGateway';
import {LIMIT_REACHED, requestsLeft} from '@deckbuilder/core/ai/allowance';
import {closeJob, deckIdOf, finishJob, recordJob} from '@deckbuilder/core/ai/edits';
import {type AiJob, isUnfinished} from '@deckbuilder/core/ai/job';
import type {AiKind, AiRequest} from '@deckbuilder/core/ai/request';
import {failureOf} from '@deckbuilder/core/api/backend';
import {useMutation, useQueries, useQuery, useQueryClient} from '@tanstack/react-query';
import {useServices} from '@/context/services';
import {usePlan} from '@/context/session';
import {useRows} from './useStore';

const USAGE_KEY = ['aiUsage'];
const USAGE_FRESH_MS = 60_000;
const POLL_MS = {usual: 1_000, afterFailure: 5_000};

/** Makes the query that asks after a job and stores its outcome. */
export function useJobQuery() {
  const {backend, store} = useServices();
  const queries = useQueryClient();
  return (job: AiJob) => ({
    queryKey: ['aiJob', job.id],
    async queryFn() {
      const reply = await fetchJob(backend, job);
      if (!isUnfinished(reply)) {
        await store.transact(tx => finishJob(tx, reply));
        void queries.invalidateQueries({queryKey: USAGE_KEY});
      }
      return reply.status;
    },
  });
}

/** Follows unfinished jobs, so that an answer arrives even after its page is left. */
export function useAiJobWatch() {
  const queryOf = useJobQuery();
  const refetchInterval = ({state}: {state: {error: unknown}}) =>
    state.error ? POLL_MS.afterFailure : POLL_MS.usual;
  const waiting = useRows('aiJobs').filter(isUnfinished);
  useQueries({queries: waiting.map(job => ({...queryOf(job), refetchInterval}))});
}

/** A page's newest job, until the user is done with it. */
export function useOpenJob(kinds: readonly AiKind[], deckId?: string): AiJob | undefined {
  return useRows('aiJobs')
    .filter(({request}) => kinds.includes(request.kind) && deckIdOf(request) === deckId)
    .filter(job => !job.isClosed)
    .sort((a, b) => b.createdAt - a.createdAt)[0];
}

/** Starts jobs. At the daily limit it sends nothing and sets `isOverLimit`, until `reset`. */
export function useJobStarter() {
  const {backend, store} = useServices();
  const queries = useQueryClient();
  const plan = usePlan();
  const usageQuery = {
    queryKey: USAGE_KEY,
    queryFn: () => fetchUsage(backend),
    staleTime: USAGE_FRESH_MS,
  };
  const usage = useQuery({...usageQuery, refetchOnMount: 'always'}).data;
  const {mutate, reset, data, error, isPending} = useMutation({
    async mutationFn({request, replacing}: {request: AiRequest; replacing?: AiJob}) {
      if (requestsLeft(await queries.fetchQuery(usageQuery), plan, Date.now()) === 0) {
        return LIMIT_REACHED;
      }
      const reply = await postJob(backend, request).finally(() => {
        void queries.invalidateQueries({queryKey: USAGE_KEY});
      });
      await store.transact(tx => {
        if (replacing) closeJob(tx, replacing.id);
        recordJob(tx, request, reply);
      });
      return reply.status;
    },
  });
  const isOverLimit = data === LIMIT_REACHED || failureOf(error)?.code === LIMIT_REACHED;
  return {
    start: mutate,
    reset,
    isStarting: isPending,
    isOverLimit,
    error: isOverLimit ? null : error,
    left: usage && requestsLeft(usage, plan, Date.now()),
  };
}
