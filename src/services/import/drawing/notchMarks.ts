import type { Position } from '@app-types/geometry';
import { computeBounds, getBoundsCenter } from '@services/geometry/bounds';

import { isOnLine } from '../polyline/regions';
import type { Polyline } from '../types';

function doMarksTouch(first: Polyline, second: Polyline): boolean {
  return (
    first.vertices.some((vertex) => isOnLine(vertex, second)) ||
    second.vertices.some((vertex) => isOnLine(vertex, first))
  );
}

/**
 * One position for each notch that is drawn with lines. Lines that touch, as in a V or a T, are one
 * notch, which is centered on their ends on `outline`, or else on all of their vertices.
 */
export function locateNotchMarks(marks: readonly Polyline[], outline: Polyline): Position[] {
  let clusters: Polyline[][] = [];
  for (const mark of marks) {
    const touching = clusters.filter((cluster) =>
      cluster.some((other) => doMarksTouch(mark, other)),
    );
    clusters = [
      ...clusters.filter((cluster) => !touching.includes(cluster)),
      [...touching.flat(), mark],
    ];
  }
  return clusters.map((cluster) => {
    const vertices = cluster.flatMap((mark) => mark.vertices);
    const outlineVertices = vertices.filter((vertex) => isOnLine(vertex, outline));
    return getBoundsCenter(computeBounds(outlineVertices.length > 0 ? outlineVertices : vertices));
  });
}
