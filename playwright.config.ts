import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_SERVERS } from './e2e/support/api-server';

const STATIC_PORT = 8790;
/** Set to the address of a running Metro server to test it instead of the static export. */
const metroUrl = process.env.E2E_BASE_URL;

const staticServer = {
  command: `sirv dev/dist --host 127.0.0.1 --port ${STATIC_PORT} --etag --quiet`,
  port: STATIC_PORT,
};

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

const screenshotProjects = VIEWPORTS.map((viewport) => ({
  name: `screenshots-${viewport.width}`,
  testDir: 'e2e/screenshots',
  use: { viewport },
}));

export default defineConfig({
  outputDir: 'artifacts/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: [...(metroUrl ? [] : [staticServer]), ...API_SERVERS],
  use: {
    baseURL: metroUrl ?? `http://127.0.0.1:${STATIC_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'bench', testDir: 'bench/browser', testMatch: '*.bench.ts' },
    ...screenshotProjects,
  ],
});
