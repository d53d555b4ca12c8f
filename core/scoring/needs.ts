import {memoize} from 'es-toolkit/function';
import {type Card, type Color, hasType} from '../cards/card';
import {perCard} from '../cards/perCard';
import type {DeckLine} from '../deckRules/deck';
import {ensure} from '../shared/collections';
import {mechanicsFed, mechanicsRewarded} from './mechanics';
import {isNamed} from './ratings/ratings';
import {searchTarget} from './roles/cardFlow';

/** Other cards that a card depends on: those that a tutor finds, or that a payoff rewards. */
export interface Need {
  kind: 'targets' | 'theme' | 'mechanic';
  /** A card will do if it has every word of one of these, as in [['green', 'creature']]. */
  options: string[][];
  /** With this many the card works as well as it can. */
  enough: number;
  /** The share of the card's worth that it loses without any. */
  reliance: number;
}

/** A payoff without its theme is still a body, or a card to pitch. */
const MOST_RELIANCE = 0.75;
const ENOUGH_TARGETS = 3;
const ENOUGH_OF_A_SUBTYPE = 12;
const ENOUGH_ENABLERS = 15;
const ENOUGH_OF_A_TYPE = 18;

const COLOR_WORDS: Record<Color, string> = {
  W: 'white',
  U: 'blue',
  B: 'black',
  R: 'red',
  G: 'green',
};

/** Equal for a type's singular and plural: "elf" for Elf and Elves, "fairi" for Fairy and Fairies. */
const stem = memoize((word: string) =>
  word
    .toLowerCase()
    .replace(/^mice$/, 'mouse')
    .replace(/([lr])ves$/, '$1f')
    .replace(/(?:es|s|e)+$/, '')
    .replace(/y$/, 'i'),
);

