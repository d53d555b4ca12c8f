import {cardFor} from '@deckbuilder/core/cards/cardCache';
import type {CardRef} from '@deckbuilder/core/cards/cardRef';
import {isMissingCard} from '@deckbuilder/core/cards/missingCards';
import {t} from 'i18next';
import {useServices} from '../../context/services';
import {useStoreValue} from '../../hooks/useStore';
import {Tag} from '../shared/Tag';

/** Flags a stored row that waits for its card, or whose card Scryfall does not have. */
export function LookupTag({row}: {row: CardRef}) {
  const {store} = useServices();
  const state = useStoreValue(() => {
    if (isMissingCard(store, row)) return 'notFound';
    if (cardFor(store, row)) return undefined;
    return row.scryfallId ? 'awaited' : 'unresolved';
  });
  if (!state) return null;
  return <Tag tone={state === 'awaited' ? undefined : 'danger'} label={t(`cards.${state}`)} />;
}
