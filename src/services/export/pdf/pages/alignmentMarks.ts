import type { Bounds, Position } from '@app-types/geometry';
import { getBoundsCorners } from '@services/geometry/bounds';
import { getPolygonSegment } from '@services/geometry/polygons';
import {
  computeDirection,
  interpolatePositions,
  moveAlong,
  rotateQuarterTurn,
} from '@services/geometry/vectors';
import { printColors } from '@theme/printColors';

import { createTextStyle, drawText, type Graphic } from '../graphics/graphics';
import { computeBaselineMm } from '../graphics/textLayout';
import { PAPER_FORMATS } from '../paperFormats';
import type { PageContext } from './pageContext';
import { formatTileName, type Tile } from '../layout/tiles';

/** Positions along each side. They are symmetric, so the marks of two neighbors meet. */
const MARK_FRACTIONS = [0.2, 0.8];
const MARK_RADIUS_MM = 4;
const NAME_INSET_MM = { horizontal: 5.5, vertical: 2.6 };
const NAME_STYLE = createTextStyle(7, 'regular', printColors.mutedText);

/** On each side that joins another page: two half diamonds and the name of that page. */
export function drawAlignmentMarks(tile: Tile, frame: Bounds, context: PageContext): Graphic[] {
  const corners = getBoundsCorners(frame);
  return corners.flatMap((_, sideIndex) => {
    const { start, end } = getPolygonSegment(corners, sideIndex);
    const inward = rotateQuarterTurn(computeDirection(start, end));
    const neighbor = findJoinedTile(tile, inward, context);
    if (!neighbor) return [];

    const insetMm = inward.xMm === 0 ? NAME_INSET_MM.vertical : NAME_INSET_MM.horizontal;
    const { xMm, yMm } = moveAlong(interpolatePositions(start, end, 0.5), inward, insetMm);
    const anchor = { xMm, yMm: computeBaselineMm(yMm, NAME_STYLE) };
    return [
      ...MARK_FRACTIONS.map((fraction) =>
        drawHalfDiamond(interpolatePositions(start, end, fraction), inward),
      ),
      drawText(`to ${formatTileName(neighbor)}`, anchor, NAME_STYLE, 'center'),
    ];
  });
}

/** The tile across the side whose normal is `inward`. Large pages join only to complete a piece. */
function findJoinedTile(
  tile: Tile,
  inward: Position,
  { layout, options }: PageContext,
): Tile | undefined {
  const { keepsPiecesWhole } = PAPER_FORMATS[options.paper];
  return layout.tiles.find(
    ({ rowIndex, columnIndex, placementIndexes }) =>
      rowIndex === tile.rowIndex - Math.round(inward.yMm) &&
      columnIndex === tile.columnIndex - Math.round(inward.xMm) &&
      (!keepsPiecesWhole ||
        [...placementIndexes].some((index) => tile.placementIndexes.has(index))),
  );
}

function drawHalfDiamond(center: Position, inward: Position): Graphic {
  const tangent = rotateQuarterTurn(inward);
  const nodes = [
    moveAlong(center, tangent, MARK_RADIUS_MM),
    moveAlong(center, inward, MARK_RADIUS_MM),
    moveAlong(center, tangent, -MARK_RADIUS_MM),
  ];
  return {
    kind: 'shape',
    paths: [{ nodes, isClosed: true }],
    fillColor: printColors.alignmentMark,
    stroke: { color: printColors.guide, widthMm: 0.15 },
  };
}
