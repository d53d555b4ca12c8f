import {toPicture} from './nativePicture';

const VALUES = {R: 10, G: 20, B: 30, A: 255, X: 0};

test.each(['RGBA', 'BGRA', 'ARGB', 'ABGR', 'RGBX', 'XBGR'])('%s keeps its colours', pixelFormat => {
  const {buffer} = Uint8Array.from(pixelFormat.repeat(2), channel => VALUES[channel]);
  const {data, order} = toPicture({buffer, width: 2, height: 1, pixelFormat});
  expect([...'rgb'].map(channel => data[4 + order.indexOf(channel)])).toEqual([10, 20, 30]);
});
