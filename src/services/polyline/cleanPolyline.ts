import { findSelfContact } from '@services/geometry/selfContact';
import { findSignificantIndexes } from '@services/geometry/simplify';
import { computeDistanceMm, computeTurnDegrees } from '@services/geometry/vectors';
import { getCyclicItem } from '@utils/arrays';

import { listTurnDegrees } from './measurePolyline';
import { areCoincident } from './samplePath';
import type { Polyline, Vertex } from './types';

export const MAX_BACKWARD_STEP_MM = 0.5;
const MIN_REVERSAL_DEGREES = 150;

const SHARP_TURN_DEGREES = 25;
/** A turn of this size is a corner when it is several times that of both neighbors. */
const ISOLATED_TURN = { degrees: 8, neighborRatio: 3 };
/** A turn of this size is a corner between two long segments. */
const SHALLOW_TURN = { degrees: 2, segmentMm: 40 };

/** `kept` with the attributes that either vertex has. */
export function mergeVertices(kept: Vertex, removed: Vertex): Vertex {
  return {
    ...kept,
    isCorner: kept.isCorner || removed.isCorner,
    isSample: kept.isSample && removed.isSample,
    ruleNumber: kept.ruleNumber ?? removed.ruleNumber,
  };
}

export function mergeRepeatedVertices(polyline: Polyline): Polyline {
  const vertices: Vertex[] = [];
  for (const vertex of polyline.vertices) {
    const lastIndex = vertices.length - 1;
    if (lastIndex >= 0 && areCoincident(vertices[lastIndex], vertex)) {
      vertices[lastIndex] = mergeVertices(vertices[lastIndex], vertex);
    } else {
      vertices.push(vertex);
    }
  }
  const last = vertices[vertices.length - 1];
  if (polyline.isClosed && vertices.length > 1 && areCoincident(vertices[0], last)) {
    vertices[0] = mergeVertices(vertices[0], last);
    vertices.pop();
  }
  return { ...polyline, vertices, isClosed: polyline.isClosed && vertices.length >= 3 };
}

/** Removes each vertex at which a closed polyline reverses for less than `MAX_BACKWARD_STEP_MM`. */
export function removeBackwardSteps(polyline: Polyline): Polyline {
  const vertices = [...polyline.vertices];

  function isReversal(index: number): boolean {
    const [previous, next] = [
      getCyclicItem(vertices, index - 1),
      getCyclicItem(vertices, index + 1),
    ];
    return (
      areCoincident(vertices[index], next) ||
      computeTurnDegrees(previous, vertices[index], next) >= MIN_REVERSAL_DEGREES
    );
  }

  let index = 0;
  while (index < vertices.length && vertices.length > 3) {
    const nextIndex = (index + 1) % vertices.length;
    const isShort = computeDistanceMm(vertices[index], vertices[nextIndex]) < MAX_BACKWARD_STEP_MM;
    const removedIndex = isShort ? [index, nextIndex].find(isReversal) : undefined;
    if (removedIndex === undefined) {
      index += 1;
      continue;
    }
    const keptIndex = removedIndex === index ? nextIndex : index;
    vertices[keptIndex] = mergeVertices(vertices[keptIndex], vertices[removedIndex]);
    vertices.splice(removedIndex, 1);
    index = Math.max(0, index - 2);
  }
  return { ...polyline, vertices: removeCornerLoops(vertices) };
}

/** A short step backward at a corner makes the two edges cross just before it. */
function removeCornerLoops(polygon: readonly Vertex[]): Vertex[] {
  const vertices = [...polygon];
  while (vertices.length > 3) {
    const [firstIndex, secondIndex] = findSelfContact(vertices)?.segmentIndexes ?? [0, 0];
    const gap = secondIndex - firstIndex;
    if (gap !== 2 && gap !== vertices.length - 2) break;
    const index = ((gap === 2 ? firstIndex : secondIndex) + 1) % vertices.length;
    const nextIndex = (index + 1) % vertices.length;
    if (computeDistanceMm(vertices[index], vertices[nextIndex]) >= MAX_BACKWARD_STEP_MM) break;
    vertices[index] = mergeVertices(vertices[index], vertices[nextIndex]);
    vertices.splice(nextIndex, 1);
  }
  return vertices;
}

/** Sets `isShapeCorner` on the ends of lines and curves, and on turns that are no part of a curve. */
export function markShapeCorners(polyline: Polyline): Polyline {
  const { vertices, isClosed } = polyline;
  const turnsDegrees = listTurnDegrees(vertices, isClosed);

  function isShapeCorner(vertex: Vertex, index: number): boolean {
    if (!isClosed && (index === 0 || index === vertices.length - 1)) return true;
    if (!vertex.isCorner) return false;
    const degrees = turnsDegrees[index];
    const neighbors = [getCyclicItem(vertices, index - 1), getCyclicItem(vertices, index + 1)];
    const neighborDegrees = Math.max(
      getCyclicItem(turnsDegrees, index - 1),
      getCyclicItem(turnsDegrees, index + 1),
    );
    return (
      degrees >= SHARP_TURN_DEGREES ||
      neighbors.some((neighbor) => !neighbor.isCorner) ||
      degrees >= Math.max(ISOLATED_TURN.degrees, ISOLATED_TURN.neighborRatio * neighborDegrees) ||
      (degrees >= SHALLOW_TURN.degrees &&
        neighbors.every(
          (neighbor) => computeDistanceMm(vertex, neighbor) >= SHALLOW_TURN.segmentMm,
        ))
    );
  }

  return {
    ...polyline,
    vertices: vertices.map((vertex, index) =>
      isShapeCorner(vertex, index)
        ? { ...vertex, isCorner: true, isShapeCorner: true, isSample: false }
        : vertex,
    ),
  };
}

/** Straight segments within `toleranceMm` of `polyline`, which keep every vertex that has a role. */
export function simplifyPolyline<Line extends Polyline>(polyline: Line, toleranceMm: number): Line {
  const { vertices } = polyline;
  const keptVertices = [vertices[0]];
  let startIndex = 0;
  for (let index = 1; index < vertices.length; index += 1) {
    const { isShapeCorner, hasNotch, ruleNumber } = vertices[index];
    const hasRole = isShapeCorner || hasNotch || ruleNumber !== undefined;
    if (!hasRole && index < vertices.length - 1) continue;
    const span = vertices.slice(startIndex, index + 1);
    for (const spanIndex of findSignificantIndexes(span, toleranceMm).slice(1)) {
      keptVertices.push(span[spanIndex]);
    }
    startIndex = index;
  }
  return { ...polyline, vertices: keptVertices.map((vertex) => ({ ...vertex, isCorner: true })) };
}
