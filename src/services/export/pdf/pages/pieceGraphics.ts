import type { Position } from '@app-types/geometry';
import { getTopLeft } from '@services/geometry/bounds';
import { sortForDrawing } from '@services/grading/steps';

import { getAnnotationStroke, getSizeStroke } from './lineStyles';
import type { PageContext } from './pageContext';
import { drawText, type Graphic, scaleStroke, translateGraphics } from '../graphics/graphics';
import { computeBaselineMm } from '../graphics/textLayout';
import { createPlacementMatrix, createScalingMatrix, transformBounds } from '../graphics/transform';
import { findLabelFontSizePt, getLabelFontSizesPt, layOutLabel } from '../layout/labelText';
import type { LineCaption } from '../layout/lineCaptions';
import type { PieceArtwork } from '../layout/pieceArtwork';
import type { Tile } from '../layout/tiles';

/** A piece in its own coordinates. Each size is on its layer; the label and annotations are on none. */
export function drawPieceGraphics(artwork: PieceArtwork, context: PageContext): Graphic[] {
  const patternMmPerPageMm = 1 / context.options.scale;
  const sizeGroups = sortForDrawing(artwork.sizes).map((size): Graphic => ({
    kind: 'group',
    layerIndex: artwork.sizes.indexOf(size),
    children: size.lineSets.map(({ role, paths }) => ({
      kind: 'shape',
      paths,
      stroke: scaleStroke(getSizeStroke(role, size.step, context), patternMmPerPageMm),
    })),
  }));
  const annotationStroke = scaleStroke(getAnnotationStroke(context), patternMmPerPageMm);
  return [
    drawLabel(artwork, context),
    ...artwork.captions.map(drawCaption),
    { kind: 'shape', paths: artwork.annotations, stroke: annotationStroke },
    ...sizeGroups,
  ];
}

/** The pattern within `tile` at the print scale, with the tile's top left corner at `origin`. */
export function drawTileContent(
  tile: Tile,
  origin: Position,
  { layout, options }: PageContext,
): Graphic {
  const matrix = createScalingMatrix(options.scale, getTopLeft(tile.bounds), origin);
  const children = [...tile.placementIndexes].map((placementIndex): Graphic => ({
    kind: 'group',
    matrix: layout.placements[placementIndex].matrix,
    children: [{ kind: 'piece', placementIndex }],
  }));
  return { kind: 'group', clip: transformBounds(tile.bounds, matrix), matrix, children };
}

function drawLabel(
  { labelText, labelBox }: PieceArtwork,
  { options, measureText }: PageContext,
): Graphic {
  const fontSizesPt = getLabelFontSizesPt(options);
  const fontSizePt =
    findLabelFontSizePt(labelText, labelBox, fontSizesPt, measureText) ?? fontSizesPt.min;
  const { graphics, heightMm } = layOutLabel(labelText, fontSizePt, labelBox.widthMm, measureText);
  return {
    kind: 'group',
    matrix: createPlacementMatrix(labelBox.center, labelBox.isRotated),
    children: [translateGraphics(graphics, { xMm: 0, yMm: -heightMm / 2 })],
  };
}

function drawCaption({ text, style, matrix }: LineCaption): Graphic {
  const anchor = { xMm: 0, yMm: computeBaselineMm(0, style) };
  return { kind: 'group', matrix, children: [drawText(text, anchor, style, 'center')] };
}
