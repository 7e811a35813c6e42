import { expect, test } from '@playwright/test';

import { loadExampleStyle } from '@services/styleFile/example';
import { buildRule, buildSize, buildStyle, buildTriangleStyle } from '@test/builders';
import { buildPanel } from '@test/pdfBuilders';
import { buildShape } from '@test/shapeBuilders';

import { writePdfFile } from './support/pdfFiles';
import {
  findLineCenters,
  findPixelRange,
  isBlack,
  isGray,
  isInk,
  isRed,
  type Pixel,
  renderPixels,
} from './support/pdfRaster';
import { readPageSizes } from './support/pdfReader';

const PIXELS_PER_MM = 15;
const TOLERANCE_MM = 0.2;

/** Expects the distances between consecutive lines of at least `minLengthMm`. */
function expectLineSpacings(
  pixels: readonly Pixel[],
  axis: keyof Pixel,
  minLengthMm: number,
  expectedSpacingsMm: readonly number[],
) {
  const centers = findLineCenters(pixels, axis, minLengthMm * PIXELS_PER_MM);
  expect(centers).toHaveLength(expectedSpacingsMm.length + 1);
  expectedSpacingsMm.forEach((expectedMm, index) => {
    const spacingMm = (centers[index + 1] - centers[index]) / PIXELS_PER_MM;
    expect(Math.abs(spacingMm - expectedMm), `measured ${spacingMm} mm`).toBeLessThan(TOLERANCE_MM);
  });
}

/** The smallest distance between ink and the edge of the paper, over all pages. */
function measureMarginMm(path: string, pixelsPerMm: number): number {
  const marginsMm = readPageSizes(path).flatMap((pageSize, index) => {
    const pixels = renderPixels(path, index + 1, { pixelsPerMm, isMatch: isInk });
    const lengthsMm = pageSize.split(' x ').map(Number);
    return (['x', 'y'] as const).flatMap((axis, axisIndex) => {
      const { min, max } = findPixelRange(pixels, axis);
      return [min / pixelsPerMm, lengthsMm[axisIndex] - max / pixelsPerMm];
    });
  });
  return Math.min(...marginsMm);
}

/** In its only size, L, which is red, the sew line is 125 x 200 and the cut line 145 x 220. */
function buildGradedRectangleStyle() {
  const rule = buildRule(5, 0);
  const piece = buildShape('0,0 120,0 120,200 0,200', { B: { rule }, C: { rule } });
  return buildTriangleStyle({ pieces: [piece], sizes: [buildSize('L', 1)] });
}

function buildLongestNamesStyle() {
  return buildTriangleStyle({
    style: buildStyle({ name: 'W'.repeat(80) }),
    pieces: [buildPanel(300, 300, { name: 'W'.repeat(80) })],
    sizes: Array.from({ length: 30 }, (_, index) => buildSize('W'.repeat(20), index - 15)),
  });
}

for (const [paper, scale] of [
  ['a4', 1],
  ['letter', 1],
  ['a4', 0.5],
] as const) {
  test(`the test squares measure 50 mm and 2 in on ${paper} at scale ${scale}`, async () => {
    const path = await writePdfFile(buildTriangleStyle(), { paper, scale });
    const pixels = renderPixels(path, 1, { pixelsPerMm: PIXELS_PER_MM, isMatch: isBlack });
    const rightColumn = pixels.filter(({ x }) => x > 140 * PIXELS_PER_MM);
    // The first line is the rule under the title.
    const [, ...sideYs] = findLineCenters(rightColumn, 'y', 49 * PIXELS_PER_MM);

    [50, 50.8].forEach((sideMm, index) => {
      const [top, bottom] = sideYs.slice(2 * index);
      const square = rightColumn.filter(
        ({ y }) => y > top - PIXELS_PER_MM && y < bottom + PIXELS_PER_MM,
      );
      expectLineSpacings(square, 'x', 49, [sideMm]);
      expectLineSpacings(square, 'y', 49, [sideMm]);
    });
  });
}

for (const [paper, scale] of [
  ['a4', 1],
  ['letter', 1],
  ['a0', 1],
  ['projector', 1],
  ['a4', 0.5],
  ['a4', 0.25],
] as const) {
  test(`a graded cut line has its true lengths on ${paper} at scale ${scale}`, async () => {
    const path = await writePdfFile(buildGradedRectangleStyle(), { paper, scale });
    const pageNumber = paper === 'projector' ? 1 : 2;
    const pixels = renderPixels(path, pageNumber, {
      pixelsPerMm: PIXELS_PER_MM,
      isMatch: isRed,
      cropMm: 350,
    });
    expectLineSpacings(pixels, 'x', 210 * scale, [145 * scale]);
    expectLineSpacings(pixels, 'y', 135 * scale, [220 * scale]);
  });
}

test('without allowance the outline has the lengths of the sew line', async () => {
  const path = await writePdfFile(buildGradedRectangleStyle(), { lineKind: 'sew' });
  const pixels = renderPixels(path, 2, { pixelsPerMm: PIXELS_PER_MM, isMatch: isRed });
  expectLineSpacings(pixels, 'x', 100, [125]);
  expectLineSpacings(pixels, 'y', 100, [200]);
});

test('the lines of the calibration grid are 100 mm apart', async () => {
  const path = await writePdfFile(buildGradedRectangleStyle(), {
    paper: 'projector',
    lineKind: 'sew',
  });
  const pixels = renderPixels(path, 1, {
    pixelsPerMm: PIXELS_PER_MM,
    isMatch: isGray,
    cropMm: 320,
  });
  expectLineSpacings(pixels, 'x', 200, [100, 100]);
  expectLineSpacings(pixels, 'y', 250, [100, 100]);
});

for (const [paper, marginMm] of [
  ['a4', 10],
  ['letter', 10],
  ['a0', 10],
  ['projector', 25],
] as const) {
  const options = { paper, hasMeasurementSheet: paper !== 'projector' };

  test(`the example has no ink within ${marginMm} mm of the edge on ${paper}`, async () => {
    const path = await writePdfFile(loadExampleStyle(), options);
    expect(measureMarginMm(path, 2)).toBeGreaterThanOrEqual(marginMm);
  });

  test(`the longest names leave no ink within ${marginMm} mm of the edge on ${paper}`, async () => {
    const path = await writePdfFile(buildLongestNamesStyle(), options);
    expect(measureMarginMm(path, 2)).toBeGreaterThanOrEqual(marginMm);
  });
}
