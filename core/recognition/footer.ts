import {
  type NumberLine,
  parseCopyrightLine,
  parseNumberLine,
  parseSetLine,
  type SetLine,
} from './collectorLine';
import type {Corner} from './corner';
import {hasFoilMark} from './foilMark';
import {type Box, clamp, facing, moved, offsetFrom, skew, startOf, stretchOf} from './geometry';
import {ACCURATE_HEIGHT_PX, FAST_HEIGHT_PX, type PictureOcr} from './pictureOcr';
import type {Lexicon} from './lexicon';
import {hasListMark} from './listMark';
import {type Footer, type Guess, LEGIBLE, NO_FOOTER} from './reading';
import type {Strip} from './strip';

/** Where to look, around the corner and in card widths: first just there, then generously. */
const WINDOWS = [
  {along: 0.13, length: 0.44, height: 0.22, pixels: 256 * 128},
  {along: 0.36, length: 1.05, height: 0.56, pixels: 480 * 256},
];
const LINE_PITCH_WIDTHS = 0.027;
const TALLEST_LINE_WIDTHS = 0.07;
const CODE_LENGTH_WIDTHS = 0.19;
/** The recogniser loses small print in longer strips. */
const COPYRIGHT_STRIP_HEIGHTS = 13;

/** Repeated digits merge unless a step falls between them. */
const DIGIT_STRETCH_FACTOR = 1.45;

/** Enough to know where the code's letters are, if not which they are. */
const PLACED_CODE = 0.3;

const confidenceOf = (guesses: Guess[] | undefined) => guesses?.[0]?.confidence ?? 0;

class FooterReader {
  private year?: number;

  constructor(
    private readonly ocr: PictureOcr,
    private readonly lexicon: Lexicon,
    private readonly corner: Corner,
  ) {}

  /** The small lines in a window, lowest first. */
  async linesIn({along, length, height, pixels}: (typeof WINDOWS)[number]): Promise<Box[]> {
    const {corner} = this;
    const {cardWidth, angle, slant} = corner;
    const region = {
      ...moved(corner, along * cardWidth, 0),
      angle,
      length: length * cardWidth,
      height: height * cardWidth,
    };
    return (await this.ocr.findLines(region, pixels))
      .filter(
        line => line.length > 1.5 * line.height && line.height < TALLEST_LINE_WIDTHS * cardWidth,
      )
      .filter(line => Math.abs(skew(angle, line.angle)) < 0.35)
      .map(line => ({...facing(line, angle), slant}))
      .sort((a, b) => offsetFrom(corner, b).down - offsetFrom(corner, a).down);
  }

  /** Tries the lowest lines on the left until one is the set code or the number. */
  async codesIn(lines: Box[]): Promise<Footer | 'old frame' | undefined> {
    const {corner} = this;
    const onLeft = lines.filter(
      line => offsetFrom(corner, startOf(line)).along < 0.25 * corner.cardWidth,
    );
    for (const line of onLeft.slice(0, 3)) {
      const strip = await this.ocr.read(this.codeBox(line));
      const set = this.parseSet(strip);
      if (set)
        return this.codesFrom(
          await this.settleSet(line, set),
          await this.settleNumber(this.partnerOf(line, onLeft, -1)),
        );
      this.year ??= parseCopyrightLine(strip).year;
      if (/199\d|llus|Wiz/.test(strip.text)) return 'old frame';
      const number = parseNumberLine(strip);
      if (!number) continue;
      const setBelow = await this.settleSet(this.partnerOf(line, onLeft, 1));
      if (setBelow || number.isDistinct)
        return this.codesFrom(setBelow, await this.settleNumber(line, number));
    }
    return undefined;
  }

  /** The year stands near the start of the copyright line, and an old card's number at its end. */
  async copyrightIn(lines: Box[]): Promise<Footer> {
    const long = lines.filter(
      line => line.length > Math.max(0.25 * this.corner.cardWidth, 7 * line.height),
    );
    for (const line of long.slice(0, 2)) {
      const read = async (from: number, to: number) =>
        parseCopyrightLine(await this.ocr.read(stretchOf(line, from, to), ACCURATE_HEIGHT_PX));
      const stretch = Math.min(line.length, COPYRIGHT_STRIP_HEIGHTS * line.height);
      const year = (await read(0, stretch)).year ?? this.year;
      const {numbers} = await read(line.length - 0.6 * stretch, line.length + line.height);
      if (year || numbers.length > 0) return {setCodes: [], numbers, year};
    }
    return {...NO_FOOTER, year: this.year};
  }

