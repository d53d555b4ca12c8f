import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {type Card, isBasicLand} from '@deckbuilder/core/cards/card';
import {cardKey, ratingKey} from '@deckbuilder/core/scoring/ratings/ratings';
import Papa from 'papaparse';
import {dataPath} from '../bench/measure';

export interface SurveyedCard {
  card: Card;
  salt: number;
}

/** Half of all names, always the same half. Nothing is fitted to these or tuned on them. */
export const isHeldOut = (name: string) =>
  createHash('sha256').update(name).digest().readUInt8() < 128;

export function readSurvey(): Map<string, number> {
  const text = readFileSync(dataPath('scoring', 'salt.csv'), 'utf8');
  const {data} = Papa.parse<{name: string; salt: string}>(text, {
    header: true,
    skipEmptyLines: true,
  });
  return new Map(data.map(row => [ratingKey(row.name), Number(row.salt)]));
}

export const surveyedCards = (cards: readonly Card[], survey: ReadonlyMap<string, number>) =>
  cards.flatMap((card): SurveyedCard[] => {
    const salt = survey.get(cardKey(card));
    return salt === undefined || isBasicLand(card) ? [] : [{card, salt}];
  });
