import type { Position } from '@app-types/geometry';
import type { Camera } from '@app-types/viewport';
import { computeDistanceMm } from '@services/geometry/vectors';
import { findMinimumBy } from '@utils/arrays';

/** Half of the smallest touch target. */
const TOUCH_RADIUS_PIXELS = 22;

/** The distance within which a touch selects a point or an edge. */
export function getTouchRadiusMm({ pixelsPerMm }: Camera): number {
  return TOUCH_RADIUS_PIXELS / pixelsPerMm;
}

export function findTouchedItem<Item extends Position>(
  items: readonly Item[],
  touch: Position,
  camera: Camera,
): Item | undefined {
  return findMinimumBy(items, (item) => computeDistanceMm(item, touch), getTouchRadiusMm(camera));
}