  private async codesFrom(set?: SetLine, number?: NumberLine): Promise<Footer> {
    const numbers = number?.numbers ?? [];
    if (!set) return {setCodes: [], numbers};
    const footer = {setCodes: set.setCodes, numbers, language: set.language};
    // A misread code may have lost a letter, and then the places of the marks are not known.
    const confidence = confidenceOf(set.setCodes);
    return {
      ...footer,
      listMark: confidence >= LEGIBLE ? await hasListMark(this.ocr, set) : undefined,
      foilMark: confidence >= PLACED_CODE ? await hasFoilMark(this.ocr, set) : undefined,
    };
  }

  private parseSet = (strip: Strip) => parseSetLine(strip, this.lexicon.setCodes);

  private settleSet = (line: Box, first?: SetLine) =>
    this.settle(line, first, this.parseSet, set => set?.setCodes);

  private settleNumber = (line: Box, first?: NumberLine) =>
    this.settle(line, first, parseNumberLine, number => number?.numbers);

  /** Reads a line quickly, and again with care unless that was plainly legible. */
  private async settle<T>(
    line: Box,
    first: T,
    parse: (strip: Strip) => T,
    guessesOf: (parsed: T) => Guess[] | undefined,
  ): Promise<T> {
    const box = this.codeBox(line);
    const tight = stretchOf(
      box,
      0,
      clamp(line.length + 0.6 * line.height, 3.5 * line.height, box.length),
    );
    const quick = first ?? parse(await this.ocr.read(tight, FAST_HEIGHT_PX, DIGIT_STRETCH_FACTOR));
    if (confidenceOf(guessesOf(quick)) >= LEGIBLE) return quick;
    const careful = parse(
      await this.ocr.read(
        stretchOf(box, -0.3 * box.height, box.length + box.height),
        ACCURATE_HEIGHT_PX,
      ),
    );
    return confidenceOf(guessesOf(careful)) > confidenceOf(guessesOf(quick)) ? careful : quick;
  }

  /** The start of a line, without the artist's name. */
  private codeBox(line: Box): Box {
    const length = clamp(
      CODE_LENGTH_WIDTHS * this.corner.cardWidth,
      5 * line.height,
      8 * line.height,
    );
    return stretchOf(line, -0.3 * line.height, length);
  }

  /** The line directly above (-1) or below (1), or the place where the detector missed it. */
  private partnerOf(line: Box, lines: Box[], side: number): Box {
    const pitch = LINE_PITCH_WIDTHS * this.corner.cardWidth;
    const start = startOf(line);
    const found = lines.find(other => {
      const {along, down} = offsetFrom(start, startOf(other));
      return Math.abs(along) < 2.5 * pitch && Math.abs(down * side - pitch) < 0.5 * pitch;
    });
    if (!found) return {...line, ...moved(line, 0, side * pitch)};
    return stretchOf(found, Math.min(0, offsetFrom(startOf(found), start).along), found.length);
  }
}

/** Finds and reads the small print at the foot of a card. */
export async function readFooter(
  ocr: PictureOcr,
  lexicon: Lexicon,
  corner: Corner,
): Promise<Footer> {
  if (!ocr.shows(moved(corner, 0.1 * corner.cardWidth, -0.2 * corner.cardWidth))) return NO_FOOTER;
  const reader = new FooterReader(ocr, lexicon, corner);
  let lines: Box[] = [];
  let codes: Footer | 'old frame' | undefined;
  for (const window of WINDOWS) {
    lines = await reader.linesIn(window);
    if (codes !== 'old frame') codes = (await reader.codesIn(lines)) ?? codes;
    if (typeof codes === 'object' && codes.language) return codes;
  }
  const copyright = await reader.copyrightIn(lines);
  return typeof codes === 'object' ? {...codes, year: copyright.year} : copyright;
}
