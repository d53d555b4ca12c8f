import type {FastifyBaseLogger} from 'fastify';
import PgBoss from 'pg-boss';
import {describeError} from '../http/apiError';
import type {Connection} from './database';

export async function startJobs({executeSql}: Connection, log: FastifyBaseLogger) {
  const jobs = new PgBoss({db: {executeSql}});
  jobs.on('error', error => log.error(describeError(error)));
  return jobs.start();
}

/** Runs `work` on a cron schedule, in one of the processes that share the database. */
export async function repeatJob(jobs: PgBoss, name: string, cron: string, work: () => unknown) {
  await jobs.createQueue(name);
  await jobs.schedule(name, cron);
  await jobs.work(name, async () => {
    await work();
  });
}
