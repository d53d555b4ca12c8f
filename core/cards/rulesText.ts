import type {Card, CardFace} from './card';
import {foldText} from './names';
import {perCard} from './perCard';

const REMINDER = / ?\([^)]*\)/g;
const SELF =
  /\bthis (?:creature|artifact|enchantment|land|spell|card|permanent|planeswalker|aura|equipment|vehicle|spacecraft|saga|class|case|siege|battle)\b/g;

export const withoutReminders = (text: string) => text.replace(REMINDER, '');

/** Legends go by a short name in their own text: "Krenko" for "Krenko, Mob Boss". */
function ownNames({name, typeLine}: CardFace): string[] {
  const short = typeLine.includes('Legendary') ? /^(.{3,}?)(?:,| the | of )/.exec(name)?.[1] : null;
  return short && short !== 'The' ? [name, short] : [name];
}

/**
 * One face's rules text in the form that patterns are written against: lower case, no reminder
 * text, one ability to a line, and `~` wherever the card means itself.
 */
export function faceText(face: CardFace): string {
  const text = ownNames(face).reduce((rest, name) => rest.split(name).join('~'), face.oracleText);
  return foldText(withoutReminders(text)).replace(SELF, '~').trim();
}

/** `faceText` of every face, front first, joined by line breaks. */
export const rulesText = perCard((card: Card) => card.faces.map(faceText).join('\n'));
