import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { Bounds } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import type { Viewport } from '@app-types/viewport';
import PatternSpace from '@components/pattern/PatternSpace';
import PieceAnnotations from '@components/pattern/PieceAnnotations';
import SizeOutline from '@components/pattern/SizeOutline';
import { findOutlineProblem, MIN_OUTLINE_POINT_COUNT } from '@services/audit/outlineCheck';
import { hasSeparateCutLine } from '@services/cutLine/allowance';
import { computeCutLine } from '@services/cutLine/cutLine';
import { mergeBounds } from '@services/geometry/bounds';
import { formatCompoundPathData } from '@services/geometry/pathData';
import { getEdgePath } from '@services/grading/outline';
import { BASE_STEP } from '@services/grading/steps';
import { computePieceBounds } from '@services/nest/pieceDrawing';
import { formatScreenPathData } from '@services/viewport/levelOfDetail';
import { colors } from '@theme/theme';

import OriginAxes from './OriginAxes';

interface Props {
  piece: Piece;
  viewport: Viewport;
  /** Draws the edges that keep the outline from closing in the danger color. */
  isProblemMarked?: boolean;
  /** Drawn over the piece, in mm. */
  children?: ReactNode;
}

/** The paper that is shown until a piece has an outline: room for a bodice. */
const BLANK_PAPER_BOUNDS: Bounds = { minXMm: 0, minYMm: 0, maxXMm: 300, maxYMm: 480 };

export function computeDrawingBounds(piece: Piece): Bounds {
  const bounds = computePieceBounds(piece, [BASE_STEP], 'cut');
  return piece.points.length < MIN_OUTLINE_POINT_COUNT
    ? mergeBounds([bounds, BLANK_PAPER_BOUNDS])
    : bounds;
}

/** The base size of a piece with its notches, markings, grainline and fold marks. */
export default function BaseDrawing({
  piece,
  viewport,
  isProblemMarked = false,
  children,
}: Props): ReactElement {
  const { pixelsPerMm } = viewport;
  const problem = findOutlineProblem(piece, BASE_STEP);
  const problemEdges =
    problem?.edgeIndexes.map((edgeIndex) => getEdgePath(piece, BASE_STEP, edgeIndex)) ?? [];
  return (
    <>
      <OriginAxes viewport={viewport} />
      <PatternSpace viewport={viewport}>
        {!problem && hasSeparateCutLine(piece) && (
          <Path
            d={formatScreenPathData(computeCutLine(piece, BASE_STEP), pixelsPerMm)}
            stroke={colors.annotation}
            strokeOpacity={0.6}
            strokeWidth={0.75 / pixelsPerMm}
          />
        )}
        <SizeOutline
          piece={piece}
          step={BASE_STEP}
          pixelsPerMm={pixelsPerMm}
          strokeWidth={1}
          isDetailed
        />
        <PieceAnnotations piece={piece} pixelsPerMm={pixelsPerMm} />
        {isProblemMarked && problemEdges.length > 0 && (
          <Path
            d={formatCompoundPathData(problemEdges)}
            stroke={colors.danger}
            strokeWidth={3 / pixelsPerMm}
          />
        )}
        {children}
      </PatternSpace>
    </>
  );
}
