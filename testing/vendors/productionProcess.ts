// The production server and its stand-ins as a forked process, for tests that run under Jest.
// Each message `[name, ...arguments]` runs one of the commands below, and is answered with its result.
import {purchases} from '@deckbuilder/server/purchases/schema';
import {eq} from 'drizzle-orm';
import {startProductionServer} from './productionServer';

const DAY_MS = 86_400_000;
const PERIOD_MS = 30 * DAY_MS;

async function commandsFor() {
  const server = await startProductionServer();
  const address = await server.app.listen({host: '127.0.0.1', port: 0});
  const {appleId, appStore, googlePlay, world} = server;
  /** What can happen to the latest sale. The App Store announces each change; Play does not. */
  let events: Record<'renew' | 'refund' | 'expire', () => unknown>;

  const sellers = {
    async apple(appAccountToken: string, expiresDate: number) {
      const {sale, receipt} = await appStore.sell({appAccountToken, expiresDate});
      const announce = async (type: string, change: Partial<typeof sale>) => {
        const notification = await appStore.notification(type, Object.assign(sale, change));
        await server.call('POST', '/purchases/app-store-notifications', notification);
      };
      events = {
        renew: () => announce('DID_RENEW', {expiresDate: expiresDate + PERIOD_MS}),
        refund: () => announce('REFUND', {status: 5, revocationDate: Date.now()}),
        expire: () => announce('EXPIRED', {status: 2}),
      };
      return receipt;
    },
    async google(accountId: string, expiresAt: number) {
      const {sale, receipt} = googlePlay.sell({accountId, expiresAt});
      events = {
        renew: () => (sale.expiresAt += PERIOD_MS),
        refund: () => (sale.state = 'EXPIRED'),
        expire: () => (sale.state = 'EXPIRED'),
      };
      return receipt;
    },
  };

  return {
    async start() {
      Object.assign(world, {daysAhead: 0, vendorsAreDown: false});
      return address;
    },
    authorize: (sub: string, nonce: string) => appleId.authorize({sub, nonce}),
    sell: (store: keyof typeof sellers, accountId: string, paidUntil: number) =>
      sellers[store](accountId, paidUntil),
    setVendorsDown: (areDown: boolean) => (world.vendorsAreDown = areDown),
    async happen(event: keyof typeof events, onDay: number) {
      world.daysAhead = onDay;
      await events[event]();
      await server.recheck();
    },
    async revokeSignIn(sub: string) {
      const {identityToken: payload} = await appleId.authorize({
        sub: undefined,
        events: JSON.stringify({type: 'consent-revoked', sub}),
      });
      await server.call('POST', '/auth/apple/events', {payload});
    },
    async statuses(accountId: string) {
      const rows = await server.db.select().from(purchases).where(eq(purchases.userId, accountId));
      return rows.map(({status}) => status);
    },
    stop: server.close,
  };
}

const starting = commandsFor();
process.on('message', async ([name, ...values]: [keyof Awaited<typeof starting>, ...unknown[]]) => {
  process.send?.({result: await Reflect.apply((await starting)[name], undefined, values)});
});
process.on('disconnect', () => process.exit());
