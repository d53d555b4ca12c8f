import type {Push, PushReply} from '@deckbuilder/core/api/sync';
import {and, eq, sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import type {Database} from '../db/database';
import {checkChange, type Version} from './checkChange';
import {lockHead, markAt, sequenceOf} from './marks';
import {records, type SyncHead, syncHeads} from './schema';

/** How far ahead of the server's clock a change may be stamped. */
const CLOCK_TOLERANCE_MS = 5_000;
/** What a row and its index entries take beside the record, so that tombstones count too. */
const ROW_BYTES = 200;

/** Stores each change that is later than the version held, in one transaction. */
export async function pushPage(
  {db, now, settings}: ServerContext,
  userId: string,
  {since, changes}: Push,
): Promise<PushReply> {
  const refused: PushReply['refused'] = [];
  const early: PushReply['early'] = [];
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
    const heldVersions = await readHeld(tx, userId, [...versions.keys()]);
    const time = now();
    const winners: Version[] = [];
    let {storedBytes} = head;
    let firstMissed = Infinity;

    for (const version of versions.values()) {
      const {key, updatedAt} = version;
      const held = heldVersions.get(key);
      const earliestWin = (held?.updatedAt ?? -1) + 1;
      const growth = version.bytes - (held?.bytes ?? -ROW_BYTES);
      if (held && updatedAt < earliestWin) {
        firstMissed = Math.min(firstMissed, held.sequence);
      } else if (updatedAt > Math.max(time + CLOCK_TOLERANCE_MS, earliestWin)) {
        // Handed back, not corrected here, so that a repeat of this request cannot win later.
        early.push({key, updatedAt: Math.max(time, earliestWin)});
      } else if (growth > 0 && storedBytes + growth > settings.ACCOUNT_MEGABYTES * 1e6) {
        refused.push({key, problem: `The account is full (${settings.ACCOUNT_MEGABYTES} MB).`});
      } else {
        winners.push(version);
        storedBytes += growth;
      }
    }

    const sequence = head.sequence + winners.length;
    if (winners.length > 0) {
      await store(tx, head, winners);
      await tx.update(syncHeads).set({sequence, storedBytes}).where(eq(syncHeads.userId, userId));
    }

    const known = sequenceOf(since, head);
    if (known === undefined) return {refused, early, mark: since, isBehind: true};
    // The sender skips its own changes, but goes back for any version that beat one of them.
    const next = Math.min(known === head.sequence ? sequence : known, firstMissed - 1);
    return {refused, early, mark: markAt(head, next), isBehind: next < sequence};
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
