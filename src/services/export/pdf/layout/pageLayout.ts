import type { Bounds } from '@app-types/geometry';
import type { Piece, StyleTree } from '@app-types/style';
import { mergeBounds } from '@services/geometry/bounds';
import { computeSignedArea } from '@services/geometry/polygons';
import { flattenOutline } from '@services/grading/outline';
import { sumBy } from '@utils/arrays';
import { mapAsTask, scaleProgress, type Task } from '@utils/task';
import { formatInteger } from '@utils/text';

import type { LayoutOptions } from '../pdfOptions';
import { arrangePieces, getTileExtent, type Placement } from './arrangement';
import { drawPieceArtwork } from './pieceArtwork';
import { createTileGrid, type Tile } from './tiles';

const MAX_PAGE_COUNT = 500;

/** The chosen pieces in one layout, at full scale, and the tiles that divide it into pages. */
export interface PageLayout {
  readonly status: 'ready';
  /** The style with only the chosen pieces and sizes. */
  readonly selection: StyleTree;
  readonly placements: readonly Placement[];
  /** One per pattern page, in page order. */
  readonly tiles: readonly Tile[];
  /** Around all tiles. */
  readonly bounds: Bounds;
  /** From 1, counting the unchosen pieces too, so that a piece has one number in every file. */
  getPieceNumber(piece: Piece): number;
}

export interface LayoutRefusal {
  readonly status: 'refused';
  /** Tells the user what to change. */
  readonly message: string;
}

/** The preview and the file share this layout. It loads no font and no PDF library. */
export function* layOutPages(
  tree: StyleTree,
  options: LayoutOptions,
): Task<PageLayout | LayoutRefusal> {
  const sizes = tree.sizes.filter((size) => options.sizeIds.has(size.id));
  const pieces = tree.pieces.filter((piece) => options.pieceIds.has(piece.id));
  if (sizes.length === 0) return { status: 'refused', message: 'Choose at least one size.' };
  if (pieces.length === 0) return { status: 'refused', message: 'Choose at least one piece.' };

  const selection = { ...tree, pieces, sizes };
  const minPageCount = yield* scaleProgress(computeMinPageCount(selection, options), 0, 0.05);
  if (minPageCount > MAX_PAGE_COUNT) return refusePageCount(minPageCount);

  const artworks = yield* scaleProgress(
    mapAsTask(pieces, (piece) => drawPieceArtwork(piece, selection, options)),
    0.05,
    0.8,
  );
  const placements = yield* scaleProgress(arrangePieces(artworks, options), 0.8, 0.9);
  const tiles = yield* scaleProgress(findTiles(placements, options), 0.9, 1);
  if (tiles.length > MAX_PAGE_COUNT) return refusePageCount(tiles.length);

  const bounds = mergeBounds(tiles.map((tile) => tile.bounds));
  return {
    status: 'ready',
    selection,
    placements,
    tiles,
    bounds,
    getPieceNumber: (piece) => tree.pieces.indexOf(piece) + 1,
  };
}

/** A lower bound from the area inside the sew lines, which needs no cut line and no packing. */
function* computeMinPageCount({ pieces, sizes }: StyleTree, options: LayoutOptions): Task<number> {
  const { step } = sizes[sizes.length - 1];
  const { widthMm, heightMm } = getTileExtent(options);
  const signedAreas = yield* mapAsTask(pieces, (piece) =>
    computeSignedArea(flattenOutline(piece, step).vertices),
  );
  return Math.ceil(sumBy(signedAreas, Math.abs) / (widthMm * heightMm));
}

function* findTiles(placements: readonly Placement[], options: LayoutOptions): Task<Tile[]> {
  const grid = createTileGrid(getTileExtent(options));
  yield* mapAsTask(placements, ({ artwork, matrix }, index) =>
    grid.addPolylines(artwork.footprint, matrix, index),
  );
  const tiles = grid.listTiles();
  return options.paper === 'projector' ? tiles.map((tile) => cropTile(tile, placements)) : tiles;
}

/** Removes the unused right and bottom of a tile. */
function cropTile(tile: Tile, placements: readonly Placement[]): Tile {
  const content = mergeBounds([...tile.placementIndexes].map((index) => placements[index].bounds));
  const maxXMm = Math.min(tile.bounds.maxXMm, content.maxXMm);
  const maxYMm = Math.min(tile.bounds.maxYMm, content.maxYMm);
  return { ...tile, bounds: { ...tile.bounds, maxXMm, maxYMm } };
}

function refusePageCount(pageCount: number): LayoutRefusal {
  return {
    status: 'refused',
    message: `This takes at least ${formatInteger(pageCount)} pages, and the limit is ${MAX_PAGE_COUNT}. Choose fewer pieces or larger paper.`,
  };
}
