import {nameKey} from '../../cards/names';
import {similarityOf} from '../nameIndex';
import {isTypeLine} from '../typeLine';

const LONG_TYPES = ['legendary', 'creature', 'artifact', 'enchantment', 'instant', 'sorcery'];

/** Small print loses a letter here and there, as in "Artifaet". */
export function beginsWithType(text: string): boolean {
  const key = nameKey(text);
  return (
    isTypeLine(text) || LONG_TYPES.some(type => similarityOf(type, key.slice(0, type.length)) > 0.8)
  );
}

/** A word from the middle of a sentence, a quotation, its speaker, or a copyright line. */
const PROSE = /^\W*[a-z]{2,} [a-z]{2}|^[a-z]+\W*$|^\s*["—]|(19|20)\d\d\W*[wW]|[a-z]{3}\.["']?$/;
/** Three small words in a row. Few names have them, and those are matched before this is asked. */
const SENTENCE = /( [a-z]{2,},?){3}/;

/** Whether text that matches no name is from a text box, and not worth a closer look. */
export const isProse = (text: string) => PROSE.test(text) || SENTENCE.test(text);

/** Capitals that differ from their small letters in more than size, so that the model tells them. */
const PLAIN_CAPITAL = /\b[ABD-HL-NQRTY][a-z]{2,}/g;

/**
 * "Start your engines!" for Start Your Engines. It only raises doubt, since old typefaces and specks
 * are misread so at times.
 */
export const isInSentenceCase = (text: string, name: string) =>
  (/[a-z]{3} ?([.!?]["']?$|[—(])/.test(text) && !/[.!?(]/.test(name)) ||
  (name.match(PLAIN_CAPITAL) ?? []).some(
    word => !text.includes(word) && text.includes(word.toLowerCase()),
  );

const COPYRIGHT = /(19|20)\d\d\W*w|ards ?of ?the ?co/i;

/** Whether text has a name in a sentence, as "Hedge Maze enters" has. */
export function isMention(text: string, name: string): boolean {
  // A name with a blank, such as Wizards of the _____, fits whatever fills it.
  if (COPYRIGHT.test(text) || name.includes('_')) return true;
  const lastWord = name.slice(name.lastIndexOf(' ') + 1);
  const end = text.lastIndexOf(lastWord);
  const rest = end < 0 ? '' : text.slice(end + lastWord.length);
  const words = /^[^A-Za-z]*(.*[a-z])/.exec(text)?.[1] ?? '';
  return /^,? ?[a-z]{3}/.test(rest) || nameKey(words).length > 1.25 * nameKey(name).length + 2;
}

/** A quotation, or its speaker after a dash. */
export const isQuoted = (text: string, name: string) =>
  /^\s*("|—|--)/.test(text) && !name.startsWith('"');

export const isInCapitals = (text: string) =>
  text.replace(/[^A-Z]/g, '').length > 2 * text.replace(/[^a-z]/g, '').length;
