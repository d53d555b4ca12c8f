import {hash} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import workletsPackage from 'react-native-worklets/package.json' with {type: 'json'};
import {defineConfig, type Plugin} from 'vite';
import {offlineCopy} from './web/offlineCopy.mts';

const SOURCE_TYPES = ['.tsx', '.ts', '.mjs', '.js'];
const ANIMATED_PACKAGES = /@gorhom|react-native-(reanimated|worklets|gesture-handler)/;

const CACHE = join(import.meta.dirname, '../.cache/worklets');

async function compileWorklets(code: string, file: string) {
  const result = await transformAsync(code, {
    filename: file,
    babelrc: false,
    configFile: false,
    parserOpts: {plugins: file.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']},
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
  });
  return result?.code ?? code;
}

/**
 * Without Babel's worklets plugin, an animated style silently keeps its first value. It takes nine
 * tenths of a build, so its output is kept.
 */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  buildStart: () => void mkdirSync(CACHE, {recursive: true}),
  async transform(code, file) {
    if (!/\.[jt]sx?$/.test(file)) return;
    if (file.includes('node_modules') && !ANIMATED_PACKAGES.test(file)) return;
    if (!/worklet|react-native-(reanimated|gesture-handler)/.test(code)) return;
    const kept = join(CACHE, hash('sha1', workletsPackage.version + file + code));
    if (!existsSync(kept)) writeFileSync(kept, await compileWorklets(code, file));
    return {code: readFileSync(kept, 'utf8'), map: null};
  },
};

export default defineConfig(({mode}) => ({
  root: join(import.meta.dirname, 'web'),
  plugins: [worklets, react(), offlineCopy],
  resolve: {
    extensions: [...SOURCE_TYPES.map(type => `.web${type}`), ...SOURCE_TYPES, '.json'],
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: '@', replacement: join(import.meta.dirname, 'src')},
    ],
  },
  define: {__DEV__: String(mode !== 'production'), global: 'globalThis'},
  worker: {format: 'es'},
  build: {
    outDir: join(import.meta.dirname, 'dist'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4_000,
    // Some React Native libraries are published with JSX in .js files.
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
  },
}));
