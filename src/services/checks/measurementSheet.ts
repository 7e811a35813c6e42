import type { Measurement, SeamPair, Size, StyleTree } from '@app-types/style';
import { computePerimeterMm } from '@services/grading/perimeter';
import { CHART_COLUMN_LABELS, CHART_COLUMNS } from '@services/records/labels';

import { computeMeasurementValues } from './measurementValues';
import { isMeasuredOnCutLine } from './outlineRanges';
import { computeSeamLengths } from './seamLengths';

export interface MeasurementSheetRow {
  readonly label: string;
  /** Unrounded, by size index. Null where the size chart has no value. */
  readonly valuesMm: readonly (number | null)[];
  /** True for an ease or a seam difference, which is shown with its sign. */
  readonly isDifference: boolean;
  /** Null unless the row is a difference. */
  readonly toleranceMm: number | null;
}

export interface MeasurementSheetSection {
  readonly title: string;
  readonly rows: readonly MeasurementSheetRow[];
}

/** A table with one column per size. Every section has at least one row. */
export interface MeasurementSheet {
  readonly sizes: readonly Size[];
  readonly sections: readonly MeasurementSheetSection[];
}

export function buildMeasurementSheet(tree: StyleTree): MeasurementSheet {
  const { sizes, pieces, seamPairs, measurements } = tree;
  const bodyRows = CHART_COLUMNS.map((column) =>
    createLengthRow(
      CHART_COLUMN_LABELS[column],
      sizes.map((size) => size[column]),
    ),
  );
  const perimeterRows = pieces.map((piece) =>
    createLengthRow(
      piece.name,
      sizes.map((size) => computePerimeterMm(piece, size.step)),
    ),
  );
  const finishedRows = measurements.map((measurement) => createFinishedRow(tree, measurement));
  const easeRows = measurements.map((measurement) => createEaseRow(tree, measurement));
  const seamRows = seamPairs.flatMap((seamPair) => listSeamRows(tree, seamPair));
  const sections = [
    createSection('Finished measurements', finishedRows),
    createSection('Body measurements', bodyRows),
    createSection('Ease', easeRows),
    createSection('Seams', seamRows),
    createSection('Perimeters', perimeterRows),
  ];
  return { sizes, sections: sections.filter(({ rows }) => rows.length > 0) };
}

function createSection(title: string, rows: MeasurementSheetRow[]): MeasurementSheetSection {
  return { title, rows: rows.filter((row) => row.valuesMm.some((valueMm) => valueMm !== null)) };
}

function createLengthRow(label: string, valuesMm: (number | null)[]): MeasurementSheetRow {
  return { label, valuesMm, isDifference: false, toleranceMm: null };
}

function formatRecordLabel(tree: StyleTree, record: SeamPair | Measurement): string {
  return isMeasuredOnCutLine(tree, record) ? `${record.name} (on the cut line)` : record.name;
}

function createFinishedRow(tree: StyleTree, measurement: Measurement): MeasurementSheetRow {
  const valuesMm = computeMeasurementValues(tree, measurement).map((value) => value.finishedMm);
  return createLengthRow(formatRecordLabel(tree, measurement), valuesMm);
}

function createEaseRow(tree: StyleTree, measurement: Measurement): MeasurementSheetRow {
  return {
    label: formatRecordLabel(tree, measurement),
    valuesMm: computeMeasurementValues(tree, measurement).map((value) => value.easeMm),
    isDifference: true,
    toleranceMm: measurement.toleranceMm,
  };
}

function listSeamRows(tree: StyleTree, seamPair: SeamPair): MeasurementSheetRow[] {
  const { toleranceMm } = seamPair;
  const name = formatRecordLabel(tree, seamPair);
  const lengths = computeSeamLengths(tree, seamPair);
  const differencesMm = lengths.map(({ differenceMm }) => differenceMm);
  return [
    createLengthRow(
      `${name}: side A`,
      lengths.map(({ sideAMm }) => sideAMm),
    ),
    createLengthRow(
      `${name}: side B`,
      lengths.map(({ sideBMm }) => sideBMm),
    ),
    { label: `${name}: difference`, valuesMm: differencesMm, isDifference: true, toleranceMm },
  ];
}
