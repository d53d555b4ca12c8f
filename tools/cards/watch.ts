import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import type {Picture} from '@deckbuilder/core/recognition/reading';
import {openRecords} from '@deckbuilder/core/records/tables';
import {FRAME_GAP_MS, THUMBNAIL_SIZE} from '@deckbuilder/core/tracking/cameraFrame';
import {CardWatcher} from '@deckbuilder/core/tracking/cardWatcher';
import {KEYFRAME_LONG_SIDE_PX} from '@deckbuilder/core/tracking/trackReader';
import {type ScanReader, scanReaderOn} from '@deckbuilder/core/tracking/scanReader';
import {CatchUp} from '@deckbuilder/core/tray/catchUp';
import type {ScanSource} from '@deckbuilder/core/tray/lookUp';
import {runSlot} from '@deckbuilder/core/tray/scanSettings';
import {Tray} from '@deckbuilder/core/tray/tray';
import {finishOf, languageOf, scanOf, subjectOf} from '@deckbuilder/core/tray/trayRow';
import {userPath} from '@deckbuilder/server/userPath';
import {InvalidArgumentError} from 'commander';
import {noop} from 'es-toolkit/function';
import sharp, {type ResizeOptions} from 'sharp';
import {loadNodeModel} from '../model/nodeRuntime';
import {ensureModels} from '../model/prepare';
import {decodePhoto} from './photo';
import {catalogFor, defineVerb, printLine} from './verb';

/** Any slower, and the gap between two frames is taken for a restart of the camera. */
const MIN_FPS = 1;
const PICTURE_FILE = /^[^.].*\.(jpe?g|png|webp|tiff?)$/i;
const KEYFRAME: ResizeOptions = {
  width: KEYFRAME_LONG_SIDE_PX,
  height: KEYFRAME_LONG_SIDE_PX,
  fit: 'inside',
  withoutEnlargement: true,
};
const NO_DISK = {getAllKeys: async () => [], getMany: async () => ({}), setMany: async () => {}};

function parseFps(text: string) {
  const fps = Number(text);
  if (Number.isFinite(fps) && fps >= MIN_FPS) return fps;
  throw new InvalidArgumentError(`It must be a number of frames a second, ${MIN_FPS} or more.`);
}

function framesIn(folder: string) {
  const names = readdirSync(folder).filter(name => PICTURE_FILE.test(name));
  if (names.length === 0) throw new Error('It holds no JPEG, PNG, WebP or TIFF frames.');
  return names
    .sort(new Intl.Collator('en', {numeric: true}).compare)
    .map(name => join(folder, name));
}

async function resized({data, width, height}: Picture, size: ResizeOptions): Promise<Picture> {
  const image = sharp(data, {raw: {width, height, channels: 4}}).resize(size);
  const {data: pixels, info} = await image.raw().toBuffer({resolveWithObject: true});
  return {data: pixels, width: info.width, height: info.height, order: 'rgba'};
}

/** Plays frames to the hands-free scanner. Each is read in full before the next one arrives. */
async function watchFrames(files: string[], fps: number, reader: ScanReader, source: ScanSource) {
  const tray = new Tray(await openRecords(NO_DISK), 'collection');
  const edits: Promise<void>[] = [];
  const failures: unknown[] = [];
  let unread = 0;
  const watcher = new CardWatcher({
    read: async picture => reader.readFrame(await resized(picture, KEYFRAME)),
    onCard: reading => edits.push(tray.add([scanOf(reading, runSlot.initial)])),
    onBetterReading: (earlier, better) => edits.push(tray.reread(earlier, better)),
    onUnread: () => unread++,
    onState: noop,
    onError: error => failures.push(error),
  });
  // As a camera does, leave out frames that come too close together.
  const stride = Math.ceil((FRAME_GAP_MS * fps) / 1_000);
  for (let index = 0; index < files.length; index += stride) {
    const picture = await decodePhoto(files[index]!).catch((error: Error) => {
      throw new Error(`${files[index]} cannot be read as a picture. ${error.message}`);
    });
    const thumbnail = await resized(picture, {...THUMBNAIL_SIZE, fit: 'fill'});
    await watcher.watch({at: (1_000 * index) / fps, thumbnail, capture: () => picture});
  }
  await watcher.finish();
  await Promise.all(edits);
  const lookups = new CatchUp(tray, source, error => error && failures.push(error));
  await lookups.work();
  lookups.stop();
  if (failures.length > 0) throw failures[0];

  const cards = [...tray.rows()].reverse().map(row => {
    const {name, setCode: set, collectorNumber: number} = subjectOf(row);
    const sure = row.standing === 'settled';
    return {name, set, number, finish: finishOf(row), language: languageOf(row), sure};
  });
  return {cards, unread};
}

export const watchVerb = defineVerb('watch', 'Counts the cards in videos, as hands-free mode does.')
  .requiredOption('--fps <n>', 'frames a second', parseFps)
  .argument('<folder...>', 'numbered frames, already cut to the guide')
  .action(async (folders: string[], options: {cards: string; fps: number}) => {
    // The file's every name is known to the reader, so searching it for a title finds no more.
    const source: ScanSource = Object.assign(await catalogFor(options), {
      fuzzy: async () => ({kind: 'none'}) as const,
      search: async () => ({cards: [], hasMore: false}),
    });
    ensureModels();
    const reader = await scanReaderOn(loadNodeModel);
    await reader.learn(await source.names(), await source.sets());
    for (const folder of folders) {
      try {
        const files = framesIn(userPath(folder));
        const watched = await watchFrames(files, options.fps, reader, source);
        printLine({folder, frames: files.length, ...watched});
      } catch (error) {
        // One bad folder does not cost the answers for the others.
        console.error(`cards: ${folder}: ${(error as Error).message}`);
        process.exitCode = 1;
      }
    }
  });
