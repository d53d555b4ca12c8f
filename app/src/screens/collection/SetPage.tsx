import type {Card} from '@deckbuilder/core/cards/card';
import {ownedNumbers} from '@deckbuilder/core/collection/sets';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {AddCardSheet} from '@/components/cards/AddCardSheet';
import {SearchStatus} from '@/components/cards/CardResults';
import {CardTile, GRID_COLUMNS, GRID_GUTTER} from '@/components/collection/CardTile';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Page} from '@/components/shared/Page';
import {Segments} from '@/components/shared/Segments';
import {Tag} from '@/components/shared/Tag';
import {useCardSearch} from '@/hooks/useCardSearch';
import {useHeader} from '@/hooks/useHeader';
import {useHoldings} from '@/hooks/useHoldings';
import type {PageProps} from '@/navigation/pages';

const VIEWS = ['all', 'owned', 'missing'] as const;

/** Every card of one set, owned or missing. Tapping one adds it. */
export function SetPage({route, navigation}: PageProps<'Set'>) {
  const {code, name} = route.params;
  const {t} = useTranslation();
  const holdings = useHoldings();
  const search = useCardSearch(`e:${code} unique:prints order:set`);
  const owned = useMemo(
    () => ownedNumbers(holdings.filter(({stack}) => stack.setCode === code)),
    [holdings, code],
  );
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const [adding, setAdding] = useState<Card>();
  useHeader({title: name});

  const isOwned = (card: Card) => owned.has(card.collectorNumber);
  const footer = (
    <Button
      grow
      icon="cart-outline"
      label={t('wishlist.missing.open')}
      onPress={() => navigation.navigate('SetMissing', {code, name})}
    />
  );
  return (
    <Page scroll={false} footer={footer}>
      <Segments
        label={t('collection.sets.show')}
        options={VIEWS}
        value={view}
        labelOf={each => t(`collection.sets.views.${each}`)}
        onChange={setView}
        style={styles.views}
      />
      <FlatList
        data={search.cards.filter(card => view === 'all' || isOwned(card) === (view === 'owned'))}
        numColumns={GRID_COLUMNS}
        keyExtractor={card => card.scryfallId}
        initialNumToRender={4}
        windowSize={5}
        onEndReached={search.loadMore}
        contentContainerStyle={styles.grid}
        ListFooterComponent={<SearchStatus search={search} />}
        renderItem={({item: card}) => (
          <CardTile card={card} name={card.name} onPress={() => setAdding(card)}>
            <AppText variant="caption">{card.collectorNumber}</AppText>
            <Tag
              tone={isOwned(card) ? 'money' : undefined}
              label={t(`collection.sets.views.${isOwned(card) ? 'owned' : 'missing'}`)}
            />
          </CardTile>
        )}
      />
      {adding && (
        <AddCardSheet
          target={{kind: 'collection'}}
          name={adding.name}
          preselected={adding}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  views: {marginHorizontal: 16, marginVertical: 8},
  grid: {paddingHorizontal: GRID_GUTTER, paddingBottom: 16},
});
