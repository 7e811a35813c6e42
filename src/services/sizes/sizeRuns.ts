import type { ChartColumn, Size } from '@app-types/style';
import type { SizeFields } from '@services/editing/sizes';
import { findBaseSize } from '@services/grading/steps';
import { CHART_COLUMN_LABELS, CHART_COLUMNS } from '@services/records/labels';
import { findMinimumBy } from '@utils/arrays';
import { removeRoundingError } from '@utils/numbers';

import { findStepRangeProblem } from './stepRange';

export type SizeSystem = 'letters' | 'uk' | 'us' | 'eu';

/** Indexes into a system's names, with `firstIndex <= baseIndex <= lastIndex`. */
export interface SizeRunRange {
  readonly firstIndex: number;
  readonly baseIndex: number;
  readonly lastIndex: number;
}

export interface ColumnGrade {
  /** Null leaves the column blank. */
  readonly baseMm: number | null;
  /** Null gives only the base size a value. */
  readonly incrementMm: number | null;
}

function listEvenNumbers(first: number, last: number): string[] {
  return Array.from({ length: (last - first) / 2 + 1 }, (_, index) => String(first + 2 * index));
}

export const SIZE_NAMES: Record<SizeSystem, readonly string[]> = {
  letters: ['2XS', 'XS', 'S', 'M', 'L', 'XL', '2XL', '3XL', '4XL', '5XL', '6XL'],
  uk: listEvenNumbers(4, 36),
  us: ['00', ...listEvenNumbers(0, 32)],
  eu: listEvenNumbers(32, 64),
};

/** XS to 3XL on M, UK 6 to 24 on 12, US 2 to 20 on 8, and EU 34 to 52 on 40. */
export const DEFAULT_RUN_RANGES: Record<SizeSystem, SizeRunRange> = {
  letters: { firstIndex: 1, baseIndex: 3, lastIndex: 7 },
  uk: { firstIndex: 1, baseIndex: 4, lastIndex: 10 },
  us: { firstIndex: 2, baseIndex: 5, lastIndex: 11 },
  eu: { firstIndex: 1, baseIndex: 4, lastIndex: 10 },
};

/** The system that has the most names of `sizes`; letters when none has any. */
export function proposeSizeSystem(sizes: readonly Size[]): SizeSystem {
  const systems = Object.keys(SIZE_NAMES) as SizeSystem[];
  return (
    findMinimumBy(
      systems,
      (system) =>
        sizes.filter(({ name }) => !SIZE_NAMES[system].includes(name.toUpperCase())).length,
    ) ?? 'letters'
  );
}

/** The system's default range, on the base size of `sizes` where the system has that name. */
export function proposeRunRange(system: SizeSystem, sizes: readonly Size[]): SizeRunRange {
  const baseIndex = SIZE_NAMES[system].indexOf(findBaseSize(sizes)?.name.toUpperCase() ?? '');
  const range = DEFAULT_RUN_RANGES[system];
  return baseIndex === -1 ? range : setRangeIndex(range, 'baseIndex', baseIndex);
}

/** Sets one index of `range`, and moves the others as far as their order requires. */
export function setRangeIndex(
  range: SizeRunRange,
  key: keyof SizeRunRange,
  index: number,
): SizeRunRange {
  const firstIndex = key === 'firstIndex' ? index : Math.min(range.firstIndex, index);
  const lastIndex = key === 'lastIndex' ? index : Math.max(range.lastIndex, index);
  const baseIndex =
    key === 'baseIndex' ? index : Math.min(lastIndex, Math.max(firstIndex, range.baseIndex));
  return { firstIndex, baseIndex, lastIndex };
}

export function buildSizeRun(
  system: SizeSystem,
  range: SizeRunRange,
  getGrade: (column: ChartColumn) => ColumnGrade,
): SizeFields[] {
  return SIZE_NAMES[system].slice(range.firstIndex, range.lastIndex + 1).map((name, index) => {
    const step = range.firstIndex + index - range.baseIndex;
    return {
      name,
      step,
      bustMm: gradeColumn(getGrade('bustMm'), step),
      waistMm: gradeColumn(getGrade('waistMm'), step),
      hipMm: gradeColumn(getGrade('hipMm'), step),
      backLengthMm: gradeColumn(getGrade('backLengthMm'), step),
    };
  });
}

function gradeColumn({ baseMm, incrementMm }: ColumnGrade, step: number): number | null {
  if (step === 0 || baseMm === null) return baseMm;
  return incrementMm === null ? null : removeRoundingError(baseMm + step * incrementMm);
}

/** A sentence for the user about why a run cannot be added, or null. */
export function findSizeRunProblem(sizes: readonly SizeFields[]): string | null {
  const [smallestSize] = sizes;
  const column = CHART_COLUMNS.find((candidate) => (smallestSize[candidate] ?? Infinity) <= 0);
  if (!column) return findStepRangeProblem(sizes);
  return `${CHART_COLUMN_LABELS[column]} would be zero or less in size ${smallestSize.name}. Use a smaller step.`;
}
