import { expect, test } from '@playwright/test';

import {
  fillFields,
  openSeededStyle,
  tapButton,
  tapCheckbox,
  tapOption,
  tapSwitch,
} from '../support/actions';
import { captureScreenshot } from '../support/capture';
import { openExportSheet, selectPdfSizes, SHARE_PAGES_BUTTON } from '../support/exportActions';

test('PDF options', async ({ page }) => {
  await openSeededStyle(page, 'example');
  await openExportSheet(page, 'PDF');
  await captureScreenshot(page, 'pdf-a4');
  await tapOption(page, 'A0');
  await selectPdfSizes(page, ['M', 'L', 'XL']);
  await captureScreenshot(page, 'pdf-a0-three-sizes');
  await tapButton(page, 'Select all of the sizes');
  await selectPdfSizes(page, ['L']);
  await tapOption(page, 'Projector');
  await captureScreenshot(page, 'pdf-projector-one-size');
  await tapOption(page, 'Letter');
  await tapOption(page, 'Half');
  await tapSwitch(page, 'Add measurement sheet');
  await captureScreenshot(page, 'pdf-letter-half-scale');
  await tapButton(page, /^Pieces,/);
  await tapCheckbox(page, 'Sleeve');
  await captureScreenshot(page, 'pdf-pieces');
});

test('PDF with no size', async ({ page }) => {
  await openSeededStyle(page, 'example');
  await openExportSheet(page, 'PDF');
  await selectPdfSizes(page, []);
  await captureScreenshot(page, 'pdf-no-size');
});

test('PDF with characters that the font lacks', async ({ page }) => {
  await openSeededStyle(page, 'example');
  await tapButton(page, 'Style menu');
  await tapButton(page, 'Rename');
  await fillFields(page, { 'Style name': 'Dress 原型' });
  await tapButton(page, 'Save');
  await openExportSheet(page, 'PDF');
  await expect(page.getByText(/font lacks/)).toBeVisible();
  await captureScreenshot(page, 'pdf-missing-characters');
});

test('PDF that cannot be written', async ({ page }) => {
  await openSeededStyle(page, 'example', 'export');
  await openExportSheet(page, 'PDF');
  await tapButton(page, SHARE_PAGES_BUTTON);
  await expect(page.getByText('Export failed, try again')).toBeVisible();
  await captureScreenshot(page, 'pdf-failed');
});

test('PDF at the limits', async ({ page, context }) => {
  await openSeededStyle(page, 'limits');
  // A slower processor keeps the two progress states on screen until they are captured.
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await openExportSheet(page, 'PDF');
  await captureScreenshot(page, 'pdf-layout-progress');
  await expect(page.getByText(/the limit is 500/)).toBeVisible({ timeout: 90_000 });
  await captureScreenshot(page, 'pdf-too-many-pages');
  await tapOption(page, 'A0');
  await expect(page.getByRole('button', { name: SHARE_PAGES_BUTTON })).toBeEnabled();
  await captureScreenshot(page, 'pdf-limits');
  await tapButton(page, SHARE_PAGES_BUTTON);
  await expect(page.getByRole('progressbar', { name: 'Exporting PDF' })).toBeVisible();
  await captureScreenshot(page, 'pdf-exporting');
});
