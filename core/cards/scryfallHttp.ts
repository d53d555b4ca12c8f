import axios, {type AxiosInstance} from 'axios';
import {Refusal} from '../shared/refusal';
import {Lockout} from './requestQueue';

const TIMEOUT_MS = 15_000;
/** Scryfall's documentation says 30 seconds, but its error says 60. */
const DEFAULT_LOCKOUT_SECONDS = 60;

/** The request was understood and names nothing, or too much. */
export interface Miss {
  object: 'error';
  type?: string;
  warnings?: string[];
}

export interface ScryfallRequest {
  path: string;
  params?: Record<string, string | number | boolean>;
  /** Makes it a POST. */
  body?: object;
}

export const isMiss = (reply: {object?: string}): reply is Miss => reply.object === 'error';

/** One exchange with Scryfall, with each kind of failure told apart. */
export class ScryfallHttp {
  private readonly http: AxiosInstance;

  constructor(baseUrl: string, userAgent?: string) {
    this.http = axios.create({
      baseURL: baseUrl,
      timeout: TIMEOUT_MS,
      headers: {Accept: 'application/json', ...(userAgent && {'User-Agent': userAgent})},
      validateStatus: null,
    });
  }

  async send<T>({path, params, body}: ScryfallRequest): Promise<T | Miss> {
    const {status, headers, data} = await this.http
      .request({url: path, params, data: body, method: body ? 'POST' : 'GET'})
      .catch((error: Error) => {
        throw new Refusal('offline', `Scryfall cannot be reached: ${error.message}`);
      });
    if (status === 429) {
      const seconds = Number(headers['retry-after']);
      throw new Lockout(seconds > 0 ? seconds : DEFAULT_LOCKOUT_SECONDS);
    }
    // A Wi-Fi sign-in page also answers 200 or 404, but never with one of Scryfall's objects.
    const isScryfall = typeof data?.object === 'string';
    if (isScryfall && [200, 404, 422].includes(status)) return data;
    const cause = isScryfall
      ? [...(data.warnings ?? []), data.details].join(' ')
      : `HTTP ${status}`;
    const isBadSearch = isScryfall && status === 400 && path === '/cards/search' && !data.subcode;
    throw new Refusal(isBadSearch ? 'badSearch' : 'cardService', `Scryfall: ${cause}`, {cause});
  }
}
