import {combineReadings, sameCard} from '../recognition/combine';
import {type Guess, LEGIBLE, type Picture, type Reading} from '../recognition/reading';
import type {CameraFrame} from './cameraFrame';
import {changeInPlace} from './difference';
import type {Stay} from './frameTracker';
import type {Glimpse} from './glimpse';
import {NEGLIGIBLE} from './sceneChange';

/** The collector line needs about this many pixels of card. */
const LOOK_LONG_SIDE = 1_200;
const LOOK_GAP_MS = 120;
/** While the reader is busy, the last waiting frame is replaced this often, as focus improves. */
const FRESHEN_GAP_MS = 300;
/** An unchanged view is still tried now and then, because a glimpse cannot see focus arrive. */
const IDLE_GAP_MS = 1_500;
const LOOKS_FOR_PRINTING = 2;
const LOOKS_FOR_NAME = 4;
const MAX_UNREAD = 2;
const FIRST_YEAR_OF_SET_CODES = 2014;

interface Look {
  picture: Picture;
  view: Glimpse;
}

export interface Sighting {
  reading: Reading;
  view: Glimpse;
}

const isLegible = ([best]: Guess[]) => (best?.confidence ?? 0) >= LEGIBLE;

const predatesSetCodes = ({year = Infinity}: Reading) => year < FIRST_YEAR_OF_SET_CODES;

export const isComplete = ({nameSure, setCodes, numbers}: Reading) =>
  nameSure && isLegible(setCodes) && isLegible(numbers);

/** The reading of one stay: which of its frames to read, and what they add up to. */
export class Showing {
  isOver = false;
  isCounted = false;
  private readonly unread: Look[] = [];
  private isReading = false;
  private found: Sighting[] = [];
  private reads = 0;
  private last?: {view: Glimpse; at: number};

  constructor(readonly stay: Stay) {}

  get hasText() {
    return this.found.length > 0;
  }

  /** Over, with nothing left to read or to report. */
  get isSpent() {
    return this.isOver && !this.isReading && this.unread.length === 0 && !this.hasText;
  }

  /** Keeps a steady frame for reading, unless it can tell nothing new. */
  offer(frame: CameraFrame, view: Glimpse, isHurried: boolean) {
    const isFull = this.unread.length >= (isHurried ? 1 : MAX_UNREAD);
    if (!this.wants(view, frame.at, isFull ? FRESHEN_GAP_MS : LOOK_GAP_MS)) return;
    this.last = {view, at: frame.at};
    if (isFull) this.unread.pop();
    this.unread.push({picture: frame.capture(LOOK_LONG_SIDE), view});
  }

  /** False when no frame is waiting. */
  async readNext(read: (picture: Picture) => Promise<Reading | null>) {
    const look = this.unread.shift();
    if (!look) return false;
    this.isReading = true;
    try {
      const reading = await read(look.picture);
      this.reads++;
      if (reading) this.found.push({reading, view: look.view});
    } finally {
      this.isReading = false;
    }
    return true;
  }

  /** The card, once and as soon as further frames are unlikely to say more about it. */
  conclude(isHurried: boolean): Sighting | undefined {
    const best = this.found.find(({reading}) => reading.nameSure) ?? this.found.at(-1);
    if (!best) return undefined;
    const readings = this.found.map(({reading}) => reading);
    const reading = combineReadings(
      readings.filter(other => other === best.reading || sameCard(other, best.reading)),
    );
    const hasTried = reading.nameSure
      ? this.reads >= LOOKS_FOR_PRINTING || isHurried || predatesSetCodes(reading)
      : this.reads >= LOOKS_FOR_NAME && this.found.length > 1;
    if (!isComplete(reading) && !hasTried && !(this.isOver && this.unread.length === 0))
      return undefined;
    this.found = [];
    this.unread.length = 0;
    this.isCounted = true;
    return {reading, view: best.view};
  }

  private wants(view: Glimpse, at: number, gap: number) {
    if (this.isCounted) return false;
    if (!this.last) return true;
    const waited = at - this.last.at;
    if (waited < gap) return false;
    if (this.hasText || this.reads < LOOKS_FOR_PRINTING) return true;
    return waited >= IDLE_GAP_MS || changeInPlace(this.last.view, view) > NEGLIGIBLE;
  }
}
