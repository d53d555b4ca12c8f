import {wrap} from 'comlink';
import type {LoadModel} from '@deckbuilder/core/recognition/runtime';
import type {ModelHost} from './modelWorker.web';

let running: ReturnType<typeof startWorker> | undefined;

function startWorker() {
  const worker = new Worker(new URL('./modelWorker.web.ts', import.meta.url), {type: 'module'});
  const failure = new Promise<never>((_, reject) => {
    worker.onerror = () => reject(new Error('The text model could not be started.'));
  });
  return {worker, host: wrap<ModelHost>(worker), failure};
}

/** The models run in a worker, so that the preview and the tray stay smooth. */
export const loadModel: LoadModel = async name => {
  const current = (running ??= startWorker());
  const {href} = new URL(`../../../assets/models/${name}.onnx`, import.meta.url);
  try {
    await Promise.race([current.host.load(name, href), current.failure]);
  } catch (error) {
    // The runtime never recovers from a failed start, so a retry needs a new worker.
    current.worker.terminate();
    if (running === current) running = undefined;
    throw error;
  }
  return {run: inputs => current.host.run(name, inputs)};
};
