import {fetchJob, fetchUsage} from '@deckbuilder/core/ai/aiGateway';
import {LIMIT_REACHED, requestsLeft} from '@deckbuilder/core/ai/allowance';
import {deckIdOf, finishJob} from '@deckbuilder/core/ai/edits';
import {type AiJob, isUnfinished} from '@deckbuilder/core/ai/job';
import type {AiKind} from '@deckbuilder/core/ai/request';
import {
  recoverRequest,
  type Sending,
  sendRequest,
  unconfirmedSlot,
} from '@deckbuilder/core/ai/sendRequest';
import type {Plan} from '@deckbuilder/core/api/account';
import {failureOf} from '@deckbuilder/core/api/backend';
import {ownedByName} from '@deckbuilder/core/decks/ownership';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import {
  useIsMutating,
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useServices} from '@/context/services';
import {sessionKeeper, usePlan} from '@/context/session';
import {useRows, useSlot} from './useStore';

const USAGE_KEY = ['aiUsage'];
const SEND_KEY = ['aiSend'];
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

/** Follows unfinished jobs and a request whose reply was lost, so that an answer arrives even after its page is left. */
export function useAiJobWatch() {
  const {backend, store} = useServices();
  const queries = useQueryClient();
  const queryOf = useJobQuery();
  const refetchInterval = ({state}: {state: {error: unknown}}) =>
    state.error ? POLL_MS.afterFailure : POLL_MS.usual;
  const waiting = useRows('aiJobs').filter(isUnfinished);
  useQueries({queries: waiting.map(job => ({...queryOf(job), refetchInterval}))});

  const [unconfirmed] = useSlot(unconfirmedSlot);
  const isSending = useIsMutating({mutationKey: SEND_KEY}) > 0;
  useQuery({
    queryKey: ['aiUnconfirmed', unconfirmed?.id],
    async queryFn() {
      const request = await recoverRequest(backend, store);
      if (request) void queries.invalidateQueries({queryKey: USAGE_KEY});
      return request;
    },
    enabled: unconfirmed !== null && !isSending,
    refetchInterval: POLL_MS.afterFailure,
  });
}

/** The jobs that the user is not yet done with, newest first. */
export function useOpenJobs(kinds: readonly AiKind[], deckId?: string): AiJob[] {
  return useRows('aiJobs')
    .filter(({request}) => kinds.includes(request.kind) && deckIdOf(request) === deckId)
    .filter(job => !job.isClosed)
    .sort((a, b) => b.createdAt - a.createdAt);
}

/** Starts jobs. At the daily limit it sends nothing and sets `isOverLimit`, until `reset`. */
export function useJobStarter() {
  const {backend, store, stacks} = useServices();
  const queries = useQueryClient();
  const plan = usePlan();
  const usage = useQuery({queryKey: USAGE_KEY, queryFn: () => fetchUsage(backend)}).data;

  /** Asks afresh, since another device may have used a request or changed the plan. */
  async function checkLimit() {
    const latest = await fetchUsage(backend);
    queries.setQueryData(USAGE_KEY, latest);
    const isSpentOn = (held: Plan) => requestsLeft(latest, held, Date.now()) === 0;
    if (isSpentOn(plan) && isSpentOn(await sessionKeeper.currentPlan())) {
      throw new Refusal(LIMIT_REACHED, "Today's AI requests have been used.");
    }
  }

  const {mutate, reset, error, isPending} = useMutation({
    mutationKey: SEND_KEY,
    mutationFn({request, replacing}: Pick<Sending, 'request' | 'replacing'>) {
      const isOnlyOwned = request.kind === 'build' && request.input.onlyOwned;
      const owned = isOnlyOwned ? [...ownedByName(stacks.all()).keys()].filter(Boolean) : undefined;
      return sendRequest(backend, store, {request, replacing, owned, checkLimit});
    },
    // The server's refusal means that the plan here is out of date.
    onError: failure => failureOf(failure)?.code === LIMIT_REACHED && sessionKeeper.currentPlan(),
    onSettled: () => void queries.invalidateQueries({queryKey: USAGE_KEY}),
  });
  const isOverLimit = (error instanceof Refusal ? error : failureOf(error))?.code === LIMIT_REACHED;
  return {
    start: mutate,
    reset,
    isStarting: isPending,
    isOverLimit,
    error: isOverLimit ? null : error,
    left: usage && requestsLeft(usage, plan, Date.now()),
  };
}
