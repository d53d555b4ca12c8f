import type {Card} from '@deckbuilder/core/cards/card';
import {frontName} from '@deckbuilder/core/cards/names';
import type {Reason} from '@deckbuilder/core/scoring/brackets/bracket';
import {TYPICAL_PRECON_SALT} from '@deckbuilder/core/scoring/salt/deckSalt';
import type {DeckScore} from '@deckbuilder/core/scoring/scoreDeck';
import type {Standing} from '@deckbuilder/core/scoring/standing';
import {t} from 'i18next';

const LEVEL_WITHIN_PERCENT = 10;

/** Names hold commas, so a dot stands between them. */
export const namesText = (cards: readonly Card[], separator = ' · ') =>
  cards.map(card => frontName(card.name)).join(separator);

export const pairText = (cards: readonly Card[]) => namesText(cards, ' + ');

export const verdictText = ({bracket, playsLike, isAtLeast}: DeckScore) =>
  t(`power.${isAtLeast ? 'atLeast' : 'verdict'}${playsLike > bracket ? 'PlaysLike' : ''}`, {
    bracket,
    playsLike,
  });

/** For a place too narrow for words: "3+" is at least 3. */
export const bracketFigure = ({bracket, isAtLeast}: {bracket: number; isAtLeast: boolean}) =>
  `${bracket}${isAtLeast ? '+' : ''}`;

export const standingText = ({verdict, bracket}: Standing) =>
  t(`power.standing.${verdict}`, {bracket});

export const reasonTitle = ({kind, cards}: Reason) =>
  kind === 'gameChangers'
    ? t('power.reasons.gameChangers', {count: cards.length})
    : t(`power.reasons.${kind}`);

export const reasonCards = ({kind, cards}: Reason) =>
  kind === 'combo' || kind === 'earlyCombo' ? pairText(cards) : namesText(cards);

export const reasonLine = (reason: Reason) =>
  t('power.reasons.line', {reason: reasonTitle(reason), cards: reasonCards(reason)});

export const saltText = (salt: number) => salt.toFixed(1);

export function saltComparison(total: number): string {
  const typical = TYPICAL_PRECON_SALT;
  const percent = Math.round(Math.abs(total / typical - 1) * 100);
  if (percent < LEVEL_WITHIN_PERCENT) return t('power.salt.level', {typical});
  return t(total > typical ? 'power.salt.above' : 'power.salt.below', {percent, typical});
}
