import {ensure, groupBy} from '../shared/collections';
import {type Card, isExtra} from './card';
import type {CardIdentifier, CardSet, CardSource} from './cardSource';
import {priceOf} from './money';
import {foldText, nameKey} from './names';

const numberKey = (setCode: string, collectorNumber: string) =>
  `${setCode}/${collectorNumber}`.toLowerCase();

const newestFirst = (a: Card, b: Card) =>
  Number(a.releasedAt < b.releasedAt) - Number(a.releasedAt > b.releasedAt);

/** Some cards differ only in punctuation, such as Lava Axe and the playtest card "Lava, Axe". */
function nameRank(card: Card, name: string) {
  if (foldText(card.name) === foldText(name)) return 0;
  const key = nameKey(name);
  return nameKey(card.name) === key ? 1 : nameKey(card.faces[0].name) === key ? 2 : 3;
}

/** Lower stands better for its card. The newest printings often have no price yet. */
export const printingOddness = (card: Card) =>
  card.digital ? 2 : Number(priceOf(card, 'plain', 'usd') === null);

/** Lower is a better answer when only a name is given. */
const oddness = (card: Card, name: string) =>
  (isExtra(card) ? 16 : 0) + 4 * nameRank(card, name) + printingOddness(card);

/** A whole card file in memory, which answers lookups without the network. */
export class CardCatalog implements CardSource {
  private readonly ids = new Map<string, Card>();
  private readonly numbers = new Map<string, Card>();
  private readonly titles = new Map<string, Card[]>();

  constructor(readonly cards: readonly Card[]) {
    const keys = new Map<string, string>();
    for (const card of [...cards].sort(newestFirst)) {
      this.ids.set(card.scryfallId, card);
      if (card.mtgoId) this.ids.set(`mtgo ${card.mtgoId}`, card);
      if (card.mtgoFoilId) this.ids.set(`mtgo ${card.mtgoFoilId}`, card);
      if (card.tcgplayerId) this.ids.set(`tcgplayer ${card.tcgplayerId}`, card);
      if (card.cardmarketId) this.ids.set(`cardmarket ${card.cardmarketId}`, card);
      this.numbers.set(numberKey(card.setCode, card.collectorNumber), card);
      const titles = [card.name, ...card.faces.map(face => face.name), ...(card.otherNames ?? [])];
      for (const title of new Set(titles)) {
        const key = ensure(keys, title, () => nameKey(title));
        ensure(this.titles, key, () => []).push(card);
      }
    }
  }

  /** The newest ordinary printing with this full, face or flavour name. */
  named(name: string, setCode?: string): Card | null {
    let best: Card | null = null;
    let lowest = Infinity;
    for (const card of this.titles.get(nameKey(name)) ?? []) {
      if (setCode && card.setCode !== setCode.toLowerCase()) continue;
      const odd = oddness(card, name);
      if (odd === 0) return card;
      if (odd < lowest) [best, lowest] = [card, odd];
    }
    return best;
  }

  find(identifier: CardIdentifier): Card | null {
    if ('scryfallId' in identifier)
      return this.ids.get(identifier.scryfallId.toLowerCase()) ?? null;
    if ('name' in identifier) return this.named(identifier.name, identifier.setCode);
    if ('setCode' in identifier) {
      return this.numbers.get(numberKey(identifier.setCode, identifier.collectorNumber)) ?? null;
    }
    if ('mtgoId' in identifier) return this.byMarketId('mtgo', identifier.mtgoId);
    if ('tcgplayerId' in identifier) return this.byMarketId('tcgplayer', identifier.tcgplayerId);
    return this.byMarketId('cardmarket', identifier.cardmarketId);
  }

  private byMarketId(market: string, id: number) {
    return this.ids.get(`${market} ${id}`) ?? null;
  }

  printingsOf(name: string): Card[] {
    const oracleId = this.named(name)?.oracleId;
    const titled = this.titles.get(nameKey(name)) ?? [];
    return titled.filter(card => card.oracleId === oracleId && !card.digital);
  }

  async names() {
    const playable = this.cards.filter(card => !isExtra(card) && card.layout !== 'reversible_card');
    return [...new Set(playable.map(card => card.name))];
  }

  async sets(): Promise<CardSet[]> {
    return [...groupBy(this.cards, card => card.setCode)].map(([code, cards]) => ({
      code,
      name: cards[0]?.setName ?? code,
      cardCount: cards.length,
      releasedAt: cards[0]?.releasedAt ?? '',
      digital: cards.every(card => card.digital),
    }));
  }

  async printings(name: string) {
    return this.printingsOf(name);
  }

  async byNumber(setCode: string, collectorNumber: string) {
    return this.find({setCode, collectorNumber});
  }

  async byTcgplayerId(tcgplayerId: number) {
    return this.find({tcgplayerId});
  }

  async lookUp(identifiers: CardIdentifier[]) {
    return identifiers.map(identifier => this.find(identifier));
  }
}
