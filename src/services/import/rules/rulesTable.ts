import type { CsvRow, CsvTable, RuleRecord, RulesTable, TableCell } from '@app-types/csvImport';
import type { Increment, Movement } from '@app-types/style';
import { formatBreakHeading } from '@services/fileFormats/csv';
import {
  INPUT_RANGE,
  isWithinRange,
  MAX_STORED_LENGTH_MM,
  MAX_TEXT_LENGTH,
  type NumberRange,
} from '@services/validation/limits';
import { getNameKey } from '@services/validation/names';
import { UserError } from '@services/validation/userError';
import { groupBy } from '@utils/arrays';
import { mapAsTask, type Task } from '@utils/task';
import { describeItems } from '@utils/text';

import { parseRulesHeader, type RulesHeader } from './rulesHeader';
import {
  assertRowsAligned,
  createCellError,
  getCell,
  readCellName,
  readCellText,
} from '../csv/cells';
import { listNumberReadings, requireSingleReading } from '../csv/csvNumbers';

interface RowContext {
  readonly table: CsvTable;
  readonly header: RulesHeader;
  readonly row: CsvRow;
}

const UNIT_CELL_PATTERN = /^[([]?(mm|-)[)\]]?$/i;
const UNIT_SUFFIX_PATTERN = /\s?mm$/i;
const TOTAL_PATTERN = /^(grand |sub)?(total|sum)/i;

/** Reads every row under `headerRow`. A row that is not a valid point rejects the whole file. */
export function* parseRulesTable(table: CsvTable, headerRow: CsvRow): Task<RulesTable> {
  const { fileName } = table;
  const header = parseRulesHeader(fileName, headerRow);
  const bodyRows = table.rows.slice(table.rows.indexOf(headerRow) + 1);
  const rowsByKind = groupBy(bodyRows, (row) => classifyRow({ table, header, row }, headerRow));
  const rows = rowsByKind.get('point') ?? [];
  const noteRowNumbers = rowsByKind.get('note')?.map(([{ rowIndex }]) => String(rowIndex + 1));
  if (rows.length === 0) throw new UserError(`${fileName} has headings but no points.`);

  assertRowsAligned(table, headerRow, rows);
  const records = yield* mapAsTask(rows, (row) => readRecord({ table, header, row }));
  assertUniqueInPiece(records, 'point name', (record) => getNameKey(record.pointName));
  assertUniqueInPiece(records, 'order', (record) => record.order);

  const warnings = [
    ...table.warnings,
    ...describeItems('Rows not read as points', noteRowNumbers ?? []),
    ...describeItems('Columns left out', header.unknownHeadings),
    ...describeItems(
      `Check the rules that move more than ${INPUT_RANGE.incrementMm.max} mm per step`,
      records.filter(hasLargeIncrement).map(formatRecordName),
    ),
  ];
  return { fileName, records, warnings };
}

/** "Front B". */
export function formatRecordName({ pieceName, pointName }: RuleRecord): string {
  return `${pieceName} ${pointName}`;
}

/** A heading is a repeated header or a row of units. A note is a total or a single cell of text. */
function classifyRow(context: RowContext, headerRow: CsvRow): 'heading' | 'note' | 'point' {
  const cells = context.row.filter(({ text }) => text !== '');
  const isHeading = cells.every(
    ({ text, columnIndex }) =>
      text === headerRow[columnIndex]?.text || UNIT_CELL_PATTERN.test(text),
  );
  if (isHeading) return 'heading';
  const isNote = cells.length === 1 || TOTAL_PATTERN.test(cells[0].text);
  return isNote && findCell(context, 'point').text === '' ? 'note' : 'point';
}

function readRecord(context: RowContext): RuleRecord {
  const { columnIndexes } = context.header;
  const { rowIndex } = context.row[0];
  const { name: maxNameLength, rationale: maxRationaleLength } = MAX_TEXT_LENGTH;
  return {
    rowIndex,
    pieceName: readCellName(findCell(context, 'piece'), 'piece', maxNameLength),
    pointName: readCellName(findCell(context, 'point'), 'point', maxNameLength),
    order: columnIndexes.has('order')
      ? readNumber(context, 'order', INPUT_RANGE.coordinateMm)
      : rowIndex,
    xMm: readNumber(context, 'x_mm', INPUT_RANGE.coordinateMm),
    yMm: readNumber(context, 'y_mm', INPUT_RANGE.coordinateMm),
    movement: readMovement(context),
    ruleName: readCellText(findCell(context, 'rule_name'), 'rule_name', maxNameLength),
    rationale: columnIndexes.has('rationale')
      ? readCellText(findCell(context, 'rationale'), 'rationale', maxRationaleLength)
      : null,
  };
}

/** A blank beside a number is an error, never 0. */
function readMovement(context: RowContext): Movement | null {
  function isBlank(headings: readonly string[]): boolean {
    return headings.every((heading) => findCell(context, heading).text === '');
  }
  function readIncrement([dxHeading, dyHeading]: readonly string[]): Increment {
    return {
      dxPerStepMm: readNumber(context, dxHeading, INPUT_RANGE.incrementMm),
      dyPerStepMm: readNumber(context, dyHeading, INPUT_RANGE.incrementMm),
    };
  }

  const breaks = context.header.breakSteps.flatMap((fromStep) => {
    const headings = [formatBreakHeading('dx', fromStep), formatBreakHeading('dy', fromStep)];
    return isBlank(headings) ? [] : [{ fromStep, ...readIncrement(headings) }];
  });
  const headings = ['dx_per_step_mm', 'dy_per_step_mm'];
  return isBlank(headings) && breaks.length === 0 ? null : { ...readIncrement(headings), breaks };
}

function readNumber(context: RowContext, heading: string, typicalRange: NumberRange): number {
  const cell = findCell(context, heading);
  const readings = listNumberReadings(
    cell.text.replace(UNIT_SUFFIX_PATTERN, ''),
    context.table,
    typicalRange,
  );
  const value = requireSingleReading(readings, cell, heading);
  if (Math.abs(value) > MAX_STORED_LENGTH_MM)
    throw createCellError(cell, heading, 'That is too large');
  return value;
}

/** An optional column that the file does not have gives an empty cell. */
function findCell({ header, row }: RowContext, heading: string): TableCell {
  return getCell(row, header.columnIndexes.get(heading) ?? row.length);
}

function assertUniqueInPiece(
  records: readonly RuleRecord[],
  label: string,
  getKey: (record: RuleRecord) => string | number,
): void {
  const groups = groupBy(records, (record) => `${getNameKey(record.pieceName)}\0${getKey(record)}`);
  const [first, second] = [...groups.values()].find((group) => group.length > 1) ?? [];
  if (!second) return;
  throw new UserError(
    `Rows ${first.rowIndex + 1} and ${second.rowIndex + 1} have the same ${label} in ${first.pieceName}. Change or remove one.`,
  );
}

function hasLargeIncrement({ movement }: RuleRecord): boolean {
  const increments = movement ? [movement, ...movement.breaks] : [];
  return increments.some(
    ({ dxPerStepMm, dyPerStepMm }) =>
      !isWithinRange(dxPerStepMm, INPUT_RANGE.incrementMm) ||
      !isWithinRange(dyPerStepMm, INPUT_RANGE.incrementMm),
  );
}
