import type {Card} from './card';
import type {CardRef} from './cardRef';
import type {CardIdentifier} from './cardSource';
import {nameKey, plainNumber} from './names';
import {type SetDirectory, setNameWords} from './setDirectory';
import {isMisspelled, isNamed, readName, type WrittenName} from './writtenName';

/** Whatever a row says about its card. `setCode` may be another app's code, or a set's name. */
export interface CardQuery extends CardRef {
  setName?: string;
  mtgoId?: number;
  tcgplayerId?: number;
  cardmarketId?: number;
  /** Scryfall's code. A row in another language may give its name in that language. */
  language?: string;
}

export interface Match {
  card: Card;
  /** What the row says that the card does not bear out. */
  differs?: 'printing' | 'name';
}

export type Question = CardIdentifier | {printingsOf: string};

/** Yields questions, is sent the cards that answer each, and returns its conclusion. */
export type Inquiry<Result = Match | null> = Generator<Question, Result, Card[]>;

export const SCRYFALL_ID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** Apps drop or change the affixes of numbers such as `741z`, `U8` and `DDC-49`. */
const digitsOf = (number: string) => /(\d+)\D*$/.exec(number)?.[1];

/** The same number, in a set whose name has a word in common. */
const SURE_LIKENESS = 3;
/** Scryfall dissolved Mystery Booster into The List, under new numbers. */
const MYSTERY_BOOSTER = /^f?mb1$/i;

function likeness(card: Card, number: string, setWords: string[]): number {
  const shared = setNameWords(card.setName).filter(word => setWords.includes(word)).length;
  const sameDigits = number !== '' && digitsOf(card.collectorNumber) === digitsOf(number);
  if (!sameDigits) return shared * 2 > setWords.length ? shared / setWords.length : 0;
  return 1 + shared + Number(card.collectorNumber === number);
}

/** Two split cards can share a half, so a card that has only one of the written faces comes second. */
function* byName(name: WrittenName, setCodes: (string | undefined)[]): Inquiry<Card | undefined> {
  let partial: Card | undefined;
  for (const spelling of name.spellings) {
    for (const setCode of setCodes) {
      const [card] = yield setCode ? {name: spelling, setCode} : {name: spelling};
      if (!card || !isNamed(card, name)) continue;
      if (!name.wholeKey || name.wholeKey === nameKey(card.name)) return card;
      partial ??= card;
    }
  }
  return partial;
}

/** For a set that another app files differently, such as "Judge Promos": the printing most like it. */
function* likeliestPrinting(card: Card, query: CardQuery, number: string): Inquiry<Match> {
  if (!number && !query.setName) return {card, differs: 'printing'};
  const setWords = setNameWords(query.setName || query.setCode);
  let best = {card, score: 0};
  for (const printing of yield {printingsOf: card.name}) {
    const score = likeness(printing, number, setWords);
    if (score > best.score) best = {card: printing, score};
  }
  return best.score >= SURE_LIKENESS ? {card: best.card} : {card: best.card, differs: 'printing'};
}

function setCodesFor(query: CardQuery, sets: SetDirectory, {extraPrefix}: WrittenName) {
  const codes = sets.candidates(query.setCode, query.setName);
  if (!extraPrefix) return codes;
  return [...codes.map(code => extraPrefix + code).filter(code => sets.has(code)), ...codes];
}

function exactQuestions(query: CardQuery, setCodes: string[], number: string): Question[] {
  const {scryfallId, mtgoId, tcgplayerId, cardmarketId} = query;
  const questions: Question[] = [];
  if (scryfallId && SCRYFALL_ID.test(scryfallId)) questions.push({scryfallId});
  if (mtgoId) questions.push({mtgoId});
  if (number) questions.push(...setCodes.map(setCode => ({setCode, collectorNumber: number})));
  if (tcgplayerId) questions.push({tcgplayerId});
  if (cardmarketId) questions.push({cardmarketId});
  const digits = /^(\d+)\D+$/.exec(number)?.[1];
  if (digits) questions.push(...setCodes.map(setCode => ({setCode, collectorNumber: digits})));
  return questions;
}

/** Works out one row's card, from its most exact key to its least. A known name outranks a number. */
export function* inquire(query: CardQuery, sets: SetDirectory): Inquiry {
  const name = readName(query.name);
  const number = plainNumber(query.collectorNumber);
  const setCodes = setCodesFor(query, sets, name);
  const isTranslated = (query.language ?? 'en') !== 'en';

  let underOtherName: Card | undefined;
  for (const question of exactQuestions(query, setCodes, number)) {
    const [card] = yield question;
    if (!card) continue;
    if (!query.name || card.name === query.name || isNamed(card, name)) return {card};
    if (!('setCode' in question) || isTranslated || isMisspelled(card, name))
      underOtherName ??= card;
  }

  const inSet = yield* byName(name, setCodes);
  if (inSet) {
    const isRenumbered = number !== '' && digitsOf(inSet.collectorNumber) !== digitsOf(number);
    return isRenumbered ? {card: inSet, differs: 'printing'} : {card: inSet};
  }
  const listed = MYSTERY_BOOSTER.test(query.setCode) && (yield* byName(name, ['plst']));
  if (listed) return {card: listed, differs: 'printing'};
  const card = yield* byName(name, [undefined]);
  if (!card) return underOtherName ? {card: underOtherName, differs: 'name'} : null;
  if (query.setCode || query.setName) return yield* likeliestPrinting(card, query, number);
  return query.scryfallId ? {card, differs: 'printing'} : {card};
}
