import type { Bounds } from '@app-types/geometry';
import { CONTACT_TOLERANCE_MM } from '@services/geometry/tolerance';

import { createBounds } from '../graphics/rectangles';
import type { Extent } from '../paperFormats';

/**
 * Packs `extents` in order into a strip that starts at the origin and is unbounded downward
 * (maximal rectangles algorithm). Given an `alignmentTile`, it fills tile after tile, and no
 * rectangle spans more tiles than its extent requires. No extent may be wider than the strip.
 */
export function packRectangles(
  extents: readonly Extent[],
  stripWidthMm: number,
  alignmentTile: Extent | null,
): Bounds[] {
  let freeAreas: Bounds[] = [{ minXMm: 0, minYMm: 0, maxXMm: stripWidthMm, maxYMm: Infinity }];
  return extents.map((extent) => {
    const [rectangle] = freeAreas
      .flatMap((area) => {
        const xMm = alignStart(area.minXMm, extent.widthMm, alignmentTile?.widthMm);
        const yMm = alignStart(area.minYMm, extent.heightMm, alignmentTile?.heightMm);
        const candidate = createBounds({ xMm, yMm }, extent);
        return containsBounds(area, candidate) ? [candidate] : [];
      })
      .sort((first, second) => compareCandidates(first, second, alignmentTile));
    freeAreas = subtractRectangle(freeAreas, rectangle);
    return rectangle;
  });
}

export function countTilesAlong(lengthMm: number, tileLengthMm: number): number {
  return Math.ceil((lengthMm - CONTACT_TOLERANCE_MM) / tileLengthMm);
}

function getTileIndex(startMm: number, tileLengthMm: number): number {
  return Math.floor((startMm + CONTACT_TOLERANCE_MM) / tileLengthMm);
}

/** Moves `startMm` to the next tile when the length would otherwise span an extra tile. */
function alignStart(startMm: number, lengthMm: number, tileLengthMm?: number): number {
  if (tileLengthMm === undefined) return startMm;
  const tileStartMm = getTileIndex(startMm, tileLengthMm) * tileLengthMm;
  const spannedTileCount = countTilesAlong(startMm - tileStartMm + lengthMm, tileLengthMm);
  const hasExtraTile = spannedTileCount > countTilesAlong(lengthMm, tileLengthMm);
  return hasExtraTile ? tileStartMm + tileLengthMm : startMm;
}

function compareCandidates(first: Bounds, second: Bounds, tile: Extent | null): number {
  const tileOrder = tile
    ? getTileIndex(first.minYMm, tile.heightMm) - getTileIndex(second.minYMm, tile.heightMm) ||
      getTileIndex(first.minXMm, tile.widthMm) - getTileIndex(second.minXMm, tile.widthMm)
    : 0;
  return tileOrder || first.minYMm - second.minYMm || first.minXMm - second.minXMm;
}

function subtractRectangle(freeAreas: readonly Bounds[], rectangle: Bounds): Bounds[] {
  let maximalAreas = freeAreas.filter((area) => !doInteriorsOverlap(area, rectangle));
  const remainders = freeAreas
    .filter((area) => doInteriorsOverlap(area, rectangle))
    .flatMap((area) => [
      { ...area, maxXMm: rectangle.minXMm },
      { ...area, minXMm: rectangle.maxXMm },
      { ...area, maxYMm: rectangle.minYMm },
      { ...area, minYMm: rectangle.maxYMm },
    ])
    .filter((area) => area.minXMm < area.maxXMm && area.minYMm < area.maxYMm);
  for (const remainder of remainders) {
    if (maximalAreas.some((area) => containsBounds(area, remainder))) continue;
    maximalAreas = [...maximalAreas.filter((area) => !containsBounds(remainder, area)), remainder];
  }
  return maximalAreas;
}

function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    inner.minXMm >= outer.minXMm &&
    inner.minYMm >= outer.minYMm &&
    inner.maxXMm <= outer.maxXMm &&
    inner.maxYMm <= outer.maxYMm
  );
}

function doInteriorsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.minXMm < second.maxXMm &&
    second.minXMm < first.maxXMm &&
    first.minYMm < second.maxYMm &&
    second.minYMm < first.maxYMm
  );
}
