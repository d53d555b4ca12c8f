import {type Card, oracleTextOf} from '../../cards/card';
import {rulesText} from '../../cards/rulesText';
import {ensure} from '../../shared/collections';
import type {CardPool} from './cardPool';

/** What a word may be the plural of, itself first. */
export const singularsOf = (word: string) => [
  word,
  word.replace(/s$/, ''),
  word.replace(/es$/, ''),
  word.replace(/ves$/, 'f'),
  word.replace(/ies$/, 'y'),
  word.replace(/^mice$/, 'mouse'),
];

export const hasTypeWord = ({faces: [{typeLine}]}: Card, type: string) =>
  typeLine.includes(type) && typeLine.split(' ').includes(type);

/** A token's type, a type that is ruled out or one that is granted is no reason to play more of it. */
const INCIDENTAL =
  /\bcreates? [^.\n]*? tokens?|\bnon-\w+|\bamass \w+|\b(?:becomes?|it's|is|are) (?:an? )?[^.\n]*(?:creatures?|in addition)/g;

const rewarded = new WeakMap<Card, readonly string[]>();
const NONE: readonly string[] = [];

/** The creature types that a card's text rewards, as in "Goblins you control". */
export const typesRewardedBy = (card: Card, pool: CardPool) =>
  ensure(rewarded, card, () => {
    const printed = (
      oracleTextOf(card).match(
        /(?<=[a-z] )[A-Z][a-z]+|^[A-Z][a-z]+(?= (?:you|spells|creatures))/gm,
      ) ?? []
    )
      .map(word => ({word, type: singularsOf(word).find(one => pool.creatureTypes.has(one))}))
      .filter(
        ({word, type}) =>
          type && rulesText(card).replace(INCIDENTAL, '').includes(word.toLowerCase()),
      );
    return printed.length > 0 ? [...new Set(printed.flatMap(({type}) => type ?? []))] : NONE;
  });

/** Rewards whichever creature type its player chooses. */
export const rewardsAnyType = (card: Card) =>
  /choose a creature type|shares? a creature type/.test(rulesText(card));
