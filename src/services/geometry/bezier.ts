import type { Position } from '@app-types/geometry';

/** Start, two control points, end. */
export type CubicBezier = readonly [Position, Position, Position, Position];

/** Eight-point Gauss-Legendre quadrature on the interval from 0 to 1. */
const QUADRATURE = [
  { parameter: 0.0198550717512319, weight: 0.0506142681451881 },
  { parameter: 0.1016667612931866, weight: 0.1111905172266872 },
  { parameter: 0.2372337950418355, weight: 0.1568533229389436 },
  { parameter: 0.4082826787521751, weight: 0.181341891689181 },
].flatMap((sample) => [sample, { parameter: 1 - sample.parameter, weight: sample.weight }]);

export function evaluateBezier(curve: CubicBezier, parameter: number): Position {
  const complement = 1 - parameter;
  const weight0 = complement * complement * complement;
  const weight1 = 3 * complement * complement * parameter;
  const weight2 = 3 * complement * parameter * parameter;
  const weight3 = parameter * parameter * parameter;
  return {
    xMm:
      weight0 * curve[0].xMm +
      weight1 * curve[1].xMm +
      weight2 * curve[2].xMm +
      weight3 * curve[3].xMm,
    yMm:
      weight0 * curve[0].yMm +
      weight1 * curve[1].yMm +
      weight2 * curve[2].yMm +
      weight3 * curve[3].yMm,
  };
}

export function computeBezierLengthMm(curve: CubicBezier): number {
  const dx0 = curve[1].xMm - curve[0].xMm;
  const dy0 = curve[1].yMm - curve[0].yMm;
  const dx1 = curve[2].xMm - curve[1].xMm;
  const dy1 = curve[2].yMm - curve[1].yMm;
  const dx2 = curve[3].xMm - curve[2].xMm;
  const dy2 = curve[3].yMm - curve[2].yMm;
  return QUADRATURE.reduce((lengthMm, { parameter, weight }) => {
    const complement = 1 - parameter;
    const weight0 = complement * complement;
    const weight1 = 2 * complement * parameter;
    const weight2 = parameter * parameter;
    const dx = weight0 * dx0 + weight1 * dx1 + weight2 * dx2;
    const dy = weight0 * dy0 + weight1 * dy1 + weight2 * dy2;
    return lengthMm + 3 * weight * Math.sqrt(dx * dx + dy * dy);
  }, 0);
}

/** The signed area that a line from the origin sweeps along `curve` (Green's theorem). */
export function computeSweptArea(curve: CubicBezier): number {
  const { xMm: x0, yMm: y0 } = curve[0];
  const { xMm: x1, yMm: y1 } = curve[1];
  const { xMm: x2, yMm: y2 } = curve[2];
  const { xMm: x3, yMm: y3 } = curve[3];
  const weightedSum =
    6 * (x0 * y1 - y0 * x1) +
    3 * (x0 * y2 - y0 * x2) +
    (x0 * y3 - y0 * x3) +
    3 * (x1 * y2 - y1 * x2) +
    3 * (x1 * y3 - y1 * x3) +
    6 * (x2 * y3 - y2 * x3);
  return weightedSum / 20;
}

/** The number of equal parameter intervals whose chords stay within tolerance (Wang's formula). */
export function countFlatteningIntervals(curve: CubicBezier, toleranceMm: number): number {
  const secondDifferenceMm = Math.max(
    computeSecondDifferenceMm(curve[0], curve[1], curve[2]),
    computeSecondDifferenceMm(curve[1], curve[2], curve[3]),
  );
  return Math.max(1, Math.ceil(Math.sqrt((0.75 * secondDifferenceMm) / toleranceMm)));
}

function computeSecondDifferenceMm(first: Position, middle: Position, last: Position): number {
  const dxMm = first.xMm - 2 * middle.xMm + last.xMm;
  const dyMm = first.yMm - 2 * middle.yMm + last.yMm;
  return Math.sqrt(dxMm * dxMm + dyMm * dyMm);
}
