import { expect, type Page } from '@playwright/test';

import { runAudit, tapButton, tapCheckbox } from './actions';

export const SHARE_DXF_BUTTON = /^Share DXF/;
export const SHARE_PAGES_BUTTON = /^Share \d+ pages?/;

/** Runs the audit of the open style and opens the options of `format`. */
export async function openExportSheet(page: Page, format: 'DXF' | 'PDF') {
  await runAudit(page);
  await tapButton(page, `Export ${format}`);
  await expect(page.getByRole('dialog', { name: `Export ${format}` })).toBeVisible();
}

export async function selectPdfSizes(page: Page, sizeNames: readonly string[]) {
  await tapButton(page, 'Select none of the sizes');
  for (const sizeName of sizeNames) {
    await tapCheckbox(page, `Size ${sizeName}`);
  }
}
