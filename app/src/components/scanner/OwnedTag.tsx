import {frontName} from '@deckbuilder/core/cards/names';
import {ownedByName} from '@deckbuilder/core/decks/ownership';
import {sumBy} from 'es-toolkit/math';
import {useTranslation} from 'react-i18next';
import {Tag} from '@/components/shared/Tag';
import {useStacks} from '@/hooks/useStore';

/** Whether the collection has this card already, in any printing. */
export function OwnedTag({name}: {name: string}) {
  const {t} = useTranslation();
  const owned = ownedByName(useStacks()).get(frontName(name)) ?? [];
  const count = sumBy(owned, stack => stack.quantity);
  return count > 0 ? (
    <Tag tone="money" label={t('scanner.owned', {count})} />
  ) : (
    <Tag tone="accent" label={t('scanner.new')} />
  );
}
