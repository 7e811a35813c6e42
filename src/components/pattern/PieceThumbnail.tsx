import PenTool from 'lucide-react-native/icons/pen-tool';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import type { Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import { BASE_STEP } from '@services/grading/steps';
import { computePieceBounds, drawBoundary } from '@services/nest/pieceDrawing';
import { formatScreenPathData } from '@services/viewport/levelOfDetail';
import { createUniformInsets, fitViewport } from '@services/viewport/viewport';
import { layout } from '@theme/layout';
import { colors, radius } from '@theme/theme';

import PatternSpace from './PatternSpace';

interface Props {
  piece: Piece;
  /** The width and height. */
  size: number;
  /** Marks the position that the row is about. */
  highlight?: Position;
}

export default memo(function PieceThumbnail({ piece, size, highlight }: Props): ReactElement {
  const frameSize = { width: size, height: size };
  const padding = createUniformInsets(size / 8);
  const viewport = fitViewport(computePieceBounds(piece, [BASE_STEP], 'sew'), frameSize, padding);
  const { pixelsPerMm } = viewport;
  return (
    <View aria-hidden style={[layout.centered, styles.frame, frameSize]}>
      {piece.points.length === 0 ? (
        <PenTool size={size / 3} color={colors.primary} />
      ) : (
        <Svg {...frameSize}>
          <PatternSpace viewport={viewport}>
            <Path
              d={formatScreenPathData(drawBoundary(piece, BASE_STEP, 'sew'), pixelsPerMm)}
              fill={colors.card}
              stroke={colors.primary}
              strokeWidth={1.25 / pixelsPerMm}
            />
            {highlight && (
              <Circle
                cx={highlight.xMm}
                cy={highlight.yMm}
                r={3 / pixelsPerMm}
                fill={colors.rose}
              />
            )}
          </PatternSpace>
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: radius.input, backgroundColor: colors.primaryTint, pointerEvents: 'none' },
});
