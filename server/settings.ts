import {createPrivateKey} from 'node:crypto';
import {policyUrlSchema} from '@deckbuilder/core/api/config';
import envPaths from 'env-paths';
import {z} from 'zod';

export type Environment = Record<string, string | undefined>;

export const LOOPBACK_HOSTS = ['127.0.0.1', '::1', 'localhost'];

export const DEFAULT_DATA_DIR = envPaths('trading-card-deck-builder', {suffix: ''}).data;
export const APPLE_RETURN_PATH = '/auth/apple/return';

export class SettingsError extends Error {}

/** Checks some environment variables, and names every bad one. An empty variable is unset. */
export function parseEnvironment<S extends z.ZodType>(schema: S, env: Environment): z.infer<S> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const parsed = schema.safeParse(given, {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (parsed.success) return parsed.data;
  const causes = parsed.error.issues.map(({path, message}) => `${path.join('.')}: ${message}`);
  throw new SettingsError(`The server's settings are not valid.\n  ${causes.join('\n  ')}`);
}

/** Variables that only work together: setting one of them requires the rest. */
export function parseGroup<S extends z.ZodObject>(schema: S, env: Environment) {
  const isWanted = Object.keys(schema.shape).some(name => env[name]);
  return isWanted ? parseEnvironment(schema, env) : undefined;
}

const baseSchema = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8_080),
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}).optional(),
  DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: z.string().optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(600),
  CATALOGUE_JOB: z.enum(['on', 'off']).default('on'),
  ACCOUNT_MEGABYTES: z.coerce.number().positive().default(500),
});

/** A PEM key, whose line breaks may be written as `\n`. */
export const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('is not a private key in PEM form');
    return z.NEVER;
  }
});

const appleSchema = z.object({
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: privateKeySchema,
  APPLE_BUNDLE_ID: z.string(),
  APPLE_SERVICES_ID: z.string(),
  APPLE_REDIRECT_URL: z.url({protocol: /^https$/}).endsWith(APPLE_RETURN_PATH),
  TOKEN_ENCRYPTION_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits'),
});
export type AppleSettings = z.infer<typeof appleSchema>;

const policiesSchema = z.object({TERMS_URL: policyUrlSchema, PRIVACY_URL: policyUrlSchema});

export function readSettings(env: Environment) {
  const base = parseEnvironment(baseSchema, env);
  const apple = parseGroup(appleSchema, env);
  if (!apple) checkLocalMode(base);
  return {...base, apple, policies: parseGroup(policiesSchema, env), env};
}
export type Settings = ReturnType<typeof readSettings>;

/** Local mode signs in anyone who can reach it. */
function checkLocalMode({NODE_ENV, HOST, TRUSTED_PROXIES}: z.infer<typeof baseSchema>) {
  const conflict =
    (NODE_ENV === 'production' && 'NODE_ENV=production') ||
    (!LOOPBACK_HOSTS.includes(HOST) && `HOST=${HOST}`) ||
    (TRUSTED_PROXIES && 'TRUSTED_PROXIES');
  if (conflict) {
    throw new SettingsError(
      `${conflict} needs the APPLE_* settings: local mode serves only this machine.`,
    );
  }
}
