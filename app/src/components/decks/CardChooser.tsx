import type {Card} from '@deckbuilder/core/cards/card';
import {type Scope, searchQuery} from '@deckbuilder/core/decks/cardChoices';
import {ownedCardSearch} from '@deckbuilder/core/insights/ownedCardSearch';
import {type ReactElement, type ReactNode, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {CardResults} from '@/components/cards/CardResults';
import {Column} from '@/components/shared/Layout';
import {SearchField} from '@/components/shared/SearchField';
import {Segments} from '@/components/shared/Segments';
import {EmptyState} from '@/components/shared/States';
import {useServices} from '@/context/services';
import {useMoney} from '@/hooks/useMoney';
import {useOnline} from '@/hooks/useOnline';
import {useSearch} from '@/hooks/useSearch';
import {useStacks} from '@/hooks/useStore';

const SOURCES = ['all', 'owned'] as const;

interface ListProps {
  /** Memoise it: a large collection is filtered again whenever it changes. */
  scope: Scope;
  renderCard(card: Card): ReactElement;
}

function OwnedResults({scope, text, renderCard}: ListProps & {text: string}) {
  const {t} = useTranslation();
  const {store} = useServices();
  const stacks = useStacks();
  const {currency} = useMoney();
  const search = useMemo(
    () => ownedCardSearch(store, stacks, currency, scope),
    [store, stacks, currency, scope],
  );
  const {found, problem} = useSearch(search, useDeferredValue(text));
  return (
    <FlatList
      data={found}
      keyExtractor={card => card.scryfallId}
      renderItem={({item}) => renderCard(item)}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <EmptyState
          icon="magnify-close"
          title={t('decks.add.noneOwnedTitle')}
          hint={problem ?? t('decks.add.noneOwnedHint')}
        />
      }
    />
  );
}

/** Searches Scryfall or the collection within a scope. `children` are more controls above the results. */
export function CardChooser({
  initialText = '',
  children,
  ...list
}: ListProps & {initialText?: string; children?: ReactNode}) {
  const {t} = useTranslation();
  const isOnline = useOnline();
  const [text, setText] = useState(initialText);
  const [chosen, setChosen] = useState<(typeof SOURCES)[number]>();
  const source = chosen ?? (isOnline ? 'all' : 'owned');
  return (
    <>
      <Column style={styles.controls}>
        <SearchField label={t(`decks.add.fields.${source}`)} value={text} onChangeText={setText} />
        <Segments
          label={t('decks.add.source')}
          options={SOURCES}
          value={source}
          labelOf={option => t(`decks.add.sources.${option}`)}
          onChange={setChosen}
        />
        {children}
      </Column>
      {source === 'all' ? (
        <CardResults query={searchQuery(list.scope, text)} renderCard={list.renderCard} />
      ) : (
        <OwnedResults {...list} text={text} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: 16, paddingTop: 12, paddingBottom: 8},
  list: {gap: 8, paddingHorizontal: 16, paddingBottom: 16},
});
