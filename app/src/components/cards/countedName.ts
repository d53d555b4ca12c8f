import {type CardRef, nameOf} from '@deckbuilder/core/cards/cardRef';

/** "3 × Forest", or the name alone for one copy. */
export const countedName = (card: CardRef, count: number) =>
  count > 1 ? `${count} × ${nameOf(card)}` : nameOf(card);
