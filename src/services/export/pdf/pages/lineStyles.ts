import { BASE_STEP } from '@services/grading/steps';
import { printColors } from '@theme/printColors';
import { getSizeColor } from '@theme/sizePalette';

import { scaleStroke, type Stroke } from '../graphics/graphics';
import { MM_PER_POINT } from '../paperFormats';
import type { PageContext } from './pageContext';
import type { LineRole } from '../layout/sizeArtwork';

const PROJECTOR_LINE_WIDTH_MM = 4 * MM_PER_POINT;
const SOLID_BOUNDARY_WIDTH_MM = 0.6;
const ANNOTATION_WIDTH_MM = 0.35;
const LINE_WIDTHS_MM: Record<LineRole, number> = {
  boundary: 0.4,
  cutout: 0.4,
  notch: 0.4,
  dart: 0.3,
  dartTip: 1.4,
  internalLine: 0.25,
  drillHole: 0.25,
  sewLine: 0.25,
  centerLine: 0.2,
};

const SEW_LINE_DASHES_MM = [3, 1.5];
const DASH_GAP_MM = 1.3;
const DASH_LENGTHS_MM: Record<string, number> = { '.': 0.3, '-': 2.8, '=': 8 };

/**
 * Sequences of dots, short dashes and long dashes, for steps 0, 1, -1, 2, -2 and so on up to 15 and
 * -15. None is a rotation or a repetition of another.
 */
// prettier-ignore
const DASH_CODES = [
  '', '-', '.', '=.', '=', '-..', '-.', '=-', '=..', '=...', '--.', '==.', '=--', '-...', '==-',
  '=.-.', '--..', '=---', '==..', '---.', '=-.', '=.-', '=-.-', '===.', '=..-', '=--.', '===-',
  '=-..', '==--', '==.-', '=.--',
];

/** The pattern depends on the step alone, so a size has the same one in every file. */
export function getSizeDashesMm(step: number): number[] {
  const code = DASH_CODES[step > 0 ? 2 * step - 1 : -2 * step];
  return Array.from(code).flatMap((symbol) => [DASH_LENGTHS_MM[symbol], DASH_GAP_MM]);
}

/** Lengths are measured on the page. */
export function getSizeStroke(role: LineRole, step: number, context: PageContext): Stroke {
  if (context.options.paper === 'projector') {
    const isGuide = role === 'sewLine' || role === 'centerLine';
    const color = isGuide ? printColors.guide : getSizeColor(step);
    return { color, widthMm: PROJECTOR_LINE_WIDTH_MM };
  }

  const isOnlySize = context.layout.selection.sizes.length === 1;
  // The sizes of a reduced nest are closer together, so its lines are finer.
  return scaleStroke(getPaperStroke(role, step, isOnlySize), Math.sqrt(context.options.scale));
}

function getPaperStroke(role: LineRole, step: number, isOnlySize: boolean): Stroke {
  const stroke = { color: getSizeColor(step), widthMm: LINE_WIDTHS_MM[role] };
  if (role === 'sewLine') {
    // Among several sizes an imported sew line is gray, so that it is not taken for a cut line.
    return isOnlySize
      ? { ...stroke, dashesMm: SEW_LINE_DASHES_MM }
      : { ...stroke, color: printColors.sewLine, dashesMm: getSizeDashesMm(step) };
  }
  if (isOnlySize || step === BASE_STEP) {
    return role === 'boundary' ? { ...stroke, widthMm: SOLID_BOUNDARY_WIDTH_MM } : stroke;
  }
  const isShortMark = role === 'notch' || role === 'dartTip' || role === 'drillHole';
  return isShortMark ? stroke : { ...stroke, dashesMm: getSizeDashesMm(step) };
}

export function getAnnotationStroke({ options }: PageContext): Stroke {
  const paperWidthMm = ANNOTATION_WIDTH_MM * Math.sqrt(options.scale);
  const widthMm = options.paper === 'projector' ? PROJECTOR_LINE_WIDTH_MM : paperWidthMm;
  return { color: printColors.mutedText, widthMm };
}
