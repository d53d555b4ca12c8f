import type {AxiosInstance} from 'axios';
import {failureOf} from '../api/backend';
import {usageSchema} from './allowance';
import {type AiJob, type JobReply, jobReplySchema} from './job';
import type {PostedRequest} from './request';

const JOB_GONE = {code: 'aiJobGone', message: 'There is no such job.', details: {}};

export const fetchUsage = async (backend: AxiosInstance) =>
  usageSchema.parse((await backend.get('/ai/usage')).data);

export async function postJob(backend: AxiosInstance, id: string, request: PostedRequest) {
  const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
  return jobReplySchema.parse((await backend.post('/ai/jobs', {...request, id, timeZone})).data);
}

/** Undefined if the server has no such job. */
export async function findJob(backend: AxiosInstance, id: string): Promise<JobReply | undefined> {
  try {
    return jobReplySchema.parse((await backend.get(`/ai/jobs/${encodeURIComponent(id)}`)).data);
  } catch (error) {
    if (failureOf(error)?.code === JOB_GONE.code) return undefined;
    throw error;
  }
}

/** A job that the server does not know, such as one from another account's backup, has failed. */
export const fetchJob = async (backend: AxiosInstance, {id, createdAt}: AiJob): Promise<JobReply> =>
  (await findJob(backend, id)) ?? {id, createdAt, status: 'failed', result: null, error: JOB_GONE};
