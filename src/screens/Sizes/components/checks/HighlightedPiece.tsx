import type { ReactElement, ReactNode } from 'react';
import { Path, Text as SvgText } from 'react-native-svg';

import type { Piece } from '@app-types/style';
import type { Viewport } from '@app-types/viewport';
import PatternSpace from '@components/pattern/PatternSpace';
import PointDots from '@components/pattern/PointDots';
import { computeEdgeLabelPosition } from '@services/checks/edgeLabel';
import { formatCompoundPathData } from '@services/geometry/pathData';
import { gradePiece } from '@services/grading/gradePiece';
import { BASE_STEP } from '@services/grading/steps';
import { formatScreenPathData } from '@services/viewport/levelOfDetail';
import { toScreenPosition } from '@services/viewport/viewport';
import { fontFamilies } from '@theme/fonts';
import { colors } from '@theme/theme';

import type { Highlight } from './checkSummary';

interface Props {
  piece: Piece;
  /** Those of other pieces are ignored. */
  highlights: readonly Highlight[];
  viewport: Viewport;
  /** Drawn over the highlights, in mm. */
  children?: ReactNode;
}

interface HighlightProps {
  highlight: Highlight;
  viewport: Viewport;
}

const LETTER_SIZE = 12;
const LETTER_OFFSET = 11;

/** The base outline of a piece with the parts that a seam or a measurement covers. */
export default function HighlightedPiece({
  piece,
  highlights,
  viewport,
  children,
}: Props): ReactElement {
  const { pixelsPerMm } = viewport;
  const pieceHighlights = highlights.filter((highlight) => highlight.piece === piece);
  return (
    <>
      <PatternSpace viewport={viewport}>
        <Path
          d={formatScreenPathData(gradePiece(piece, BASE_STEP).outline, pixelsPerMm)}
          fill={colors.card}
          stroke={colors.annotation}
          strokeWidth={1.1 / pixelsPerMm}
        />
        {pieceHighlights.map((highlight, index) => (
          <HighlightLines key={index} highlight={highlight} viewport={viewport} />
        ))}
        {children}
      </PatternSpace>
      {pieceHighlights.map((highlight, index) => (
        <HighlightLetter key={index} highlight={highlight} viewport={viewport} />
      ))}
    </>
  );
}

function HighlightLines({ highlight, viewport: { pixelsPerMm } }: HighlightProps): ReactElement {
  const { paths, extensionPaths = [], endPositions = [] } = highlight;
  const color = colors[highlight.color];
  return (
    <>
      <Path d={formatCompoundPathData(paths)} stroke={color} strokeWidth={3.5 / pixelsPerMm} />
      {extensionPaths.length > 0 && (
        <Path
          d={formatCompoundPathData(extensionPaths)}
          stroke={color}
          strokeWidth={1 / pixelsPerMm}
          strokeDasharray={[3 / pixelsPerMm, 3 / pixelsPerMm]}
        />
      )}
      <PointDots positions={endPositions} pixelsPerMm={pixelsPerMm} radius={3} stroke={color} />
    </>
  );
}

function HighlightLetter({ highlight, viewport }: HighlightProps): ReactElement | null {
  const { piece, paths, letter, color } = highlight;
  const offsetMm = LETTER_OFFSET / viewport.pixelsPerMm;
  const position = letter && computeEdgeLabelPosition(piece, paths, offsetMm);
  if (!position) return null;
  const { x, y } = toScreenPosition(position, viewport);
  return (
    <SvgText
      x={x}
      y={y + LETTER_SIZE / 3}
      fill={colors[color]}
      fontFamily={fontFamilies.bold}
      fontSize={LETTER_SIZE}
      textAnchor="middle"
    >
      {letter}
    </SvgText>
  );
}
