import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import type { Viewport } from '@app-types/viewport';
import { getBoundsCenter, getWidthMm } from '@services/geometry/bounds';
import { type PiecePlacement, ROW_GAP_MM } from '@services/nest/layout';
import { toScreenPosition } from '@services/viewport/viewport';
import { fontFamilies } from '@theme/fonts';
import { colors } from '@theme/theme';

interface Props {
  placement: PiecePlacement;
  viewport: Viewport;
}

const FONT_SIZE = 11;
const CHARACTER_WIDTH = 6.6;
const BASELINE_OFFSET = 14;
const MIN_GAP_HEIGHT = 17;

/** A piece's name under its nest, when it fits the piece's width and the gap between two rows. */
export default function PieceName({
  placement: { piece, bounds },
  viewport,
}: Props): ReactElement | null {
  const { pixelsPerMm } = viewport;
  const hasRoom =
    ROW_GAP_MM * pixelsPerMm >= MIN_GAP_HEIGHT &&
    getWidthMm(bounds) * pixelsPerMm >= piece.name.length * CHARACTER_WIDTH;
  if (!hasRoom) return null;

  const { x, y } = toScreenPosition(
    { xMm: getBoundsCenter(bounds).xMm, yMm: bounds.maxYMm },
    viewport,
  );
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor="middle"
      fontFamily={fontFamilies.semibold}
      fontSize={FONT_SIZE}
      fill={colors.mutedText}
    >
      {piece.name}
    </Text>
  );
}
