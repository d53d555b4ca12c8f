import {combineReadings, sameCard} from '../recognition/combine';
import type {Picture, Reading} from '../recognition/reading';
import type {CameraFrame} from './cameraFrame';
import {showsCardOutline} from './cardOutline';
import {type Detection, isComplete} from './detection';
import {changeInPlace} from './difference';
import type {Track} from './frameTracker';
import type {FrameSignature} from './frameSignature';
import {NEGLIGIBLE_SHARE} from './sceneChange';
import {isSoft} from './sharpness';

/** The collector line needs about this many pixels of card. */
export const KEYFRAME_LONG_SIDE_PX = 1_200;
const KEYFRAME_GAP_MS = 120;
/** While the reader is busy, the last waiting frame is replaced this often, as focus improves. */
const FRESHEN_GAP_MS = 300;
/** An unchanged view is still tried now and then, because a signature cannot see focus arrive. */
const IDLE_GAP_MS = 1_500;
const READS_FOR_PRINTING = 2;
const READS_FOR_NAME = 4;
const MAX_KEYFRAMES = 2;
const FIRST_YEAR_OF_SET_CODES = 2014;

/** A shorter rest is a card on its way, and is not missed if it cannot be read. */
const MIN_UNREAD_REST_MS = 200;

interface Keyframe {
  picture: Picture;
  view: FrameSignature;
}

const predatesSetCodes = ({year = Infinity}: Reading) => year < FIRST_YEAR_OF_SET_CODES;

/** The reading of one track: which of its frames to read, and what they add up to. */
export class TrackReader {
  isOver = false;
  isCounted = false;
  /** The last frame that was read shows a card, too blurred for its small print. */
  isBlurred = false;
  private hasIllegibleCard = false;
  private readonly keyframes: Keyframe[] = [];
  private isReading = false;
  private found: Detection[] = [];
  private reads = 0;
  private last?: {view: FrameSignature; at: number};

  constructor(readonly track: Track) {}

  get hasText() {
    return this.found.length > 0;
  }

  /** Over, with nothing left to read or to report. */
  get isFinished() {
    return this.isOver && !this.isReading && this.keyframes.length === 0 && !this.hasText;
  }

  /** A card has rested here, and none of its frames gave any text. */
  get isUnreadCard() {
    const {startedAt, endedAt} = this.track;
    const isTextless = !this.isCounted && !this.hasText;
    return isTextless && this.hasIllegibleCard && endedAt - startedAt >= MIN_UNREAD_REST_MS;
  }

  /** Keeps a steady frame for reading, unless it can tell nothing new. */
  offer(frame: CameraFrame, view: FrameSignature, isHurried: boolean) {
    const isFull = this.keyframes.length >= (isHurried ? 1 : MAX_KEYFRAMES);
    if (!this.wants(view, frame.at, isFull ? FRESHEN_GAP_MS : KEYFRAME_GAP_MS)) return;
    this.last = {view, at: frame.at};
    if (isFull) this.keyframes.pop();
    const picture = frame.capture(KEYFRAME_LONG_SIDE_PX);
    this.keyframes.push({picture, view});
  }

  /** False when no frame is waiting. */
  async readNext(read: (picture: Picture) => Promise<Reading | null>) {
    const keyframe = this.keyframes.shift();
    if (!keyframe) return false;
    this.isReading = true;
    try {
      const {picture, view} = keyframe;
      const reading = await read(picture);
      this.reads++;
      if (!reading) this.hasIllegibleCard ||= showsCardOutline(view);
      const lacksText = reading ? !isComplete(reading) && !reading.year : this.hasIllegibleCard;
      const isBlurred = (this.isBlurred = lacksText && isSoft(picture));
      const size = {width: picture.width, height: picture.height};
      if (reading) this.found.push({track: this.track, reading, view, size, isBlurred});
    } finally {
      this.isReading = false;
    }
    return true;
  }

  /** The card, once and as soon as further frames are unlikely to say more about it. */
  conclude(isHurried: boolean): Detection | undefined {
    const best = this.found.find(({reading}) => reading.nameSure) ?? this.found.at(-1);
    if (!best) return undefined;
    const readings = this.found.map(({reading}) => reading);
    const reading = combineReadings(
      readings.filter(other => other === best.reading || sameCard(other, best.reading)),
    );
    const hasTried = reading.nameSure
      ? this.reads >= READS_FOR_PRINTING || isHurried || predatesSetCodes(reading)
      : this.reads >= READS_FOR_NAME && this.found.length > 1;
    if (!isComplete(reading) && !hasTried && !(this.isOver && this.keyframes.length === 0))
      return undefined;
    this.found = [];
    this.keyframes.length = 0;
    this.isCounted = true;
    return {...best, reading: {...reading, place: best.reading.place}};
  }

  private wants(view: FrameSignature, at: number, gap: number) {
    if (this.isCounted) return false;
    if (!this.last) return true;
    const waited = at - this.last.at;
    if (waited < gap) return false;
    if (this.hasText || this.reads < READS_FOR_PRINTING) return true;
    return waited >= IDLE_GAP_MS || changeInPlace(this.last.view, view) > NEGLIGIBLE_SHARE;
  }
}
