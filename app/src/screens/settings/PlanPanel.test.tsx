// From the phone's screen to the database: the real server, with stand-ins for Apple and Google.
import '@/locale/setUp';
import {fork} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {openRecords} from '@deckbuilder/core/records/tables';
import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, configure, fireEvent, render, screen} from '@testing-library/react-native';
import axios from 'axios';
import {Platform, TurboModuleRegistry} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ServicesContext} from '@/context/services';
import {sessionKeeper} from '@/context/session';
import {useAccountUpkeep} from '@/hooks/useAccountUpkeep';
import {useSyncScheduler} from '@/hooks/useSync';
import {MemoryDisk} from '../../../../testing/support/memoryDisk';
import {PlanPanel} from './PlanPanel';

const PERIOD_MS = 30 * 86_400_000;
jest.setTimeout(180_000);
configure({asyncUtilTimeout: 30_000});

const {getEnforcing} = TurboModuleRegistry;
let vendors, scheduler;
const ask = (...message) =>
  new Promise(resolve => vendors.once('message', ({result}) => resolve(result)).send(message));

beforeAll(() => {
  // The bottom sheet passes Reanimated arguments that it warns about on every render.
  jest.spyOn(console, 'warn').mockImplementation();
  axios.defaults.adapter = 'fetch';
  vendors = fork('testing/vendors/productionProcess.ts', {execArgv: ['--import=tsx']});
});
afterAll(async () => {
  await ask('stop');
  vendors.disconnect();
});

function SignedInPanel() {
  useAccountUpkeep();
  scheduler = useSyncScheduler();
  return <PlanPanel />;
}

/** Signs in as a new user, on a phone whose store sells one month at a time. */
async function openPhone(os, storeName) {
  jest.replaceProperty(Platform, 'OS', os);
  const [sub, paidUntil, receipts] = [randomUUID(), Date.now() + PERIOD_MS, []];
  const native = {
    getProducts: async ([id]) => [{id, price: '$4.99'}],
    async purchase(_, accountId) {
      receipts.push(await ask('sell', storeName, accountId, paidUntil));
      return {status: 'purchased', receipt: receipts.at(-1)};
    },
    restore: async () => receipts,
    unfinished: async () => [],
    finish: jest.fn(async () => {}),
  };
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation(name => (name === 'Billing' ? native : getEnforcing(name)));

  await sessionKeeper.setServerUrl(await ask('start'));
  await sessionKeeper.signIn(async (_, {nonce, hashedNonce}) => ({
    ...(await ask('authorize', sub, hashedNonce)),
    nonce,
  }));
  const {account, config} = sessionKeeper.state.session;
  const store = await openRecords(new MemoryDisk());
  const forever = {gcTime: Infinity};
  render(
    <QueryClientProvider
      client={new QueryClient({defaultOptions: {queries: forever, mutations: forever}})}>
      <ServicesContext
        value={{accountId: account.id, config, store, backend: sessionKeeper.backend}}>
        <GestureHandlerRootView>
          <BottomSheetModalProvider>
            <SignedInPanel />
          </BottomSheetModalProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    </QueryClientProvider>,
  );
  return {sub, paidUntil, native, statuses: () => ask('statuses', account.id)};
}

const press = async text => fireEvent.press(await screen.findByText(text));
const sync = () => act(() => scheduler.syncNow());
const findPaidUntil = time =>
  screen.findByText(
    `Paid until ${new Date(time).toLocaleDateString('en', {dateStyle: 'medium'})}.`,
    {exact: false},
  );

describe.each([
  ['ios', 'apple', 'refunded'],
  ['android', 'google', 'expired'],
])('on %s', (os, storeName, afterRefund) => {
  test('a purchase gives premium, a renewal extends it, and expiry ends it', async () => {
    const {paidUntil, native, statuses} = await openPhone(os, storeName);
    await press('Upgrade');
    await press('Subscribe for $4.99 a month');
    await findPaidUntil(paidUntil);
    expect(await statuses()).toEqual(['active']);
    expect(native.finish).toHaveBeenCalledTimes(1);

    await ask('happen', 'renew', 30);
    await sync();
    await findPaidUntil(paidUntil + PERIOD_MS);

    await ask('happen', 'expire', 61);
    await sync();
    await screen.findByText('Free plan');
    expect(await statuses()).toEqual(['expired']);
  });

  test('an unconfirmed purchase is restored, and after a refund it is not', async () => {
    const {paidUntil, native, statuses} = await openPhone(os, storeName);
    await ask('setVendorsDown', true);
    await press('Upgrade');
    await press('Subscribe for $4.99 a month');
    await screen.findByText(/^The store could not confirm/);
    expect(native.finish).not.toHaveBeenCalled();
    await ask('setVendorsDown', false);
    await press('Restore purchase');
    await findPaidUntil(paidUntil);

    await ask('happen', 'refund', 2);
    await sync();
    await screen.findByText('Free plan');
    expect(await statuses()).toEqual([afterRefund]);
    await press('Upgrade');
    await press('Restore purchase');
    await screen.findByText(/^The store has no active subscription/);
  });
});

test('revoking the sign-in at Apple ends the session, and keeps the purchase', async () => {
  const {sub, paidUntil, statuses} = await openPhone('ios', 'apple');
  await press('Upgrade');
  await press('Subscribe for $4.99 a month');
  await findPaidUntil(paidUntil);
  await ask('revokeSignIn', sub);
  await sync();
  expect(sessionKeeper.state).toMatchObject({session: undefined, ending: 'expired'});
  expect(await statuses()).toEqual(['active']);
});
