import type {AxiosInstance} from 'axios';
import {chunk} from 'es-toolkit/array';
import {
  type HistoryRequest,
  manifestSchema,
  type PriceHistory,
  PRINTINGS_PER_HISTORY,
} from '../api/catalogue';
import type {CatalogueSource} from './install';

/** A part is about 100 KB, and this allows for a very slow line. */
const PART_TIMEOUT_MS = 60_000;

/** The catalogue on our server. The platform's HTTP client unzips each part. */
export const catalogueGateway = (backend: AxiosInstance): CatalogueSource => ({
  manifest: async signal => manifestSchema.parse((await backend.get('/catalogue', {signal})).data),
  async part(id, signal) {
    const options = {signal, responseType: 'text', timeout: PART_TIMEOUT_MS} as const;
    return (await backend.get<string>(`/catalogue/parts/${id}`, options)).data;
  },
});

/** Past prices of any number of printings, from our server. */
export async function fetchPriceHistory(
  backend: AxiosInstance,
  request: HistoryRequest,
  signal?: AbortSignal,
): Promise<PriceHistory> {
  const replies: PriceHistory[] = [];
  for (const printings of chunk(request.printings, PRINTINGS_PER_HISTORY)) {
    replies.push((await backend.post('/prices/history', {...request, printings}, {signal})).data);
  }
  // The server may add or thin out a day between two requests.
  const days =
    replies[0]?.days.filter(day => replies.every(reply => reply.days.includes(day))) ?? [];
  const centsOn = (day: string) =>
    ([] as number[]).concat(...replies.map(reply => reply.cents[reply.days.indexOf(day)] ?? []));
  return {days, cents: days.map(centsOn)};
}
