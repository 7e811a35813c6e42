import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Viewport } from '@app-types/viewport';
import { ORIGIN } from '@services/geometry/vectors';
import { toScreenPosition } from '@services/viewport/viewport';
import { colors } from '@theme/theme';

interface Props {
  viewport: Viewport;
}

/** The lines x = 0 and y = 0. */
export default function OriginAxes({ viewport }: Props): ReactElement {
  const { x, y } = toScreenPosition(ORIGIN, viewport);
  return (
    <Path
      d={`M0 ${y} H${viewport.width} M${x} 0 V${viewport.height}`}
      stroke={colors.gridDot}
      strokeWidth={0.75}
    />
  );
}
