import {uniqBy} from 'es-toolkit/array';
import {memoize} from 'es-toolkit/function';
import {nameKey} from '../../cards/names';
import type {NameIndex} from '../nameIndex';
import type {NameGuess} from '../reading';
import {spellingCosts, type Strip} from '../strip';

/** Fewer letters than this begin too many names to choose by the list of all cards. */
const LEAST_LETTERS = 8;
const LEAST_EXPECTED_LETTERS = 5;
const MOST_COST_PER_LETTER = 0.45;
/** Names within this cost of the best fit the visible letters equally well. */
const TIE_COST = 3;
const NEAR_SPELLINGS = 12;
const MOST_BEGINNINGS = 60;

/** The names that a title may be the beginning of, best first. */
export interface Beginning {
  names: Omit<NameGuess, 'confidence'>[];
  letters: number;
}

export function beginningOf(strip: Strip, indexes: NameIndex[]): Beginning | undefined {
  const key = nameKey(strip.text.replace(/^[^A-Za-z]+|[^A-Za-z]+$/g, ''));
  if (key.length < LEAST_EXPECTED_LETTERS) return undefined;
  // The last letter is often half covered, and the covering card's edge may be read as one more.
  const matchesIn = (index: NameIndex) => [
    ...index.nearest(key, NEAR_SPELLINGS),
    ...[0, 1, 2]
      .flatMap(dropped => index.startingWith(key.slice(0, key.length - dropped)))
      .slice(0, MOST_BEGINNINGS),
  ];
  const candidates = uniqBy(indexes.flatMap(matchesIn), match => match.key);
  const costOf = memoize(spellingCosts(strip));
  const fits = candidates
    .map(match => ({
      ...match,
      cost: Math.min(...[-1, 0, 1].map(more => costOf(match.key.slice(0, key.length + more)))),
    }))
    .sort((a, b) => a.cost - b.cost);
  const least = fits[0]?.cost ?? Infinity;
  if (least > MOST_COST_PER_LETTER * key.length) return undefined;
  return {
    names: uniqBy(
      fits.filter(fit => fit.cost < least + TIE_COST),
      fit => fit.name,
    ).map(({name, face}) => ({name, text: face})),
    letters: key.length,
  };
}

const COMPLETED_CONFIDENCE = 0.7;

/**
 * The one name that a cut title must be, if there is one. Each list of hints in turn may choose
 * among the names that fit the visible letters. It never adds a name that does not fit them.
 */
export function completed(
  {names, letters}: Beginning,
  hints: ReadonlySet<string>[],
): NameGuess | undefined {
  const choices = hints.map(hint => names.filter(({name}) => hint.has(name)));
  if (letters >= LEAST_LETTERS) choices.push(names);
  const [only, rival] = choices.find(choice => choice.length > 0) ?? [];
  return only && !rival ? {...only, confidence: COMPLETED_CONFIDENCE} : undefined;
}
