import type { Bounds } from '@app-types/geometry';
import {
  doBoundsOverlap,
  expandBounds,
  getBoundsCenter,
  getTopLeft,
} from '@services/geometry/bounds';
import { computePathBounds } from '@services/geometry/paths';
import { printColors } from '@theme/printColors';

import type { PageContext } from './pageContext';
import { createTextStyle, drawText, type Graphic } from '../graphics/graphics';
import { createBounds } from '../graphics/rectangles';
import { computeBaselineMm } from '../graphics/textLayout';
import { createScalingMatrix, transformBounds } from '../graphics/transform';
import { createLabelBoxPath } from '../layout/labelBox';
import { formatTileName, type Tile } from '../layout/tiles';

const INSET_MM = 5;
const NAME_STYLE = createTextStyle(34, 'bold', printColors.rule);

/** Inside the trim lines, so that it remains after trimming, in a corner that has no other text. */
export function drawTileName(tile: Tile, frame: Bounds, context: PageContext): Graphic {
  const name = formatTileName(tile);
  const extent = { widthMm: context.measureText(name, NAME_STYLE), heightMm: NAME_STYLE.sizeMm };
  const { minXMm, minYMm, maxXMm, maxYMm } = expandBounds(frame, -INSET_MM);
  const candidates = [maxYMm - extent.heightMm, minYMm].flatMap((yMm) =>
    [maxXMm - extent.widthMm, minXMm].map((xMm) => createBounds({ xMm, yMm }, extent)),
  );
  const obstacles = listPieceTextBounds(tile, frame, context);
  const bounds = candidates.find(
    (candidate) => !obstacles.some((obstacle) => doBoundsOverlap(candidate, obstacle)),
  );
  const { xMm, yMm } = getBoundsCenter(bounds ?? candidates[0]);
  return drawText(name, { xMm, yMm: computeBaselineMm(yMm, NAME_STYLE) }, NAME_STYLE, 'center');
}

/** The labels and captions of the pieces on `tile`, in page coordinates. */
function listPieceTextBounds(
  tile: Tile,
  frame: Bounds,
  { layout, options }: PageContext,
): Bounds[] {
  const toPage = createScalingMatrix(options.scale, getTopLeft(tile.bounds), getTopLeft(frame));
  return [...tile.placementIndexes].flatMap((index) => {
    const { artwork, matrix } = layout.placements[index];
    return [
      createLabelBoxPath(artwork.labelBox),
      ...artwork.captions.map((caption) => caption.frame),
    ].map((path) => transformBounds(transformBounds(computePathBounds(path), matrix), toPage));
  });
}
