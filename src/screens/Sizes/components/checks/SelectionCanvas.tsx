import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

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

const DOT_SPACING_PIXELS = 9;
/** When fewer of the points have room for a dot, full-size dots would cover the highlights. */
const MIN_SPACED_FRACTION = 0.75;
const CANVAS_INSETS = { bottom: 20, left: 60 };

/** One piece in its base size, on which the user taps edges or points. */
export default function SelectionCanvas({
  piece,
  highlights,
  selectedPosition,
  onTap,
}: Props): ReactElement {
  // An open keyboard shrinks the canvas below a usable size, so a tap only dismisses the keyboard.
  function handleTap(position: Position, viewport: Viewport): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onTap(position, viewport);
  }

  function renderPiece(viewport: Viewport): ReactElement {
    const { pixelsPerMm } = viewport;
    const spacedPoints = selectSpacedItems(piece.points, DOT_SPACING_PIXELS / pixelsPerMm);
    const isDense = spacedPoints.length < piece.points.length * MIN_SPACED_FRACTION;
    return (
      <HighlightedPiece piece={piece} highlights={highlights} viewport={viewport}>
        <PointDots positions={spacedPoints} pixelsPerMm={pixelsPerMm} radius={isDense ? 1 : 3} />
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
      onTap={handleTap}
    />
  );
}
