import {type Card, type Color, COLORS} from '../../cards/card';
import {rulesText} from '../../cards/rulesText';
import {crispiWeightOf} from '../../scoring/crispiWeight';

export const COLOR_WORDS: Record<Color, string> = {
  W: 'white',
  U: 'blue',
  B: 'black',
  R: 'red',
  G: 'green',
};

const UNRANKED = 25_000;
/** Among this many of the most played cards, rank says little. */
const STAPLES = 100;
/** Fewer decks can play a card of more colours, so the same rank means more. */
const PER_COLOR = 0.5;
const POWER_WEIGHT = 0.3;

/** A card's merit in any deck. One point is a card about 2.7 times higher in popularity. */
export const standingOf = (card: Card) =>
  PER_COLOR * card.colorIdentity.length +
  POWER_WEIGHT * Math.log(1 + crispiWeightOf(card)) -
  Math.log((card.edhrecRank ?? UNRANKED) + STAPLES);

/** The card is of no use in a deck without one of these colours. Empty if it suits any deck. */
export function colorsWantedBy(card: Card): readonly Color[] {
  const text = rulesText(card);
  if (text.includes("commander's color identity")) return COLORS;
  return COLORS.filter(color => text.includes(`${COLOR_WORDS[color]} spells you cast`));
}
