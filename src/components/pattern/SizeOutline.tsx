import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Position } from '@app-types/geometry';
import type { LineKind } from '@app-types/grading';
import type { Piece } from '@app-types/style';
import { formatCompoundPathData } from '@services/geometry/pathData';
import { BASE_STEP } from '@services/grading/steps';
import { drawDarts } from '@services/nest/dartLegs';
import { drawBoundary, drawPiece } from '@services/nest/pieceDrawing';
import { formatScreenPathData } from '@services/viewport/levelOfDetail';
import { getSizeColor } from '@theme/sizePalette';
import { colors } from '@theme/theme';

export interface SizeOutlineProps {
  piece: Piece;
  step: number;
  pixelsPerMm: number;
  lineKind?: LineKind;
  /** The screen width of a size's line. The base size's line is twice as wide. */
  strokeWidth?: number;
  /** Also draws the notches and markings. */
  isDetailed?: boolean;
  /** A thin dashed line without fill, for a sew line inside its cut line. */
  isSecondary?: boolean;
  translation?: Position;
}

/** One size of a piece in that size's color, for a `PatternSpace`. */
export default memo(function SizeOutline({
  piece,
  step,
  pixelsPerMm,
  lineKind = 'sew',
  strokeWidth = 1.2,
  isDetailed = false,
  isSecondary = false,
  translation,
}: SizeOutlineProps): ReactElement {
  const isEmphasized = step === BASE_STEP && !isSecondary;
  const strokeWidthMm = strokeWidth / pixelsPerMm;
  const strokeProps = {
    stroke: getSizeColor(step),
    transform: translation && `translate(${translation.xMm} ${translation.yMm})`,
  };
  const detailPathData = isDetailed ? formatDetailPathData(piece, step, lineKind, pixelsPerMm) : '';
  return (
    <>
      <Path
        {...strokeProps}
        testID={`${lineKind}-line`}
        d={formatScreenPathData(drawBoundary(piece, step, lineKind), pixelsPerMm)}
        fill={isEmphasized ? colors.pieceFill : 'none'}
        strokeWidth={isEmphasized ? 2 * strokeWidthMm : strokeWidthMm}
        strokeDasharray={isSecondary ? [3 * strokeWidthMm, 3 * strokeWidthMm] : undefined}
      />
      {detailPathData !== '' && (
        <Path {...strokeProps} d={detailPathData} strokeWidth={strokeWidthMm} />
      )}
    </>
  );
});

function formatDetailPathData(
  piece: Piece,
  step: number,
  lineKind: LineKind,
  pixelsPerMm: number,
): string {
  const { notches, markings } = drawPiece(piece, step, lineKind);
  const markingPathData = markings.flatMap(({ paths }) =>
    paths.map((path) => formatScreenPathData(path, pixelsPerMm)),
  );
  const dartLegs = lineKind === 'cut' ? drawDarts(piece, step).map((dart) => dart.legs) : [];
  return formatCompoundPathData([...notches, ...dartLegs]) + markingPathData.join('');
}
