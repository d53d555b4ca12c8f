import type {Card} from '../cards/card';
import type {CardSource, LookupOptions} from '../cards/cardSource';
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

/** The printing that a reading shows, or null. Rejects only when the source cannot be asked. */
export async function identify(
  reading: Reading,
  source: CardSource,
  options: IdentifyOptions = {},
): Promise<Identification | null> {
  const name = reading.names[0]?.name;
  const [card, ...alternatives] = name ? await source.printings(name, options) : [];
  return card ? {card, alternatives, nameSure: reading.nameSure, sure: false} : null;
}
