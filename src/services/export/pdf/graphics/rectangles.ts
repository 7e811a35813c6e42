import type { Bounds, Path, Position } from '@app-types/geometry';
import { getBoundsCorners, getHeightMm, getWidthMm } from '@services/geometry/bounds';

import type { Extent } from '../paperFormats';

export function createBounds({ xMm, yMm }: Position, { widthMm, heightMm }: Extent): Bounds {
  return { minXMm: xMm, minYMm: yMm, maxXMm: xMm + widthMm, maxYMm: yMm + heightMm };
}

export function getExtent(bounds: Bounds): Extent {
  return { widthMm: getWidthMm(bounds), heightMm: getHeightMm(bounds) };
}

export function createRectanglePath(bounds: Bounds): Path {
  return { nodes: getBoundsCorners(bounds), isClosed: true };
}
