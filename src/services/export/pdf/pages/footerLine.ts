import { ORIGIN } from '@services/geometry/vectors';
import { formatStyleTitle } from '@services/records/labels';
import { printColors } from '@theme/printColors';
import { joinCaption } from '@utils/text';

import { createTextStyle, drawText, type Graphic } from '../graphics/graphics';
import { shrinkStyleToFit } from '../graphics/textLayout';
import { formatScale } from '../pdfOptions';
import type { PageContext } from './pageContext';

const TITLE_STYLE = createTextStyle(7.5, 'bold');
const DETAIL_STYLE = createTextStyle(7.5, 'regular', printColors.mutedText);
const COLUMN_GAP_MM = 4;

/** The style on the left, and the scale and `details` on the right, with the baseline at y = 0. */
export function drawFooterLine(
  details: string,
  widthMm: number,
  { layout, options, measureText }: PageContext,
): Graphic[] {
  const title = { text: formatStyleTitle(layout.selection.style), style: TITLE_STYLE };
  const caption = joinCaption(formatScale(options.scale), details);
  const titleWidthMm = widthMm - measureText(caption, DETAIL_STYLE) - COLUMN_GAP_MM;
  return [
    drawText(title.text, ORIGIN, shrinkStyleToFit(title, titleWidthMm, measureText)),
    drawText(caption, { xMm: widthMm, yMm: 0 }, DETAIL_STYLE, 'right'),
  ];
}
