import type {Card} from '@deckbuilder/core/cards/card';
import {type Deck, type DeckLine, linesOf, type Section} from '@deckbuilder/core/deckRules/deck';
import {bracketRise} from '@deckbuilder/core/scoring/brackets/bracketRise';
import {ratingsOf} from '@deckbuilder/core/scoring/ratings/storedRatings';
import type {StoreReader} from '@deckbuilder/core/store/transaction';
import {t} from 'i18next';
import {useCallback} from 'react';
import {useConfirm} from '@/context/confirm';
import {useServices} from '@/context/services';
import {reasonLine} from '@/locale/powerText';

const linesIn = (reader: StoreReader, deck: Deck) =>
  linesOf(deck.cards, id => reader.get('cards', id));

/** Asks before an edit that would raise the bracket. `after` gives the deck as the edit leaves it. */
export function useRiseGuard() {
  const {store} = useServices();
  const confirm = useConfirm();
  return useCallback(
    async (deckId: string, after: (reader: StoreReader, deck: Deck) => DeckLine[]) => {
      const deck = store.get('decks', deckId);
      if (!deck) return true;
      const options = {intent: deck.intent, ratings: ratingsOf(store)};
      const rise = bracketRise(linesIn(store, deck), after(store, deck), options);
      if (!rise) return true;
      return confirm({
        title: t(`power.rise.${rise.measure}`, {from: rise.from, to: rise.to}),
        message: rise.reasons.map(reasonLine).join('\n'),
        confirmLabel: t('power.rise.confirm'),
      });
    },
    [store, confirm],
  );
}

/** `if (await allow(deckId, cards))` add them. It asks only when they would raise the bracket. */
export function useBracketGuard() {
  const allowRise = useRiseGuard();
  return useCallback(
    async (deckId: string, cards: readonly Card[], section: Section = 'main') => {
      const added = cards.map(card => ({card, qty: 1, isCommander: section === 'commander'}));
      return (
        section === 'maybe' ||
        allowRise(deckId, (reader, deck) => [...added, ...linesIn(reader, deck)])
      );
    },
    [allowRise],
  );
}
