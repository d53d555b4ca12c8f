import type {Card} from '@deckbuilder/core/cards/card';
import {cardFor} from '@deckbuilder/core/cards/cardCache';
import type {CardRef} from '@deckbuilder/core/cards/cardRef';
import {isMissingCard} from '@deckbuilder/core/cards/missingCards';
import {t} from 'i18next';
import {Tag} from '@/components/shared/Tag';
import {useServices} from '@/context/services';
import {useStoreValue} from '@/hooks/useStore';

/** Draws nothing for any other card. */
export function GameChangerBadge({card}: {card: Card | undefined}) {
  return card?.gameChanger ? <Tag tone="warning" label={t('cards.gameChanger')} /> : null;
}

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
