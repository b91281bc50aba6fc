import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8090;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

/** The address of a preview that is already running; without it, the run exports and serves one. */
const runningPreviewUrl = process.env.PREVIEW_URL;

const screenshotProjects = (['light', 'dark'] as const).flatMap((colorScheme) =>
  [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT].map((viewport) => ({
    name: `screenshots-${colorScheme}-${viewport.width}`,
    testDir: 'e2e/screenshots',
    use: { colorScheme, viewport, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // No test may reach a host other than this machine.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'e2e/screenshots/**' },
    ...screenshotProjects,
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run export:preview && sirv dev/preview/dist --single --quiet --port ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
});
