import {NO_FILTER} from '@deckbuilder/core/collection/filter';
import type {Holding} from '@deckbuilder/core/collection/holdings';
import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/shared/Button';
import {Page} from '@/components/shared/Page';
import {EmptyState} from '@/components/shared/States';
import {type Browsing, useBrowsing} from '@/hooks/useBrowsing';
import type {Selection} from '@/hooks/useSelection';
import {BrowsingBar} from './BrowsingBar';
import {HoldingList} from './HoldingList';
import {SelectionBar} from './SelectionBar';

interface Props {
  holdings: readonly Holding[];
  selection: Selection;
  /** Shown above the search field. */
  notice?: ReactNode;
  /** The page's main button, shown while nothing is being selected. */
  action?: ReactNode;
  /** The page's own sheets, which may act on what is shown. */
  children?(browsing: Browsing): ReactNode;
}

/** A page of holdings to search, filter, sort, open and select. */
export function HoldingBrowser({holdings, selection, notice, action, children}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const browsing = useBrowsing(holdings);
  const open = useCallback(
    (entryId: string) => navigation.navigate('Entry', {entryId}),
    [navigation],
  );
  const {ids} = selection;
  const {shown, problem} = browsing;

  // A selected row that the search has since hidden is left alone.
  const footer = ids && (
    <SelectionBar
      chosen={shown.map(({stack}) => stack).filter(({id}) => ids.has(id))}
      onSelectAll={() => selection.add(shown.map(({stack}) => stack.id))}
      onStop={selection.stop}
    />
  );
  return (
    <Page scroll={false} footer={footer}>
      {notice}
      <BrowsingBar holdings={holdings} browsing={browsing} action={!ids && action} />
      {shown.length > 0 ? (
        <HoldingList
          holdings={shown}
          isGrid={browsing.isGrid}
          listKey={browsing.listKey}
          selection={ids}
          onPress={ids ? selection.toggle : open}
          onLongPress={selection.toggle}
          onStep={ids ? undefined : browsing.step}
        />
      ) : (
        <EmptyState
          icon="magnify-close"
          title={t(problem ? 'browsing.unreadableTitle' : 'collection.noMatchTitle')}
          hint={problem ? `${problem} ${t('browsing.examples')}` : t('collection.noMatchHint')}>
          <Button
            kind="outlined"
            label={t('collection.filters.clear')}
            onPress={() => browsing.setQuery({text: '', filter: NO_FILTER})}
          />
        </EmptyState>
      )}
      {children?.(browsing)}
    </Page>
  );
}
