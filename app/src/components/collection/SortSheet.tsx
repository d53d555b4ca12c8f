import {type Order, SORT_KEYS} from '@deckbuilder/core/collection/order';
import {t} from 'i18next';
import {Glyph} from '@/components/shared/Glyph';
import {ListRow} from '@/components/shared/ListRow';
import {Sheet} from '@/components/shared/Sheet';
import type {Browsing} from '@/hooks/useBrowsing';

const ICONS = {
  name: 'alphabetical-variant',
  price: 'cash',
  added: 'calendar-outline',
  set: 'book-open-page-variant-outline',
  manaValue: 'numeric-3-circle-outline',
  gain: 'trending-up',
} as const;

function directionText({key, descending}: Order) {
  const direction = descending ? 'descending' : 'ascending';
  if (key === 'added') return t(`browsing.sort.directions.added.${direction}`);
  if (key === 'name' || key === 'set') return t(`browsing.sort.directions.name.${direction}`);
  return t(`browsing.sort.${direction}`);
}

export function SortSheet({browsing, onClose}: {browsing: Browsing; onClose(): void}) {
  const {order, isGrid} = browsing;
  const closing = (act: () => unknown) => () => {
    onClose();
    act();
  };
  return (
    <Sheet flush title={t('browsing.sort.title')} onClose={onClose}>
      {SORT_KEYS.map(key => (
        <ListRow
          key={key}
          icon={ICONS[key]}
          title={t(`browsing.sort.keys.${key}`)}
          trailing={false}
          {...(key === order.key && {
            tone: 'accent',
            subtitle: t('browsing.sort.current', {direction: directionText(order)}),
            trailing: <Glyph name="check" />,
          })}
          onPress={closing(() => browsing.sortBy(key))}
        />
      ))}
      <ListRow
        icon={isGrid ? 'view-list-outline' : 'view-grid-outline'}
        title={t(isGrid ? 'collection.showList' : 'collection.showGrid')}
        trailing={false}
        onPress={closing(browsing.toggleGrid)}
      />
    </Sheet>
  );
}
