import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Piece } from '@app-types/style';
import { formatCompoundPathData } from '@services/geometry/pathData';
import { BASE_STEP } from '@services/grading/steps';
import { drawFoldMarks, drawGrainline } from '@services/nest/annotations';
import { colors } from '@theme/theme';

interface Props {
  piece: Piece;
  pixelsPerMm: number;
}

/** The grainline and the fold marks, for a `PatternSpace`. */
export default function PieceAnnotations({ piece, pixelsPerMm }: Props): ReactElement | null {
  const paths = [...drawGrainline(piece), ...drawFoldMarks(piece, BASE_STEP)];
  if (paths.length === 0) return null;
  return (
    <Path
      d={formatCompoundPathData(paths)}
      stroke={colors.annotation}
      strokeWidth={1.1 / pixelsPerMm}
    />
  );
}
