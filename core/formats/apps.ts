import type {Currency} from '../cards/card';
import type {Field} from './fields';
import {OWN_APP} from './reading';

/** An app whose tables differ from a plain spreadsheet's. */
export interface App {
  name: string;
  /** Any one of these sets of headings gives the app away. */
  marks: string[];
  hasSevenGrades?: boolean;
  /** Headings that mean something else in this app's files. Null is not read. */
  meanings?: Record<string, Field | null>;
  /** The currency of costs that name none. */
  currency?: Currency;
  writesZeroForNoCost?: boolean;
  /** What the numbers from 1 up stand for. */
  numbered?: {conditions: string[]; languages: string[]};
}

const DRAGON_SHIELD = {name: 'Dragon Shield', hasSevenGrades: true, writesZeroForNoCost: true};
const CARDMARKET = {
  name: 'Cardmarket',
  hasSevenGrades: true,
  currency: 'eur' as const,
  numbered: {
    conditions: 'MT NM EX GD LP PL PO'.split(' '),
    languages: 'en fr de es it zhs ja pt ru ko zht'.split(' '),
  },
};

const APPS: App[] = [
  {name: OWN_APP, marks: ['finish tradeable location scryfallid proxy']},
  {
    name: 'ManaBox',
    marks: ['manaboxid', 'bindertype', 'purchasepricecurrency'],
    hasSevenGrades: true,
  },
  // Its files carry Cardmarket's prices for owners who count in euros.
  {...DRAGON_SHIELD, marks: ['pricebought trend'], currency: 'eur'},
  {...DRAGON_SHIELD, marks: ['pricebought market'], currency: 'usd'},
  {...DRAGON_SHIELD, marks: ['foldername cardname', 'pricebought', 'listtype listname']},
  {
    name: 'Deckbox',
    marks: ['tradelistcount cardnumber', 'tradelistcount myprice'],
    meanings: {cost: null},
    writesZeroForNoCost: true,
  },
  // Its trade count is a copy of its count unless the owner edits it.
  {name: 'Moxfield', marks: ['tradelistcount'], meanings: {tradelistcount: null}},
  // The price in a seller's stock is what they ask, and in an order what was paid.
  {...CARDMARKET, marks: ['idproduct groupcount'], meanings: {price: 'cost'}},
  {...CARDMARKET, marks: ['idproduct']},
  {name: 'Helvault', marks: ['extras setcode']},
  {name: 'Urza’s Gatherer', marks: ['specialfoilcount']},
  {name: 'TappedOut', marks: ['languange']},
  {name: 'Archidekt', marks: ['editioncode finish']},
  {name: 'TCGplayer', marks: ['productid sku', 'simplename']},
  {name: 'TopDecked', marks: ['acquireddate finish'], meanings: {price: 'costCurrency'}},
  {name: 'MTGGoldfish', marks: ['card setid']},
  {name: 'MTGO', marks: ['id# premium']},
  {
    name: 'Delver Lens',
    marks: ['regqty', 'quantityx', 'acquiredprice', 'collectorsnumber'],
    meanings: {acquired: 'cost'},
  },
];

/** The app that wrote a table, told from the word keys of its headings. */
export const appOf = (keys: string[]) =>
  APPS.find(({marks}) => marks.some(mark => mark.split(' ').every(word => keys.includes(word))));
