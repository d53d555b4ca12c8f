import {expose} from 'comlink';
import {env, InferenceSession, Tensor as OnnxTensor} from 'onnxruntime-web/wasm';
import {
  type Model,
  type ModelName,
  onnxModel,
  SESSION_OPTIONS,
  type Tensor,
} from '@deckbuilder/core/recognition/runtime';

env.wasm.numThreads = 1;

const models = new Map<ModelName, Model>();

const host = {
  async load(name: ModelName, url: string) {
    models.set(name, onnxModel(await InferenceSession.create(url, SESSION_OPTIONS), OnnxTensor));
  },

  async run(name: ModelName, inputs: Record<string, Tensor>): Promise<Record<string, Tensor>> {
    const outputs = Object.entries(await models.get(name)!.run(inputs));
    // The runtime's tensors keep their data behind a getter, which a message would not carry.
    return Object.fromEntries(outputs.map(([key, {data, dims}]) => [key, {data, dims}]));
  },
};
export type ModelHost = typeof host;

expose(host);
