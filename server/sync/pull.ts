import {MAX_PAGE_CHANGES, type PullQuery, type PullReply} from '@deckbuilder/core/api/sync';
import {and, between, eq, lt, sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {headOf, markAt, sequenceOf} from './marks';
import {records} from './schema';

/** A `PullReply` as JSON. Stored records go into it as they are, without being parsed. */
export async function pullPage(
  {db, now}: ServerContext,
  userId: string,
  {since, bytes}: PullQuery,
) {
  const head = await headOf(db, userId);
  const known = await sequenceOf(db, since, head);
  const {key, updatedAt, sequence, body} = records;

  const size = sql`coalesce(octet_length(${body}), 0)`;
  const bytesBefore = sql`sum(${size}) over (order by ${sequence}) - ${size}`.as('bytes_before');
  const next = db
    .select({key, updatedAt, sequence, body, bytesBefore})
    .from(records)
    .where(and(eq(records.userId, userId), between(sequence, (known ?? 0) + 1, head.sequence)))
    .orderBy(sequence)
    .limit(MAX_PAGE_CHANGES)
    .as('next');
  const change = sql`'{"key":' || to_json(${next.key}) || ',"updatedAt":' || ${next.updatedAt}
    || ',"record":' || coalesce(${next.body}, 'null') || '}'`;
  const [page] =
    known === head.sequence
      ? []
      : await db
          .select({
            changes: sql<string | null>`string_agg(${change}, ',' order by ${next.sequence})`,
            last: sql<number | null>`max(${next.sequence})`.mapWith(Number),
          })
          .from(next)
          .where(lt(next.bytesBefore, bytes));

  const reached = page?.last ?? head.sequence;
  const rest: Omit<PullReply, 'changes'> = {
    mark: markAt(head, reached),
    remaining: head.sequence - reached,
    restarted: known === undefined,
    serverTime: now(),
  };
  return `{"changes":[${page?.changes ?? ''}],${JSON.stringify(rest).slice(1)}`;
}
