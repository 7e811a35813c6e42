import { test } from '@playwright/test';

import {
  fillFields,
  openExampleInInches,
  openSeededStyle,
  tapButton,
  tapOption,
} from '../support/actions';
import { locateOnCanvas } from '../support/canvas';
import { captureScreenshot } from '../support/capture';
import { dragTouches } from '../support/touch';

test('a first piece', async ({ page }) => {
  await openSeededStyle(page, 'blank');
  await captureScreenshot(page, 'pieces-empty');
  await tapButton(page, 'Add piece');
  await fillFields(page, { 'Piece name': 'Front', 'Seam allowance (mm)': 60 });
  await tapButton(page, 'Create piece');
  await captureScreenshot(page, 'pieces-add-invalid');
  await fillFields(page, { 'Seam allowance (mm)': 10 });
  await tapButton(page, 'Create piece');
  await captureScreenshot(page, 'editor-empty');
  await tapButton(page, 'Start from a rectangle');
  await fillFields(page, { 'Width (mm)': 200, 'Height (mm)': 300 });
  await captureScreenshot(page, 'editor-rectangle');
  await tapButton(page, 'Draw rectangle');
  await tapOption(page, 'Notches (0)');
  await captureScreenshot(page, 'editor-notches-empty');
  await tapButton(page, 'Save');
  await captureScreenshot(page, 'pieces-next-step');
});

test('points and edges', async ({ page }) => {
  await openSeededStyle(page, 'example');
  await captureScreenshot(page, 'pieces-list');
  await tapButton(page, 'Bodice front');
  await tapOption(page, 'Point 5, Underarm');
  await captureScreenshot(page, 'editor-points');
  await tapButton(page, 'Edit Front pitch');
  await captureScreenshot(page, 'editor-point-form');
  await tapButton(page, 'Delete point');
  await captureScreenshot(page, 'editor-point-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Edge to Underarm');
  await captureScreenshot(page, 'editor-edge-form');
  await tapButton(page, 'Curve point 1');
  await captureScreenshot(page, 'editor-curve-point');
});

test('a drag on the full-screen drawing', async ({ page }) => {
  await openSeededStyle(page, 'example');
  await tapButton(page, 'Bodice back');
  await tapButton(page, 'Fill the screen');
  await captureScreenshot(page, 'editor-full-screen');
  const stroke = [
    await locateOnCanvas(page, 'Piece drawing', 225, 430),
    await locateOnCanvas(page, 'Piece drawing', 244, 429),
  ] as const;
  await dragTouches(page, [stroke], () => captureScreenshot(page, 'editor-dragging'));
});

test('notches, details and markings', async ({ page }) => {
  await openSeededStyle(page, 'example');
  await tapButton(page, 'Bodice back');
  await tapOption(page, /^Notches/);
  await captureScreenshot(page, 'editor-notches');
  await tapButton(page, 'Back pitch');
  await captureScreenshot(page, 'editor-notch-form');
  await tapButton(page, 'Close');
  await tapOption(page, 'Details');
  await captureScreenshot(page, 'editor-details');
  await tapButton(page, 'Grainline');
  await captureScreenshot(page, 'editor-grainline');
  await tapButton(page, 'Close');
  await tapButton(page, 'Add drill hole');
  await captureScreenshot(page, 'editor-drill-hole');
  await tapButton(page, 'Save');
  await tapButton(page, 'Add internal line');
  await tapButton(page, 'Save');
  await tapButton(page, 'Internal line');
  await captureScreenshot(page, 'editor-marking-form');
  await tapButton(page, 'Close');
  await page.getByRole('button', { name: 'Delete piece' }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'editor-piece-actions');
});

test('typing a point in inches', async ({ page }) => {
  await openExampleInInches(page);
  await tapButton(page, 'Skirt back');
  await tapButton(page, 'Add point');
  await tapButton(page, 'More options');
  await fillFields(page, { 'x (in)': '-1 1/2', 'y (in)': 4 });
  await tapButton(page, '3/8');
  await captureScreenshot(page, 'editor-add-point-inches');
});

test('an outline that crosses itself', async ({ page }) => {
  await openSeededStyle(page, 'issues');
  await page.getByRole('button', { name: 'Skirt back' }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'pieces-not-closed');
  await tapButton(page, 'Skirt back');
  await captureScreenshot(page, 'editor-not-closed');
});
