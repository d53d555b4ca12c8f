import {createReadStream} from 'node:fs';
import {createInterface} from 'node:readline';
import {pipeline, type Readable} from 'node:stream';
import {createGunzip} from 'node:zlib';

/** A file's bytes, unzipped if its name ends in `.gz`. */
export function openBytes(path: string): Readable {
  const file = createReadStream(path);
  return /\.gz$/i.test(path) ? pipeline(file, createGunzip(), () => {}) : file;
}

/** Reads a JSON Lines file, gzipped if its name ends in `.gz`. */
export async function* readJsonLines<T>(path: string, parse: (value: unknown) => T) {
  yield* parseJsonLines(openBytes(path), path, parse);
}

/** Errors give `name` and the line. */
export async function* parseJsonLines<T>(
  input: Readable,
  name: string,
  parse: (value: unknown) => T,
): AsyncGenerator<T> {
  let lineNumber = 0;
  try {
    for await (const line of createInterface({input, crlfDelay: Infinity})) {
      lineNumber++;
      const text = line.trim();
      if (text) yield parse(JSON.parse(text));
    }
  } catch (error) {
    const place = lineNumber > 0 ? `${name}, line ${lineNumber}` : name;
    throw new Error(`${place}: ${(error as Error).message}`, {cause: error});
  }
}
