import {z} from 'zod';
import {type Card, cardSchema} from '../cards/card';
import {keepCard} from '../cards/cardCache';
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
import type {StoreReader, Transaction} from '../store/transaction';

const VERSION = 1;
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
  cards: Card[];
}

/** JSON Lines: a header, then `[table, row]` for every record and for the card data beside them. */
export async function writeBackup(store: LocalStore, createdAt: number): Promise<string> {
  const tables = [...syncedTablesOf(store.tables), 'cards' as const];
  const rows = tables.flatMap(table => Array.from(store.all(table).values(), row => [table, row]));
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
    if (table === 'cards') backup.cards.push(checked(line, () => cardSchema.parse(row)));
    else if (!isSynced(tables, table)) throw fromNewerApp();
    else backup.records.push({table, row: checked(line, () => tables.synced[table].parse(row))});
  });
  if (backup.records.length + backup.cards.length < header.lines) {
    throw new Refusal('shortBackup', 'The end of the backup is missing.');
  }
  return backup;
}

/** The records that are missing from the store, or older there. Later edits are never undone. */
export const recordsToRestore = (reader: StoreReader, backup: Backup) =>
  backup.records.filter(
    ({table, row}) => (reader.get(table, row.id)?.updatedAt ?? -1) < row.updatedAt,
  );

export function restoreBackup(tx: Transaction, backup: Backup) {
  for (const card of backup.cards) keepCard(tx, card);
  for (const {table, row} of recordsToRestore(tx, backup)) tx.put(table, row);
}
