import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';

test('a release build stops, with the cause, unless its server is at an https address', t => {
  const folder = mkdtempSync(join(tmpdir(), 'release-'));
  t.after(() => rmSync(folder, {recursive: true}));
  const file = join(folder, 'app.json');
  for (const [serverUrl, cause] of [
    ['http://localhost:8080', /localhost:8080\) names the phone itself/],
    ['https://LOCALHOST', /names the phone itself/],
    ['https://127.0.0.1:8443', /names the phone itself/],
    ['https://[::1]', /names the phone itself/],
    ['http://cards.example.com', /is not https/],
    ['cards.example.com', /is not an address/],
    ['https://localhost.example.com', undefined],
  ] as const) {
    writeFileSync(file, JSON.stringify({serverUrl}));
    const {status, stderr} = spawnSync(process.execPath, ['app/checkRelease.js', file]);
    assert.equal(status, cause ? 1 : 0, serverUrl);
    assert.match(String(stderr), cause ?? /^$/);
  }
});
