import { z } from 'zod';

import type { LengthUnit } from '@app-types/settings';
import type {
  ChartColumn,
  Measurement,
  MeasurementSpan,
  SeamPair,
  StyleTree,
} from '@app-types/style';
import {
  createLengthField,
  createNameField,
  createNumberField,
  type Field,
} from '@services/validation/fields';

import type { SeamSides } from './seamSides';

export type ChartColumnChoice = ChartColumn | 'none';

const EASE_RANGE_MM = { min: -5000, max: 5000 };
const TOLERANCE_RANGE_MM = { min: 0, max: 500 };
const MULTIPLIER_RANGE = { min: 0.1, max: 100 };
/** In inches, 1/16. */
const DEFAULT_SEAM_TOLERANCE_MM: Record<LengthUnit, number> = { mm: 2, cm: 2, in: 1.5875 };
/** In inches, 1/4. */
const DEFAULT_DRIFT_TOLERANCE_MM: Record<LengthUnit, number> = { mm: 5, cm: 5, in: 6.35 };

type SeamFields = {
  name: Field<string, string>;
  sides: Field<SeamSides, SeamSides>;
  easeMm: Field<string, number>;
  toleranceMm: Field<string, number>;
};

export type MeasurementFields = {
  name: Field<string, string>;
  spans: Field<readonly MeasurementSpan[], readonly MeasurementSpan[]>;
  multiplier: Field<string, number>;
  chartColumn: Field<ChartColumnChoice, ChartColumn | null>;
  toleranceMm: Field<string, number>;
};

const sidesSchema = z
  .custom<SeamSides>()
  .refine(({ sideA }) => sideA.length > 0, 'Choose at least one edge for side A')
  .refine(({ sideB }) => sideB.length > 0, 'Choose at least one edge for side B');

const spansSchema = z
  .custom<readonly MeasurementSpan[]>()
  .refine((spans) => spans.length > 0, 'Add at least one span');

const chartColumnSchema = z
  .custom<ChartColumnChoice>()
  .transform((choice) => (choice === 'none' ? null : choice));

/** `seamPair` is undefined for a new seam. */
export function createSeamFields(
  tree: StyleTree,
  seamPair: SeamPair | undefined,
  unit: LengthUnit,
): SeamFields {
  const { sideA = [], sideB = [], easeMm = 0 } = seamPair ?? {};
  const toleranceMm = seamPair?.toleranceMm ?? DEFAULT_SEAM_TOLERANCE_MM[unit];
  return {
    name: createUniqueNameField(seamPair, tree.seamPairs),
    sides: { initialInput: { sideA, sideB }, schema: sidesSchema },
    easeMm: createLengthField(easeMm, unit, EASE_RANGE_MM),
    toleranceMm: createLengthField(toleranceMm, unit, TOLERANCE_RANGE_MM),
  };
}

/** `measurement` is undefined for a new measurement. */
export function createMeasurementFields(
  tree: StyleTree,
  measurement: Measurement | undefined,
  unit: LengthUnit,
): MeasurementFields {
  const toleranceMm = measurement?.toleranceMm ?? DEFAULT_DRIFT_TOLERANCE_MM[unit];
  return {
    name: createUniqueNameField(measurement, tree.measurements),
    spans: { initialInput: measurement?.spans ?? [], schema: spansSchema },
    multiplier: createNumberField(measurement?.multiplier ?? 1, MULTIPLIER_RANGE),
    chartColumn: { initialInput: measurement?.chartColumn ?? 'none', schema: chartColumnSchema },
    toleranceMm: createLengthField(toleranceMm, unit, TOLERANCE_RANGE_MM),
  };
}

function createUniqueNameField<Item extends { name: string }>(
  record: Item | undefined,
  records: readonly Item[],
): Field<string, string> {
  const otherNames = records.filter((other) => other !== record).map(({ name }) => name);
  return createNameField(record?.name ?? '', { otherNames });
}
