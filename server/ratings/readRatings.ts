import {buffer} from 'node:stream/consumers';
import {decodeText} from '@deckbuilder/core/formats/decodeText';
import {JSONParser} from '@streamparser/json';
import {z} from 'zod';
import {openBytes, readJsonLines} from '../cards/jsonLines';
import {GatheredRatings} from './gathered';
import {readSaltTable} from './saltTable';

const LINE_FEED = 0x0a;

const setSchema = z.object({cards: z.array(z.unknown())});

/** MTGJSON's `data` holds lists of faces, whole sets or single cards, depending on the file. */
function mtgjsonCards(value: unknown, key: unknown): unknown[] {
  if (Array.isArray(value)) return key === 'cards' || value.some(hasSalt) ? value : [];
  return setSchema.safeParse(value).data?.cards ?? (hasSalt(value) ? [value] : []);
}

const hasSalt = (value: unknown) => value instanceof Object && 'edhrecSaltiness' in value;

/** These files outgrow the longest string that Node can hold, so they are parsed as they stream by. */
async function readJson(path: string, at: {line: number}, into: GatheredRatings) {
  const parser = new JSONParser({paths: ['$.variants.*', '$.data.*'], keepStack: false});
  parser.onValue = ({value, key, stack}) => {
    try {
      if (stack[1]?.key === 'variants') into.addVariant(value);
      else for (const card of mtgjsonCards(value, key)) into.addMtgjsonCard(card);
    } catch (error) {
      // A file may be one long line, so the entry is named too.
      const entry = typeof key === 'number' ? key + 1 : key;
      throw new Error(`entry ${entry}: ${(error as Error).message}`);
    }
  };
  for await (const chunk of openBytes(path) as AsyncIterable<Buffer>) {
    for (let start = 0; start < chunk.length;) {
      const end = chunk.indexOf(LINE_FEED, start) + 1 || chunk.length;
      parser.write(chunk.subarray(start, end));
      if (chunk[end - 1] === LINE_FEED) at.line++;
      start = end;
    }
  }
  if (!parser.isEnded) throw new Error('the file ends before its JSON does.');
}

async function readFile(path: string, into: GatheredRatings) {
  const kind = /\.(jsonl|json)(?:\.gz)?$/i.exec(path)?.[1]?.toLowerCase();
  if (kind === 'jsonl') {
    const lines = readJsonLines(path, value => into.addComboLine(value));
    while (!(await lines.next()).done);
    return;
  }
  const at = {line: 1};
  try {
    if (kind === 'json') await readJson(path, at, into);
    else
      readSaltTable(decodeText(await buffer(openBytes(path))), at, (name, salt) =>
        into.addSalt(name, salt),
      );
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    throw new Error(`${code ? path : `${path}, line ${at.line}`}: ${message}`, {cause: error});
  }
}

/** Reads files of salt and of combos. The first fault throws, naming the file, the line and the cause. */
export async function readRatings(paths: readonly string[]): Promise<GatheredRatings> {
  const gathered = new GatheredRatings();
  for (const path of paths) {
    const before = gathered.taken;
    await readFile(path, gathered);
    if (gathered.taken === before)
      throw new Error(`${path} holds no salt ratings and no two-card combos.`);
  }
  return gathered;
}
