import { getBoundsCenter } from '@services/geometry/bounds';
import { computeDistanceMm } from '@services/geometry/vectors';
import { findLongestSegment, listTurnDegrees } from '@services/polyline/measurePolyline';
import {
  containsLine,
  getLineBounds,
  isAlongLine,
  isSmallMark,
  listEnds,
} from '@services/polyline/regions';
import { createCorner } from '@services/polyline/samplePath';
import type { Polyline } from '@services/polyline/types';
import { findMinimumBy, groupBy } from '@utils/arrays';

import { listNotchTicks, locateNotchMarks } from './notchMarks';
import { isTestSquare } from './pageElements';
import type { Contour, PieceGeometry, SourceMarking } from '../types';

const TAG_PATTERNS = {
  notch: /notch/gi,
  drillHole: /drill/gi,
  fold: /fold|mirror/gi,
  grainline: /grain/gi,
  logo: /logo/gi,
};
const MIN_ARROW_VERTEX_COUNT = 5;
const MAX_ARROWHEAD_MM = 16;
const MIN_ARROWHEAD_TURN_DEGREES = 130;

type Tag = keyof typeof TAG_PATTERNS;
type Role = 'notch' | 'fold' | 'grainline' | 'drillHole' | 'internalLine' | 'duplicate' | 'unused';

export interface Details extends Omit<PieceGeometry, 'outline'> {
  readonly usedContours: readonly Contour[];
}

/** Reads the notches, grainline and markings of a piece from the `contours` near its outline. */
export function readDetails(
  outline: Contour,
  sewLine: Polyline | null,
  contours: readonly Contour[],
): Details {
  const edges = sewLine ? [outline, sewLine] : [outline];

  const notchTicks = new Set(listNotchTicks(contours, outline));

  /** A word that the outline has too comes from the piece's name, as in "Notched collar". */
  function hasTag(contour: Contour, tag: Tag): boolean {
    return countTag(contour, tag) > countTag(outline, tag);
  }

  function getRole(contour: Contour): Role {
    const isSmall = isSmallMark(contour);
    if (isSmall && hasTag(contour, 'notch')) return 'notch';
    if (isSmall && hasTag(contour, 'drillHole')) return 'drillHole';
    if (isSmall && contour.isClosed) return 'unused';
    if (hasTag(contour, 'fold') && isChordOnEdge(contour, edges)) return 'fold';
    if (edges.some((edge) => isAlongLine(contour, edge))) return 'duplicate';
    if (isSmall) return notchTicks.has(contour) ? 'notch' : 'unused';
    const isArtwork = contour.isFillOnly || hasTag(contour, 'logo') || isTestSquare(contour, []);
    if (isArtwork || !containsLine(outline, contour)) return 'unused';
    return hasTag(contour, 'grainline') || isArrow(contour) ? 'grainline' : 'internalLine';
  }

  const contoursByRole = groupBy(contours, getRole);
  contoursByRole.delete('unused');
  const internalLines = contoursByRole.get('internalLine') ?? [];
  const foldMarks = contoursByRole.get('fold') ?? [];
  const grainlines =
    contoursByRole.get('grainline') ?? foldMarks.filter((mark) => hasTag(mark, 'grainline'));
  return {
    markings: [
      ...(sewLine ? [createMarking('sewLine', sewLine)] : []),
      ...internalLines.map((line) => createMarking('internalLine', line)),
      ...(contoursByRole.get('drillHole') ?? []).map(createDrillHole),
    ],
    notches: locateNotchMarks(contoursByRole.get('notch') ?? [], outline),
    foldLines: [...listFoldParts(outline), ...foldMarks].flatMap(
      (mark) => findLongestSegment([createChord(mark)]) ?? [],
    ),
    grainline: findLongestSegment(grainlines),
    usedContours: [...contoursByRole.values()].flat(),
  };
}

function countTag({ tags }: Contour, tag: Tag): number {
  return tags.match(TAG_PATTERNS[tag])?.length ?? 0;
}

/** The straight lines named as a fold among those from which `outline` was joined. */
function listFoldParts(outline: Contour): Contour[] {
  const { parts = [] } = outline;
  const plainPart = findMinimumBy(parts, (part) => countTag(part, 'fold')) ?? outline;
  return parts.filter(
    (part) =>
      countTag(part, 'fold') > countTag(plainPart, 'fold') && isChordOnEdge(part, [outline]),
  );
}

function createMarking(
  kind: SourceMarking['kind'],
  { vertices, isClosed }: Polyline,
): SourceMarking {
  return { kind, vertices, isClosed };
}

export function createDrillHole(symbol: Polyline): SourceMarking {
  const center = createCorner(getBoundsCenter(getLineBounds(symbol)));
  return { kind: 'drillHole', vertices: [center], isClosed: false };
}

function createChord(line: Polyline): Polyline {
  return { vertices: listEnds(line).map(createCorner), isClosed: false };
}

/** True for a straight line along one of `edges`, and for a bracket that ends on one. */
function isChordOnEdge(contour: Contour, edges: readonly Polyline[]): boolean {
  return !contour.isClosed && edges.some((edge) => isAlongLine(createChord(contour), edge));
}

/** True for one open stroke that draws a straight shaft with a head at its end. */
function isArrow(contour: Contour): boolean {
  const { vertices, isClosed } = contour;
  const shaft = findLongestSegment([contour]);
  if (!shaft || isClosed || vertices.length < MIN_ARROW_VERTEX_COUNT) return false;
  return (
    listTurnDegrees(vertices, false).some((degrees) => degrees >= MIN_ARROWHEAD_TURN_DEGREES) &&
    vertices.every((vertex) =>
      [shaft.start, shaft.end].some((end) => computeDistanceMm(vertex, end) < MAX_ARROWHEAD_MM),
    )
  );
}
