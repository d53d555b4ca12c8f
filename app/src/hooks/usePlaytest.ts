import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {
  dealPlaytest,
  isDealtFrom,
  isUnderWay,
  movePlaytest,
  type Playtest,
  playtestSlot,
} from '@deckbuilder/core/decks/playtest';
import {useCallback, useEffect, useMemo} from 'react';
import {useRow, useSave, useSlot} from './useStore';

/**
 * The deck's playtest, which is saved after every move and dealt afresh when the deck has changed.
 * While another deck has a game under way, that is `rival`, and only `deal` discards it.
 */
export function usePlaytest(deck: Deck) {
  const save = useSave();
  const [stored] = useSlot(playtestSlot);
  const isCurrent = useMemo(() => stored !== null && isDealtFrom(stored, deck), [stored, deck]);
  const isOthers = stored !== null && stored.deckId !== deck.id && isUnderWay(stored);
  const rival = useRow('decks', isOthers ? stored.deckId : null);
  const deal = useCallback(() => save(tx => dealPlaytest(tx, deck, Math.random)), [save, deck]);
  useEffect(() => {
    if (!isCurrent && !rival) void deal();
  }, [isCurrent, rival, deal]);

  const play = (move: (test: Playtest) => Playtest) => save(tx => movePlaytest(tx, move));
  return {test: isCurrent ? stored : null, rival, deal, play};
}
