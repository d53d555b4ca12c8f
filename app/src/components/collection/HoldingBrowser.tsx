import {NO_FILTER} from '@deckbuilder/core/collection/filter';
import type {Holding} from '@deckbuilder/core/collection/holdings';
import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/shared/Button';
import {Page} from '@/components/shared/Page';
import {EmptyState} from '@/components/shared/States';
import {useBrowsing} from '@/hooks/useBrowsing';
import type {Selection} from '@/hooks/useSelection';
import {BrowsingBar} from './BrowsingBar';
import {FilterSheet} from './FilterSheet';
import {HoldingList} from './HoldingList';
import {SelectionBar} from './SelectionBar';

interface Props {
  holdings: readonly Holding[];
  selection: Selection;
  /** Shown above the search field. */
  notice?: ReactNode;
  /** Floats over the list while nothing is being selected. */
  children?: ReactNode;
}

/** A page of holdings to search, filter, sort, open and select. */
export function HoldingBrowser({holdings, selection, notice, children}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const browsing = useBrowsing(holdings);
  const [isFiltering, setFiltering] = useState(false);
  const open = useCallback(
    (entryId: string) => navigation.navigate('Entry', {entryId}),
    [navigation],
  );
  const {ids} = selection;

  function clearSearch() {
    browsing.setText('');
    browsing.setFilter(NO_FILTER);
  }

  const footer = ids && (
    <SelectionBar
      chosen={holdings.map(({stack}) => stack).filter(({id}) => ids.has(id))}
      onSelectAll={() => selection.add(browsing.shown.map(({stack}) => stack.id))}
      onStop={selection.stop}
    />
  );
  return (
    <Page scroll={false} footer={footer}>
      {notice}
      <BrowsingBar browsing={browsing} onFilter={() => setFiltering(true)} />
      {browsing.shown.length > 0 ? (
        <HoldingList
          holdings={browsing.shown}
          isGrid={browsing.isGrid}
          listKey={browsing.listKey}
          selection={ids}
          onPress={ids ? selection.toggle : open}
          onLongPress={selection.toggle}
        />
      ) : (
        <EmptyState
          icon="magnify-close"
          title={t('collection.noMatchTitle')}
          hint={browsing.problem ?? t('collection.noMatchHint')}>
          <Button kind="outlined" label={t('collection.filters.clear')} onPress={clearSearch} />
        </EmptyState>
      )}
      {!ids && children}
      {isFiltering && (
        <FilterSheet holdings={holdings} browsing={browsing} onClose={() => setFiltering(false)} />
      )}
    </Page>
  );
}
