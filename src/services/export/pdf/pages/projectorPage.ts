import type { Bounds } from '@app-types/geometry';
import { getHeightMm, getWidthMm } from '@services/geometry/bounds';
import { createOpenPath } from '@services/geometry/paths';
import { formatLengthWithUnit } from '@services/units/formatLength';
import { findRoundLengthMm } from '@services/units/roundLengths';
import { printColors } from '@theme/printColors';
import { removeRoundingError } from '@utils/numbers';
import { joinCaption } from '@utils/text';

import { type Graphic, type Page, translateGraphics } from '../graphics/graphics';
import { createBounds } from '../graphics/rectangles';
import { PAPER_FORMATS } from '../paperFormats';
import type { PageContext } from './pageContext';
import { drawTileContent } from './pieceGraphics';
import { layOutTitleBlock } from './titleBlock';
import { formatTileName, type Tile } from '../layout/tiles';

export const GRID_LAYER_NAME = 'Calibration grid';

/** A clear margin of 25 mm, and room for the width of a line on its edge. */
const INSET_MM = 26;
/** Wide enough for the title block of any style at 20 pt. */
const MIN_CONTENT_WIDTH_MM = 800;
const MIN_GRID_SPACING_MM = 100;
const GRID_STROKE = { color: printColors.rule, widthMm: 0.7 };
const FONT_SIZE_PT = 22;
const TEST_SQUARE_STYLE = { lineWidthMm: 0.7, captionSizePt: FONT_SIZE_PT };
const TITLE_GAP_MM = 12;

/** A page that is as large as its pieces need, under a title block and over a calibration grid. */
export function drawProjectorPage(tile: Tile, context: PageContext): Page {
  const { layout, options } = context;
  const gridSpacingMm = findRoundLengthMm(MIN_GRID_SPACING_MM, options.unit);
  const maxExtent = PAPER_FORMATS.projector.tile;
  function roundUpToGrid(lengthMm: number, maxLengthMm: number): number {
    return Math.min(maxLengthMm, Math.ceil(lengthMm / gridSpacingMm) * gridSpacingMm);
  }
  const contentWidthMm = Math.max(MIN_CONTENT_WIDTH_MM, getWidthMm(tile.bounds) * options.scale);
  const widthMm = roundUpToGrid(contentWidthMm, maxExtent.widthMm);
  const heightMm = roundUpToGrid(getHeightMm(tile.bounds) * options.scale, maxExtent.heightMm);

  const details = joinCaption(
    `Grid squares are ${formatLengthWithUnit(gridSpacingMm, options.unit)}`,
    layout.tiles.length > 1 &&
      `Page ${formatTileName(tile)}, ${layout.tiles.indexOf(tile) + 1} of ${layout.tiles.length}`,
  );
  const titleBlock = layOutTitleBlock(
    { widthMm, details, fontSizePt: FONT_SIZE_PT, testSquareStyle: TEST_SQUARE_STYLE },
    context,
  );
  const origin = { xMm: INSET_MM, yMm: INSET_MM + titleBlock.heightMm + TITLE_GAP_MM };
  const frame = createBounds(origin, { widthMm, heightMm });
  const grid = drawGrid(frame, gridSpacingMm);
  return {
    widthMm: frame.maxXMm + INSET_MM,
    heightMm: frame.maxYMm + INSET_MM,
    graphics: [
      translateGraphics(titleBlock.graphics, { xMm: INSET_MM, yMm: INSET_MM }),
      { kind: 'group', layerIndex: layout.selection.sizes.length, children: [grid] },
      drawTileContent(tile, origin, context),
    ],
  };
}

function drawGrid({ minXMm, minYMm, maxXMm, maxYMm }: Bounds, spacingMm: number): Graphic {
  function listLinePositionsMm(startMm: number, endMm: number): number[] {
    const intervalCount = Math.floor(removeRoundingError((endMm - startMm) / spacingMm));
    return Array.from({ length: intervalCount + 1 }, (_, index) => startMm + index * spacingMm);
  }
  const verticalLines = listLinePositionsMm(minXMm, maxXMm).map((xMm) =>
    createOpenPath({ xMm, yMm: minYMm }, { xMm, yMm: maxYMm }),
  );
  const horizontalLines = listLinePositionsMm(minYMm, maxYMm).map((yMm) =>
    createOpenPath({ xMm: minXMm, yMm }, { xMm: maxXMm, yMm }),
  );
  return { kind: 'shape', paths: [...verticalLines, ...horizontalLines], stroke: GRID_STROKE };
}
