import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Path as PatternPath, Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import PointDots from '@components/pattern/PointDots';
import StaticCanvas from '@components/pattern/StaticCanvas';
import { formatPathData } from '@services/geometry/pathData';
import { colors } from '@theme/theme';

import BaseDrawing, { computeDrawingBounds } from '../canvas/BaseDrawing';

interface Props {
  /** The piece as the form would save it. */
  piece: Piece;
  highlightedPositions?: readonly Position[];
  highlightedPath?: PatternPath;
}

/** The live drawing at the top of the editor's forms. */
export default function SheetDrawing({
  piece,
  highlightedPositions = [],
  highlightedPath,
}: Props): ReactElement {
  return (
    <StaticCanvas
      label={`Preview of ${piece.name}`}
      hasGrid
      contentBounds={computeDrawingBounds(piece)}
      renderContent={(viewport) => (
        <BaseDrawing piece={piece} viewport={viewport}>
          {highlightedPath && (
            <Path
              d={formatPathData(highlightedPath)}
              stroke={colors.rose}
              strokeWidth={3.5 / viewport.pixelsPerMm}
            />
          )}
          <PointDots
            positions={highlightedPositions}
            pixelsPerMm={viewport.pixelsPerMm}
            radius={5}
            fill={colors.rose}
            stroke={colors.card}
          />
        </BaseDrawing>
      )}
    />
  );
}
