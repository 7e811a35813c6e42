import type { Path, PathNode, Position } from '@app-types/geometry';
import type { Viewport } from '@app-types/viewport';
import { isInsideBounds } from '@services/geometry/bounds';
import { formatPathData } from '@services/geometry/pathData';
import { computeSquaredDistance } from '@services/geometry/vectors';
import { BASE_STEP } from '@services/grading/steps';
import { memoizeByIdentity } from '@utils/memoize';

import { computeVisibleBounds } from './viewport';

const MIN_NODE_SPACING_PIXELS = 2.5;
/** Thinning a path with fewer nodes saves less than it costs. */
const MIN_THINNED_NODE_COUNT = 64;
const PIECE_PIXELS_PER_SIZE = 10;
const MIN_DRAWN_SIZE_COUNT = 3;

const formatThinnedPathData = memoizeByIdentity((path: Path, spacingMm: number): string =>
  formatPathData(spacingMm === 0 ? path : thinPath(path, spacingMm)),
);

/** Path data for the screen, without the nodes that are too close together to see at this scale. */
export function formatScreenPathData(path: Path, pixelsPerMm: number): string {
  // Rounding to a power of two lets nearby scales share one cached result.
  const spacingMm = 2 ** Math.floor(Math.log2(MIN_NODE_SPACING_PIXELS / pixelsPerMm));
  const isExact = path.nodes.length < MIN_THINNED_NODE_COUNT || spacingMm < 1;
  return formatThinnedPathData(path, isExact ? 0 : spacingMm);
}

function thinPath({ nodes, isClosed }: Path, spacingMm: number): Path {
  const squaredSpacing = spacingMm * spacingMm;
  const keptNodes: PathNode[] = [nodes[0]];
  let keptIndex = 0;
  for (let index = 1; index < nodes.length; index += 1) {
    const keptNode = nodes[keptIndex];
    const isRedundant =
      index < nodes.length - 1 &&
      computeSquaredDistance(keptNode, nodes[index + 1]) < squaredSpacing &&
      computeSquaredDistance(keptNode, nodes[index]) < squaredSpacing;
    if (isRedundant) continue;
    // Control points belong to the segment to the original next node.
    if (keptIndex !== index - 1)
      keptNodes[keptNodes.length - 1] = { xMm: keptNode.xMm, yMm: keptNode.yMm };
    keptNodes.push(nodes[index]);
    keptIndex = index;
  }
  return { nodes: keptNodes, isClosed };
}

/** As many of `steps` as a piece of this screen size can show apart, with both ends and the base. */
export function selectDistinctSteps(steps: readonly number[], pieceSizePixels: number): number[] {
  const maxCount = Math.max(MIN_DRAWN_SIZE_COUNT, pieceSizePixels / PIECE_PIXELS_PER_SIZE);
  const stride = Math.ceil(steps.length / maxCount);
  return steps.filter(
    (step, index) => (step - BASE_STEP) % stride === 0 || index === 0 || index === steps.length - 1,
  );
}

/** Keeps each item that is at least `spacingMm` from every kept item before it. */
export function selectSpacedItems<Item extends Position>(
  items: readonly Item[],
  spacingMm: number,
): Item[] {
  const keptItems: Item[] = [];
  for (const item of items) {
    const nearbyItem = keptItems.findLast(
      (keptItem) => computeSquaredDistance(keptItem, item) < spacingMm * spacingMm,
    );
    if (!nearbyItem) keptItems.push(item);
  }
  return keptItems;
}

/** The items that are in view, thinned so that markers `spacingPixels` wide do not overlap. */
export function selectVisibleMarkers<Item extends Position>(
  items: readonly Item[],
  viewport: Viewport,
  spacingPixels: number,
): Item[] {
  const visibleBounds = computeVisibleBounds(viewport);
  const visibleItems = items.filter((item) => isInsideBounds(item, visibleBounds));
  return selectSpacedItems(visibleItems, spacingPixels / viewport.pixelsPerMm);
}
