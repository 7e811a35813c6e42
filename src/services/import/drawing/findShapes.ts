import type { Bounds, LineSegment } from '@app-types/geometry';
import { computeExtentMm } from '@services/geometry/bounds';
import {
  containsLine,
  getArea,
  isAlongLine,
  isDartOf,
  isOnLine,
  isSewLineOf,
} from '@services/polyline/regions';
import { UserError } from '@services/validation/userError';
import { getCyclicItem } from '@utils/arrays';
import type { Task } from '@utils/task';
import { formatInteger } from '@utils/text';

import { isPageFrame } from './pageElements';
import type { Contour } from '../types';

/** A ring is a symbol or a letter when it is small both in itself and beside the largest ring. */
const MIN_PIECE_EXTENT = { lengthMm: 20, ratio: 0.1 };
/** A ring that is thinner on average, as a fraction of its extent, is a line drawn there and back. */
const MIN_THICKNESS_RATIO = 0.002;
/** Rings are compared in pairs. */
const MAX_RING_COUNT = 1000;
const SEW_LINE_TAG_PATTERN = /\b(seam|sew|sewing|stitch|stitching)[ -]?line/i;

/** The rings of a drawing that belong to one possible piece. */
export interface Shape {
  readonly outline: Contour;
  readonly sewLine: Contour | null;
  /** The side on which the cut line was drawn open, because it has no allowance. */
  readonly openSide?: LineSegment;
  readonly isFrame?: boolean;
}

/** The outermost rings of `contours` in file order, each paired with its sew line or cut line. */
export function* findShapes(contours: readonly Contour[], page: Bounds | null): Task<Shape[]> {
  const rings = listPieceSizedRings(contours);
  const frames: Shape[] = [];
  // Each list holds an outermost ring, and then the rings that follow it on the inside.
  const parallelRingLists: Contour[][] = [];

  for (const [index, ring] of rings.entries()) {
    const containers = parallelRingLists.filter(([outer]) => containsLine(outer, ring));
    if (containers.length > 0) {
      containers.find((list) => isSewLineOf(ring, getCyclicItem(list, -1)))?.push(ring);
    } else if (isPageFrame(ring, rings, page)) {
      frames.push({ outline: ring, sewLine: null, isFrame: true });
    } else if (!parallelRingLists.some(([outer]) => isDartOf(ring, outer))) {
      parallelRingLists.push([ring]);
    }
    yield index / rings.length;
  }

  const openContours = contours.filter(
    ({ isClosed, vertices }) => !isClosed && vertices.length > 3,
  );
  const shapes = parallelRingLists.flatMap((list): Shape[] => {
    if (list.length === 1) return [pairOpenLine(list[0], openContours)];
    if (list.length === 2) return [{ outline: list[0], sewLine: list[1] }];
    // Three or more parallel rings are the sizes of a nest.
    return list.map((outline) => ({ outline, sewLine: null }));
  });
  return [...shapes, ...frames].sort((first, second) => first.outline.index - second.outline.index);
}

/** Largest first, and without the copies that a drawing has for the fill and the stroke of a shape. */
function listPieceSizedRings(contours: readonly Contour[]): Contour[] {
  const rings = contours
    .filter(
      (ring) =>
        ring.isClosed && getArea(ring) > MIN_THICKNESS_RATIO * computeExtentMm(ring.vertices) ** 2,
    )
    .sort((first, second) => getArea(second) - getArea(first));
  if (rings.length === 0) return [];
  const minExtentMm = Math.min(
    MIN_PIECE_EXTENT.lengthMm,
    MIN_PIECE_EXTENT.ratio * computeExtentMm(rings[0].vertices),
  );

  const largeRings = rings.filter(({ vertices }) => computeExtentMm(vertices) >= minExtentMm);
  if (largeRings.length > MAX_RING_COUNT) {
    throw new UserError(
      `This drawing has over ${formatInteger(MAX_RING_COUNT)} closed shapes. Save a copy with only the pieces you need.`,
    );
  }

  const distinctRings: Contour[] = [];
  for (const ring of largeRings) {
    if (!distinctRings.some((other) => isAlongLine(ring, other) && isAlongLine(other, ring)))
      distinctRings.push(ring);
  }
  return distinctRings;
}

/** A piece on the fold may have an open cut line that ends on its sew line, or the reverse. */
function pairOpenLine(ring: Contour, openContours: readonly Contour[]): Shape {
  for (const contour of openContours) {
    const openSide = { start: getCyclicItem(contour.vertices, -1), end: contour.vertices[0] };
    if (!isOnLine(openSide.start, ring) || !isOnLine(openSide.end, ring)) continue;
    if (isAlongLine(contour, ring)) continue;
    const closedContour = { ...contour, isClosed: true };
    if (isSewLineOf(ring, closedContour))
      return { outline: closedContour, sewLine: ring, openSide };
    // Without its name, an open sew line cannot be told from the fold bracket of a narrow piece.
    if (SEW_LINE_TAG_PATTERN.test(contour.tags) && isSewLineOf(closedContour, ring)) {
      return { outline: ring, sewLine: closedContour };
    }
  }
  return { outline: ring, sewLine: null };
}
