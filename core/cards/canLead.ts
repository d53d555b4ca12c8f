import {type Card, hasType} from './card';

/** Rule 903.3, judged by the front face. A Background may only join another commander. */
export function canLead(card: Card): boolean {
  const text = card.faces[0].oracleText;
  if (/can be your commander/.test(text)) return true;
  if (!hasType(card, 'Legendary') || /can't be your commander/.test(text)) return false;
  if (hasType(card, 'Creature') || hasType(card, 'Vehicle')) return true;
  if (hasType(card, 'Spacecraft')) {
    return card.faces[0].power !== undefined || /It's an artifact creature/.test(text);
  }
  // Grist is a creature card in every zone but the battlefield.
  return /isn't on the battlefield, it's an? [^.]*creature/.test(text);
}
