import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Piece, Point } from '@app-types/style';
import OutlineBadge from '@components/piece/OutlineBadge';
import Text from '@components/shared/content/Text';
import { useUnit } from '@hooks/useUnit';
import { findOutlineProblem, MIN_OUTLINE_POINT_COUNT } from '@services/audit/outlineCheck';
import { BASE_STEP } from '@services/grading/steps';
import { layout } from '@theme/layout';
import { colors, radius, spacing } from '@theme/theme';

import { formatPosition } from '../../formatPosition';
import type { ActiveDrag } from '../../hooks/usePieceDrag';

interface Props {
  piece: Piece;
  selectedPoint: Point | undefined;
  activeDrag: ActiveDrag | null;
  isDrawing: boolean;
}

function getHint(pointCount: number, isDrawing: boolean): string {
  if (!isDrawing) return 'Drag points and edges';
  if (pointCount === 0) return 'Tap to place the first point';
  return pointCount < MIN_OUTLINE_POINT_COUNT
    ? 'Tap to place the next point'
    : 'Keep tapping, or tap point 1 to finish';
}

/** The bottom line of the drawing: a live readout or a hint, and the closed-outline status. */
export default function CanvasStatus({
  piece,
  selectedPoint,
  activeDrag,
  isDrawing,
}: Props): ReactElement {
  const unit = useUnit();
  const position = activeDrag?.position ?? (isDrawing ? undefined : selectedPoint);
  return (
    <View style={[layout.row, styles.status]}>
      {position ? (
        <View style={[layout.row, styles.pill, styles.readout]}>
          <Text variant="footnote" color="onSolid" numberOfLines={1} style={layout.shrink}>
            {activeDrag?.target.label ?? selectedPoint?.name}
          </Text>
          <Text variant="footnote" color="primaryTint" numberOfLines={1} style={styles.coordinates}>
            {formatPosition(position, unit)}
          </Text>
        </View>
      ) : (
        <Text
          variant="footnote"
          color={isDrawing ? 'primary' : 'mutedText'}
          numberOfLines={1}
          style={styles.pill}
        >
          {getHint(piece.points.length, isDrawing)}
        </Text>
      )}
      {!isDrawing && <OutlineBadge isClosed={!findOutlineProblem(piece, BASE_STEP)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  pill: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: colors.translucentCard,
  },
  readout: { backgroundColor: colors.text },
  coordinates: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
