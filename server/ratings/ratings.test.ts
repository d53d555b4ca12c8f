import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, test} from 'node:test';
import {createBackend} from '@deckbuilder/core/api/backend';
import {openRecords} from '@deckbuilder/core/records/tables';
import {updateRatings} from '@deckbuilder/core/scoring/ratings/ratingsGateway';
import {ratingsOf} from '@deckbuilder/core/scoring/ratings/storedRatings';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {startTestServer, type TestServer} from '../../testing/support/testServer';
import {databaseShelf, readShelf} from './shelf';

const folder = mkdtempSync(join(tmpdir(), 'ratings-'));
let server: TestServer;
before(async () => (server = await startTestServer({env: {DATA_DIR: folder}})));
after(async () => {
  await server.close();
  rmSync(folder, {recursive: true});
});

function runCommand(...words: string[]) {
  const {DATABASE_URL} = server.app.context.settings;
  const env = {PATH: process.env.PATH, DATA_DIR: folder, INIT_CWD: folder, DATABASE_URL};
  const command = ['--import', 'tsx', 'server/ratings/main.ts', ...words];
  return spawnSync(process.execPath, command, {env, encoding: 'utf8'});
}

test('a device picks up what the operator loads into a running server, and keeps it', async () => {
  const address = await server.app.listen({host: '127.0.0.1', port: 0});
  const backend = createBackend(address, (await server.signIn()).token);
  const disk = new MemoryDisk();
  const store = await openRecords(disk);
  const fetched = () => updateRatings(backend, store).then(() => ratingsOf(store));
  assert.equal((await fetched()).salt.size, 0);

  const combo = {cards: ['Lamp', 'Frost Orb'], produces: ['Win'], bracket_tag: 'R'};
  writeFileSync(join(folder, 'salt.csv'), 'name,salt\nFrost Orb,2.5\n');
  writeFileSync(join(folder, 'combos.jsonl'), JSON.stringify(combo));
  assert.equal(runCommand('salt.csv', 'combos.jsonl').status, 0);
  const loaded = await fetched();
  assert.equal(loaded.combos.get('frostorb')?.get('lamp')?.pace, 'early');
  assert.equal(ratingsOf(await openRecords(disk)).salt.get('frostorb'), 2.5);

  writeFileSync(join(folder, 'salt.csv'), 'name,salt\nFrost Orb,1\nLamp,9\n');
  const refused = runCommand('combos.jsonl', 'salt.csv');
  assert.equal(refused.status, 1);
  assert.match(refused.stderr, /salt\.csv, line 3: the salt of Lamp is 9/);
  assert.equal(await fetched(), loaded);

  assert.equal(runCommand('--clear', 'salt').status, 0);
  const cleared = await fetched();
  assert.deepEqual([cleared.salt.size, cleared.combos.size], [0, 2]);
});

test('ratings in the database get a new version with each load', async () => {
  const shelf = databaseShelf(server.db);
  await shelf.write('salt', '[["lamp",1]]');
  const first = await readShelf(shelf);
  await shelf.write('salt', '[["lamp",2]]');
  const second = await readShelf(shelf);
  assert.deepEqual(second.salt, [['lamp', 2]]);
  assert.notEqual(second.version, first.version);
});

test('ratings are only for those who are signed in', async () => {
  assert.equal((await server.call('GET', '/ratings')).statusCode, 401);
});
