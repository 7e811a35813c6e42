import type { Position } from '@app-types/geometry';
import type { Marking, Piece, Point } from '@app-types/style';
import { computeBounds, getTopLeft } from '@services/geometry/bounds';
import { subtractVectors } from '@services/geometry/vectors';
import { assertPlausibleExtent } from '@services/polyline/samplePath';
import type { GradedPolyline, Polyline } from '@services/polyline/types';
import { createPiece } from '@services/records/factories';
import { MARKING_KIND_LABELS } from '@services/records/labels';
import { LIMIT_MESSAGES, MAX_COUNT, MAX_TEXT_LENGTH } from '@services/validation/limits';
import { formatLetterName } from '@services/validation/names';
import { UserError } from '@services/validation/userError';
import { sumBy } from '@utils/arrays';
import { formatCount, truncateText } from '@utils/text';

import { buildPoints, type PointContext, roundPosition } from './buildPoints';
import { fitPiece, listLines, normalizePiece } from './normalizePiece';
import type { SourcePiece } from '../types';

/** The tolerance of a line whose file gives the position of every vertex in every size. */
export const EXACT_GRADE_TOLERANCE_MM = 0.07;

export interface BuiltPiece {
  /** `isAllowanceIncluded` is true when the file gives a sew line. */
  readonly piece: Piece;
  /** The file position that became (0, 0). */
  readonly origin: Position;
  readonly warnings: readonly string[];
}

function createUngradedLine(line: Polyline): GradedPolyline {
  return { ...line, positionsBySize: [line.vertices], toleranceMm: EXACT_GRADE_TOLERANCE_MM };
}

export function buildUngradedPiece(source: SourcePiece): BuiltPiece {
  const piece = fitPiece(normalizePiece(source));
  return buildPiece(piece, listLines(piece).map(createUngradedLine), 0);
}

/** `lines` holds the outline and then the markings of `source`. The base size starts at (0, 0). */
export function buildPiece(
  source: SourcePiece,
  lines: readonly GradedPolyline[],
  baseIndex: number,
): BuiltPiece {
  const [outline, ...markingLines] = lines;
  const { id, name, cutQuantity, mirrored, grainline } = source;
  const bounds = computeBounds(outline.positionsBySize[baseIndex]);
  const origin = getTopLeft(bounds);
  for (const positions of lines.flatMap((line) => line.positionsBySize)) {
    assertPlausibleExtent([origin, ...positions]);
  }
  if (grainline) assertPlausibleExtent([origin, grainline.start, grainline.end]);

  const context = { pieceId: id, origin, baseIndex, createPointName: formatLetterName };
  const { points, errorMm } = buildPoints(outline, context);
  assertOutlineFits(name, 'pointsPerPiece', points.length);
  assertOutlineFits(name, 'curvePointsPerPiece', countEdgeCurvePoints(points));
  const markings = buildMarkings(source, markingLines, context, countEdgeCurvePoints(points));

  const warnings = [...source.warnings];
  if (errorMm > outline.toleranceMm) {
    warnings.push(
      `the grading needs more than ${MAX_COUNT.pointsPerPiece} points, so some sizes differ from the file by up to ${errorMm.toFixed(2)} mm.`,
    );
  }
  if (markings.length < markingLines.length) {
    const omitted = formatCount(markingLines.length - markings.length, 'marking');
    warnings.push(`${omitted} did not fit within the limit on points in a piece.`);
  }

  const piece = createPiece({
    id,
    name,
    cutQuantity,
    mirrored,
    notes: truncateText(source.notes, MAX_TEXT_LENGTH.notes),
    isAllowanceIncluded: source.markings.some(({ kind }) => kind === 'sewLine'),
    grainline: grainline && {
      start: roundPosition(subtractVectors(grainline.start, origin)),
      end: roundPosition(subtractVectors(grainline.end, origin)),
    },
    points,
    markings,
  });
  return { piece, origin, warnings };
}

function countEdgeCurvePoints(points: readonly Point[]): number {
  return sumBy(points, (point) => point.edgeToNext.curvePoints.length);
}

function assertOutlineFits(name: string, limit: keyof typeof MAX_COUNT, count: number): void {
  if (count <= MAX_COUNT[limit]) return;
  throw new UserError(
    `The outline of ${name || 'a piece'} is too detailed. ${LIMIT_MESSAGES[limit]}`,
  );
}

/** Leaves out each marking that would exceed a limit of the piece. */
function buildMarkings(
  source: SourcePiece,
  lines: readonly GradedPolyline[],
  context: PointContext,
  outlineCurvePointCount: number,
): Marking[] {
  const markings: Marking[] = [];
  let pointCount = 0;
  let curvePointCount = outlineCurvePointCount;

  lines.forEach((line, index) => {
    const { points } = buildPoints(line, {
      ...context,
      createPointName: (pointIndex) => `M${pointCount + pointIndex + 1}`,
    });
    if (pointCount + points.length > MAX_COUNT.markingPointsPerPiece) return;
    if (curvePointCount + countEdgeCurvePoints(points) > MAX_COUNT.curvePointsPerPiece) return;
    pointCount += points.length;
    curvePointCount += countEdgeCurvePoints(points);

    const { kind } = source.markings[index];
    const number = markings.filter((marking) => marking.kind === kind).length + 1;
    const name = `${MARKING_KIND_LABELS[kind]} ${number}`;
    markings.push({
      id: `${source.id}-marking-${index}`,
      name,
      kind,
      isClosed: line.isClosed,
      points,
    });
  });
  return markings;
}
