import {sumBy} from 'es-toolkit/math';
import {COMMANDER_DECK_CARDS} from '../deckRules/deck';
import type {Pacer} from '../shared/pace';
import {readDeckLine, splitCount} from './deckLine';
import {admitRow} from './limits';
import {type ImportRow, type ListSection, problemAt, type Reading} from './reading';
import {readSection} from './vocabulary';

const MAX_LINE_LENGTH = 1_000;
const HEADING_MARKS = /^(?:\/\/|#+|\[)\s*|\s*[\]:]$/g;
const HEADING_COUNT = /:?\s*\(\d+(?: cards?)?\)$|:\s*\d+$/i;
const TYPE_HEADING =
  /^(?:creature|land|instant|sorcer(?:y|ie)|artifact|enchantment|planeswalker|battle|spell|other)s?$/i;
const MAX_SIDEBOARD = 15;
const MAIN_DECK_SIZES = [60, 80, COMMANDER_DECK_CARDS];

const cardsIn = (rows: ImportRow[]) => sumBy(rows, row => row.quantity);

/** Null for a heading that only groups cards, and undefined for a line that is no known heading. */
function headingOf(text: string): ListSection | null | undefined {
  if (/^(?:\d|SB:\s*\S)/i.test(text)) return undefined;
  const words = text.replace(HEADING_MARKS, '').replace(HEADING_COUNT, '');
  const section = readSection(words);
  if (section) return section;
  return /^(?:\/\/|#|\[[^\]]*\]$)/.test(text) || TYPE_HEADING.test(words) ? null : undefined;
}

/**
 * A heading in the writer's own words. `Ramp (3)` is one if the lines below it start with counts
 * that add up to 3; otherwise it is three copies of a card.
 */
function isOwnHeading(lines: readonly string[], at: number): boolean {
  const text = lines[at] ?? '';
  if (/^\d/.test(text)) return false;
  if (text.endsWith(':')) return true;
  let wanted = Number(/\((\d+)(?: cards?)?\)$/i.exec(text)?.[1] ?? NaN);
  for (let next = at + 1; wanted > 0 && next < lines.length; next++) {
    if (!lines[next]) continue;
    const {count = 0, isLeading} = splitCount(lines[next] ?? '');
    if (!isLeading) return false;
    wanted -= count;
  }
  return wanted === 0;
}

/**
 * In a list without headings, a blank line starts the sideboard. People also leave blank lines
 * between groups of cards, so it counts only where the two parts have a deck's proportions.
 */
function sideboardStart(rows: ImportRow[], gaps: number[]): number | undefined {
  const total = cardsIn(rows);
  let [main, counted] = [0, 0];
  return gaps.find(gap => {
    main += cardsIn(rows.slice(counted, gap));
    counted = gap;
    const side = total - main;
    if (total === COMMANDER_DECK_CARDS && side > 2) return false;
    if (gaps.length === 1) return side <= MAX_SIDEBOARD || main >= 60;
    return side <= MAX_SIDEBOARD && MAIN_DECK_SIZES.includes(main);
  });
}

class DeckTextReader {
  readonly reading: Reading = {kind: 'deck', rows: [], problems: [], unusedColumns: []};
  /** Indexes of the rows that follow a blank line. */
  private readonly gaps: number[] = [];
  private section: ListSection = 'main';
  private sectionHasCards = false;
  private hasHeadings = false;
  private hasCounts = false;
  private isAfterBlank = false;
  private hasPreamble = false;

  constructor(private readonly lines: readonly string[]) {}

  take(text: string, line: number) {
    const isLeading = this.section === 'commander' || this.section === 'companion';
    if (!text) {
      if (isLeading && this.sectionHasCards) this.section = 'main';
      this.isAfterBlank = true;
      return;
    }
    if (text.length > MAX_LINE_LENGTH) {
      this.reading.problems.push(problemAt(line, 'tooLong', text));
      return;
    }
    if (this.reading.rows.length === 0 && this.takePreamble(text)) return;
    let heading = headingOf(text);
    if (heading === undefined && isOwnHeading(this.lines, line - 1)) {
      heading = null;
      this.reading.problems.push(problemAt(line, 'heading', '', text));
    }
    if (heading === undefined) {
      this.takeCard(readDeckLine(text, line, this.section), text);
    } else if (heading || (this.sectionHasCards && (isLeading || this.isAfterBlank))) {
      this.section = heading ?? 'main';
      this.sectionHasCards = false;
      this.hasHeadings = true;
    }
    this.isAfterBlank = false;
  }

  finish(): Reading {
    const {rows} = this.reading;
    const isUnmarked = !this.hasHeadings && rows.every(row => row.section === 'main');
    const start = isUnmarked ? sideboardStart(rows, this.gaps) : undefined;
    for (const row of rows.slice(start ?? rows.length)) row.section = 'sideboard';
    return this.reading;
  }

  /** Arena starts a list with `About` and `Name My Deck`, and Forge with `[metadata]` and `Name=My Deck`. */
  private takePreamble(text: string): boolean {
    if (/^(?:about|\[metadata\])$/i.test(text)) return (this.hasPreamble = true);
    const name = /^(?:\/\/\s*)?Name(?:\s*[:=]\s*|\s+)(.+)/i.exec(text)?.[1];
    if (name) this.reading.deckName = name;
    return name !== undefined || (this.hasPreamble && /^[\w ]+=/.test(text));
  }

  private takeCard(row: ImportRow, text: string) {
    const {rows, problems} = this.reading;
    if (!/[^\d\s,;.=*-]/.test(row.name)) {
      problems.push(problemAt(row.line, 'noCard', '', text));
      return;
    }
    if (this.isAfterBlank && this.hasCounts && !row.isBare) this.gaps.push(rows.length);
    this.hasCounts ||= !row.isBare;
    this.sectionHasCards = true;
    admitRow(this.reading, row, String(row.quantity));
  }
}

export async function readDeckText(text: string, pacer: Pacer): Promise<Reading> {
  const lines = await pacer.map(text.split('\n'), content => content.trim());
  const reader = new DeckTextReader(lines);
  await pacer.map(lines, (content, index) => reader.take(content, index + 1));
  return reader.finish();
}
