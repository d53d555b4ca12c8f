import fc from 'fast-check';
import {CARD_SHAPE, cropUnder, framingIn} from './guide';

const size = (min, max) =>
  fc.record({width: fc.integer({min, max}), height: fc.integer({min, max})});

test('the crop is what lies under the drawn guide, on any screen and camera', () => {
  fc.assert(
    fc.property(size(200, 1_400), size(480, 4_000), (room, frame) => {
      const {preview, guide} = framingIn(room, CARD_SHAPE);
      const crop = cropUnder({preview, guide}, frame);
      const zoom = Math.max(preview.width / frame.width, preview.height / frame.height);
      const onScreen = {
        x: crop.x * zoom - (frame.width * zoom - preview.width) / 2,
        y: crop.y * zoom - (frame.height * zoom - preview.height) / 2,
        width: crop.width * zoom,
        height: crop.height * zoom,
      };
      for (const [side, value] of Object.entries(onScreen)) {
        expect(Math.abs(value - guide[side])).toBeLessThanOrEqual(zoom * 1.001);
      }
      expect(crop.x + crop.width).toBeLessThanOrEqual(frame.width);
      expect(crop.y + crop.height).toBeLessThanOrEqual(frame.height);
      expect(preview.height).toBeLessThanOrEqual(room.height + 1e-9);
    }),
    {seed: 1},
  );
});
