import type { Advice } from '@app-types/advice';
import type { LengthUnit } from '@app-types/settings';
import type { Measurement, SeamPair, StyleTree } from '@app-types/style';
import { BASE_STEP } from '@services/grading/steps';
import { formatLengthWithUnit, formatMeasuredDifference } from '@services/units/formatLength';
import { findMinimumBy } from '@utils/arrays';
import { mapAsTask, mapSubtasks, type Task } from '@utils/task';

import { listChartAdvice } from './chartAdvice';
import { formatSeamEase, formatSizeNames } from './checkLabels';
import { computeMeasurementValues, type MeasurementValue } from './measurementValues';
import { listPieceAdvice } from './pieceAdvice';
import { computeSeamLengths } from './seamLengths';

/** Ordered by seams, measurements, pieces and size chart. Messages give lengths in `unit`. */
export function* listAdvice(tree: StyleTree, unit: LengthUnit): Task<Advice[]> {
  const tasks = [
    mapAsTask(tree.seamPairs, (seamPair) => listSeamAdvice(tree, seamPair, unit)),
    mapAsTask(tree.measurements, (measurement) => listEaseAdvice(tree, measurement, unit)),
    mapAsTask(tree.pieces, (piece) => listPieceAdvice(piece, tree.sizes, unit)),
  ];
  const adviceLists = yield* mapSubtasks(tasks, (task) => task);
  return [...adviceLists.flat(2), ...listChartAdvice(tree, unit)];
}

function listSeamAdvice(tree: StyleTree, seamPair: SeamPair, unit: LengthUnit): Advice[] {
  const flaggedLengths = computeSeamLengths(tree, seamPair).filter(({ isFlagged }) => isFlagged);
  const worstLengths = findMinimumBy(
    flaggedLengths,
    ({ differenceMm }) => -Math.abs(differenceMm - seamPair.easeMm),
  );
  if (!worstLengths) return [];

  const message =
    `Out of tolerance in ${formatSizeNames(flaggedLengths, tree.sizes)}. ` +
    `The ease is ${formatMeasuredDifference(worstLengths.differenceMm, unit)} ${unit} ` +
    `in ${worstLengths.size.name}, and should be ${formatSeamEase(seamPair, unit)}.`;
  return [{ code: 'seamDifference', title: seamPair.name, message, target: { screen: 'seams' } }];
}

function listEaseAdvice(tree: StyleTree, measurement: Measurement, unit: LengthUnit): Advice[] {
  const values = computeMeasurementValues(tree, measurement);
  const flaggedValues = values.filter(({ isFlagged }) => isFlagged);
  const worstValue = findMinimumBy(flaggedValues, ({ driftMm }) => -Math.abs(driftMm ?? 0));
  const baseValue = values.find(({ size }) => size.step === BASE_STEP);
  if (!worstValue || !baseValue) return [];

  function formatEase({ easeMm, size }: MeasurementValue): string {
    return `${formatMeasuredDifference(easeMm ?? 0, unit)} ${unit} in ${size.name}`;
  }
  const { name, toleranceMm } = measurement;
  const message =
    `The ease drifts by more than ${formatLengthWithUnit(toleranceMm, unit)} ` +
    `in ${formatSizeNames(flaggedValues, tree.sizes)}. ` +
    `It is ${formatEase(baseValue)} and ${formatEase(worstValue)}.`;
  return [{ code: 'easeDrift', title: name, message, target: { screen: 'measurements' } }];
}
