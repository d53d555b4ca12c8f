import {maxBy} from 'es-toolkit/array';
import {
  type NumberLine,
  parseCopyrightLine,
  parseNumberLine,
  parseSetLine,
  type SetLine,
} from './collectorLine';
import {commonest, pooled} from './combine';
import {type Corner, LINE_PITCH_WIDTHS} from './corner';
import {findFaintLines} from './faintLines';
import {hasFoilMark} from './foilMark';
import {type Box, clamp, facing, moved, offsetFrom, skew, startOf, stretchOf} from './geometry';
import type {Lexicon} from './lexicon';
import {hasListMark} from './listMark';
import {
  ACCURATE_HEIGHT_PX,
  FAST_HEIGHT_PX,
  HIGH_CONTRAST,
  LOW_CONTRAST,
  type PictureOcr,
} from './pictureOcr';
import {CERTAIN, type Era, type Footer, type Guess, LEGIBLE, NO_FOOTER} from './reading';
import type {Strip} from './strip';

// Where the detector looks, around the corner and in card widths: first just there, then generously.
const NEAR_WINDOW = {along: 0.13, length: 0.44, height: 0.22, pixels: 256 * 128};
const WIDE_WINDOW = {along: 0.36, length: 1.05, height: 0.56, pixels: 480 * 256};
const TALLEST_LINE_WIDTHS = 0.07;
const CODE_LENGTH_WIDTHS = 0.19;
/** The rarity letter of "141/269 R" ends here. */
const NUMBER_LENGTH_WIDTHS = 0.165;
/** From the start of the set line to the artist's name, and to its end. */
const ARTIST_WIDTHS = [0.15, 0.45] as const;
/** The recogniser loses small print in longer strips. */
const COPYRIGHT_STRIP_HEIGHTS = 13;

/** Repeated digits merge unless a step falls between them. */
const DIGIT_STRETCH_FACTOR = 1.45;

/** Enough to know where the code's letters are, if not which they are. */
const PLACED_CODE = 0.3;

/** Each has several printings with neighbouring numbers. */
const BASIC_LAND = /^(Snow-Covered )?(Plains|Island|Swamp|Mountain|Forest|Wastes)$/;

const confidenceOf = (guesses: Guess[]) => guesses[0]?.confidence ?? 0;

/** Gathers readings of the two collector lines until they are legible. */
class FooterReader {
  private readonly setLines: SetLine[] = [];
  private readonly numberLines: NumberLine[] = [];
  private year?: number;
  private era?: Era;
  /** The set line, where it was found by its shape. */
  private faintSetLine?: Box;

  constructor(
    private readonly ocr: PictureOcr,
    private readonly lexicon: Lexicon,
    private readonly corner: Corner,
    private readonly isVouched: boolean,
  ) {}

  async read(): Promise<Footer> {
    await this.readFaintLines();
    if (!this.hasSetCode() || !this.hasNumber())
      await this.readCodesAmong(await this.linesIn(NEAR_WINDOW));
    const lines = this.setLine ? [] : await this.linesIn(WIDE_WINDOW);
    if (this.era !== 'old') await this.readCodesAmong(lines);

    const codes = await this.codes();
    if (confidenceOf(codes.setCodes) >= LEGIBLE) return codes;
    const {setLine} = this;
    if (setLine) return {...codes, era: this.era, credits: await this.artistAfter(setLine)};
    const {year, numbers} = await this.copyrightIn(lines);
    return {
      ...codes,
      numbers: codes.numbers.length > 0 ? codes.numbers : numbers,
      year,
      era: this.era,
      credits: await this.creditsIn(lines),
    };
  }

  private get setLine() {
    return this.setLines[0]?.box ?? this.faintSetLine;
  }

  private setCodes = () => pooled(this.setLines.map(line => line.setCodes));

  private numbers = () => pooled(this.numberLines.map(line => line.numbers));

  private isSettled(guesses: Guess[], reads: number) {
    return this.isVouched
      ? confidenceOf(guesses) >= LEGIBLE
      : reads > 1 && confidenceOf(guesses) >= CERTAIN;
  }

  private hasSetCode = () => this.isSettled(this.setCodes(), this.setLines.length);

  private hasNumber = () => this.isSettled(this.numbers(), this.numberLines.length);

  private async codes(): Promise<Footer> {
    const setCodes = this.setCodes();
    const numbers = this.numbers();
    const rarity = commonest(this.numberLines.map(line => line.rarity));
    const best = maxBy(this.setLines, line => confidenceOf(line.setCodes));
    if (!best) return {setCodes, numbers, rarity};
    // A misread code may have lost a letter, and then the places of the marks are not known.
    const confidence = confidenceOf(best.setCodes);
    return {
      setCodes,
      numbers,
      rarity,
      language: best.language,
      listMark: confidence >= LEGIBLE ? await hasListMark(this.ocr, best) : undefined,
      foilMark: confidence >= PLACED_CODE ? await hasFoilMark(this.ocr, best) : undefined,
    };
  }

  private async readFaintLines() {
    const found = await findFaintLines(this.ocr, this.corner);
    if (!found) return;
    this.era = found.era;
    if (found.era) this.faintSetLine = found.set;
    await this.readSetLine(found.set, {isDoubtful: !found.era});
    // Without the set line to show where the lines start, the total could be taken for the number.
    if (this.setLines.length > 0) await this.readNumberLine(found.number);
    else if (found.era) await this.readNumberLine(found.number, {onlyDistinct: true});
  }

