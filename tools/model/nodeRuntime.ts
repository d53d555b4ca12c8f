import {type LoadModel, onnxModel, SESSION_OPTIONS} from '@deckbuilder/core/recognition/runtime';
import {InferenceSession, Tensor} from 'onnxruntime-node';
import {modelPath} from './prepare';

export const loadNodeModel: LoadModel = async name =>
  onnxModel(await InferenceSession.create(modelPath(name), SESSION_OPTIONS), Tensor);
