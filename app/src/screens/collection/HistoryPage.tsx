import {pastChanges} from '@deckbuilder/core/collection/history';
import {standingImports} from '@deckbuilder/core/formats/collectionImport';
import {useTranslation} from 'react-i18next';
import {PastChangeRow} from '@/components/collection/PastChangeRow';
import {PastImportRow} from '@/components/formats/PastImportRow';
import {AppText} from '@/components/shared/AppText';
import {ListPage} from '@/components/shared/ListPage';
import {Panel} from '@/components/shared/Panel';
import {EmptyState} from '@/components/shared/States';
import {useServices} from '@/context/services';
import {useVersion} from '@/hooks/useStore';

/** Recent changes to the collection, newest first, each of which can be undone. */
export function HistoryPage() {
  const {t} = useTranslation();
  const {store} = useServices();
  useVersion('history', 'entries', 'imports');
  const items = [...pastChanges(store), ...standingImports(store)].sort((a, b) => b.at - a.at);
  return (
    <ListPage
      items={items}
      keyOf={({id}) => id}
      header={
        items.length > 0 && (
          <AppText variant="small" tone="muted">
            {t('collection.history.hint')}
          </AppText>
        )
      }
      empty={
        <EmptyState
          icon="history"
          title={t('collection.history.emptyTitle')}
          hint={t('collection.history.emptyHint')}
        />
      }
      renderItem={item => (
        <Panel flush>
          {'kind' in item ? <PastChangeRow change={item} /> : <PastImportRow past={item} />}
        </Panel>
      )}
    />
  );
}
