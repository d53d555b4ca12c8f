import type {Card} from '@deckbuilder/core/cards/card';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useCardSearch} from '../../hooks/useCardSearch';
import {EmptyState, ErrorState, LoadingState} from '../shared/States';

interface Props {
  /** In Scryfall's search syntax. */
  query: string;
  renderCard(card: Card): ReactElement;
}

/** A search's results, with paging and every state that it can be in. */
export function CardResults({query, renderCard}: Props) {
  const {t} = useTranslation();
  const search = useCardSearch(query);

  function status() {
    if (search.isIdle) {
      return (
        <EmptyState
          icon="card-search"
          title={t('cards.search.startTitle')}
          hint={t('cards.search.startHint')}
        />
      );
    }
    if (search.isLoading) return <LoadingState label={t('cards.search.searching')} />;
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
      ListFooterComponent={status()}
    />
  );
}

const styles = StyleSheet.create({list: {gap: 8, paddingHorizontal: 16, paddingBottom: 16}});
