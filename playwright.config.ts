import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/chromium';

const STATIC_PREVIEW_PORT = 8090;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 568 },
  PHONE_VIEWPORT,
  { width: 820, height: 1180 },
];

/** Set PREVIEW_URL to test a preview that is already running instead of the static build. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'artifacts/playwright',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${STATIC_PREVIEW_PORT}`,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    ...SCREENSHOT_VIEWPORTS.map((viewport) => ({
      name: `screenshots-${viewport.width}x${viewport.height}`,
      testMatch: '*.capture.ts',
      use: {
        viewport,
        deviceScaleFactor: viewport === PHONE_VIEWPORT ? 2 : 1,
        contextOptions: { reducedMotion: 'reduce' as const },
      },
    })),
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npx sirv dev/dist --quiet --host 127.0.0.1 --port ${STATIC_PREVIEW_PORT}`,
        port: STATIC_PREVIEW_PORT,
      },
});
