import {CachesDirectoryPath, copyFileAssets, MainBundlePath} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {type LoadModel, onnxModel, SESSION_OPTIONS} from '@deckbuilder/core/recognition/runtime';

async function bundledPath(file: string) {
  if (Platform.OS === 'ios') return `${MainBundlePath}/models/${file}`;
  // Android's assets are not files. Copying each time means that an update never meets an old copy.
  const copy = `${CachesDirectoryPath}/${file}`;
  await copyFileAssets(`models/${file}`, copy);
  return copy;
}

export const loadModel: LoadModel = async name => {
  // Importing the runtime installs its native bindings, which the rest of the app can do without.
  const {InferenceSession, Tensor} = await import('onnxruntime-react-native');
  const session = await InferenceSession.create(await bundledPath(`${name}.onnx`), SESSION_OPTIONS);
  return onnxModel(session, Tensor);
};
