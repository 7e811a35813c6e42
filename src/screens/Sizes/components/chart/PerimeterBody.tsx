import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';

import type { Piece, Size } from '@app-types/style';
import Text from '@components/shared/content/Text';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { MIN_OUTLINE_POINT_COUNT } from '@services/audit/outlineCheck';
import { computePerimeterMm } from '@services/grading/perimeter';
import { BASE_STEP } from '@services/grading/steps';
import { formatMeasuredDifference, formatMeasuredLength } from '@services/units/formatLength';
import { layout } from '@theme/layout';
import { colors, radius, spacing } from '@theme/theme';

import type { PerimeterColumns } from './usePerimeterColumns';

interface SizeColumnProps {
  pieces: readonly Piece[];
  size: Size;
  width: number;
}

interface Props {
  pieces: readonly Piece[];
  columns: PerimeterColumns;
}

/** The matrix's pinned piece names and its size columns, which are computed as they scroll in. */
export default function PerimeterBody({
  pieces,
  columns: { pinnedWidth, columnWidth, scrollOffset },
}: Props): ReactElement {
  const { sizes } = useStyleTree();
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.x),
  );
  return (
    <View style={styles.body}>
      <View aria-hidden style={[styles.pinnedColumn, { width: pinnedWidth }]}>
        {pieces.map(({ id, name }) => (
          <View key={id} style={[layout.topDivider, styles.cell, styles.pinnedCell]}>
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
          </View>
        ))}
      </View>
      <Animated.FlatList
        horizontal
        data={sizes}
        renderItem={({ item }) => <SizeColumn pieces={pieces} size={item} width={columnWidth} />}
        getItemLayout={(_, index) => ({ index, length: columnWidth, offset: index * columnWidth })}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        windowSize={3}
        bounces={false}
        onScroll={handleScroll}
      />
    </View>
  );
}

const SizeColumn = memo(function SizeColumn({
  pieces,
  size,
  width,
}: SizeColumnProps): ReactElement {
  const unit = useUnit();
  const isBase = size.step === BASE_STEP;
  return (
    <View style={[{ width }, isBase && styles.baseColumn]}>
      {pieces.map((piece) => {
        const perimeterMm = computePerimeterMm(piece, size.step);
        const hasOutline = piece.points.length >= MIN_OUTLINE_POINT_COUNT;
        const perimeterText = hasOutline ? formatMeasuredLength(perimeterMm, unit) : '–';
        const differenceText = isBase
          ? 'base'
          : formatMeasuredDifference(perimeterMm - computePerimeterMm(piece, BASE_STEP), unit);
        return (
          <View
            key={piece.id}
            accessible
            aria-label={`${piece.name}, ${size.name}: ${perimeterText} (${differenceText})`}
            style={[layout.topDivider, styles.cell]}
          >
            <Text variant="figure" numberOfLines={1}>
              {perimeterText}
            </Text>
            {hasOutline && (
              <Text variant="caption" color="mutedText" numberOfLines={1}>
                {differenceText}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  pinnedColumn: { borderRightWidth: 1, borderRightColor: colors.divider },
  baseColumn: { backgroundColor: colors.primaryTint },
  cell: { height: 54, alignItems: 'flex-end', justifyContent: 'center', paddingRight: 10 },
  pinnedCell: { alignItems: 'stretch', paddingLeft: 14, paddingRight: spacing.xs },
});
