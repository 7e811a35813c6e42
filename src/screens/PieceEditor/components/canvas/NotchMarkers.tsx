import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Piece } from '@app-types/style';
import { formatCompoundPathData } from '@services/geometry/pathData';
import { createOpenPath } from '@services/geometry/paths';
import { moveAlong, rotateQuarterTurn } from '@services/geometry/vectors';
import { BASE_STEP } from '@services/grading/steps';
import { gradeNotches } from '@services/nest/notches';
import { colors } from '@theme/theme';

interface Props {
  piece: Piece;
  pixelsPerMm: number;
}

const TICK_LENGTH_PIXELS = 17;
const TICK_OFFSETS_PIXELS = { single: [0], double: [-2.5, 2.5] };

/** Notches at a fixed screen size. At true size, the numbers of their points would cover them. */
export default function NotchMarkers({ piece, pixelsPerMm }: Props): ReactElement | null {
  const ticks = gradeNotches(piece, BASE_STEP, 'sew').flatMap(({ type, position, direction }) =>
    TICK_OFFSETS_PIXELS[type].map((offsetPixels) => {
      const start = moveAlong(position, rotateQuarterTurn(direction), offsetPixels / pixelsPerMm);
      return createOpenPath(start, moveAlong(start, direction, TICK_LENGTH_PIXELS / pixelsPerMm));
    }),
  );
  if (ticks.length === 0) return null;
  return (
    <Path d={formatCompoundPathData(ticks)} stroke={colors.violet} strokeWidth={2 / pixelsPerMm} />
  );
}
