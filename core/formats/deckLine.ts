import {applyPackedTraits} from './packedTraits';
import {type ImportRow, plainRow} from './reading';
import {addNote, readCardName, readSection} from './vocabulary';

const SIDEBOARD_MARK = /^SB:\s*/i;
/** A bullet, a tick box, or a number in a numbered list. */
const LIST_MARK = /^(?:[-–—*+>]\s+|[•·▪◦‣●☐☑✓]\s*)?(?:\[[ x]?\]\s+)?(?:\d+[.)]\s+)?/i;
const LEADING_COUNTS = [
  /^(\d+)(?:X|\s*[x×])?(?:\s+[-–]\s+|\s*[,;:](?!\d)\s*|\s+)/,
  /^(\d+)[x×](?=[A-Z])/,
  /^[x×](\d+)\s+/i,
];
const TRAILING_COUNTS = [
  /(?:\s[-–]|,)?\s[x×*]\s?(\d+)$/i,
  /\s(\d+)\s?[x×]$/i,
  /\s?\([x×]?(\d{1,2})[x×]?\)$/i,
  /\s*(?:[\t,;:=]|\s[-–])\s*(\d+)$/,
  // After a set's code or a bracket, it would be a collector number.
  /(?<=[a-z])\s(\d{1,2})$/,
];
const QUOTED = /^"([^"]*)"$/;
const TAGS = /\s#(?!\d+\b).*$/;
const LABEL = /\s\^[^^]*\^/g;
const MARK = /\s(?:\*([a-z-]+)\*|\((F|E|foil|etched|proxy|signed)\)|(?:[-–]\s)?(foil)$)/gi;
const BRACKETS = /\[([^[\]]*)\]/g;
/** `[C20]` is a set, but `[Ramp]` is one of Archidekt's categories. */
const BRACKETED_SET = /^([A-Z0-9_]{2,7}|[a-z0-9]{3})(?:[:#](\S+))?$/;
const PRINTING = /\s\((\w{2,10})?(?:[:#](\S+))?\)(?:\s+(\S+))?$/;
/** Forge's `Name+|SET|1`. The plus is foil, and the last part numbers the art unless it is in brackets. */
const FORGE_PRINTING = /(\+)?\|(\w*)(?:\|(?:\[(\S+)\]|\d*))?$/;
/** `Hazmat Suit (Used)` ends in a word, not a set. */
const WORD = /^[A-Z][a-z]{3,}$/;

function applyCategories(row: ImportRow, categories: string) {
  const [first = ''] = categories.split(',');
  const section = readSection(first.replace(/\{.*/, ''));
  if (section) row.section = section;
  else if (/\{noDeck\}/i.test(first)) row.section = 'maybe';
  else if (/\{top\}/i.test(categories)) row.section = 'commander';
}

function applyMark(row: ImportRow, mark: string) {
  if (/^cmdr$/i.test(mark)) row.section = 'commander';
  else for (const unknown of applyPackedTraits(row, mark)) addNote(row, unknown);
}

function firstMatch(patterns: RegExp[], text: string) {
  for (const pattern of patterns) {
    const match = pattern.exec(text);
    if (match) return match;
  }
  return undefined;
}

/** A line's count, wherever it stands, and the rest of the line. */
export function splitCount(line: string) {
  const text = readCardName(line).replace(LIST_MARK, '');
  const leading = firstMatch(LEADING_COUNTS, text);
  const count = leading ?? firstMatch(TRAILING_COUNTS, text);
  const rest = leading ? text.slice(leading[0].length) : text.slice(0, count?.index);
  return {count: count && Number(count[1]), isLeading: !!leading, rest: rest.replace(QUOTED, '$1')};
}

/** One line as people type it, or as Arena, Moxfield, ManaBox, Archidekt, MTGO, TappedOut or Forge write it. */
export function readDeckLine(text: string, line: number, section: ImportRow['section']): ImportRow {
  const written = splitCount(text.replace(SIDEBOARD_MARK, ''));
  const row = plainRow(line, '', written.count ?? 1);
  row.section = SIDEBOARD_MARK.test(text) ? 'sideboard' : section;
  row.isBare = written.count === undefined;

  let rest = written.rest
    .replace(
      FORGE_PRINTING,
      (_, foil?: string, setCode = '', number = '') =>
        `${foil ? ' *F*' : ''} (${setCode}) ${number}`,
    )
    .replace(LABEL, '')
    .replace(TAGS, tags => {
      if (/#\s?!commander\s*(#|$)/i.test(tags)) row.section = 'commander';
      return '';
    })
    .replace(MARK, (_, starred?: string, bracketed?: string, word?: string) => {
      applyMark(row, starred ?? bracketed ?? word ?? '');
      return '';
    })
    .replace(BRACKETS, (_, inside: string, at: number, whole: string) => {
      const set = /\(\w+\)/.test(whole) || readSection(inside) ? null : BRACKETED_SET.exec(inside);
      if (!set) applyCategories(row, inside);
      else if (at > 0) return `(${set[1]}) ${set[2] ?? ''}`;
      else [, row.setCode = '', row.collectorNumber = ''] = set;
      return '';
    })
    .trim();

  const printing = PRINTING.exec(rest);
  if (printing && (printing[3] || !WORD.test(printing[1] ?? ''))) {
    row.setCode = printing[1] ?? '';
    row.collectorNumber = printing[2] ?? printing[3] ?? '';
    rest = rest.slice(0, printing.index);
  }
  row.name = rest.trim();
  return row;
}
