import type {AxiosInstance} from 'axios';
import {isEqual} from 'es-toolkit/predicate';
import {createNanoEvents} from 'nanoevents';
import {z} from 'zod';
import {
  type Account,
  accountSchema,
  deletedSchema,
  deletionSchema,
  MAX_KNOWN_ACCOUNTS,
  type Nonce,
  nonceSchema,
  type Plan,
  planAt,
  sessionSchema,
  signedInSchema,
  type SignIn,
} from '../api/account';
import {createBackend, failureOf} from '../api/backend';
import {configSchema, type ServerConfig} from '../api/config';
import {
  type KeptStore,
  keptStoreSchema,
  knownAccounts,
  serverOf,
  unclaimedStore,
  withStoreFor,
} from './keptStores';

const savedSchema = z.object({
  serverUrl: z.string().optional(),
  session: sessionSchema.extend({config: configSchema}).optional(),
  /** The one last used comes first. Absent until the device's databases have been listed. */
  stores: z.array(keptStoreSchema).optional(),
  /** Stores to erase again before any is opened, in case a write was under way the first time. */
  deletedIds: z.array(z.string()),
  /** Told to the server at each sign-in, so that restoring its database undoes no deletion. */
  deletedAccountIds: z.array(z.string()).default([]),
});
type Saved = z.infer<typeof savedSchema>;

export interface SessionState extends Saved {
  stores: KeptStore[];
  /** Why the user is back at sign-in. */
  ending?: 'expired' | 'deleted' | 'deletedNotRevoked';
}

/** What the platform provides. */
export interface SessionDevice {
  defaultServerUrl: string;
  readSecret(): Promise<string | null>;
  writeSecret(text: string): Promise<void>;
  listStores(): Promise<string[]>;
  eraseStore(storeId: string): Promise<void>;
  /** Who this device signs in as in local mode. */
  localOwner(): string;
}

/** Asks the user who they are. Undefined means that they backed out. */
export type Authorize = (
  config: ServerConfig,
  nonce: Nonce,
  server: AxiosInstance,
) => Promise<SignIn | undefined>;

/** Who is signed in on this device. It keeps enough to start without a connection. */
export class SessionKeeper {
  state: SessionState = {stores: [], deletedIds: [], deletedAccountIds: []};
  private readonly events = createNanoEvents<{change(): void}>();
  private client?: {token: string; backend: AxiosInstance};

  constructor(private readonly device: SessionDevice) {}

  get serverUrl() {
    return this.state.serverUrl ?? this.device.defaultServerUrl;
  }

  get plan(): Plan {
    const account = this.state.session?.account;
    return account ? planAt(account, Date.now()) : 'free';
  }

  /** The store that the session opens. */
  get store(): KeptStore | undefined {
    return this.state.session && this.state.stores[0];
  }

  /** The server with the session's token. A 401 on it ends the session. */
  get backend(): AxiosInstance {
    const token = this.state.session?.token ?? '';
    if (this.client?.token === token) return this.client.backend;
    const backend = createBackend(this.serverUrl, token);
    backend.interceptors.response.use(undefined, async error => {
      if (error.response?.status === 401 && this.state.session?.token === token) {
        await this.end(failureOf(error)?.code === 'accountDeleted' ? 'deleted' : 'expired');
      }
      throw error;
    });
    this.client = {token, backend};
    return backend;
  }

  subscribe = (listener: () => void) => this.events.on('change', listener);

  async restore() {
    let saved: Saved | undefined;
    try {
      saved = savedSchema.parse(JSON.parse((await this.device.readSecret()) ?? ''));
    } catch {
      // Nothing is saved, or the keystore has been reset. Signing in again loses no records.
    }
    this.state = {...this.state, ...saved, stores: saved?.stores ?? []};
    if (!saved?.stores) await this.findStores();
    await this.eraseAgain();
    this.events.emit('change');
    // Between runs, a local server may have been given another source of cards.
    if (this.state.session?.config.localMode) await this.refresh();
  }

  async fetchConfig(): Promise<ServerConfig> {
    return configSchema.parse((await createBackend(this.serverUrl).get('/config')).data);
  }

  setServerUrl(serverUrl: string) {
    return this.change({serverUrl, session: undefined, ending: undefined});
  }

  async signIn(authorize: Authorize) {
    const server = createBackend(this.serverUrl);
    const config = await this.fetchConfig();
    const nonce = nonceSchema.parse((await server.post('/auth/nonce', {})).data);
    const proof = await authorize(config, nonce, server);
    if (!proof) return;
    const known = knownAccounts(this.state.stores, this.serverUrl);
    const body = {...proof, known, deletedIds: this.state.deletedAccountIds};
    const {deletedIds, ...session} = signedInSchema.parse(
      (await server.post('/auth/apple', body)).data,
    );
    await this.dropDeleted(deletedIds);
    await this.eraseAgain();
    await this.setSession({...session, config});
  }

