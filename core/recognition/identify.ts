import {sum} from 'es-toolkit/math';
import {type Card, isBasicLand} from '../cards/card';
import type {CardSource, LookupOptions} from '../cards/cardSource';
import {nameKey} from '../cards/names';
import {similarityOf} from './nameIndex';
import {type CopyTraits, copyTraitsOf} from './copyTraits';
import {printingFits, printOn, rarityLetterOf, THE_LIST} from './printingFit';
import {isOddity, printingOdds, type ScanContext} from './printingOdds';
import {CERTAIN, type Reading} from './reading';
import {type Match, withTwins} from './twins';

export interface IdentifyOptions extends LookupOptions, ScanContext {}

export type Identification = Match & CopyTraits;

const ALTERNATIVES = 5;
const SURE_SHARE = 0.95;
/** Below this fit, what was read contradicts the printing. */
const LEAST_SURE_FIT = 0.015;
const LIKELY_CODES = 0.5;
const LIKELY_NAME = 0.3;
/** A real card is preferred to an oddity whose name fits up to this many times better. */
const ODDITY_HANDICAP = 100;
/** No set has more tokens. */
const HIGHEST_TOKEN_NUMBER = 60;

const hasLikelyName = ({names}: Reading) => (names[0]?.confidence ?? 0) >= LIKELY_NAME;

/** Titles are set in mixed case. Capitals are mostly a masthead or a logo, which may spell a name. */
const isInCapitals = (title: string) => title === title.toUpperCase();

/** From 0 to 1: how well the title that was read agrees with a card. */
function titleAgreement(reading: Reading, card: Card): number {
  if (reading.names.slice(0, reading.nameSure ? 1 : undefined).some(({name}) => name === card.name))
    return 1;
  const read = nameKey(reading.title);
  const keys = [...card.faces.map(face => face.name), ...(card.otherNames ?? [])].map(nameKey);
  // A title that is partly hidden can spell a shorter name exactly.
  return Math.max(
    ...keys.map(key => (read.length >= 4 && key.includes(read) ? 1 : similarityOf(key, read))),
  );
}

/** The likeliest collector lines. Without a sure name to search by, more are worth asking for. */
function codesOf({setCodes, numbers, nameSure}: Reading) {
  const codes = setCodes
    .flatMap(set =>
      numbers.map(number => ({set, number, confidence: set.confidence * number.confidence})),
    )
    .sort((a, b) => b.confidence - a.confidence);
  return codes
    .filter(code => code.confidence > codes[0]!.confidence / 30)
    .slice(0, nameSure ? 1 : 3);
}

async function byCodes(
  reading: Reading,
  source: CardSource,
  options: IdentifyOptions,
): Promise<Match | null> {
  const isForeign = reading.language !== undefined && reading.language !== 'en';
  let unvouched = null;
  for (const {set, number, confidence} of codesOf(reading)) {
    const card = await source.byNumber(set.text, number.text, options);
    if (!card) continue;
    if (titleAgreement(reading, card) >= (reading.nameSure ? 0.8 : 0.55)) {
      // Basic lands have neighbouring numbers, so their name does not vouch for the last digit.
      const sure = number.confidence >= (isBasicLand(card) ? CERTAIN : LIKELY_CODES);
      return {card, alternatives: [], nameSure: true, sure};
    }
    // With no title to go by, the rarity letter is the only check on the number.
    const isRarityOff = reading.rarity && ![rarityLetterOf(card), 'P'].includes(reading.rarity);
    const sure = isForeign && confidence >= CERTAIN && !isRarityOff;
    if (confidence >= (isForeign || !hasLikelyName(reading) ? LIKELY_CODES : 0.9))
      unvouched ??= {card, alternatives: [], nameSure: sure, sure};
    if (unvouched && isForeign) break;
  }
  const token = reading.rarity === undefined ? await tokenOf(reading, source, options) : null;
  if (token?.nameSure) return token;
  if (!unvouched || (!isForeign && reading.nameSure && !isInCapitals(reading.title))) return null;
  return token
    ? {...unvouched, alternatives: [token.card], nameSure: false, sure: false}
    : unvouched;
}

