// Runs the tests that need Node itself (database, sockets, text model): the named files, or all.
import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';

const named = process.argv.slice(2);
const all = () =>
  ['server', 'tools', 'testing']
    .flatMap(folder => readdirSync(folder, {recursive: true}).map(file => join(folder, file)))
    .filter(file => file.endsWith('.test.ts') && !file.includes('node_modules'));

const flags = [
  // Optimising PGlite's WebAssembly takes each test file longer than it then saves.
  '--liftoff-only',
  '--import=tsx',
  '--test',
  '--test-reporter=spec',
  `--test-concurrency=${availableParallelism()}`,
];
const {status} = spawnSync(process.execPath, [...flags, ...(named.length > 0 ? named : all())], {
  stdio: 'inherit',
});
process.exit(status ?? 1);
