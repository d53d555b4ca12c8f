import {distance} from 'fastest-levenshtein';
import type {Card} from '../cards/card';
import type {Guess, Reading} from './reading';

export const THE_LIST = 'plst';
/** Cards have printed their set code since Magic 2015. */
const FIRST_CODED_RELEASE = '2014-07-18';

/** What is known about a card apart from its picture. */
export interface ScanContext {
  /** Settles cards that print no set code. A legible code of another set wins over it. */
  setLock?: string;
  /** The set code of each other card of this run whose printing is settled, oldest first. */
  runSets?: readonly string[];
  /** The Scryfall ids of the printings in the deck that is being scanned into. */
  deckPrintings?: readonly string[];
}

interface Print {
  setCode: string;
  number: string;
  /** A reprint or stamped promo that carries another printing's collector line. */
  borrowed: boolean;
}

/** What a printing's collector line says, which is not always what Scryfall files it under. */
export function printOn({setCode, collectorNumber}: Card): Print {
  const [, listSet, listNumber] = /^(\w+)-(\d+)/.exec(collectorNumber) ?? [];
  if (setCode === THE_LIST && listSet && listNumber) {
    return {setCode: listSet.toLowerCase(), number: listNumber, borrowed: true};
  }
  const number = /\d+/.exec(collectorNumber)?.[0] ?? '';
  const isPromo = /^p\w{3}$/.test(setCode);
  return {
    setCode: isPromo ? setCode.slice(1) : setCode,
    number,
    borrowed: isPromo || number !== collectorNumber,
  };
}

/** How well a value explains what was read, from 0 to 1. Nothing read fits everything. */
function support(guesses: Guess[], value: string): number {
  const [best] = guesses;
  if (!best) return 1;
  const listed = guesses.find(guess => guess.text === value)?.confidence ?? 0;
  const doubt = 1 - best.confidence;
  const floor = distance(best.text, value) === 1 ? 0.02 + 0.05 * doubt : 0.001 + 0.01 * doubt;
  return Math.max(listed, floor);
}

function yearSupport(year: number | undefined, card: Card): number {
  if (!year || !card.releasedAt) return 1;
  const delay = Number(card.releasedAt.slice(0, 4)) - year;
  return delay === 0 ? 1 : delay === 1 ? 0.3 : 0.03;
}

const listChance = ({listMark}: Reading) => (listMark === undefined ? 0.1 : listMark ? 20 : 0.001);

/** The relative likelihood that a reading of this card's name was made from this printing. */
export function printingFit(reading: Reading, card: Card, setLock?: string): number {
  const print = printOn(card);
  const printsCode = card.releasedAt >= FIRST_CODED_RELEASE;
  const [code] = reading.setCodes;
  return (
    (code && !printsCode
      ? 0.002 + 0.1 * (1 - code.confidence) ** 4
      : support(reading.setCodes, print.setCode)) *
    support(reading.numbers, print.number) *
    (card.setCode === THE_LIST
      ? 0.1 ** Number(reading.year !== undefined)
      : yearSupport(reading.year, card)) *
    (card.setCode === THE_LIST ? listChance(reading) : print.borrowed ? 0.015 : 1) *
    (card.setCode === setLock ? 200 : 1)
  );
}

/** How much the run and the deck favour a printing. This orders guesses, and makes none sure. */
export const contextOdds = (card: Card, {runSets = [], deckPrintings = []}: ScanContext) =>
  (runSets.includes(card.setCode) ? 10 : 1) * (deckPrintings.includes(card.scryfallId) ? 20 : 1);
