import type { Position } from '@app-types/geometry';
import { computeBounds, getBoundsCenter } from '@services/geometry/bounds';
import { computeGapMm, isOnLine } from '@services/polyline/regions';
import type { Polyline } from '@services/polyline/types';

/** On a curve, the middle between the two ends of a V is this near to the outline. */
const MAX_NOTCH_GAP_MM = 2;

/** One position for each notch that is drawn with lines. */
export function locateNotchMarks(marks: readonly Polyline[], outline: Polyline): Position[] {
  return clusterMarks(marks).map((cluster) => locateCluster(cluster, outline));
}

/** Drops the marks that lead from one edge to another, across a dart or a narrow piece. */
export function removeSpanningMarks(marks: readonly Polyline[], outline: Polyline): Polyline[] {
  return clusterMarks(marks)
    .filter((cluster) => computeGapMm(locateCluster(cluster, outline), outline) <= MAX_NOTCH_GAP_MM)
    .flat();
}

/** Groups the lines that touch, as those of a V or a T do. */
function clusterMarks(marks: readonly Polyline[]): Polyline[][] {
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
  return clusters;
}

function doMarksTouch(first: Polyline, second: Polyline): boolean {
  return (
    first.vertices.some((vertex) => isOnLine(vertex, second)) ||
    second.vertices.some((vertex) => isOnLine(vertex, first))
  );
}

/** The center of the ends on `outline`, or else of all vertices. */
function locateCluster(cluster: readonly Polyline[], outline: Polyline): Position {
  const vertices = cluster.flatMap((mark) => mark.vertices);
  const outlineVertices = vertices.filter((vertex) => isOnLine(vertex, outline));
  return getBoundsCenter(computeBounds(outlineVertices.length > 0 ? outlineVertices : vertices));
}
