import type { GradedPath } from '@app-types/grading';
import type { Movement, Piece, Point, Size, StyleTree } from '@app-types/style';
import { subtractVectors } from '@services/geometry/vectors';
import { fitMovement } from '@services/grading/fitMovement';
import { gradePiece } from '@services/grading/gradePiece';
import { computeOffset } from '@services/grading/movement';
import { renumberSteps } from '@services/sizes/baseAlignment';
import { findStepRangeProblem } from '@services/sizes/stepRange';
import { INPUT_RANGE } from '@services/validation/limits';
import { UserError } from '@services/validation/userError';
import { removeRoundingError } from '@utils/numbers';

/** Moves the points to the positions of `baseSize`, and rewrites steps and rules to match. */
export function makeBaseSize(tree: StyleTree, baseSize: Size): StyleTree {
  const sizes = renumberSteps(tree.sizes, baseSize);
  const problem = findStepRangeProblem(sizes);
  if (problem) throw new UserError(problem);
  return { ...tree, sizes, pieces: tree.pieces.map((piece) => rebasePiece(piece, baseSize.step)) };
}

function rebasePiece(piece: Piece, baseStep: number): Piece {
  const { outline, markings } = gradePiece(piece, baseStep);
  return {
    ...piece,
    points: rebasePoints(piece.points, outline, baseStep),
    markings: piece.markings.map((marking, index) => ({
      ...marking,
      points: rebasePoints(marking.points, markings[index], baseStep),
    })),
  };
}

function rebasePoints(points: readonly Point[], path: GradedPath, baseStep: number): Point[] {
  function moveToNode<Item>(item: Item, nodeIndex: number): Item {
    // The last edge of an open marking is not drawn, so its curve points have no nodes.
    const node = path.nodes.at(nodeIndex);
    return node
      ? { ...item, xMm: removeRoundingError(node.xMm), yMm: removeRoundingError(node.yMm) }
      : item;
  }
  return points.map((point, pointIndex) => {
    const nodeIndex = path.pointNodeIndexes[pointIndex];
    const curvePoints = point.edgeToNext.curvePoints.map((curvePoint, index) =>
      moveToNode(curvePoint, nodeIndex + 1 + index),
    );
    return {
      ...moveToNode(point, nodeIndex),
      rule: point.rule && { ...point.rule, ...rebaseMovement(point.rule, baseStep) },
      edgeToNext: { ...point.edgeToNext, curvePoints },
    };
  });
}

function rebaseMovement(movement: Movement, baseStep: number): Movement {
  if (movement.breaks.length === 0) return movement;
  const baseOffset = computeOffset(movement, baseStep);
  return fitMovement(
    (step) => subtractVectors(computeOffset(movement, step + baseStep), baseOffset),
    INPUT_RANGE.step,
  );
}
