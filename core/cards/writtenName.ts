import {distance} from 'fastest-levenshtein';
import {type Card, hasType, isExtra} from './card';
import {frontName, nameKey, titlesOf} from './names';

const TRAILING_TAGS = /(?:\s?(?:\([^()]*\)|\[[^[\]]*\]|<[^<>]*>))+$/;
const ART_CARD = /^art card: | art card$/i;
const TOKEN = / (?:double[- ]sided )?token$/i;
const CHARACTERS_PER_TYPO = 6;

/** A card's name as another app wrote it. */
export interface WrittenName {
  /** What to ask the card database for, likeliest first. */
  spellings: string[];
  /** For a name written with several faces, the key of them all. */
  wholeKey?: string;
  /** Scryfall files these in a set of their own, whose code is the parent's with this prefix. */
  extraPrefix?: 'a' | 't';
}

/** Undoes decorations such as `Beast Token (4/4)`, `Fire/Ice` and `Reskin - Real Name (Foil)`. */
export function readName(written: string): WrittenName {
  const whole = written.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/\s+/g, ' ').trim();
  const untagged = whole.replace(TRAILING_TAGS, '');
  const extraPrefix = ART_CARD.test(untagged) ? 'a' : TOKEN.test(untagged) ? 't' : undefined;
  const bare = untagged
    .replace(ART_CARD, '')
    .replace(TOKEN, '')
    .replace(/^emblem(?::| -) (.*)/i, '$1 Emblem');
  const faces = bare.split(/\/+/, 2);
  const spellings = [
    frontName(whole),
    frontName(bare),
    ...faces,
    ...bare.split(' - ').reverse(),
    bare.replace(/^A-/, ''),
  ].map(spelling => frontName(spelling).trim());
  const wholeKey = faces.length > 1 ? nameKey(bare) : undefined;
  return {spellings: [...new Set(spellings.filter(Boolean))], wholeKey, extraPrefix};
}

const titleKeys = (card: Card) => titlesOf(card).map(nameKey);

/** An art card or a token often shares its name with a playable card that is worth far more. */
export function isNamed(card: Card, {spellings, extraPrefix}: WrittenName): boolean {
  const isCollectible = isExtra(card) || hasType(card, 'Token') || hasType(card, 'Card');
  const keys = titleKeys(card);
  const allowed = extraPrefix && !isCollectible ? spellings.slice(0, 1) : spellings;
  return allowed.some(spelling => keys.includes(nameKey(spelling)));
}

export function isMisspelled(card: Card, {spellings}: WrittenName): boolean {
  return titleKeys(card).some(key =>
    spellings.some(text => distance(key, nameKey(text)) <= key.length / CHARACTERS_PER_TYPO),
  );
}
