import type { ReactElement } from 'react';

import type { Position } from '@app-types/geometry';
import { BASE_STEP } from '@services/grading/steps';
import { getSizeColor } from '@theme/sizePalette';
import { colors } from '@theme/theme';

import PointDots from './PointDots';

interface Props {
  steps: readonly number[];
  getPosition(step: number): Position;
  pixelsPerMm: number;
}

/** The selected point, with a dot in each size's color where it moves to, for a `PatternSpace`. */
export default function PointTrail({ steps, getPosition, pixelsPerMm }: Props): ReactElement {
  const basePositions = [getPosition(BASE_STEP)];
  return (
    <>
      <PointDots
        positions={basePositions}
        pixelsPerMm={pixelsPerMm}
        radius={15}
        fill={colors.selectionHalo}
        stroke="none"
      />
      {steps.map((step) => (
        <PointDots
          key={step}
          positions={[getPosition(step)]}
          pixelsPerMm={pixelsPerMm}
          radius={4}
          fill={getSizeColor(step)}
          stroke={colors.card}
        />
      ))}
      <PointDots
        positions={basePositions}
        pixelsPerMm={pixelsPerMm}
        radius={6}
        fill={colors.primary}
        stroke={colors.card}
      />
    </>
  );
}
