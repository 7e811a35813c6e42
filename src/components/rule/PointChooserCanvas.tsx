import type { ReactElement } from 'react';

import type { Position } from '@app-types/geometry';
import type { Piece, Point } from '@app-types/style';
import type { Viewport } from '@app-types/viewport';
import PatternSpace from '@components/pattern/PatternSpace';
import PointDots from '@components/pattern/PointDots';
import SizeOutline from '@components/pattern/SizeOutline';
import ZoomableCanvas from '@components/pattern/ZoomableCanvas';
import { BASE_STEP } from '@services/grading/steps';
import { computePieceBounds } from '@services/nest/pieceDrawing';
import type { LocatedPoint } from '@services/records/lookup';
import { findTouchedItem } from '@services/viewport/hitTesting';
import { colors } from '@theme/theme';

interface Props {
  piece: Piece;
  /** The point whose rule is copied. It is marked when it is on `piece`. */
  source: LocatedPoint;
  /** The points of `piece` that can be chosen. */
  points: readonly Point[];
  selectedPointIds: ReadonlySet<string>;
  onToggle(point: Point): void;
}

export default function PointChooserCanvas({
  piece,
  source,
  points,
  selectedPointIds,
  onToggle,
}: Props): ReactElement {
  function handleTap(position: Position, viewport: Viewport): void {
    const point = findTouchedItem(points, position, viewport);
    if (point) onToggle(point);
  }

  function renderContent(viewport: Viewport): ReactElement {
    const { pixelsPerMm } = viewport;
    return (
      <PatternSpace viewport={viewport}>
        <SizeOutline
          piece={piece}
          step={BASE_STEP}
          pixelsPerMm={pixelsPerMm}
          strokeWidth={0.9}
          isDetailed
        />
        <PointDots
          positions={points}
          pixelsPerMm={pixelsPerMm}
          radius={5}
          stroke={colors.primary}
        />
        <PointDots
          positions={points.filter(({ id }) => selectedPointIds.has(id))}
          pixelsPerMm={pixelsPerMm}
          radius={8}
          fill={colors.primary}
          stroke={colors.card}
        />
        {piece === source.piece && (
          <PointDots
            positions={[source.point]}
            pixelsPerMm={pixelsPerMm}
            radius={6}
            fill={colors.rose}
            stroke={colors.card}
          />
        )}
      </PatternSpace>
    );
  }

  return (
    <ZoomableCanvas
      key={piece.id}
      label={`Points of ${piece.name}`}
      surface="drawingArea"
      contentBounds={computePieceBounds(piece, [BASE_STEP], 'sew')}
      renderContent={renderContent}
      onTap={handleTap}
    />
  );
}
