import type {
  Measurement,
  OutlineRange,
  Piece,
  Point,
  SeamPair,
  StyleTree,
} from '@app-types/style';

import { buildPiece, buildRule, buildTriangleStyle, createTestId } from './builders';

export function buildRange(piece: Piece, fromName: string, toName: string): OutlineRange {
  const [fromPointId, toPointId] = [fromName, toName].map(
    (name) => piece.points.find((point) => point.name === name)!.id,
  );
  return { pieceId: piece.id, fromPointId, toPointId };
}

function buildSeamPair(fields: Pick<SeamPair, 'sideA' | 'sideB'> & Partial<SeamPair>): SeamPair {
  return { id: createTestId(), name: 'Waist', easeMm: 0, toleranceMm: 2, ...fields };
}

function buildMeasurement(fields: Pick<Measurement, 'spans'> & Partial<Measurement>): Measurement {
  return {
    id: createTestId(),
    name: 'Width',
    multiplier: 1,
    chartColumn: null,
    toleranceMm: 5,
    ...fields,
  };
}

/** "Back": A(0,0) B(300,0) C(300,400) D(0,400). B and C move 10 to the right per step. */
export function buildRectanglePiece(): Piece {
  return buildPiece(
    [
      [0, 0],
      [300, 0, { rule: buildRule(10, 0) }],
      [300, 400, { rule: buildRule(10, 0) }],
      [0, 400],
    ],
    { name: 'Back' },
  );
}

/**
 * "Front", ungraded: A(0,0) B(100,0) C(130,40) D(160,0) E(360,0) F(360,400) G(0,400). C is the tip
 * of a dart with legs of 50, so the top seam measures 300.
 */
export function buildDartedPiece(tipOverrides: Partial<Point> = {}): Piece {
  return buildPiece([
    [0, 0],
    [100, 0],
    [130, 40, { kind: 'dartTip', ...tipOverrides }],
    [160, 0],
    [360, 0],
    [360, 400],
    [0, 400],
  ]);
}

/** The darted "Front" and the rectangular "Back" in sizes S, M and L. */
export function buildSkirtStyle(overrides: Partial<StyleTree> = {}): StyleTree {
  return buildTriangleStyle({ pieces: [buildDartedPiece(), buildRectanglePiece()], ...overrides });
}

/** Adds the seam "Waist", in which side B minus side A is -10 in S, 0 in M and 10 in L. */
export function addWaistSeam(skirt: StyleTree, overrides: Partial<SeamPair> = {}): StyleTree {
  const [front, back] = skirt.pieces;
  const sides = { sideA: [buildRange(front, 'A', 'E')], sideB: [buildRange(back, 'A', 'B')] };
  return { ...skirt, seamPairs: [...skirt.seamPairs, buildSeamPair({ ...sides, ...overrides })] };
}

/** Adds the measurement "Width" across the back, which is 290 in S, 300 in M and 310 in L. */
export function addWidthMeasurement(
  skirt: StyleTree,
  overrides: Partial<Measurement> = {},
): StyleTree {
  const spans = [{ ...buildRange(skirt.pieces[1], 'A', 'C'), kind: 'horizontal' } as const];
  return {
    ...skirt,
    measurements: [...skirt.measurements, buildMeasurement({ spans, ...overrides })],
  };
}

/** Sets the hip of each size, by size index. */
export function setHips(tree: StyleTree, hipsMm: readonly (number | null)[]): StyleTree {
  return { ...tree, sizes: tree.sizes.map((size, index) => ({ ...size, hipMm: hipsMm[index] })) };
}
