import {type Card, isBasicLand} from '../cards/card';
import type {CardSource, LookupOptions} from '../cards/cardSource';
import {nameKey} from '../cards/names';
import {sumOf} from '../shared/collections';
import {LEGIBLE} from './combine';
import {similarityOf} from './nameIndex';
import {printingFit, printOn, THE_LIST} from './printingFit';
import type {Reading} from './reading';

export interface IdentifyOptions extends LookupOptions {
  /** Settles cards that print no set code. A legible code of another set wins over it. */
  setLock?: string;
}

export interface Identification {
  card: Card;
  /** Other printings or cards that fit, likeliest first. Not every printing of the card. */
  alternatives: Card[];
  nameSure: boolean;
  /** Name and printing are both certain, so hands-free mode may accept the card unasked. */
  sure: boolean;
}

const ALTERNATIVES = 5;
const SURE_SHARE = 0.95;
const CERTAIN = 0.97;

function showsTitleOf(reading: Reading, card: Card): boolean {
  if (reading.names[0]?.name === card.name) return true;
  if (!reading.nameSure && reading.names.some(({name}) => name === card.name)) return true;
  const read = nameKey(reading.title);
  return [...card.faces.map(face => face.name), ...(card.otherNames ?? [])].map(nameKey).some(
    // A title that is partly hidden can spell a shorter name exactly.
    key =>
      (read.length >= 4 && key.includes(read)) ||
      similarityOf(key, read) >= (reading.nameSure ? 0.8 : 0.55),
  );
}

/** The List reprints a card with its first collector line, so text cannot tell the two apart. */
async function withListTwin(found: Identification, source: CardSource, options: IdentifyOptions) {
  const {setCode, collectorNumber} = found.card;
  if (setCode === options.setLock) return found;
  const twin = await source.byNumber(
    THE_LIST,
    `${setCode.toUpperCase()}-${collectorNumber}`,
    options,
  );
  if (!twin) return found;
  return options.setLock === THE_LIST
    ? {...found, card: twin, alternatives: [found.card]}
    : {...found, alternatives: [twin], sure: false};
}

async function byName(
  reading: Reading,
  name: string,
  source: CardSource,
  options: IdentifyOptions,
) {
  const ranked = (await source.printings(name, options))
    .map(card => ({card, fit: printingFit(reading, card, options.setLock)}))
    .sort((a, b) => b.fit - a.fit);
  const [best, ...others] = ranked;
  if (!best) return null;
  const print = printOn(best.card);
  const hasTwin =
    best.card.setCode !== options.setLock &&
    others.some(({card}) => {
      const other = printOn(card);
      return (
        card.setCode === THE_LIST &&
        other.setCode === print.setCode &&
        other.number === print.number
      );
    });
  const nameSure =
    reading.nameSure || (reading.numbers[0]?.text === print.number && print.number.length > 1);
  const share = best.fit / sumOf(ranked, ({fit}) => fit);
  return {
    card: best.card,
    alternatives: others.slice(0, ALTERNATIVES).map(({card}) => card),
    nameSure,
    sure: nameSure && !hasTwin && share >= SURE_SHARE && best.fit > 0.005,
  };
}

/**
 * The printing that a reading shows, or null. Rejects only when the source cannot be asked.
 * A legible collector line costs two lookups by number; only other cards need a search.
 */
export async function identify(
  reading: Reading,
  source: CardSource,
  options: IdentifyOptions = {},
): Promise<Identification | null> {
  const [name] = reading.names;
  const [set] = reading.setCodes;
  const [number] = reading.numbers;
  const numbered = set && number ? await source.byNumber(set.text, number.text, options) : null;
  if (set && number && numbered) {
    const found = {card: numbered, alternatives: [], nameSure: true, sure: true};
    if (showsTitleOf(reading, numbered)) {
      // Basic lands have neighbouring numbers, so their name does not vouch for the last digit.
      const sure = !isBasicLand(numbered) || number.confidence >= LEGIBLE;
      return withListTwin({...found, sure}, source, options);
    }
    const isForeign = reading.language !== undefined && reading.language !== 'en';
    if (isForeign || !name || name.confidence < 0.5) {
      const sure = isForeign && Math.min(set.confidence, number.confidence) >= CERTAIN;
      return withListTwin({...found, nameSure: sure, sure}, source, options);
    }
  }
  return name && name.confidence >= 0.3 ? byName(reading, name.name, source, options) : null;
}
