import {minBy, sortBy} from 'es-toolkit/array';
import {median} from 'es-toolkit/math';
import {type Corner, cornerBelow, TITLE_TO_TYPE_WIDTHS} from '../corner';
import {type Box, facing, flipped, holds, moved, skew} from '../geometry';
import {isInParagraph} from '../layout';
import {lengthOf} from '../outlines';
import type {PictureOcr} from '../pictureOcr';
import type {TitlePlace} from '../reading';
import type {Title} from '../title';
import type {LineReader, ReadLine} from './lineReader';
import {isIn, readsAlike, TITLE_START, type Zone} from './places';
import {barContrast} from './surroundings';
import {type Candidate, type FoundTitle, LEAST_BAR_CONTRAST, titlesAmong} from './titleRules';

/** Of the nearest title or type line. Collector lines are lower. */
const LEAST_HEIGHT_SHARE = 0.55;
const MOST_ON_A_PAGE = 12;
/** On a narrower card the collector line is under 6 pixels high. */
const LEAST_FOOTER_WIDTH_PX = 280;
/** A card whose title starts here lies on the collector line. */
const OVER_FOOTER: Zone = {left: -0.75, right: 0.25, top: 0.04, bottom: 1.25};
const BELOW_TYPE_LINE: Zone = {left: -0.1, right: 0.85, top: 0.85, bottom: 1.25};
const NO_BAR_CONTRAST = 0.07;
const LONGEST_TITLE_HEIGHTS = 22;

const spellsName = ({kind}: ReadLine) => kind === 'name' || kind === 'cut';

const isRepeat = (a: Box, b: Box) =>
  lengthOf(a, b) < 0.15 * a.height && Math.cos(a.angle - b.angle) > 0.99;

function standsAlone(line: Box, lines: readonly Box[]): boolean {
  // Small print, such as the foot of the card above, makes no paragraph with a title.
  const near = lines.filter(other => {
    const reach = (line.length + other.length) / 2 + line.height;
    return (
      Math.abs(other.x - line.x) < reach &&
      Math.abs(other.y - line.y) < reach &&
      other.height > 0.7 * line.height
    );
  });
  const aspect = line.length / line.height;
  return aspect > 1.8 && aspect < LONGEST_TITLE_HEIGHTS && !isInParagraph(line, near);
}

/** All that has been seen and read in one photo so far. */
export class Table {
  /** The lines of the closest search, paragraphs included. */
  lines: Box[] = [];
  readonly reads: ReadLine[] = [];
  private candidates: Candidate[] = [];
  private judged?: FoundTitle[];
  private readonly outlinedCorners = new Map<Box, Corner>();

  constructor(
    private readonly ocr: PictureOcr,
    private readonly reader: LineReader,
  ) {}

  get titles(): FoundTitle[] {
    return (this.judged ??= titlesAmong(this.candidates, this.reads, this.lines));
  }

  get isDeck() {
    return this.titles.length > MOST_ON_A_PAGE;
  }

  /** The usual width of a card, by whole names or else by type lines. NaN until one is read. */
  get cardWidth(): number {
    const named = this.titles.filter(title => title.kind === 'name');
    const known = named.length > 0 ? named : this.reads.filter(read => read.kind === 'type');
    return median(known.map(read => read.place.cardWidth));
  }

  /** Where titles should be, going by the type lines that have none above them. */
  get missingTitles(): TitlePlace[] {
    const places = this.titles.map(title => title.place);
    return this.reads
      .filter(read => read.kind === 'type')
      .map(({place}) => {
        const {cardWidth} = minBy(places, other => lengthOf(other, place)) ?? place;
        return {...place, ...moved(place, 0, -TITLE_TO_TYPE_WIDTHS * cardWidth), cardWidth};
      })
      .filter(
        place => this.ocr.shows(place) && !places.some(other => isIn(TITLE_START, place, other)),
      );
  }