const TOKEN_MADE = /[Cc]reates? [^.]*?tokens?/g;
const stemsIn = (text: string) => (text.match(/[A-Za-z'-]+/g) ?? []).map(stem);
const tokenWords = perCard((card: Card) =>
  card.faces.flatMap(face => stemsIn(face.oracleText.match(TOKEN_MADE)?.join(' ') ?? '')),
);

/** The words by which rules text can ask for a card. */
const wordsOf = perCard(
  (card: Card) =>
    new Set(
      stemsIn(
        [
          card.faces[0].typeLine,
          ...card.colors.map(color => COLOR_WORDS[color]),
          ['colorless', 'monocolored'][card.colors.length] ?? 'multicolored',
          hasType(card, 'Instant') || hasType(card, 'Sorcery') ? '' : 'permanent',
          ['Artifact', 'Legendary', 'Saga'].some(type => hasType(card, type)) ? 'historic' : '',
        ].join(' '),
      ),
    ),
);

const FILLER =
  /\b(?:an?|up to|(?:any )?number of|that many|exactly|one|two|three|four|five|six|seven|ten|x|other|another|all|non[\w-]+)\b/g;

function targetsNeeded(card: Card): Need | undefined {
  const [kinds = ''] = searchTarget(card)?.split(/\bcards?\b/, 1) ?? [];
  const options = kinds
    .split(/,| or | and\/or | and /)
    .map(option => stemsIn(option.replace(FILLER, '')));
  const named = options.filter(words => words.length > 0);
  return named.length > 0
    ? {kind: 'targets', options: named, enough: ENOUGH_TARGETS, reliance: 1}
    : undefined;
}

/** Rules text writes subtypes with a capital, which sets "Elves you control" apart from "creatures". */
const SUBTYPE_PAYOFF =
  /(?<!-)\b((?:[A-Z][a-z]+,? (?:and |or )?)*[A-Z][a-z]+)(?: (?:creature|permanent)s?)?(?: spells?| you control)/g;
/** Capitals that only start a sentence, and types that tokens or any mana base supply. */
const NO_THEME = new Set(
  stemsIn(
    `a an all and or each other the then this that those target whenever when if cast counter copy exile
    return sacrifice tap untap enchant equip creature spell permanent land token commander planeswalker artifact
    enchantment instant sorcery legendary historic snow basic attacking blocking tapped untapped equipped
    enchanted modified kicked white blue black red green colorless multicolored plains island swamp
    mountain forest treasure food clue blood army outlaw adventure`,
  ),
);
const TYPE_PAYOFF =
  /\b(?:whenever you cast (?:or copy )?an?|whenever (?:~ or |this \w+ or )?(?:an|another)|for each|number of) (artifact|enchantment|instant or sorcery)s? (?:spell|you control)|\b(artifact|enchantment|instant and sorcery) spells you cast/;

const subtypesRewarded = (ability: string) =>
  Array.from(ability.matchAll(SUBTYPE_PAYOFF), ([, list = '']) => stemsIn(list))
    .flat()
    .filter(word => !NO_THEME.has(word) && !word.startsWith('non'));

function typesRewarded(ability: string): string[] {
  const [, cast, cheapened] = TYPE_PAYOFF.exec(ability.toLowerCase()) ?? [];
  return (cast ?? cheapened)?.split(/ or | and /).map(stem) ?? [];
}

function themeNeeded(card: Card): Need | undefined {
  const {oracleText, name} = card.faces[0];
  if (!oracleText.includes('you control') && !oracleText.includes('spell')) return undefined;
  const abilities = oracleText
    .replace(/\([^)]*\)/g, '')
    .split(name)
    .join('~')
    .split('\n')
    .filter(ability => ability.includes('.'))
    .map(ability => ({subtypes: subtypesRewarded(ability), types: typesRewarded(ability)}));
  const payoffs = abilities.filter(({subtypes, types}) => subtypes.length + types.length > 0);
  if (payoffs.length === 0) return undefined;
  const words = [...new Set(payoffs.flatMap(({subtypes, types}) => [...subtypes, ...types]))];
  // A card that makes what it rewards needs no others, and one that is of the kind needs them less.
  const makesItsOwn = words.some(word => tokenWords(card).includes(word));
  const isOneItself = words.some(word => wordsOf(card).has(word));
  const dependence = makesItsOwn ? 0 : isOneItself ? 0.5 : 1;
  return {
    kind: 'theme',
    options: words.map(word => [word]),
    enough: payoffs.some(({subtypes}) => subtypes.length > 0)
      ? ENOUGH_OF_A_SUBTYPE
      : ENOUGH_OF_A_TYPE,
    reliance: (MOST_RELIANCE * dependence * payoffs.length) / abilities.length,
  };
}

/** Every deck has some tokens, deaths or land drops, so such a payoff loses nothing without more. */
function mechanicNeeded(card: Card): Need | undefined {
  const options = mechanicsRewarded(card).map(name => [name]);
  return options.length > 0
    ? {kind: 'mechanic', options, enough: ENOUGH_ENABLERS, reliance: 0}
    : undefined;
}

export const needOf = perCard(
  (card: Card) => themeNeeded(card) ?? targetsNeeded(card) ?? mechanicNeeded(card),
);

/** These are played for their combos, and do next to nothing without the other half. */
export const needsComboPartner = isNamed(
  "Demonic Consultation; Dramatic Reversal; Food Chain; Helm of Obedience; Laboratory Maniac; Leveler; Thassa's Oracle",
);

const isChangeling = (card: Card) => card.keywords.includes('Changeling');

function meets({kind, options, enough}: Need, card: Card): boolean {
  if (kind === 'mechanic') return options.some(([name = '']) => mechanicsFed(card).includes(name));
  const words = wordsOf(card);
  if (options.some(option => option.every(word => words.has(word)))) return true;
  if (kind === 'targets') return false;
  return (
    (enough === ENOUGH_OF_A_SUBTYPE && isChangeling(card)) ||
    options.some(([word = '']) => tokenWords(card).includes(word))
  );
}

/** Counts the deck's other cards that meet a card's need. A tutor cannot find a commander. */
export function supplyIn(lines: readonly DeckLine[]): (card: Card, need: Need) => number {
  const suppliers = new Map<string, DeckLine[]>();
  return (card, need) => {
    const meeting = ensure(suppliers, `${need.kind} ${need.options.join(';')}`, () =>
      lines.filter(
        line => (need.kind !== 'targets' || !line.isCommander) && meets(need, line.card),
      ),
    );
    let count = 0;
    for (const line of meeting) count += line.card === card ? line.qty - 1 : line.qty;
    return count;
  };
}
