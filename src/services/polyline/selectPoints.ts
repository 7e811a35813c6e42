import type { Position } from '@app-types/geometry';
import { createSimilarityTransform } from '@services/geometry/similarity';
import {
  computeCrossProduct,
  computeDirection,
  computeDistanceMm,
  subtractVectors,
} from '@services/geometry/vectors';
import { findMinimumBy, getCyclicItem, listCyclicIndexes, sortAscending } from '@utils/arrays';

import type { GradedPolyline } from './types';

/** Sliding along a line changes its shape far less than moving across it. */
const TANGENTIAL_ERROR_WEIGHT = 0.1;
const MIN_CLOSED_POINT_COUNT = 3;

/** The vertices between two selected ones, and the one that follows those two worst. */
interface Span {
  readonly startIndex: number;
  readonly endIndex: number;
  readonly worstIndex: number;
  readonly errorMm: number;
}

interface PointSelection {
  /** Ascending vertex indexes. */
  readonly indexes: readonly number[];
  /** The largest error of a vertex that is not selected. */
  readonly errorMm: number;
}

/**
 * The vertices that need a rule: `requiredIndexes`, and up to `maxCount` in all where following the
 * chord between two of them would miss a size by more than the line's tolerance.
 */
export function selectPoints(
  line: GradedPolyline,
  requiredIndexes: readonly number[],
  maxCount: number,
): PointSelection {
  const { positionsBySize, toleranceMm } = line;
  const extremeSizes = {
    ...line,
    positionsBySize: [positionsBySize[0], getCyclicItem(positionsBySize, -1)],
  };

  /** A span that misses the smallest or the largest size is split, whatever the other sizes do. */
  function checkSpan(startIndex: number, endIndex: number): Span {
    const span = measureSpan(extremeSizes, startIndex, endIndex);
    return span.errorMm > toleranceMm ? span : measureSpan(line, startIndex, endIndex);
  }

  const indexes = completeIndexes(line, requiredIndexes);
  const spans = indexes
    .slice(0, line.isClosed ? undefined : -1)
    .map((startIndex, index) => checkSpan(startIndex, getCyclicItem(indexes, index + 1)));
  while (indexes.length < maxCount) {
    const span = findMinimumBy(spans, ({ errorMm }) => -errorMm, -toleranceMm);
    if (!span) break;
    indexes.push(span.worstIndex);
    spans[spans.indexOf(span)] = checkSpan(span.startIndex, span.worstIndex);
    spans.push(checkSpan(span.worstIndex, span.endIndex));
  }

  const errorsMm = spans.map(({ startIndex, endIndex, errorMm }) =>
    errorMm > toleranceMm ? measureSpan(line, startIndex, endIndex).errorMm : errorMm,
  );
  return { indexes: sortAscending(indexes), errorMm: Math.max(0, ...errorsMm) };
}

/** An open line needs its ends, and a closed line needs three points. */
function completeIndexes(
  { vertices, isClosed }: GradedPolyline,
  requiredIndexes: readonly number[],
): number[] {
  if (!isClosed) return sortAscending(new Set([0, ...requiredIndexes, vertices.length - 1]));

  const indexes = requiredIndexes.length > 0 ? [...requiredIndexes] : [0];
  while (indexes.length < MIN_CLOSED_POINT_COUNT) {
    const farthestIndex = findMinimumBy(
      [...vertices.keys()].filter((index) => !indexes.includes(index)),
      (index) =>
        -Math.min(...indexes.map((other) => computeDistanceMm(vertices[index], vertices[other]))),
    );
    if (farthestIndex === undefined) break;
    indexes.push(farthestIndex);
  }
  return sortAscending(indexes);
}

function measureSpan(line: GradedPolyline, startIndex: number, endIndex: number): Span {
  const { vertices, positionsBySize } = line;
  const innerIndexes = listCyclicIndexes(startIndex, endIndex, vertices.length).slice(1);
  let worstIndex = startIndex;
  let errorMm = 0;
  for (const positions of innerIndexes.length > 0 ? positionsBySize : []) {
    const followChord = createSimilarityTransform(
      { start: vertices[startIndex], end: vertices[endIndex] },
      { start: positions[startIndex], end: positions[endIndex] },
    );
    for (const index of innerIndexes) {
      const predicted = followChord(vertices[index]);
      if (computeDistanceMm(predicted, positions[index]) <= errorMm) continue;
      const vertexErrorMm = computeShapeErrorMm(predicted, positions, index);
      if (vertexErrorMm <= errorMm) continue;
      worstIndex = index;
      errorMm = vertexErrorMm;
    }
  }
  return { startIndex, endIndex, worstIndex, errorMm };
}

function computeShapeErrorMm(
  predicted: Position,
  positions: readonly Position[],
  index: number,
): number {
  const actual = positions[index];
  const error = subtractVectors(predicted, actual);
  return Math.max(
    Math.abs(
      computeCrossProduct(error, computeDirection(actual, getCyclicItem(positions, index - 1))),
    ),
    Math.abs(
      computeCrossProduct(error, computeDirection(actual, getCyclicItem(positions, index + 1))),
    ),
    TANGENTIAL_ERROR_WEIGHT * computeDistanceMm(predicted, actual),
  );
}
