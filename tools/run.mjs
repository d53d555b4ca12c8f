// Runs a TypeScript tool: node tools/run.mjs [--node-flag ...] ENTRY [ARGUMENT ...]
// The tool is bundled first because loaders need WebAssembly, which `--jitless` turns off.
import {spawnSync} from 'node:child_process';
import {rmSync} from 'node:fs';
import {basename, join} from 'node:path';
import {bundleForNode} from './bundle.mjs';

const root = join(import.meta.dirname, '..');
const words = process.argv.slice(2);
const entryAt = words.findIndex(word => !word.startsWith('--'));
const entry = words[entryAt];
const outfile = join(root, '.cache', `${basename(entry, '.ts')}-${process.pid}.mjs`);

await bundleForNode(entry, outfile);
const {status} = spawnSync(
  process.execPath,
  [...words.slice(0, entryAt), outfile, ...words.slice(entryAt + 1)],
  {stdio: 'inherit'},
);
rmSync(outfile);
process.exit(status ?? 1);
