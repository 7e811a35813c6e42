import { test } from '@playwright/test';

import {
  fillFields,
  openExampleInInches,
  openSeed,
  openSeededStyle,
  pickOption,
  runAudit,
  tapButton,
  tapOption,
} from '../support/actions';
import { tapCanvasAt } from '../support/canvas';
import { captureScreenshot } from '../support/capture';
import { openComparison, openSizesSection } from '../support/checkActions';

test('seams and measurements before the first piece', async ({ page }) => {
  await openSeededStyle(page, 'blank');
  await openSizesSection(page, 'Seams');
  await captureScreenshot(page, 'seams-no-pieces');
});

test('a first seam', async ({ page }) => {
  await openSeed(page, 'studio');
  await tapButton(page, 'Bodice Rev 1');
  await openSizesSection(page, 'Seams');
  await captureScreenshot(page, 'seams-empty');
  await tapButton(page, 'Add seam');
  await tapCanvasAt(page, 'Drawing of Bodice front', 127, 24);
  await tapButton(page, 'Save seam');
  await captureScreenshot(page, 'seams-form-invalid');
  await tapButton(page, 'Choose edges from a list');
  await captureScreenshot(page, 'seams-edge-list');
});

test('a seam out of tolerance', async ({ page }) => {
  await openSeededStyle(page, 'example');
  await openSizesSection(page, 'Seams');
  await captureScreenshot(page, 'seams-list');
  await tapButton(page, 'Armhole to sleeve cap');
  await tapButton(page, 'Edit seam');
  await tapOption(page, 'Sleeve');
  await tapOption(page, 'Side B');
  await captureScreenshot(page, 'seams-form');
  await fillFields(page, { 'Ease (mm)': 20 });
  await captureScreenshot(page, 'seams-form-typing');
  await tapButton(page, 'Save seam');
  await captureScreenshot(page, 'seams-detail');
  await tapButton(page, 'Close');
  await captureScreenshot(page, 'seams-flagged');
});

test('a first measurement', async ({ page }) => {
  await openSeed(page, 'studio');
  await tapButton(page, 'Bodice Rev 1');
  await openSizesSection(page, 'Measurements');
  await captureScreenshot(page, 'measurements-empty');
  await tapButton(page, 'Add measurement');
  await tapButton(page, 'Save measurement');
  await captureScreenshot(page, 'measurements-form-invalid');
  await tapButton(page, 'Choose points from a list');
  await pickOption(page, 'From', 'Underarm');
  await captureScreenshot(page, 'measurements-point-list');
  await tapButton(page, 'Add span');
  await tapCanvasAt(page, 'Drawing of Bodice front', 70, 0);
  await captureScreenshot(page, 'measurements-form');
});

test('measurements that drift', async ({ page }) => {
  await openSeededStyle(page, 'mistakes');
  await openSizesSection(page, 'Measurements');
  await captureScreenshot(page, 'measurements-list');
  await tapButton(page, 'Finished bust');
  await captureScreenshot(page, 'measurements-detail');
});

test('seams and measurements in inches', async ({ page }) => {
  await openExampleInInches(page);
  await openSizesSection(page, 'Seams');
  await captureScreenshot(page, 'seams-inches');
  await tapOption(page, 'Measurements');
  await tapButton(page, 'Finished waist');
  await captureScreenshot(page, 'measurements-detail-inches');
  await tapButton(page, 'Edit measurement');
  await captureScreenshot(page, 'measurements-form-inches');
});

test('advice', async ({ page }) => {
  await openSeededStyle(page, 'mistakes');
  await runAudit(page);
  await page
    .getByRole('heading', { name: 'Worth checking' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreenshot(page, 'advice');
  await tapButton(page, /^Show all/);
  await captureScreenshot(page, 'advice-all');
});

test('no advice', async ({ page }) => {
  await openSeededStyle(page, 'example');
  await runAudit(page);
  await page.getByText('Nothing stands out').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'advice-none');
});

test('a revision against its parent', async ({ page }) => {
  await openSeed(page, 'mistakes');
  await openComparison(page);
  await captureScreenshot(page, 'compare');
  await tapButton(page, /Cap top/);
  await captureScreenshot(page, 'compare-selected');
});

test('a comparison without another style', async ({ page }) => {
  await openSeed(page, 'example');
  await openComparison(page);
  await captureScreenshot(page, 'compare-empty');
});

test('a comparison without a parent', async ({ page }) => {
  await openSeed(page, 'five');
  await openComparison(page);
  await captureScreenshot(page, 'compare-no-parent');
  await tapButton(page, 'Choose a style');
  await captureScreenshot(page, 'compare-chooser');
  await tapButton(page, 'Skirt 2 Rev 1');
  await captureScreenshot(page, 'compare-same');
});

test('checks at the limits', async ({ page }) => {
  test.slow();
  await openSeededStyle(page, 'checkLimits');
  await openSizesSection(page, 'Seams');
  const firstSeam = page.getByRole('button', { name: /^Panel 1 to/ });
  await firstSeam.waitFor();
  await captureScreenshot(page, 'seams-limits');
  await firstSeam.tap();
  await tapButton(page, 'Edit seam');
  await captureScreenshot(page, 'seams-form-limits');
  await tapButton(page, 'Close');
  await captureScreenshot(page, 'seams-detail-limits');
  await tapButton(page, 'Close');
  await tapButton(page, 'Style menu');
  await tapButton(page, 'Compare');
  await page.getByText('24,000 changes').waitFor();
  await captureScreenshot(page, 'compare-limits');
});
