import type { GradeRule, Piece, Point, Size, Style, StyleTree } from '@app-types/style';
import { createPiece, createPoint, createSize, createStyleTree } from '@services/records/factories';
import { formatLetterName } from '@services/validation/names';

let idCount = 0;

export function createTestId(): string {
  idCount += 1;
  return `id-${idCount}`;
}

export function buildRule(
  dxPerStepMm = 0,
  dyPerStepMm = 0,
  overrides: Partial<GradeRule> = {},
): GradeRule {
  return {
    id: createTestId(),
    name: 'Rule',
    dxPerStepMm,
    dyPerStepMm,
    breaks: [],
    rationale: '',
    ...overrides,
  };
}

/** x, y and optional overrides of a point. */
export type PointTuple = readonly [number, number, Partial<Point>?];

/** Points are named A, B, C and so on, and have a (0, 0) rule unless overridden. */
export function buildPoints(tuples: readonly PointTuple[]): Point[] {
  return tuples.map(([xMm, yMm, overrides], index) =>
    createPoint({
      id: createTestId(),
      name: formatLetterName(index),
      xMm,
      yMm,
      rule: buildRule(),
      ...overrides,
    }),
  );
}

export function buildPiece(tuples: readonly PointTuple[], overrides: Partial<Piece> = {}): Piece {
  return createPiece({
    id: createTestId(),
    name: 'Front',
    seamAllowanceMm: 10,
    points: buildPoints(tuples),
    ...overrides,
  });
}

export function buildSize(name: string, step: number, overrides: Partial<Size> = {}): Size {
  return createSize({ id: createTestId(), name, step, ...overrides });
}

export function buildStyle(overrides: Partial<Style> = {}): Style {
  const { style } = createStyleTree(createTestId(), 'Bodice', '2026-12-01T10:00:00.000Z');
  return { ...style, ...overrides };
}

export function buildStyleTree(overrides: Partial<StyleTree> = {}): StyleTree {
  return {
    style: buildStyle(),
    pieces: [],
    sizes: [],
    seamPairs: [],
    measurements: [],
    ...overrides,
  };
}

/** "Bodice": piece "Front" with A(0,0), B(200,0) and C(200,300), dx = 5 on B, and sizes S, M, L. */
export function buildTriangleStyle(overrides: Partial<StyleTree> = {}): StyleTree {
  return buildStyleTree({
    pieces: [
      buildPiece([
        [0, 0],
        [200, 0, { rule: buildRule(5, 0) }],
        [200, 300],
      ]),
    ],
    sizes: [buildSize('S', -1), buildSize('M', 0), buildSize('L', 1)],
    ...overrides,
  });
}
