import {XMLParser, XMLValidator} from 'fast-xml-parser';
import type {Pacer} from '../shared/pace';
import {Refusal} from '../shared/refusal';
import {countLineEnds} from './csvRecords';
import {admitRow} from './limits';
import {type ImportRow, plainRow, problemAt, type Reading} from './reading';
import {readCount, readFlag, readSection} from './vocabulary';

type Element = Partial<Record<string, string>>;

interface Listed {
  element: Element;
  count: string;
  card: Partial<ImportRow>;
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  htmlEntities: true,
  parseTagValue: false,
  captureMetaData: true,
  isArray: tag => ['Cards', 'zone', 'card'].includes(tag),
});

function startOf(element: Element): number | undefined {
  const positions = element as Record<symbol, {startIndex?: number} | undefined>;
  return positions[XMLParser.getMetaDataSymbol() as symbol]?.startIndex;
}

const fromMtgo = (element: Element): Listed => ({
  element,
  count: element.Quantity ?? '1',
  card: {
    name: element.Name ?? '',
    mtgoId: readCount(element.CatID ?? ''),
    section: readFlag(element.Sideboard ?? '') ? 'sideboard' : 'main',
  },
});

/** Its zones are `main`, `side` and `tokens`. */
const fromCockatrice = (zone: {name?: string; card?: Element[]}) =>
  (zone.card ?? []).map((element): Listed => ({
    element,
    count: element.number ?? '1',
    card: {
      name: element.name ?? '',
      setCode: element.setShortName ?? '',
      collectorNumber: element.collectorNumber ?? '',
      section: readSection(zone.name ?? 'main') ?? 'maybe',
    },
  }));

/** MTGO's `.dek`, which holds a deck or a whole collection, or Cockatrice's `.cod`. */
export async function readDeckXml(written: string, pacer: Pacer): Promise<Reading> {
  // The parser counts positions after it has made this change itself.
  const text = written.replace(/\r\n/g, '\n');
  const verdict = XMLValidator.validate(text.trimStart());
  if (verdict !== true) {
    const {line, msg: cause} = verdict.err;
    throw new Refusal('brokenXml', `Line ${line} is not valid XML: ${cause}`, {line, cause});
  }
  const {Deck: mtgo, cockatrice_deck: cockatrice} = parser.parse(text);
  const listed: Listed[] =
    cockatrice?.zone?.flatMap(fromCockatrice) ?? mtgo?.Cards?.map(fromMtgo) ?? [];
  const reading: Reading = {
    app: cockatrice ? 'Cockatrice' : 'MTGO',
    kind: 'deck',
    deckName: typeof cockatrice?.deckname === 'string' ? cockatrice.deckname : undefined,
    rows: [],
    problems: [],
    unusedColumns: [],
  };
  let [line, position] = [1, 0];
  await pacer.map(listed, ({element, count, card}) => {
    const start = startOf(element) ?? position;
    line += countLineEnds(text.slice(position, start));
    position = start;
    const row = {...plainRow(line, '', readCount(count) ?? NaN), ...card};
    if (!row.name && !row.mtgoId) reading.problems.push(problemAt(line, 'noCard'));
    else admitRow(reading, row, count);
  });
  return reading;
}
