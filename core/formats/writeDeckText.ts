import {sumBy} from 'es-toolkit/math';
import {type Card, isExtra} from '../cards/card';
import type {CardRef} from '../cards/cardRef';
import type {DeckCard, Section} from '../deckRules/deck';
import {groupBy} from '../shared/collections';
import type {CardLookup} from './writeCsv';

type ListRow = CardRef & Pick<DeckCard, 'qty' | 'section' | 'finish'>;

const inSection = (rows: readonly ListRow[], section: Section) =>
  rows.filter(row => row.section === section);

/** Groups of lines with a blank line between them. A group without lines loses its heading too. */
function paragraphs(...groups: [heading: string, lines: string[]][]): string {
  const filled = groups.filter(([, lines]) => lines.length > 0);
  return filled.map(([heading, lines]) => `${[heading, ...lines].join('\n').trim()}\n`).join('\n');
}

const FINISH_MARKS = {plain: '', foil: '*F*', etched: '*E*'};

function moxfieldLine({qty, name, setCode, collectorNumber, finish = 'plain'}: ListRow): string {
  const printing = /^\w{2,6}$/.test(setCode) ? `(${setCode.toUpperCase()}) ${collectorNumber}` : '';
  return [qty, name, printing.trim(), FINISH_MARKS[finish]].filter(Boolean).join(' ');
}

/** Moxfield's text has no mark for the commander, so it comes first. */
export function writeMoxfieldDeck(rows: readonly ListRow[]): string {
  const deck = [...inSection(rows, 'commander'), ...inSection(rows, 'main')];
  return paragraphs(
    ['', deck.map(moxfieldLine)],
    ['SIDEBOARD:', inSection(rows, 'maybe').map(moxfieldLine)],
  );
}

function arenaName(card: Card): string {
  if (card.layout !== 'split') return card.faces[0].name;
  const isAftermath = card.faces.some(face => face.oracleText.startsWith('Aftermath'));
  return card.faces.map(face => face.name).join(isAftermath ? ' /// ' : ' // ');
}

/** Names only: a set that Arena lacks would make its line fail. The maybe section is left out. */
export function writeArenaList(rows: readonly ListRow[], cardOf: CardLookup): string {
  const nameOf = (row: ListRow) => {
    const card = cardOf(row);
    return !card ? row.name : isExtra(card) ? '' : arenaName(card);
  };
  const lines = (section: Section) =>
    [...groupBy(inSection(rows, section), nameOf)]
      .filter(([name]) => name)
      .map(([name, copies]) => `${sumBy(copies, row => row.qty)} ${name}`);
  return paragraphs(['Commander', lines('commander')], ['Deck', lines('main')]);
}

/** Cards of which no listed printing is on Arena. Another printing may be. */
export function namesNotOnArena(rows: readonly ListRow[], cardOf: CardLookup): string[] {
  const cards = rows.flatMap(row => (row.section === 'maybe' ? [] : (cardOf(row) ?? [])));
  return [...groupBy(cards, card => card.name)]
    .filter(([, printings]) => printings.every(card => card.onArena === false))
    .map(([name]) => name);
}
