import type { Position } from '@app-types/geometry';
import { getBoundsCenter } from '@services/geometry/bounds';
import { moveAlong } from '@services/geometry/vectors';
import { MM_PER_UNIT } from '@services/units/units';
import { printColors } from '@theme/printColors';

import { createTextStyle, drawRectangle, drawText, type Graphic } from '../graphics/graphics';
import { createBounds } from '../graphics/rectangles';

/** From a corner of the first square to the same corner of the second. */
const TEST_SQUARE_PITCH_MM = 56;
export const LARGER_TEST_SQUARE_MM = 2 * MM_PER_UNIT.in;
export const TEST_SQUARES_LENGTH_MM = TEST_SQUARE_PITCH_MM + LARGER_TEST_SQUARE_MM;

const TEST_SQUARES = [
  { label: '50 mm', sideMm: 50 },
  { label: '2 in', sideMm: LARGER_TEST_SQUARE_MM },
];

export interface TestSquareStyle {
  readonly lineWidthMm: number;
  readonly captionSizePt: number;
}

export const PAPER_TEST_SQUARE_STYLE: TestSquareStyle = { lineWidthMm: 0.2, captionSizePt: 9 };

/** Two squares that keep their size at any print scale. `direction` leads to the second. */
export function drawTestSquares(
  topLeft: Position,
  direction: Position,
  { lineWidthMm, captionSizePt }: TestSquareStyle,
): Graphic[] {
  const captionStyle = createTextStyle(captionSizePt, 'regular', printColors.mutedText);
  return TEST_SQUARES.flatMap(({ label, sideMm }, index) => {
    const corner = moveAlong(topLeft, direction, index * TEST_SQUARE_PITCH_MM);
    const bounds = createBounds(corner, { widthMm: sideMm, heightMm: sideMm });
    const center = getBoundsCenter(bounds);
    const captionAnchor = { ...center, yMm: center.yMm + captionStyle.sizeMm + 2 };
    return [
      drawRectangle(bounds, { stroke: { color: printColors.text, widthMm: lineWidthMm } }),
      drawText(label, center, createTextStyle(22, 'bold'), 'center'),
      drawText('Test square', captionAnchor, captionStyle, 'center'),
    ];
  });
}
