import {type HeadingRow, headingRows} from './headingRows';
import {OWN_APP} from './reading';
import {wordKey} from './vocabulary';

/** Each field's headings as word keys. Where a file has several, the earliest here is read. */
const HEADINGS = {
  name: 'name cardname card simplename productname englishname cardtitle title kartenname karte nom nombre',
  quantity:
    'quantity count qty quantityx regqty regularqty totalqty totalquantity amount copies owned have numberofcopies numberowned qtyowned quantityowned howmany anzahl menge quantite cantidad',
  foilQuantity: 'foilqty foilquantity foilcount foils',
  setCode: 'setcode editioncode setid expansioncode code set edition expansion',
  setName: 'setname editionname expansionname edition set expansion',
  collectorNumber:
    'collectornumber collectorsnumber cardnumber collector# collectorno collectornum cardno card# setnumber cn number no nr num #',
  scryfallId: 'scryfallid scryfalluuid id',
  mtgoId: 'id#',
  tcgplayerId: 'tcgplayerproductid productid',
  finish: 'finish foil printing premium isfoil foiled foiling',
  condition: 'condition cond grade zustand',
  language: 'language lang sprache',
  proxy: 'proxy isproxy playtestcard playtest',
  location:
    'location bindername foldername listname storagelocation storage storedin binder folder box where',
  listType: 'bindertype listtype',
  notes: 'notes note comments comment remarks',
  tags: 'tags',
  tradeable: 'tradeable tradable fortrade',
  tradeQuantity: 'tradequantity tradelistcount',
  section: 'decksection board',
  sideboarded: 'sideboarded',
};
export type Field = keyof typeof HEADINGS;

const FIELD_WORDS = Object.entries(HEADINGS).map(
  ([field, words]) => [field as Field, words.split(' ')] as const,
);

interface App {
  name: string;
  /** Any one of these sets of headings gives the app away. */
  marks: string[];
  hasSevenGrades?: boolean;
  /** Moxfield's trade count is a copy of its count unless the owner edits it. */
  ignores?: Field;
}

const APPS: App[] = [
  {name: OWN_APP, marks: ['finish tradeable location scryfallid proxy']},
  {
    name: 'ManaBox',
    marks: ['manaboxid', 'bindertype', 'purchasepricecurrency'],
    hasSevenGrades: true,
  },
  {
    name: 'Dragon Shield',
    marks: ['foldername cardname', 'pricebought', 'listtype listname'],
    hasSevenGrades: true,
  },
  {name: 'Deckbox', marks: ['tradelistcount cardnumber', 'tradelistcount myprice']},
  {name: 'Moxfield', marks: ['tradelistcount'], ignores: 'tradeQuantity'},
  {name: 'Archidekt', marks: ['editioncode finish']},
  {name: 'TCGplayer', marks: ['productid sku', 'simplename']},
  {name: 'TopDecked', marks: ['acquireddate finish']},
  {name: 'MTGGoldfish', marks: ['card setid']},
  {name: 'MTGO', marks: ['id# premium']},
  {name: 'Delver Lens', marks: ['regqty', 'quantityx', 'acquiredprice', 'collectorsnumber']},
];

export interface Header extends HeadingRow {
  app?: App;
  /** Each field's column, or -1. */
  columns: Record<Field, number>;
}

function columnsOf(keys: string[]) {
  const app = APPS.find(({marks}) =>
    marks.some(mark => mark.split(' ').every(word => keys.includes(word))),
  );
  const taken: number[] = [];
  const pairs = FIELD_WORDS.map(([field, words]) => {
    const found = field === app?.ignores ? [] : words.map(word => keys.indexOf(word));
    const column = found.find(at => at >= 0 && !taken.includes(at)) ?? -1;
    if (column >= 0) taken.push(column);
    return [field, column];
  });
  const columns = Object.fromEntries(pairs) as Header['columns'];
  // A collector number means nothing without a set, so a lone "Number" is a number of copies.
  if (
    Math.max(columns.quantity, columns.setCode, columns.setName) < 0 &&
    keys[columns.collectorNumber] === 'number'
  ) {
    [columns.quantity, columns.collectorNumber] = [columns.collectorNumber, -1];
  }
  const namesCard =
    Math.max(columns.name, columns.tcgplayerId, columns.mtgoId, keys.indexOf('scryfallid')) >= 0 ||
    Math.min(columns.setCode, columns.collectorNumber) >= 0;
  return {app, columns, score: namesCard ? taken.length : 0};
}

/** The line and separator that give the most known headings. Lines above it are titles. */
export function findHeader(text: string): Header | undefined {
  let best: Header | undefined;
  let bestScore = 0;
  for (const row of headingRows(text)) {
    if (bestScore >= 3 && row.line !== best?.line) break;
    const {app, columns, score} = columnsOf(
      row.headings.map(heading => wordKey(heading.replace(/"/g, ''))),
    );
    if (score > bestScore) [best, bestScore] = [{...row, app, columns}, score];
  }
  return best;
}
