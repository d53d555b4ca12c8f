import {type ImportRow, plainRow} from './reading';
import {readSection} from './vocabulary';

const SIDEBOARD_MARK = /^SB:\s*/i;
const LEADING_COUNT = /^(\d+)(?:X|\s*[x×])?\s+/;
const TRAILING_COUNT = /\s[x×](\d+)$/;
const TAGS = /\s#(?!\d+\b).*$/;
const LABEL = /\s\^[^^]*\^/g;
const MARK = /\s(?:\*([a-z]+)\*|\((F|E|foil|etched)\))/gi;
const BRACKETS = /\[([^[\]]*)\]/g;
/** `[C20]` is a set, but `[Ramp]` is one of Archidekt's categories. */
const BRACKETED_SET = /^([A-Z0-9_]{2,7}|[a-z0-9]{3})(?:[:#](\S+))?$/;
const PRINTING = /\s\((\w{2,10})?\)(?:\s+(\S+))?$/;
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
  if (/^f/i.test(mark)) row.finish = 'foil';
  else if (/^e(tched)?$/i.test(mark)) row.finish = 'etched';
  else if (/^cmdr$/i.test(mark)) row.section = 'commander';
}

/** One line in the syntax of Arena, Moxfield, ManaBox, Archidekt, MTGO or TCGplayer's scanner. */
export function readDeckLine(text: string, line: number, section: ImportRow['section']): ImportRow {
  const row = plainRow(line, '', 1);
  row.section = SIDEBOARD_MARK.test(text) ? 'sideboard' : section;
  let rest = text.replace(SIDEBOARD_MARK, '');
  const count = LEADING_COUNT.exec(rest) ?? TRAILING_COUNT.exec(rest);
  if (count) {
    row.quantity = Number(count[1]);
    rest = count.index === 0 ? rest.slice(count[0].length) : rest.slice(0, count.index);
  }
  row.isBare = !count;

  rest = rest
    .replace(LABEL, '')
    .replace(TAGS, tags => {
      if (/#\s?!commander\s*(#|$)/i.test(tags)) row.section = 'commander';
      return '';
    })
    .replace(MARK, (_, starred?: string, word?: string) => {
      applyMark(row, starred ?? word ?? '');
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
  if (printing && (printing[2] || !WORD.test(printing[1] ?? ''))) {
    [, row.setCode = '', row.collectorNumber = ''] = printing;
    rest = rest.slice(0, printing.index);
  }
  row.name = rest.trim();
  return row;
}
