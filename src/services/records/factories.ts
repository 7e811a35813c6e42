import type { Edge, Piece, Point, Size, StyleTree } from '@app-types/style';

import { formatRevisionLabel } from './labels';

export const STRAIGHT_EDGE: Edge = { curvePoints: [], finish: 'seam', allowanceMm: null };

/** Defaults to a corner with no rule, no notch and a straight edge. */
export function createPoint(
  fields: Pick<Point, 'id' | 'name' | 'xMm' | 'yMm'> & Partial<Point>,
): Point {
  return { kind: 'corner', rule: null, notch: null, edgeToNext: STRAIGHT_EDGE, ...fields };
}

/** Defaults to an empty piece that is cut once and has no recorded seam allowance. */
export function createPiece(fields: Pick<Piece, 'id' | 'name'> & Partial<Piece>): Piece {
  return {
    seamAllowanceMm: null,
    isAllowanceIncluded: false,
    cutQuantity: 1,
    mirrored: false,
    notes: '',
    grainline: null,
    points: [],
    markings: [],
    ...fields,
  };
}

/** A first revision without pieces or sizes. */
export function createStyleTree(id: string, name: string, createdAt: string): StyleTree {
  return {
    style: {
      id,
      name,
      revisionLabel: formatRevisionLabel(1),
      parentStyleId: null,
      familyId: id,
      createdAt,
      updatedAt: createdAt,
      lastAuditStatus: 'notRun',
    },
    pieces: [],
    sizes: [],
    seamPairs: [],
    measurements: [],
  };
}

/** Defaults to a size without body measurements. */
export function createSize(fields: Pick<Size, 'id' | 'name' | 'step'> & Partial<Size>): Size {
  return { bustMm: null, waistMm: null, hipMm: null, backLengthMm: null, ...fields };
}
