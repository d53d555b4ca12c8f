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
  DocumentDirectoryPath: '/documents',
  MainBundlePath: '/bundle',
  mkdir: jest.fn(async () => {}),
  exists: jest.fn(async () => false),
  writeFile: jest.fn(async () => {}),
}));
// Real SQLite, behind the calls of op-sqlite that the app makes.
jest.mock('@op-engineering/op-sqlite', () => ({
  open() {
    const sqlite = new (require('libsql'))(':memory:');
    const run = ([sql, values = []]) => sqlite.prepare(sql).run(values);
    return {
      execute: async (sql, values = []) => ({rows: sqlite.prepare(sql).all(values)}),
      executeBatch: async batch => sqlite.transaction(() => batch.forEach(run))(),
      delete: () => sqlite.close(),
    };
  },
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
