import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  APP_PORT,
  APP_URL,
  PHONE_VIEWPORT,
  SERVER_PORT,
  SERVER_URL,
  START_TIME,
} from './e2e/support/settings';

/** By preference. The headless shell has no browser UI to start and draw, so it is the fastest. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined if there is none on PATH; Playwright then uses its own download. */
function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidate) => existsSync(candidate));
}

export default defineConfig({
  testDir: 'e2e',
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  projects: [
    { name: 'browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.scenes.ts', use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Without a GPU, Chromium would emulate one, which is slower than its software compositor.
      args: ['--disable-gpu', '--disable-software-rasterizer'],
    },
  },
  webServer: [
    {
      command: 'npm run dev --prefix server',
      url: `${SERVER_URL}/health`,
      reuseExistingServer: true,
      env: {
        PORT: SERVER_PORT,
        PUBLIC_URL: SERVER_URL,
        START_TIME,
        // Playwright empties test-results/ before each run.
        DATABASE_PATH: path.resolve('test-results/e2e.sqlite'),
      },
    },
    {
      command: `npx expo start dev --port ${APP_PORT}`,
      url: `${APP_URL}/status`,
      reuseExistingServer: true,
      env: {
        EXPO_PUBLIC_SERVER_PORT: SERVER_PORT,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        CI: '1',
        // Babel allocates heavily, and a larger young generation is collected less often.
        NODE_OPTIONS: '--max-semi-space-size=64',
      },
    },
  ],
});
