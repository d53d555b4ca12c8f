import {sumBy} from 'es-toolkit/math';
import {type Card, isBasicLand} from '../cards/card';
import type {CardSource, LookupOptions} from '../cards/cardSource';
import {nameKey} from '../cards/names';
import {similarityOf} from './nameIndex';
import {type CopyTraits, copyTraitsOf} from './copyTraits';
import {contextOdds, printingFit, printOn, type ScanContext, THE_LIST} from './printingFit';
import type {Reading} from './reading';

export interface IdentifyOptions extends LookupOptions, ScanContext {}

interface Match {
  card: Card;
  /** Other printings or cards that fit, likeliest first. Not every printing of the card. */
  alternatives: Card[];
  nameSure: boolean;
  /** Name and printing are both certain, so hands-free mode may accept the card unasked. */
  sure: boolean;
}

export type Identification = Match & CopyTraits;

const ALTERNATIVES = 5;
const SURE_SHARE = 0.95;
/** Below this fit, what was read contradicts the printing. */
const LEAST_SURE_FIT = 0.015;
/** What a set code and number need where no title vouches for them. */
const CERTAIN = 0.93;
const LIKELY_CODES = 0.5;
const LIKELY_NAME = 0.3;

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
    const sure = isForeign && confidence >= CERTAIN;
    if (confidence >= (isForeign || !hasLikelyName(reading) ? LIKELY_CODES : 0.9))
      unvouched ??= {card, alternatives: [], nameSure: sure, sure};
    if (unvouched && isForeign) break;
  }
  const token = await tokenOf(reading, source, options);
  const isNameWeak = isForeign || !reading.nameSure || isInCapitals(reading.title);
  return token ?? (isNameWeak ? unvouched : null);
}

/** A token prints the code of the set that it came with; Scryfall puts a "t" before it. */
async function tokenOf(reading: Reading, source: CardSource, options: IdentifyOptions) {
  const [code] = codesOf(reading);
  if (!code || reading.nameSure) return null;
  const card = await source.byNumber(`t${code.set.text}`, code.number.text, options);
  return card && titleAgreement(reading, card) >= 0.8
    ? {card, alternatives: [], nameSure: true, sure: false}
    : null;
}

/**
 * The List reprints a card with its first collector line, so text cannot tell the two apart.
 * Only a set lock, or a plain view of the border without The List's symbol, settles it.
 */
async function withListTwin(
  found: Match,
  {listMark}: Reading,
  source: CardSource,
  options: IdentifyOptions,
) {
  const {setCode, collectorNumber} = found.card;
  const isLocked = options.setLock === THE_LIST;
  if (listMark === false || (setCode === options.setLock && !listMark)) return found;
  const twin = await source.byNumber(
    THE_LIST,
    `${setCode.toUpperCase()}-${collectorNumber}`,
    options,
  );
  if (!twin) return listMark ? {...found, sure: false} : found;
  const [card, other] = listMark || isLocked ? [twin, found.card] : [found.card, twin];
  return {...found, card, alternatives: [other], sure: found.sure && isLocked};
}

/** Among printings that fit equally, the cheapest is the one that most people hold. */
const priceOf = ({prices}: Card) => prices.usd.plain ?? prices.eur.plain ?? Number.MAX_SAFE_INTEGER;

async function byName(reading: Reading, source: CardSource, options: IdentifyOptions) {
  const [name] = reading.names;
  if (!name || !hasLikelyName(reading)) return null;
  const ranked = (await source.printings(name.name, options))
    .map(card => ({card, fit: printingFit(reading, card, options.setLock)}))
    .sort(
      (a, b) =>
        b.fit * contextOdds(b.card, options) - a.fit * contextOdds(a.card, options) ||
        priceOf(a.card) - priceOf(b.card),
    );
  const [best, ...others] = ranked;
  if (!best) return null;
  const print = printOn(best.card);
  const isTwin = (card: Card) =>
    card.setCode === THE_LIST &&
    printOn(card).setCode === print.setCode &&
    printOn(card).number === print.number;
  const mayBeList = reading.listMark !== false && ranked.some(({card}) => isTwin(card));
  const nameSure =
    reading.nameSure || (reading.numbers[0]?.text === print.number && print.number.length > 1);
  return {
    card: best.card,
    alternatives: others.slice(0, ALTERNATIVES).map(({card}) => card),
    nameSure,
    sure:
      nameSure &&
      (!mayBeList || best.card.setCode === options.setLock) &&
      best.fit >= Math.max(LEAST_SURE_FIT, SURE_SHARE * sumBy(ranked, ({fit}) => fit)),
  };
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
  const found = await byCodes(reading, source, options);
  const match = await (found
    ? withListTwin(found, reading, source, options)
    : byName(reading, source, options));
  return match && {...match, ...copyTraitsOf(reading, match.card)};
}
