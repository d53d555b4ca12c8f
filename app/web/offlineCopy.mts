import {hash} from 'node:crypto';
import {join} from 'node:path';
import {build, type Plugin} from 'vite';

/** Builds the service worker after the app, with the list of the app's files. */
export const offlineCopy: Plugin = {
  name: 'offline-copy',
  apply: 'build',
  async writeBundle({dir}, bundle) {
    const names = Object.keys(bundle).sort();
    // Every other file has the hash of its content in its name.
    const page = bundle['index.html'];
    const revision = page?.type === 'asset' ? hash('sha1', page.source) : null;
    const files = names.map(url => ({url, revision: url === 'index.html' ? revision : null}));
    await build({
      configFile: false,
      logLevel: 'error',
      define: {BUILT_FILES: JSON.stringify(files)},
      build: {
        outDir: dir,
        emptyOutDir: false,
        copyPublicDir: false,
        rolldownOptions: {
          input: join(import.meta.dirname, 'serviceWorker.ts'),
          output: {format: 'iife', entryFileNames: 'service-worker.js'},
        },
      },
    });
  },
};
