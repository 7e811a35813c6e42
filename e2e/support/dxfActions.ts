import { expect, type Page } from '@playwright/test';

import { openTab, tapButton } from './actions';

export const SHARE_DXF_BUTTON = /^Share DXF/;

/** Runs the audit of the open style and opens the DXF options. */
export async function openDxfSheet(page: Page) {
  await openTab(page, 'Audit & Export');
  await tapButton(page, 'Run audit');
  await tapButton(page, 'Export DXF');
  await expect(page.getByRole('dialog', { name: 'Export DXF' })).toBeVisible();
}
