import { test } from '@playwright/test';

import { fillFields, openSeed, openSeededStyle, tapButton } from '../support/actions';
import { captureScreenshot } from '../support/capture';

test('first launch', async ({ page }) => {
  await openSeed(page, 'none');
  await page.getByText('No styles yet').waitFor();
  await captureScreenshot(page, 'styles-empty');
  await tapButton(page, 'New style');
  await tapButton(page, 'Create style');
  await captureScreenshot(page, 'styles-new-invalid');
  await fillFields(page, { 'Style name': 'Wrap dress' });
  await tapButton(page, 'Close');
  await captureScreenshot(page, 'styles-discard');
});

test('style list', async ({ page }) => {
  await openSeed(page, 'studio');
  await page.getByText('Pencil skirt').waitFor();
  await captureScreenshot(page, 'styles-list');
  await fillFields(page, { 'Search styles': 'trousers' });
  await captureScreenshot(page, 'styles-no-match');
  await tapButton(page, 'Show all styles');
  await tapButton(page, 'Menu for Pencil skirt Rev 1');
  await captureScreenshot(page, 'styles-menu');
  await tapButton(page, 'Delete');
  await captureScreenshot(page, 'styles-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Settings');
  await captureScreenshot(page, 'settings');
});

test('a style at the limits in the list', async ({ page }) => {
  await openSeededStyle(page, 'limits');
  await tapButton(page, 'Back');
  await captureScreenshot(page, 'styles-limits');
});

test('a database that cannot be opened', async ({ page }) => {
  await openSeed(page, 'none', 'database');
  await page.getByText('Retry').waitFor();
  await captureScreenshot(page, 'failure-database');
});

test('a screen that cannot be rendered', async ({ page }) => {
  await openSeed(page, 'example', 'read');
  await page.getByText('Retry').waitFor();
  await captureScreenshot(page, 'failure-render');
});

test('a write that fails', async ({ page }) => {
  await openSeed(page, 'studio', 'write');
  await tapButton(page, 'New style');
  await fillFields(page, { 'Style name': 'Wrap dress' });
  await tapButton(page, 'Create style');
  await captureScreenshot(page, 'failure-save');
});
