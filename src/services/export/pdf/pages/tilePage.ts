import type { Bounds } from '@app-types/geometry';
import { getBoundsCenter, getTopLeft, getWidthMm } from '@services/geometry/bounds';
import { formatLetterName } from '@services/validation/names';
import { printColors } from '@theme/printColors';
import { joinCaption } from '@utils/text';

import { createBounds } from '../graphics/rectangles';
import { layOutParagraphs } from '../graphics/textLayout';
import { PAPER_FORMATS } from '../paperFormats';
import { drawAlignmentMarks } from './alignmentMarks';
import { drawFooterLine } from './footerLine';
import type { PageContext } from './pageContext';
import { drawTileContent } from './pieceGraphics';
import { LARGER_TEST_SQUARE_MM, PAPER_TEST_SQUARE_STYLE } from './testSquares';
import { drawTileName } from './tileName';
import { layOutTitleBlock } from './titleBlock';
import {
  createTextStyle,
  drawRectangle,
  type Graphic,
  type Page,
  translateGraphics,
} from '../graphics/graphics';
import type { Tile } from '../layout/tiles';

/** Keeps the trim line clear of the outer 10 mm, which a printer may not reach. */
const TRIM_TOP_MM = 11;
const TRIM_STROKE = { color: printColors.guide, widthMm: 0.2 };
const FOOTER_BASELINE_OFFSET_MM = 5.5;
const TITLE_BLOCK_OFFSET_MM = 4;
/** The last one fits the longest possible legend. */
const TITLE_BLOCK_FONT_SIZES_PT = [18, 13, 9];

/** A pattern page on A4, Letter or A0. */
export function drawTilePage(tile: Tile, context: PageContext): Page {
  const { page, tile: frameExtent } = PAPER_FORMATS[context.options.paper];
  const leftMm = (page.widthMm - frameExtent.widthMm) / 2;
  const frame = createBounds({ xMm: leftMm, yMm: TRIM_TOP_MM }, frameExtent);
  const graphics = [
    drawTileName(tile, frame, context),
    ...(tile.isInterior ? [drawInteriorNote(tile, frame, context)] : []),
    ...drawAlignmentMarks(tile, frame, context),
    drawRectangle(frame, { stroke: TRIM_STROKE }),
    drawFooter(tile, frame, context),
    drawTileContent(tile, getTopLeft(frame), context),
  ];
  return { ...page, graphics };
}

/** Omitting a tile that no line crosses would leave a hole in the paper piece. */
function drawInteriorNote(
  tile: Tile,
  frame: Bounds,
  { layout, measureText }: PageContext,
): Graphic {
  const [placementIndex] = tile.placementIndexes;
  const note = {
    text: `This page is inside ${layout.placements[placementIndex].artwork.piece.name}`,
    style: createTextStyle(14, 'regular', printColors.mutedText),
  };
  const { graphics } = layOutParagraphs([note], 0.75 * getWidthMm(frame), measureText, 'center');
  return translateGraphics(graphics, getBoundsCenter(frame));
}

function drawFooter(tile: Tile, frame: Bounds, context: PageContext): Graphic {
  const { tiles } = context.layout;
  const widthMm = getWidthMm(frame);
  const details = joinCaption(
    `Print at 100% on ${PAPER_FORMATS[context.options.paper].label}`,
    `Row ${formatLetterName(tile.rowIndex)}, column ${tile.columnIndex + 1}`,
    `${tiles.indexOf(tile) + 1} of ${tiles.length}`,
  );
  if (context.options.paper !== 'a0') {
    const anchor = { xMm: frame.minXMm, yMm: frame.maxYMm + FOOTER_BASELINE_OFFSET_MM };
    return translateGraphics(drawFooterLine(details, widthMm, context), anchor);
  }
  const blocks = TITLE_BLOCK_FONT_SIZES_PT.map((fontSizePt) =>
    layOutTitleBlock(
      { widthMm, details, fontSizePt, testSquareStyle: PAPER_TEST_SQUARE_STYLE },
      context,
    ),
  );
  const { graphics } =
    blocks.find((block) => block.heightMm <= LARGER_TEST_SQUARE_MM) ?? blocks[blocks.length - 1];
  return translateGraphics(graphics, {
    xMm: frame.minXMm,
    yMm: frame.maxYMm + TITLE_BLOCK_OFFSET_MM,
  });
}
