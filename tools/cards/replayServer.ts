import {randomUUID} from 'node:crypto';
import type {Nonce, Session} from '@deckbuilder/core/api/account';
import {createBackend} from '@deckbuilder/core/api/backend';
import {buildApp} from '@deckbuilder/server/app';
import {IN_MEMORY} from '@deckbuilder/server/db/database';
import {readSettings} from '@deckbuilder/server/settings';

/** The command is bundled, and `npm run` starts it in the project's root. */
const migrationsFolder = 'server/db/migrations';

/** The real server, in memory and on loopback, with a clock that moves only when it is told to. */
export async function startReplayServer() {
  let time = Date.now();
  const now = () => time;
  const env = {DATA_DIR: IN_MEMORY, LOG_LEVEL: 'error', REQUESTS_PER_MINUTE: '1000000'};
  const app = await buildApp(readSettings(env), {now, migrationsFolder, logStream: process.stderr});
  const address = await app.listen({host: '127.0.0.1', port: 0});

  function backendFor(token?: string) {
    const backend = createBackend(address, token);
    backend.defaults.proxy = false;
    return backend;
  }

  /** A client that is signed in to a new account. */
  async function signUp() {
    const guest = backendFor();
    const {nonce, hashedNonce} = (await guest.post<Nonce>('/auth/nonce', {})).data;
    const credential = (await guest.post('/auth/local', {hashedNonce, subject: randomUUID()})).data;
    return backendFor(
      (await guest.post<Session>('/auth/apple', {...credential, nonce})).data.token,
    );
  }

  return {now, wait: (ms: number) => (time += ms), signUp, close: () => app.close()};
}

export type ReplayServer = Awaited<ReturnType<typeof startReplayServer>>;
