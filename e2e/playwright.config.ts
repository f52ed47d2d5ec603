import { join } from 'node:path';

import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  API_PORT,
  API_URL,
  getDatabaseUrl,
  MEDIA_DIRECTORY,
  OUTPUT_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './environment';
import { ROOT_DIRECTORY } from '../dev/scripts/python';

const SERVER_START_TIMEOUT_MS = 600_000;
const BENCHMARK_TIMEOUT_MS = 1_200_000;

function createWebServers() {
  const sharedOptions = {
    timeout: SERVER_START_TIMEOUT_MS,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
  } as const;
  return [
    {
      ...sharedOptions,
      command: 'npm run -s python -- dev.cli drop-e2e-database && npm run -s server',
      cwd: ROOT_DIRECTORY,
      url: `${API_URL}/health`,
      env: {
        DATABASE_URL: getDatabaseUrl(),
        EXPO_PUBLIC_API_PORT: API_PORT,
        MEDIA_DIRECTORY,
        VENUES_FILE: '',
      },
    },
    {
      ...sharedOptions,
      command: `npx expo export -p web --clear && npx serve dist --no-clipboard --no-compression -l tcp://localhost:${PREVIEW_PORT}`,
      cwd: join(ROOT_DIRECTORY, 'dev', 'preview'),
      url: PREVIEW_URL,
      env: { EXPO_PUBLIC_API_PORT: API_PORT, NO_UPDATE_CHECK: '1' },
    },
  ];
}

export default defineConfig({
  outputDir: join(OUTPUT_DIRECTORY, 'results'),
  forbidOnly: true,
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'benchmark', testDir: 'benchmarks', fullyParallel: false, timeout: BENCHMARK_TIMEOUT_MS },
    { name: 'light', testDir: 'screens', use: { deviceScaleFactor: 2 } },
    { name: 'dark', testDir: 'screens', use: { colorScheme: 'dark', viewport: { width: 430, height: 932 } } },
    {
      name: 'spanish-small',
      testDir: 'screens',
      use: { locale: 'es-ES', viewport: { width: 360, height: 640 } },
    },
  ],
  // E2E_REUSE_SERVERS runs the tests against an `npm run preview` that is already listening on these ports.
  webServer: process.env.E2E_REUSE_SERVERS ? undefined : createWebServers(),
});
