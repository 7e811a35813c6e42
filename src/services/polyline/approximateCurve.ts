import type { PathNode, Position } from '@app-types/geometry';
import { moveAlong, ORIGIN } from '@services/geometry/vectors';

/** A cubic over this angle stays within 0.003 mm of a circle with a radius of 1 m. */
const MAX_ARC_INTERVAL_RADIANS = Math.PI / 12;

/** The first control point of the cubic through four evenly spaced samples, as their weights. */
const CONTROL_WEIGHTS = [-5 / 6, 3, -1.5, 1 / 3];

/** One cubic Bezier segment for each interval of `parameters`; exact where the curve is a cubic. */
export function approximateCurve(
  evaluateCurve: (parameter: number) => Position,
  parameters: readonly number[],
): PathNode[] {
  return parameters.map((start, index) => {
    if (index === parameters.length - 1) return evaluateCurve(start);
    const third = (parameters[index + 1] - start) / 3;
    const samples = CONTROL_WEIGHTS.map((_, count) => evaluateCurve(start + count * third));
    const controlsToNext = [
      computeControl(samples),
      computeControl([...samples].reverse()),
    ] as const;
    return { ...samples[0], controlsToNext };
  });
}

function computeControl(samples: readonly Position[]): Position {
  return samples.reduce(
    (sum, sample, index) => moveAlong(sum, sample, CONTROL_WEIGHTS[index]),
    ORIGIN,
  );
}

/** The positions `center + firstAxis * cos(angle) + secondAxis * sin(angle)`. */
interface Ellipse {
  readonly center: Position;
  readonly firstAxis: Position;
  readonly secondAxis: Position;
}

/** `sweepRadians` is signed and at most one turn. */
export function approximateArc(
  { center, firstAxis, secondAxis }: Ellipse,
  startRadians: number,
  sweepRadians: number,
): PathNode[] {
  const intervalCount = Math.ceil(Math.abs(sweepRadians) / MAX_ARC_INTERVAL_RADIANS) || 1;
  return approximateCurve(
    (angle) =>
      moveAlong(moveAlong(center, firstAxis, Math.cos(angle)), secondAxis, Math.sin(angle)),
    Array.from(
      { length: intervalCount + 1 },
      (_, index) => startRadians + (sweepRadians * index) / intervalCount,
    ),
  );
}
