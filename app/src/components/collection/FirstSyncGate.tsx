import {markSlot} from '@deckbuilder/core/sync/outbox';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/shared/Button';
import {EmptyState, LoadingState} from '@/components/shared/States';
import {useSlot} from '@/hooks/useStore';
import {useSyncScheduler, useSyncStatus} from '@/hooks/useSync';
import {describeError} from '@/locale/describeError';

interface Props {
  /** What can be done without the server. */
  actions?: ReactNode;
  /** The empty state. */
  children: ReactNode;
}

/** Holds back an empty state until the server has been heard, since the account may not be empty. */
export function FirstSyncGate({actions, children}: Props) {
  const {t} = useTranslation();
  const [mark] = useSlot(markSlot);
  const {syncNow} = useSyncScheduler();
  const {error, isSyncing} = useSyncStatus();
  if (mark) return children;
  if (!error) return <LoadingState label={t('collection.firstSync.loading')} />;
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('collection.firstSync.failed')}
      hint={describeError(error)}>
      <Button icon="refresh" label={t('common.retry')} busy={isSyncing} onPress={syncNow} />
      {actions}
    </EmptyState>
  );
}
