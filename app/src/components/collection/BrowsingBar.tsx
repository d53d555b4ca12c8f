import {filterCount} from '@deckbuilder/core/collection/filter';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/shared/IconButton';
import {Column, Row} from '@/components/shared/Layout';
import {SearchField} from '@/components/shared/SearchField';
import {Segments} from '@/components/shared/Segments';
import type {Browsing} from '@/hooks/useBrowsing';
import {defineLook, usePalette} from '@/theme/look';
import {TallyText} from './TallyText';

export function BrowsingBar({browsing, onFilter}: {browsing: Browsing; onFilter(): void}) {
  const {t} = useTranslation();
  const styles = useLook();
  const {accent} = usePalette();
  const {order, isGrid} = browsing;
  const filters = filterCount(browsing.filter);
  const arrow = order.descending ? ' ↓' : ' ↑';
  return (
    <Column style={styles.bar}>
      <Row wrap>
        <TallyText tally={browsing.tally} />
        <Segments
          label={t('collection.sort.title')}
          options={['name', 'price', 'added'] as const}
          value={order.key as 'name' | 'price' | 'added'}
          labelOf={key => t(`collection.sort.${key}`) + (key === order.key ? arrow : '')}
          onChange={browsing.sortBy}
        />
      </Row>
      <Row gap={0} style={styles.tools}>
        <Column grow>
          <SearchField
            label={t('collection.searchField')}
            value={browsing.text}
            onChangeText={browsing.setText}
          />
        </Column>
        <IconButton
          icon={filters > 0 ? 'filter-check' : 'filter-outline'}
          color={filters > 0 ? accent : undefined}
          label={
            filters > 0
              ? t('collection.filters.active', {count: filters})
              : t('collection.filters.title')
          }
          onPress={onFilter}
        />
        <IconButton
          icon={isGrid ? 'view-list-outline' : 'view-grid-outline'}
          label={t(isGrid ? 'collection.showList' : 'collection.showGrid')}
          onPress={browsing.toggleGrid}
        />
      </Row>
    </Column>
  );
}

const useLook = defineLook(palette => ({
  bar: {
    marginBottom: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  tools: {marginRight: -8},
}));
