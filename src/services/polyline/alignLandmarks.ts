import type { Position } from '@app-types/geometry';
import { computeBounds, getHeightMm, getWidthMm } from '@services/geometry/bounds';
import { computeDistanceMm } from '@services/geometry/vectors';
import { findMinimumBy, getCyclicItem, sumBy } from '@utils/arrays';

import { listTurnDegrees, type MeasuredPolyline } from './measurePolyline';

/** A corner or a notch: a vertex that can be recognized in another size. */
interface Landmark {
  /** Arc length from the first vertex. It exceeds the line's length after wrapping around. */
  readonly distanceMm: number;
  /** The position in the line's bounds, with both coordinates from 0 to 1. */
  readonly relativePosition: Position;
  readonly turnDegrees: number;
  readonly hasNotch: boolean;
  readonly isShapeCorner: boolean;
}

/** Ascending arc lengths of the same landmarks on two sizes of a line, over its whole length. */
interface Alignment {
  readonly sampleDistancesMm: readonly number[];
  readonly sizeDistancesMm: readonly number[];
}

/** Costs are in the units of `relativePosition`. */
const COST_PER_DEGREE = 1 / 360;
const NOTCH_MISMATCH_COST = 0.1;
const UNMATCHED_CORNER_COST = 0.15;
/** No number of corners outweighs one notch. */
const UNMATCHED_NOTCH_COST = 1000;
const ROTATION_PROBE_COUNT = 4;

/** Pairs the corners and notches of two lines that run in the same direction. */
export function alignLandmarks(sample: MeasuredPolyline, size: MeasuredPolyline): Alignment {
  let sampleLandmarks = listLandmarks(sample);
  let sizeLandmarks = listLandmarks(size);
  if (sample.isClosed) {
    const [sampleAnchor, sizeAnchor] = findAnchors(sampleLandmarks, sizeLandmarks);
    sampleLandmarks = rotateLandmarks(sampleLandmarks, sampleAnchor, sample.lengthMm);
    sizeLandmarks = rotateLandmarks(sizeLandmarks, sizeAnchor, size.lengthMm);
  }

  const endIndex = sample.isClosed ? undefined : -1;
  const pairs = [
    [sampleLandmarks[0], sizeLandmarks[0]],
    ...pairLandmarks(sampleLandmarks.slice(1, endIndex), sizeLandmarks.slice(1, endIndex)),
  ];
  const [sampleDistancesMm, sizeDistancesMm] = [sample, size].map(({ lengthMm }, side) => [
    ...pairs.map((pair) => pair[side].distanceMm),
    pairs[0][side].distanceMm + lengthMm,
  ]);
  return { sampleDistancesMm, sizeDistancesMm };
}

/** A line without a corner or a notch has its first vertex as its only landmark. */
function listLandmarks({ vertices, isClosed, distancesMm }: MeasuredPolyline): Landmark[] {
  const bounds = computeBounds(vertices);
  const turnsDegrees = listTurnDegrees(vertices, isClosed);
  const indexes = [...vertices.keys()].filter(
    (index) => vertices[index].isShapeCorner || vertices[index].hasNotch,
  );
  return (indexes.length > 0 ? indexes : [0]).map((index) => ({
    distanceMm: distancesMm[index],
    relativePosition: {
      xMm: (vertices[index].xMm - bounds.minXMm) / Math.max(1, getWidthMm(bounds)),
      yMm: (vertices[index].yMm - bounds.minYMm) / Math.max(1, getHeightMm(bounds)),
    },
    turnDegrees: turnsDegrees[index],
    hasNotch: vertices[index].hasNotch === true,
    isShapeCorner: vertices[index].isShapeCorner === true,
  }));
}

/** One landmark of each of two closed lines that correspond, wherever the lines start. */
function findAnchors(first: readonly Landmark[], second: readonly Landmark[]): Landmark[] {
  const notchLists = [first, second].map((landmarks) =>
    landmarks.filter(({ hasNotch }) => hasNotch),
  );
  const hasSameNotches = notchLists[0].length > 0 && notchLists[0].length === notchLists[1].length;
  const [anchors, candidates] = hasSameNotches ? notchLists : [first, second];
  if (anchors.length !== candidates.length) {
    const anchor =
      findMinimumBy(anchors, ({ turnDegrees }) => Math.abs(turnDegrees - 90)) ?? anchors[0];
    return [
      anchor,
      findMinimumBy(candidates, (candidate) => computeCost(anchor, candidate)) ?? candidates[0],
    ];
  }

  const stride = Math.ceil(anchors.length / ROTATION_PROBE_COUNT);
  const probeIndexes = [...anchors.keys()].filter((index) => index % stride === 0);
  const rotation = findMinimumBy([...candidates.keys()], (offset) =>
    sumBy(probeIndexes, (index) =>
      computeDistanceMm(
        anchors[index].relativePosition,
        getCyclicItem(candidates, index + offset).relativePosition,
      ),
    ),
  );
  return [anchors[0], candidates[rotation ?? 0]];
}

function rotateLandmarks(
  landmarks: readonly Landmark[],
  start: Landmark,
  lengthMm: number,
): Landmark[] {
  const startIndex = landmarks.indexOf(start);
  const wrappedLandmarks = landmarks
    .slice(0, startIndex)
    .map((landmark) => ({ ...landmark, distanceMm: landmark.distanceMm + lengthMm }));
  return [...landmarks.slice(startIndex), ...wrappedLandmarks];
}

function computeCost(first: Landmark, second: Landmark): number {
  const cost =
    computeDistanceMm(first.relativePosition, second.relativePosition) +
    COST_PER_DEGREE * Math.abs(first.turnDegrees - second.turnDegrees);
  if (first.hasNotch === second.hasNotch) return cost;
  return first.isShapeCorner && second.isShapeCorner ? cost + NOTCH_MISMATCH_COST : Infinity;
}

/** The cost that pairing two landmarks saves over leaving both unmatched. */
function computeScore(first: Landmark, second: Landmark): number {
  const unmatchedCost =
    first.hasNotch && second.hasNotch ? UNMATCHED_NOTCH_COST : UNMATCHED_CORNER_COST;
  return 2 * unmatchedCost - computeCost(first, second);
}

/** The order-preserving pairs with the largest total score (Needleman-Wunsch). */
function pairLandmarks(first: readonly Landmark[], second: readonly Landmark[]): Landmark[][] {
  const canPairByIndex =
    first.length === second.length &&
    first.every((landmark, index) => computeCost(landmark, second[index]) < NOTCH_MISMATCH_COST);
  if (canPairByIndex) return first.map((landmark, index) => [landmark, second[index]]);

  const scores = Array.from(
    { length: first.length + 1 },
    () => new Float64Array(second.length + 1),
  );
  for (let row = first.length - 1; row >= 0; row -= 1) {
    for (let column = second.length - 1; column >= 0; column -= 1) {
      scores[row][column] = Math.max(
        scores[row + 1][column],
        scores[row][column + 1],
        scores[row + 1][column + 1] + computeScore(first[row], second[column]),
      );
    }
  }

  const pairs: Landmark[][] = [];
  let [row, column] = [0, 0];
  while (row < first.length && column < second.length) {
    if (scores[row][column] === scores[row + 1][column]) {
      row += 1;
    } else if (scores[row][column] === scores[row][column + 1]) {
      column += 1;
    } else {
      pairs.push([first[row], second[column]]);
      [row, column] = [row + 1, column + 1];
    }
  }
  return pairs;
}
