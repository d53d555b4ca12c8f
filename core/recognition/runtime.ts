/** `npm run model` writes each of these to app/assets/models/NAME.onnx. */
export const MODEL_NAMES = ['sampler', 'edges', 'detector', 'recognizer'] as const;
export type ModelName = (typeof MODEL_NAMES)[number];

export interface Tensor {
  data: Uint8Array | Int32Array | Float32Array;
  dims: readonly number[];
}

export interface Model {
  run(inputs: Record<string, Tensor>): Promise<Record<string, Tensor>>;
}

export type LoadModel = (name: ModelName) => Promise<Model>;

interface OnnxSession {
  run(inputs: never): Promise<unknown>;
}

type OnnxTensorClass = new (data: never, dims: readonly number[]) => unknown;

/** Pass these to `InferenceSession.create`. One thread leaves the other cores to the camera. */
export const SESSION_OPTIONS = {
  intraOpNumThreads: 1,
  interOpNumThreads: 1,
  // Strips come in many widths, and a memory plan would be kept for each.
  enableMemPattern: false,
  graphOptimizationLevel: 'all',
} as const;

/** Adapts a session and the `Tensor` class of onnxruntime-node, -web or -react-native. */
export function onnxModel(session: OnnxSession, OnnxTensor: OnnxTensorClass): Model {
  return {
    async run(inputs) {
      const feeds = Object.entries(inputs).map(([name, {data, dims}]) => [
        name,
        new OnnxTensor(data as never, dims),
      ]);
      return (await session.run(Object.fromEntries(feeds) as never)) as Record<string, Tensor>;
    },
  };
}
