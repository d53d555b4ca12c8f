import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {CardPool} from '@deckbuilder/core/ai/engine/cardPool';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import axios from 'axios';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {describeError} from '../http/apiError';
import {loadPool} from './poolFile';

const HEADERS = {'User-Agent': 'TradingCardDeckBuilder/1.0 (server)', Accept: '*/*'};
const FRESH_MS = 24 * 3_600_000;
const RETRY_MS = 15 * 60_000;
const DOWNLOAD_TIMEOUT_MS = 4 * 60_000;

const bulkItemSchema = z.object({jsonl_download_uri: z.url({protocol: /^https?$/})});

async function downloadPool(apiUrl: string): Promise<CardPool> {
  const http = axios.create({headers: HEADERS, signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)});
  const item = bulkItemSchema.parse((await http.get(`${apiUrl}/bulk-data/default_cards`)).data);
  const file = await http.get(item.jsonl_download_uri, {responseType: 'stream'});
  const folder = await mkdtemp(join(tmpdir(), 'bulk-cards-'));
  try {
    const path = join(folder, 'cards.jsonl.gz');
    await writeFile(path, file.data);
    return await loadPool(path);
  } finally {
    await rm(folder, {recursive: true});
  }
}

/**
 * Gives the cards of Scryfall's daily file, which is fetched when first needed. After a day the
 * old cards keep answering while the new file loads, or if it cannot be had.
 */
export function bulkCards(app: FastifyInstance, apiUrl: string): () => Promise<CardPool> {
  const {now} = app.context;
  let pool: CardPool | undefined;
  let loading: Promise<void> | undefined;
  let staleAt = 0;

  async function refresh() {
    try {
      // A relative address is a card file that this server itself serves.
      const isOwn = apiUrl.startsWith('/');
      if (isOwn && !app.server.listening) await once(app.server, 'listening');
      pool = await downloadPool(isOwn ? app.listeningOrigin + apiUrl : apiUrl);
      staleAt = now() + FRESH_MS;
    } catch (error) {
      app.log.warn(`The bulk card file could not be loaded. ${describeError(error)}`);
      staleAt = now() + RETRY_MS;
    }
  }

  return async () => {
    if (!pool || now() >= staleAt) loading ??= refresh().finally(() => (loading = undefined));
    if (!pool) await loading;
    if (!pool) throw new Refusal('aiCardData', 'The server could not load the card data.');
    return pool;
  };
}
