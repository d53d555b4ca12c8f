import {createHash} from 'node:crypto';
import {ensure} from '@deckbuilder/core/shared/collections';
import type {Size} from '@deckbuilder/core/tracking/guide';
import {chunk} from 'es-toolkit/array';
import sharp, {type OutputInfo, type OverlayOptions} from 'sharp';

export const FULL_SIZE = {width: 840, height: 1176};
/** Chromium plays an .mjpeg file at 30 frames a second, and each shot is written twice. */
export const SHOTS_A_SECOND = 15;
const FRAMES_A_SHOT = 2;
export const DEFAULT_WIDTH = 0.8;
export const DEFAULT_TABLE = '#55606b';

/** A picture on the table. Lengths are shares of the frame, and `x` and `y` start at its middle. */
export interface Placed {
  picture: Buffer;
  x?: number;
  y?: number;
  width?: number;
  degrees?: number;
}

/** What the camera sees for a fifteenth of a second. Later pictures lie on earlier ones. */
export interface Shot {
  pictures: Placed[];
  table?: string;
  /** In pixels of a full-sized frame. */
  blur?: number;
  /** 1 leaves the light as it is. */
  brightness?: number;
}

export const held = (shot: Shot, seconds: number): Shot[] =>
  Array(Math.round(seconds * SHOTS_A_SECOND)).fill(shot);

export const emptyTable = (seconds: number) => held({pictures: []}, seconds);

const CLEAR = {r: 0, g: 0, b: 0, alpha: 0};

const KEPT_POSES = 12;
const poses = new Map<string, Promise<{data: Buffer; info: OutputInfo}>>();

/** Turning a picture is the slow part, and neighbouring shots share their poses. */
function posed({picture, width = DEFAULT_WIDTH, degrees = 0}: Placed, frame: Size) {
  if (poses.size > KEPT_POSES) poses.clear();
  const digest = createHash('sha1').update(picture).digest('hex');
  return ensure(poses, `${digest} ${width * frame.width} ${degrees}`, () =>
    sharp(picture)
      .ensureAlpha()
      .resize(Math.round(width * frame.width))
      .rotate(degrees, {background: CLEAR})
      .raw()
      .toBuffer({resolveWithObject: true}),
  );
}

async function overlayOf(placed: Placed, frame: Size): Promise<OverlayOptions[]> {
  const {x = 0, y = 0} = placed;
  const {data, info} = await posed(placed, frame);
  const left = Math.round((0.5 + x) * frame.width - info.width / 2);
  const top = Math.round((0.5 + y) * frame.height - info.height / 2);
  const visible = {
    left: Math.max(0, -left),
    top: Math.max(0, -top),
    width: Math.min(frame.width, left + info.width) - Math.max(0, left),
    height: Math.min(frame.height, top + info.height) - Math.max(0, top),
  };
  if (visible.width <= 0 || visible.height <= 0) return [];
  const input = await sharp(data, {raw: {...info, premultiplied: false}})
    .extract(visible)
    .toBuffer();
  const raw = {width: visible.width, height: visible.height, channels: 4 as const};
  return [{input, raw, left: Math.max(0, left), top: Math.max(0, top)}];
}

/** One shot as a JPEG. */
export async function drawShot(
  {pictures, table = DEFAULT_TABLE, blur, brightness = 1}: Shot,
  frame = FULL_SIZE,
) {
  const overlays = (await Promise.all(pictures.map(placed => overlayOf(placed, frame)))).flat();
  const scene = await sharp({create: {...frame, channels: 4, background: table}})
    .composite(overlays)
    .removeAlpha()
    .raw()
    .toBuffer();
  return sharp(scene, {raw: {...frame, channels: 3}})
    .blur(blur ? Math.max(0.3, (blur * frame.width) / FULL_SIZE.width) : false)
    .linear(brightness)
    .jpeg({quality: 82})
    .toBuffer();
}

/** An MJPEG clip for Chromium's fake camera, which plays it in a loop. */
export async function clipOf(shots: Shot[]): Promise<Buffer> {
  const drawn = new Map<Shot, Promise<Buffer>>();
  const jpegs = [];
  for (const second of chunk(shots, SHOTS_A_SECOND)) {
    jpegs.push(
      ...(await Promise.all(second.map(shot => ensure(drawn, shot, () => drawShot(shot))))),
    );
  }
  return Buffer.concat(jpegs.flatMap(jpeg => Array(FRAMES_A_SHOT).fill(jpeg)));
}
