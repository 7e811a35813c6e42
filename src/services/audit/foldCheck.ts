import type { OutlineProblem } from '@app-types/audit';
import type { LineSegment, Path } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { getEdgeAllowanceMm } from '@services/cutLine/allowance';
import { computeSignedLineDistanceMm } from '@services/geometry/lines';
import { flattenPath } from '@services/geometry/paths';
import { CONTACT_TOLERANCE_MM } from '@services/geometry/tolerance';
import { findFolds, getFoldLines } from '@services/grading/folds';
import { getEdgePath, sliceOutline } from '@services/grading/outline';
import { formatEdgeName } from '@services/records/labels';
import { listCyclicIndexes } from '@utils/arrays';

/** Why the piece at `step` could not be cut from folded cloth, or null when it can or has no fold. */
export function findFoldProblem(piece: Piece, step: number): OutlineProblem | null {
  const { points } = piece;
  const foldLines = getFoldLines(piece, step);
  for (const [index, { fromIndex, toIndex }] of findFolds(piece).entries()) {
    if (!isAlongLine(sliceOutline(piece, step, fromIndex, toIndex), foldLines[index])) {
      return {
        kind: 'bentFold',
        message: `The fold from ${points[fromIndex].name} to ${points[toIndex].name} is not straight.`,
        edgeIndexes: listCyclicIndexes(fromIndex, toIndex, points.length),
      };
    }

    // There is no cloth beyond a fold for the allowance of an edge that continues it.
    const edgeIndex = [(fromIndex + points.length - 1) % points.length, toIndex].find(
      (candidate) =>
        getEdgeAllowanceMm(piece, points[candidate].edgeToNext) > 0 &&
        isAlongLine(getEdgePath(piece, step, candidate), foldLines[index]),
    );
    if (edgeIndex !== undefined) {
      return {
        kind: 'allowanceOnFold',
        message: `Edge ${formatEdgeName(piece, edgeIndex)} continues the fold. Make it a fold too, or give it no allowance.`,
        edgeIndexes: [edgeIndex],
      };
    }
  }
  return null;
}

function isAlongLine(path: Path, line: LineSegment): boolean {
  return flattenPath(path).vertices.every(
    (vertex) => Math.abs(computeSignedLineDistanceMm(vertex, line)) <= CONTACT_TOLERANCE_MM,
  );
}
