import assert from 'node:assert/strict';
import {existsSync, mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {openDataFolder} from './dataFolder';
import {claimFolder} from './folderLock';

function newFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'data-'));
  t.after(() => rmSync(folder, {recursive: true}));
  return folder;
}

test('a running server of version 1.0.0 keeps its folder, and a killed one does not', async t => {
  const folder = newFolder(t);
  const lock = join(folder, 'postgres.lock');
  mkdirSync(lock);
  const heartbeat = setInterval(() => utimesSync(lock, new Date(), new Date()), 100);
  await assert
    .rejects(claimFolder(folder), /Another process/)
    .finally(() => clearInterval(heartbeat));
  const release = await claimFolder(folder);
  await release();
  assert.equal(existsSync(lock), false);
});

test('a database that cannot be opened is left as it is, with advice', async t => {
  const folder = newFolder(t);
  const version = join(folder, 'postgres', 'PG_VERSION');
  mkdirSync(join(folder, 'postgres'));
  writeFileSync(version, '19\n');
  await assert.rejects(openDataFolder(folder), /cannot be opened. Put back a copy/);
  assert.ok(existsSync(version));
});
