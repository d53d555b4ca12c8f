// npm runs this after installing a checkout and before packing it, also for an install from git.
import {cpSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {bundleForNode} from '../bundle.mjs';
import {buildIfStale, root, run, TO_STDERR} from '../launch/checkout.mjs';

const dist = join(root, 'dist');

run(
  'Patching packages',
  process.execPath,
  ['node_modules/patch-package/index.js', '--error-on-fail'],
  TO_STDERR,
);
buildIfStale();

rmSync(dist, {recursive: true, force: true});
await bundleForNode(join(root, 'tools/release/main.ts'), join(dist, 'main.mjs'));
cpSync(join(root, 'app/dist'), join(dist, 'web'), {recursive: true});
cpSync(join(root, 'server/db/migrations'), join(dist, 'migrations'), {recursive: true});
