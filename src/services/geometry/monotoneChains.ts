import type { Bounds } from '@app-types/geometry';

import { doBoundsOverlap } from './bounds';
import type { Polygon } from './polygons';

/**
 * Consecutive segments that point into one quadrant. They cannot meet each other, and the bounds of
 * any part of the chain follow from that part's two ends.
 */
interface MonotoneChain extends Bounds {
  readonly startIndex: number;
  /** Exclusive. */
  readonly endIndex: number;
}

/** Returns true to end the search. */
type PairVisitor = (firstSegmentIndex: number, secondSegmentIndex: number) => boolean;

/**
 * Visits the pairs of non-adjacent segments whose bounds are within `marginMm` of each other. It
 * sweeps the polygon's monotone chains along x and bisects the chains that overlap.
 */
export function visitNearbySegmentPairs(
  polygon: Polygon,
  marginMm: number,
  visitPair: PairVisitor,
): void {
  const vertexCount = polygon.length;

  function createChain(startIndex: number, endIndex: number): MonotoneChain {
    const start = polygon[startIndex];
    const end = polygon[endIndex % vertexCount];
    const isRightward = start.xMm < end.xMm;
    const isDownward = start.yMm < end.yMm;
    return {
      startIndex,
      endIndex,
      minXMm: isRightward ? start.xMm : end.xMm,
      minYMm: isDownward ? start.yMm : end.yMm,
      maxXMm: (isRightward ? end.xMm : start.xMm) + marginMm,
      maxYMm: (isDownward ? end.yMm : start.yMm) + marginMm,
    };
  }

  function visitChainPair(first: MonotoneChain, second: MonotoneChain): boolean {
    if (!doBoundsOverlap(first, second)) return false;
    const segmentCount = first.endIndex - first.startIndex;
    if (segmentCount < second.endIndex - second.startIndex) return visitChainPair(second, first);
    if (segmentCount === 1) {
      const indexDistance = Math.abs(first.startIndex - second.startIndex);
      const areAdjacent = indexDistance === 1 || indexDistance === vertexCount - 1;
      return !areAdjacent && visitPair(first.startIndex, second.startIndex);
    }
    const middleIndex = first.startIndex + Math.floor(segmentCount / 2);
    return (
      visitChainPair(second, createChain(first.startIndex, middleIndex)) ||
      visitChainPair(second, createChain(middleIndex, first.endIndex))
    );
  }

  const startIndexes = findChainStartIndexes(polygon);
  const chains = startIndexes
    .map((startIndex, index) => createChain(startIndex, startIndexes[index + 1] ?? vertexCount))
    .sort((first, second) => first.minXMm - second.minXMm);

  for (let index = 0; index < chains.length; index += 1) {
    const chain = chains[index];
    const { maxXMm, minYMm, maxYMm } = chain;
    for (let otherIndex = index + 1; otherIndex < chains.length; otherIndex += 1) {
      const other = chains[otherIndex];
      if (other.minXMm > maxXMm) break;
      if (other.minYMm > maxYMm || other.maxYMm < minYMm) continue;
      if (visitChainPair(chain, other)) return;
    }
  }
}

function findChainStartIndexes(polygon: Polygon): number[] {
  const startIndexes: number[] = [];
  let previousQuadrant = -1;
  for (let index = 0; index < polygon.length; index += 1) {
    const start = polygon[index];
    const end = polygon[(index + 1) % polygon.length];
    const quadrant = (end.xMm < start.xMm ? 1 : 0) + (end.yMm < start.yMm ? 2 : 0);
    if (quadrant !== previousQuadrant) startIndexes.push(index);
    previousQuadrant = quadrant;
  }
  return startIndexes;
}
