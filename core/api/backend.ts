import axios, {type AxiosInstance, isAxiosError} from 'axios';
import {z} from 'zod';

const TIMEOUT_MS = 15_000;

/** The client for our own server. */
export function createBackend(baseURL: string, token?: string): AxiosInstance {
  const headers = token ? {Authorization: `Bearer ${token}`} : {};
  return axios.create({baseURL, headers, timeout: TIMEOUT_MS});
}

/** The body of every reply with a status of 400 or more. */
const failureSchema = z.object({code: z.string(), message: z.string()});
export type Failure = z.infer<typeof failureSchema>;

/** What the server said about a failed request, if it said anything. */
export const failureOf = (error: unknown): Failure | undefined =>
  isAxiosError(error) ? failureSchema.safeParse(error.response?.data).data : undefined;
