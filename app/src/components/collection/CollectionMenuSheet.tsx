import {type Holding, tallyOf} from '@deckbuilder/core/collection/holdings';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@/components/shared/ListRow';
import {Sheet} from '@/components/shared/Sheet';

interface Props {
  /** Given while a search or filter hides some of the collection. */
  shown?: readonly Holding[];
  onSelect(): void;
  onClose(): void;
}

export function CollectionMenuSheet({shown, onSelect, onClose}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const stackIds = shown?.map(({stack}) => stack.id);
  const count = tallyOf(shown ?? []).cards;
  const items = [
    ['checkbox-multiple-marked-outline', 'collection.select.start', onSelect],
    ['archive-outline', 'collection.locations.title', () => navigation.navigate('Locations')],
    ['book-open-page-variant-outline', 'collection.sets.title', () => navigation.navigate('Sets')],
    ['chart-line', 'value.title', () => navigation.navigate('Value')],
    ['cash-multiple', 'value.lookup', () => navigation.navigate('Lookup')],
    ['heart-outline', 'wishlist.title', () => navigation.navigate('Wishlist')],
    ['crown-outline', 'collection.valuable.title', () => navigation.navigate('Valuable')],
    ['history', 'collection.history.title', () => navigation.navigate('History')],
    ['tray-arrow-down', 'collection.importFile', () => navigation.navigate('Import', {})],
    [
      'tray-arrow-up',
      shown ? 'browsing.exportShown' : 'collection.export',
      () => navigation.navigate('Export', {stackIds}),
    ],
  ] as const;
  return (
    <Sheet flush title={t('common.tabs.Collection')} onClose={onClose}>
      {items.map(([icon, title, act]) => (
        <ListRow
          key={title}
          icon={icon}
          title={t(title, {count})}
          onPress={() => {
            onClose();
            act();
          }}
        />
      ))}
    </Sheet>
  );
}
