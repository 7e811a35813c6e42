import type { LineKind } from '@app-types/grading';
import type { LengthUnit } from '@app-types/settings';

export const PAPERS = ['a4', 'letter', 'a0', 'projector'] as const;
export type Paper = (typeof PAPERS)[number];

export type PrintScale = 1 | 0.5 | 0.25;

export const SCALE_LABELS: Record<PrintScale, string> = {
  1: 'Full scale',
  0.5: 'Half scale',
  0.25: 'Quarter scale',
};

/** The options that determine the page layout. */
export interface LayoutOptions {
  readonly paper: Paper;
  readonly sizeIds: ReadonlySet<string>;
  readonly pieceIds: ReadonlySet<string>;
  /** 'cut' adds the seam allowance. */
  readonly lineKind: LineKind;
  readonly scale: PrintScale;
  /** The unit of labels, tables and the projector's grid. */
  readonly unit: LengthUnit;
}

export interface PdfOptions extends LayoutOptions {
  readonly hasMeasurementSheet: boolean;
}

/** "Half scale (1:2)". */
export function formatScale(scale: PrintScale): string {
  return `${SCALE_LABELS[scale]} (1:${1 / scale})`;
}
