import {createReadStream} from 'node:fs';
import {createInterface} from 'node:readline';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';

/** Reads a JSON Lines file, gzipped if its name ends in `.gz`. Errors name the file and the line. */
export async function* readJsonLines<T>(
  path: string,
  parse: (value: unknown) => T,
): AsyncGenerator<T> {
  const file = createReadStream(path);
  const input = /\.gz$/i.test(path) ? pipeline(file, createGunzip(), () => {}) : file;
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
