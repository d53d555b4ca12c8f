import {type Card, isExtra} from '@deckbuilder/core/cards/card';
import {CardCatalog} from '@deckbuilder/core/cards/cardCatalog';
import {fromScryfall, type RawCard} from '@deckbuilder/core/cards/fromScryfall';
import {nameKey} from '@deckbuilder/core/cards/names';

export type ServedCard = RawCard;

/** The cards that the stand-in serves. Each is kept as bytes, since a bulk file overfills the heap. */
export class CardShelf {
  readonly catalog: CardCatalog;
  /** Every playable card's full and face names, by `nameKey`. */
  readonly titles = new Map<string, string>();

  private constructor(
    cards: Card[],
    private readonly texts: Map<string, Buffer>,
  ) {
    this.catalog = new CardCatalog(cards);
    const playable = cards.filter(card => !isExtra(card) && card.layout !== 'reversible_card');
    for (const {name, faces} of new Map(playable.map(card => [card.name, card])).values()) {
      for (const face of faces) {
        if (!this.titles.has(nameKey(face.name))) this.titles.set(nameKey(face.name), name);
      }
      this.titles.set(nameKey(name), name);
    }
  }

  static async of(rawCards: Iterable<ServedCard> | AsyncIterable<ServedCard>): Promise<CardShelf> {
    const cards = [];
    const texts = new Map<string, Buffer>();
    for await (const raw of rawCards) {
      cards.push(fromScryfall(raw, 0));
      texts.set(raw.id, Buffer.from(JSON.stringify(raw)));
    }
    return new CardShelf(cards, texts);
  }

  raw(scryfallId: string): ServedCard | undefined {
    const text = this.texts.get(scryfallId)?.toString();
    return text && JSON.parse(text);
  }

  /** The card as Scryfall sends it, with its pictures on the stand-in at `baseUrl`. */
  served({scryfallId}: Card, baseUrl: string): object {
    const text = this.texts.get(scryfallId)?.toString() ?? '';
    return {
      object: 'card',
      ...JSON.parse(text.replaceAll('https://cards.scryfall.io', `${baseUrl}/pictures`)),
    };
  }

  *lines({onePerCard}: {onePerCard: boolean}) {
    const cards = new Map(
      this.catalog.cards.map(card => [onePerCard ? card.oracleId : card.scryfallId, card]),
    );
    for (const card of cards.values()) yield `${this.texts.get(card.scryfallId)}\n`;
  }
}
