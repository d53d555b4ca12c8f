import {Pacer} from '../shared/pace';
import {Refusal} from '../shared/refusal';
import {BACKUP_START} from './backup';
import {findHeader} from './columns';
import {splitCount} from './deckLine';
import {guessHeader} from './guessColumns';
import {checkFileSize, checkRowCount, MAX_IMPORT_MEGABYTES} from './limits';
import {readDeckText} from './readDeckText';
import {readDeckXml} from './readDeckXml';
import type {Reading} from './reading';
import {readTable} from './readTable';

/** In a card's name, a comma has a space after it. */
const CELL_BREAK = /[,;](?! )|\t.*\t/;
const SAMPLE_LENGTH = 2_000;

const LINK = /^(?:https?:\/\/\S+|(?:[\w-]+\.)+[a-z]{2,}\/\S*)$/i;
/** Sites whose way of exporting the app can describe. */
const SITES = [
  'moxfield',
  'archidekt',
  'tappedout',
  'mtggoldfish',
  'deckstats',
  'manabox',
  'deckbox',
  'scryfall',
  'edhrec',
];

function refuseLink(text: string) {
  if (!LINK.test(text)) return;
  const host = text
    .toLowerCase()
    .replace(/^https?:\/\/|\/.*/g, '')
    .split('.');
  const site = SITES.find(name => host.includes(name)) ?? 'other';
  throw new Refusal(`link.${site}`, 'This is a link. Export the list from that site as text.');
}

function withLineFeeds(text: string): string {
  const endsLinesWithReturn = /\r(?![\r\n])|\n/.exec(text)?.[0] === '\r';
  return endsLinesWithReturn ? text.replace(/\r/g, '\n') : text;
}

function looksLikeTable(sample: string): boolean {
  const lines = sample.split('\n').filter(line => line.trim());
  const cellular = lines.filter(line =>
    CELL_BREAK.test(splitCount(line.trim()).rest.replace(/\[.*|\^.*|100,000/, '')),
  );
  return cellular.length * 2 > lines.length;
}

function readAnyFormat(text: string, pacer: Pacer): Promise<Reading> {
  const sample = text.slice(0, SAMPLE_LENGTH);
  // UTF-16 has a zero byte in every letter. A note further down may hold one too.
  if (/^.*\0/.test(sample)) throw new Refusal('notUtf8', 'The file is not UTF-8 text.');
  if (sample.startsWith(BACKUP_START)) {
    throw new Refusal('isBackup', 'This is a backup. Restore it from Settings.');
  }
  refuseLink(sample.trim());
  const header = findHeader(text);
  checkRowCount(text, header?.end ?? 0);
  if (sample.trimStart().startsWith('<')) return readDeckXml(text, pacer);
  if (header) return readTable(text, header, pacer);
  if (!looksLikeTable(sample)) return readDeckText(text, pacer);
  const guessed = guessHeader(text.length > SAMPLE_LENGTH ? sample.replace(/.*$/, '') : sample);
  if (guessed) return readTable(text, guessed, pacer);
  throw new Refusal(
    'noHeader',
    'No row of headings names the cards. Add one, such as "Quantity,Name,Set".',
  );
}

/** Reads a collection or a deck list, whichever app wrote it. */
export async function readCards(text: string, signal?: AbortSignal): Promise<Reading> {
  checkFileSize(text.length, MAX_IMPORT_MEGABYTES);
  const unmarked = text.startsWith('\ufeff') ? text.slice(1) : text;
  const reading = await readAnyFormat(withLineFeeds(unmarked), new Pacer(signal));
  if (reading.rows.length + reading.problems.length === 0) {
    throw new Refusal('noCards', 'There are no cards in it.');
  }
  return reading;
}
