import type {Card} from '@deckbuilder/core/cards/card';
import {linesOf, type Section} from '@deckbuilder/core/deckRules/deck';
import {bracketRise} from '@deckbuilder/core/scoring/brackets/bracketRise';
import {ratingsOf} from '@deckbuilder/core/scoring/ratings/storedRatings';
import {t} from 'i18next';
import {useCallback} from 'react';
import {useConfirm} from '@/context/confirm';
import {useServices} from '@/context/services';
import {reasonLine} from '@/locale/powerText';

/** `if (await allow(deckId, cards))` add them. It asks only when they would raise the bracket. */
export function useBracketGuard() {
  const {store} = useServices();
  const confirm = useConfirm();
  return useCallback(
    async (deckId: string, cards: readonly Card[], section: Section = 'main') => {
      const deck = store.get('decks', deckId);
      if (!deck || section === 'maybe') return true;
      const lines = linesOf(deck.cards, id => store.get('cards', id));
      const added = cards.map(card => ({card, qty: 1, isCommander: section === 'commander'}));
      const options = {intent: deck.intent, ratings: ratingsOf(store)};
      const rise = bracketRise(lines, [...lines, ...added], options);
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
