import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import type {Card} from '@deckbuilder/core/cards/card';
import type {CardSet} from '@deckbuilder/core/cards/cardSource';
import {type RawSet, setOf} from '@deckbuilder/core/cards/scryfallLists';
import axios from 'axios';
import {z} from 'zod';
import {asRawCard, compactCards} from '../cards/cardFile';
import {parseJsonLines} from '../cards/jsonLines';

const HEADERS = {'User-Agent': 'TradingCardDeckBuilder/1.1 (server)', Accept: '*/*'};
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

export interface Delivery {
  /** Differs whenever the cards may. */
  version: string;
  load(): Promise<{cards: readonly Card[]; sets?: CardSet[]}>;
}

/** Where the catalogue's cards come from. */
export interface CardFeed {
  /** A card file, which is cheap to ask and may be replaced by any other. */
  isLocal: boolean;
  latest(signal: AbortSignal): Promise<Delivery>;
}

const bulkItemSchema = z.object({
  updated_at: z.string(),
  jsonl_download_uri: z.url({protocol: /^https?$/}),
});

/** Scryfall's daily file of every printing. A download that is cut off fails its gzip check. */
export const scryfallFeed = (apiUrl: string): CardFeed => ({
  isLocal: false,
  async latest(closing) {
    const signal = AbortSignal.any([closing, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)]);
    const http = axios.create({baseURL: apiUrl, headers: HEADERS, signal});
    const item = bulkItemSchema.parse((await http.get('/bulk-data/default_cards')).data);
    return {
      version: item.updated_at,
      async load() {
        const sets = (await http.get<{data: RawSet[]}>('/sets')).data.data.map(setOf);
        const file = await http.get(item.jsonl_download_uri, {
          responseType: 'stream',
          decompress: false,
        });
        const lines = pipeline(file.data, createGunzip(), () => {});
        return {cards: await compactCards(parseJsonLines(lines, 'default_cards', asRawCard)), sets};
      },
    };
  },
});
