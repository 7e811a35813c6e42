import type { Position } from '@app-types/geometry';
import type { CurvePoint, GradeRule, Point } from '@app-types/style';
import { subtractVectors } from '@services/geometry/vectors';
import { fitMovement } from '@services/grading/fitMovement';
import { isStationary, transformMovement } from '@services/grading/movement';
import { isInsideFold, straightenFolds } from '@services/polyline/markFolds';
import { selectPoints } from '@services/polyline/selectPoints';
import type { GradedPolyline, Vertex } from '@services/polyline/types';
import { MAX_COUNT } from '@services/validation/limits';
import { getCyclicItem, listCyclicIndexes } from '@utils/arrays';
import { roundToDecimals } from '@utils/numbers';

/** Absorbs the rounding of coordinates to 0.01 mm, which would otherwise become size breaks. */
const MOVEMENT_TOLERANCE_MM = 0.02;
/** A fold with a notch on it must stay straight within the audit's tolerance. */
const FOLD_MOVEMENT_TOLERANCE_MM = 0.002;
const DECIMAL_COUNT = 4;

export interface PointContext {
  readonly pieceId: string;
  /** The file position that becomes (0, 0). */
  readonly origin: Position;
  readonly baseIndex: number;
  createPointName(pointIndex: number): string;
}

interface BuiltPoints {
  readonly points: Point[];
  /** The largest distance by which a curve point misses its position in any size. */
  readonly errorMm: number;
}

export function roundPosition({ xMm, yMm }: Position): Position {
  return { xMm: roundToDecimals(xMm, DECIMAL_COUNT), yMm: roundToDecimals(yMm, DECIMAL_COUNT) };
}

/** Divides the vertices into named points and curve points. A line of one size gets no rules. */
export function buildPoints(line: GradedPolyline, context: PointContext): BuiltPoints {
  const { vertices, isClosed } = line;
  const { baseIndex } = context;
  const hasNotchedFold = vertices.some(isInsideFold);
  const positionsBySize = hasNotchedFold
    ? line.positionsBySize.map((positions) => straightenFolds(vertices, positions))
    : line.positionsBySize;
  const basePositions = positionsBySize[baseIndex];
  const { indexes, errorMm } = selectPoints(
    line,
    listRequiredIndexes(line),
    MAX_COUNT.pointsPerPiece,
  );

  function getBasePosition(index: number): Position {
    return roundPosition(subtractVectors(basePositions[index], context.origin));
  }

  function buildCurvePoint(index: number): CurvePoint {
    return vertices[index].isCorner
      ? { ...getBasePosition(index), isCorner: true }
      : getBasePosition(index);
  }

  function buildRule(index: number, id: string): GradeRule {
    const movement = fitMovement(
      (step) => subtractVectors(positionsBySize[baseIndex + step][index], basePositions[index]),
      // Negation would give -0 for a base at index 0.
      { min: 0 - baseIndex, max: positionsBySize.length - 1 - baseIndex },
      hasNotchedFold && touchesFold(vertices, index)
        ? FOLD_MOVEMENT_TOLERANCE_MM
        : MOVEMENT_TOLERANCE_MM,
    );
    const { ruleNumber } = vertices[index];
    const defaultName = isStationary(movement) ? 'No movement' : 'Imported grade';
    const name = ruleNumber === undefined ? defaultName : `Rule ${ruleNumber}`;
    return { ...transformMovement(movement, roundPosition), id, name, rationale: '' };
  }

  const points = indexes.map((index, pointIndex): Point => {
    const { isCorner, hasNotch, isFoldStart } = vertices[index];
    const name = context.createPointName(pointIndex);
    const id = `${context.pieceId}-${name}`;
    const endIndex = indexes[pointIndex + 1] ?? (isClosed ? indexes[0] : index);
    return {
      ...getBasePosition(index),
      id,
      name,
      kind: isCorner ? 'corner' : 'smooth',
      rule: positionsBySize.length > 1 ? buildRule(index, `${id}-rule`) : null,
      notch: hasNotch ? { id: `${id}-notch`, type: 'single', label: null } : null,
      edgeToNext: {
        curvePoints: listCyclicIndexes(index, endIndex, vertices.length)
          .slice(1)
          .map(buildCurvePoint),
        finish: isFoldStart ? 'fold' : 'seam',
        allowanceMm: null,
      },
    };
  });
  return { points, errorMm };
}

function touchesFold(vertices: readonly Vertex[], index: number): boolean {
  return Boolean(vertices[index].isFoldStart || getCyclicItem(vertices, index - 1).isFoldStart);
}

/** Notches and fold ends, with the graded vertices or else the corners, where those fit the limit. */
function listRequiredIndexes({ vertices, positionsBySize }: GradedPolyline): number[] {
  function listIndexes(isIncluded: (vertex: Vertex) => boolean | undefined): number[] {
    return [...vertices.keys()].filter(
      (index) =>
        isIncluded(vertices[index]) || vertices[index].hasNotch || touchesFold(vertices, index),
    );
  }
  function isGraded(vertex: Vertex): boolean {
    return positionsBySize.length > 1 && vertex.ruleNumber !== undefined;
  }

  const needsCorners = vertices.filter(isGraded).length < 3;
  const choices = [
    listIndexes((vertex) => isGraded(vertex) || (needsCorners && vertex.isShapeCorner)),
    listIndexes((vertex) => vertex.isShapeCorner),
  ];
  return (
    choices.find(({ length }) => length <= MAX_COUNT.pointsPerPiece) ?? listIndexes(() => false)
  );
}
