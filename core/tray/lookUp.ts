import type {Card} from '../cards/card';
import type {CardFinder, CardSource} from '../cards/cardSource';
import {copyTraitsOf} from '../recognition/copyTraits';
import {type Identification, identify, type IdentifyOptions} from '../recognition/identify';
import type {Reading} from '../recognition/reading';
import {ensure} from '../shared/collections';

export type ScanSource = CardSource & Pick<CardFinder, 'fuzzy' | 'search'>;

const SHORTEST_TITLE = 3;
const MAX_MATCHES = 20;
/** A name with this share of the best one's confidence is worth offering beside it. */
const RIVAL_SHARE = 0.25;

/** Words of letters and digits only, so that nothing read from a picture is search syntax. */
const plainWords = (title: string) => title.match(/[\p{L}\p{N}']+/gu) ?? [];

/**
 * The printing that a reading shows. A title that the saved list of names does not know, as
 * with a card newer than that list, goes to the fuzzy lookup. Rejects only when offline or refused.
 */
export async function lookUpReading(
  reading: Reading,
  source: ScanSource,
  options: IdentifyOptions,
): Promise<Identification | null> {
  const known = await identify(reading, source, options);
  const words = plainWords(reading.title);
  if (known || words.join('').length < SHORTEST_TITLE) return known;

  const answer = await source.fuzzy(words.join(' '), options);
  if (answer.kind === 'none') return null;
  if (answer.kind === 'found') {
    const names = [{name: answer.card.name, text: reading.title, confidence: 0.5}];
    return identify({...reading, names, nameSure: false}, source, options);
  }
  const {cards} = await source.search(words.map(word => `"${word}"`).join(' '), 1, options);
  const [card, ...alternatives] = cards.slice(0, MAX_MATCHES);
  return card
    ? {card, alternatives, nameSure: false, sure: false, ...copyTraitsOf(reading, card)}
    : null;
}

export interface Match {
  name: string;
  card?: Card;
}

/** The different cards that a reading could be, likeliest first. */
export function matchesOf(reading: Reading, found: Identification | null | undefined): Match[] {
  const matches = new Map<string, Match>();
  for (const card of found ? [found.card, ...found.alternatives] : []) {
    ensure(matches, card.name, () => ({name: card.name, card}));
  }
  const [best] = reading.names;
  for (const {name, confidence} of reading.names) {
    if (best && confidence >= RIVAL_SHARE * best.confidence) ensure(matches, name, () => ({name}));
  }
  return [...matches.values()];
}
