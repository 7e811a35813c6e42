import type { Position } from '@app-types/geometry';
import type { Edge, Marking, NotchType, Piece, Point } from '@app-types/style';
import { computeCutLine } from '@services/cutLine/cutLine';
import { STRAIGHT_EDGE } from '@services/records/factories';

import { buildPiece, buildPoints, createTestId, type PointTuple } from './builders';
import { measureSegmentDistanceMm } from './referenceGeometry';

export type CoordinatePair = readonly [number, number];

export function toPosition([xMm, yMm]: CoordinatePair): Position {
  return { xMm, yMm };
}

/** Rounds to 0.01 mm, for comparison with literal coordinates. */
export function toRoundedPair({ xMm, yMm }: Position): CoordinatePair {
  return [Math.round(xMm * 100) / 100 + 0, Math.round(yMm * 100) / 100 + 0];
}

/** Point overrides that set the edge to the next point. */
export function buildEdge(fields: Partial<Edge>): Pick<Point, 'edgeToNext'> {
  return { edgeToNext: { ...STRAIGHT_EDGE, ...fields } };
}

export function buildCurvedEdge(curvePoints: readonly CoordinatePair[], fields?: Partial<Edge>) {
  return buildEdge({ curvePoints: curvePoints.map(toPosition), ...fields });
}

export function buildHemEdge(allowanceMm: number) {
  return buildEdge({ finish: 'hem', allowanceMm });
}

export const FOLD_EDGE = buildEdge({ finish: 'fold' });
export const DART_TIP = { kind: 'dartTip' } as const;
export const SMOOTH = { kind: 'smooth' } as const;

/** Point overrides that add a notch. */
export function buildNotch(type: NotchType = 'single'): Pick<Point, 'notch'> {
  return { notch: { id: createTestId(), type, label: null } };
}

/** Its points are named after `kind`, so that they differ from the outline's. */
export function buildMarking(kind: Marking['kind'], tuples: readonly PointTuple[]): Marking {
  return {
    id: createTestId(),
    name: kind,
    kind,
    isClosed: kind === 'cutout' || kind === 'sewLine',
    points: buildPoints(tuples).map((point) => ({ ...point, name: `${kind} ${point.name}` })),
  };
}

/** Parses "0,0 200,0 200,300". */
export function parsePairs(text: string): CoordinatePair[] {
  return text.split(' ').map((pair) => {
    const [xMm, yMm] = pair.split(',').map(Number);
    return [xMm, yMm];
  });
}

export function parsePositions(text: string): Position[] {
  return parsePairs(text).map(toPosition);
}

/** A piece from "0,0 200,0 200,300", with overrides by point name: A, B, C and so on. */
export function buildShape(
  coordinates: string,
  pointOverrides: Record<string, Partial<Point>> = {},
  overrides?: Partial<Piece>,
): Piece {
  const piece = buildPiece(parsePairs(coordinates), overrides);
  return {
    ...piece,
    points: piece.points.map((point) => ({ ...point, ...pointOverrides[point.name] })),
  };
}

/** The 200 x 300 rectangle A to D, clockwise from the origin. */
export function buildRectangle(
  pointOverrides?: Record<string, Partial<Point>>,
  overrides?: Partial<Piece>,
): Piece {
  return buildShape('0,0 200,0 200,300 0,300', pointOverrides, overrides);
}

/** The same outline with its points in the opposite order. */
export function reverseOutline(piece: Piece): Piece {
  const points = piece.points.map((point, index) => {
    const { edgeToNext } = piece.points.at(index - 1)!;
    const curvePoints = [...edgeToNext.curvePoints].reverse();
    return { ...point, edgeToNext: { ...edgeToNext, curvePoints } };
  });
  return { ...piece, points: points.reverse() };
}

/** The same outline, starting at the point at `startIndex`. */
export function rotateOutline(piece: Piece, startIndex: number): Piece {
  const { points } = piece;
  return { ...piece, points: [...points.slice(startIndex), ...points.slice(0, startIndex)] };
}

/** "0,0 200,0 200,300": the vertices at which `polygon` turns, from its leftmost, topmost one. */
export function formatCorners(polygon: readonly Position[]): string {
  const corners = polygon
    .filter((vertex, index) => {
      const neighbors = {
        start: polygon.at(index - 1)!,
        end: polygon[(index + 1) % polygon.length],
      };
      return measureSegmentDistanceMm(vertex, neighbors) > 0.001;
    })
    .map(toRoundedPair);
  const [firstCorner] = [...corners].sort(
    (first, second) => first[0] - second[0] || first[1] - second[1],
  );
  const startIndex = corners.indexOf(firstCorner);
  return [...corners.slice(startIndex), ...corners.slice(0, startIndex)].join(' ');
}

export function formatCutLine(piece: Piece, step = 0): string {
  return formatCorners(computeCutLine(piece, step).nodes);
}
