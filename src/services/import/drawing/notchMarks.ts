import type { Position } from '@app-types/geometry';
import { computeBounds, getBoundsCenter } from '@services/geometry/bounds';
import { indexPositions } from '@services/polyline/positionIndex';
import {
  computeGapMm,
  getLineBounds,
  isAlongLine,
  isOnLine,
  isSmallMark,
  listEnds,
  ON_LINE_TOLERANCE_MM,
} from '@services/polyline/regions';
import type { Polyline } from '@services/polyline/types';

import type { Contour } from '../types';

/** On a curve, the middle between the two ends of a V is this near to the outline. */
const MAX_NOTCH_GAP_MM = 2;

/** One position for each notch that is drawn with lines. */
export function locateNotchMarks(marks: readonly Polyline[], outline: Polyline): Position[] {
  return clusterMarks(marks).map((cluster) => locateCluster(cluster, outline));
}

/** The short lines that are notches by their shape. One that a line continues is part of that line. */
export function listNotchTicks(contours: readonly Contour[], outline: Polyline): Polyline[] {
  const openLines = contours.filter((contour) => !contour.isClosed);
  const lineEnds = indexPositions(
    openLines.filter((line) => !isTickOn(line, outline)).flatMap(listEnds),
    ON_LINE_TOLERANCE_MM,
  );
  const ticks = openLines
    .filter((line) => isSmallMark(line) && isTickOn(line, outline) && !isAlongLine(line, outline))
    .filter((tick) =>
      listEnds(tick).every((end) => isOnLine(end, outline) || lineEnds.findItems(end).length === 0),
    );
  return removeSpanningMarks(ticks, outline);
}

/** True for a slit or a V that starts on `outline` or is centered on it. */
function isTickOn(contour: Contour, outline: Polyline): boolean {
  const positions = [...contour.vertices, getBoundsCenter(getLineBounds(contour))];
  return contour.vertices.length <= 3 && positions.some((position) => isOnLine(position, outline));
}

/** Drops the marks that lead from one edge to another, across a dart or a narrow piece. */
function removeSpanningMarks(marks: readonly Polyline[], outline: Polyline): Polyline[] {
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
