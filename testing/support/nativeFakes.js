/* global jest */
// Libraries whose native halves are absent under Jest, and that ship no mock of their own.
jest.mock('react-native-encrypted-storage', () => ({
  getItem: jest.fn(async () => null),
  setItem: jest.fn(async () => {}),
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Operation: {LOGIN: 1},
    Scope: {EMAIL: 0},
    Error: {CANCELED: '1001'},
    performRequest: jest.fn(),
  },
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  MainBundlePath: '/bundle',
  exists: jest.fn(async () => false),
  writeFile: jest.fn(async () => {}),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn(async () => {})}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  useCameraDevice: () => ({hasTorch: true}),
  useCameraPermission: () => ({hasPermission: true}),
  useFrameOutput: options => options,
}));
jest.mock('onnxruntime-react-native', () => ({
  InferenceSession: {create: jest.fn(async () => ({}))},
}));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createSynchronizable: () => ({}),
}));
