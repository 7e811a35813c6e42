import type { ReactElement } from 'react';

import type { Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import type { Viewport } from '@app-types/viewport';
import PointDots from '@components/pattern/PointDots';
import ZoomableCanvas from '@components/pattern/ZoomableCanvas';
import { BASE_STEP } from '@services/grading/steps';
import { computePieceBounds } from '@services/nest/pieceDrawing';
import { selectSpacedItems } from '@services/viewport/levelOfDetail';
import { colors } from '@theme/theme';

import type { Highlight } from './checkSummary';
import HighlightedPiece from './HighlightedPiece';

interface Props {
  piece: Piece;
  highlights: readonly Highlight[];
  selectedPosition?: Position;
  onTap(position: Position, viewport: Viewport): void;
}

/** The `drawingHeightFraction` of a form around this canvas. */
export const SELECTION_CANVAS_HEIGHT_FRACTION = 0.29;

const MIN_DOT_SPACING = 9;
const CANVAS_INSETS = { bottom: 20, left: 60 };

/** One piece in its base size, on which the user taps edges or points. */
export default function SelectionCanvas({
  piece,
  highlights,
  selectedPosition,
  onTap,
}: Props): ReactElement {
  function renderPiece(viewport: Viewport): ReactElement {
    const { pixelsPerMm } = viewport;
    const spacedPoints = selectSpacedItems(piece.points, MIN_DOT_SPACING / pixelsPerMm);
    return (
      <HighlightedPiece piece={piece} highlights={highlights} viewport={viewport}>
        <PointDots positions={spacedPoints} pixelsPerMm={pixelsPerMm} radius={3} />
        <PointDots
          positions={selectedPosition ? [selectedPosition] : []}
          pixelsPerMm={pixelsPerMm}
          radius={9}
          fill={colors.selectionHalo}
          stroke={colors.primary}
        />
      </HighlightedPiece>
    );
  }

  return (
    <ZoomableCanvas
      key={piece.id}
      label={`Drawing of ${piece.name}`}
      surface="drawingArea"
      contentBounds={computePieceBounds(piece, [BASE_STEP], 'sew')}
      insets={CANVAS_INSETS}
      renderContent={renderPiece}
      onTap={onTap}
    />
  );
}
