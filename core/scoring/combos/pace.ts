import {sumBy} from 'es-toolkit/math';
import type {Card} from '../../cards/card';
import {rulesText} from '../../cards/rulesText';
import {canChainTurns} from '../brackets/extraTurns';
import type {ComboRule} from './comboRule';
import {isSpell} from './sharedParts';

/** What a deck with a little ramp has in one turn by turn six, where the official "early" ends. */
const EARLY_MANA = 7;

const DISCOUNT = /^(?:affinity for|convoke|delve|improvise)|~ costs [^.]* less|rather than pay ~/m;

const EQUIP = /^equip \{(\d)\}/m;

/** A card that discounts itself costs about half in a deck that is built for it. */
const likelyCost = (card: Card) => card.manaValue / (DISCOUNT.test(rulesText(card)) ? 2 : 1);
const equipCost = (card: Card) => Number(EQUIP.exec(rulesText(card))?.[1] ?? 0);

/** Whether it can go off by turn six. A permanent can be cast the turn before, and a spell cannot. */
export function isEarly({needsHelp, mana = 0}: ComboRule, cards: [Card, Card]): boolean {
  // Taking every turn is barred below bracket 4 however late it comes.
  if (cards.some(canChainTurns)) return true;
  if (needsHelp) return false;
  const castAhead = cards
    .filter(card => !isSpell(card))
    .map(likelyCost)
    .filter(cost => cost <= EARLY_MANA);
  const total = mana + sumBy(cards, card => likelyCost(card) + equipCost(card));
  return total - Math.max(0, ...castAhead) <= EARLY_MANA;
}
