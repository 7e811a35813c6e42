import { expect, type Page, test } from '@playwright/test';

import { openSeededStyle, openTab, tapButton } from './support/actions';
import { locateOnCanvas } from './support/canvas';
import { dragTouches, getCenter, pinchOpen } from './support/touch';

const CANVAS_LABEL = 'Nest drawing';
const IDLE_DURATION_MS = 1000;

const GESTURES = {
  pinch: pinchOpen,
  pan: (page: Page, { x, y }, beforeRelease) =>
    dragTouches(
      page,
      [
        [
          { x, y },
          { x: x + 60, y: y + 60 },
        ],
      ],
      beforeRelease,
    ),
};

/** React reports every commit to this hook, in a production build too. */
async function installCommitCounter(page: Page) {
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (window.commitCount += 1),
    };
  });
  return () => page.evaluate(() => window.commitCount);
}

for (const [gestureName, performGesture] of Object.entries(GESTURES)) {
  test(`a ${gestureName} moves the nest without a React render until it ends`, async ({ page }) => {
    const getCommitCount = await installCommitCounter(page);
    await openSeededStyle(page, 'example');
    await openTab(page, 'Nest');
    const origin = await locateOnCanvas(page, CANVAS_LABEL, 0, 0);
    await page.waitForTimeout(IDLE_DURATION_MS);
    const idleCommitCount = await getCommitCount();

    await performGesture(page, await getCenter(page.getByLabel(CANVAS_LABEL)), async () => {
      expect(await locateOnCanvas(page, CANVAS_LABEL, 0, 0)).not.toEqual(origin);
      expect(await getCommitCount()).toBe(idleCommitCount);
    });

    await expect.poll(getCommitCount).toBeGreaterThan(idleCommitCount);
  });
}

test('the nest at the limits draws few sizes when fitted, and few pieces when zoomed', async ({
  page,
}) => {
  await openSeededStyle(page, 'limits');
  await openTab(page, 'Nest');
  const pieces = page
    .getByLabel(CANVAS_LABEL)
    .locator('svg:has([data-testid=sew-line])')
    .last()
    .locator('g:has(> [data-testid=sew-line])');
  await expect(pieces).toHaveCount(60);
  expect(await pieces.first().getByTestId('sew-line').count()).toBeLessThan(8);

  for (let tapCount = 0; tapCount < 5; tapCount += 1) await tapButton(page, 'Zoom in');

  await expect(pieces.first().getByTestId('sew-line')).toHaveCount(30);
  expect(await pieces.count()).toBeLessThan(8);
});
