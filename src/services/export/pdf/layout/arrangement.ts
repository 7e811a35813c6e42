import type { Bounds, Path } from '@app-types/geometry';
import { expandBounds, getTopLeft, mergeBounds } from '@services/geometry/bounds';
import { findSignificantIndexes } from '@services/geometry/simplify';
import { ORIGIN, subtractVectors } from '@services/geometry/vectors';
import { sumBy } from '@utils/arrays';
import { memoizeByIdentity } from '@utils/memoize';
import { mapAsTask, type Task } from '@utils/task';

import { getExtent } from '../graphics/rectangles';
import { createPlacementMatrix, type Matrix, transformBounds } from '../graphics/transform';
import { type Extent, PAPER_FORMATS } from '../paperFormats';
import type { LayoutOptions } from '../pdfOptions';
import { countTilesAlong, packRectangles } from './packing';
import type { PieceArtwork } from './pieceArtwork';
import { createTileGrid } from './tiles';

/** Candidate strip widths, in multiples of the side of a square with the pieces' total area. */
const STRIP_WIDTH_FACTORS = [0.5, 0.7, 0.85, 1, 1.15, 1.3, 1.45, 1.6, 1.8, 2];
const PREFERRED_ASPECT_RATIO = 1.5;
const SILHOUETTE_TOLERANCE_MM = 2;

export interface Placement {
  readonly artwork: PieceArtwork;
  /** From the piece's coordinates to the layout's. It is the same for all sizes. */
  readonly matrix: Matrix;
  /** In layout coordinates, with half of the gap between pieces on each side. */
  readonly bounds: Bounds;
}

interface PackingItem extends Extent {
  readonly artwork: PieceArtwork;
  readonly isRotated: boolean;
  readonly bounds: Bounds;
}

/** The extent of the pattern that one page holds. */
export function getTileExtent({ paper, scale }: LayoutOptions): Extent {
  const { widthMm, heightMm } = PAPER_FORMATS[paper].tile;
  return { widthMm: widthMm / scale, heightMm: heightMm / scale };
}

/** Tries several packings and returns the most compact of those with the fewest pages. */
export function* arrangePieces(
  artworks: readonly PieceArtwork[],
  options: LayoutOptions,
): Task<Placement[]> {
  const tile = getTileExtent(options);
  const items = artworks.map((artwork) => createPackingItem(artwork, options));
  const orders = [
    [...items].sort((first, second) => second.heightMm - first.heightMm),
    [...items].sort((first, second) => second.widthMm - first.widthMm),
  ];
  const alignmentTiles = PAPER_FORMATS[options.paper].keepsPiecesWhole ? [tile] : [tile, null];
  const strategies = listStripWidthsMm(items, options).flatMap((stripWidthMm) =>
    orders.flatMap((order) =>
      alignmentTiles.map((alignmentTile) => ({ order, stripWidthMm, alignmentTile })),
    ),
  );

  const candidates = yield* mapAsTask(strategies, ({ order, stripWidthMm, alignmentTile }) => {
    const rectangles = packRectangles(order, stripWidthMm, alignmentTile);
    const placements = order.map((item, index) => createPlacement(item, rectangles[index]));
    const { widthMm, heightMm } = getExtent(mergeBounds(rectangles));
    return {
      placements,
      pageCount: estimatePageCount(placements, tile),
      spanMm: Math.max(widthMm, heightMm * PREFERRED_ASPECT_RATIO),
    };
  });
  candidates.sort(
    (first, second) => first.pageCount - second.pageCount || first.spanMm - second.spanMm,
  );
  return candidates[0].placements;
}

/** Only on A0 is a piece rotated, and only when it then spans fewer sheets. */
function createPackingItem(artwork: PieceArtwork, options: LayoutOptions): PackingItem {
  const tile = getTileExtent(options);
  const gapMm = PAPER_FORMATS[options.paper].pieceGapMm / options.scale;
  const uprightBounds = expandBounds(artwork.bounds, gapMm / 2);
  const { widthMm, heightMm } = getExtent(uprightBounds);
  const isRotated =
    options.paper === 'a0' &&
    countTilesAlong(heightMm, tile.widthMm) * countTilesAlong(widthMm, tile.heightMm) <
      countTilesAlong(widthMm, tile.widthMm) * countTilesAlong(heightMm, tile.heightMm);
  const bounds = transformBounds(uprightBounds, createPlacementMatrix(ORIGIN, isRotated));
  return { artwork, isRotated, bounds, ...getExtent(bounds) };
}

function createPlacement(item: PackingItem, bounds: Bounds): Placement {
  const translation = subtractVectors(getTopLeft(bounds), getTopLeft(item.bounds));
  return {
    artwork: item.artwork,
    matrix: createPlacementMatrix(translation, item.isRotated),
    bounds,
  };
}

/** Whole tiles, except that a projector page can be narrower than its tile. */
function listStripWidthsMm(items: readonly PackingItem[], options: LayoutOptions): number[] {
  const tileWidthMm = getTileExtent(options).widthMm;
  const minWidthMm = Math.max(...items.map((item) => item.widthMm));
  const squareSideMm = Math.sqrt(sumBy(items, (item) => item.widthMm * item.heightMm));
  const widthsMm = STRIP_WIDTH_FACTORS.map((factor) => {
    const widthMm = Math.max(minWidthMm, factor * squareSideMm);
    const isCropped = options.paper === 'projector' && widthMm < tileWidthMm;
    return isCropped ? widthMm : countTilesAlong(widthMm, tileWidthMm) * tileWidthMm;
  });
  return [...new Set([...widthsMm, tileWidthMm].map((widthMm) => Math.max(minWidthMm, widthMm)))];
}

const simplifyRegion = memoizeByIdentity(({ nodes }: Path): Path => ({
  nodes: findSignificantIndexes(nodes, SILHOUETTE_TOLERANCE_MM).map((index) => nodes[index]),
  isClosed: true,
}));

/** Counts the tiles under the simplified outline of each piece's largest size. */
function estimatePageCount(placements: readonly Placement[], tile: Extent): number {
  const grid = createTileGrid(tile);
  placements.forEach(({ artwork, matrix }, index) => {
    const silhouette = artwork.largestSize.regions.map((region) => simplifyRegion(region));
    grid.addPolylines(silhouette, matrix, index);
  });
  return grid.listTiles().length;
}
