import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  LANGUAGE,
  PREVIEW_PORT,
  PREVIEW_URL,
  SCREENSHOT_OPTIONS,
  TIME_ZONE,
} from './support/environment';

const SERVER_COMMAND = 'poetry -C server run python -m dev';

function findChromium() {
  return execSync('command -v chromium || command -v chromium-browser').toString().trim();
}

export default defineConfig({
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKER_COUNT ?? 2),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  globalSetup: './support/buildPreviewBundle.js',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: SCREENSHOT_OPTIONS.includes('narrow')
      ? { width: 320, height: 640 }
      : { width: 390, height: 844 },
    colorScheme: SCREENSHOT_OPTIONS.includes('dark') ? 'dark' : 'light',
    locale: LANGUAGE,
    timezoneId: TIME_ZONE,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: `${SERVER_COMMAND} prepare_database --reset && ${SERVER_COMMAND} serve --port ${API_PORT}`,
      cwd: '..',
      url: `${API_URL}/health`,
      timeout: 300_000,
      env: {
        DATABASE_NAME_SUFFIX: '_e2e',
        DEMO_API_URL: API_URL,
        DEMO_TIME_ZONE: TIME_ZONE,
        DEV_LOG_LEVEL: 'WARNING',
      },
    },
    {
      command: `npm --workspace isletta-mobile run preview -- --port ${PREVIEW_PORT}`,
      cwd: '..',
      url: PREVIEW_URL,
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', BROWSER: 'none', CI: '1' },
    },
  ],
});
