import {ScryfallGateway} from '@deckbuilder/core/cards/scryfallGateway';
import {StackIndex} from '@deckbuilder/core/collection/stack';
import {openRecords} from '@deckbuilder/core/records/tables';
import {QueryClient, QueryClientProvider, useQuery} from '@tanstack/react-query';
import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '@/components/shared/Page';
import {ErrorState, LoadingState} from '@/components/shared/States';
import {accountDatabase, catalogDatabase} from '@/database/openDatabase';
import {CLIENT_NAME} from '@/services/clientName';
import {ServicesContext, type SignedIn} from './services';

interface Props {
  account: SignedIn;
  children: ReactNode;
}

/** The gateways queue and retry for themselves, and answer from their caches when offline. */
const makeQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {retry: false, networkMode: 'always', structuralSharing: false},
      mutations: {networkMode: 'always'},
    },
  });

async function openAccount(storeId: string) {
  const store = await openRecords(accountDatabase(storeId));
  return {store, stacks: new StackIndex(store)};
}

/** Opens the account's store, and renders its children once the services are ready. */
export function ServicesGate({account, children}: Props) {
  const {t} = useTranslation();
  const [queries] = useState(makeQueryClient);
  const records = useQuery(
    {queryKey: ['records'], queryFn: () => openAccount(account.storeId), staleTime: 'static'},
    queries,
  );
  const {kind, apiUrl} = account.config.cards;
  const baseUrl = account.backend.getUri({url: apiUrl});
  const cards = useMemo(
    () => new ScryfallGateway({baseUrl, userAgent: CLIENT_NAME, cache: catalogDatabase(kind)}),
    [baseUrl, kind],
  );
  const services = useMemo(
    () => records.data && {...account, ...records.data, cards},
    [account, records.data, cards],
  );

  if (!services) {
    return (
      <Page>
        {records.isError ? (
          <ErrorState error={records.error} onRetry={records.refetch} />
        ) : (
          <LoadingState label={t('common.opening')} />
        )}
      </Page>
    );
  }
  return (
    <QueryClientProvider client={queries}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </QueryClientProvider>
  );
}
