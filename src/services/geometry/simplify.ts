import type { Position } from '@app-types/geometry';

import { computeSegmentDistanceMm } from './lines';

/**
 * The indexes, ascending, of the vertices that keep an open polyline within `toleranceMm` of its
 * shape (Douglas-Peucker). Both ends are kept.
 */
export function findSignificantIndexes(
  vertices: readonly Position[],
  toleranceMm: number,
): number[] {
  if (vertices.length <= 2) return vertices.map((_, index) => index);

  const indexes = [0];
  const pendingEndIndexes = [vertices.length - 1];
  while (pendingEndIndexes.length > 0) {
    const startIndex = indexes[indexes.length - 1];
    const endIndex = pendingEndIndexes[pendingEndIndexes.length - 1];
    const chord = { start: vertices[startIndex], end: vertices[endIndex] };
    let farthestIndex = -1;
    let farthestMm = toleranceMm;
    for (let index = startIndex + 1; index < endIndex; index += 1) {
      const distanceMm = computeSegmentDistanceMm(vertices[index], chord);
      if (distanceMm > farthestMm) {
        farthestIndex = index;
        farthestMm = distanceMm;
      }
    }
    if (farthestIndex === -1) {
      indexes.push(endIndex);
      pendingEndIndexes.pop();
    } else {
      pendingEndIndexes.push(farthestIndex);
    }
  }
  return indexes;
}
