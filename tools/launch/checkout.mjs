// Makes a checkout ready to run. It imports no package, since it is what installs them.
import {spawnSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

export const root = join(import.meta.dirname, '../..');
const WEB_SOURCES = ['app', 'core', 'tools/model', 'package-lock.json'];
const NOT_SOURCES = /^(node_modules|dist|assets|ios|android|vendor)$|\.(test\.tsx?|tsbuildinfo)$/;

/** A build also runs inside `npm pack`, whose own output people parse. */
export const TO_STDERR = {stdio: ['ignore', 2, 2]};

const readJson = path => JSON.parse(readFileSync(join(root, path), 'utf8'));

/** Runs one step, and ends the process if it fails. */
export function run(purpose, command, args, options) {
  console.error(`${purpose}…`);
  const {status, error} = spawnSync(command, args, {cwd: root, stdio: 'inherit', ...options});
  if (status === 0) return;
  console.error(`${purpose} failed. ${error?.message ?? ''}`);
  process.exit(status ?? 1);
}

function isInstalled([path, {version, link, optional, devOptional}]) {
  if (optional || devOptional || !path.includes('node_modules/')) return true;
  const manifest = join(path, 'package.json');
  return existsSync(join(root, manifest)) && (link || readJson(manifest).version === version);
}

export function installIfMissing() {
  if (Object.entries(readJson('package-lock.json').packages).every(isInstalled)) return;
  const args = ['ci', '--include=dev', '--no-audit', '--no-fund'];
  run('Installing packages', 'npm', args, {shell: process.platform === 'win32'});
}

function describeFiles(path) {
  const stats = statSync(path);
  if (!stats.isDirectory()) return `${path} ${stats.size} ${stats.mtimeMs}`;
  const names = readdirSync(path).filter(name => !NOT_SOURCES.test(name));
  return names.map(name => describeFiles(join(path, name))).join('\n');
}

/** Builds the text model and the web app into app/dist, unless no source has changed. */
export function buildIfStale() {
  const sources = WEB_SOURCES.map(path => join(root, path))
    .map(describeFiles)
    .join('\n');
  const stamp = createHash('sha256').update(sources).digest('hex');
  const stampFile = join(root, '.cache/web-build');
  const isBuilt = existsSync(join(root, 'app/dist/index.html')) && existsSync(stampFile);
  if (isBuilt && readFileSync(stampFile, 'utf8') === stamp) return;

  run(
    'Preparing the text model',
    process.execPath,
    ['tools/run.mjs', 'tools/model/main.ts'],
    TO_STDERR,
  );
  const vite = [
    'node_modules/vite/bin/vite.js',
    'build',
    '-c',
    'app/vite.config.mts',
    '-l',
    'error',
  ];
  run('Building the web app', process.execPath, vite, TO_STDERR);
  mkdirSync(join(root, '.cache'), {recursive: true});
  writeFileSync(stampFile, stamp);
}
