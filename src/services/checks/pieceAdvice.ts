import type { Advice } from '@app-types/advice';
import type { LengthUnit } from '@app-types/settings';
import type { Piece, Size } from '@app-types/style';
import { type Dart, findPieceDarts } from '@services/grading/findDarts';
import { isStationary } from '@services/grading/movement';
import { BASE_STEP } from '@services/grading/steps';
import { listPiecePoints } from '@services/records/lookup';
import { formatMeasuredLengthWithUnit } from '@services/units/formatLength';
import { memoizeByIdentity } from '@utils/memoize';
import { joinCaption } from '@utils/text';

import { formatSizeNames } from './checkLabels';
import { computeRunLengthMm } from './outlineRanges';
import { exceedsTolerance } from './tolerance';

const DART_LEG_TOLERANCE_MM = 1;

export function listPieceAdvice(piece: Piece, sizes: readonly Size[], unit: LengthUnit): Advice[] {
  const advice = findPieceDarts(piece).flatMap((dart) => listDartAdvice(piece, dart, sizes, unit));
  if (hasOnlyZeroRules(piece)) {
    advice.push({
      code: 'stationaryPiece',
      title: piece.name,
      message: 'All of its rules are zero, so it is the same in every size.',
      target: { screen: 'rules', pieceId: piece.id },
    });
  }
  return advice;
}

/** A missing rule is not a zero rule; the audit reports it. */
const hasOnlyZeroRules = memoizeByIdentity((piece: Piece): boolean => {
  const points = listPiecePoints(piece);
  return points.length > 0 && points.every(({ rule }) => rule !== null && isStationary(rule));
});

function listDartAdvice(
  piece: Piece,
  dart: Dart,
  sizes: readonly Size[],
  unit: LengthUnit,
): Advice[] {
  const flaggedResults = sizes
    .map((size) => ({ size, differenceMm: computeLegDifferenceMm(piece, dart, size.step) }))
    .filter(({ differenceMm }) => exceedsTolerance(differenceMm, DART_LEG_TOLERANCE_MM));
  if (flaggedResults.length === 0) return [];

  const maxDifferenceMm = Math.max(...flaggedResults.map(({ differenceMm }) => differenceMm));
  // Legs that differ in the base size are drawn that way; otherwise the rules cause the difference.
  const isBaseFlagged = flaggedResults.some(({ size }) => size.step === BASE_STEP);
  return [
    {
      code: 'dartLegs',
      title: joinCaption(piece.name, piece.points[dart.tipIndex].name),
      message:
        `The dart legs differ in ${formatSizeNames(flaggedResults, sizes)}, ` +
        `by up to ${formatMeasuredLengthWithUnit(maxDifferenceMm, unit)}.`,
      target: { screen: isBaseFlagged ? 'pieceEditor' : 'rules', pieceId: piece.id },
    },
  ];
}

function computeLegDifferenceMm(piece: Piece, dart: Dart, step: number): number {
  return Math.abs(
    computeRunLengthMm(piece, step, dart.startIndex, dart.tipIndex) -
      computeRunLengthMm(piece, step, dart.tipIndex, dart.endIndex),
  );
}
