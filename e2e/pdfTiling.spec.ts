import { expect, test } from '@playwright/test';

import type { Piece } from '@app-types/style';
import { loadExampleStyle } from '@services/styleFile/example';
import { buildSize, buildTriangleStyle } from '@test/builders';
import { measureMaxDistanceMm } from '@test/referenceGeometry';
import { buildShape, parsePositions } from '@test/shapeBuilders';

import { writePdfFile } from './support/pdfFiles';
import {
  findLineCenters,
  findPixelRange,
  findUnmatchedPixels,
  isGray,
  isRed,
  type Pixel,
  renderPixels,
} from './support/pdfRaster';
import { hideLayers, readPageTexts } from './support/pdfReader';

const PIXELS_PER_MM = 10;
const TOLERANCE_PIXELS = 2;
const RED_LINES = { pixelsPerMm: PIXELS_PER_MM, isMatch: isRed };
const NEGATIVE_COORDINATES = '-900,-1200 -500,-1150 -620,-700 -880,-820';

/** Size L is red, which sets its lines apart from all other ink. */
function buildRedStyle(piece: Piece) {
  return buildTriangleStyle({ pieces: [piece], sizes: [buildSize('L', 1)] });
}

function moveToOrigin(pixels: readonly Pixel[]): Pixel[] {
  const left = findPixelRange(pixels, 'x').min;
  const top = findPixelRange(pixels, 'y').min;
  return pixels.map(({ x, y }) => ({ x: x - left, y: y - top }));
}

/** Joins the pages from what is printed on them: the trim lines, the row and the column. */
function joinTiles(path: string): Pixel[] {
  const blankTilesPath = hideLayers(path);
  const pixels = readPageTexts(path).flatMap((text, pageIndex) => {
    const [, rowLetter, columnNumber] = text.match(/Row ([A-Z]), column (\d+)/) ?? [];
    if (!rowLetter) return [];

    const trimPixels = renderPixels(blankTilesPath, pageIndex + 1, {
      ...RED_LINES,
      isMatch: isGray,
    });
    const [left, right] = findLineCenters(trimPixels, 'x', 170 * PIXELS_PER_MM);
    const [top, bottom] = findLineCenters(trimPixels, 'y', 170 * PIXELS_PER_MM);
    const dx = Math.round((Number(columnNumber) - 1) * (right - left) - left);
    const dy = Math.round((rowLetter.charCodeAt(0) - 'A'.charCodeAt(0)) * (bottom - top) - top);
    return renderPixels(path, pageIndex + 1, RED_LINES).map(({ x, y }) => ({
      x: x + dx,
      y: y + dy,
    }));
  });
  return moveToOrigin(pixels);
}

const PIECES = {
  'the bodice front of the example': () => loadExampleStyle().pieces[0],
  'a piece wholly at negative coordinates': () => buildShape(NEGATIVE_COORDINATES),
};

for (const paper of ['a4', 'letter'] as const) {
  for (const [description, buildPiece] of Object.entries(PIECES)) {
    test(`the joined ${paper} tiles of ${description} match the untiled drawing`, async () => {
      const tree = buildRedStyle(buildPiece());
      const joined = joinTiles(await writePdfFile(tree, { paper }));
      const untiledPath = await writePdfFile(tree, { paper: 'a0' });
      const untiled = moveToOrigin(renderPixels(untiledPath, 2, { ...RED_LINES, cropMm: 600 }));

      expect(untiled.length).toBeGreaterThan(50_000);
      expect(findUnmatchedPixels(untiled, joined, TOLERANCE_PIXELS).length).toBe(0);
      expect(findUnmatchedPixels(joined, untiled, TOLERANCE_PIXELS).length).toBe(0);
    });
  }
}

test('joined tiles show the typed coordinates, neither mirrored nor rotated', async () => {
  const tree = buildRedStyle(buildShape(NEGATIVE_COORDINATES));
  const halfLineWidthMm = 0.3;
  const positions = joinTiles(await writePdfFile(tree, { lineKind: 'sew' })).map(({ x, y }) => ({
    xMm: (x + 0.5) / PIXELS_PER_MM - halfLineWidthMm - 900,
    yMm: (y + 0.5) / PIXELS_PER_MM - halfLineWidthMm - 1200,
  }));
  const samples = positions.filter((_, index) => index % 7 === 0);

  expect(samples.length).toBeGreaterThan(10_000);
  const distanceMm = measureMaxDistanceMm(samples, parsePositions(NEGATIVE_COORDINATES));
  expect(distanceMm - halfLineWidthMm).toBeLessThan(0.2);
});
