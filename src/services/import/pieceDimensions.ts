import type { Bounds } from '@app-types/geometry';
import type { LengthUnit } from '@app-types/settings';
import type { Piece } from '@app-types/style';
import { getHeightMm, getWidthMm } from '@services/geometry/bounds';
import { computePathBounds } from '@services/geometry/paths';
import { gradePiece } from '@services/grading/gradePiece';
import { BASE_STEP } from '@services/grading/steps';
import { formatLength } from '@services/units/formatLength';
import { MM_PER_UNIT } from '@services/units/units';

export type Dimension = 'width' | 'height';

const PRECISION_MM: Record<LengthUnit, number> = { mm: 1, cm: 1, in: MM_PER_UNIT.in / 16 };

/** The bounds of the base size's outline, without markings or grainline. */
export function computeOutlineBounds(piece: Piece): Bounds {
  return computePathBounds(gradePiece(piece, BASE_STEP).outline);
}

export function computeDimensionsMm(piece: Piece): Record<Dimension, number> {
  const bounds = computeOutlineBounds(piece);
  return { width: getWidthMm(bounds), height: getHeightMm(bounds) };
}

/** "261 × 456 mm", rounded to 1 mm or 1/16 inch. */
export function formatPieceDimensions(piece: Piece, unit: LengthUnit): string {
  if (piece.points.length === 0) return 'No points';
  const { width, height } = computeDimensionsMm(piece);
  const [widthText, heightText] = [width, height].map((lengthMm) =>
    formatLength(Math.round(lengthMm / PRECISION_MM[unit]) * PRECISION_MM[unit], unit),
  );
  return `${widthText} × ${heightText} ${unit}`;
}
