import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {
  dealPlaytest,
  isDealtFrom,
  movePlaytest,
  type Playtest,
  playtestSlot,
} from '@deckbuilder/core/decks/playtest';
import {useCallback, useEffect, useMemo} from 'react';
import {useSave, useSlot} from './useStore';

/** The deck's playtest, which is saved after every move and dealt afresh when the deck has changed. */
export function usePlaytest(deck: Deck) {
  const save = useSave();
  const [stored] = useSlot(playtestSlot);
  const isCurrent = useMemo(() => stored !== null && isDealtFrom(stored, deck), [stored, deck]);
  const deal = useCallback(() => save(tx => dealPlaytest(tx, deck, Math.random)), [save, deck]);
  useEffect(() => {
    if (!isCurrent) void deal();
  }, [isCurrent, deal]);

  const play = (move: (test: Playtest) => Playtest) => save(tx => movePlaytest(tx, move));
  return {test: isCurrent ? stored : null, deal, play};
}
