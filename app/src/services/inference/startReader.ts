import {type LoadModel, onnxModel, SESSION_OPTIONS} from '@deckbuilder/core/recognition/runtime';
import {scanReaderOn} from '@deckbuilder/core/tracking/scanReader';
import {CachesDirectoryPath, copyFileAssets, MainBundlePath} from '@dr.pogodin/react-native-fs';
import {InferenceSession, Tensor} from 'onnxruntime-react-native';
import {Platform} from 'react-native';
// Metro's inline requires put this off, and so the native bindings, until a model is first loaded.

async function bundledPath(file: string) {
  if (Platform.OS === 'ios') return `${MainBundlePath}/models/${file}`;
  // Android's assets are not files. Copying each time means that an update never meets an old copy.
  const copy = `${CachesDirectoryPath}/${file}`;
  await copyFileAssets(`models/${file}`, copy);
  return copy;
}

const loadModel: LoadModel = async name => {
  const session = await InferenceSession.create(await bundledPath(`${name}.onnx`), SESSION_OPTIONS);
  return onnxModel(session, Tensor);
};

export const startReader = () => scanReaderOn(loadModel);
