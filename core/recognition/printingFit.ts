import {memoize} from 'es-toolkit/function';
import {range} from 'es-toolkit/math';
import {distance} from 'fastest-levenshtein';
import {type Card, isBasicLand, isExtra} from '../cards/card';
import {nameKey} from '../cards/names';
import {similarityOf} from './nameIndex';
import type {Era, Guess, Reading} from './reading';

export const THE_LIST = 'plst';
/** Cards have printed their set code since Magic 2015. */
const FIRST_CODED_RELEASE = '2014-07-18';
/** The rarity has stood before the number since March of the Machine. */
const FIRST_PADDED_RELEASE = '2023-04-21';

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

/** True too where Scryfall does not say. */
export const comesInFoil = ({finishes}: Card) => finishes.length !== 1 || finishes[0] !== 'plain';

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

const eraOf = ({releasedAt}: Card): Era =>
  releasedAt < FIRST_CODED_RELEASE ? 'old' : releasedAt < FIRST_PADDED_RELEASE ? '2015' : '2023';

/** Late printings may have an old frame, and a long-running set's date is only its first card's. */
function eraSupport(era: Era | undefined, card: Card): number {
  if (!era || era === eraOf(card)) return 1;
  return eraOf(card) === 'old' ? 0.06 : 0.15;
}

/** The letter that a printing shows, unless it is a promo. */
export const rarityLetterOf = (card: Card) =>
  isExtra(card) ? 'T' : isBasicLand(card) ? 'L' : card.rarity.charAt(0).toUpperCase();

function raritySupport(letter: string | undefined, card: Card): number {
  if (letter === 'P') return card.setType === 'promo' ? 1 : 0.1;
  return !letter || !card.rarity || letter === rarityLetterOf(card) ? 1 : 0.2;
}

/** How well the best stretch of the text spells the name, from 0 to 1. */
function mentionOf(text: string, name: string): number {
  const starts = range(Math.max(1, text.length - name.length + 2));
  return Math.max(...starts.map(at => similarityOf(text.slice(at, at + name.length), name)));
}

const LEAST_MENTION = 0.55;

/** Counts against the other artists only when the credits name the artist of one printing. */
function artistSupports(credits: string | undefined, cards: readonly Card[]): number[] {
  const text = nameKey(credits ?? '');
  const mentionOfArtist = memoize((artist: string) => mentionOf(text, nameKey(artist)));
  const mentions = cards.map(({artist}) => (artist && text ? mentionOfArtist(artist) : undefined));
  const best = Math.max(0, ...mentions.map(mention => mention ?? 0));
  return mentions.map(mention => {
    if (best < LEAST_MENTION) return 1;
    return mention === undefined ? 0.3 : Math.max(0.01, 1e-4 ** (best - mention));
  });
}

const listChance = ({listMark}: Reading) => (listMark === undefined ? 0.1 : listMark ? 20 : 0.001);

function fitOf(reading: Reading, card: Card, setLock?: string): number {
  const print = printOn(card);
  const [code] = reading.setCodes;
  const codes =
    (code && eraOf(card) === 'old'
      ? 0.002 + 0.1 * (1 - code.confidence) ** 4
      : support(reading.setCodes, print.setCode)) * support(reading.numbers, print.number);
  // The List keeps the look of the printing that it copies, whatever its own date.
  const look =
    card.setCode === THE_LIST
      ? listChance(reading) * 0.1 ** Number(reading.year !== undefined)
      : (print.borrowed && reading.rarity !== 'P' ? 0.015 : 1) *
        yearSupport(reading.year, card) *
        eraSupport(reading.era, card);
  const isFinishOff = reading.foilMark && !comesInFoil(card);
  return (
    codes *
    look *
    raritySupport(reading.rarity, card) *
    (isFinishOff ? 0.1 : 1) *
    (card.setCode === setLock ? 200 : 1)
  );
}

/** For each printing of a card, the relative likelihood that the reading was made from it. */
export function printingFits(reading: Reading, cards: readonly Card[], setLock?: string): number[] {
  const artists = artistSupports(reading.credits, cards);
  return cards.map((card, at) => fitOf(reading, card, setLock) * artists[at]!);
}
