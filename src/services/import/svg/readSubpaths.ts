import svgpath from 'svgpath';

import type { Path, PathNode, Position } from '@app-types/geometry';
import {
  computeDotProduct,
  interpolatePositions,
  moveAlong,
  rotateQuarterTurn,
  scaleVector,
  subtractVectors,
} from '@services/geometry/vectors';
import { approximateArc } from '@services/polyline/approximateCurve';

/** The x radius, y radius, rotation in degrees, large-arc flag and sweep flag of an arc command. */
type ArcParameters = readonly number[];

/** The subpaths of `pathData` under the transform list `transform`, or null when it is not valid. */
export function readSubpaths(pathData: string, transform: string): Path[] | null {
  const commands = svgpath(pathData);
  if ('err' in commands && commands.err) return null;

  const subpaths: Path[] = [];
  let nodes: PathNode[] = [];
  function endSubpath(isClosed: boolean): void {
    if (nodes.length > 1) subpaths.push({ nodes, isClosed });
    nodes = [];
  }

  commands
    .abs()
    .unshort()
    .transform(transform)
    .iterate(([command, ...values], _index, xMm, yMm) => {
      if (command === 'M' || command === 'Z') {
        endSubpath(command === 'Z');
        return;
      }
      nodes.pop();
      nodes.push(...readSegment(command, values, { xMm, yMm }));
    });
  endSubpath(false);
  return subpaths;
}

/** The nodes of one absolute command, from `start` to its end. */
function readSegment(command: string, values: readonly number[], start: Position): PathNode[] {
  function getPosition(index: number): Position {
    return { xMm: values[index], yMm: values[index + 1] };
  }
  if (command === 'H') return [start, { ...start, xMm: values[0] }];
  if (command === 'V') return [start, { ...start, yMm: values[0] }];

  const end = getPosition(values.length - 2);
  if (command === 'C') return [{ ...start, controlsToNext: [getPosition(0), getPosition(2)] }, end];
  if (command === 'Q') {
    const [first, second] = [start, end].map((node) =>
      interpolatePositions(node, getPosition(0), 2 / 3),
    );
    return [{ ...start, controlsToNext: [first, second] }, end];
  }
  return command === 'A' ? readArc(start, end, values) : [start, end];
}

/** svgpath's own conversion uses one cubic per quarter turn, which is 0.27 mm off at a 1 m radius. */
function readArc(
  start: Position,
  end: Position,
  [xRadius, yRadius, degrees, largeArcFlag, sweepFlag]: ArcParameters,
): PathNode[] {
  const radians = (degrees * Math.PI) / 180;
  const xAxis = { xMm: Math.cos(radians), yMm: Math.sin(radians) };
  const yAxis = rotateQuarterTurn(xAxis);
  const middle = interpolatePositions(start, end, 0.5);

  // Half of the chord, in the coordinates in which the ellipse is a unit circle.
  const halfChordX = computeDotProduct(subtractVectors(start, middle), xAxis) / Math.abs(xRadius);
  const halfChordY = computeDotProduct(subtractVectors(start, middle), yAxis) / Math.abs(yRadius);
  const halfChord = Math.hypot(halfChordX, halfChordY);
  if (halfChord === 0 || !Number.isFinite(halfChord)) return [start, end];

  // Radii that are too small for the chord grow until they fit.
  const growth = Math.max(1, halfChord);
  const minorSweep = 2 * Math.asin(halfChord / growth);
  const sign = sweepFlag ? 1 : -1;
  const sweepRadians = sign * (largeArcFlag ? 2 * Math.PI - minorSweep : minorSweep);
  const startRadians = Math.atan2(halfChordY, halfChordX) + (sign * Math.PI - sweepRadians) / 2;

  const firstAxis = scaleVector(xAxis, Math.abs(xRadius) * growth);
  const secondAxis = scaleVector(yAxis, Math.abs(yRadius) * growth);
  const center = moveAlong(
    moveAlong(start, firstAxis, -Math.cos(startRadians)),
    secondAxis,
    -Math.sin(startRadians),
  );
  return approximateArc({ center, firstAxis, secondAxis }, startRadians, sweepRadians);
}
