import { expect, type Page, test } from '@playwright/test';

import exampleFile from '@assets/example.sizerun.json';

import {
  addStyleWithPiece,
  openSeed,
  openTab,
  runAudit,
  tapButton,
  tapOption,
} from './support/actions';
import { locateOnCanvas, tapCanvasAt } from './support/canvas';
import { dragTouches } from './support/touch';

const CANVAS_LABEL = 'Piece drawing';
const { points } = exampleFile.styles[0].pieces[0];

/** From the middle of a straight edge to the example's curve: the neck and both armhole edges. */
const CURVE_DRAGS = [
  { from: [35, 38], to: [51, 55] },
  { from: [176, 103], to: [160, 104] },
  { from: [211, 186], to: [196, 202] },
];

/** Counts the touches and keystrokes that the page receives during `performActions`. */
async function countInputs(page: Page, label: string, performActions: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = { inputCount: 0 };
    for (const type of ['touchstart', 'keydown'])
      addEventListener(type, () => (state.inputCount += 1), true);
    return state;
  });
  await performActions();
  const { inputCount } = await counter.jsonValue();
  console.log(`${label}: ${inputCount} touches and keystrokes`);
  return inputCount;
}

async function drawBodice(page: Page) {
  await tapButton(page, 'Fill the screen');
  for (const { xMm, yMm } of [...points, points[0]])
    await tapCanvasAt(page, CANVAS_LABEL, xMm, yMm);
  for (const { from, to } of CURVE_DRAGS) {
    const start = await locateOnCanvas(page, CANVAS_LABEL, from[0], from[1]);
    await dragTouches(page, [[start, await locateOnCanvas(page, CANVAS_LABEL, to[0], to[1])]]);
  }
  for (const { xMm, yMm, kind } of points.filter((point) => point.kind !== 'corner')) {
    await tapCanvasAt(page, CANVAS_LABEL, xMm, yMm);
    await tapCanvasAt(page, CANVAS_LABEL, xMm, yMm);
    const moreOptions = page.getByRole('button', { name: 'More options' });
    await page.getByRole('dialog').waitFor();
    if (await moreOptions.isVisible()) await moreOptions.tap();
    await tapOption(page, kind === 'smooth' ? 'Smooth' : 'Dart tip');
    await tapButton(page, 'Save');
  }
  await tapButton(page, 'Save');
}

async function assignLibraryRules(page: Page) {
  await openTab(page, 'Rules');
  await tapButton(page, 'Next missing');
  for (const { rule } of points) {
    await tapButton(page, 'Library');
    await page
      .getByRole('button', { name: `Use ${rule.name}`, exact: true })
      .first()
      .tap();
  }
}

async function addTenSizes(page: Page) {
  await openTab(page, 'Sizes');
  await tapButton(page, 'Add a size run');
  await tapOption(page, 'UK');
  await tapButton(page, 'Add 10 sizes');
}

test('a curved 14-point bodice is drawn and graded within the input budgets', async ({ page }) => {
  await openSeed(page, 'example');
  await addStyleWithPiece(page, 'Bodice', 'Front');

  expect(await countInputs(page, 'Drawing', () => drawBodice(page))).toBeLessThanOrEqual(40);
  expect(await countInputs(page, '14 rules', () => assignLibraryRules(page))).toBeLessThanOrEqual(
    3 * 14,
  );
  await expect(page.getByText('14 of 14 points have a rule')).toBeVisible();
  expect(await countInputs(page, '10 sizes', () => addTenSizes(page))).toBeLessThanOrEqual(8);

  // The example's own bodice front grows by 60.5 mm to 1926.3 mm. Tapped points are less exact.
  await expect(page.getByLabel(/^Front, 14: 19[0-5]\d\.\d \(\+(59|60|61)\.\d\)$/)).toBeAttached();
  await runAudit(page);
  await expect(page.getByText('All 5 checks pass')).toBeVisible();
});
