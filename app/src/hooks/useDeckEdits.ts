import type {Card, Finish} from '@deckbuilder/core/cards/card';
import type {DeckCard, Section} from '@deckbuilder/core/deckRules/deck';
import {
  addToDeck,
  appointCommander,
  changePrinting,
  type CommanderSlot,
  linesWithCommander,
  moveToSection,
  swapInDeck,
  takeFromDeck,
} from '@deckbuilder/core/decks/edits';
import type {Transaction} from '@deckbuilder/core/store/transaction';
import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {useMemo, useRef} from 'react';
import {useBracketGuard, useRiseGuard} from './useBracketGuard';
import {useSave} from './useStore';

/** A deck's edits as a user makes them. One that would raise the bracket asks first. */
export function useDeckEdits(deckId: string) {
  const save = useSave();
  const allow = useBracketGuard();
  const allowRise = useRiseGuard();
  return useMemo(() => {
    const mayEnter = async (card: Card | undefined, section: Section) =>
      !card || allow(deckId, [card], section);
    const remove = (row: DeckCard) =>
      save(tx => takeFromDeck(tx, deckId, row), {
        done: t('decks.editor.removed', {name: row.name}),
        undoable: true,
      });
    return {
      remove,
      add: async (card: Card, section: Section) =>
        (await mayEnter(card, section)) &&
        save(tx => addToDeck(tx, deckId, [{card, qty: 1, section}])),
      addCopy: (row: DeckCard) => save(tx => addToDeck(tx, deckId, [{...row, card: row, qty: 1}])),
      takeCopy: (row: DeckCard) =>
        row.qty > 1 ? save(tx => takeFromDeck(tx, deckId, row, 1)) : remove(row),
      move: async (row: DeckCard, card: Card | undefined, section: Section) =>
        (await mayEnter(card, section)) && save(tx => moveToSection(tx, deckId, row, section)),
      swap: async (add: Card, cut: Card) => {
        const edit = (tx: Transaction) => swapInDeck(tx, deckId, {add, cut});
        const done = t('decks.advice.swapped', {add: add.name, cut: cut.name});
        return save(edit, {done, undoable: true});
      },
      reprint: (row: DeckCard, card: Card, finish: Finish) =>
        save(tx => changePrinting(tx, deckId, row, card, finish)),
      replace: async (row: DeckCard, card: Card) =>
        (await mayEnter(card, row.section)) &&
        save(tx => changePrinting(tx, deckId, row, card), {
          done: t('decks.card.replaced', {old: row.name, name: card.name}),
          undoable: true,
        }),
      appoint: async (card: Card, slot: CommanderSlot) =>
        (await allowRise(deckId, (reader, deck) => linesWithCommander(reader, deck, card, slot))) &&
        save(tx => appointCommander(tx, deckId, card, slot)),
    };
  }, [deckId, save, allow, allowRise]);
}

export type DeckEdits = ReturnType<typeof useDeckEdits>;

/** For a page that picks one card: makes the edit once, and goes back if it was saved. */
export function useChoice(edit: (card: Card) => Promise<unknown>) {
  const navigation = useNavigation();
  const isChoosing = useRef(false);
  return async (card: Card) => {
    if (isChoosing.current) return;
    isChoosing.current = true;
    if (await edit(card)) navigation.goBack();
    else isChoosing.current = false;
  };
}
