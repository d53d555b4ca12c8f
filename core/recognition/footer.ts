import {parseCopyrightLine, parseNumberLine, parseSetLine} from './collectorLine';
import {type Box, facing, moved, offsetFrom, type Pose, skew, startOf, stretchOf} from './geometry';
import {neighboursOf} from './layout';
import {CAREFUL, type Lens} from './lens';
import type {Lexicon} from './lexicon';
import type {Reading} from './reading';
import type {Title} from './title';

export type Footer = Pick<Reading, 'setCodes' | 'numbers' | 'setSize' | 'language' | 'year'>;

export const NO_FOOTER: Footer = {setCodes: [], numbers: []};

// Distances on a card, as shares of its width.
const TITLE_TO_TYPE = 0.715;
const TITLE_TO_FOOTER = 1.225;
const CODE_LENGTH = 0.23;
const LINE_PITCH = 0.027;

/** Where the collector lines should start, and the card's width there. */
interface Corner extends Pose {
  cardWidth: number;
}

/** The type line gives the card's scale and, under perspective, the direction of its left edge. */
function expectedCorner({place, line}: Title, lines: readonly Box[]): Corner {
  const typeLine = neighboursOf(line, lines)
    .map(other => startOf(facing(other.line, line.angle)))
    .map(start => ({start, ...offsetFrom(place, start)}))
    .filter(
      ({along, down}) =>
        down > 0.45 * place.cardWidth && down < place.cardWidth && Math.abs(along) < 0.35 * down,
    )
    .sort((a, b) => a.down - b.down)[0];
  if (!typeLine)
    return {...place, ...moved(place, -0.03 * place.cardWidth, TITLE_TO_FOOTER * place.cardWidth)};
  const reach = TITLE_TO_FOOTER / TITLE_TO_TYPE;
  return {
    ...moved(place, typeLine.along * reach, typeLine.down * reach),
    angle: typeLine.start.angle,
    cardWidth: typeLine.down / TITLE_TO_TYPE,
  };
}

/** Where to look, around the corner and in card widths: first just there, then generously. */
const WINDOWS = [
  {along: 0.15, down: 0, length: 0.48, height: 0.24, pixels: 256 * 128},
  {along: 0.3, down: 0, length: 1, height: 0.6, pixels: 480 * 288},
];

class FooterSearch {
  footer: Footer = NO_FOOTER;

  constructor(
    private readonly lens: Lens,
    private readonly lexicon: Lexicon,
    private readonly corner: Corner,
  ) {}

  async smallLinesIn(window: (typeof WINDOWS)[number]): Promise<Box[]> {
    const {corner} = this;
    const width = corner.cardWidth;
    const middle = moved(corner, window.along * width, window.down * width);
    const region = {
      ...middle,
      angle: corner.angle,
      length: window.length * width,
      height: window.height * width,
    };
    const lines = await this.lens.findLines(region, window.pixels);
    return lines
      .filter(line => line.length > 1.5 * line.height && line.height < 0.075 * width)
      .filter(line => Math.abs(skew(corner.angle, line.angle)) < 0.35)
      .map(line => facing(line, corner.angle))
      .sort((a, b) => offsetFrom(corner, b).down - offsetFrom(corner, a).down);
  }

  /** Tries the lowest lines on the left until one is the set code or the number. */
  async readCodes(lines: Box[]): Promise<boolean> {
    const {corner} = this;
    const onLeft = lines.filter(
      line => offsetFrom(corner, startOf(line)).along < 0.2 * corner.cardWidth,
    );
    for (const line of onLeft.slice(0, 3)) {
      const strip = await this.lens.read(this.codeBox(line));
      const set = parseSetLine(strip, this.lexicon.setCodes);
      const number = set ? undefined : parseNumberLine(strip);
      if (!set && !number) continue;
      if (number && parseCopyrightLine(strip)?.year) continue;
      const partner = this.partnerOf(line, onLeft, set ? -1 : 1);
      const [setBox, numberBox] = set ? [line, partner] : [partner, line];
      const found = {
        ...(await this.settle(
          setBox,
          set,
          s => parseSetLine(s, this.lexicon.setCodes),
          p => p.setCodes[0]?.confidence ?? 0,
        )),
        ...(await this.settle(
          numberBox,
          number,
          parseNumberLine,
          p => p.numbers[0]?.confidence ?? 0,
        )),
      };
      this.footer = {...this.footer, ...found};
      return found.setCodes !== undefined;
    }
    return false;
  }

  async readCopyright(lines: Box[]) {
    const long = lines.filter(line => line.length > 0.3 * this.corner.cardWidth);
    for (const line of long.slice(0, 2)) {
      const found = parseCopyrightLine(
        await this.lens.read(stretchOf(line, 0, line.length + line.height)),
      );
      if (!found) continue;
      this.footer =
        this.footer.numbers.length > 0
          ? {...this.footer, year: found.year}
          : {...this.footer, ...found};
      return;
    }
  }

  private async settle<T>(
    line: Box,
    first: T | undefined,
    parse: (strip: Awaited<ReturnType<Lens['read']>>) => T | undefined,
    confidenceOf: (parsed: T) => number,
  ) {
    const box = this.codeBox(line);
    const quick = first ?? parse(await this.lens.read(box));
    if (quick && confidenceOf(quick) > 0.8) return quick;
    const careful = parse(await this.lens.read(box, CAREFUL, 1));
    return careful && (!quick || confidenceOf(careful) > confidenceOf(quick)) ? careful : quick;
  }

  private codeBox(line: Box): Box {
    const length = Math.min(
      CODE_LENGTH * this.corner.cardWidth,
      Math.max(line.length + 0.5 * line.height, 0.17 * this.corner.cardWidth),
    );
    return stretchOf(line, -0.3 * line.height, length);
  }

  /** The line directly above (-1) or below (1), or the place where the detector missed it. */
  private partnerOf(line: Box, lines: Box[], side: number): Box {
    const pitch = LINE_PITCH * this.corner.cardWidth;
    const start = startOf(line);
    const found = lines.find(other => {
      const {along, down} = offsetFrom(start, startOf(other));
      return Math.abs(along) < 2.5 * pitch && Math.abs(down * side - pitch) < 0.5 * pitch;
    });
    if (!found) return {...line, ...moved(line, 0, side * pitch)};
    return stretchOf(found, Math.min(0, offsetFrom(startOf(found), start).along), found.length);
  }
}

/** Finds and reads the small print at the foot of the card that a title belongs to. */
export async function readFooter(
  lens: Lens,
  lexicon: Lexicon,
  title: Title,
  lines: readonly Box[],
): Promise<Footer> {
  const search = new FooterSearch(lens, lexicon, expectedCorner(title, lines));
  let small: Box[] = [];
  for (const window of WINDOWS) {
    small = await search.smallLinesIn(window);
    if (await search.readCodes(small)) return search.footer;
  }
  await search.readCopyright(small);
  return search.footer;
}
