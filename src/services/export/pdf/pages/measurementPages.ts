import type { LengthUnit } from '@app-types/settings';
import type {
  MeasurementSheet,
  MeasurementSheetRow,
  MeasurementSheetSection,
} from '@services/checks/measurementSheet';
import {
  formatLength,
  formatMeasuredDifference,
  formatMeasuredLength,
} from '@services/units/formatLength';
import { UNIT_NAMES } from '@services/units/units';
import { groupBy } from '@utils/arrays';
import { mapAsTask, type Task } from '@utils/task';
import { joinCaption } from '@utils/text';

import { drawDocumentPages, layOutDocumentHeader } from './documentPages';
import { formatChosenSizes, type PageContext } from './pageContext';
import { BLANK_CELL, layOutTable } from './table';
import type { Section } from '../graphics/blocks';
import type { Page } from '../graphics/graphics';

const DOCUMENT_NAME = 'Measurement sheet';
const MAX_SIZE_COLUMN_COUNT = 8;

/** Sizes that do not fit across one page continue in further tables. */
export function* drawMeasurementPages(sheet: MeasurementSheet, context: PageContext): Task<Page[]> {
  const { layout, options } = context;
  const groupCount = Math.ceil(sheet.sizes.length / MAX_SIZE_COLUMN_COUNT);
  const sizeIndexGroups = groupBy([...sheet.sizes.keys()], (sizeIndex) =>
    Math.floor((sizeIndex * groupCount) / sheet.sizes.length),
  );
  const tableSources = sheet.sections.flatMap((section) =>
    [...sizeIndexGroups.values()].map((sizeIndexes) => ({ section, sizeIndexes })),
  );
  const tables = yield* mapAsTask(tableSources, ({ section, sizeIndexes }) =>
    layOutSheetSection(section, sizeIndexes, context),
  );

  const subtitle = joinCaption(
    layout.selection.style.revisionLabel,
    formatChosenSizes(layout),
    `${UNIT_NAMES[options.unit]} at full size`,
  );
  const header = layOutDocumentHeader(DOCUMENT_NAME, subtitle, context);
  return drawDocumentPages(DOCUMENT_NAME, [header, ...tables], context);
}

function layOutSheetSection(
  section: MeasurementSheetSection,
  sizeIndexes: readonly number[],
  context: PageContext,
): Section {
  const { unit } = context.options;
  const { sizes } = context.layout.selection;
  const hasTolerance = section.rows.some((row) => row.toleranceMm !== null);
  const columns = [
    { heading: '', relativeWidth: 60 },
    { heading: hasTolerance ? 'Tol.' : '', relativeWidth: 15, isNumeric: true },
    ...sizeIndexes.map((index) => ({
      heading: sizes[index].name,
      relativeWidth: 17,
      isNumeric: true,
    })),
  ];
  const rows = section.rows.map((row) => [
    row.label,
    row.toleranceMm === null ? '' : `±${formatLength(row.toleranceMm, unit)}`,
    ...sizeIndexes.map((index) => formatValue(row, index, unit)),
  ]);
  return layOutTable({ title: `${section.title} (${unit})`, columns, rows }, context);
}

function formatValue(row: MeasurementSheetRow, sizeIndex: number, unit: LengthUnit): string {
  const valueMm = row.valuesMm[sizeIndex];
  if (valueMm === null) return BLANK_CELL;
  return row.isDifference
    ? formatMeasuredDifference(valueMm, unit)
    : formatMeasuredLength(valueMm, unit);
}
