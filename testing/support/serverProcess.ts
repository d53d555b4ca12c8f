import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {createBackend} from '@deckbuilder/core/api/backend';
import type {Session} from '@deckbuilder/core/api/account';
import type {Environment} from '@deckbuilder/server/settings';

export const serverProcess = (env: Environment) =>
  spawn(process.execPath, ['--import=tsx', 'server/main.ts'], {
    env: {PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'error', CATALOGUE_JOB: 'off', ...env},
  });

/** The real server in a process of its own, on a free loopback port, once it listens. */
export async function spawnServer(env: Environment) {
  const child = serverProcess(env);
  let errors = '';
  child.stderr.on('data', text => (errors += text));
  const exited = once(child, 'close');
  const [line] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exited.then(() => Promise.reject(new Error(errors))),
  ]);
  const address: string = line.split(' ').at(-1);

  async function signIn(subject: string): Promise<Session> {
    const backend = createBackend(address);
    backend.defaults.proxy = false;
    const {nonce, hashedNonce} = (await backend.post('/auth/nonce', {})).data;
    const credential = (await backend.post('/auth/local', {hashedNonce, subject})).data;
    return (await backend.post('/auth/apple', {...credential, nonce})).data;
  }

  /** Returns the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return (await exited)[0];
  }

  return {address, child, signIn, stop};
}
