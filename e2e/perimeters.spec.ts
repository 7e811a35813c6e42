import { expect, test } from '@playwright/test';

import { openSeededStyle, openTab } from './support/actions';
import { scrollToPerimeters } from './support/checkActions';

test('the perimeter matrix reaches piece 60 by scrolling', async ({ page }) => {
  await openSeededStyle(page, 'limits');
  await openTab(page, 'Sizes');
  const lastPieceCells = page.getByLabel(/^Panel 60, /);
  await page
    .getByLabel(/^Panel 1, /)
    .first()
    .waitFor();
  await expect(lastPieceCells).toHaveCount(0);

  await scrollToPerimeters(page, 'Panel 60');

  await expect(lastPieceCells.first()).toBeInViewport();
});
