import { expect, test } from '@playwright/test';

import { loadExampleStyle } from '@services/styleFile/example';
import { buildSize, buildTriangleStyle } from '@test/builders';
import { buildPanel } from '@test/pdfBuilders';

import { writePdfFile } from './support/pdfFiles';
import { isGray, isRed, renderPixels, findLineCenters } from './support/pdfRaster';
import {
  hideLayers,
  readDictionaries,
  readLayerNames,
  readPageSizes,
  readPageTexts,
  runReader,
} from './support/pdfReader';

const PAPER_SIZES = [
  ['a4', '210 x 297'],
  ['letter', '215.9 x 279.4'],
  ['a0', '841 x 1189'],
] as const;

for (const paper of ['a4', 'letter', 'a0', 'projector'] as const) {
  test(`the ${paper} file is valid`, async () => {
    const path = await writePdfFile(loadExampleStyle(), { paper, hasMeasurementSheet: true });
    expect(runReader('qpdf', '--check', path).toString()).toContain(
      'No syntax or stream encoding errors',
    );
  });
}

for (const [paper, expectedSize] of PAPER_SIZES) {
  test(`every ${paper} pattern page measures ${expectedSize} mm`, async () => {
    const [, ...tileSizes] = readPageSizes(await writePdfFile(loadExampleStyle(), { paper }));
    expect(new Set(tileSizes)).toEqual(new Set([expectedSize]));
  });

  test(`the cover of the example is one page for ${paper}`, async () => {
    const texts = readPageTexts(await writePdfFile(loadExampleStyle(), { paper }));
    expect(texts.filter((text) => text.includes('· Cover'))).toHaveLength(1);
  });
}

test('a projector file has a layer for its grid after those of the sizes', async () => {
  const path = await writePdfFile(buildTriangleStyle(), { paper: 'projector' });
  expect(readLayerNames(path)).toEqual(['S', 'M', 'L', 'Calibration grid']);
});

test('hiding the layers hides the size lines', async () => {
  const path = await writePdfFile(loadExampleStyle(), { paper: 'a0' });
  const renderOptions = { pixelsPerMm: 2, isMatch: isRed, cropMm: 800 };
  expect(renderPixels(path, 2, renderOptions).length).toBeGreaterThan(1000);
  expect(renderPixels(hideLayers(path), 2, renderOptions)).toHaveLength(0);
});

test('hiding the layers hides the calibration grid', async () => {
  const path = await writePdfFile(buildTriangleStyle(), { paper: 'projector' });
  const [visibleCount, hiddenCount] = [path, hideLayers(path)].map((filePath) => {
    const pixels = renderPixels(filePath, 1, { pixelsPerMm: 2, isMatch: isGray });
    return findLineCenters(pixels, 'y', 1500).length;
  });
  expect({ visibleCount, hiddenCount }).toEqual({ visibleCount: 5, hiddenCount: 0 });
});

test('a projector file continues on another page beyond 5,080 mm, without UserUnit', async () => {
  const sizes = Array.from({ length: 30 }, (_, index) => buildSize('W'.repeat(20), index - 15));
  const tree = buildTriangleStyle({ sizes, pieces: [buildPanel(6000, 4760)] });
  const path = await writePdfFile(tree, { paper: 'projector' });

  const pageLengthsMm = readPageSizes(path).map((size) => size.split(' x ').map(Number));
  expect(pageLengthsMm).toHaveLength(2);
  expect(Math.max(...pageLengthsMm.flat())).toBeLessThanOrEqual(5080);
  expect(readDictionaries(path).filter((dictionary) => dictionary['/UserUnit'])).toEqual([]);
});

test('both weights of the font are embedded', async () => {
  const report = runReader('pdffonts', await writePdfFile(buildTriangleStyle())).toString();
  expect(report.trim().split('\n').slice(2)).toEqual([
    expect.stringMatching(/^Inter-Regular .* Identity-H +yes/),
    expect.stringMatching(/^Inter-Bold .* Identity-H +yes/),
  ]);
});

for (const [name, expectedText] of [
  ['Größe Перед ⅝', 'Größe Перед ⅝'],
  ['Front (left) \\ <b> & 50%', 'Front (left) \\ <b> & 50%'],
  ['前身頃', 'Piece 1'],
]) {
  test(`the piece name ${name} is read back from its label as ${expectedText}`, async () => {
    const tree = buildTriangleStyle({ pieces: [buildPanel(170, 200, { name })] });
    const [, tileText] = readPageTexts(await writePdfFile(tree));
    expect(tileText).toContain(expectedText);
  });
}
