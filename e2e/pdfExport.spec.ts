import { expect, test } from '@playwright/test';

import { downloadSharedFile, openSeededStyle, tapOption, tapSwitch } from './support/actions';
import { openExportSheet, selectPdfSizes, SHARE_PAGES_BUTTON } from './support/exportActions';
import { readLayerNames, readPageSizes, readPageTexts, runReader } from './support/pdfReader';

test.beforeEach(async ({ page }) => {
  await openSeededStyle(page, 'example');
  await openExportSheet(page, 'PDF');
});

test('the default export is a valid A4 file with the pages that the preview counted', async ({
  page,
}) => {
  const label = await page.getByRole('button', { name: SHARE_PAGES_BUTTON }).innerText();
  const { path } = await downloadSharedFile(page, SHARE_PAGES_BUTTON);

  expect(runReader('qpdf', '--check', path).toString()).toContain(
    'No syntax or stream encoding errors',
  );
  const tileCount = Number(label.match(/\d+/));
  expect(readPageSizes(path)).toEqual(Array(tileCount + 1).fill('210 x 297'));
});

test('the file has one layer per chosen size and no other size', async ({ page }) => {
  await selectPdfSizes(page, ['XL', 'M', 'L']);
  const { path } = await downloadSharedFile(page, SHARE_PAGES_BUTTON);

  expect(readLayerNames(path)).toEqual(['M', 'L', 'XL']);
  expect(readPageTexts(path).join()).not.toMatch(/XS|2XL|3XL/);
});

test('half scale is stated on every page', async ({ page }) => {
  await tapOption(page, 'Half');
  await tapSwitch(page, 'Add measurement sheet');
  const { path } = await downloadSharedFile(page, SHARE_PAGES_BUTTON);

  const expectedTexts = readPageSizes(path).map(() => expect.stringContaining('Half scale (1:2)'));
  expect(readPageTexts(path)).toEqual(expectedTexts);
});
