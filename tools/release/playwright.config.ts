import {defineConfig} from '@playwright/test';
import browserTests from '../../testing/playwright.config';

export default defineConfig({
  ...browserTests,
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: '../../testing/e2e/support/build.mjs',
  workers: 1,
  timeout: 900_000,
});
