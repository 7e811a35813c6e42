import type { OutlineProblem } from '@app-types/audit';
import type { Piece } from '@app-types/style';
import { areCollinear, findRepeatedVertexIndex } from '@services/geometry/polygons';
import { type ContactKind, findSelfContact } from '@services/geometry/selfContact';
import { gradePiece } from '@services/grading/gradePiece';
import { flattenOutline, getOutlineWinding } from '@services/grading/outline';
import { BASE_STEP } from '@services/grading/steps';
import { formatEdgeName } from '@services/records/labels';
import { getCyclicItem } from '@utils/arrays';
import { memoizeByIdentity } from '@utils/memoize';

import { findFoldProblem } from './foldCheck';

export const MIN_OUTLINE_POINT_COUNT = 3;

/** Why the outline at `step` is not closed, or null when it is. */
export const findOutlineProblem = memoizeByIdentity(
  (piece: Piece, step: number): OutlineProblem | null => {
    if (piece.points.length < MIN_OUTLINE_POINT_COUNT) {
      const message = `An outline needs at least ${MIN_OUTLINE_POINT_COUNT} points.`;
      return { kind: 'tooFewPoints', message, edgeIndexes: [] };
    }
    if (areCollinear(gradePiece(piece, step).outline.nodes)) {
      return { kind: 'collinear', message: 'The points are all on one line.', edgeIndexes: [] };
    }
    return (
      findRepeatedPoint(piece, step) ??
      findContact(piece, step) ??
      findInversion(piece, step) ??
      findFoldProblem(piece, step)
    );
  },
);

function findRepeatedPoint(piece: Piece, step: number): OutlineProblem | null {
  const { nodes, pointNodeIndexes } = gradePiece(piece, step).outline;
  const nodeIndex = findRepeatedVertexIndex(nodes);
  if (nodeIndex === -1) return null;
  const edgeIndex = pointNodeIndexes.findLastIndex((index) => index <= nodeIndex);
  return {
    kind: 'repeatedPoint',
    message: describeRepeatedPoint(piece, edgeIndex),
    edgeIndexes: [edgeIndex],
  };
}

function describeRepeatedPoint(piece: Piece, edgeIndex: number): string {
  const start = piece.points[edgeIndex];
  const end = getCyclicItem(piece.points, edgeIndex + 1);
  if (start.edgeToNext.curvePoints.length > 0) {
    return `A curve point on edge ${formatEdgeName(piece, edgeIndex)} is on top of its neighbor.`;
  }
  if (edgeIndex === piece.points.length - 1) {
    return `The last point, ${start.name}, repeats the first, ${end.name}. The outline closes by itself.`;
  }
  return `${start.name} and ${end.name} are in the same place.`;
}

function findContact(piece: Piece, step: number): OutlineProblem | null {
  const { vertices, getEdgeIndex } = flattenOutline(piece, step);
  const contact = findSelfContact(vertices);
  if (!contact) return null;

  const edgeIndexes = contact.segmentIndexes.map(getEdgeIndex);
  const [first, second] = edgeIndexes.map((edgeIndex) => formatEdgeName(piece, edgeIndex));
  const messages: Record<ContactKind, string> = {
    crosses: `Edges ${first} and ${second} cross.`,
    touches: `Edges ${first} and ${second} touch.`,
    doublesBack: `Edge ${second} doubles back over ${first}.`,
  };
  const isSameEdge = edgeIndexes[0] === edgeIndexes[1];
  const message = isSameEdge ? `Edge ${first} runs over itself.` : messages[contact.kind];
  return { kind: contact.kind, message, edgeIndexes };
}

function findInversion(piece: Piece, step: number): OutlineProblem | null {
  if (getOutlineWinding(piece, step) === getOutlineWinding(piece, BASE_STEP)) return null;
  return { kind: 'inverted', message: 'The outline turns inside out.', edgeIndexes: [] };
}
