import type {Push, PushReply} from '@deckbuilder/core/api/sync';
import {and, eq, sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import type {Database} from '../db/database';
import {checkChange, type Version} from './checkChange';
import {advanceHead, lockHead, markAt, sequenceOf} from './marks';
import {records, type SyncHead} from './schema';

/** What a row and its index entries take beside the record, so that tombstones count too. */
const ROW_BYTES = 200;

/**
 * Stores a page of changes in one transaction, unless the server holds a version of one of them
 * that is later or that the sender has not seen. So each conflict is merged once, on one device.
 */
export async function pushPage(
  {db, settings}: ServerContext,
  userId: string,
  {since, changes}: Push,
): Promise<PushReply> {
  const refused: PushReply['refused'] = [];
  const versions = new Map<string, Version>();
  for (const change of changes) {
    const checked = checkChange(change);
    if (typeof checked === 'string') refused.push({key: change.key, problem: checked});
    else if (checked.updatedAt > (versions.get(change.key)?.updatedAt ?? -1)) {
      versions.set(change.key, checked);
    }
  }

  return db.transaction(async tx => {
    const head = await lockHead(tx, userId);
    const sendBack = (mark: string) => ({isStored: false, refused, mark, isBehind: true});
    const known = await sequenceOf(tx, since, head);
    if (known === undefined) return sendBack(since);

    const heldVersions = await readHeld(tx, userId, [...versions.keys()]);
    const accepted: Version[] = [];
    let {storedBytes} = head;
    let firstMissed = Infinity;
    for (const version of versions.values()) {
      const {key, updatedAt, bytes} = version;
      const held = heldVersions.get(key);
      const growth = bytes - (held?.bytes ?? -ROW_BYTES);
      if (held && (held.sequence > known || held.updatedAt >= updatedAt)) {
        firstMissed = Math.min(firstMissed, held.sequence);
      } else if (growth > 0 && storedBytes + growth > settings.ACCOUNT_MEGABYTES * 1e6) {
        refused.push({key, problem: `The account is full (${settings.ACCOUNT_MEGABYTES} MB).`});
      } else {
        accepted.push(version);
        storedBytes += growth;
      }
    }
    if (firstMissed < Infinity) return sendBack(markAt(head, Math.min(known, firstMissed - 1)));

    let next = head;
    if (accepted.length > 0) {
      await store(tx, head, accepted);
      next = await advanceHead(tx, head, {sequence: head.sequence + accepted.length, storedBytes});
    }
    const isBehind = known < head.sequence;
    return {
      isStored: true,
      refused,
      mark: markAt(next, isBehind ? known : next.sequence),
      isBehind,
    };
  });
}

async function readHeld(tx: Database, userId: string, keys: string[]) {
  const {key, updatedAt, sequence, body} = records;
  const isWanted = sql`${key} = any(${sql.param(keys)}::text[])`;
  const rows = await tx
    .select({key, updatedAt, sequence, bytes: sql<number>`coalesce(octet_length(${body}), 0)`})
    .from(records)
    .where(and(eq(records.userId, userId), isWanted));
  return new Map(rows.map(row => [row.key, row]));
}

/** Each column goes as one text, a line to a row: keys and JSON never hold a line break. */
function store(tx: Database, head: SyncHead, versions: Version[]) {
  const column = (name: keyof Version) => {
    const lines = versions.map(version => String(version[name])).join('\n');
    return sql`string_to_array(${lines}, chr(10), 'null')`;
  };
  return tx.execute(sql`
    insert into ${records} (user_id, key, updated_at, sequence, body)
    select ${head.userId}::uuid, key, updated_at::bigint, ${head.sequence}::bigint + place, body
    from unnest(${column('key')}, ${column('updatedAt')}, ${column('body')})
      with ordinality as sent (key, updated_at, body, place)
    on conflict (user_id, key) do update
    set updated_at = excluded.updated_at, sequence = excluded.sequence, body = excluded.body`);
}
