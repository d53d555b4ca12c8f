import {NO_FOOTER} from './footer';
import type {Lens} from './lens';
import type {Lexicon} from './lexicon';
import {readingOf} from './oneCard';
import type {Reading} from './reading';
import {readTitle} from './title';

const GLANCE = 512 * 512;

export async function readManyCards(lens: Lens, lexicon: Lexicon): Promise<Reading[]> {
  const lines = await lens.findLines(lens.whole, GLANCE);
  const readings = [];
  for (const line of lines) {
    if (line.length < 1.5 * line.height) continue;
    const title = await readTitle(lens, line, lexicon.names);
    if (title.evidence > 0) readings.push(readingOf(title, title.clear, NO_FOOTER));
  }
  return readings;
}