  /** The small lines in a window, lowest first. */
  private async linesIn({along, length, height, pixels}: typeof NEAR_WINDOW): Promise<Box[]> {
    const {corner} = this;
    const {cardWidth, angle, slant} = corner;
    const region = {
      ...moved(corner, along * cardWidth, 0),
      angle,
      length: length * cardWidth,
      height: height * cardWidth,
    };
    return (await this.ocr.findLines(region, pixels, HIGH_CONTRAST))
      .filter(
        line => line.length > 1.5 * line.height && line.height < TALLEST_LINE_WIDTHS * cardWidth,
      )
      .filter(line => Math.abs(skew(angle, line.angle)) < 0.35)
      .map(line => ({...facing(line, angle), slant}))
      .sort((a, b) => offsetFrom(corner, b).down - offsetFrom(corner, a).down);
  }

  /** Tries the lowest lines on the left until one is the set code or the number. */
  private async readCodesAmong(lines: Box[]) {
    const {corner} = this;
    const onLeft = lines.filter(
      line => offsetFrom(corner, startOf(line)).along < 0.25 * corner.cardWidth,
    );
    for (const line of onLeft.slice(0, 3)) {
      const strip = await this.ocr.read(this.codeBox(line));
      const set = parseSetLine(strip, this.lexicon.setCodes);
      if (set) {
        this.setLines.push(set);
        await this.readSetLine(line);
        return this.readNumberLine(this.partnerOf(line, onLeft, -1));
      }
      this.year ??= parseCopyrightLine(strip).year;
      if (/199\d|llus|lus\.|Wiz/.test(strip.text)) {
        this.era = 'old';
        this.faintSetLine = undefined;
        return;
      }
      const number = parseNumberLine(strip);
      if (!number) continue;
      await this.readSetLine(this.partnerOf(line, onLeft, 1));
      if (this.setLines.length === 0 && !number.isDistinct) continue;
      this.numberLines.push(number);
      return this.readNumberLine(line);
    }
  }

  private async readSetLine(line: Box, {isDoubtful = false} = {}) {
    for (const read of this.waysToRead(line, line.length)) {
      if (this.hasSetCode()) return;
      const set = parseSetLine(await read(), this.lexicon.setCodes);
      if (set) this.setLines.push(set);
      else if (isDoubtful && this.setLines.length === 0) return;
    }
  }

  private async readNumberLine(line: Box, {onlyDistinct = false} = {}) {
    const length = Math.max(line.length, NUMBER_LENGTH_WIDTHS * this.corner.cardWidth);
    for (const read of this.waysToRead(line, length)) {
      if (this.hasNumber()) return;
      const number = parseNumberLine(await read());
      if (number && (number.isDistinct || !onlyDistinct)) this.numberLines.push(number);
    }
  }

  /** The cheapest first. Each errs differently. */
  private waysToRead(line: Box, length: number): (() => Promise<Strip>)[] {
    const {ocr} = this;
    const box = this.codeBox(line);
    const tight = stretchOf(
      box,
      0,
      clamp(length + 0.6 * line.height, 3.5 * line.height, box.length),
    );
    const wide = stretchOf(box, -0.3 * box.height, box.length + box.height);
    return [
      () => ocr.read(tight, FAST_HEIGHT_PX, DIGIT_STRETCH_FACTOR),
      () => ocr.read(box, FAST_HEIGHT_PX, undefined, LOW_CONTRAST),
      () => ocr.read(wide, ACCURATE_HEIGHT_PX),
    ];
  }

  /** The year stands near the start of the copyright line, and an old card's number at its end. */
  private async copyrightIn(lines: Box[]): Promise<{year?: number; numbers: Guess[]}> {
    const long = lines.filter(
      line => line.length > Math.max(0.25 * this.corner.cardWidth, 7 * line.height),
    );
    for (const line of long.slice(0, 2)) {
      const read = async (from: number, to: number) =>
        parseCopyrightLine(await this.ocr.read(stretchOf(line, from, to), ACCURATE_HEIGHT_PX));
      const stretch = Math.min(line.length, COPYRIGHT_STRIP_HEIGHTS * line.height);
      const year = (await read(0, stretch)).year ?? this.year;
      const {numbers} = await read(line.length - 0.6 * stretch, line.length + line.height);
      if (year || numbers.length > 0) return {numbers, year};
    }
    return {numbers: [], year: this.year};
  }

  private async artistAfter(setLine: Box): Promise<string> {
    const [from, to] = ARTIST_WIDTHS.map(share => share * this.corner.cardWidth) as [
      number,
      number,
    ];
    return (await this.ocr.read(stretchOf(setLine, from, to), FAST_HEIGHT_PX, 1, LOW_CONTRAST))
      .text;
  }

  /** Before 2015 the artist has the lowest line, or the one above the copyright. */
  private async creditsIn(lines: Box[]): Promise<string> {
    const texts = [];
    for (const line of lines.filter(({length, height}) => length > 3.5 * height).slice(0, 2)) {
      const length = Math.min(line.length + line.height, COPYRIGHT_STRIP_HEIGHTS * line.height);
      texts.push((await this.ocr.read(stretchOf(line, -0.3 * line.height, length))).text);
    }
    return texts.join(' ');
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

/**
 * Finds and reads the small print at the foot of a card. Where no `name` vouches for the number,
 * the lines are read at least twice and until they are certain.
 */
export async function readFooter(
  ocr: PictureOcr,
  lexicon: Lexicon,
  corner: Corner,
  name?: string,
): Promise<Footer> {
  const isVouched = name !== undefined && !BASIC_LAND.test(name);
  const isInPicture = ocr.shows(moved(corner, 0.1 * corner.cardWidth, -0.2 * corner.cardWidth));
  return isInPicture ? new FooterReader(ocr, lexicon, corner, isVouched).read() : NO_FOOTER;
}
