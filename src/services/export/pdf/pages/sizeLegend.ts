import { getSizeStroke } from './lineStyles';
import type { PageContext } from './pageContext';
import type { Block } from '../graphics/blocks';
import { drawHorizontalLine, drawText, type Graphic, type TextStyle } from '../graphics/graphics';
import { computeBaselineMm } from '../graphics/textLayout';

/** Longer than one period of any size's dash pattern. */
export const LINE_SAMPLE_LENGTH_MM = 33;

/** Each size's name and a sample of its line, in rows of at most `widthMm`. */
export function layOutSizeLegend(widthMm: number, style: TextStyle, context: PageContext): Block {
  const rowHeightMm = 1.5 * style.sizeMm;
  const graphics: Graphic[] = [];
  let xMm = 0;
  let yMm = rowHeightMm / 2;
  for (const { name, step } of context.layout.selection.sizes) {
    const nameWidthMm = context.measureText(name, style) + style.sizeMm / 2;
    if (xMm + nameWidthMm + LINE_SAMPLE_LENGTH_MM > widthMm) {
      xMm = 0;
      yMm += rowHeightMm;
    }
    const stroke = getSizeStroke('boundary', step, context);
    graphics.push(
      drawText(name, { xMm, yMm: computeBaselineMm(yMm, style) }, style),
      drawHorizontalLine({ xMm: xMm + nameWidthMm, yMm }, LINE_SAMPLE_LENGTH_MM, stroke),
    );
    xMm += nameWidthMm + LINE_SAMPLE_LENGTH_MM + 2 * style.sizeMm;
  }
  return { graphics, heightMm: yMm + rowHeightMm / 2 };
}
