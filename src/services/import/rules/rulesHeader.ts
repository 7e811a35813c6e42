import type { CsvRow, CsvTable } from '@app-types/csvImport';
import { formatBreakHeading, RULES_CSV_COLUMNS } from '@services/fileFormats/csv';
import { BASE_STEP } from '@services/grading/steps';
import { INPUT_RANGE, isWithinRange } from '@services/validation/limits';
import { UserError } from '@services/validation/userError';
import { sortAscending } from '@utils/arrays';
import { abbreviateText, formatList } from '@utils/text';

import { createCellError } from '../csv/cells';
import { MAX_PREAMBLE_ROW_COUNT } from '../csv/csvTable';

export interface RulesHeader {
  /** Keyed by the heading as the export spells it. */
  readonly columnIndexes: ReadonlyMap<string, number>;
  /** Ascending. */
  readonly breakSteps: readonly number[];
  readonly unknownHeadings: readonly string[];
}

const REQUIRED_HEADINGS = ['piece', 'point', 'x_mm', 'y_mm', 'dx_per_step_mm', 'dy_per_step_mm'];
const MIN_KNOWN_HEADING_COUNT = 3;
const BREAK_KEY_PATTERN = /^(d[xy])fromstep(-?\d+)$/;
const HEADINGS_BY_KEY = new Map(
  RULES_CSV_COLUMNS.map((heading) => [getHeadingKey(heading), heading]),
);

/** The header row of a rules CSV, or undefined for any other table. */
export function findRulesHeaderRow({ rows }: CsvTable): CsvRow | undefined {
  return rows
    .slice(0, MAX_PREAMBLE_ROW_COUNT)
    .find(
      (row) =>
        row.filter(({ text }) => HEADINGS_BY_KEY.has(getHeadingKey(text))).length >=
        MIN_KNOWN_HEADING_COUNT,
    );
}

export function parseRulesHeader(fileName: string, headerRow: CsvRow): RulesHeader {
  const columnIndexes = new Map<string, number>();
  const breakSteps = new Set<number>();
  const unknownHeadings: string[] = [];

  for (const cell of headerRow.filter(({ text }) => text !== '')) {
    const key = getHeadingKey(cell.text);
    const [, axis, stepText] = BREAK_KEY_PATTERN.exec(key) ?? [];
    const step = Number(stepText);
    if (axis && (step === BASE_STEP || !isWithinRange(step, INPUT_RANGE.step))) {
      throw createCellError(
        cell,
        'heading',
        'A size break needs a step from −15 to 15, other than 0',
      );
    }
    const heading = axis ? formatBreakHeading(axis, step) : HEADINGS_BY_KEY.get(key);
    if (heading && columnIndexes.has(heading)) {
      throw new UserError(`${fileName} has two ${heading} columns. Remove one.`);
    }
    if (axis) breakSteps.add(step);
    if (heading) columnIndexes.set(heading, cell.columnIndex);
    else unknownHeadings.push(abbreviateText(cell.text));
  }

  const sortedSteps = sortAscending(breakSteps);
  const header = { columnIndexes, breakSteps: sortedSteps, unknownHeadings };
  assertHeaderComplete(fileName, header);
  return header;
}

function assertHeaderComplete(fileName: string, { columnIndexes, breakSteps }: RulesHeader): void {
  const missingHeadings = [
    ...REQUIRED_HEADINGS,
    ...breakSteps.flatMap((step) => [
      formatBreakHeading('dx', step),
      formatBreakHeading('dy', step),
    ]),
  ].filter((heading) => !columnIndexes.has(heading));
  if (missingHeadings.length > 0) {
    throw new UserError(
      `${fileName} is a rules file, but has no column for ${formatList(missingHeadings)}.`,
    );
  }
}

/** "X (mm)", "x_mm" and "X" have the same key. The minus sign of a step is kept. */
function getHeadingKey(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[−–]/g, '-')
    .replace(/-(?!\d)|[^a-z\d-]/g, '')
    .replace(/mm$/, '');
}
