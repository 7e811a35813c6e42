import type { LineSegment, Position } from '@app-types/geometry';
import { computeSignedLineDistanceMm, findNearestOnSegment } from '@services/geometry/lines';
import { computeDistanceMm } from '@services/geometry/vectors';
import { getCyclicItem } from '@utils/arrays';

import type { Polyline, Vertex } from './types';

const FOLD_TOLERANCE_MM = 0.5;
/** Excludes the first short segment of an edge that leaves the fold. */
const MAX_FOLD_SLOPE = 0.1;

/**
 * Marks the segments on `foldLine` and drops the vertices between the fold's ends, except notches,
 * so that the fold is straight in every size. Returns null when no segment is on the line.
 */
export function markFold(
  outline: Polyline,
  foldLine: LineSegment,
  toleranceMm = FOLD_TOLERANCE_MM,
): Polyline | null {
  const offsetsMm = outline.vertices.map((vertex) => computeSignedLineDistanceMm(vertex, foldLine));
  const isOnFold = outline.vertices.map((vertex, index) => {
    const [startMm, endMm] = [offsetsMm[index], getCyclicItem(offsetsMm, index + 1)];
    const lengthMm = computeDistanceMm(vertex, getCyclicItem(outline.vertices, index + 1));
    return (
      Math.max(Math.abs(startMm), Math.abs(endMm)) <= toleranceMm &&
      Math.abs(endMm - startMm) <= MAX_FOLD_SLOPE * lengthMm
    );
  });
  if (!isOnFold.includes(true) || !isOnFold.includes(false)) return null;

  const vertices = outline.vertices.flatMap((vertex, index): Vertex[] => {
    const isAfterFold = getCyclicItem(isOnFold, index - 1);
    if (!isAfterFold && !isOnFold[index]) return [vertex];
    const isShapeCorner = isAfterFold !== isOnFold[index];
    if (!isShapeCorner && !vertex.hasNotch) return [];
    const isFoldStart = isOnFold[index] || vertex.isFoldStart;
    return [{ ...vertex, isCorner: true, isSample: false, isShapeCorner, isFoldStart }];
  });
  return vertices.length >= 3 ? { ...outline, vertices } : null;
}

export function isInsideFold({ isFoldStart, isShapeCorner }: Vertex): boolean {
  return isFoldStart === true && !isShapeCorner;
}

/** Moves each notch inside a fold onto the chord of that fold. `positions` is by vertex index. */
export function straightenFolds(
  vertices: readonly Vertex[],
  positions: readonly Position[],
): Position[] {
  return positions.map((position, index) =>
    isInsideFold(vertices[index])
      ? findNearestOnSegment(position, getFoldChord(vertices, positions, index))
      : position,
  );
}

/** One line for each fold. `positions` is by vertex index. */
export function listFoldChords(
  vertices: readonly Vertex[],
  positions: readonly Position[],
): LineSegment[] {
  return [...vertices.keys()]
    .filter((index) => vertices[index].isFoldStart && !isInsideFold(vertices[index]))
    .map((index) => getFoldChord(vertices, positions, index));
}

/** From end to end of the fold that includes the segment at `segmentIndex`. */
function getFoldChord(
  vertices: readonly Vertex[],
  positions: readonly Position[],
  segmentIndex: number,
): LineSegment {
  function findEnd(startIndex: number, direction: number): Position {
    let index = startIndex;
    while (isInsideFold(getCyclicItem(vertices, index))) index += direction;
    return getCyclicItem(positions, index);
  }
  return { start: findEnd(segmentIndex, -1), end: findEnd(segmentIndex + 1, 1) };
}
