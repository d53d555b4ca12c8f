import type {AxiosInstance} from 'axios';
import type {LocalStore} from '../../store/localStore';
import {ratingsSchema} from './ratings';
import {keepRatings, ratingsHeaderSlot} from './storedRatings';

const UNCHANGED = 204;

/** Fetches the operator's ratings, unless this device has the current ones. */
export async function updateRatings(backend: AxiosInstance, store: LocalStore) {
  const known = store.read(ratingsHeaderSlot).version;
  const reply = await backend.get('/ratings', {params: {known}});
  if (reply.status === UNCHANGED) return;
  const ratings = ratingsSchema.parse(reply.data);
  await store.transact(tx => keepRatings(tx, ratings));
}
