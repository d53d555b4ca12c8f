import {type Card, isLand} from '../../cards/card';
import {perCard} from '../../cards/perCard';
import {hasRole} from '../../scoring/roles';
import {drawsOutright} from '../../scoring/roles/cardFlow';
import {addsLands, manaGain} from '../../scoring/roles/mana';

/** How many cards a sound deck gives to each need. */
export const QUOTAS = {ramp: 10, draw: 10, interaction: 10};
export type Need = keyof typeof QUOTAS;
export const NEEDS = Object.keys(QUOTAS) as Need[];

export type Category = Need | 'land' | 'plan';

/** The one thing that a card is in a deck for. `plan` is whatever the deck sets out to do. */
export const categoryOf = perCard((card: Card): Category => {
  if (isLand(card)) return 'land';
  if (card.manaValue <= 4 && (manaGain(card) > 0 || addsLands(card))) return 'ramp';
  if (hasRole(card, 'removal') || hasRole(card, 'counterspell')) return 'interaction';
  return drawsOutright(card) ? 'draw' : 'plan';
});
