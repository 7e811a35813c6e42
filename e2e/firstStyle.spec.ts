import { expect, type Page, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parse } from 'papaparse';

import exampleFile from '@assets/example.sizerun.json';

import {
  addStyleWithPiece,
  downloadSharedFile,
  fillFields,
  openTab,
  runAudit,
  tapButton,
} from './support/actions';
import { measurePixelsPerMm } from './support/canvas';
import { dragTouches, getCenter, pinchOpen } from './support/touch';

const { points } = exampleFile.styles[0].pieces[1];
const SIZE_STEPS = { XS: -2, S: -1, M: 0, L: 1, XL: 2 };
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

/** Types the last two points in the wrong order. */
async function typePoints(page: Page) {
  await tapButton(page, 'Add point');
  for (const { name, xMm, yMm } of [...points.slice(0, 9), points[10], points[9]]) {
    await fillFields(page, { 'Point name': name, 'x (mm)': xMm, 'y (mm)': yMm });
    await tapButton(page, 'Save and add next');
  }
  await tapButton(page, 'Close');
}

async function dragLastPointUp(page: Page) {
  const handle = page.getByTestId('reorder-CB waist');
  await handle.hover({ trial: true });
  const { x, y } = await getCenter(handle);
  await dragTouches(page, [
    [
      { x, y },
      { x, y: y - 56 },
    ],
  ]);
}

async function typeRules(page: Page) {
  await openTab(page, 'Rules');
  await tapButton(page, 'Next missing');
  for (const [index, { rule }] of points.entries()) {
    await fillFields(page, {
      'Rule name': rule.name,
      'dx (mm per step)': rule.dxPerStepMm,
      'dy (mm per step)': rule.dyPerStepMm,
      Rationale: rule.rationale,
    });
    await tapButton(page, index < points.length - 1 ? 'Save and next' : 'Save');
  }
}

async function typeSizes(page: Page) {
  await openTab(page, 'Sizes');
  for (const [name, step] of Object.entries(SIZE_STEPS)) {
    await tapButton(page, 'Add size');
    await fillFields(page, { 'Size name': name, Step: step });
    await tapButton(page, 'Save');
  }
}

test('a new user goes from an empty app to an exported nest', async ({ page }) => {
  await page.goto('/');
  await addStyleWithPiece(page, 'Bodice', 'Back');

  await test.step('reordering a point by its handle closes the outline', async () => {
    await typePoints(page);
    await expect(page.getByLabel('Piece drawing').getByText('Not closed')).toBeVisible();
    await dragLastPointUp(page);
    await expect(
      page.getByLabel('Piece drawing').getByText('Closed', { exact: true }),
    ).toBeVisible();
  });

  await tapButton(page, 'Save');
  await typeRules(page);
  await typeSizes(page);

  await test.step('a pinch zooms the nest', async () => {
    await openTab(page, 'Nest');
    const pixelsPerMm = await measurePixelsPerMm(page, 'Nest drawing');
    await pinchOpen(page, await getCenter(page.getByLabel('Nest drawing')));
    await expect
      .poll(() => measurePixelsPerMm(page, 'Nest drawing'))
      .toBeGreaterThan(1.5 * pixelsPerMm);
  });

  await test.step('the style passes the audit after a reload', async () => {
    await page.reload();
    await tapButton(page, 'Bodice Rev 1');
    await runAudit(page);
    await expect(page.getByText('All 5 checks pass')).toBeVisible();
  });

  await test.step('librsvg renders the SVG at true size', async () => {
    const { path } = await downloadSharedFile(page, 'Export SVG');
    const png = execFileSync('rsvg-convert', ['--dpi-x=254', '--dpi-y=254', path]);
    // At 10 pixels per mm: size XL spans 270 by 443 mm, and the margin is 10 mm on each side.
    expect(png.readUInt32BE(PNG_WIDTH_OFFSET) / 10).toBeCloseTo(290, 0);
    expect(png.readUInt32BE(PNG_HEIGHT_OFFSET) / 10).toBeCloseTo(463, 0);
  });

  await test.step('the CSV parses back to the typed values', async () => {
    const { path } = await downloadSharedFile(page, 'Export CSV');
    const { data } = parse(readFileSync(path, 'utf8'), {
      dynamicTyping: true,
      skipEmptyLines: true,
    });
    expect(data.slice(1)).toEqual(
      points.map(({ name, xMm, yMm, rule }, index) => [
        'Back',
        name,
        index + 1,
        xMm,
        yMm,
        rule.name,
        rule.dxPerStepMm,
        rule.dyPerStepMm,
        rule.rationale,
      ]),
    );
  });
});
