import assert from 'node:assert/strict';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {TABLES} from '@deckbuilder/core/records/tables';
import {splitKey} from '@deckbuilder/core/store/tables';
import {PGlite} from '@electric-sql/pglite';
import pg from 'pg';
import {callerFor, createTestDatabase} from '../../testing/support/testServer';
import {buildApp} from '../app';
import {readSettings} from '../settings';

const SAVED_AT = Date.UTC(2026, 0, 1);
const LAST_MARK = '00000000-0000-4000-8000-00000000000f:6';
const dump = readFileSync('server/db/format1.sql', 'utf8');

async function loadDump({DATABASE_URL, DATA_DIR}) {
  if (DATABASE_URL) {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    return client.query(dump).finally(() => client.end());
  }
  const folder = join(DATA_DIR, 'postgres');
  const embedded = await PGlite.create(folder);
  await embedded.exec(dump).finally(() => embedded.close());
  const version = readFileSync(join(folder, 'PG_VERSION'), 'utf8').trim();
  assert.equal(version, '19', "another major version of Postgres cannot open users' folders");
}

test('a database in format 1 opens with its session, plan, records and marks', async t => {
  const database = await createTestDatabase();
  const env = {DATABASE_URL: database?.url, DATA_DIR: mkdtempSync(join(tmpdir(), 'format-'))};
  await loadDump(env);
  const app = await buildApp(readSettings({...env, LOG_LEVEL: 'error'}), {now: () => SAVED_AT});
  t.after(async () => {
    await app.close();
    await database?.drop();
    rmSync(env.DATA_DIR, {recursive: true});
  });
  const call = callerFor(app, 'sample-token');

  assert.equal((await call('GET', '/account')).json().plan, 'premium');
  const {changes} = (await call('GET', '/sync?format=2')).json();
  const [entry, deck, trade, game, advice, removed] = changes.map(
    ({key, record}) => record && TABLES.synced[splitKey(TABLES, key)[0]].parse(record),
  );
  assert.deepEqual(
    [
      entry.notes,
      deck.cards[0].name,
      trade.items[0].unitValue,
      game.players[0].finalLife,
      advice.state,
      removed,
    ],
    ['Signed “û”', 'Cinder Volley', 405, 12, 'pending', null],
  );

  const edit = {key: 'decks/deck', updatedAt: SAVED_AT + 1, record: null};
  await call('PUT', '/sync?format=2', {since: LAST_MARK, changes: [edit]});
  assert.deepEqual((await call('GET', `/sync?format=2&since=${LAST_MARK}`)).json().changes, [edit]);
});
