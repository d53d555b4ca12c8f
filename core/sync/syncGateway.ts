import type {AxiosInstance} from 'axios';
import {MAX_PAGE_BYTES, pullReplySchema, pushReplySchema, SYNC_FORMAT} from '../api/sync';

const MIN_PAGE_BYTES = 16_000;
const QUICK_MS = 4_000;

/** `GET` and `PUT /sync`, with pages sized so that a slow connection still beats the timeout. */
export class SyncGateway {
  pageBytes = MAX_PAGE_BYTES / 8;

  constructor(private readonly backend: AxiosInstance) {}

  async pull(since: string) {
    const params = {format: SYNC_FORMAT, since, bytes: this.pageBytes};
    const request = this.backend.get('/sync', {params});
    return pullReplySchema.parse(await this.paced(request, data => data.remaining > 0));
  }

  /** `changes` are already JSON, since the caller had to measure them. */
  async push(since: string, changes: string[], isFull: boolean) {
    const body = `{"since":${JSON.stringify(since)},"changes":[${changes.join(',')}]}`;
    const headers = {'Content-Type': 'application/json'};
    const params = {format: SYNC_FORMAT};
    const request = this.backend.put('/sync', body, {params, headers, transformRequest: []});
    return pushReplySchema.parse(await this.paced(request, () => isFull));
  }

  private async paced<T>(request: Promise<{data: T}>, wasFull: (data: T) => boolean) {
    const startedAt = Date.now();
    const isQuick = () => Date.now() - startedAt < QUICK_MS;
    try {
      const {data} = await request;
      if (isQuick() && wasFull(data)) this.pageBytes = Math.min(this.pageBytes * 2, MAX_PAGE_BYTES);
      return data;
    } finally {
      if (!isQuick()) this.pageBytes = Math.max(Math.floor(this.pageBytes / 2), MIN_PAGE_BYTES);
    }
  }
}
