import {moved, offsetFrom} from '@deckbuilder/core/recognition/geometry';
import type {Picture, Reading} from '@deckbuilder/core/recognition/reading';
import {ensure} from '@deckbuilder/core/shared/collections';
import {seededRandom} from '@deckbuilder/core/shared/random';
import {THUMBNAIL_SIZE} from '@deckbuilder/core/tracking/cameraFrame';
import {CARD_SHAPE} from '@deckbuilder/core/tracking/guide';
import sharp from 'sharp';
import {DEFAULT_TABLE, DEFAULT_WIDTH, FULL_SIZE, type Placed, type Shot} from './cameraClip';
import {makeReading} from './makeReading';

const {exp, floor} = Math;
const {width: WIDTH, height: HEIGHT} = THUMBNAIL_SIZE;
/** The frame's height in widths. A thumbnail squeezes it slightly. */
const TALL = FULL_SIZE.height / FULL_SIZE.width;
const NOISE_LEVELS = 3;
const noise = Float32Array.from({length: 8_191}, seededRandom(1));

const sprites = new Map<Buffer, Promise<{data: Buffer; info: {width: number; height: number}}>>();

const spriteOf = (picture: Buffer) =>
  ensure(sprites, picture, () =>
    sharp(picture).resize(WIDTH).ensureAlpha().raw().toBuffer({resolveWithObject: true}),
  );

/** In widths of the frame, from its top left corner. */
const middleOf = ({x = 0, y = 0, degrees = 0}: Placed) => ({
  x: 0.5 + x,
  y: (0.5 + y) * TALL,
  angle: (degrees * Math.PI) / 180,
});

async function paint(canvas: Float32Array, placed: Placed) {
  const {data, info} = await spriteOf(placed.picture);
  const {width, height} = info;
  const scale = width / (placed.width ?? DEFAULT_WIDTH);
  const middle = middleOf(placed);
  const [cos, sin] = [scale * Math.cos(middle.angle), scale * Math.sin(middle.angle)];
  for (let at = 0; at < WIDTH * HEIGHT; at++) {
    const x = ((at % WIDTH) + 0.5) / WIDTH - middle.x;
    const y = ((floor(at / WIDTH) + 0.5) / HEIGHT) * TALL - middle.y;
    const across = x * cos + y * sin + (width - 1) / 2;
    const down = y * cos - x * sin + (height - 1) / 2;
    if (across <= -1 || down <= -1 || across >= width || down >= height) continue;
    let cover = 0;
    let red = 0;
    let green = 0;
    let blue = 0;
    const left = floor(across);
    const top = floor(down);
    for (let corner = 0; corner < 4; corner++) {
      const column = left + (corner % 2);
      const row = corner < 2 ? top : top + 1;
      if (column < 0 || row < 0 || column >= width || row >= height) continue;
      const from = (row * width + column) * 4;
      const near =
        (corner % 2 ? across - left : 1 + left - across) *
        (corner < 2 ? 1 + top - down : down - top);
      const weight = (near * data[from + 3]!) / 255;
      cover += weight;
      red += weight * data[from]!;
      green += weight * data[from + 1]!;
      blue += weight * data[from + 2]!;
    }
    canvas[at * 4] = canvas[at * 4]! * (1 - cover) + red;
    canvas[at * 4 + 1] = canvas[at * 4 + 1]! * (1 - cover) + green;
    canvas[at * 4 + 2] = canvas[at * 4 + 2]! * (1 - cover) + blue;
  }
}

function blurred(canvas: Float32Array, sigma: number, stride: number) {
  const [near, far] = [exp(-0.5 / sigma ** 2), exp(-2 / sigma ** 2)];
  const result = canvas.slice();
  for (let at = 2 * stride; at < canvas.length - 2 * stride; at++) {
    const nearby = canvas[at - stride]! + canvas[at + stride]!;
    const further = canvas[at - 2 * stride]! + canvas[at + 2 * stride]!;
    result[at] = (canvas[at]! + near * nearby + far * further) / (1 + 2 * near + 2 * far);
  }
  return result;
}

/** The thumbnail that a camera would deliver for a shot that fills the guide, with sensor noise. */
export async function thumbnailOf(shot: Shot, frameNumber = 0): Promise<Picture> {
  const {pictures, table = DEFAULT_TABLE, blur, brightness = 1} = shot;
  const color = Buffer.from(`${table.slice(1)}ff`, 'hex');
  let canvas = new Float32Array(Buffer.alloc(WIDTH * HEIGHT * 4, color));
  for (const placed of pictures) await paint(canvas, placed);
  if (blur) {
    const sigma = (blur * WIDTH) / FULL_SIZE.width;
    canvas = blurred(blurred(canvas, sigma, 4), sigma, WIDTH * 4);
  }
  const levels = new Uint8ClampedArray(canvas.length);
  for (let at = 0; at < levels.length; at++) {
    const grain = noise[(at + 977 * frameNumber) % noise.length]! * 2 - 1;
    levels[at] = canvas[at]! * brightness + NOISE_LEVELS * grain;
  }
  return {data: new Uint8Array(levels.buffer), ...THUMBNAIL_SIZE, order: 'rgba'};
}

/**
 * Stands in for the text model, which reads nothing from a blurred shot. It reads the top card whose
 * title shows, and failing that takes a line of rules text for a title, as the model does.
 */
export function readingOf(
  shot: Shot,
  nameOf: (picture: Buffer) => string | undefined,
): Reading | null {
  if (shot.blur) return null;
  const cards = shot.pictures.filter(({picture}) => nameOf(picture)).reverse();
  const lines = [
    {down: -0.6, readingFor: (name: string) => makeReading(name, 'smp')},
    {down: 0.35, readingFor: () => ({...makeReading('Draw a card'), names: [], nameSure: false})},
  ];
  for (const {down, readingFor} of lines) {
    for (const [depth, card] of cards.entries()) {
      const {width = DEFAULT_WIDTH} = card;
      const middle = middleOf(card);
      const start = moved(middle, -0.41 * width, down * width);
      const isCovered = cards.slice(0, depth).some(above => {
        const offset = offsetFrom(middleOf(above), start);
        const half = (above.width ?? DEFAULT_WIDTH) / 2;
        return Math.abs(offset.along) < half && Math.abs(offset.down) < half / CARD_SHAPE;
      });
      if (isCovered || start.x < 0 || start.x > 0.85 || start.y < 0 || start.y > TALL) continue;
      const [x, y] = [start.x * WIDTH, (start.y / TALL) * HEIGHT];
      const place = {x, y, angle: middle.angle, cardWidth: width * WIDTH};
      return {...readingFor(nameOf(card.picture)!), place};
    }
  }
  return null;
}
