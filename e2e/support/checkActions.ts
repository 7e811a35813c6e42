import { expect, type Page } from '@playwright/test';

import { openTab, tapButton, tapOption } from './actions';

export async function openSizesSection(page: Page, sectionName: 'Seams' | 'Measurements') {
  await openTab(page, 'Sizes');
  await tapOption(page, sectionName);
}

/** Opens the comparison of the first style in the list. */
export async function openComparison(page: Page) {
  await page
    .getByRole('button', { name: /^Menu for/ })
    .first()
    .tap();
  await tapButton(page, 'Compare');
}

/** Scrolls down the perimeter matrix, which adds rows near its end, to the row of `pieceName`. */
export async function scrollToPerimeters(page: Page, pieceName: string) {
  const firstColumn = page
    .getByLabel(/: [\d.]+ \(.+\)$/)
    .first()
    .locator('..');
  const cell = firstColumn.getByLabel(`${pieceName}, `);
  await expect(async () => {
    await firstColumn.evaluate((column) => column.scrollIntoView({ block: 'end' }));
    expect(await cell.count()).toBe(1);
  }).toPass();
  await cell.scrollIntoViewIfNeeded();
}
