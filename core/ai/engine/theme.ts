import {COLORS} from '../../cards/card';
import {foldText} from '../../cards/names';
import {hasRole, type Role} from '../../scoring/roles';
import type {CardPool, PoolCard} from './cardPool';
import {COLOR_WORDS} from './standing';
import {nameTerm, phrasesOf, typeTerm, wordsOf} from './terms';

const ROLE_WORDS: [RegExp, Role][] = [
  [/\bramp\b|mana (?:rocks?|dorks?)|acceleration/, 'ramp'],
  [/\bdraw\b|card advantage|cantrips?/, 'draw'],
  [/\btutors?\b/, 'tutor'],
  [/\bremoval\b|\binteraction\b/, 'removal'],
  [/(?:board ?)?wipes?\b|sweepers?|wraths?\b/, 'sweeper'],
  [/counter ?(?:spells?|magic)/, 'counterspell'],
  [/\bprotection\b/, 'protection'],
  [/graveyard hate/, 'graveyard-hate'],
  [/recursion|reanimat\w+/, 'recursion'],
  [/\bstax\b|hatebears?/, 'stax'],
  [/extra turns?/, 'extra-turn'],
  [/win ?con\w*/, 'win-condition'],
];

/** Players' words for strategies, and the cards' words for the same. */
const JARGON: [RegExp, string][] = [
  [/life ?gain/, 'gain life, lifelink'],
  [/blink|flicker/, 'exile then return battlefield, battlefield under owner'],
  [/aristocrats?/, 'sacrifice another creature, creature dies'],
  [/voltron/, 'equipment, aura, equipped creature'],
  [/spell ?slinger/, 'cast instant or sorcery, magecraft'],
  [/go.wide/, 'creature tokens, creatures control get'],
  [/superfriends/, 'planeswalker, loyalty'],
  [/enchantress/, 'enchantment spell, constellation'],
  [/\bburn\b/, 'damage any target, damage each opponent'],
  [/\bwheels?\b/, 'discards hand, draws seven'],
  [/mana ?base|fixing/, 'land, add mana any color'],
  [/\b(?:tribal|typal|package|themed?|good|best|matters?|budget|cheap)\b/, ''],
];

export const colorsNamedIn = (theme: string) =>
  COLORS.filter(color =>
    wordsOf(theme).includes(COLOR_WORDS[color]),
  );

/** How strongly each card shares the weighted terms. Rare terms and short cards count for more. */
export function matchTerms(pool: CardPool, terms: ReadonlyMap<string, number>) {
  const matches = new Map<PoolCard, number>();
  for (const [term, weight] of terms) {
    const holders = pool.withTerm(term);
    // A term that only a few cards have is an accident of wording, not a strategy.
    const rarity = Math.log(1 + pool.playable.length / (holders.length + 100));
    for (const entry of holders) {
      const gain = (weight * rarity ** 2) / Math.sqrt(entry.termCount + 30);
      matches.set(entry, (matches.get(entry) ?? 0) + gain);
    }
  }
  return matches;
}

/** How well each card answers a theme in the user's words, from 0 to 1. Absent is no match. */
export function matchTheme(pool: CardPool, theme: string): Map<PoolCard, number> {
  let text = foldText(theme);
  const roles = ROLE_WORDS.filter(([spoken]) => spoken.test(text));
  for (const [spoken] of roles) text = text.replace(spoken, ',');
  for (const [spoken, printed] of JARGON) text = text.replace(spoken, `,${printed},`);
  for (const color of Object.values(COLOR_WORDS)) text = text.replace(new RegExp(`\\b${color}\\b`), ',');

  const words = wordsOf(text);
  const terms = new Map([...phrasesOf(text), ...words.map(typeTerm)].map(term => [term, 1]));
  for (const word of words) terms.set(nameTerm(word), 0.2);
  const matches = matchTerms(pool, terms);
  const best = [...matches.values()].reduce((a, b) => Math.max(a, b), 0);
  for (const [entry, match] of matches) matches.set(entry, match / best);
  if (roles.length === 0) return matches;

  // A named role is a need, which the other words only narrow down.
  const holders = pool.playable.filter(({card}) => roles.some(([, role]) => hasRole(card, role)));
  for (const [entry, match] of matches) matches.set(entry, match / 2);
  for (const entry of holders) matches.set(entry, (matches.get(entry) ?? 0) + 0.5);
  return matches;
}
