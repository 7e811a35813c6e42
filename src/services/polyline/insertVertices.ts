import { indexSegments, type Projection } from '@services/geometry/segmentIndex';
import { computeDistanceMm } from '@services/geometry/vectors';
import { findMinimumBy, getCyclicItem, groupBy } from '@utils/arrays';

import type { Polyline, SourceNotch, Vertex } from './types';

const NOTCH_SNAP_MM = 0.1;
const MIN_VALIDATION_SPACING_MM = 1;
/** A validation vertex farther from a segment than this fraction of its length is on another line. */
const MAX_VALIDATION_OFFSET_RATIO = 0.3;

interface Insertion {
  readonly projection: Projection;
  readonly vertex: Vertex;
}

function applyInsertions(vertices: readonly Vertex[], insertions: readonly Insertion[]): Vertex[] {
  const insertionsBySegment = groupBy(
    [...insertions].sort((first, second) => first.projection.fraction - second.projection.fraction),
    ({ projection }) => projection.segmentIndex,
  );
  return vertices.flatMap((start, index) => {
    const segmentInsertions = insertionsBySegment.get(index);
    return segmentInsertions ? [start, ...segmentInsertions.map(({ vertex }) => vertex)] : start;
  });
}

/** Sets `hasNotch` at the nearest position to each notch, and adds a vertex where there is none. */
export function insertNotches(outline: Polyline, notches: readonly SourceNotch[]): Polyline {
  if (notches.length === 0) return outline;
  const vertices = [...outline.vertices];
  const projectPosition = indexSegments(vertices, true);
  const insertions: Insertion[] = [];

  for (const { ruleNumber, ...position } of notches) {
    const projection = projectPosition(position);
    const endIndexes = [projection.segmentIndex, (projection.segmentIndex + 1) % vertices.length];
    const vertexIndex = findMinimumBy(
      endIndexes,
      (index) => computeDistanceMm(vertices[index], projection),
      NOTCH_SNAP_MM,
    );
    if (vertexIndex !== undefined) {
      const vertex = vertices[vertexIndex];
      vertices[vertexIndex] = {
        ...vertex,
        hasNotch: true,
        ruleNumber: vertex.ruleNumber ?? ruleNumber,
      };
    } else if (
      insertions.every(({ vertex }) => computeDistanceMm(vertex, projection) >= NOTCH_SNAP_MM)
    ) {
      const vertex = {
        xMm: projection.xMm,
        yMm: projection.yMm,
        isCorner: endIndexes.every((index) => vertices[index].isCorner),
        isSample: endIndexes.some((index) => vertices[index].isSample),
        hasNotch: true,
        ruleNumber,
      };
      insertions.push({ projection, vertex });
    }
  }
  return { ...outline, vertices: applyInsertions(vertices, insertions) };
}

/** Adds the vertices of the validation curve to the curved segments, as samples. */
export function insertValidationSamples({
  vertices,
  isClosed,
  validationCurve,
}: Polyline): Polyline {
  if (!validationCurve) return { vertices, isClosed };
  const projectPosition = indexSegments(vertices, isClosed);
  const insertions = validationCurve.flatMap(({ xMm, yMm }): Insertion[] => {
    const vertex = { xMm, yMm, isCorner: false, isSample: true };
    const projection = projectPosition(vertex);
    const start = vertices[projection.segmentIndex];
    const end = getCyclicItem(vertices, projection.segmentIndex + 1);
    const lengthMm = computeDistanceMm(start, end);
    const isOnCurve =
      !(start.isCorner && end.isCorner) &&
      Math.min(projection.fraction, 1 - projection.fraction) * lengthMm >=
        MIN_VALIDATION_SPACING_MM &&
      projection.distanceMm <= MAX_VALIDATION_OFFSET_RATIO * lengthMm;
    return isOnCurve ? [{ projection, vertex }] : [];
  });
  return { vertices: applyInsertions(vertices, insertions), isClosed };
}
