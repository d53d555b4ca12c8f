import assert from 'node:assert/strict';
import {once} from 'node:events';
import {existsSync, mkdtempSync, readdirSync, rmSync, utimesSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import pg from 'pg';
import {serverProcess, spawnServer} from '../testing/support/serverProcess';
import {numberedNames, openDevice} from '../testing/support/syncDevice';
import {createTestDatabase} from '../testing/support/testServer';
import {until} from '../testing/support/until';
import {openDatabase} from './db/database';

const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);

test('bad settings stop the server with the cause', async () => {
  await assert.rejects(spawnServer({PORT: 'eighty'}), /could not start[^]*PORT/);
});

test(
  'the data folder survives a kill in its first start, admits one process, and keeps what it acknowledged',
  {skip: hasPostgres && 'needs PGlite'},
  async t => {
    const env = {DATA_DIR: mkdtempSync(join(tmpdir(), 'server-'))};
    const doomed = serverProcess(env);
    const isBeingBuilt = name => existsSync(join(env.DATA_DIR, name, 'base'));
    await until(() => readdirSync(env.DATA_DIR).some(isBeingBuilt));
    doomed.kill('SIGKILL');
    await once(doomed, 'close');

    let server = await spawnServer(env);
    t.after(async () => {
      await server.stop('SIGKILL');
      rmSync(env.DATA_DIR, {recursive: true});
    });
    const {token} = await server.signIn('owner');
    const phone = await openDevice(server.address, token);
    await phone.add('Card');
    await phone.client.sync();

    // Suspended for as long as anything on disk can tell.
    server.child.kill('SIGSTOP');
    for (const name of readdirSync(env.DATA_DIR)) utimesSync(join(env.DATA_DIR, name), 0, 0);
    await assert.rejects(spawnServer(env), /Another process is using the database/);
    server.child.kill('SIGCONT');
    await phone.add('Later card');
    await phone.client.sync();
    await server.stop('SIGKILL');

    server = await spawnServer(env);
    const tablet = await openDevice(server.address, token);
    await tablet.client.sync();
    assert.deepEqual(tablet.records(), phone.records());
    assert.equal(await server.stop(), 0);
  },
);

test(
  'two processes share one Postgres, and killing one in mid-sync loses and doubles nothing',
  {skip: !hasPostgres && 'needs TEST_DATABASE_URL'},
  async t => {
    const database = await createTestDatabase();
    const env = {DATABASE_URL: database.url};
    const observer = new pg.Client(database.url);
    await observer.connect();
    const starting = [spawnServer(env), spawnServer(env)];
    t.after(async () => {
      await Promise.allSettled([
        ...starting.map(async server => (await server).stop()),
        observer.end(),
      ]);
      await database.drop();
    });
    const [doomed, survivor] = await Promise.all(starting);
    const count = async query =>
      Number((await observer.query(`select count(*) ${query}`)).rows[0].count);

    const {token} = await doomed.signIn('owner');
    const phone = await openDevice(doomed.address, token);
    const tablet = await openDevice(survivor.address, token);
    await phone.add(...numberedNames(5_000, 'Phone'));
    await tablet.add(...numberedNames(5_000, 'Tablet'));

    // After the first page, a table lock holds the second inside its transaction for the kill.
    let pages = 0;
    phone.backend.interceptors.request.use(async request => {
      if (request.method === 'put' && ++pages === 2)
        await observer.query('begin; lock records in share mode');
      return request;
    });
    const interrupted = assert.rejects(phone.client.sync());
    const blocked = `from pg_locks where relation = 'records'::regclass and not granted`;
    await until(() => count(blocked));
    await doomed.stop('SIGKILL');
    await interrupted;
    await observer.query('rollback');
    const stored = await count('from records');
    assert.ok(stored > 0 && stored < 5_000);

    phone.backend.defaults.baseURL = survivor.address;
    await Promise.all([phone.client.sync(), tablet.client.sync()]);
    await Promise.all([phone.client.sync(), tablet.client.sync()]);
    assert.equal(phone.store.all('entries').size, 10_000);
    assert.deepEqual(phone.records(), tablet.records());
    assert.equal(await count('from records'), 10_000);
    assert.equal(await count('from sync_heads where sequence = 10000'), 1);
  },
);

test(
  "a job queue's statement that loses a deadlock is run again",
  {skip: !hasPostgres && 'needs TEST_DATABASE_URL'},
  async t => {
    const database = await createTestDatabase();
    const connection = await openDatabase({DATABASE_URL: database.url, DATA_DIR: ''});
    t.after(() => connection.close().then(database.drop));
    const lockBoth = (first, second) =>
      connection.executeSql(
        `select pg_advisory_xact_lock(${first}), pg_sleep(0.5), pg_advisory_xact_lock(${second})`,
        [],
      );
    const replies = await Promise.all([lockBoth(1, 2), lockBoth(2, 1)]);
    assert.deepEqual(
      replies.map(({rows}) => rows.length),
      [1, 1],
    );
  },
);
