import type { Piece, StyleTree } from '@app-types/style';
import { formatAllowanceNote, formatCutInstruction } from '@services/nest/pieceLabel';
import { formatStyleTitle } from '@services/records/labels';
import type { NumberRange } from '@services/validation/limits';
import { printColors } from '@theme/printColors';
import { joinCaption } from '@utils/text';

import type { Block } from '../graphics/blocks';
import { createTextStyle } from '../graphics/graphics';
import { layOutParagraphs, type MeasureText } from '../graphics/textLayout';
import { type Extent, PAPER_FORMATS } from '../paperFormats';
import { formatScale, type LayoutOptions } from '../pdfOptions';

const NAME_SIZE_FACTOR = 1.7;
const FONT_SIZE_STEP_COUNT = 7;

export interface LabelText {
  readonly name: string;
  readonly instruction: string;
  readonly allowanceNote: string;
  readonly details: readonly string[];
}

export function composeLabelText(
  piece: Piece,
  { style, sizes }: StyleTree,
  isOpenedOut: boolean,
  { lineKind, unit, scale }: LayoutOptions,
): LabelText {
  const instruction = formatCutInstruction(piece);
  return {
    name: piece.name,
    instruction: joinCaption(
      sizes.length === 1 && `Size ${sizes[0].name}`,
      isOpenedOut ? instruction.replace('on fold', 'opened out') : instruction,
    ),
    allowanceNote: formatAllowanceNote(piece, lineKind, unit),
    details: [formatStyleTitle(style), ...(scale === 1 ? [] : [formatScale(scale)])],
  };
}

/** In pattern space. On the page, text shrinks less than the pieces and never below the minimum. */
export function getLabelFontSizesPt({ paper, scale }: LayoutOptions): NumberRange {
  const { min, max } = PAPER_FORMATS[paper].labelFontSizePt;
  const reducedMax = Math.max(min, max * Math.sqrt(scale));
  return { min: min / scale, max: reducedMax / scale };
}

/** The lines are centered on x = 0. */
export function layOutLabel(
  { name, instruction, allowanceNote, details }: LabelText,
  fontSizePt: number,
  widthMm: number,
  measureText: MeasureText,
): Block {
  const detailStyle = createTextStyle(fontSizePt, 'regular', printColors.mutedText);
  const paragraphs = [
    { text: name, style: createTextStyle(fontSizePt * NAME_SIZE_FACTOR, 'bold') },
    { text: instruction, style: createTextStyle(fontSizePt, 'bold') },
    ...[allowanceNote, ...details].map((text) => ({ text, style: detailStyle })),
  ];
  return layOutParagraphs(paragraphs, widthMm, measureText, 'center');
}

/**
 * The largest font size in the range at which the label fits `box`, or null. The allowance note may
 * wrap only at the smallest size.
 */
export function findLabelFontSizePt(
  text: LabelText,
  box: Extent,
  { min, max }: NumberRange,
  measureText: MeasureText,
): number | null {
  for (let index = FONT_SIZE_STEP_COUNT; index >= 0; index -= 1) {
    const fontSizePt = min + ((max - min) * index) / FONT_SIZE_STEP_COUNT;
    const noteWidthMm = measureText(text.allowanceNote, createTextStyle(fontSizePt));
    if (index > 0 && noteWidthMm > box.widthMm) continue;
    const { heightMm } = layOutLabel(text, fontSizePt, box.widthMm, measureText);
    if (heightMm <= box.heightMm) return fontSizePt;
  }
  return null;
}
