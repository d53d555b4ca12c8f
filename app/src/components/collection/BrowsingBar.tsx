import {filterCount} from '@deckbuilder/core/collection/filter';
import type {Holding} from '@deckbuilder/core/collection/holdings';
import {prepareSearch} from '@deckbuilder/core/insights/collectionSearch';
import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {IconButton} from '@/components/shared/IconButton';
import {Column, Row} from '@/components/shared/Layout';
import {SearchField} from '@/components/shared/SearchField';
import {Touchable} from '@/components/shared/Touchable';
import {GainText} from '@/components/value/GainText';
import type {Browsing} from '@/hooks/useBrowsing';
import {defineLook, usePalette} from '@/theme/look';
import {FilterSheet} from './FilterSheet';
import {SavedSearchesSheet} from './SavedSearchesSheet';
import {SortSheet} from './SortSheet';
import {TallyText} from './TallyText';

interface Props {
  holdings: readonly Holding[];
  browsing: Browsing;
  /** The page's main button. */
  action?: ReactNode;
}

export function BrowsingBar({holdings, browsing, action}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useLook();
  const {accent} = usePalette();
  const [sheet, setSheet] = useState<'filter' | 'sort' | 'saved'>();
  const forSheet = {browsing, onClose: () => setSheet(undefined)};
  const filters = filterCount(browsing.filter);
  return (
    <Column style={styles.bar}>
      <Row wrap gap={4}>
        <Touchable
          accessibilityHint={t('browsing.showValue')}
          style={styles.totals}
          onPress={() => navigation.navigate('Value')}>
          <Row>
            <TallyText tally={browsing.tally} />
          </Row>
          {browsing.gains.map(gain => (
            <AppText key={gain.currency} variant="caption">
              {t('browsing.gain')} <GainText gain={gain} variant="caption" />
            </AppText>
          ))}
        </Touchable>
        <IconButton
          icon="sort"
          label={t('browsing.sort.button', {key: t(`browsing.sort.keys.${browsing.order.key}`)})}
          onPress={() => setSheet('sort')}
        />
        {action}
      </Row>
      <Row gap={0} style={styles.tools}>
        <Column grow>
          <SearchField
            label={t('collection.searchField')}
            value={browsing.text}
            onChangeText={browsing.setText}
            onFocus={() => prepareSearch(holdings)}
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
          onPress={() => setSheet('filter')}
        />
        <IconButton
          icon="bookmark-outline"
          label={t('browsing.saved.title')}
          onPress={() => setSheet('saved')}
        />
      </Row>
      {sheet === 'filter' && <FilterSheet holdings={holdings} {...forSheet} />}
      {sheet === 'sort' && <SortSheet {...forSheet} />}
      {sheet === 'saved' && <SavedSearchesSheet {...forSheet} />}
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
  // High enough for a gain, so that the search field stays still while one comes and goes.
  totals: {flexGrow: 1, flexShrink: 1, flexBasis: 150, minHeight: 62, justifyContent: 'center'},
  tools: {marginRight: -8},
}));
