import type {CardPage} from '../cards/cardSource';
import {foldText, nameKey, titlesOf} from '../cards/names';
import {orTitled, parseSearch, type Search} from '../cards/search/parseSearch';
import {nearTitles, spellingFilter} from '../cards/search/spelling';
import type {CatalogueReader} from './catalogueReader';
import {type Database, readJson} from './database';
import {searchSql} from './searchSql';
import {OBSCURITY} from './tables';

export const CARDS_PER_PAGE = 40;
/** Longer than any card's name. */
const LONGEST_PHRASE = 200;

async function isTitle(database: Database, key: string) {
  const sql = `select title from titles cross join cards on cards.id = card
    where title = ? and obscurity < ${OBSCURITY.extra}`;
  return (await database.text(sql, [key])) !== null;
}

async function spellingsOf(database: Database, key: string) {
  if (key.length > LONGEST_PHRASE) return {keys: [], isOneSlip: false};
  const {head, tail, shortest, longest} = spellingFilter(key);
  const titles = await readJson<string[]>(
    database,
    `select json_group_array(distinct title) from titles
     where (instr(title, ?) = 1 or instr(title, ?)) and length(title) between ${shortest} and ${longest}`,
    [head, tail],
  );
  return nearTitles(key, titles);
}

/** A name may look like faulty syntax, as "Summon:Bahamut" does. */
async function readSearch(database: Database, text: string): Promise<Search> {
  try {
    return parseSearch(text);
  } catch (fault) {
    const key = nameKey(text);
    if (await isTitle(database, key)) return parseSearch(key);
    const {keys, isOneSlip} = await spellingsOf(database, key);
    if (keys.length > 0 && isOneSlip && /\S\s+\S|^[^:]{6}/.test(text)) return parseSearch(key);
    throw fault;
  }
}

/**
 * One page of the cards that match `text`, each in its usual printing among those that match.
 * Near spellings join a search for a name, and stand in for any other that finds nothing.
 */
export async function searchCatalogue(
  reader: CatalogueReader,
  text: string,
  page: number,
  pageSize = CARDS_PER_PAGE,
): Promise<CardPage> {
  const {database} = reader;
  const search = await readSearch(database, text);
  const {phrase} = search;
  const run = (near: string[], offset = (page - 1) * pageSize) => {
    const widened = {...search, condition: orTitled(search.condition, near)};
    const sql = searchSql(widened, near, {offset, limit: pageSize + 1});
    return readJson<[id: number, isObscure: number][]>(database, sql);
  };

  const isExact = !phrase || (await isTitle(database, phrase));
  const spellings = !isExact && search.isName ? await spellingsOf(database, phrase) : undefined;
  let rows = await run(spellings?.isOneSlip ? spellings.keys : []);
  if (!isExact && !spellings?.isOneSlip && (rows[0]?.[1] ?? 1)) {
    const {keys} = spellings ?? (await spellingsOf(database, phrase));
    if (keys.length > 0) rows = await run(keys);
  }

  const shown = rows.filter(row => row[1] === rows[0]?.[1]);
  const cards = await reader.byRowIds(shown.slice(0, pageSize).map(row => row[0]));
  if (page === 1 && phrase && isExact && search.isName && !search.order) {
    // Only some printings bear a flavour name, and names can differ in punctuation alone.
    const [first] = cards;
    const isTyped =
      first && titlesOf(first).some(title => foldText(title) === foldText(text.trim()));
    const [named] = isTyped ? [] : await reader.lookUp([{name: text.trim()}]);
    const at = cards.findIndex(card => card.oracleId === named?.oracleId);
    if (named && at >= 0 && !search.everyPrinting) {
      cards.splice(at, 1);
      cards.unshift(named);
    }
  }
  return {cards, hasMore: shown.length > pageSize};
}
