import {type Card, typeLineOf} from '../../cards/card';
import {foldText} from '../../cards/names';
import {rulesText} from '../../cards/rulesText';

const FILLER = new Set(
  (
    'a an the of to and or you your it its that this may if is are on in with for from up as at ' +
    'by then they their them those be has have more one two three i want card deck some my'
  ).split(' '),
);

/** Rough, but the same for cards and for themes, which is all that matching needs. */
const singular = (word: string) =>
  word.replace(/(?<=l|ar)ves$/, 'f').replace(/(?<=[a-z]{2}[^s])s$/, '');

export const wordsOf = (text: string) =>
  (foldText(text).match(/[+-]\d\/[+-]\d|[a-z]+(?:'[a-z]+)?/g) ?? [])
    .map(word => singular(word.replace(/'s$/, '')))
    .filter(word => !FILLER.has(word));

/** Words, and pairs of neighbouring words within a clause. */
export const phrasesOf = (text: string) =>
  text
    .replace(/\{[^}]*\}/g, '')
    .split(/[.,:\n]/)
    .map(wordsOf)
    .flatMap(words => [...words, ...words.slice(1).map((word, at) => `${words[at]} ${word}`)]);

export const typeTerm = (word: string) => `type:${word}`;
export const isTypeTerm = (term: string) => term.startsWith('type:');
export const nameTerm = (word: string) => `name:${word}`;

/** Everything that a card can be found by. */
export const termsOf = (card: Card) =>
  new Set([
    ...phrasesOf(rulesText(card)),
    ...wordsOf(typeLineOf(card)).map(typeTerm),
    ...wordsOf(card.name).map(nameTerm),
  ]);

/** What goes with a card: text like its own, and the types that its text cares about. */
export function interestsOf(card: Card): string[] {
  const text = rulesText(card);
  // The type of a token that it makes is no reason to play more of that type.
  const cares = text.replace(/\bcreates? [^.\n]*? tokens?|\btarget \w+(?: or \w+)?/g, '');
  return [...phrasesOf(text), ...wordsOf(cares).map(typeTerm)];
}
