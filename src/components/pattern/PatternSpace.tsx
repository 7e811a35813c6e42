import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';

import type { Position } from '@app-types/geometry';
import type { Viewport } from '@app-types/viewport';
import { ORIGIN } from '@services/geometry/vectors';
import { toScreenPosition } from '@services/viewport/viewport';

interface Props {
  viewport: Viewport;
  translation?: Position;
  children: ReactNode;
}

/** Draws `children` in mm. Divide a stroke width by `pixelsPerMm` to keep its screen size. */
export default function PatternSpace({
  viewport,
  translation = ORIGIN,
  children,
}: Props): ReactElement {
  const { x, y } = toScreenPosition(translation, viewport);
  const scale = viewport.pixelsPerMm;
  return (
    <G
      transform={`matrix(${scale} 0 0 ${scale} ${x} ${y})`}
      fill="none"
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      {children}
    </G>
  );
}
