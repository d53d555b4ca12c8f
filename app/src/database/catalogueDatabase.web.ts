import type {Database} from '@deckbuilder/core/catalogue/database';
import {wrap} from 'comlink';
import {once} from 'es-toolkit/function';
import type {WorkerDatabase} from './sqliteWorker.web';

/** One for the page, since only one worker can hold the files. */
const startWorker = once(() => {
  const worker = new Worker(new URL('./sqliteWorker.web.ts', import.meta.url), {type: 'module'});
  const started = new Promise<void>((resolve, reject) => {
    worker.addEventListener('message', () => resolve(), {once: true});
    worker.onerror = () => reject(new Error('SQLite could not be started.'));
  });
  return {started, remote: wrap<WorkerDatabase>(worker)};
});

async function sqlite() {
  const {started, remote} = startWorker();
  await started;
  return {remote};
}

/** The catalogue's file, in the browser's private file system. */
export const catalogueDatabase = (name: string): Database => ({
  text: async (sql, values) => (await sqlite()).remote.text(name, sql, values),
  transact: async statements => (await sqlite()).remote.transact(name, statements),
  erase: async () => (await sqlite()).remote.erase(name),
});
