import type { Movement, Piece, Point } from '@app-types/style';
import { findPointPath } from '@services/editing/pointPaths';
import { createSimilarityTransform } from '@services/geometry/similarity';
import { subtractVectors } from '@services/geometry/vectors';
import { fitMovement } from '@services/grading/fitMovement';
import { gradePoint } from '@services/grading/gradePiece';
import { INPUT_RANGE } from '@services/validation/limits';

interface GradedNeighbors {
  readonly start: Point;
  readonly end: Point;
}

/** The nearest points with a rule before and after `point`, or null when there are not two. */
export function findGradedNeighbors(piece: Piece, point: Point): GradedNeighbors | null {
  const { points, isClosed } = findPointPath(piece, point.id);
  const index = points.indexOf(point);
  const before = points.slice(0, index).filter(({ rule }) => rule);
  const after = points.slice(index + 1).filter(({ rule }) => rule);
  const start = (isClosed ? [...after, ...before] : before).at(-1);
  const end = (isClosed ? [...after, ...before] : after).at(0);
  return start && end && start !== end ? { start, end } : null;
}

/** The movement that `point` would have as a curve point on the chord between `neighbors`. */
export function computeMovementBetween(point: Point, neighbors: GradedNeighbors): Movement {
  return fitMovement((step) => {
    const gradedChord = {
      start: gradePoint(neighbors.start, step),
      end: gradePoint(neighbors.end, step),
    };
    return subtractVectors(createSimilarityTransform(neighbors, gradedChord)(point), point);
  }, INPUT_RANGE.step);
}
