import type { Page } from '@playwright/test';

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
