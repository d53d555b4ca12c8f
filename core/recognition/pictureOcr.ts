import {EDGE_SPAN_PX, edgesFrom, sidesOf} from './edges';
import {type Box, clamp, moved, type Point} from './geometry';
import {type Outline, outlinesAmong} from './outlines';
import type {Picture} from './reading';
import type {Model, ModelName, Tensor} from './runtime';
import {decodeStrip, type Strip} from './strip';
import {textBoxesIn} from './textBoxes';

export type Models = Record<ModelName, Model>;

/** The recogniser was trained at 32, 48 and 64 pixels. Its cost grows with the square. */
export const FAST_HEIGHT_PX = 32;
export const ACCURATE_HEIGHT_PX = 48;

/** The standard deviation that a patch is stretched to. */
const CONTRAST = 0.45;
/** The recogniser reads blurred letters better when they are faint too. */
export const LOW_CONTRAST = 0.13;
/** Lets the detector find faint print in a region that also holds something bright. */
export const HIGH_CONTRAST = 1;

const DETECTOR_GRID_PX = 32;
const STRIP_GRID_PX = 16;
const LONGEST_STRIP_HEIGHTS = 24;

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

/** `count` × `count` overlapping parts of a region, each `share` of its size, from the middle outwards. */
export function tilesOf(region: Box, share: number, count: number): Box[] {
  const offsets = Array.from({length: count}, (_, at) => (at / (count - 1) - 0.5) * (1 - share));
  return offsets
    .flatMap(down => offsets.map(along => ({along, down})))
    .sort((a, b) => Math.hypot(a.along, a.down) - Math.hypot(b.along, b.down))
    .map(({along, down}) => ({
      ...moved(region, along * region.length, down * region.height),
      angle: region.angle,
      length: share * region.length,
      height: share * region.height,
    }));
}

/** Points the text model at parts of one picture. All boxes are in the picture's pixels. */
export class PictureOcr {
  private readonly pixels: Tensor;

  constructor(
    private readonly models: Models,
    private readonly picture: Picture,
    /** The part of the picture in which cards are looked for. */
    readonly whole: Box = {
      x: picture.width / 2,
      y: picture.height / 2,
      angle: 0,
      length: picture.width,
      height: picture.height,
    },
  ) {
    const {data} = picture;
    // The runtimes refuse subclasses of Uint8Array, such as a Buffer.
    this.pixels = {
      data: new Uint8Array(data.buffer, data.byteOffset, data.length),
      dims: [data.length],
    };
  }

  within = (region: Box) => new PictureOcr(this.models, this.picture, region);

  shows = ({x, y}: Point) => x >= 0 && y >= 0 && x < this.picture.width && y < this.picture.height;

  /** The lines of text in a region, looked at with about `pixels` pixels. */
  async findLines(region: Box, pixels: number, contrast = CONTRAST): Promise<Box[]> {
    const zoom = Math.sqrt(pixels / (region.length * region.height));
    const width = onGrid(region.length * zoom, DETECTOR_GRID_PX);
    const height = onGrid(region.height * zoom, DETECTOR_GRID_PX);
    const scale = Math.max(region.length / width, region.height / height);
    const x = await this.sample(
      {...region, length: width * scale, height: height * scale},
      width,
      height,
      contrast,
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
  async read(box: Box, height = FAST_HEIGHT_PX, widen = 1.2, contrast = CONTRAST): Promise<Strip> {
    const aspect = clamp((widen * box.length) / box.height, 1, LONGEST_STRIP_HEIGHTS);
    const x = await this.sample(box, onGrid(aspect * height, STRIP_GRID_PX), height, contrast);
    const {best, costs} = await this.models.recognizer.run({x});
    return decodeStrip(box, best!.data as Int32Array, costs!.data as Float32Array);
  }

  /** The outlines that may be a card's, the best first. */
  async findOutlines(region: Box, limit: number): Promise<Outline[]> {
    const scale = Math.hypot(region.length, region.height) / (EDGE_SPAN_PX - 8);
    const [width, height] = [Math.ceil(region.length / scale), Math.ceil(region.height / scale)];
    const x = await this.sample(
      {...region, length: width * scale, height: height * scale},
      width,
      height,
    );
    const found = await this.models.edges.run({x});
    const [angles, distances, support] = [found.angles, found.distances, found.support].map(
      tensor => tensor!.data as Float32Array,
    );
    const edges = [...edgesFrom(angles!, distances!, support!), ...sidesOf(width, height)];
    return outlinesAmong(edges, limit).map(outline => ({
      ...outline,
      corners: outline.corners.map(corner => moved(region, corner.x * scale, corner.y * scale)),
    }));
  }

  /** The brightness in a box, row by row, around 0. */
  async patch(box: Box, width: number, height: number, contrast = CONTRAST): Promise<Float32Array> {
    const {picture} = this;
    const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
    const [along, down] = [box.length / width, box.height / height];
    const rowStep = moved({x: 0, y: 0, angle: box.angle}, -Math.tan(box.slant ?? 0) * down, down);
    const {patch} = await this.models.sampler.run({
      pixels: this.pixels,
      size: floats([picture.width, picture.height], [2, 1, 1]),
      reach: floats([Math.max(1, Math.round(down / 2))], [1]),
      contrast: floats([contrast], [1]),
      columns: {
        data: ramp(width, box.x - 0.5, box.y - 0.5, cos * along, sin * along),
        dims: [2, 1, width],
      },
      rows: {data: ramp(height, 0, 0, rowStep.x, rowStep.y), dims: [2, height, 1]},
    });
    return patch!.data as Float32Array;
  }

  private async sample(
    box: Box,
    width: number,
    height: number,
    contrast?: number,
  ): Promise<Tensor> {
    return {data: await this.patch(box, width, height, contrast), dims: [1, 1, height, width]};
  }
}
