import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '../test-results',
  globalSetup: './e2e/support/build.mjs',
  forbidOnly: Boolean(process.env.CI),
  workers: Number(process.env.E2E_WORKERS) || Math.min(availableParallelism(), 6),
  fullyParallel: true,
  // Camera clips and toasts run in real time. A test that passes only when repeated is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    viewport: {width: 360, height: 844},
    hasTouch: true,
    // Each new profile would copy the whole app. The tests of offline use allow it.
    serviceWorkers: 'block',
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
