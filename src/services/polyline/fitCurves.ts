import type { Path, Position } from '@app-types/geometry';
import { flattenPath } from '@services/geometry/paths';
import { computeMaxDistanceMm } from '@services/geometry/segmentIndex';
import { computeDistanceMm } from '@services/geometry/vectors';
import { gradePiece } from '@services/grading/gradePiece';
import { BASE_STEP } from '@services/grading/steps';
import { createPiece, createPoint } from '@services/records/factories';
import { getCyclicItem, listCyclicIndexes } from '@utils/arrays';

import { SAMPLING_TOLERANCE_MM } from './samplePath';
import type { Polyline, Vertex } from './types';

/** With the sampling errors of both curves, this stays below 0.25 mm. */
const FIT_TOLERANCE_MM = 0.15;
/** Between a file's own curve points, a chord this many times its neighbor is a straight run. */
const STRAIGHT_RUN_RATIO = 4;
const MAX_PASS_COUNT = 40;

/**
 * Keeps only the samples that the app's spline needs in order to follow `polyline`. Where the spline
 * overshoots a segment that has no sample to add, the segment becomes straight.
 */
export function fitCurves(polyline: Polyline): Polyline {
  const { isClosed } = polyline;
  if (polyline.vertices.every((vertex) => vertex.isCorner)) return polyline;

  const vertices = [...polyline.vertices];
  const hasCurvePoints = vertices.some((vertex) => !vertex.isCorner && !vertex.isSample);
  const isKnot = vertices.map((vertex) => !vertex.isSample || vertex.hasNotch === true);
  if (isClosed && isKnot.filter(Boolean).length < 3) {
    for (const quarter of [0, 1, 2, 3]) isKnot[Math.floor((quarter * vertices.length) / 4)] = true;
  }

  /** Returns false when the spline already fits. */
  function refineKnots(): boolean {
    const knotIndexes = [...vertices.keys()].filter((index) => isKnot[index]);
    const knots = knotIndexes.map((index) => vertices[index]);
    const { nodes } = interpolateKnots(knots, isClosed);
    let isChanged = false;
    nodes.slice(0, isClosed ? undefined : -1).forEach((node, knotIndex) => {
      const endIndex = getCyclicItem(knotIndexes, knotIndex + 1);
      const spanIndexes = [
        ...listCyclicIndexes(knotIndexes[knotIndex], endIndex, vertices.length),
        endIndex,
      ];
      if (spanIndexes.length === 2 && !node.controlsToNext) return;
      const segment = { nodes: [node, vertices[endIndex]], isClosed: false };
      const span = spanIndexes.map((index) => vertices[index]);
      if (isWithinTolerance(segment, span)) return;

      if (spanIndexes.length > 2) {
        isKnot[spanIndexes[Math.floor(spanIndexes.length / 2)]] = true;
        isChanged = true;
      } else if (!hasCurvePoints || isStraightRun(knots, knotIndex)) {
        for (const index of spanIndexes) vertices[index] = { ...vertices[index], isCorner: true };
        isChanged = true;
      }
    });
    return isChanged;
  }

  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount += 1) {
    if (!refineKnots()) return { vertices: vertices.filter((_, index) => isKnot[index]), isClosed };
  }
  return { vertices: vertices.map((vertex) => ({ ...vertex, isCorner: true })), isClosed };
}

/** The path that the app draws through `knots`. */
function interpolateKnots(knots: readonly Vertex[], isClosed: boolean): Path {
  const points = knots.map(({ xMm, yMm, isCorner }) =>
    createPoint({ id: '', name: '', xMm, yMm, kind: isCorner ? 'corner' : 'smooth' }),
  );
  const marking = { id: '', name: '', kind: 'internalLine', isClosed, points } as const;
  return gradePiece(createPiece({ id: '', name: '', markings: [marking] }), BASE_STEP).markings[0];
}

function isWithinTolerance(segment: Path, span: readonly Position[]): boolean {
  const { vertices } = flattenPath(segment, SAMPLING_TOLERANCE_MM);
  return (
    computeMaxDistanceMm(vertices, span, false) <= FIT_TOLERANCE_MM &&
    (span.length === 2 || computeMaxDistanceMm(span, vertices, false) <= FIT_TOLERANCE_MM)
  );
}

function isStraightRun(knots: readonly Vertex[], startIndex: number): boolean {
  const [previous, start, end, next] = [-1, 0, 1, 2].map((offset) =>
    getCyclicItem(knots, startIndex + offset),
  );
  const shortChordMm = computeDistanceMm(start, end) / STRAIGHT_RUN_RATIO;
  return (
    (!start.isCorner && computeDistanceMm(previous, start) < shortChordMm) ||
    (!end.isCorner && computeDistanceMm(end, next) < shortChordMm)
  );
}
