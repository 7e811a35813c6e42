import { memo, type ReactElement, useRef } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Piece, Size } from '@app-types/style';
import Text from '@components/shared/content/Text';
import { useBaseSizeCentering } from '@hooks/useBaseSizeCentering';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { MIN_OUTLINE_POINT_COUNT } from '@services/audit/outlineCheck';
import { computePerimeterMm } from '@services/grading/perimeter';
import { BASE_STEP } from '@services/grading/steps';
import { formatMeasuredDifference, formatMeasuredLength } from '@services/units/formatLength';
import { layout } from '@theme/layout';
import { colors, spacing } from '@theme/theme';

import { tableStyles } from './tableStyles';
import type { TableColumns } from './useTableColumns';

interface SizeColumnProps {
  pieces: readonly Piece[];
  size: Size;
  width: number;
}

interface Props {
  pieces: readonly Piece[];
  columns: TableColumns;
}

/** The matrix's pinned piece names and its size columns, which are computed as they scroll in. */
export default function PerimeterBody({
  pieces,
  columns: { pinnedWidth, columnWidth, handleScroll },
}: Props): ReactElement {
  const { sizes } = useStyleTree();
  const listRef = useRef<FlatList<Size>>(null);
  const centeringProps = useBaseSizeCentering(sizes, (offset) =>
    listRef.current?.scrollToOffset({ offset, animated: false }),
  );
  return (
    <View style={[tableStyles.body, tableStyles.columns]}>
      <View aria-hidden style={[styles.pinnedColumn, { width: pinnedWidth }]}>
        {pieces.map(({ id, name }) => (
          <View
            key={id}
            style={[layout.topDivider, styles.row, tableStyles.pinnedCell, styles.name]}
          >
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
          </View>
        ))}
      </View>
      <Animated.FlatList
        ref={listRef}
        {...centeringProps}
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
    <View style={[{ width }, isBase && tableStyles.base]}>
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
            style={[layout.topDivider, styles.row, tableStyles.cell, styles.figures]}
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
  pinnedColumn: { borderRightWidth: 1, borderRightColor: colors.divider },
  row: { height: 54, justifyContent: 'center' },
  name: { paddingRight: spacing.xs },
  figures: { alignItems: 'flex-end' },
});
