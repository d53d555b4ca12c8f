import {chunk} from 'es-toolkit/array';
import type {Card} from '../cards/card';
import {CardCatalog} from '../cards/cardCatalog';
import type {BatchOptions, CardIdentifier, CardSet, CardSource} from '../cards/cardSource';
import {nameKey} from '../cards/names';
import {Pacer} from '../shared/pace';
import {type Database, readJson} from './database';
import {
  type Origin,
  type packText,
  type PrintingRow,
  type Style,
  unpackCard,
  unpackText,
} from './rows';
import {OBSCURITY} from './tables';

/** Each batch is parsed in one go, which must not hold up a frame for long. */
const IDENTIFIERS_PER_QUERY = 500;

/** SQLite works through these while the JavaScript thread draws. */
const QUERIES_AT_ONCE = 10;

const ROW_IDS = `select json_group_array(id) from (
  select details.id from json_each(?) cross join details on scryfallId = value order by 1)`;

type Answer = [
  printings: PrintingRow[],
  texts: [id: number, oracleId: string, text: ReturnType<typeof packText>][],
  styles: [id: number, style: Style][],
];
const CARD_COLUMN = 15;
const ID_COLUMN = 16;

/** The printings whose row ids `chosen` selects. What they share is sent once. */
const selecting = (chosen: string) => `
  with found as materialized (
    select details.*, card from (${chosen}) chosen
    cross join printings on printings.id = chosen.id cross join details on details.id = chosen.id)
  select json_array(
    (select json_group_array(json_array(scryfallId, style, mtgoId, mtgoFoilId, tcgplayerId,
        cardmarketId, json(detail), json(exceptions), usd, usdFoil, usdEtched, eur, eurFoil,
        eurEtched, edhrecRank, card, found.id))
      from found cross join prices on prices.id = found.id cross join ranks on ranks.id = card),
    (select json_group_array(json_array(id, oracleId, json(text)))
      from texts where id in (select card from found)),
    (select json_group_array(json_array(id, json(style)))
      from styles where id in (select style from found)))`;

const TITLED = `json_each(?) cross join titles on title = value ->> 0
  cross join printings on printings.card = titles.card`;
const byId = (column: string) =>
  `select details.id from json_each(?) cross join details on ${column} = value ->> 0`;

/** How to find the printings that may answer each kind of identifier. */
const CANDIDATES = {
  scryfallId: byId('scryfallId'),
  mtgoId: byId('mtgoId'),
  mtgoFoilId: byId('mtgoFoilId'),
  tcgplayerId: byId('tcgplayerId'),
  cardmarketId: byId('cardmarketId'),
  number: `select printings.id from json_each(?)
    cross join printings on setCode = value ->> 0 and number = value ->> 1`,
  nameInSet: `select printings.id from ${TITLED} where +setCode = value ->> 1`,
  name: `select printings.id from ${TITLED} cross join ranks on ranks.id = titles.card
    cross join details on details.id = printings.id
    where printings.id = +usualPrinting or exceptions is not null`,
};
type Kind = keyof typeof CANDIDATES;

function keysOf(identifier: CardIdentifier): [Kind, ...unknown[]][] {
  if ('scryfallId' in identifier) return [['scryfallId', identifier.scryfallId.toLowerCase()]];
  if ('tcgplayerId' in identifier) return [['tcgplayerId', identifier.tcgplayerId]];
  if ('cardmarketId' in identifier) return [['cardmarketId', identifier.cardmarketId]];
  if ('mtgoId' in identifier) {
    return [
      ['mtgoId', identifier.mtgoId],
      ['mtgoFoilId', identifier.mtgoId],
    ];
  }
  const setCode = identifier.setCode?.toLowerCase();
  if ('name' in identifier)
    return [[setCode ? 'nameInSet' : 'name', nameKey(identifier.name), setCode]];
  return [['number', setCode, identifier.collectorNumber.toLowerCase()]];
}

/** Lookups in an installed catalogue. SQL finds the candidates, and `CardCatalog` chooses. */
export class CatalogueReader implements CardSource {
  private allSets?: Promise<CardSet[]>;

  constructor(
    readonly database: Database,
    readonly origin: Origin,
  ) {}

  names() {
    return readJson<string[]>(
      this.database,
      `select json_group_array(distinct text ->> 0) from cards cross join texts using (id)
       where obscurity < ${OBSCURITY.extra} and text ->> 1 != 'reversible_card'`,
    );
  }

  sets() {
    const sql = 'select json_group_array(json(summary)) from sets';
    return (this.allSets ??= readJson<CardSet[]>(this.database, sql));
  }

  async printings(name: string) {
    const found = await this.select(`select printings.id from ${TITLED}`, [[[nameKey(name)]]]);
    return new CardCatalog([...found.values()]).printingsOf(name);
  }

  async byNumber(setCode: string, collectorNumber: string) {
    return (await this.lookUp([{setCode, collectorNumber}]))[0] ?? null;
  }

  async byTcgplayerId(tcgplayerId: number) {
    return (await this.lookUp([{tcgplayerId}]))[0] ?? null;
  }

  async lookUp(identifiers: CardIdentifier[], {signal, onProgress}: BatchOptions = {}) {
    const pacer = new Pacer(signal);
    const cards: (Card | null)[] = [];
    for (const batch of chunk(identifiers, IDENTIFIERS_PER_QUERY)) {
      await pacer.rest();
      const keys = batch.flatMap(keysOf);
      const kinds = [...new Set(keys.map(key => key[0]))];
      const found = await this.select(
        kinds.map(kind => CANDIDATES[kind]).join(' union '),
        kinds.map(kind => keys.filter(key => key[0] === kind).map(key => key.slice(1))),
      );
      const candidates = new CardCatalog([...found.values()]);
      for (const identifier of batch) cards.push(candidates.find(identifier));
      onProgress?.(cards.length, identifiers.length);
    }
    return cards;
  }

  /** The quickest way to many cards. An id that the catalogue lacks is left out. */
  async byIds(ids: string[], {signal, onProgress}: BatchOptions = {}): Promise<Map<string, Card>> {
    const pacer = new Pacer(signal);
    const cards = new Map<string, Card>();
    // In the file's own order, each page is read once, and each card's text is sent once.
    const rowIds = await readJson<number[]>(this.database, ROW_IDS, [JSON.stringify(ids)]);
    for (const batches of chunk(chunk(rowIds, IDENTIFIERS_PER_QUERY), QUERIES_AT_ONCE)) {
      onProgress?.(cards.size, rowIds.length);
      for (const found of await Promise.all(batches.map(batch => this.byRowIds(batch)))) {
        for (const card of found) cards.set(card.scryfallId, card);
      }
      await pacer.rest();
    }
    return cards;
  }

  /** In the order of `ids`. */
  async byRowIds(ids: number[]): Promise<Card[]> {
    const found = await this.select('select value as id from json_each(?)', [ids]);
    return ids.flatMap(id => found.get(id) ?? []);
  }

  private async select(chosen: string, lists: unknown[][]): Promise<Map<number, Card>> {
    const values = lists.map(list => JSON.stringify(list));
    const [rows, textRows, styleRows] = await readJson<Answer>(
      this.database,
      selecting(chosen),
      values,
    );
    const texts = new Map(textRows.map(row => [row[0], unpackText(row[1], row[2])]));
    const styles = new Map(styleRows);
    const cards = new Map<number, Card>();
    for (const row of rows) {
      const text = texts.get(row[CARD_COLUMN] as number)!;
      cards.set(row[ID_COLUMN] as number, unpackCard(row, text, styles.get(row[1])!, this.origin));
    }
    return cards;
  }
}
