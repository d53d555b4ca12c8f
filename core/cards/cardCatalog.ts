import {ensure, groupBy} from '../shared/collections';
import {type Card, isExtra, isSouvenir} from './card';
import type {CardIdentifier, CardSet, CardSource} from './cardSource';
import {isPriced, priceOf} from './money';
import {foldText, nameKey, titlesOf} from './names';

const numberKey = (setCode: string, collectorNumber: string) =>
  `${setCode}/${collectorNumber}`.toLowerCase();

const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Within a set, the lowest number is the regular printing. */
const newestFirst = (a: Card, b: Card) =>
  compareText(b.releasedAt, a.releasedAt) ||
  compareText(a.setCode, b.setCode) ||
  parseInt(a.collectorNumber, 10) - parseInt(b.collectorNumber, 10) ||
  compareText(a.collectorNumber, b.collectorNumber);

/** Some cards differ only in punctuation, such as Lava Axe and the playtest card "Lava, Axe". */
function nameRank(card: Card, name: string) {
  if (foldText(card.name) === foldText(name)) return 0;
  const key = nameKey(name);
  return nameKey(card.name) === key ? 1 : nameKey(card.faces[0].name) === key ? 2 : 3;
}

/** Lower stands better for its card. The newest printings often have no price yet. */
export function printingOddness(card: Card): number {
  if (card.digital) return 4;
  if (isSouvenir(card)) return 3;
  if (priceOf(card, 'plain', 'usd') !== null) return 0;
  return isPriced(card) ? 1 : 2;
}

const isReversible = (card: Card) => Number(card.layout === 'reversible_card');

/** Orders one card's printings. The first is what a bare name means. */
export const usualFirst = (a: Card, b: Card) =>
  isReversible(a) - isReversible(b) || printingOddness(a) - printingOddness(b) || newestFirst(a, b);

/** Lower is a better answer when only a name is given. */
const oddness = (card: Card, name: string) =>
  (isExtra(card) ? 32 : 0) + 8 * nameRank(card, name) + printingOddness(card);

export const setsOf = (cards: readonly Card[]): CardSet[] =>
  [...groupBy(cards, card => card.setCode)].map(([code, inSet]) => ({
    code,
    name: inSet[0]?.setName ?? code,
    cardCount: inSet.length,
    releasedAt: inSet[0]?.releasedAt ?? '',
    digital: inSet.every(card => card.digital),
  }));

const KEYS = {
  id: card => [card.scryfallId],
  number: card => [numberKey(card.setCode, card.collectorNumber)],
  title: card => [...new Set(titlesOf(card))].map(nameKey),
  mtgo: card => [card.mtgoId, card.mtgoFoilId],
  tcgplayer: card => [card.tcgplayerId],
  cardmarket: card => [card.cardmarketId],
} satisfies Record<string, (card: Card) => (string | number | undefined)[]>;

function indexOf(cards: readonly Card[], keysOf: (card: Card) => (string | number | undefined)[]) {
  const index = new Map<string | number, Card[]>();
  for (const card of cards) {
    for (const key of keysOf(card)) {
      if (key === undefined) continue;
      const sharing = index.get(key);
      if (!sharing) index.set(key, [card]);
      else if (sharing.at(-1) !== card) sharing.push(card);
    }
  }
  for (const sharing of index.values()) if (sharing.length > 1) sharing.sort(newestFirst);
  return index;
}

/** A whole card file in memory, which answers lookups without the network. */
export class CardCatalog implements CardSource {
  /** Each is made when first needed, since a batch of cards is often asked in only one way. */
  private readonly indexes = new Map<keyof typeof KEYS, Map<string | number, Card[]>>();

  constructor(readonly cards: readonly Card[]) {}

  /** The newest ordinary printing with this full, face or flavour name. */
  named(name: string, setCode?: string): Card | null {
    let best: Card | null = null;
    let lowest = Infinity;
    for (const card of this.all('title', nameKey(name))) {
      if (setCode && card.setCode !== setCode.toLowerCase()) continue;
      const odd = oddness(card, name);
      if (odd === 0) return card;
      if (odd < lowest) [best, lowest] = [card, odd];
    }
    return best;
  }

  find(identifier: CardIdentifier): Card | null {
    if ('scryfallId' in identifier) return this.first('id', identifier.scryfallId?.toLowerCase());
    if ('name' in identifier) return this.named(identifier.name, identifier.setCode);
    if ('mtgoId' in identifier) return this.first('mtgo', identifier.mtgoId);
    if ('tcgplayerId' in identifier) return this.first('tcgplayer', identifier.tcgplayerId);
    if ('cardmarketId' in identifier) return this.first('cardmarket', identifier.cardmarketId);
    return this.first('number', numberKey(identifier.setCode, identifier.collectorNumber));
  }

  printingsOf(name: string): Card[] {
    const oracleId = this.named(name)?.oracleId;
    const titled = this.all('title', nameKey(name));
    return titled.filter(card => card.oracleId === oracleId && !card.digital);
  }

  async names() {
    const playable = this.cards.filter(card => !isExtra(card) && card.layout !== 'reversible_card');
    return [...new Set(playable.map(card => card.name))];
  }

  async sets() {
    return setsOf(this.cards);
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

  private all(kind: keyof typeof KEYS, key: string | number): Card[] {
    return ensure(this.indexes, kind, () => indexOf(this.cards, KEYS[kind])).get(key) ?? [];
  }

  private first(kind: keyof typeof KEYS, key: string | number) {
    return this.all(kind, key)[0] ?? null;
  }
}
