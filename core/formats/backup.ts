import {z} from 'zod';
import {type Card, cardSchema} from '../cards/card';
import {Pacer} from '../shared/pace';
import {instantSchema} from '../shared/record';
import {Refusal} from '../shared/refusal';
import type {LocalStore} from '../store/localStore';
import {
  isSynced,
  type SyncedTable,
  syncedTablesOf,
  type Tables,
  type TableSet,
} from '../store/tables';

const VERSION = 2;
export const BACKUP_START = '{"backup":';

const headerSchema = z.object({backup: z.number(), createdAt: instantSchema, lines: z.number()});
const lineSchema = z.tuple([z.string(), z.unknown()]);

interface BackedUpRecord {
  table: SyncedTable;
  row: Tables[SyncedTable];
}

export interface Backup {
  createdAt: number;
  records: BackedUpRecord[];
  /** Only a backup of format 1 has card data. */
  cards: Card[];
}

/** JSON Lines: a header, then `[table, row]` for every record. */
export async function writeBackup(store: LocalStore, createdAt: number): Promise<string> {
  const rows = syncedTablesOf(store.tables).flatMap(table =>
    store.storedRows(table).map(row => [table, row]),
  );
  const lines = await new Pacer().map(rows, row => JSON.stringify(row));
  const header = JSON.stringify({backup: VERSION, createdAt, lines: lines.length});
  return `${header}\n${lines.join('\n')}\n`;
}

function checked<T>(line: number, read: () => T): T {
  try {
    return read();
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : 'It is not valid JSON.';
    throw new Refusal('damagedBackup', `Line ${line} is damaged. ${cause}`, {line});
  }
}

const fromNewerApp = () => new Refusal('newerBackup', 'The backup is from a newer version.');

/** Checks every line, so that a damaged or cut-off backup is refused whole. */
export async function readBackup(
  tables: TableSet,
  text: string,
  signal?: AbortSignal,
): Promise<Backup> {
  const [first = '', ...rest] = text.trim().split('\n');
  if (!first.startsWith(BACKUP_START)) throw new Refusal('notBackup', 'This is not a backup.');
  const header = checked(1, () => headerSchema.parse(JSON.parse(first)));
  if (header.backup > VERSION) throw fromNewerApp();

  const backup: Backup = {createdAt: header.createdAt, records: [], cards: []};
  await new Pacer(signal).map(rest, (content, index) => {
    const line = index + 2;
    if (!content.trim()) return;
    const [table, row] = checked(line, () => lineSchema.parse(JSON.parse(content)));
    if (table === 'cards') return backup.cards.push(checked(line, () => cardSchema.parse(row)));
    if (!isSynced(tables, table)) throw fromNewerApp();
    checked(line, () => tables.synced[table].parse(row));
    // Kept as written, so that fields from a newer app survive.
    backup.records.push({table, row: row as Tables[SyncedTable]});
  });
  if (backup.records.length + backup.cards.length < header.lines) {
    throw new Refusal('shortBackup', 'The end of the backup is missing.');
  }
  return backup;
}
