import type { Bounds, Position } from '@app-types/geometry';
import {
  computeBounds,
  computeExtentMm,
  doBoundsOverlap,
  expandBounds,
  isInsideBounds,
} from '@services/geometry/bounds';
import { computeSignedArea, isInsidePolygon } from '@services/geometry/polygons';
import { indexSegments, type ProjectPosition } from '@services/geometry/segmentIndex';
import { memoizeByIdentity } from '@utils/memoize';

import { sampleEvenly } from './measurePolyline';
import type { Polyline } from './types';

/** A position this near to a line is on it. */
export const ON_LINE_TOLERANCE_MM = 0.5;

const MIN_LINE_EXTENT_MM = 16;
const SAMPLE_COUNT = 24;
/** Most of a cut line is within a seam allowance of its sew line, and all of it within a hem. */
const MAX_SEAM_GAP_MM = 27;
export const MAX_HEM_GAP_MM = 80;
const MIN_SEW_AREA_RATIO = 0.25;
const MAX_DART_AREA_RATIO = 0.2;
const MIN_DART_LEG_RATIO = 0.7;

const getSamples = memoizeByIdentity((line: Polyline) => sampleEvenly(line, SAMPLE_COUNT));

const getProjector = memoizeByIdentity(({ vertices, isClosed }: Polyline): ProjectPosition =>
  indexSegments(vertices, isClosed),
);

export const getLineBounds = memoizeByIdentity((line: Polyline): Bounds =>
  computeBounds(line.vertices),
);

export const getArea = memoizeByIdentity((line: Polyline): number =>
  Math.abs(computeSignedArea(line.vertices)),
);

/** True for a line of the size of a notch, a symbol or a letter. */
export function isSmallMark({ vertices }: Polyline): boolean {
  return computeExtentMm(vertices) < MIN_LINE_EXTENT_MM;
}

export function listEnds({ vertices }: Polyline): Position[] {
  return [vertices[0], vertices[vertices.length - 1]];
}

export function computeGapMm(position: Position, line: Polyline): number {
  return getProjector(line)(position).distanceMm;
}

export function isOnLine(position: Position, line: Polyline): boolean {
  return isNearBounds(position, line) && computeGapMm(position, line) <= ON_LINE_TOLERANCE_MM;
}

function isNearBounds(position: Position, line: Polyline): boolean {
  return isInsideBounds(position, expandBounds(getLineBounds(line), ON_LINE_TOLERANCE_MM));
}

/** True inside `ring` and on it. */
export function containsPosition(ring: Polyline, position: Position): boolean {
  return (
    isNearBounds(position, ring) &&
    (isInsidePolygon(position, ring.vertices) || isOnLine(position, ring))
  );
}

export function containsLine(ring: Polyline, line: Polyline): boolean {
  return (
    containsPosition(ring, line.vertices[0]) &&
    getSamples(line).every((sample) => containsPosition(ring, sample))
  );
}

/** True when all of `line` runs along `other`. */
export function isAlongLine(line: Polyline, other: Polyline): boolean {
  return (
    isOnLine(line.vertices[0], other) && getSamples(line).every((sample) => isOnLine(sample, other))
  );
}

/** True for a ring outside `outline` that is mostly made of its edges, as a drawn-in dart is. */
export function isDartOf(ring: Polyline, outline: Polyline): boolean {
  if (getArea(ring) > MAX_DART_AREA_RATIO * getArea(outline)) return false;
  return (
    getSamples(ring).filter((sample) => isOnLine(sample, outline)).length >=
    MIN_DART_LEG_RATIO * SAMPLE_COUNT
  );
}

/**
 * True when `ring` lies mostly on much larger `outlines`, as a facing or a stitching line does. A
 * size of a nest also lies on the next size, which is only a little larger.
 */
export function isOverlay(ring: Polyline, outlines: readonly Polyline[]): boolean {
  const underlyingOutlines = outlines.filter(
    (outline) => getArea(outline) > getArea(ring) && containsMostOfLine(outline, ring),
  );
  return (
    underlyingOutlines.length > 0 &&
    underlyingOutlines.every((outline) => getArea(ring) < MIN_SEW_AREA_RATIO * getArea(outline))
  );
}

function containsMostOfLine(ring: Polyline, line: Polyline): boolean {
  return (
    doBoundsOverlap(getLineBounds(ring), getLineBounds(line)) &&
    getSamples(line).filter((sample) => containsPosition(ring, sample)).length > SAMPLE_COUNT / 2
  );
}

/** True when `inner` is closed and follows `outer` on the inside, at the distance of an allowance. */
export function isSewLineOf(inner: Polyline, outer: Polyline): boolean {
  if (!inner.isClosed || getArea(inner) < MIN_SEW_AREA_RATIO * getArea(outer)) return false;
  if (!containsLine(outer, inner)) return false;
  const gapsMm = getSamples(outer).map((sample) => computeGapMm(sample, inner));
  return (
    gapsMm.every((gapMm) => gapMm <= MAX_HEM_GAP_MM) &&
    gapsMm.filter((gapMm) => gapMm <= MAX_SEAM_GAP_MM).length >= SAMPLE_COUNT / 2
  );
}
