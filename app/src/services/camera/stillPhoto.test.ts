import {unlink} from '@dr.pogodin/react-native-fs';
import {launchCamera} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';
import {takePhoto} from './stillPhoto';

jest.mock('@dr.pogodin/react-native-fs', () => ({unlink: jest.fn(async () => {})}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {requestCameraPermission: jest.fn()},
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({assets: [{uri: 'file:///photo.jpg'}]})),
}));
jest.mock('react-native-nitro-image', () => {
  const imageOf = (width: number, height: number): object => ({
    width,
    height,
    resize: imageOf,
    resizeAsync: async (...size: [number, number]) => imageOf(...size),
    toRawPixelData: () => ({buffer: new ArrayBuffer(4), width, height, pixelFormat: 'RGBA'}),
    saveToTemporaryFileAsync: async () => `/cache/${width}x${height}.jpg`,
  });
  return {Images: {loadFromFileAsync: async () => imageOf(4032, 3024)}};
});

test('a refused camera is reported, and the picker is not opened', async () => {
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(false);
  await expect(takePhoto('camera', 4096)).rejects.toMatchObject({code: 'noCamera'});
  expect(launchCamera).not.toHaveBeenCalled();
});

test('a photo keeps the size that was asked for, and its small copy is deleted afterwards', async () => {
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(true);
  const photo = await takePhoto('camera', 4096);
  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({maxWidth: 4096, maxHeight: 4096}),
  );
  expect(photo).toMatchObject({
    picture: {width: 4032, height: 3024},
    previewUri: 'file:///cache/1600x1200.jpg',
  });
  photo!.release();
  expect(unlink).toHaveBeenCalledWith('/cache/1600x1200.jpg');
});
