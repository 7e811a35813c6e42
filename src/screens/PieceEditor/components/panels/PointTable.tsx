import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { DIRECTIONS } from '@components/rule/directions';
import Card from '@components/shared/content/Card';
import Text from '@components/shared/content/Text';
import { useAppContext } from '@hooks/useAppContext';
import { useUnit } from '@hooks/useUnit';
import { layout } from '@theme/layout';
import { colors, dimensions } from '@theme/theme';

import { panelStyles, POINT_ROW_HEIGHT } from './panelStyles';
import PointRow from './PointRow';
import { useReorderPoint } from '../../hooks/useReorderPoint';
import type { SelectionProps } from '../../selection';

export default function PointTable({
  piece,
  selectedPoint,
  onSelectPoint,
}: SelectionProps): ReactElement {
  const { haptics } = useAppContext().dependencies;
  const unit = useUnit();
  const reorderPoint = useReorderPoint(piece);
  const [dropCount, setDropCount] = useState(0);
  const listRef = useRef<FlatList>(null);
  const selectedIndex = piece.points.findIndex((point) => point === selectedPoint);

  useEffect(() => {
    if (selectedIndex !== -1)
      listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [selectedIndex]);

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    reorderPoint(from, to);
    // The list puts a dropped row back only when it renders, which a canceled reorder would not cause.
    setDropCount(dropCount + 1);
    haptics.playLightImpact();
  }

  return (
    <Card isFlush style={panelStyles.card}>
      <View aria-hidden style={styles.headings}>
        <Text variant="footnote" color="mutedText" align="center" style={panelStyles.buttonColumn}>
          #
        </Text>
        <Text variant="footnote" color="mutedText" style={layout.fill}>
          Name
        </Text>
        {Object.entries(DIRECTIONS).map(([axis, { positive }]) => (
          <View key={axis} style={[panelStyles.coordinateColumn, styles.axisHeading]}>
            <positive.icon size={12} color={colors.mutedText} />
            <Text variant="footnote" color="mutedText">
              {axis} {unit}
            </Text>
          </View>
        ))}
      </View>
      <ReorderableList
        ref={listRef}
        testID="point-table"
        data={[...piece.points]}
        keyExtractor={(point) => point.id}
        renderItem={({ item, index }) => (
          <PointRow
            point={item}
            number={index + 1}
            isSelected={item === selectedPoint}
            onSelect={onSelectPoint}
          />
        )}
        getItemLayout={(_, index) => ({
          index,
          length: POINT_ROW_HEIGHT,
          offset: index * POINT_ROW_HEIGHT,
        })}
        windowSize={7}
        onReorder={handleReorder}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  headings: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: dimensions.minTarget,
  },
  axisHeading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
});
