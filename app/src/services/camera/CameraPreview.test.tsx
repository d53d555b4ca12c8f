import {framingIn} from '@deckbuilder/core/tracking/guide';
import {act, render} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {phone} from '../../../../testing/support/cameraSessionFake';
import {CameraPreview} from './CameraPreview';

jest.unmock('react-native-vision-camera');
jest.mock(
  'react-native-nitro-modules',
  () => require('../../../../testing/support/cameraSessionFake').nitroModules,
);
jest.mock(
  'react-native-vision-camera-worklets',
  () => require('../../../../testing/support/cameraSessionFake').cameraWorklets,
);

const framing = framingIn({width: 300, height: 400}, 0.7);
const happen = (event = () => {}) => act(async () => void event());
const appBecomes = state =>
  happen(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

async function show(props = {}) {
  const heard = {onStatus: jest.fn(), onFail: jest.fn(), onFrame: jest.fn()};
  const preview = more => <CameraPreview framing={framing} torch={false} {...heard} {...more} />;
  const {rerender, unmount} = render(preview(props));
  await happen();
  return {...heard, unmount, change: more => happen(() => rerender(preview(more)))};
}

beforeEach(() => {
  phone.reset();
  jest.clearAllMocks();
});

test('torch and zoom wait until the camera has opened, and it starts zoomed in', async () => {
  const {onFail, onStatus, change} = await show({torch: true});
  expect(phone.isWanted).toBe(true);
  expect(onStatus).toHaveBeenLastCalledWith('starting');
  await happen(phone.open);
  expect(phone).toMatchObject({zoom: 2.5, torch: 'on'});
  expect(onStatus).toHaveBeenLastCalledWith(expect.objectContaining({hasTorch: true, maxZoom: 8}));
  await change({zoom: 20});
  expect(phone).toMatchObject({zoom: 8, torch: 'off'});
  expect(onFail).not.toHaveBeenCalled();
});

test('a refused torch or zoom is no fault, but a broken camera is', async () => {
  phone.refusesControls = true;
  const {onFail} = await show({torch: true});
  await happen(phone.open);
  expect(onFail).not.toHaveBeenCalled();
  await happen(() => phone.emit('Error', new Error('Fatal camera error')));
  expect(onFail).toHaveBeenCalledWith('unavailable');
});

test('the camera stops in the background, and returns with its torch and zoom', async () => {
  await show({torch: true, zoom: 2});
  await happen(phone.open);
  await appBecomes('background');
  expect(phone).toMatchObject({isWanted: false, torch: 'off'});
  await appBecomes('active');
  await happen(phone.open);
  expect(phone).toMatchObject({isWanted: true, torch: 'on', zoom: 2});
});

test('while another app has the camera, that is said, and it then starts by itself', async () => {
  const {onFail, onStatus} = await show();
  await happen(() => phone.emit('InterruptionStarted', 'unknown'));
  expect(onStatus).toHaveBeenLastCalledWith('busy');
  await happen(phone.open);
  expect(phone.zoom).toBe(2.5);
  expect(onFail).not.toHaveBeenCalled();
});

test('a start that fails after the preview has gone is not reported', async () => {
  let fail;
  phone.configuring = new Promise((_, reject) => (fail = reject));
  const {onFail, unmount} = await show();
  unmount();
  await happen(() => fail(new Error('Unbound')));
  expect(onFail).not.toHaveBeenCalled();
});

test('a refused permission is reported, and no camera is started', async () => {
  phone.permission = 'denied';
  const {onFail} = await show();
  expect(onFail).toHaveBeenCalledWith('denied');
  expect(phone.isWanted).toBe(false);
});
