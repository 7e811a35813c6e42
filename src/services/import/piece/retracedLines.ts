import type { Position } from '@app-types/geometry';
import { computeSegmentDistanceMm } from '@services/geometry/lines';
import { computeDistanceMm, computeDotProduct, subtractVectors } from '@services/geometry/vectors';
import { MAX_BACKWARD_STEP_MM, mergeVertices } from '@services/polyline/cleanPolyline';
import { containsLine, isAlongLine, isOnLine, isSmallMark } from '@services/polyline/regions';
import { areCoincident, createCorner } from '@services/polyline/samplePath';
import type { Polyline, Vertex } from '@services/polyline/types';
import { getCyclicItem } from '@utils/arrays';

import type { SourcePiece } from '../types';

/** Covers the rounding of coordinates. The legs of any real dart are farther apart. */
const RETRACE_TOLERANCE_MM = 0.05;

/**
 * Removes each spur of the outline: a part that runs out and back over itself, as a path for a
 * cutter does. A short spur into the piece becomes a notch, and a long one a marking.
 */
export function convertRetracedLines(piece: SourcePiece): SourcePiece {
  const { outline, spurs } = extractSpurs(piece.outline);
  if (spurs.length === 0) return piece;

  const slits = spurs.filter((spur) => containsLine(outline, spur) && !isAlongLine(spur, outline));
  const notches = slits
    .filter(isSmallMark)
    .map(({ vertices }) => getCyclicItem(vertices, -1))
    .filter((position) => isOnLine(position, outline));
  const markings = slits
    .filter((slit) => !isSmallMark(slit))
    .map((slit) => ({ ...slit, kind: 'internalLine' as const }));
  return {
    ...piece,
    outline,
    notches: [...piece.notches, ...notches],
    markings: [...piece.markings, ...markings],
    warnings: [
      ...piece.warnings,
      slits.length > 0
        ? 'slits in the outline became notches, or internal lines if long.'
        : 'parts of the outline that run back over themselves were removed.',
    ],
  };
}

/** Each spur runs from its tip to its base. */
function extractSpurs(ring: Polyline): { outline: Polyline; spurs: Polyline[] } {
  const vertices = [...ring.vertices];
  const spurs: Vertex[][] = [];
  let index = 0;
  while (index < vertices.length && vertices.length > 4) {
    const tip = vertices[index];
    const previousIndex = (index + vertices.length - 1) % vertices.length;
    const previous = vertices[previousIndex];
    const next = vertices[(index + 1) % vertices.length];
    const base = findSpurBase(previous, tip, next);
    if (!base) {
      index += 1;
      continue;
    }

    const spur = spurs.findLast((candidate) => areCoincident(getCyclicItem(candidate, -1), tip));
    if (spur) spur.push(createCorner(base));
    else spurs.push([createCorner(tip), createCorner(base)]);

    if (areCoincident(previous, next)) {
      vertices[previousIndex] = mergeVertices(previous, next);
      vertices.splice(vertices.indexOf(next), 1);
    }
    vertices.splice(vertices.indexOf(tip), 1);
    // Either neighbor may now be a tip, and the one after the last vertex is the first.
    index = index < vertices.length ? Math.max(0, index - 1) : 0;
  }
  return {
    outline: { ...ring, vertices },
    spurs: spurs.map((spur) => ({ vertices: spur, isClosed: false })),
  };
}

/** The end of the shorter leg at `tip` if that leg lies on the longer one, and otherwise null. */
function findSpurBase(previous: Position, tip: Position, next: Position): Position | null {
  if (computeDotProduct(subtractVectors(previous, tip), subtractVectors(next, tip)) <= 0)
    return null;
  const isNextShorter = computeDistanceMm(tip, next) < computeDistanceMm(tip, previous);
  const [base, end] = isNextShorter ? [next, previous] : [previous, next];
  const isSpur =
    computeDistanceMm(tip, base) >= MAX_BACKWARD_STEP_MM &&
    computeSegmentDistanceMm(base, { start: tip, end }) <= RETRACE_TOLERANCE_MM;
  return isSpur ? base : null;
}
