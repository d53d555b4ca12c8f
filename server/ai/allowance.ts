import {tz} from '@date-fns/tz';
import {DAILY_REQUESTS, LIMIT_REACHED, type Usage} from '@deckbuilder/core/ai/allowance';
import type {Plan} from '@deckbuilder/core/api/account';
import {addDays, startOfDay} from 'date-fns';
import {and, eq, ne} from 'drizzle-orm';
import type {ServerContext} from '../context';
import type {Database} from '../db/database';
import {ApiError} from '../http/apiError';
import {aiDays, aiJobs, type Day, type JobRow} from './schema';

function midnightAfter(instant: number, timeZone: string): Date {
  const local = {in: tz(timeZone)};
  return new Date(startOfDay(addDays(instant, 1, local), local).getTime());
}

/** A new time zone can only make the day longer: it never ends before the old zone's would. */
function endOfNewDay(last: Day, timeZone: string, now: number): Date {
  const usual = midnightAfter(now, last.timeZone);
  return timeZone === last.timeZone ? usual : midnightAfter(usual.getTime() - 1, timeZone);
}

/** A job that failed or found nothing is not counted. */
const countIn = (db: Database, {userId, endsAt}: Day) =>
  db.$count(
    aiJobs,
    and(
      eq(aiJobs.userId, userId),
      eq(aiJobs.dayEndsAt, endsAt),
      ne(aiJobs.status, 'failed'),
      eq(aiJobs.isEmpty, false),
    ),
  );

export async function usageOf({db, now}: ServerContext, userId: string): Promise<Usage> {
  const [day] = await db.select().from(aiDays).where(eq(aiDays.userId, userId));
  if (!day || day.endsAt.getTime() <= now()) return {used: 0, resetsAt: null};
  return {used: await countIn(db, day), resetsAt: day.endsAt.getTime()};
}

/** Today's row, locked until the transaction ends, so that a user's requests take turns. */
async function lockDay(tx: Database, userId: string, timeZone: string, now: number) {
  const [last] = (await tx
    .insert(aiDays)
    .values({userId, timeZone, endsAt: midnightAfter(now, timeZone)})
    .onConflictDoUpdate({target: aiDays.userId, set: {userId}})
    .returning()) as [Day];
  if (last.endsAt.getTime() > now) return last;
  const day = {userId, timeZone, endsAt: endOfNewDay(last, timeZone, now)};
  await tx.update(aiDays).set(day).where(eq(aiDays.userId, userId));
  return day;
}

/** Stores the job if the day's allowance has room for it. A job sent again is given back as it is. */
export function admitJob(
  {db, now}: ServerContext,
  account: {id: string; plan: Plan},
  {id, request}: Pick<JobRow, 'id' | 'request'>,
  timeZone: string,
): Promise<{job: JobRow; isNew: boolean}> {
  return db.transaction(async tx => {
    const day = await lockDay(tx, account.id, timeZone, now());
    const [known] = await tx.select().from(aiJobs).where(eq(aiJobs.id, id));
    if (known?.userId === account.id) return {job: known, isNew: false};
    if (known) throw new ApiError(409, 'aiJobId', 'That job id is taken.');
    const limit = DAILY_REQUESTS[account.plan];
    if ((await countIn(tx, day)) >= limit) {
      throw new ApiError(429, LIMIT_REACHED, `Today's ${limit} AI requests have been used.`);
    }
    const values = {
      id,
      userId: account.id,
      request,
      dayEndsAt: day.endsAt,
      createdAt: new Date(now()),
    };
    const [job] = (await tx.insert(aiJobs).values(values).returning()) as [JobRow];
    return {job, isNew: true};
  });
}
