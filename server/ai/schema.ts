import {type AiResult, JOB_STATUSES, type JobError} from '@deckbuilder/core/ai/job';
import type {PostedRequest} from '@deckbuilder/core/ai/request';
import {boolean, index, json, pgTable, text} from 'drizzle-orm/pg-core';
import {instant, ownerId} from '../accounts/schema';

/** The columns are `json`, since `jsonb` refuses some characters that a theme can hold. */
export const aiJobs = pgTable(
  'ai_jobs',
  {
    /** Chosen by the app, so that a request which is sent twice is one job. */
    id: text().primaryKey(),
    userId: ownerId(),
    request: json().$type<PostedRequest>().notNull(),
    status: text({enum: JOB_STATUSES}).notNull().default('queued'),
    result: json().$type<AiResult>(),
    error: json().$type<JobError>(),
    /** The answer holds no card and no swap. */
    isEmpty: boolean().notNull().default(false),
    /** The end of the day whose allowance the job uses. */
    dayEndsAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.userId, table.dayEndsAt)],
);
export type JobRow = typeof aiJobs.$inferSelect;

/** The day in which a user last made a request. */
export const aiDays = pgTable('ai_days', {
  userId: ownerId().primaryKey(),
  timeZone: text().notNull(),
  endsAt: instant().notNull(),
});
export type Day = typeof aiDays.$inferSelect;
