import { getBoundsCenter, getHeightMm, getWidthMm } from '@services/geometry/bounds';
import { transformPath } from '@services/geometry/paths';
import { ORIGIN } from '@services/geometry/vectors';
import { printColors } from '@theme/printColors';

import type { Block } from '../graphics/blocks';
import {
  createDotPath,
  createTextStyle,
  drawRectangle,
  drawText,
  type Graphic,
} from '../graphics/graphics';
import { createBounds } from '../graphics/rectangles';
import { computeBaselineMm } from '../graphics/textLayout';
import {
  createScalingMatrix,
  type Matrix,
  transformBounds,
  transformPosition,
} from '../graphics/transform';
import type { Placement } from '../layout/arrangement';
import type { PageLayout } from '../layout/pageLayout';
import { formatTileName, type Tile } from '../layout/tiles';
import type { Extent } from '../paperFormats';

const PADDING_MM = 3;
const TILE_STROKE = { color: printColors.guide, widthMm: 0.12 };
const PIECE_STROKE = { color: printColors.accent, widthMm: 0.25 };
const TILE_NAME_STYLE = createTextStyle(6.5, 'regular', printColors.mutedText);
const PIECE_NUMBER_STYLE = createTextStyle(8, 'bold', printColors.paper);
const MIN_PIECE_NUMBER_SIZE_MM = 1.6;

/** The whole layout with its pages. Each piece has its number in the cut list. */
export function layOutPageMap(layout: PageLayout, extent: Extent): Block {
  const panel = createBounds(ORIGIN, extent);
  const scale = Math.min(
    (extent.widthMm - 2 * PADDING_MM) / getWidthMm(layout.bounds),
    (extent.heightMm - 2 * PADDING_MM) / getHeightMm(layout.bounds),
  );
  const toMap = createScalingMatrix(scale, getBoundsCenter(layout.bounds), getBoundsCenter(panel));
  const tileBounds = layout.tiles.map((tile) => transformBounds(tile.bounds, toMap));
  const graphics = [
    drawRectangle(panel, { fillColor: printColors.panel }),
    ...tileBounds.map((bounds) => drawRectangle(bounds, { fillColor: printColors.paper })),
    ...layout.placements.map((placement) => drawSilhouette(placement, toMap)),
    ...tileBounds.map((bounds) => drawRectangle(bounds, { stroke: TILE_STROKE })),
    ...layout.tiles.map((tile) => drawTileName(tile, toMap)),
    ...layout.placements.flatMap((placement) => drawPieceNumber(placement, layout, toMap)),
  ];
  return { graphics, heightMm: extent.heightMm };
}

function drawSilhouette({ artwork, matrix }: Placement, toMap: Matrix): Graphic {
  const paths = artwork.largestSize.regions.map((region) =>
    transformPath(region, (node) => transformPosition(transformPosition(node, matrix), toMap)),
  );
  return { kind: 'shape', paths, fillColor: printColors.pieceFill, stroke: PIECE_STROKE };
}

function drawTileName(tile: Tile, toMap: Matrix): Graphic {
  const bounds = transformBounds(tile.bounds, toMap);
  const sizeMm = Math.min(TILE_NAME_STYLE.sizeMm, getWidthMm(bounds) / 3.5);
  const anchor = { xMm: bounds.minXMm + 0.35 * sizeMm, yMm: bounds.minYMm + 1.1 * sizeMm };
  return drawText(formatTileName(tile), anchor, { ...TILE_NAME_STYLE, sizeMm });
}

function drawPieceNumber(
  { artwork, matrix, bounds }: Placement,
  layout: PageLayout,
  toMap: Matrix,
): Graphic[] {
  const maxSizeMm = getHeightMm(transformBounds(bounds, toMap)) / 6;
  const sizeMm = Math.max(MIN_PIECE_NUMBER_SIZE_MM, Math.min(PIECE_NUMBER_STYLE.sizeMm, maxSizeMm));
  const style = { ...PIECE_NUMBER_STYLE, sizeMm };
  const center = transformPosition(transformPosition(artwork.labelBox.center, matrix), toMap);
  const anchor = { ...center, yMm: computeBaselineMm(center.yMm, style) };
  return [
    {
      kind: 'shape',
      paths: [createDotPath(center)],
      stroke: { ...PIECE_STROKE, widthMm: 1.8 * sizeMm },
    },
    drawText(String(layout.getPieceNumber(artwork.piece)), anchor, style, 'center'),
  ];
}
