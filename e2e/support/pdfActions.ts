import { expect, type Page } from '@playwright/test';

import { openTab, tapButton, tapCheckbox } from './actions';

export const SHARE_PAGES_BUTTON = /^Share \d+ pages?/;

/** Runs the audit of the open style and opens the PDF options. */
export async function openPdfSheet(page: Page) {
  await openTab(page, 'Audit & Export');
  await tapButton(page, 'Run audit');
  await tapButton(page, 'Export PDF');
  await expect(page.getByRole('dialog', { name: 'Export PDF' })).toBeVisible();
}

export async function selectPdfSizes(page: Page, sizeNames: readonly string[]) {
  await tapButton(page, 'Select none of the sizes');
  for (const sizeName of sizeNames) {
    await tapCheckbox(page, `Size ${sizeName}`);
  }
}
