import {z} from 'zod';
import {type Account, belongsTo, type KnownAccount, MAX_KNOWN_ACCOUNTS} from '../api/account';
import type {ServerConfig} from '../api/config';

/** One person's records on this device. They outlast the session, and the server's database too. */
export const keptStoreSchema = z.object({
  /** Names the device's database: the id of the first account that it served. */
  id: z.string(),
  /** Every account that it has served, the latest first. A lost database gives its owner a new one. */
  accountIds: z.array(z.string()),
  /** These three are unknown for a store that version 1.0.0 left signed out. */
  owner: z.string().optional(),
  email: z.string().nullable(),
  server: z.object({url: z.string(), isSample: z.boolean()}).optional(),
});
export type KeptStore = z.infer<typeof keptStoreSchema>;
type Server = NonNullable<KeptStore['server']>;

/** The sample has a database of its own at the same address, and its cards must stay there. */
export const serverOf = (url: string, {cards}: ServerConfig): Server => ({
  url,
  isSample: cards.kind === 'demo',
});

export const unclaimedStore = (id: string): KeptStore => ({id, accountIds: [id], email: null});

/** What to tell the server at `url`. It hears nothing of other servers' accounts. */
export const knownAccounts = (stores: KeptStore[], url: string): KnownAccount[] =>
  stores
    .filter(({server}) => !server || server.url === url)
    .flatMap(({accountIds, owner, email}) => accountIds.map(id => ({id, owner, email})))
    .slice(0, MAX_KNOWN_ACCOUNTS);

/** The stores with the account's own first: the one it used, or else its owner's, or a new one. */
export function withStoreFor(stores: KeptStore[], account: Account, server: Server): KeptStore[] {
  const isOwners = (store: KeptStore) =>
    store.server?.url === server.url &&
    store.server.isSample === server.isSample &&
    belongsTo(store, account);
  const store =
    stores.find(({accountIds}) => accountIds.includes(account.id)) ??
    stores.find(isOwners) ??
    unclaimedStore(account.id);
  const accountIds = [...new Set([account.id, ...store.accountIds])];
  return [
    {id: store.id, accountIds, owner: account.owner ?? store.owner, email: account.email, server},
    ...stores.filter(other => other !== store),
  ];
}
