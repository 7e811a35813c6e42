import { addMinutes } from 'date-fns/addMinutes';

import type { Position } from '@app-types/geometry';
import type { OutlineRange, Piece, Point, StyleTree } from '@app-types/style';
import { mapPiecePoints, updateStyle } from '@services/editing/treeUpdates';
import { flipY } from '@services/geometry/flips';
import { transformMovement } from '@services/grading/movement';
import { createSize } from '@services/records/factories';
import { loadExampleStyle } from '@services/styleFile/example';

import { createLimitsStyle } from './generatedStyles';

export const CHECK_SEEDS: Record<string, () => StyleTree[]> = {
  mistakes: () => [createMistakenRevision(), loadExampleStyle()],
  checkLimits: () => {
    const parent = createCheckedLimitsStyle();
    return [createDisplacedRevision(parent), parent];
  },
};

/** Updates the points named `pointName` in every piece. */
export function updateNamedPoints(
  tree: StyleTree,
  pointName: string,
  update: (point: Point) => Point,
): StyleTree {
  return mapStylePoints(tree, (point) => (point.name === pointName ? update(point) : point));
}

/** Negates dy on the rule of the example's "Cap top", its size break included. */
export function flipCapTopRule(example: StyleTree): StyleTree {
  return updateNamedPoints(example, 'Cap top', (point) => transformRule(point, flipY));
}

/** Doubles dx on the rules of both "Underarm" points of the example. */
export function doubleUnderarmRules(example: StyleTree): StyleTree {
  return updateNamedPoints(example, 'Underarm', (point) =>
    transformRule(point, ({ xMm, yMm }) => ({ xMm: 2 * xMm, yMm })),
  );
}

/** The limits style with a seam of 2 x 100 edges and a measurement for each of its 60 pieces. */
export function createCheckedLimitsStyle(): StyleTree {
  const tree = createLimitsStyle();
  const { pieces } = tree;
  return {
    ...tree,
    seamPairs: pieces.map((piece, index) => ({
      id: `seam-${index}`,
      name: `${piece.name} to the next panel, from the waistband down to the hem of the train`,
      sideA: [createRange(piece, 150, 50)],
      sideB: [createRange(pieces[(index + 1) % pieces.length], 50, 150)],
      easeMm: 0,
      toleranceMm: 30,
    })),
    measurements: pieces.map((piece, index) => ({
      id: `measurement-${index}`,
      name: `Width of ${piece.name}`,
      spans: [{ ...createRange(piece, 0, 100), kind: 'horizontal' }],
      multiplier: 3,
      chartColumn: 'hipMm',
      toleranceMm: 5,
    })),
  };
}

/** A revision in which every point and every rule differs. */
export function createDisplacedRevision(tree: StyleTree): StyleTree {
  return mapStylePoints(markAsRevision(tree), (point) =>
    transformRule({ ...point, yMm: point.yMm + 6 }, ({ xMm, yMm }) => ({
      xMm: 1.1 * xMm,
      yMm: 1.1 * yMm,
    })),
  );
}

/** A student's revision of the example: it passes the audit, and has mistakes of several kinds. */
function createMistakenRevision(): StyleTree {
  const tree = updateNamedPoints(
    doubleUnderarmRules(flipCapTopRule(markAsRevision(loadExampleStyle()))),
    'Bust dart lower',
    (point) => ({ ...point, xMm: point.xMm - 8 }),
  );
  const addedSize = createSize({ id: 'size/5xl', name: '5XL', step: 6, waistMm: 108 });
  return { ...tree, sizes: [...tree.sizes, addedSize] };
}

function markAsRevision(tree: StyleTree): StyleTree {
  return updateStyle(tree, {
    id: 'revision',
    parentStyleId: tree.style.id,
    revisionLabel: 'Rev 2',
    updatedAt: addMinutes(tree.style.updatedAt, 1).toISOString(),
  });
}

function mapStylePoints(tree: StyleTree, mapPoint: (point: Point) => Point): StyleTree {
  return { ...tree, pieces: tree.pieces.map((piece) => mapPiecePoints(piece, mapPoint)) };
}

function transformRule(point: Point, transform: (vector: Position) => Position): Point {
  const { rule } = point;
  return { ...point, rule: rule && { ...rule, ...transformMovement(rule, transform) } };
}

function createRange({ id, points }: Piece, fromIndex: number, toIndex: number): OutlineRange {
  return { pieceId: id, fromPointId: points[fromIndex].id, toPointId: points[toIndex].id };
}
