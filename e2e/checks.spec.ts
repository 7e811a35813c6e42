import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';

import {
  downloadSharedFile,
  fillFields,
  openSeed,
  openSeededStyle,
  openTab,
  pickOption,
  runAudit,
  tapButton,
  tapOption,
} from './support/actions';
import { tapCanvasAt } from './support/canvas';
import { openSizesSection } from './support/checkActions';

test('a seam is formed by tapping edges, without the dart', async ({ page }) => {
  await openSeed(page, 'studio');
  await tapButton(page, 'Bodice Rev 1');
  await openSizesSection(page, 'Seams');

  await tapButton(page, 'Add seam');
  await tapCanvasAt(page, 'Drawing of Bodice front', 259, 240);
  await tapCanvasAt(page, 'Drawing of Bodice front', 190, 263);
  await tapCanvasAt(page, 'Drawing of Bodice front', 245, 374);
  await tapOption(page, 'Side B');
  await tapOption(page, 'Bodice back');
  await tapCanvasAt(page, 'Drawing of Bodice back', 235, 332);
  await fillFields(page, { 'Seam name': 'Side seam' });
  await tapButton(page, 'Save seam');

  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await expect(
    page.getByLabel('3XL: Side A 200.5, Side B 201.0, Difference +0.5 mm'),
  ).toBeVisible();
});

test('the measurement sheet of the example has its bust ease in every size', async ({ page }) => {
  await openSeededStyle(page, 'example');
  await runAudit(page);

  const { path } = await downloadSharedFile(page, 'Measurements');

  expect(readFileSync(path, 'utf8')).toContain('Ease,Finished bust,5,80,80,80,80,80,80,80\r\n');
});

test.describe('a revision with a flipped cap top rule', () => {
  test.beforeEach(async ({ page }) => {
    await openSeed(page, 'example');
    await tapButton(page, 'Menu for Fitted dress block Rev 1');
    await tapButton(page, 'Duplicate as revision');
    await tapButton(page, 'Fitted dress block Rev 2');
    await openTab(page, 'Rules');
    await pickOption(page, 'Piece', 'Sleeve');
    await tapButton(page, /Cap top/);
    await tapButton(page, 'Flip Y');
    await tapButton(page, 'Save');
  });

  test('passes the audit, and its advice leads to the armhole seam', async ({ page }) => {
    await runAudit(page);
    await expect(page.getByText('Ready to export')).toBeVisible();

    await tapButton(page, /^Armhole to sleeve cap.*−11\.6 mm in 3XL/);

    await expect(page.getByText('6 sizes out')).toBeInViewport();
  });

  test('differs from its parent in that rule alone', async ({ page }) => {
    await tapButton(page, 'Style menu');
    await tapButton(page, 'Compare');

    await expect(page.getByRole('heading', { name: '1 change' })).toBeVisible();
    await expect(page.getByText('dy per step: 4 mm (was −4 mm)')).toBeVisible();
  });
});
