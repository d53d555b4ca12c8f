import {z} from 'zod';

/** The body of every reply with a status of 400 or more. */
export const failureSchema = z.object({code: z.string(), message: z.string()});
export type Failure = z.infer<typeof failureSchema>;
