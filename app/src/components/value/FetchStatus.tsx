import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Notice} from '@/components/shared/Notice';
import {LoadingState} from '@/components/shared/States';
import {describeError, isOffline} from '@/locale/describeError';

interface Props {
  query: UseQueryResult;
  loading: string;
  offline?: string;
}

/** Inside a panel, why its content has not come. Draws nothing once it has. */
export function FetchStatus({query, loading, offline}: Props) {
  const {t} = useTranslation();
  if (query.data !== undefined) return null;
  if (!query.isError) return <LoadingState label={loading} />;
  return (
    <Notice
      tone="warning"
      text={(isOffline(query.error) && offline) || describeError(query.error)}
      action={{label: t('common.retry'), onPress: () => void query.refetch()}}
    />
  );
}
