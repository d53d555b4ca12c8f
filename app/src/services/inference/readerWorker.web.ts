import {type LoadModel, onnxModel, SESSION_OPTIONS} from '@deckbuilder/core/recognition/runtime';
import {scanReaderOn} from '@deckbuilder/core/tracking/scanReader';
import {expose, proxy} from 'comlink';
import {env, InferenceSession, Tensor} from 'onnxruntime-web/wasm';

env.wasm.numThreads = 1;

const loadModel: LoadModel = async name => {
  const {href} = new URL(`../../../assets/models/${name}.onnx`, import.meta.url);
  return onnxModel(await InferenceSession.create(href, SESSION_OPTIONS), Tensor);
};

const start = async () => proxy(await scanReaderOn(loadModel));
export type StartInWorker = typeof start;

expose(start);
