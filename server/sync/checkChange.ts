import {MAX_RECORD_BYTES, type Push} from '@deckbuilder/core/api/sync';
import {TABLES} from '@deckbuilder/core/records/tables';
import {splitKey} from '@deckbuilder/core/store/tables';
import {firstProblem} from '../http/apiError';

const PRINTABLE_ID = /^[!-~]{1,64}$/;

export interface Version {
  key: string;
  updatedAt: number;
  body: string | null;
  bytes: number;
}

/** A change as it would be stored, or what is wrong with it. */
export function checkChange({key, updatedAt, record}: Push['changes'][number]): Version | string {
  const [table, id = ''] = splitKey(TABLES, key) ?? [];
  if (!table || !PRINTABLE_ID.test(id)) return 'The key does not name a record.';
  if (!Number.isSafeInteger(updatedAt) || updatedAt < 0) return 'updatedAt is not a time.';
  if (record === null) return {key, updatedAt, body: null, bytes: 0};

  const {data, error} = TABLES.synced[table].safeParse(record);
  if (error) return firstProblem(error);
  if (data.id !== id || data.updatedAt !== updatedAt)
    return 'The record differs from its key or time.';
  // Kept as sent, so that fields from a newer app survive an older server.
  const body = JSON.stringify(record);
  const bytes = Buffer.byteLength(body);
  return bytes > MAX_RECORD_BYTES ? 'The record is too large.' : {key, updatedAt, body, bytes};
}
