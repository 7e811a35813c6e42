import type { MarkingKind } from '@app-types/style';

/** The layers of ANSI/AAMA-292 and ASTM D6673. */
export const LAYER = {
  default: '0',
  boundary: '1',
  turnPoint: '2',
  curvePoint: '3',
  notch: '4',
  gradeReference: '5',
  mirrorLine: '6',
  grainline: '7',
  boundaryValidation: '84',
  sewLineValidation: '87',
} as const;

export const MARKING_LAYERS: Record<MarkingKind, string> = {
  internalLine: '8',
  cutout: '11',
  drillHole: '13',
  sewLine: '14',
};

export const NOTCH_LAYERS: readonly string[] = [LAYER.notch, '80', '81', '82', '83'];
export const STRIPE_AND_PLAID_LAYERS: readonly string[] = ['9', '10'];
export const VALIDATION_LAYERS: readonly string[] = ['84', '85', '86', '87'];
export const POINT_TYPE_LAYERS: readonly string[] = [LAYER.turnPoint, LAYER.curvePoint];
