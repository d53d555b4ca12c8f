/** Four bytes a pixel, rows top to bottom without padding. */
export interface Picture {
  data: Uint8Array;
  width: number;
  height: number;
  order: 'rgba' | 'bgra';
}

/** Where a title is. Lengths are in pixels of the picture that was read. */
export interface TitlePlace {
  /** The middle of the title's first letter. */
  x: number;
  y: number;
  /** Clockwise, in radians; 0 is upright. */
  angle: number;
  /** The estimated width of the whole card. */
  cardWidth: number;
}

export interface Guess {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

export interface NameGuess extends Guess {
  /** Scryfall's full name, where `text` is the face that was read. */
  name: string;
}

/** A guess from this confidence up was plainly legible. */
export const LEGIBLE = 0.8;
/** What a set code or number needs where no title vouches for it. */
export const CERTAIN = 0.93;

/** How a card's foot is laid out: without a set code, with "141/269 R", or with "R 0141". */
export type Era = 'old' | '2015' | '2023';

/** The small print at the foot of a card. */
export interface Footer {
  /** Lower case, best first. */
  setCodes: Guess[];
  /** Without leading zeros, best first. */
  numbers: Guess[];
  /** Scryfall's code for the printed language. */
  language?: string;
  /** The letter beside the number: C, U, R, M, L (land), S (special), P (promo) or T (token). */
  rarity?: string;
  /** Known only when the set code is illegible. */
  era?: Era;
  /** The lines that may hold the artist's name, as read. Read only when there is no legible set code. */
  credits?: string;
  /** The last year of the copyright line. Read only when there is no set code. */
  year?: number;
  /** Whether The List's symbol stands beside the set code. Absent when that could not be seen. */
  listMark?: boolean;
  /** Whether a star stands after the set code in place of the dot. Absent when that is illegible. */
  foilMark?: boolean;
}

export const NO_FOOTER: Footer = {setCodes: [], numbers: []};

export const hasCodes = ({setCodes, numbers}: Footer) => setCodes.length > 0 && numbers.length > 0;

/** Likely enough to end the search for a better view of the card. */
export const hasLikelyCodes = ({setCodes: [set], numbers: [number]}: Footer) =>
  (set?.confidence ?? 0) * (number?.confidence ?? 0) >= 0.3;

export const isBlank = ({setCodes, numbers, year, era}: Footer) =>
  setCodes.length + numbers.length === 0 && !year && era !== 'old';

/** What a picture says about one card. Plain JSON, so it can wait in the tray for the network. */
export interface Reading extends Footer {
  /** Best first. Empty when the title is in another language or newer than the lexicon. */
  names: NameGuess[];
  nameSure: boolean;
  /** The title as read, before any correction. */
  title: string;
  place: TitlePlace;
}
