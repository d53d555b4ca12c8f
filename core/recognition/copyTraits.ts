import type {Card, Finish} from '../cards/card';
import {nearestFinish} from '../cards/money';
import type {Reading} from './reading';

/** What differs between copies of one printing. */
export interface CopyTraits {
  finish: Finish;
  /** The star or dot was legible, or the printing exists in one finish. Otherwise it is a guess. */
  finishKnown: boolean;
  /** Scryfall's code. */
  language: string;
}

/** The finish and language of the copy that was read, given its printing if that is known. */
export function copyTraitsOf({foilMark, nameSure, language}: Reading, card?: Card): CopyTraits {
  const printed = foilMark ? 'foil' : 'plain';
  return {
    finish: card ? nearestFinish(card, printed) : printed,
    finishKnown: foilMark !== undefined || card?.finishes.length === 1,
    // An English title outweighs two small letters of the collector line.
    language: (nameSure ? undefined : language) ?? card?.language ?? 'en',
  };
}
