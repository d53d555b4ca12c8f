import {type Box, clamp, moved} from './geometry';
import type {Picture} from './reading';
import type {Model, ModelName, Tensor} from './runtime';
import {decodeStrip, type Strip} from './strip';
import {textBoxesIn} from './textBoxes';

export type Models = Record<ModelName, Model>;

/** The recogniser was trained at 32, 48 and 64 pixels. Its cost grows with the square. */
export const QUICK = 32;
export const CAREFUL = 48;

const DETECTOR_GRID = 32;
const STRIP_GRID = 16;
const LONGEST_STRIP = 24;

const onGrid = (size: number, grid: number) => Math.max(1, Math.round(size / grid)) * grid;

const floats = (values: number[], dims: number[]): Tensor => ({
  data: Float32Array.from(values),
  dims,
});

/** The x and then the y coordinates of `count` evenly spaced points around a middle. */
function ramp(count: number, x: number, y: number, stepX: number, stepY: number): Float32Array {
  const values = new Float32Array(2 * count);
  for (let at = 0, offset = (1 - count) / 2; at < count; at++, offset++) {
    values[at] = x + offset * stepX;
    values[count + at] = y + offset * stepY;
  }
  return values;
}

/** Points the text model at parts of one picture. All boxes are in the picture's pixels. */
export class Lens {
  readonly whole: Box;
  private readonly pixels: Tensor;

  constructor(
    private readonly models: Models,
    private readonly picture: Picture,
  ) {
    const {data, width, height} = picture;
    // The runtimes refuse subclasses of Uint8Array, such as a Buffer.
    this.pixels = {
      data: new Uint8Array(data.buffer, data.byteOffset, data.length),
      dims: [data.length],
    };
    this.whole = {x: width / 2, y: height / 2, angle: 0, length: width, height};
  }

  /** The lines of text in a region, looked at with about `pixels` pixels. */
  async findLines(region: Box, pixels: number): Promise<Box[]> {
    const zoom = Math.sqrt(pixels / (region.length * region.height));
    const width = onGrid(region.length * zoom, DETECTOR_GRID);
    const height = onGrid(region.height * zoom, DETECTOR_GRID);
    const scale = Math.max(region.length / width, region.height / height);
    const x = await this.sample(
      {...region, length: width * scale, height: height * scale},
      width,
      height,
    );
    const {edges} = await this.models.detector.run({x});
    return textBoxesIn(edges!.data as Int32Array).map(box => ({
      ...moved(region, (box.x - width / 2) * scale, (box.y - height / 2) * scale),
      angle: region.angle + box.angle,
      length: box.length * scale,
      height: box.height * scale,
    }));
  }

  /** `widen` stretches the letters, which gives narrow ones a step each. */
  async read(box: Box, height = QUICK, widen = 1.15): Promise<Strip> {
    const aspect = clamp((widen * box.length) / box.height, 1, LONGEST_STRIP);
    const x = await this.sample(box, onGrid(aspect * height, STRIP_GRID), height);
    const {best, costs} = await this.models.recognizer.run({x});
    return decodeStrip(box, best!.data as Int32Array, costs!.data as Float32Array);
  }

  private async sample(box: Box, width: number, height: number): Promise<Tensor> {
    const {picture} = this;
    const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
    const [along, down] = [box.length / width, box.height / height];
    const {patch} = await this.models.sampler.run({
      pixels: this.pixels,
      size: floats([picture.width, picture.height], [2, 1, 1]),
      reach: floats([Math.max(1, Math.round(down / 2))], [1]),
      columns: {
        data: ramp(width, box.x - 0.5, box.y - 0.5, cos * along, sin * along),
        dims: [2, 1, width],
      },
      rows: {data: ramp(height, 0, 0, -sin * down, cos * down), dims: [2, height, 1]},
    });
    return {data: patch!.data, dims: [1, 1, height, width]};
  }
}
