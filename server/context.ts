import type PgBoss from 'pg-boss';
import type {Database} from './db/database';
import type {Settings} from './settings';

/** What every area of the server works with. */
export interface ServerContext {
  settings: Settings;
  db: Database;
  jobs: PgBoss;
  /** Milliseconds since 1970. */
  now(): number;
}
