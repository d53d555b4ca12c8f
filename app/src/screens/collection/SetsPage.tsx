import {completionOf, findSets, setProgressOf} from '@deckbuilder/core/collection/sets';
import {useQuery} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '@/components/cards/Amount';
import {detailText} from '@/components/cards/printingText';
import {Column} from '@/components/shared/Layout';
import {ListPage} from '@/components/shared/ListPage';
import {ListRow} from '@/components/shared/ListRow';
import {Notice} from '@/components/shared/Notice';
import {Panel} from '@/components/shared/Panel';
import {ProgressBar} from '@/components/shared/ProgressBar';
import {SearchField} from '@/components/shared/SearchField';
import {EmptyState} from '@/components/shared/States';
import {useServices} from '@/context/services';
import {useHoldings} from '@/hooks/useHoldings';
import {describeError} from '@/locale/describeError';
import type {PageProps} from '@/navigation/pages';

export function SetsPage({navigation}: PageProps<'Sets'>) {
  const {t} = useTranslation();
  const {cards} = useServices();
  const holdings = useHoldings();
  const sets = useQuery({queryKey: ['sets'], queryFn: () => cards.sets()});
  const progress = useMemo(() => setProgressOf(holdings, sets.data), [holdings, sets.data]);
  const [text, setText] = useState('');
  return (
    <ListPage
      items={findSets(progress, text)}
      keyOf={set => set.code}
      header={
        <Column>
          {progress.length > 0 && (
            <SearchField label={t('wishlist.sets.search')} value={text} onChangeText={setText} />
          )}
          {sets.isError && (
            <Notice
              tone="warning"
              text={describeError(sets.error)}
              action={{label: t('common.retry'), onPress: () => void sets.refetch()}}
            />
          )}
        </Column>
      }
      empty={
        <EmptyState
          icon="book-open-page-variant-outline"
          title={t(progress.length > 0 ? 'wishlist.sets.noneTitle' : 'collection.emptyTitle')}
          hint={t(progress.length > 0 ? 'wishlist.sets.noneHint' : 'collection.emptyHint')}
        />
      }
      renderItem={({code, name, owned, size, cents}) => (
        <Panel flush>
          <ListRow
            title={name}
            subtitle={detailText(
              code.toUpperCase(),
              size
                ? t('collection.sets.progress', {owned, size, percent: completionOf(owned, size)})
                : t('collection.sets.owned', {owned}),
            )}
            trailing={<Amount cents={cents} />}
            onPress={() => navigation.navigate('Set', {code, name})}>
            {size ? (
              <ProgressBar
                label={t('collection.sets.completion', {name})}
                share={completionOf(owned, size) / 100}
                tone={owned >= size ? 'money' : 'accent'}
              />
            ) : null}
          </ListRow>
        </Panel>
      )}
    />
  );
}
