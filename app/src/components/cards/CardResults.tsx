import type {Card} from '@deckbuilder/core/cards/card';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {EmptyState, ErrorState} from '@/components/shared/States';
import {useCardSearch} from '@/hooks/useCardSearch';
import {CardLoading} from './CardLoading';

interface Props {
  /** In Scryfall's search syntax. */
  query: string;
  renderCard(card: Card): ReactElement;
}

/** What goes under a search's results: a hint, progress, an error, or nothing. */
export function SearchStatus({search}: {search: ReturnType<typeof useCardSearch>}) {
  const {t} = useTranslation();
  if (search.isIdle) {
    return (
      <EmptyState
        icon="card-search"
        title={t('cards.search.startTitle')}
        hint={t('cards.search.startHint')}
      />
    );
  }
  if (search.isLoading) return <CardLoading label={t('cards.search.searching')} />;
  if (search.error) return <ErrorState error={search.error} onRetry={search.retry} />;
  if (search.cards.length > 0) return null;
  return (
    <EmptyState
      icon="magnify-close"
      title={t('cards.search.noneTitle')}
      hint={t('cards.search.noneHint')}
    />
  );
}

/** A search's results, with paging and every state that it can be in. */
export function CardResults({query, renderCard}: Props) {
  const search = useCardSearch(query);

  return (
    <FlatList
      data={search.isIdle ? [] : search.cards}
      keyExtractor={card => card.scryfallId}
      renderItem={({item}) => renderCard(item)}
      onEndReached={search.loadMore}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListFooterComponent={<SearchStatus search={search} />}
    />
  );
}

const styles = StyleSheet.create({list: {gap: 8, paddingHorizontal: 16, paddingBottom: 16}});