  /** Renews the kept account and configuration. Offline, they stay as they are. */
  async refresh() {
    try {
      const [config] = await Promise.all([this.fetchConfig(), this.fetchPlan()]);
      const {session} = this.state;
      // An equal configuration keeps its identity, since the app's services are built from it.
      if (session && !isEqual(config, session.config)) await this.setSession({...session, config});
    } catch {}
  }

  /** Asks the server, since another device or the store may have changed the plan. */
  async fetchPlan(): Promise<Plan> {
    const before = this.state.session;
    const account = accountSchema.parse((await this.backend.get('/account')).data);
    // A purchase that was confirmed meanwhile is newer than this answer.
    if (this.state.session?.account === before?.account) await this.setAccount(account);
    return this.plan;
  }

  /** The server's answer, or offline the plan last heard of. */
  currentPlan = () => this.fetchPlan().catch(() => this.plan);

  async setAccount(account: Account) {
    const {session} = this.state;
    if (session?.account.id !== account.id || isEqual(account, session.account)) return;
    await this.setSession({...session, account});
  }

  /** The account's records stay on the device. Offline, the server's session is left to expire. */
  async signOut() {
    const {backend} = this;
    await this.end();
    await backend.delete('/auth/session').catch(() => {});
  }

  async deleteAccount() {
    const {session} = this.state;
    const {appleRevoked} = deletionSchema.parse((await this.backend.delete('/account')).data);
    const isClean = appleRevoked || session?.config.localMode;
    await this.end(isClean ? 'deleted' : 'deletedNotRevoked');
  }

  /** Removes a signed-out account's records from this device only. */
  async removeStore(storeId: string) {
    if (storeId === this.store?.id) return;
    const {stores, deletedIds} = this.state;
    await this.change({
      stores: stores.filter(({id}) => id !== storeId),
      deletedIds: [...deletedIds, storeId],
    });
    await this.device.eraseStore(storeId);
  }

  /** A signed-out device has no session to be told through, so it asks. */
  async checkForDeletions() {
    const known = knownAccounts(this.state.stores, this.serverUrl).filter(({owner}) => owner);
    if (known.length === 0) return;
    const reply = await createBackend(this.serverUrl).post('/auth/deleted', {known});
    const dropped = await this.dropDeleted(deletedSchema.parse(reply.data).deletedIds);
    if (dropped > 0 && !this.state.session) await this.change({ending: 'deleted'});
  }

  /** Version 1.0.0 kept no list of stores, and a reset keystore has lost it. */
  private async findStores() {
    const {session, deletedIds} = this.state;
    const ids = (await this.device.listStores()).filter(id => !deletedIds.includes(id));
    this.state.stores = ids.map(unclaimedStore);
    if (!session) return;
    const owner = session.config.localMode ? this.device.localOwner() : undefined;
    await this.setSession({...session, account: {...session.account, owner}});
  }

  private setSession(session: NonNullable<Saved['session']>) {
    const server = serverOf(this.serverUrl, session.config);
    const stores = withStoreFor(this.state.stores, session.account, server);
    return this.change({session, stores, ending: undefined});
  }

  private async end(ending?: SessionState['ending']) {
    const deletedId = ending && ending !== 'expired' && this.state.session?.account.id;
    // The deletion is saved with the end of the session, so that a kill cannot part them.
    this.state = {...this.state, session: undefined, ending};
    await (deletedId ? this.dropDeleted([deletedId]) : this.change({}));
  }

  /** Removes the stores whose latest account was deleted, and returns how many. */
  private async dropDeleted(accountIds: string[]) {
    let count = 0;
    for (const accountId of accountIds) {
      const store = this.state.stores.find(kept => kept.accountIds[0] === accountId);
      if (!store) continue;
      const deletedAccountIds = [accountId, ...this.state.deletedAccountIds];
      this.state.deletedAccountIds = deletedAccountIds.slice(0, MAX_KNOWN_ACCOUNTS);
      await this.removeStore(store.id);
      count++;
    }
    return count;
  }

  private async eraseAgain() {
    if (this.state.deletedIds.length === 0) return;
    for (const id of this.state.deletedIds) await this.device.eraseStore(id);
    await this.change({deletedIds: []});
  }

  private change(change: Partial<SessionState>) {
    this.state = {...this.state, ...change};
    this.events.emit('change');
    return this.device.writeSecret(JSON.stringify(this.state));
  }
}
