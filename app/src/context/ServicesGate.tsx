import type {DeviceCatalogue} from '@deckbuilder/core/catalogue/deviceCatalogue';
import {StackIndex} from '@deckbuilder/core/collection/stack';
import {openRecords} from '@deckbuilder/core/records/tables';
import {CardLoader} from '@deckbuilder/core/upkeep/cardLoader';
import {QueryClient, QueryClientProvider, useQuery} from '@tanstack/react-query';
import {withTimeout} from 'es-toolkit/promise';
import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '@/components/shared/Page';
import {ErrorState, LoadingState} from '@/components/shared/States';
import {accountDatabase} from '@/database/openDatabase';
import {cardServicesFor} from './cardServices';
import {ServicesContext, type SignedIn} from './services';

interface Props {
  account: SignedIn;
  children: ReactNode;
}

const FIRST_CARDS_WAIT_MS = 5_000;

/** The gateways queue and retry for themselves, and answer from their caches when offline. */
const makeQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {retry: false, networkMode: 'always', structuralSharing: false},
      mutations: {networkMode: 'always'},
    },
  });

async function openAccount(storeId: string, catalogue: DeviceCatalogue) {
  void catalogue.open();
  const store = await openRecords(accountDatabase(storeId));
  const cardLoader = new CardLoader(store, catalogue);
  // The records open whatever the state of the catalogue.
  await withTimeout(() => cardLoader.loadFirst(), FIRST_CARDS_WAIT_MS).catch(() => {});
  return {store, stacks: new StackIndex(store), catalogue, cardLoader};
}

/** Opens the account's store, and renders its children once the services are ready. */
export function ServicesGate({account, children}: Props) {
  const {t} = useTranslation();
  const [queries] = useState(makeQueryClient);
  const {catalogue, cards} = cardServicesFor(account);
  const records = useQuery(
    {
      queryKey: ['records'],
      queryFn: () => openAccount(account.storeId, catalogue),
      staleTime: 'static',
    },
    queries,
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
