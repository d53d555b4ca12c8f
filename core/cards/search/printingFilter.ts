import type {Card} from '../card';
import {foldText, plainNumber} from '../names';

/** How well one typed word fits a printing: 0 is not at all. */
function fitOf(word: string, card: Card): number {
  if (word === card.setCode) return 8;
  const number = card.collectorNumber.toLowerCase();
  const typed = plainNumber(word);
  if (typed === number) return 6;
  if (number.split(/[^a-z\d]+|(?<=\d)(?=\D)/).includes(typed)) return 4;
  if (card.setCode.startsWith(word)) return 3;
  const setName = ` ${foldText(card.setName)}`;
  if (setName.includes(` ${word}`)) return 2;
  if (number.startsWith(typed) || setName.includes(word)) return 1;
  // The foot of a card also prints its rarity and language.
  return word === card.rarity[0] || word === card.language ? 0.5 : 0;
}

/** The printings that fit what is on the card, such as "fdn 0280" or "271/272", best first. */
export function filterPrintings(printings: readonly Card[], text: string): Card[] {
  const words = foldText(text)
    .replace(/\s*\/\s*/g, '/')
    .split(/[\s•·,()]+/)
    .filter(Boolean);
  return printings
    .map(card => ({card, fits: words.map(word => fitOf(word, card))}))
    .filter(({fits}) => !fits.includes(0))
    .map(({card, fits}) => ({card, fit: fits.reduce((sum, fit) => sum + fit, 0)}))
    .sort((a, b) => b.fit - a.fit)
    .map(({card}) => card);
}
