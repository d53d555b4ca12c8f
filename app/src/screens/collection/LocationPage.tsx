import {placeKey} from '@deckbuilder/core/collection/entry';
import {deckHolding} from '@deckbuilder/core/collection/place';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {HoldingBrowser} from '@/components/collection/HoldingBrowser';
import {IconButton} from '@/components/shared/IconButton';
import {useServices} from '@/context/services';
import {useHeader} from '@/hooks/useHeader';
import {useHoldings} from '@/hooks/useHoldings';
import {useSelection} from '@/hooks/useSelection';
import type {PageProps} from '@/navigation/pages';

/** The cards in one location, less those that are in a built deck. */
export function LocationPage({route}: PageProps<'Location'>) {
  const {location} = route.params;
  const {t} = useTranslation();
  const {store} = useServices();
  const all = useHoldings();
  const holdings = useMemo(
    () =>
      all.filter(
        ({stack}) => placeKey(stack.location) === placeKey(location) && !deckHolding(store, stack),
      ),
    [all, location, store],
  );
  const selection = useSelection();
  const {add} = selection;
  const buttons = useMemo(
    () => (
      <IconButton
        icon="checkbox-multiple-marked-outline"
        label={t('collection.select.start')}
        onPress={() => add([])}
      />
    ),
    [add, t],
  );
  useHeader({title: location || t('collection.noLocation'), buttons});
  return <HoldingBrowser holdings={holdings} selection={selection} />;
}
