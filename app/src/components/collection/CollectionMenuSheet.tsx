import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@/components/shared/ListRow';
import {Sheet} from '@/components/shared/Sheet';

export function CollectionMenuSheet({onSelect, onClose}: {onSelect(): void; onClose(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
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
    ['tray-arrow-up', 'collection.export', () => navigation.navigate('Export', {})],
  ] as const;
  return (
    <Sheet flush title={t('common.tabs.Collection')} onClose={onClose}>
      {items.map(([icon, title, act]) => (
        <ListRow
          key={title}
          icon={icon}
          title={t(title)}
          onPress={() => {
            onClose();
            act();
          }}
        />
      ))}
    </Sheet>
  );
}
