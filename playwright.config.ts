import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import { API_PORT, PREVIEW_PORT } from './e2e/support/ports';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  workers: '100%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/scenes', testMatch: '**/*.scenes.ts' },
    { name: 'bench', testDir: 'bench', testMatch: '**/*.bench.ts' },
  ],
  webServer: [
    {
      command: `sirv dev/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
      port: PREVIEW_PORT,
    },
    {
      command: 'npm run --silent dev:once --prefix server',
      env: { HOST: '127.0.0.1', PORT: String(API_PORT) },
      url: `http://127.0.0.1:${API_PORT}/health/ready`,
    },
  ],
});
