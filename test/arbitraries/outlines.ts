import * as fc from 'fast-check';

import type { Piece, Point } from '@app-types/style';
import { findOutlineProblem } from '@services/audit/outlineCheck';

import { buildPiece } from '../builders';
import { buildEdge, type CoordinatePair, FOLD_EDGE } from '../shapeBuilders';

/** Vertices at random angles and radii, which gives spikes, narrow gaps and short edges. */
function createStarArbitrary(maxDegrees: number): fc.Arbitrary<CoordinatePair[]> {
  const vertex = fc.tuple(
    fc.integer({ min: 1, max: maxDegrees }),
    fc.integer({ min: 20, max: 300 }),
  );
  return fc
    .uniqueArray(vertex, { minLength: 3, maxLength: 12, selector: ([degrees]) => degrees })
    .map((vertices) =>
      [...vertices]
        .sort(([first], [second]) => first - second)
        .map(([degrees, radiusMm]) => [
          Math.round(radiusMm * Math.sin((degrees * Math.PI) / 180)),
          Math.round(-radiusMm * Math.cos((degrees * Math.PI) / 180)),
        ]),
    );
}

/** Columns on a 5 mm grid, so that offsets overlap along whole edges and meet at vertices. */
const columns = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 1, max: 20 })), {
    minLength: 1,
    maxLength: 6,
  })
  .map((cells) => {
    const vertices: CoordinatePair[] = [[0, 0]];
    let xMm = 0;
    for (const [width, height] of cells) {
      vertices.push([xMm, 5 * height], [xMm + 5 * width, 5 * height]);
      xMm += 5 * width;
    }
    return [...vertices, [xMm, 0] as const];
  });

/** The height of an edge's one curve point, as a fraction of the edge's length. */
const bulge = fc.constantFrom(0, 0, 0, 0, 0.05, -0.05, 0.2, -0.2);

const plainPoint = fc.record({
  bulge,
  kind: fc.constant('corner' as const),
  edge: fc.constant({}),
});

const variedPoint = fc.record({
  bulge,
  kind: fc.constantFrom<Point['kind']>('corner', 'corner', 'corner', 'corner', 'dartTip', 'smooth'),
  edge: fc.record({
    finish: fc.constantFrom('seam' as const, 'seam' as const, 'hem' as const),
    allowanceMm: fc.constantFrom(null, null, null, 0, 6.35, 15.875, 40),
  }),
});

interface PointOptions {
  readonly bulge: number;
  readonly kind: Point['kind'];
  readonly edge: Partial<Point['edgeToNext']>;
}

function applyOptions(point: Point, next: Point, options: PointOptions): Point {
  const curvePoint = {
    xMm: (point.xMm + next.xMm) / 2 + options.bulge * (next.yMm - point.yMm),
    yMm: (point.yMm + next.yMm) / 2 - options.bulge * (next.xMm - point.xMm),
  };
  const curvePoints = options.bulge === 0 ? [] : [curvePoint];
  return { ...point, kind: options.kind, ...buildEdge({ ...options.edge, curvePoints }) };
}

function createPieceArbitrary(
  vertices: fc.Arbitrary<readonly CoordinatePair[]>,
  pointOptions: fc.Arbitrary<PointOptions>,
): fc.Arbitrary<Piece> {
  return fc
    .tuple(
      vertices,
      fc.array(pointOptions, { minLength: 14, maxLength: 14 }),
      fc.constantFrom(3, 10, 25),
    )
    .map(([pairs, options, seamAllowanceMm]) => {
      const piece = buildPiece(pairs, { seamAllowanceMm });
      const points = piece.points.map((point, index) =>
        applyOptions(point, piece.points[(index + 1) % pairs.length], options[index]),
      );
      return { ...piece, points };
    });
}

function isClosed(piece: Piece): boolean {
  return findOutlineProblem(piece, 0) === null;
}

const anyVertices = fc.oneof(createStarArbitrary(360), createStarArbitrary(360), columns);

/** Closed pieces with straight and curved edges, and one allowance. */
export const uniformPieces = createPieceArbitrary(anyVertices, plainPoint).filter(isClosed);

/** Closed pieces that also have hems, darts, smooth points and allowances per edge. */
export const variedPieces = createPieceArbitrary(anyVertices, variedPoint).filter(isClosed);

/** Like `variedPieces`, to the right of a fold on the y axis. */
export const foldedPieces = createPieceArbitrary(
  createStarArbitrary(179).map((vertices) => [[0, -100] as const, ...vertices, [0, 100] as const]),
  variedPoint,
)
  .map(({ points, ...piece }) => ({
    ...piece,
    points: [...points.slice(0, -1), { ...points[points.length - 1], ...FOLD_EDGE }],
  }))
  .filter(isClosed);
