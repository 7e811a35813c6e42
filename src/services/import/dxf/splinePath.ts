import type { Path, Position } from '@app-types/geometry';
import { removeRepeatedVertices } from '@services/geometry/polygons';
import { fitNaturalSpline, fitPeriodicSpline } from '@services/geometry/spline';
import { interpolatePositions } from '@services/geometry/vectors';
import { approximateCurve } from '@services/polyline/approximateCurve';
import { findIntervalIndex } from '@utils/arrays';

import {
  createDamageError,
  type Entity,
  FLAG,
  getNumber,
  GROUP_CODE,
  hasFlag,
  listNumbers,
  listPositions,
} from './entity';

const SPLINE_CODE = { knot: 40, weight: 41, degree: 71 };
const CUBIC_DEGREE = 3;
const MAX_DEGREE = 15;
/** The cubics per knot span of a spline that one cubic cannot represent exactly. */
const APPROXIMATION_COUNT = 8;

interface Nurbs {
  readonly degree: number;
  readonly knots: readonly number[];
  readonly controls: readonly { position: Position; weight: number }[];
}

/** The path of a SPLINE, from its control points or, when it has none, through its fit points. */
export function readSplinePath(entity: Entity): Path {
  const isClosed = hasFlag(entity, FLAG.closed);
  const positions = listPositions(entity, GROUP_CODE.position);
  const fitPoints = listPositions(entity, GROUP_CODE.secondPosition);
  if (positions.length === 0 && fitPoints.length >= 2)
    return interpolateFitPoints(fitPoints, isClosed);

  const degree = getNumber(entity, SPLINE_CODE.degree, CUBIC_DEGREE);
  const knots = listNumbers(entity, SPLINE_CODE.knot);
  const weights = listNumbers(entity, SPLINE_CODE.weight);
  const controls = positions.map((position, index) => ({ position, weight: weights[index] ?? 1 }));
  const spline = { degree, knots, controls };
  if (!isValidSpline(spline)) {
    throw createDamageError(
      entity.lineNumber,
      'the knots of a spline do not fit its control points',
    );
  }

  const isPiecewiseCubic = degree <= CUBIC_DEGREE && new Set(weights).size <= 1;
  const count = isPiecewiseCubic ? 1 : APPROXIMATION_COUNT;
  const distinctKnots = [...new Set(knots.slice(degree, controls.length + 1))];
  const parameters = distinctKnots.flatMap((knot, index) =>
    index === distinctKnots.length - 1
      ? knot
      : Array.from(
          { length: count },
          (_, part) => knot + ((distinctKnots[index + 1] - knot) * part) / count,
        ),
  );
  return {
    nodes: approximateCurve((parameter) => evaluateSpline(spline, parameter), parameters),
    isClosed,
  };
}

function isValidSpline({ degree, knots, controls }: Nurbs): boolean {
  return (
    degree >= 1 &&
    degree <= MAX_DEGREE &&
    knots.length === controls.length + degree + 1 &&
    knots[degree] < knots[controls.length] &&
    knots.every((knot, index) => index === 0 || knot >= knots[index - 1]) &&
    controls.every(({ weight }) => weight > 0)
  );
}

function interpolateFitPoints(fitPoints: readonly Position[], isClosed: boolean): Path {
  const knots = isClosed ? removeRepeatedVertices(fitPoints) : fitPoints;
  if (knots.length < 3) return { nodes: fitPoints, isClosed: false };
  const controls = isClosed ? fitPeriodicSpline(knots) : fitNaturalSpline(knots);
  return {
    nodes: knots.map((knot, index) => ({ ...knot, controlsToNext: controls[index] })),
    isClosed,
  };
}

/** De Boor's algorithm, with weights. */
function evaluateSpline({ degree, knots, controls }: Nurbs, parameter: number): Position {
  const spanIndex = Math.min(
    controls.length - 1,
    Math.max(degree, findIntervalIndex(knots, parameter)),
  );
  const points = controls.slice(spanIndex - degree, spanIndex + 1);
  for (let level = 1; level <= degree; level += 1) {
    for (let index = degree; index >= level; index -= 1) {
      const startKnot = knots[spanIndex - degree + index];
      const interval = knots[spanIndex + 1 + index - level] - startKnot;
      const fraction = interval > 0 ? (parameter - startKnot) / interval : 0;
      const [start, end] = [points[index - 1], points[index]];
      const weight = (1 - fraction) * start.weight + fraction * end.weight;
      const position = interpolatePositions(
        start.position,
        end.position,
        (fraction * end.weight) / weight,
      );
      points[index] = { position, weight };
    }
  }
  return points[degree].position;
}
