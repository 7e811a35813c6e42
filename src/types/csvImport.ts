import type { Position } from './geometry';
import type { LengthUnit } from './settings';
import type { ChartColumn, Movement, Size } from './style';

/** The indexes locate the cell in the file, with empty rows counted. */
export interface TableCell {
  readonly text: string;
  readonly rowIndex: number;
  readonly columnIndex: number;
}

export type CsvRow = readonly TableCell[];

export type DecimalMark = '.' | ',';

export interface CsvTable {
  readonly fileName: string;
  readonly delimiter: string;
  /** Null when no number in the file shows it, or when the numbers disagree. */
  readonly decimalMark: DecimalMark | null;
  /** Without empty rows, and without empty cells at the end of a row. */
  readonly rows: readonly CsvRow[];
  /** The number of cells in each row of the file, by row index, with the empty ones. */
  readonly cellCounts: readonly number[];
  readonly warnings: readonly string[];
}

/** One row of a rules CSV. */
export interface RuleRecord extends Position {
  readonly rowIndex: number;
  readonly pieceName: string;
  readonly pointName: string;
  readonly order: number;
  /** Null for a point without a rule. */
  readonly movement: Movement | null;
  readonly ruleName: string;
  /** Null when the file has no rationale column. */
  readonly rationale: string | null;
}

export interface RulesTable {
  readonly fileName: string;
  readonly records: readonly RuleRecord[];
  readonly warnings: readonly string[];
}

/** Whether each size is a row or a column of the file. */
export type ChartOrientation = 'rows' | 'columns';

export type ChartField = 'name' | 'step' | ChartColumn;

/** The index of each field in a record of a `ChartGrid`, or null for a field that is not read. */
export type FieldMapping = Readonly<Record<ChartField, number | null>>;

/** A size chart transposed, where necessary, so that each size is a record under one header. */
export interface ChartGrid {
  readonly orientation: ChartOrientation;
  readonly header: CsvRow;
  /** Each has the length of `header`. */
  readonly records: readonly CsvRow[];
}

/** The user's choices in the size chart preview. Null leaves the choice to the file. */
export interface SizeChartOptions {
  readonly orientation: ChartOrientation | null;
  readonly mapping: FieldMapping | null;
  readonly chartIndex: number | null;
  readonly unit: LengthUnit | null;
  /** True when bust, waist and hip are half of the girth. */
  readonly isMeasuredFlat: boolean;
  readonly baseSizeName: string | null;
}

/** A choice that the file leaves open, or content that cannot be read. */
export interface SizeChartProblem {
  readonly kind: 'mapping' | 'chart' | 'unit' | 'content';
  readonly message: string;
}

export interface SizeChartDraft {
  readonly grid: ChartGrid;
  readonly mapping: FieldMapping;
  /** One label per chart in the file. */
  readonly chartLabels: readonly string[];
  /** The unit of the first measurement, or null while it is unknown or there is none. */
  readonly unit: LengthUnit | null;
  /** Ascending by step, and empty while there is a problem. They may exceed the limits of a style. */
  readonly sizes: readonly Size[];
  readonly warnings: readonly string[];
  readonly problem: SizeChartProblem | null;
}
