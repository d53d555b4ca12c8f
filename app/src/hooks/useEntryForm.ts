import type {Card} from '@deckbuilder/core/cards/card';
import {refOf} from '@deckbuilder/core/cards/cardRef';
import {quantitySchema, type Traits} from '@deckbuilder/core/collection/entry';
import {type Stack, stackKey} from '@deckbuilder/core/collection/stack';
import {omit} from 'es-toolkit/object';
import {useState} from 'react';
import {useRow} from './useStore';

type Changes = Partial<Traits & {quantityText: string; card: Card}>;

/** Holds only what the user has changed, so that anything else that syncs in meanwhile is kept. */
export function useEntryForm(stack: Stack) {
  const [changes, setChanges] = useState<Changes>({});
  const [shownQuantity, setShownQuantity] = useState(stack.quantity);
  if (shownQuantity !== stack.quantity) {
    // A number that was changed and changed back must not undo a move or a sync that follows.
    setShownQuantity(stack.quantity);
    if (Number(changes.quantityText) === shownQuantity) setChanges(omit(changes, ['quantityText']));
  }
  const storedCard = useRow('cards', stack.scryfallId);
  const card = changes.card ?? storedCard;
  const values = {
    ...stack,
    quantityText: String(stack.quantity),
    ...changes,
    ...refOf(changes.card ?? stack),
  };
  const quantity = quantitySchema.safeParse(Number(values.quantityText)).data;
  return {
    values,
    card,
    /** Undefined while the text is not a valid quantity. */
    quantity,
    /** The quantity, if the user has typed or stepped it. Otherwise saving is no recount. */
    recount: changes.quantityText === undefined ? undefined : quantity,
    isChanged: quantity !== stack.quantity || stackKey(values) !== stackKey(stack),
    change: (more: Changes) => setChanges(old => ({...old, ...more})),
  };
}

export type EntryForm = ReturnType<typeof useEntryForm>;
