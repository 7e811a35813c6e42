import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Position } from '@app-types/geometry';
import { colors } from '@theme/theme';

interface Props {
  positions: readonly Position[];
  pixelsPerMm: number;
  /** In pixels. */
  radius?: number;
  fill?: string;
  stroke?: string;
}

/** Circles of a fixed screen size, drawn as one path, for a `PatternSpace`. */
export default function PointDots({
  positions,
  pixelsPerMm,
  radius = 3.5,
  fill = colors.card,
  stroke = colors.text,
}: Props): ReactElement | null {
  if (positions.length === 0) return null;
  const radiusMm = radius / pixelsPerMm;
  const halfCircle = `a${radiusMm} ${radiusMm} 0 1 0`;
  const circle = `${halfCircle} ${2 * radiusMm} 0 ${halfCircle} ${-2 * radiusMm} 0`;
  const pathData = positions.map(({ xMm, yMm }) => `M${xMm - radiusMm} ${yMm} ${circle}`).join(' ');
  return (
    <Path
      testID="point-dots"
      d={pathData}
      fill={fill}
      stroke={stroke}
      strokeWidth={1.5 / pixelsPerMm}
    />
  );
}
