import { formatInteger } from '@utils/text';

import { UserError } from './userError';

export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

export const MAX_COUNT = {
  piecesPerStyle: 60,
  sizesPerStyle: 30,
  pointsPerPiece: 200,
  curvePointsPerPiece: 2000,
  markingPointsPerPiece: 1000,
} as const;

export const MAX_TEXT_LENGTH = {
  name: 80,
  sizeName: 20,
  notes: 2000,
  rationale: 500,
} as const;

/** Ranges of typed input. A graded result is never clamped to them. */
export const INPUT_RANGE = {
  coordinateMm: { min: -5000, max: 5000 },
  incrementMm: { min: -100, max: 100 },
  seamAllowanceMm: { min: 0, max: 50 },
  edgeAllowanceMm: { min: 0, max: 100 },
  bodyMeasurementMm: { min: 1, max: 5000 },
  cutQuantity: { min: 1, max: 99 },
  step: { min: -15, max: 15 },
} as const satisfies Record<string, NumberRange>;

/** An import or "Make base" can store a length outside the typed ranges, up to this magnitude. */
export const MAX_STORED_LENGTH_MM = 1_000_000;

export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export const LIMIT_MESSAGES: Record<keyof typeof MAX_COUNT, string> = {
  piecesPerStyle: `A style can have at most ${MAX_COUNT.piecesPerStyle} pieces.`,
  sizesPerStyle: `A style can have at most ${MAX_COUNT.sizesPerStyle} sizes.`,
  pointsPerPiece: `A piece can have at most ${MAX_COUNT.pointsPerPiece} points.`,
  curvePointsPerPiece: `A piece can have at most ${formatInteger(MAX_COUNT.curvePointsPerPiece)} curve points.`,
  markingPointsPerPiece: `A piece can have at most ${formatInteger(MAX_COUNT.markingPointsPerPiece)} marking points.`,
};

/** Throws a `UserError` that names `limit` when `count` exceeds it. */
export function assertWithinLimit(limit: keyof typeof MAX_COUNT, count: number): void {
  if (count > MAX_COUNT[limit]) throw new UserError(LIMIT_MESSAGES[limit]);
}

export function isWithinRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}