  showsFooter = (place: TitlePlace) =>
    place.cardWidth >= LEAST_FOOTER_WIDTH_PX &&
    !this.titles.some(
      other => readsAlike(place, other.place) && isIn(OVER_FOOTER, place, other.place),
    );

  /** The lines that are known to be the right way up. */
  get guides(): Box[] {
    return this.reads
      .filter(read => read.kind === 'type' || spellsName(read))
      .map(read => read.line);
  }

  /** Where the collector lines of a title's card should be. */
  cornerOf = (title: Title) =>
    this.outlinedCorners.get(title.line) ?? cornerBelow(title, this.lines);

  /** Reads the lines that are in no paragraph. `onLine` gets the share that has been read. */
  async readLines(lines: Box[], onLine: (share: number) => Promise<void>) {
    this.lines = lines;
    this.judged = undefined;
    // Titles have the fewest lines near them. Once they are known, less of the rest needs reading.
    const crowdAround = (line: Box) =>
      lines.filter(
        other => Math.abs(other.x - line.x) + Math.abs(other.y - line.y) < 5 * line.height,
      ).length;
    const lone = sortBy(
      lines
        .filter(line => standsAlone(line, lines))
        .map(line => ({line, crowd: line.length > 3 * line.height ? crowdAround(line) : Infinity})),
      ['crowd'],
    ).map(({line}) => line);
    for (const [at, line] of lone.entries()) {
      if (!this.isSettled(line) && !(await this.isSmallPrint(line))) await this.readEitherWay(line);
      await onLine((at + 1) / lone.length);
    }
  }

  /** Reads a place where a title should be. An outline around it also tells the card's corner. */
  async readAt(line: Box, cornerOf?: (title: Title) => Corner) {
    if (this.isSettled(line) || this.reads.some(read => isRepeat(read.line, line))) return;
    const read = await this.reader.read(line);
    if (cornerOf) this.outlinedCorners.set(read.line, cornerOf(read));
    await this.keep(read);
  }

  private isSettled = (line: Box) =>
    this.reads.some(
      read =>
        (read.kind === 'name' ? read.clear : read.kind === 'type' || read.kind === 'prose') &&
        read.line.length > 0.75 * line.length &&
        holds(read.line, line),
    );

  /** In the text box or at the foot of a named card, only a line on a bar can be another's title. */
  private async isSmallPrint(line: Box): Promise<boolean> {
    const isOnCard = this.candidates.some(
      ({clear, place, barContrast: bar}) =>
        clear && bar >= LEAST_BAR_CONTRAST && isIn(BELOW_TYPE_LINE, place, line),
    );
    return isOnCard && (await barContrast(this.ocr, line)) < NO_BAR_CONTRAST;
  }

  /** Cards that lie parallel are mostly the same way up, so that way is tried first. */
  private async readEitherWay(line: Box) {
    const parallel = this.guides.filter(other => Math.abs(skew(other.angle, line.angle)) < 0.4);
    const guide = minBy(parallel, other => lengthOf(other, line));
    if (guide && line.height < LEAST_HEIGHT_SHARE * guide.height && line.length < guide.length)
      return;
    const upright = facing(line, guide?.angle ?? 0);
    let read = await this.reader.read(upright);
    if (read.kind === 'illegible' && line.length > 2.5 * line.height) {
      const turned = await this.reader.read(flipped(upright));
      if (turned.kind !== 'illegible') read = turned;
    }
    await this.keep(read);
  }

  private async keep(read: ReadLine) {
    this.reads.push(read);
    if (read.kind === 'type') this.judged = undefined;
    if (!spellsName(read)) return;
    const isHere = ({line}: Candidate) => holds(line, read.line) || holds(read.line, line);
    if (this.candidates.some(other => isHere(other) && other.evidence >= read.evidence)) return;
    const candidate = {...read, barContrast: await barContrast(this.ocr, read.line)};
    this.candidates = [...this.candidates.filter(other => !isHere(other)), candidate];
    this.judged = undefined;
  }
}
