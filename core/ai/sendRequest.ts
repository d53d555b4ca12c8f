import {type AxiosInstance, isAxiosError} from 'axios';
import {newId} from '../shared/record';
import type {LocalStore} from '../store/localStore';
import {defineSlot} from '../store/tables';
import {findJob, postJob} from './aiGateway';
import {closeJob, recordJob} from './edits';
import {isUnfinished, type JobReply} from './job';
import {type AiRequest, aiRequestSchema} from './request';

interface Unconfirmed {
  id: string;
  request: AiRequest;
  /** The failed job that this one retries. */
  replacing?: string;
  sentAt: number;
}

/** The request that has been sent, until the server is known to have it or not to. */
export const unconfirmedSlot = defineSlot<Unconfirmed | null>('unconfirmedAiRequest', null);

/** A request that the server has not seen this long after it was sent will not arrive. */
const GIVE_UP_MS = 60_000;

const isSame = (a: AiRequest, b: AiRequest) =>
  JSON.stringify(aiRequestSchema.parse(a)) === JSON.stringify(aiRequestSchema.parse(b));

/** Forgets the unconfirmed request, and with a reply makes it a job. */
const settle = (store: LocalStore, {id, request, replacing}: Unconfirmed, reply?: JobReply) =>
  store.transact(tx => {
    if (tx.read(unconfirmedSlot)?.id === id) tx.write(unconfirmedSlot, null);
    if (!reply) return;
    if (replacing) closeJob(tx, replacing);
    recordJob(tx, request, reply);
  });

/** Asks the server about a request whose reply was lost. Gives the request if it did arrive. */
export async function recoverRequest(backend: AxiosInstance, store: LocalStore) {
  const sent = store.read(unconfirmedSlot);
  if (!sent) return null;
  const reply = await findJob(backend, sent.id);
  if (reply || Date.now() - sent.sentAt > GIVE_UP_MS) await settle(store, sent, reply);
  return reply ? sent.request : null;
}

export interface Sending {
  request: AiRequest;
  replacing?: string;
  /** The names of the cards in the collection, for a build from them alone. */
  owned?: string[];
  /** Asked just before sending. It throws to send nothing. */
  checkLimit(): Promise<void>;
}

/**
 * Starts a job, once however often it is called: an equal request that is under way, or whose
 * reply was lost, keeps its id and is not counted again.
 */
export async function sendRequest(
  backend: AxiosInstance,
  store: LocalStore,
  {request, replacing, owned, checkLimit}: Sending,
) {
  const isUnderWay = () =>
    store.list('aiJobs').some(job => isUnfinished(job) && isSame(job.request, request));
  const recovered = await recoverRequest(backend, store);
  if ((recovered && isSame(recovered, request)) || isUnderWay()) return;
  await checkLimit();
  const {result: sent} = await store.transact(tx => {
    if (isUnderWay()) return undefined;
    const earlier = tx.read(unconfirmedSlot);
    const id = earlier && isSame(earlier.request, request) ? earlier.id : newId();
    const unconfirmed = {id, request, replacing, sentAt: Date.now()};
    tx.write(unconfirmedSlot, unconfirmed);
    return unconfirmed;
  });
  if (!sent) return;
  try {
    await settle(store, sent, await postJob(backend, sent.id, {...request, owned}));
  } catch (error) {
    // Only a refusal proves that no job was made. A proxy's 502 or 504 may hide one.
    if (isAxiosError(error) && (error.response?.status ?? 500) < 500) await settle(store, sent);
    throw error;
  }
}
