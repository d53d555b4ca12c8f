import type {CardFinder, CardSource} from '../cards/cardSource';
import {type Identification, identify, type IdentifyOptions} from '../recognition/identify';
import type {Reading} from '../recognition/reading';

export type ScanSource = CardSource & CardFinder;

const SHORTEST_TITLE = 3;
const MAX_MATCHES = 20;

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
  return card ? {card, alternatives, nameSure: false, sure: false} : null;
}
