import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import type { Position } from '@app-types/geometry';
import { computeCutLine } from '@services/cutLine/cutLine';
import { computePathBounds } from '@services/geometry/paths';
import { isCutOnFold } from '@services/grading/folds';
import { loadExampleStyle } from '@services/styleFile/example';
import { measureMaxDistanceMm } from '@test/referenceGeometry';

import { downloadSharedFile, openSeededStyle, tapOption } from './support/actions';
import { openExportSheet, SHARE_DXF_BUTTON } from './support/exportActions';

interface EzdxfReport {
  errors: string[];
  /** `cutLine` starts at the top left of its bounds, with y pointing down. */
  blocks: { texts: string[]; layers: number[]; isClosed: boolean; cutLine: Position[] }[];
}

const MIRROR_LAYER = 6;
/** Boundary, turn points, notches, grainline and sew line. */
const REQUIRED_LAYERS = [1, 2, 4, 7, 14];

function readWithEzdxf(path: string): EzdxfReport {
  const scriptPath = join(__dirname, 'support', 'read_dxf.py');
  return JSON.parse(
    execFileSync(process.env.PYTHON ?? 'python3', [scriptPath, path], { encoding: 'utf8' }),
  );
}

for (const standard of ['ASTM', 'AAMA']) {
  for (const grading of ['Sample + RUL', 'Graded nest']) {
    test(`ezdxf reads the example as ${standard}, ${grading}`, async ({ page }) => {
      await openSeededStyle(page, 'example');
      await openExportSheet(page, 'DXF');
      await tapOption(page, standard);
      await tapOption(page, grading);
      const { path } = await downloadSharedFile(page, SHARE_DXF_BUTTON);

      const { errors, blocks } = readWithEzdxf(path);
      const { pieces, sizes } = loadExampleStyle();
      const exportedSizes = sizes.filter(({ step }) => grading === 'Graded nest' || step === 0);
      const expectedBlocks = pieces.flatMap((piece) =>
        exportedSizes.map((size) => ({ piece, size })),
      );
      expect(errors).toEqual([]);
      expect(blocks).toHaveLength(expectedBlocks.length);

      expectedBlocks.forEach(({ piece, size }, index) => {
        const { texts, layers, isClosed, cutLine } = blocks[index];
        const expectedCutLine = computeCutLine(piece, size.step);
        const { minXMm, minYMm } = computePathBounds(expectedCutLine);
        const expectedVertices = expectedCutLine.nodes.map(({ xMm, yMm }) => ({
          xMm: xMm - minXMm,
          yMm: yMm - minYMm,
        }));
        expect(texts.slice(0, 2)).toEqual([`Piece Name: ${piece.name}`, `Size: ${size.name}`]);
        expect(layers).toEqual(expect.arrayContaining(REQUIRED_LAYERS));
        expect([isClosed, layers.includes(MIRROR_LAYER)]).toEqual([true, isCutOnFold(piece)]);
        expect(measureMaxDistanceMm(expectedVertices, cutLine)).toBeLessThan(0.2);
      });
    });
  }
}
