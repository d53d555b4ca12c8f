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

/** What a picture says about one card. Plain JSON, so it can wait in the tray for the network. */
export interface Reading {
  /** Best first. Empty when only the collector line was legible, as on a non-English card. */
  names: NameGuess[];
  nameSure: boolean;
  /** The title as read, before any correction. */
  title: string;
  /** Lower case, best first, and only codes of known sets. */
  setCodes: Guess[];
  /** Without leading zeros, best first. */
  numbers: Guess[];
  /** The printed size of the set: 269 in "141/269". */
  setSize?: number;
  /** Scryfall's code for the printed language. */
  language?: string;
  /** The last year of the copyright line. */
  year?: number;
  place: TitlePlace;
}
