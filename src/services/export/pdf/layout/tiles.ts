import type { Bounds, Path, Position } from '@app-types/geometry';
import { computeBounds } from '@services/geometry/bounds';
import { findScanlineCrossings } from '@services/geometry/polygons';
import { formatLetterName } from '@services/validation/names';

import { createBounds } from '../graphics/rectangles';
import { type Matrix, transformPosition } from '../graphics/transform';
import type { Extent } from '../paperFormats';
import { clipSegmentToBand } from './freeSpans';

/** The part of the layout that one page shows. */
export interface Tile {
  readonly rowIndex: number;
  readonly columnIndex: number;
  /** In layout coordinates. */
  readonly bounds: Bounds;
  /** The placements that cover part of the tile. */
  readonly placementIndexes: ReadonlySet<number>;
  /** True when the tile lies inside a piece, clear of its lines. */
  readonly isInterior: boolean;
}

interface MutableTile extends Tile {
  readonly placementIndexes: Set<number>;
  isInterior: boolean;
}

/** Collects the tiles that polylines cross or enclose. The grid starts at the origin. */
interface TileGrid {
  addPolylines(polylines: readonly Path[], matrix: Matrix, placementIndex: number): void;
  /** In reading order. */
  listTiles(): Tile[];
}

/** "B3" for the second row and the third column. */
export function formatTileName({ rowIndex, columnIndex }: Tile): string {
  return `${formatLetterName(rowIndex)}${columnIndex + 1}`;
}

export function createTileGrid(tileExtent: Extent): TileGrid {
  const { widthMm, heightMm } = tileExtent;
  const sparseRows: MutableTile[][] = [];

  function addTile(rowIndex: number, columnIndex: number, placementIndex: number): MutableTile {
    sparseRows[rowIndex] ??= [];
    sparseRows[rowIndex][columnIndex] ??= {
      rowIndex,
      columnIndex,
      bounds: createBounds({ xMm: columnIndex * widthMm, yMm: rowIndex * heightMm }, tileExtent),
      placementIndexes: new Set(),
      isInterior: true,
    };
    const tile = sparseRows[rowIndex][columnIndex];
    tile.placementIndexes.add(placementIndex);
    return tile;
  }

  return {
    addPolylines(polylines, matrix, placementIndex) {
      for (const { nodes, isClosed } of polylines) {
        const vertices = nodes.map((node) => transformPosition(node, matrix));
        if (isClosed) {
          visitEnclosedTiles(vertices, tileExtent, (rowIndex, columnIndex) =>
            addTile(rowIndex, columnIndex, placementIndex),
          );
          vertices.push(...vertices.slice(0, 1));
        }
        visitCrossedTiles(vertices, tileExtent, (rowIndex, columnIndex) => {
          addTile(rowIndex, columnIndex, placementIndex).isInterior = false;
        });
      }
    },
    listTiles: () => sparseRows.flat(),
  };
}

type VisitTile = (rowIndex: number, columnIndex: number) => void;

function visitCrossedTiles(
  vertices: readonly Position[],
  tile: Extent,
  visitTile: VisitTile,
): void {
  let previousRowIndex = -1;
  let previousColumnIndex = -1;
  for (let index = 0; index < vertices.length; index += 1) {
    const rowIndex = Math.floor(vertices[index].yMm / tile.heightMm);
    const columnIndex = Math.floor(vertices[index].xMm / tile.widthMm);
    if (rowIndex === previousRowIndex && columnIndex === previousColumnIndex) continue;
    visitSegmentTiles(vertices[Math.max(0, index - 1)], vertices[index], tile, visitTile);
    previousRowIndex = rowIndex;
    previousColumnIndex = columnIndex;
  }
}

function visitSegmentTiles(
  start: Position,
  end: Position,
  { widthMm, heightMm }: Extent,
  visitTile: VisitTile,
): void {
  const firstRowIndex = Math.floor(Math.min(start.yMm, end.yMm) / heightMm);
  const lastRowIndex = Math.floor(Math.max(start.yMm, end.yMm) / heightMm);
  for (let rowIndex = firstRowIndex; rowIndex <= lastRowIndex; rowIndex += 1) {
    const band = { min: rowIndex * heightMm, max: (rowIndex + 1) * heightMm };
    const { min, max } = clipSegmentToBand(start, end, band);
    for (let index = Math.floor(min / widthMm); index <= max / widthMm; index += 1) {
      visitTile(rowIndex, index);
    }
  }
}

/** Visits the tiles whose centers are inside `polygon`. */
function visitEnclosedTiles(
  polygon: readonly Position[],
  { widthMm, heightMm }: Extent,
  visitTile: VisitTile,
): void {
  const { minYMm, maxYMm } = computeBounds(polygon);
  // The boundary crosses every covered tile of a row that the polygon does not span.
  const endRowIndex = Math.floor(maxYMm / heightMm);
  for (let rowIndex = Math.ceil(minYMm / heightMm); rowIndex < endRowIndex; rowIndex += 1) {
    const crossingsMm = findScanlineCrossings(polygon, (rowIndex + 0.5) * heightMm);
    const columnIndexes = crossingsMm.map((xMm) => Math.round(xMm / widthMm));
    for (let pairIndex = 0; pairIndex < columnIndexes.length; pairIndex += 2) {
      for (let index = columnIndexes[pairIndex]; index < columnIndexes[pairIndex + 1]; index += 1) {
        visitTile(rowIndex, index);
      }
    }
  }
}