/** A token prints the code of the set that it came with; Scryfall puts a "t" before it. */
async function tokenOf(
  reading: Reading,
  source: CardSource,
  options: IdentifyOptions,
): Promise<Match | null> {
  const [code] = codesOf(reading);
  if (!code || Number(code.number.text) > HIGHEST_TOKEN_NUMBER) return null;
  const card = await source.byNumber(`t${code.set.text}`, code.number.text, options);
  if (!card) return null;
  const nameSure = titleAgreement(reading, card) >= 0.8;
  // Tokens of one name have neighbouring numbers.
  return {
    card,
    alternatives: [],
    nameSure,
    sure: nameSure && reading.rarity === 'T' && code.confidence >= CERTAIN,
  };
}

/** The printings of the likeliest name. The playtest card "Waste Land" yields to Wasteland. */
async function printingsNamed({names}: Reading, source: CardSource, options: IdentifyOptions) {
  const [best, rival] = names;
  const printings = await source.printings(best!.name, options);
  const isClose = rival && rival.confidence * ODDITY_HANDICAP >= best!.confidence;
  if (!isClose || !printings.every(isOddity)) return printings;
  const real = await source.printings(rival.name, options);
  return real.every(isOddity) ? printings : real;
}

async function byName(
  reading: Reading,
  source: CardSource,
  options: IdentifyOptions,
): Promise<Match | null> {
  if (!hasLikelyName(reading)) return null;
  const printings = await printingsNamed(reading, source, options);
  const fits = printingFits(reading, printings, options.setLock);
  const ranked = printings
    .map((card, at) => ({card, fit: fits[at]!, odds: fits[at]! * printingOdds(card, options)}))
    .sort((a, b) => b.odds - a.odds);
  const [best, ...others] = ranked;
  if (!best) return null;
  const print = printOn(best.card);
  const twins = others
    .map(({card}) => card)
    .filter(
      card => printOn(card).setCode === print.setCode && printOn(card).number === print.number,
    );
  const mayBeTwin = twins.some(card =>
    card.setCode === THE_LIST ? reading.listMark !== false : reading.foilMark,
  );
  const nameSure =
    (reading.nameSure && nameKey(best.card.name) === nameKey(reading.names[0]!.name)) ||
    (reading.numbers[0]?.text === print.number && print.number.length > 1);
  return {
    card: best.card,
    alternatives: others.slice(0, ALTERNATIVES).map(({card}) => card),
    nameSure,
    sure:
      nameSure &&
      (!mayBeTwin || best.card.setCode === options.setLock) &&
      best.fit >= Math.max(LEAST_SURE_FIT, SURE_SHARE * sum(fits)),
  };
}

async function bestMatch(reading: Reading, source: CardSource, options: IdentifyOptions) {
  if (reading.rarity === 'T') {
    const token = await tokenOf(reading, source, options);
    if (token && (token.nameSure || !reading.nameSure || isInCapitals(reading.title))) return token;
    // The T may be a misreading, but only a card's own name can outweigh it.
    const named = await byName(reading, source, options);
    return named && {...named, sure: false};
  }
  const found = await byCodes(reading, source, options);
  return found ? withTwins(found, reading, source, options) : byName(reading, source, options);
}

/**
 * The printing that a reading shows, or null. Rejects only when the source cannot be asked.
 * A legible card costs one lookup by number; only the others need a search by name.
 */
export async function identify(
  reading: Reading,
  source: CardSource,
  options: IdentifyOptions = {},
): Promise<Identification | null> {
  const match = await bestMatch(reading, source, options);
  return match && {...match, ...copyTraitsOf(reading, match.card)};
}
