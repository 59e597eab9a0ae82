import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const PREVIEW_URL = 'http://localhost:8081';

function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('Chromium is not on PATH; install it, or set CHROMIUM_PATH to its executable');
  return path;
}

export default defineConfig<{ fontScale: number }>({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 360, height: 800 },
    deviceScaleFactor: 2,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screens' },
    {
      name: 'screenshots-large-text',
      testDir: 'e2e/screens',
      testIgnore: ['query-states*', 'printouts*'],
      use: { fontScale: 1.3 },
    },
  ],
  webServer: {
    command: 'npm run dev -- --localhost',
    url: PREVIEW_URL,
    env: { BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
