import {stackKey} from '@deckbuilder/core/collection/entry';
import type {Stack} from '@deckbuilder/core/collection/stack';
import {type Portion, pullCopies, putBack, takeApart} from '@deckbuilder/core/decks/building';
import {requireDeck} from '@deckbuilder/core/decks/edits';
import {copiesIn, type PullList, pullListOf} from '@deckbuilder/core/decks/pullList';
import type {Transaction} from '@deckbuilder/core/store/transaction';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/context/services';
import {useSave} from './useStore';

/** The actions of a deck's pull list. */
export function usePulling(deckId: string) {
  const {t} = useTranslation();
  const {stacks} = useServices();
  const save = useSave();
  const cardsText = (count: number) => t('cards.count', {count});

  /** The list is worked out again as the change is saved, so that a repeated tap moves nothing more. */
  const move = (part: Exclude<keyof PullList, 'notOwned'>, only?: Stack) => (tx: Transaction) => {
    const deck = requireDeck(tx, deckId);
    const isChosen = ({stack}: Portion) => !only || stackKey(stack) === stackKey(only);
    const portions = pullListOf(tx, stacks.all(), deck)[part].filter(isChosen);
    if (part === 'inDeck' || part === 'toPutBack') putBack(tx, portions);
    else pullCopies(tx, deck, portions);
    return copiesIn(portions);
  };

  return {
    tick: (stack: Stack) => save(move('toPull', stack)),
    untick: (stack: Stack) => save(move('inDeck', stack)),
    pullAll: () =>
      save(move('toPull'), {
        done: count => t('building.pullList.pulled', {cards: cardsText(count)}),
        undoable: true,
      }),
    putBack: (stack: Stack) =>
      save(move('toPutBack', stack), {
        done: count => t('building.pullList.returned', {cards: cardsText(count)}),
        undoable: true,
      }),
    take: (stack: Stack, deck?: string) =>
      save(move('inOtherDecks', stack), {
        done: t('building.pullList.taken', {name: stack.name, deck}),
        undoable: true,
      }),
    takeApart: () =>
      save(tx => takeApart(tx, deckId), {done: t('building.pullList.takenApart'), undoable: true}),
  };
}
