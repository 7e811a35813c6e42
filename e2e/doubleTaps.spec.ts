import { expect, type Page, test } from '@playwright/test';

import { openSeededStyle, openTab, tapButton } from './support/actions';
import { tapCanvasAt } from './support/canvas';
import { getCenter } from './support/touch';

const SETTLE_DURATION_MS = 1000;

/** Sends both taps at once, so that a busy test process cannot stretch the interval. */
async function doubleTapButton(page: Page, name: string) {
  const button = page.getByRole('button', { name, exact: true });
  await button.hover({ trial: true });
  const session = await page.context().newCDPSession(page);
  const touchPoints = [await getCenter(button)];
  await Promise.all(
    ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'].map((type) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchStart' ? touchPoints : [],
      }),
    ),
  );
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

test.beforeEach(({ page }) => openSeededStyle(page, 'example'));

test('a double tap on "Save and next" advances by one point', async ({ page }) => {
  await openTab(page, 'Rules');
  await tapButton(page, 'Bodice front · CF neck');

  await doubleTapButton(page, 'Save and next');

  await expect(page.getByText('Bodice front · point 2 of 14')).toBeVisible();
});

test("a double tap on the editor's Save does not open the menu behind it", async ({ page }) => {
  await tapButton(page, 'Sleeve');

  await doubleTapButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Style menu' })).toBeVisible();
});

test('the click that follows a tap on an edge does not close its form', async ({ page }) => {
  await tapButton(page, 'Bodice front');

  await tapCanvasAt(page, 'Piece drawing', 127, 24);

  await page.waitForTimeout(SETTLE_DURATION_MS);
  await expect(page.getByRole('dialog', { name: 'Edge of 123.7 mm' })).toBeVisible();
});
