import {type Card, CURRENCIES, FINISHES, isExtra} from '@deckbuilder/core/cards/card';
import {usualFirst} from '@deckbuilder/core/cards/cardCatalog';
import type {CardSet} from '@deckbuilder/core/cards/cardSource';
import {nameKey, titlesOf} from '@deckbuilder/core/cards/names';
import {CARD_FIELDS, FIELDS, listed, PRINTING_FIELDS} from '@deckbuilder/core/cards/search/fields';
import {type Exceptions, packDetail, packStyle, packText} from '@deckbuilder/core/catalogue/rows';
import {OBSCURITY, type Row, type Table} from '@deckbuilder/core/catalogue/tables';
import {ensure, groupBy} from '@deckbuilder/core/shared/collections';
import type {Pacer} from '@deckbuilder/core/shared/pace';
import {uniqBy} from 'es-toolkit/array';

/** Row ids by key. A key keeps its id from one edition to the next, so that few rows change. */
export class Numbering {
  private last = 0;

  constructor(private readonly ids = new Map<string, number>()) {
    for (const id of ids.values()) this.last = Math.max(this.last, id);
  }

  idOf(key: string): number {
    return ensure(this.ids, key, () => ++this.last);
  }
}

export type Numberings = Record<'cards' | 'printings' | 'styles', Numbering>;

/** A card, as its usual printing has it, and all its printings. */
interface Family {
  id: number;
  usual: Card;
  printings: Card[];
}

interface Printing {
  id: number;
  card: Card;
  family: Family;
  preference: number;
  style: number;
}

function cardRow({id, usual, printings}: Family): Row {
  const obscurity = isExtra(usual)
    ? OBSCURITY.extra
    : usual.digital
      ? OBSCURITY.digitalOnly
      : OBSCURITY.none;
  const titles = listed([...new Set([...new Set(printings.flatMap(titlesOf))].map(nameKey))]);
  const fields = {...CARD_FIELDS, titles: () => titles};
  return [id, obscurity, ...Object.values(fields).map(read => read(usual))];
}

function detailRow({id, card, family, style}: Printing): Row {
  const text = packText(card);
  const isUsualText = JSON.stringify(text) === JSON.stringify(packText(family.usual));
  const exceptions: Exceptions = {
    otherNames: card.otherNames,
    text: isUsualText ? undefined : text,
  };
  const marketIds = [card.mtgoId, card.mtgoFoilId, card.tcgplayerId, card.cardmarketId];
  const hasExceptions = card.otherNames || !isUsualText;
  return [
    id,
    card.scryfallId,
    style,
    ...marketIds,
    packDetail(card),
    hasExceptions ? exceptions : null,
  ];
}

const priceRow = ({id, card, preference}: Printing): Row => [
  id,
  preference,
  ...CURRENCIES.flatMap(currency => FINISHES.map(finish => card.prices[currency][finish])),
];

function* rowsOf<T>(items: Iterable<T>, rowOf: (item: T) => Row) {
  for (const item of items) yield rowOf(item);
}

/** Each table's rows in the order of their ids, made as they are read. */
export async function tableRows(
  cards: readonly Card[],
  sets: CardSet[],
  numbering: Numberings,
  pacer: Pacer,
): Promise<Record<Table, Iterable<Row>>> {
  // In order of name, a card's printings lie together and its text beside similar text.
  const groups = [
    ...groupBy(
      uniqBy(cards, card => card.scryfallId),
      card => card.oracleId,
    ).values(),
  ]
    .map(group => group.sort(usualFirst))
    .sort(([a], [b]) => Number(a!.name > b!.name) - Number(a!.name < b!.name));
  const printings: Printing[] = [];
  const styles = new Map<number, Card>();
  const families = await pacer.map(groups, (group): Family => {
    const family = {
      id: numbering.cards.idOf(group[0]!.oracleId),
      usual: group[0]!,
      printings: group,
    };
    group.forEach((card, preference) => {
      const style = numbering.styles.idOf(JSON.stringify(packStyle(card)));
      styles.set(style, card);
      printings.push({
        id: numbering.printings.idOf(card.scryfallId),
        card,
        family,
        preference,
        style,
      });
    });
    return family;
  });
  families.sort((a, b) => a.id - b.id);
  printings.sort((a, b) => a.id - b.id);

  return {
    cards: rowsOf(families, cardRow),
    rules: rowsOf(families, ({id, usual}) => [id, FIELDS.rules(usual)]),
    texts: rowsOf(families, ({id, usual}) => [id, usual.oracleId, packText(usual)]),
    printings: rowsOf(printings, ({id, card, family}) => [
      id,
      family.id,
      ...Object.values(PRINTING_FIELDS).map(read => read(card)),
    ]),
    details: rowsOf(printings, detailRow),
    styles: rowsOf(
      [...styles].sort(([a], [b]) => a - b),
      ([id, card]) => [id, packStyle(card)],
    ),
    ranks: rowsOf(families, family => [
      family.id,
      family.printings.find(card => card.edhrecRank)?.edhrecRank,
      numbering.printings.idOf(family.usual.scryfallId),
    ]),
    prices: rowsOf(printings, priceRow),
    sets: sets.map((set, at): Row => [at, set]),
  };
}
