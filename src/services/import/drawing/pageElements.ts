import type { Bounds } from '@app-types/geometry';
import { getHeightMm, getWidthMm } from '@services/geometry/bounds';
import {
  containsLine,
  containsPosition,
  getArea,
  getLineBounds,
  isOnLine,
  isSewLineOf,
  listEnds,
} from '@services/polyline/regions';
import type { Polyline } from '@services/polyline/types';
import { sortAscending, sumBy } from '@utils/arrays';

import type { Contour, Label } from '../types';

/** The short side and the long side. */
type Dimensions = readonly [number, number];

const PAPER_DIMENSIONS_MM: readonly Dimensions[] = [
  [210, 297],
  [297, 420],
  [420, 594],
  [594, 841],
  [841, 1189],
  [215.9, 279.4],
  [215.9, 355.6],
  [279.4, 431.8],
  [914.4, 1219.2],
];
const TEST_SQUARE_DIMENSIONS_MM: readonly Dimensions[] = [
  ...[10, 20, 25, 25.4, 30, 40, 50, 50.8, 76.2, 100, 101.6].map(
    (sideMm) => [sideMm, sideMm] as const,
  ),
  [50, 100],
  [50.8, 101.6],
];
const DIMENSION_TOLERANCE_MM = 0.3;
const TEST_SQUARE_PATTERN = /\b(test|scale|calibrat|control)/i;
const FRAME_PATTERN = /\b(frame|artboard|background)\b/i;
const MIN_RECTANGLE_FILL_RATIO = 0.995;
const MIN_PAGE_FILL_RATIO = 0.98;
const MIN_GRID_CELLS_PER_SIDE = 4;
/** The pieces in a frame cover at least this much of it; the markings in a piece cover less. */
const MIN_FRAME_CONTENT_RATIO = 0.15;

/** True for a rectangle with sides parallel to the page. */
function isRectangle(ring: Contour): boolean {
  const bounds = getLineBounds(ring);
  return (
    ring.isClosed &&
    getArea(ring) >= MIN_RECTANGLE_FILL_RATIO * getWidthMm(bounds) * getHeightMm(bounds)
  );
}

function hasDimensions(ring: Contour, choices: readonly Dimensions[]): boolean {
  const bounds = getLineBounds(ring);
  const sidesMm = sortAscending([getWidthMm(bounds), getHeightMm(bounds)]);
  return choices.some((choice) =>
    choice.every((sideMm, index) => Math.abs(sideMm - sidesMm[index]) <= DIMENSION_TOLERANCE_MM),
  );
}

export function isTestSquare(ring: Contour, labels: readonly Label[]): boolean {
  return (
    isRectangle(ring) &&
    (hasDimensions(ring, TEST_SQUARE_DIMENSIONS_MM) ||
      TEST_SQUARE_PATTERN.test(ring.tags) ||
      labels.some((label) => TEST_SQUARE_PATTERN.test(label.text) && containsPosition(ring, label)))
  );
}

/** True for a rectangle that `innerLines` divide into square cells. */
export function isCalibrationGrid(ring: Contour, innerLines: readonly Polyline[]): boolean {
  if (!isRectangle(ring)) return false;
  const bounds = getLineBounds(ring);
  const dividerBounds = innerLines
    .filter((line) => listEnds(line).every((end) => isOnLine(end, ring)))
    .map((line) => getLineBounds(line));
  const columnCount =
    1 + dividerBounds.filter((divider) => getWidthMm(divider) <= DIMENSION_TOLERANCE_MM).length;
  const rowCount =
    1 + dividerBounds.filter((divider) => getHeightMm(divider) <= DIMENSION_TOLERANCE_MM).length;
  const cellWidthMm = getWidthMm(bounds) / columnCount;
  const cellHeightMm = getHeightMm(bounds) / rowCount;
  return (
    Math.min(columnCount, rowCount) >= MIN_GRID_CELLS_PER_SIDE &&
    Math.abs(cellWidthMm - cellHeightMm) <= DIMENSION_TOLERANCE_MM
  );
}

/** True for a rectangle of the size of the page or of a sheet of paper, or around all other rings. */
export function isPageFrame(
  ring: Contour,
  rings: readonly Contour[],
  page: Bounds | null,
): boolean {
  if (!isRectangle(ring) || rings.length === 1) return false;
  const pageRatio = page ? getArea(ring) / (getWidthMm(page) * getHeightMm(page)) : 0;
  if (FRAME_PATTERN.test(ring.tags) || Math.min(pageRatio, 1 / pageRatio) >= MIN_PAGE_FILL_RATIO)
    return true;

  const others = rings.filter((other) => other !== ring);
  if (others.some((other) => isSewLineOf(other, ring) || isSewLineOf(ring, other))) return false;
  return (
    hasDimensions(ring, PAPER_DIMENSIONS_MM) ||
    (!(others.length === 1 && isRectangle(others[0])) &&
      others.every((other) => containsLine(ring, other)) &&
      sumBy(others, (other) => getArea(other)) >= MIN_FRAME_CONTENT_RATIO * getArea(ring))
  );
}
