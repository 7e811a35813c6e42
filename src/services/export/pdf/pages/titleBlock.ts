import { formatStyleTitle, PHYSICAL_SAMPLE_NOTICE } from '@services/records/labels';
import { printColors } from '@theme/printColors';
import { joinCaption } from '@utils/text';

import { type Block, createSpacer, stackBlocks } from '../graphics/blocks';
import { createTextStyle } from '../graphics/graphics';
import { layOutParagraphs, shrinkStyleToFit } from '../graphics/textLayout';
import { formatScale } from '../pdfOptions';
import { formatChosenSizes, type PageContext } from './pageContext';
import { layOutSizeLegend } from './sizeLegend';
import {
  drawTestSquares,
  LARGER_TEST_SQUARE_MM,
  TEST_SQUARES_LENGTH_MM,
  type TestSquareStyle,
} from './testSquares';

const TITLE_SIZE_FACTOR = 2;
const COLUMN_GAP_MM = 10;

interface TitleBlockContent {
  readonly widthMm: number;
  /** Follows the scale and the sizes. */
  readonly details: string;
  readonly fontSizePt: number;
  readonly testSquareStyle: TestSquareStyle;
}

/** The title, size legend and test squares that let a large page be used without the cover. */
export function layOutTitleBlock(content: TitleBlockContent, context: PageContext): Block {
  const { widthMm, details, fontSizePt, testSquareStyle } = content;
  const { layout, options, measureText } = context;
  const squaresLeftMm = widthMm - TEST_SQUARES_LENGTH_MM;
  const textWidthMm = squaresLeftMm - COLUMN_GAP_MM;
  const title = {
    text: formatStyleTitle(layout.selection.style),
    style: createTextStyle(TITLE_SIZE_FACTOR * fontSizePt, 'bold'),
  };
  const paragraphs = [
    { ...title, style: shrinkStyleToFit(title, textWidthMm - 1, measureText) },
    {
      text: joinCaption(formatScale(options.scale), formatChosenSizes(layout), details),
      style: createTextStyle(fontSizePt, 'bold', printColors.accent),
    },
    {
      text: PHYSICAL_SAMPLE_NOTICE,
      style: createTextStyle(fontSizePt, 'regular', printColors.mutedText),
    },
  ];
  const legendStyle = createTextStyle(fontSizePt, 'bold');
  const text = stackBlocks([
    layOutParagraphs(paragraphs, textWidthMm, measureText),
    createSpacer(legendStyle.sizeMm / 2),
    layOutSizeLegend(textWidthMm, legendStyle, context),
  ]);
  const squares = drawTestSquares(
    { xMm: squaresLeftMm, yMm: 0 },
    { xMm: 1, yMm: 0 },
    testSquareStyle,
  );
  return {
    graphics: [...text.graphics, ...squares],
    heightMm: Math.max(text.heightMm, LARGER_TEST_SQUARE_MM),
  };
}
