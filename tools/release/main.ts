#!/usr/bin/env node
// The installed command. `prepare.mjs` bundles it into dist/, beside the folders that it names.
import {join} from 'node:path';
import {launch} from '../launch/launch';

void launch({
  webRoot: join(import.meta.dirname, 'web'),
  migrationsFolder: join(import.meta.dirname, 'migrations'),
});
