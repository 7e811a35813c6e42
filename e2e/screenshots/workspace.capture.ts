import { test } from '@playwright/test';

import {
  fillFields,
  openSeededStyle,
  openTab,
  pickOption,
  runAudit,
  tapButton,
  tapCheckbox,
  tapOption,
} from '../support/actions';
import { tapCanvasAt } from '../support/canvas';
import { captureScreenshot } from '../support/capture';
import { scrollToPerimeters } from '../support/checkActions';

const TAB_NAMES = { rules: 'Rules', sizes: 'Sizes', nest: 'Nest', audit: 'Audit & Export' };

test('the tabs of an empty style', async ({ page }) => {
  await openSeededStyle(page, 'blank');
  for (const [filePrefix, tabName] of Object.entries(TAB_NAMES)) {
    await openTab(page, tabName);
    await captureScreenshot(page, `${filePrefix}-empty`);
  }
});

test('the tabs with long names', async ({ page }) => {
  await openSeededStyle(page, 'longNames');
  for (const [filePrefix, tabName] of Object.entries({ ...TAB_NAMES, pieces: 'Pieces' })) {
    await openTab(page, tabName);
    await captureScreenshot(page, `${filePrefix}-long-names`);
  }
  await tapButton(page, /^Sleeve/);
  await captureScreenshot(page, 'editor-long-names');
});

test('the tabs at the limits', async ({ page }) => {
  await openSeededStyle(page, 'limits');
  await captureScreenshot(page, 'pieces-limits');
  await tapButton(page, 'Panel 2');
  await captureScreenshot(page, 'editor-limits');
  await tapButton(page, 'Save');
  await openTab(page, 'Rules');
  await captureScreenshot(page, 'rules-limits');
  await openTab(page, 'Sizes');
  await captureScreenshot(page, 'sizes-limits');
  await page.getByLabel(/^Panel 12, 20:/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'sizes-perimeters-limits');
  await scrollToPerimeters(page, 'Panel 60');
  await captureScreenshot(page, 'sizes-perimeters-end');
  await openTab(page, 'Nest');
  await page.getByLabel('Nest drawing').waitFor();
  await captureScreenshot(page, 'nest-limits');
});

test('rules', async ({ page }) => {
  await openSeededStyle(page, 'example');
  await openTab(page, 'Rules');
  await captureScreenshot(page, 'rules-list');
  await tapCheckbox(page, 'Missing (0)');
  await captureScreenshot(page, 'rules-no-match');
  await tapButton(page, 'Show all points');
  await tapButton(page, 'Bodice front · Underarm');
  await captureScreenshot(page, 'rules-form');
  await tapButton(page, 'Library');
  await captureScreenshot(page, 'rules-library');
  await tapButton(page, 'Close');
  await tapButton(page, 'Above XL');
  await captureScreenshot(page, 'rules-size-break');
  await tapButton(page, 'Close');
  await tapButton(page, 'Apply rule to points');
  await tapCheckbox(page, 'Shoulder tip');
  await captureScreenshot(page, 'rules-apply');
});

test('sizes', async ({ page }) => {
  await openSeededStyle(page, 'studio');
  await openTab(page, 'Sizes');
  await captureScreenshot(page, 'sizes-chart');
  await tapButton(page, 'Size XL');
  await tapButton(page, 'Make base');
  await captureScreenshot(page, 'sizes-make-base');
  await tapButton(page, 'Cancel');
  await fillFields(page, { Step: 1 });
  await captureScreenshot(page, 'sizes-form');
  await tapButton(page, 'Save');
  await tapButton(page, 'Add a size run');
  await captureScreenshot(page, 'sizes-run');
  await tapButton(page, 'Close');
  await tapButton(page, 'Copy a chart');
  await captureScreenshot(page, 'sizes-copy');
});

test('nest', async ({ page }) => {
  await openSeededStyle(page, 'example');
  await openTab(page, 'Nest');
  await captureScreenshot(page, 'nest-all');
  await pickOption(page, 'Piece', 'Bodice front');
  await captureScreenshot(page, 'nest-piece');
  await tapCanvasAt(page, 'Nest drawing', 184, 48);
  await captureScreenshot(page, 'nest-point');
  await tapButton(page, 'Stack here');
  await tapButton(page, 'Deselect point');
  await captureScreenshot(page, 'nest-stacked');
  await tapButton(page, 'Unstack');
  await tapButton(page, 'View options');
  await tapOption(page, 'Size L');
  await tapButton(page, 'View options');
  await captureScreenshot(page, 'nest-options');
  await tapOption(page, 'Both');
  await captureScreenshot(page, 'nest-cut-lines');
});

test('a passing audit', async ({ page }) => {
  await openSeededStyle(page, 'example', 'export');
  await runAudit(page);
  await page.getByText('Ready to export').waitFor();
  await captureScreenshot(page, 'audit-passed');
  await tapButton(page, 'Export CSV');
  await page.getByText('Export failed, try again').waitFor();
  await captureScreenshot(page, 'failure-export');
});

test('a style with issues', async ({ page }) => {
  await openSeededStyle(page, 'issues');
  await runAudit(page);
  await page.getByText(/things to fix/).waitFor();
  await captureScreenshot(page, 'audit-failed');
  await openTab(page, 'Nest');
  await captureScreenshot(page, 'nest-no-base');
  await openTab(page, 'Rules');
  await captureScreenshot(page, 'rules-missing');
  await tapButton(page, 'Next missing');
  await fillFields(page, { 'dx (mm per step)': '12abc' });
  await tapButton(page, 'Save');
  await captureScreenshot(page, 'rules-form-invalid');
});
