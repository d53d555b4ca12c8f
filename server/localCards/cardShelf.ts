import {createHash} from 'node:crypto';
import {promisify} from 'node:util';
import {gunzipSync, gzip} from 'node:zlib';
import {type Card, isExtra} from '@deckbuilder/core/cards/card';
import {CardCatalog} from '@deckbuilder/core/cards/cardCatalog';
import type {RawCard} from '@deckbuilder/core/cards/fromScryfall';
import {nameKey} from '@deckbuilder/core/cards/names';
import {PICTURE_HOST} from '@deckbuilder/core/catalogue/rows';
import {compactCards} from '../cards/cardFile';

export type ServedCard = RawCard;

const CARDS_PER_BLOCK = 32;

/** The cards that the local service serves. Their JSON is kept gzipped, a few lines to a block. */
export class CardShelf {
  readonly catalog: CardCatalog;
  /** Every playable card's full and face names, by `nameKey`. */
  readonly titles = new Map<string, string>();
  private readonly places: Map<string, number>;

  private constructor(
    cards: Card[],
    /** One after another, they are a gzipped JSON Lines file. */
    readonly blocks: Buffer[],
    /** Differs whenever the cards do. */
    readonly version: string,
  ) {
    this.catalog = new CardCatalog(cards);
    this.places = new Map(cards.map((card, place) => [card.scryfallId, place]));
    const playable = cards.filter(card => !isExtra(card) && card.layout !== 'reversible_card');
    for (const {name, faces} of new Map(playable.map(card => [card.name, card])).values()) {
      for (const face of faces) {
        if (!this.titles.has(nameKey(face.name))) this.titles.set(nameKey(face.name), name);
      }
      this.titles.set(nameKey(name), name);
    }
  }

  static async of(rawCards: Iterable<ServedCard> | AsyncIterable<ServedCard>): Promise<CardShelf> {
    const blocks: Buffer[] = [];
    const digest = createHash('sha256');
    let lines: string[] = [];
    async function flush() {
      const block = await promisify(gzip)(lines.join(''), {level: 1});
      lines = [];
      digest.update(block);
      // zlib's own buffer is several times larger than its content.
      blocks.push(Buffer.from(block));
    }
    async function* keeping() {
      for await (const raw of rawCards) {
        if (lines.push(`${JSON.stringify(raw)}\n`) === CARDS_PER_BLOCK) await flush();
        yield raw;
      }
      await flush();
    }
    return new CardShelf(await compactCards(keeping()), blocks, digest.digest('hex').slice(0, 8));
  }

  raw(scryfallId: string): ServedCard | undefined {
    const line = this.line(scryfallId);
    return line ? JSON.parse(line) : undefined;
  }

  /** The card as Scryfall sends it, with its pictures on the local service at `baseUrl`. */
  served({scryfallId}: Card, baseUrl: string): object {
    const line = this.line(scryfallId) ?? '';
    return {object: 'card', ...JSON.parse(line.replaceAll(PICTURE_HOST, `${baseUrl}/pictures`))};
  }

  private line(scryfallId: string) {
    const place = this.places.get(scryfallId) ?? NaN;
    const block = this.blocks[Math.floor(place / CARDS_PER_BLOCK)];
    return block && gunzipSync(block).toString().split('\n')[place % CARDS_PER_BLOCK];
  }
}
