import * as fc from 'fast-check';

import type { Piece } from '@app-types/style';
import { flattenOutline } from '@services/grading/outline';
import { loadExampleStyle } from '@services/styleFile/example';
import { foldedPieces, uniformPieces, variedPieces } from '@test/arbitraries/outlines';
import {
  doSegmentsCross,
  hasSegmentPair,
  measureDepthMm,
  measureMaxDistanceMm,
  measureMinDepthMm,
} from '@test/referenceGeometry';
import { reverseOutline, rotateOutline } from '@test/shapeBuilders';

import { hasSeparateCutLine } from '../allowance';
import { computeCutLine } from '../cutLine';

const TOLERANCE_MM = 0.05;
const anyPieces = fc
  .oneof(uniformPieces, variedPieces, foldedPieces)
  .filter((piece) => hasSeparateCutLine(piece));

function getLines(piece: Piece, step = 0) {
  return {
    sewLine: flattenOutline(piece, step).vertices,
    cutLine: computeCutLine(piece, step).nodes,
  };
}

function assertForAll(pieces: fc.Arbitrary<Piece>, assertPiece: (piece: Piece) => void) {
  fc.assert(fc.property(pieces, assertPiece), { seed: 1, numRuns: 150 });
}

describe('the cut line of any closed piece', () => {
  it('never crosses itself', () => {
    assertForAll(anyPieces, (piece) => {
      expect(hasSegmentPair(getLines(piece).cutLine, doSegmentsCross)).toBe(false);
    });
  });

  it('contains the sew line', () => {
    assertForAll(anyPieces, (piece) => {
      const { sewLine, cutLine } = getLines(piece);
      expect(measureMinDepthMm(sewLine, cutLine)).toBeGreaterThan(-TOLERANCE_MM);
    });
  });

  it('is nowhere nearer to the sew line than a uniform allowance', () => {
    assertForAll(uniformPieces, (piece) => {
      const { sewLine, cutLine } = getLines(piece);
      const gapMm = Math.min(
        measureMinDepthMm(sewLine, cutLine),
        ...cutLine.map((vertex) => -measureDepthMm(vertex, sewLine)),
      );
      expect(gapMm).toBeGreaterThan(piece.seamAllowanceMm! - TOLERANCE_MM);
    });
  });

  it('reaches no farther than the corners of a tip that is cut square', () => {
    assertForAll(uniformPieces, (piece) => {
      const { sewLine, cutLine } = getLines(piece);
      expect(measureMaxDistanceMm(cutLine, sewLine)).toBeLessThan(
        Math.hypot(2, 1) * piece.seamAllowanceMm! + TOLERANCE_MM,
      );
    });
  });

  it('does not extend past a fold', () => {
    const piecesBesideFold = foldedPieces.filter((piece) =>
      getLines(piece)
        .sewLine.slice(1, -1)
        .every(({ xMm }) => xMm > TOLERANCE_MM),
    );
    assertForAll(piecesBesideFold, (piece) => {
      expect(Math.min(...getLines(piece).cutLine.map(({ xMm }) => xMm))).toBeGreaterThan(
        -TOLERANCE_MM,
      );
    });
  });

  it.each([
    ['another start point', (piece: Piece) => rotateOutline(piece, 2)],
    ['the opposite winding', reverseOutline],
  ])('is the same for %s', (_, reorderPoints) => {
    assertForAll(anyPieces, (piece) => {
      const { cutLine } = getLines(piece);
      const reorderedLine = getLines(reorderPoints(piece)).cutLine;
      const distanceMm = Math.max(
        measureMaxDistanceMm(cutLine, reorderedLine),
        measureMaxDistanceMm(reorderedLine, cutLine),
      );
      expect(distanceMm).toBeLessThan(TOLERANCE_MM);
    });
  });
});

describe('the cut lines of the example', () => {
  const { pieces, sizes } = loadExampleStyle();

  it.each(pieces)('keep 10 mm around $name in every size, except at a fold', (piece) => {
    const hasFold = piece.points.some((point) => point.edgeToNext.finish === 'fold');
    for (const { step } of sizes) {
      const { sewLine, cutLine } = getLines(piece, step);
      const seamVertices = sewLine.filter(({ xMm }) => !hasFold || xMm >= 10);
      expect(measureMinDepthMm(seamVertices, cutLine)).toBeCloseTo(10, 1);
    }
  });
});
