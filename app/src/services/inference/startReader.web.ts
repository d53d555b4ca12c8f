import {Refusal} from '@deckbuilder/core/shared/refusal';
import type {ScanReader} from '@deckbuilder/core/tracking/scanReader';
import {transferHandlers, wrap} from 'comlink';
import type {StartInWorker} from './readerWorker.web';

// A callback, such as one for progress, cannot be copied to the worker, so it is called from there.
transferHandlers.set('proxy', {
  ...transferHandlers.get('proxy')!,
  canHandle: (value): value is unknown => typeof value === 'function',
});

/** The whole reader runs in a worker, so that the preview and the tray stay smooth. */
export async function startReader(): Promise<ScanReader> {
  const worker = new Worker(new URL('./readerWorker.web.ts', import.meta.url), {type: 'module'});
  const failure = new Promise<never>((_, reject) => {
    worker.onerror = () =>
      reject(new Refusal('readerFailed', 'The text model could not be started.'));
  });
  try {
    return await Promise.race([wrap<StartInWorker>(worker)(), failure]);
  } catch (error) {
    worker.terminate();
    throw error;
  }
}
