import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Viewport } from '@app-types/viewport';
import { useUnit } from '@hooks/useUnit';
import { ORIGIN } from '@services/geometry/vectors';
import { findRoundLengthMm } from '@services/units/roundLengths';
import { toScreenPosition } from '@services/viewport/viewport';
import { colors } from '@theme/theme';

interface Props {
  viewport: Viewport;
}

const MIN_DOT_SPACING_PIXELS = 14;
const DASH_LENGTH = 0.1;

/** Pattern paper, with dots at round coordinates. Each row is one line with very short dashes. */
export default function DotGrid({ viewport }: Props): ReactElement {
  const unit = useUnit();
  const { pixelsPerMm, width, height } = viewport;
  const dotSpacing = Math.max(
    MIN_DOT_SPACING_PIXELS,
    findRoundLengthMm(MIN_DOT_SPACING_PIXELS / pixelsPerMm, unit) * pixelsPerMm,
  );
  const origin = toScreenPosition(ORIGIN, viewport);
  const rows = Array.from(
    { length: Math.ceil(height / dotSpacing) + 1 },
    (_, rowIndex) =>
      `M${origin.x % dotSpacing} ${(origin.y % dotSpacing) + rowIndex * dotSpacing} H${width}`,
  );
  return (
    <Path
      d={rows.join(' ')}
      stroke={colors.gridDot}
      strokeWidth={1.5}
      strokeLinecap="round"
      strokeDasharray={[DASH_LENGTH, dotSpacing - DASH_LENGTH]}
    />
  );
}
