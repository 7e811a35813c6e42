import { MM_PER_UNIT } from '@services/units/units';
import type { NumberRange } from '@services/validation/limits';

import type { Paper } from './pdfOptions';

export const MM_PER_POINT = MM_PER_UNIT.in / 72;

export interface Extent {
  readonly widthMm: number;
  readonly heightMm: number;
}

/** Lengths are measured on the page, at any print scale. */
interface PaperFormat {
  readonly label: string;
  /** For the projector, the largest page that PDF allows without UserUnit. */
  readonly page: Extent;
  /** The part of a page that holds the pattern. */
  readonly tile: Extent;
  readonly pieceGapMm: number;
  /** True when a piece is split between pages only if it is larger than one. */
  readonly keepsPiecesWhole: boolean;
  readonly labelFontSizePt: NumberRange;
}

const HOME_PRINTER_SETTINGS = {
  pieceGapMm: 8,
  keepsPiecesWhole: false,
  labelFontSizePt: { min: 5, max: 12 },
};

export const PAPER_FORMATS: Record<Paper, PaperFormat> = {
  a4: {
    label: 'A4',
    page: { widthMm: 210, heightMm: 297 },
    tile: { widthMm: 188, heightMm: 268 },
    ...HOME_PRINTER_SETTINGS,
  },
  letter: {
    label: 'Letter',
    page: { widthMm: 215.9, heightMm: 279.4 },
    tile: { widthMm: 194, heightMm: 250 },
    ...HOME_PRINTER_SETTINGS,
  },
  a0: {
    label: 'A0',
    page: { widthMm: 841, heightMm: 1189 },
    tile: { widthMm: 819, heightMm: 1112 },
    pieceGapMm: 10,
    keepsPiecesWhole: true,
    labelFontSizePt: { min: 5, max: 14 },
  },
  projector: {
    label: 'Projector',
    page: { widthMm: 5080, heightMm: 5080 },
    tile: { widthMm: 5028, heightMm: 4800 },
    pieceGapMm: 30,
    keepsPiecesWhole: true,
    labelFontSizePt: { min: 20, max: 28 },
  },
};
