import {XMLParser, XMLValidator} from 'fast-xml-parser';
import type {Pacer} from '../shared/pace';
import {Refusal} from '../shared/refusal';
import {countLineEnds} from './csvRecords';
import {admitRow} from './limits';
import {plainRow, problemAt, type Reading} from './reading';
import {readCount, readFlag} from './vocabulary';

type Element = Partial<Record<'CatID' | 'Quantity' | 'Sideboard' | 'Name', string>>;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  htmlEntities: true,
  captureMetaData: true,
  isArray: tag => tag === 'Cards',
});

function startOf(element: Element): number | undefined {
  const positions = element as Record<symbol, {startIndex?: number} | undefined>;
  return positions[XMLParser.getMetaDataSymbol() as symbol]?.startIndex;
}

/** MTGO's XML, which holds a deck or a whole collection. */
export async function readDek(written: string, pacer: Pacer): Promise<Reading> {
  // The parser counts positions after it has made this change itself.
  const text = written.replace(/\r\n/g, '\n');
  const verdict = XMLValidator.validate(text.trimStart());
  if (verdict !== true) {
    const {line, msg: cause} = verdict.err;
    throw new Refusal('brokenXml', `Line ${line} is not valid XML: ${cause}`, {line, cause});
  }
  const elements: Element[] = parser.parse(text).Deck?.Cards ?? [];
  const reading: Reading = {app: 'MTGO', kind: 'deck', rows: [], problems: [], unusedColumns: []};
  let [line, position] = [1, 0];
  await pacer.map(elements, element => {
    const start = startOf(element) ?? position;
    line += countLineEnds(text.slice(position, start));
    position = start;
    const {Name: name = '', Quantity: count = '1', CatID = '', Sideboard = ''} = element;
    const row = plainRow(line, name, readCount(count) ?? NaN);
    row.mtgoId = readCount(CatID);
    if (readFlag(Sideboard)) row.section = 'sideboard';
    if (!name && !row.mtgoId) reading.problems.push(problemAt(line, 'noCard'));
    else admitRow(reading, row, count);
  });
  return reading;
}
