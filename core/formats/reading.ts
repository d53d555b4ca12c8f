import type {Finish} from '../cards/card';
import type {CardQuery} from '../cards/cardQuery';
import {type Condition, DEFAULT_TRAITS, type Purchase} from '../collection/entry';

export type ListSection = 'commander' | 'companion' | 'main' | 'sideboard' | 'maybe';

/** Some equal copies, as a file describes them. A cost has no currency if the file names none. */
export interface ImportRow extends CardQuery, Purchase {
  line: number;
  quantity: number;
  finish: Finish;
  condition: Condition;
  language: string;
  proxy: boolean;
  /** How many of the copies are up for trade. */
  tradeQuantity: number;
  location: string;
  notes: string;
  section: ListSection;
  /** On a wish list, so not necessarily owned. */
  isWished?: boolean;
  /** A line of text with no count, which may be a title rather than a card. */
  isBare?: boolean;
}

/** Whether each kind of problem keeps its row out of the import. */
export const LEAVES_OUT = {
  brokenQuote: true,
  extraCells: true,
  noCard: true,
  badQuantity: true,
  noCopies: true,
  tooLong: true,
  notACard: true,
  aboveHeadings: true,
  heading: false,
  blankQuantity: false,
  foilsIncluded: false,
  badCost: false,
  ambiguousCost: false,
  otherCurrency: false,
  badDate: false,
  ambiguousDate: false,
  unknownWord: false,
  notFound: false,
  otherPrinting: false,
  otherName: false,
  otherFinish: false,
};

export interface Problem {
  line: number;
  cause: keyof typeof LEAVES_OUT;
  /** The card's name as written, where there is one. */
  name: string;
  /** What could not be read, or what was used instead. */
  value: string;
}

export interface Reading {
  /** The app that wrote the file, where that shows. */
  app?: string;
  kind: 'collection' | 'deck';
  deckName?: string;
  rows: ImportRow[];
  problems: Problem[];
  /** Headings of the columns that were not read. */
  unusedColumns: string[];
}

export const OWN_APP = 'this app';

const QUOTED_LENGTH = 80;

export const problemAt = (
  line: number,
  cause: Problem['cause'],
  name = '',
  value = '',
): Problem => ({
  line,
  cause,
  name: name.slice(0, QUOTED_LENGTH),
  value: value.slice(0, QUOTED_LENGTH),
});

export const plainRow = (line: number, name: string, quantity: number): ImportRow => ({
  line,
  name,
  quantity,
  scryfallId: null,
  setCode: '',
  collectorNumber: '',
  finish: DEFAULT_TRAITS.finish,
  condition: DEFAULT_TRAITS.condition,
  language: DEFAULT_TRAITS.language,
  proxy: false,
  location: '',
  notes: '',
  tradeQuantity: 0,
  section: 'main',
});
