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
const STAPLES = 30;
/** Fewer decks can play a card of more colours, so the same rank means more. */
const ALL_COLORS_BONUS = 2;
const POWER_WEIGHT = 0.4;
/** Rating a card is slow, and few strong cards rank below this. */
const LAST_RATED_RANK = 3_000;

/** One point is a card about 2.7 times higher in Commander's popularity ranking. */
export const popularityOf = (card: Card, colors: readonly Color[]) =>
  (ALL_COLORS_BONUS * card.colorIdentity.length) / Math.max(colors.length, 1) -
  Math.log((card.edhrecRank ?? UNRANKED) + STAPLES);

/** What a card's CRISPI weight adds, in the same points. */
export const powerBonusOf = (card: Card) =>
  (card.edhrecRank ?? UNRANKED) > LAST_RATED_RANK
    ? 0
    : POWER_WEIGHT * Math.log(1 + crispiWeightOf(card));

/** A discount on blue spells is of no use without blue, nor Command Tower without a colour. */
export function servesColors(card: Card, colors: readonly Color[]): boolean {
  const text = rulesText(card);
  if (text.includes("commander's color identity")) return colors.length > 0;
  if (!text.includes(' spells you cast')) return true;
  const served = COLORS.filter(color => text.includes(`${COLOR_WORDS[color]} spells you cast`));
  return served.length === 0 || served.some(color => colors.includes(color));
}
