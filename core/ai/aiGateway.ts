import type {AxiosInstance} from 'axios';
import {failureOf} from '../api/backend';
import {usageSchema} from './allowance';
import {type AiJob, type JobReply, jobReplySchema} from './job';
import type {AiRequest} from './request';

export const fetchUsage = async (backend: AxiosInstance) =>
  usageSchema.parse((await backend.get('/ai/usage')).data);

export async function postJob(backend: AxiosInstance, request: AiRequest) {
  const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
  return jobReplySchema.parse((await backend.post('/ai/jobs', {...request, timeZone})).data);
}

/** A job that the server does not know, such as one from another account's backup, has failed. */
export async function fetchJob(backend: AxiosInstance, {id, createdAt}: AiJob): Promise<JobReply> {
  try {
    return jobReplySchema.parse((await backend.get(`/ai/jobs/${encodeURIComponent(id)}`)).data);
  } catch (error) {
    const failure = failureOf(error);
    if (failure?.code !== 'aiJobGone') throw error;
    return {id, createdAt, status: 'failed', result: null, error: {...failure, details: {}}};
  }
}
