import type { Position } from '@app-types/geometry';

import { computeBounds } from './bounds';

/** The position on a polyline that is nearest to a given position. */
export interface Projection extends Position {
  readonly segmentIndex: number;
  /** 0 at the start of the segment and 1 at its end. */
  readonly fraction: number;
  readonly distanceMm: number;
}

export type ProjectPosition = (position: Position) => Projection;

/**
 * Indexes a polyline of at least one vertex for many nearest-position queries. A query skips each
 * chunk of segments whose bounds are too far away, and starts at the previous query's chunk.
 */
export function indexSegments(vertices: readonly Position[], isClosed: boolean): ProjectPosition {
  const ends = isClosed || vertices.length === 1 ? [...vertices, vertices[0]] : vertices;
  const segmentCount = ends.length - 1;
  const chunkSize = Math.ceil(Math.sqrt(segmentCount));
  const chunkBounds = Array.from({ length: Math.ceil(segmentCount / chunkSize) }, (_, index) =>
    computeBounds(ends.slice(index * chunkSize, (index + 1) * chunkSize + 1)),
  );
  let firstChunkIndex = 0;

  return ({ xMm, yMm }) => {
    let minSquaredDistance = Infinity;
    let segmentIndex = 0;
    let fraction = 0;
    for (let offset = 0; offset < chunkBounds.length; offset += 1) {
      const chunkIndex = (firstChunkIndex + offset) % chunkBounds.length;
      const bounds = chunkBounds[chunkIndex];
      const gapX = Math.max(0, bounds.minXMm - xMm, xMm - bounds.maxXMm);
      const gapY = Math.max(0, bounds.minYMm - yMm, yMm - bounds.maxYMm);
      if (gapX * gapX + gapY * gapY >= minSquaredDistance) continue;

      // Scalar arithmetic, because vector objects dominate the run time of this loop on Hermes.
      const endIndex = Math.min(segmentCount, (chunkIndex + 1) * chunkSize);
      for (let index = chunkIndex * chunkSize; index < endIndex; index += 1) {
        const start = ends[index];
        const chordX = ends[index + 1].xMm - start.xMm;
        const chordY = ends[index + 1].yMm - start.yMm;
        const dx = xMm - start.xMm;
        const dy = yMm - start.yMm;
        const lineFraction = (dx * chordX + dy * chordY) / (chordX * chordX + chordY * chordY);
        const clampedFraction = lineFraction > 0 ? Math.min(1, lineFraction) : 0;
        const errorX = dx - clampedFraction * chordX;
        const errorY = dy - clampedFraction * chordY;
        if (errorX * errorX + errorY * errorY >= minSquaredDistance) continue;
        minSquaredDistance = errorX * errorX + errorY * errorY;
        segmentIndex = index;
        fraction = clampedFraction;
      }
    }

    firstChunkIndex = Math.floor(segmentIndex / chunkSize);
    const start = ends[segmentIndex];
    const end = ends[segmentIndex + 1];
    return {
      xMm: start.xMm + fraction * (end.xMm - start.xMm),
      yMm: start.yMm + fraction * (end.yMm - start.yMm),
      segmentIndex,
      fraction,
      distanceMm: Math.sqrt(minSquaredDistance),
    };
  };
}

/** The largest distance from any of `positions` to the polyline. */
export function computeMaxDistanceMm(
  positions: readonly Position[],
  vertices: readonly Position[],
  isClosed: boolean,
): number {
  const projectPosition = indexSegments(vertices, isClosed);
  return positions.reduce(
    (maxMm, position) => Math.max(maxMm, projectPosition(position).distanceMm),
    0,
  );
}
