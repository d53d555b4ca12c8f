import {createReadStream} from 'node:fs';
import {createInterface} from 'node:readline';
import {pipeline, type Readable} from 'node:stream';
import {createGunzip} from 'node:zlib';

/** A file's bytes, unzipped if its name ends in `.gz`. */
export function openBytes(path: string): Readable {
  const file = createReadStream(path);
  return /\.gz$/i.test(path) ? pipeline(file, createGunzip(), () => {}) : file;
}

/** Reads a JSON Lines file, gzipped if its name ends in `.gz`. Errors name the file and the line. */
export async function* readJsonLines<T>(
  path: string,
  parse: (value: unknown) => T,
): AsyncGenerator<T> {
  const input = openBytes(path);
  let lineNumber = 0;
  try {
    for await (const line of createInterface({input, crlfDelay: Infinity})) {
      lineNumber++;
      const text = line.trim();
      if (text) yield parse(JSON.parse(text));
    }
  } catch (error) {
    const place = lineNumber > 0 ? `${path}, line ${lineNumber}` : path;
    throw new Error(`${place}: ${(error as Error).message}`, {cause: error});
  }
}
