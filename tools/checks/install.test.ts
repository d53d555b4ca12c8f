import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const {allowScripts} = readJson('package.json');
const withScripts = Object.entries(readJson('package-lock.json').packages)
  .filter(([, {hasInstallScript}]) => hasInstallScript)
  .map(([path]) => path.split('node_modules/').at(-1));

test('every install script is allowed or denied, so that npm 11 has nothing to warn of', () => {
  assert.deepEqual(
    withScripts.filter(name => !(name in allowScripts)),
    [],
  );
});

test("no version of npm runs onnxruntime-node's script, which downloads CUDA", () => {
  assert.equal(allowScripts['onnxruntime-node'], false);
  assert.ok(
    !withScripts.includes('onnxruntime-node'),
    'npm 10 ignores allowScripts. Delete "hasInstallScript" from its entry in package-lock.json.',
  );
});
