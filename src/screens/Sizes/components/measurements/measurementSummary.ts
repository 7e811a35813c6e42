import type { LengthUnit } from '@app-types/settings';
import type { Measurement, MeasurementSpan, StyleTree } from '@app-types/style';
import { formatSizeNames } from '@services/checks/checkLabels';
import {
  computeMeasurementValues,
  type MeasurementValue,
} from '@services/checks/measurementValues';
import { getRangePiece, isMeasuredOnCutLine } from '@services/checks/outlineRanges';
import { drawSpan } from '@services/checks/spans';
import { BASE_STEP } from '@services/grading/steps';
import { CHART_COLUMN_LABELS } from '@services/records/labels';
import {
  formatLength,
  formatMeasuredDifference,
  formatMeasuredLength,
  formatMeasuredLengthWithUnit,
} from '@services/units/formatLength';
import { UNIT_NAMES } from '@services/units/units';
import { formatCount, joinCaption } from '@utils/text';

import {
  type CheckSummary,
  createStatusBadge,
  type Highlight,
  type ResultTable,
} from '../checks/checkSummary';

const BLANK_FIGURE = '–';
const FINISHED_COLUMNS: ResultTable['columns'] = [{ label: 'Finished', isOnCard: true }];
const EASE_COLUMNS: ResultTable['columns'] = [
  ...FINISHED_COLUMNS,
  { label: 'Body' },
  { label: 'Ease', isOnCard: true },
];

export function summarizeMeasurement(
  tree: StyleTree,
  measurement: Measurement,
  unit: LengthUnit,
): CheckSummary {
  const values = computeMeasurementValues(tree, measurement);
  return {
    id: measurement.id,
    name: measurement.name,
    caption: formatCaption(measurement, values, unit),
    isOnCutLine: isMeasuredOnCutLine(tree, measurement),
    highlights: measurement.spans.map((span) => createSpanHighlight(tree, span)),
    table: buildMeasurementTable(values, unit),
    ...describeEaseStatus(tree, measurement, values),
  };
}

export function createSpanHighlight(tree: StyleTree, span: MeasurementSpan): Highlight {
  const piece = getRangePiece(tree, span);
  return { piece, color: 'violet', ...drawSpan(piece, span) };
}

/** Has the body and ease columns only when some size has a chart value. */
export function buildMeasurementTable(
  values: readonly MeasurementValue[],
  unit: LengthUnit,
): ResultTable {
  const columns = values.some(({ bodyMm }) => bodyMm !== null) ? EASE_COLUMNS : FINISHED_COLUMNS;
  const results = values.map(({ size, finishedMm, bodyMm, easeMm, isFlagged }) => {
    const figures = [
      formatMeasuredLength(finishedMm, unit),
      bodyMm === null ? BLANK_FIGURE : formatLength(bodyMm, unit),
      easeMm === null ? BLANK_FIGURE : formatMeasuredDifference(easeMm, unit),
    ];
    return { size, isFlagged, figures: figures.slice(0, columns.length) };
  });
  return { columns, results, unit };
}

/** "Bust ease 80.0 mm ± 5" for the base size, or "2 spans × 2 · Millimeters" without an ease. */
function formatCaption(
  { spans, multiplier, chartColumn, toleranceMm }: Measurement,
  values: readonly MeasurementValue[],
  unit: LengthUnit,
): string {
  const baseEaseMm = values.find(({ size }) => size.step === BASE_STEP)?.easeMm ?? null;
  if (!chartColumn || baseEaseMm === null) {
    const spanCount = formatCount(spans.length, 'span');
    return joinCaption(
      multiplier === 1 ? spanCount : `${spanCount} × ${multiplier}`,
      UNIT_NAMES[unit],
    );
  }
  const ease = formatMeasuredLengthWithUnit(baseEaseMm, unit);
  return `${CHART_COLUMN_LABELS[chartColumn]} ease ${ease} ± ${formatLength(toleranceMm, unit)}`;
}

function describeEaseStatus(
  { sizes }: StyleTree,
  { chartColumn }: Measurement,
  values: readonly MeasurementValue[],
): Pick<CheckSummary, 'badge' | 'warning'> {
  if (!chartColumn || values.length === 0) return { badge: null, warning: null };

  const flaggedValues = values.filter(({ isFlagged }) => isFlagged);
  const badge = createStatusBadge(flaggedValues.length, 'Steady');
  if (flaggedValues.length > 0) {
    return { badge, warning: `The ease drifts in ${formatSizeNames(flaggedValues, sizes)}.` };
  }

  const uncheckedValues = values.filter(({ driftMm }) => driftMm === null);
  if (uncheckedValues.length === 0) return { badge, warning: null };
  const columnName = CHART_COLUMN_LABELS[chartColumn].toLowerCase();
  const sizeNames =
    uncheckedValues.length === values.length
      ? 'the base size'
      : formatSizeNames(uncheckedValues, sizes);
  return {
    badge: null,
    warning: `To check the ease, enter the ${columnName} of ${sizeNames} in the size chart.`,
  };
}
