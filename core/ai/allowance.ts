import {z} from 'zod';
import type {Plan} from '../api/account';
import {instantSchema} from '../shared/record';

export const DAILY_REQUESTS: Record<Plan, number> = {free: 3, premium: 100};

/** The code of the 429 that a request over the daily limit gets. */
export const LIMIT_REACHED = 'aiLimit';

/** The reply to `GET /ai/usage`. `resetsAt` is null until the day's first request. */
export const usageSchema = z.object({used: z.number(), resetsAt: instantSchema.nullable()});
export type Usage = z.infer<typeof usageSchema>;

export const requestsLeft = ({used, resetsAt}: Usage, plan: Plan, now: number) =>
  Math.max(0, DAILY_REQUESTS[plan] - (now < (resetsAt ?? 0) ? used : 0));
