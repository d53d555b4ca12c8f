import {z} from 'zod';

const cardsConfigSchema = z.object({
  kind: z.enum(['live', 'file', 'demo']),
  /** Where Scryfall's API is. May be relative to the server. */
  apiUrl: z.string(),
});
export type CardsConfig = z.infer<typeof cardsConfigSchema>;

/** The operator's own pages, which the stores want shown beside a subscription. */
export const POLICIES = ['terms', 'privacy'] as const;
export const policyUrlSchema = z.url({protocol: /^https$/});

/** The reply to `GET /config`. */
export const configSchema = z.object({
  /** Sign-in and purchases are stand-ins, and only this machine can reach the server. */
  localMode: z.boolean(),
  /** What Apple's web flow needs. Null in local mode. */
  apple: z.object({servicesId: z.string(), redirectUrl: z.string()}).nullable(),
  cards: cardsConfigSchema,
  policies: z.record(z.enum(POLICIES), policyUrlSchema).optional(),
});
export type ServerConfig = z.infer<typeof configSchema>;
