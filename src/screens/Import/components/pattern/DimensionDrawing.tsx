import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Bounds } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import PatternSpace from '@components/pattern/PatternSpace';
import SizeOutline from '@components/pattern/SizeOutline';
import StaticCanvas from '@components/pattern/StaticCanvas';
import { BASE_STEP } from '@services/grading/steps';
import { computeOutlineBounds, type Dimension } from '@services/import/pieceDimensions';
import { colors, spacing } from '@theme/theme';

interface Props {
  piece: Piece;
  dimension: Dimension;
}

const LINE_OFFSET_PIXELS = 8;

/** A piece with a dimension line along its full width or height. */
export default function DimensionDrawing({ piece, dimension }: Props): ReactElement {
  const bounds = computeOutlineBounds(piece);
  return (
    <StaticCanvas
      label={`The ${dimension} of ${piece.name}`}
      contentBounds={bounds}
      padding={spacing.lg}
      renderContent={(viewport) => (
        <PatternSpace viewport={viewport}>
          <SizeOutline
            piece={piece}
            step={BASE_STEP}
            pixelsPerMm={viewport.pixelsPerMm}
            strokeWidth={0.7}
          />
          <Path
            d={formatDimensionLine(bounds, dimension, LINE_OFFSET_PIXELS / viewport.pixelsPerMm)}
            stroke={colors.rose}
            strokeWidth={2 / viewport.pixelsPerMm}
          />
        </PatternSpace>
      )}
    />
  );
}

/** Path data of a line `offsetMm` outside `bounds`, with a tick across each end. */
function formatDimensionLine(bounds: Bounds, dimension: Dimension, offsetMm: number): string {
  const { minXMm, minYMm, maxXMm, maxYMm } = bounds;
  if (dimension === 'width') {
    const ticks = [minXMm, maxXMm].map((xMm) => `M${xMm} ${maxYMm + offsetMm / 2}v${offsetMm}`);
    return `M${minXMm} ${maxYMm + offsetMm}H${maxXMm}${ticks.join('')}`;
  }
  const ticks = [minYMm, maxYMm].map((yMm) => `M${maxXMm + offsetMm / 2} ${yMm}h${offsetMm}`);
  return `M${maxXMm + offsetMm} ${minYMm}V${maxYMm}${ticks.join('')}`;
}
