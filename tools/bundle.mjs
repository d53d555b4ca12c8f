import {build} from 'esbuild';

/** Packages that load binaries or WebAssembly from their own folders. */
const UNBUNDLED = [
  'onnxruntime-node',
  'sharp',
  'libsql',
  'esbuild',
  '@electric-sql/pglite',
  'fs-native-extensions',
  '@gutenye/*',
  '@playwright/*',
];

/** Bundles a TypeScript program into one module for Node. */
export const bundleForNode = (entry, outfile) =>
  build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: UNBUNDLED,
    banner: {
      js: "import {createRequire as makeRequire} from 'node:module'; const require = makeRequire(import.meta.url);",
    },
    logLevel: 'error',
  });
