import type {AxiosInstance} from 'axios';
import {createNanoEvents} from 'nanoevents';
import {z} from 'zod';
import {
  type Account,
  accountSchema,
  deletionSchema,
  type Nonce,
  nonceSchema,
  sessionSchema,
  type SignIn,
} from '../api/account';
import {createBackend, failureOf} from '../api/backend';
import {configSchema, type ServerConfig} from '../api/config';

const savedSchema = z.object({
  serverUrl: z.string().optional(),
  session: sessionSchema.extend({config: configSchema}).optional(),
  /** Erased again at the next start, in case a write was under way the first time. */
  deletedIds: z.array(z.string()),
});
type Saved = z.infer<typeof savedSchema>;

export interface SessionState extends Saved {
  /** Why the user is back at sign-in. */
  ending?: 'expired' | 'deleted' | 'deletedNotRevoked';
}

/** What the platform provides. */
export interface SessionDevice {
  defaultServerUrl: string;
  readSecret(): Promise<string | null>;
  writeSecret(text: string): Promise<void>;
  eraseAccount(accountId: string): Promise<void>;
}

/** Asks the user who they are. Undefined means that they backed out. */
export type Authorize = (
  config: ServerConfig,
  nonce: Nonce,
  server: AxiosInstance,
) => Promise<SignIn | undefined>;

/** Who is signed in on this device. It keeps enough to start without a connection. */
export class SessionKeeper {
  state: SessionState = {deletedIds: []};
  private readonly events = createNanoEvents<{change(): void}>();
  private client?: {token: string; backend: AxiosInstance};

  constructor(private readonly device: SessionDevice) {}

  get serverUrl() {
    return this.state.serverUrl ?? this.device.defaultServerUrl;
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
    try {
      this.state = savedSchema.parse(JSON.parse((await this.device.readSecret()) ?? ''));
    } catch {
      // Nothing is saved, or the keystore has been reset. Signing in again loses no records.
    }
    if (this.state.deletedIds.length > 0) {
      for (const id of this.state.deletedIds) await this.device.eraseAccount(id);
      await this.change({deletedIds: []});
    }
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
    const session = sessionSchema.parse((await server.post('/auth/apple', proof)).data);
    await this.change({session: {...session, config}, ending: undefined});
  }

  /** Renews the kept account and configuration. Offline, they stay as they are. */
  async refresh() {
    try {
      const [reply, config] = await Promise.all([this.backend.get('/account'), this.fetchConfig()]);
      await this.setAccount(accountSchema.parse(reply.data), config);
    } catch {}
  }

  async setAccount(account: Account, config?: ServerConfig) {
    const {session} = this.state;
    if (session?.account.id !== account.id) return;
    // An equal configuration keeps its identity, since the app's services are built from it.
    const isSame = !config || JSON.stringify(config) === JSON.stringify(session.config);
    await this.change({session: {...session, account, config: isSame ? session.config : config}});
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

  private async end(ending?: SessionState['ending']) {
    const {session, deletedIds} = this.state;
    const deletedId = ending && ending !== 'expired' ? session?.account.id : undefined;
    await this.change({session: undefined, ending, deletedIds: deletedIds.concat(deletedId ?? [])});
    if (deletedId) await this.device.eraseAccount(deletedId);
  }

  private change(change: Partial<SessionState>) {
    this.state = {...this.state, ...change};
    this.events.emit('change');
    return this.device.writeSecret(JSON.stringify(this.state));
  }
}
