import type { Page } from '@playwright/test';

const SETTLE_DURATION_MS = 400;

/** Writes artifacts/screenshots/WIDTHxHEIGHT/NAME.png once animations have ended. */
export async function captureScreenshot(page: Page, name: string) {
  const { width, height } = page.viewportSize()!;
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path: `artifacts/screenshots/${width}x${height}/${name}.png` });
}
