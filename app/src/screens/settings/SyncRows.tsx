import {changeFor} from '@deckbuilder/core/sync/outbox';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '@/components/shared/Button';
import {Column} from '@/components/shared/Layout';
import {ListRow} from '@/components/shared/ListRow';
import {Notice} from '@/components/shared/Notice';
import {useServices} from '@/context/services';
import {useSyncScheduler, useSyncStatus, useUnsentCount} from '@/hooks/useSync';
import {describeError} from '@/locale/describeError';

const REFUSALS_SHOWN = 3;

export function SyncRows() {
  const {t} = useTranslation();
  const {store} = useServices();
  const {syncNow} = useSyncScheduler();
  const {isSyncing, error, syncedAt, refused} = useSyncStatus();
  const count = useUnsentCount();

  const isInStep = count === 0 && !error && syncedAt !== undefined;
  const idleTitle = t(isInStep ? 'account.sync.inStep' : 'account.sync.nothingWaiting');
  const lastSync = syncedAt ? t('account.sync.last', {at: new Date(syncedAt)}) : undefined;
  return (
    <>
      <ListRow
        icon={isInStep ? 'cloud-check-outline' : 'cloud-sync-outline'}
        title={count > 0 ? t('account.sync.waiting', {count}) : idleTitle}
        subtitle={error ? describeError(error) : lastSync}
        trailing={
          <Button
            kind="plain"
            label={t('account.sync.now')}
            disabled={isSyncing}
            onPress={syncNow}
          />
        }
      />
      {refused.length > 0 && (
        <Column style={styles.refusals}>
          {refused.slice(0, REFUSALS_SHOWN).map(unsent => {
            const {record} = changeFor(store, unsent);
            const name = record && 'name' in record ? record.name : unsent.id;
            const text = t('account.sync.refused', {name, problem: unsent.problem});
            return <Notice key={unsent.id} tone="warning" text={text} />;
          })}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({refusals: {paddingHorizontal: 16}});
