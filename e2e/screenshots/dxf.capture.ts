import { expect, test } from '@playwright/test';

import { openSeededStyle, tapButton, tapOption } from '../support/actions';
import { captureScreenshot } from '../support/capture';
import { openExportSheet, SHARE_DXF_BUTTON } from '../support/exportActions';

test('DXF options', async ({ page }) => {
  await openSeededStyle(page, 'example');
  await openExportSheet(page, 'DXF');
  await captureScreenshot(page, 'dxf-sample-size');
  await tapOption(page, 'Graded nest');
  await tapOption(page, 'AAMA');
  await captureScreenshot(page, 'dxf-nest');
});

test('DXF that cannot be written', async ({ page }) => {
  await openSeededStyle(page, 'example', 'export');
  await openExportSheet(page, 'DXF');
  await tapButton(page, SHARE_DXF_BUTTON);
  await expect(page.getByText('Export failed, try again')).toBeVisible();
  await captureScreenshot(page, 'dxf-failed');
});

test('DXF at the limits', async ({ page }) => {
  await openSeededStyle(page, 'limits');
  await openExportSheet(page, 'DXF');
  await captureScreenshot(page, 'dxf-limits');
  await tapButton(page, SHARE_DXF_BUTTON);
  await expect(page.getByRole('progressbar', { name: 'Exporting DXF' })).toBeVisible();
  await captureScreenshot(page, 'dxf-exporting');
});
