import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import type { Point } from '@app-types/style';
import Touchable from '@components/shared/buttons/Touchable';
import Text from '@components/shared/content/Text';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useUnit } from '@hooks/useUnit';
import { formatLength } from '@services/units/formatLength';
import { layout } from '@theme/layout';
import { colors, radius } from '@theme/theme';

import { panelStyles, POINT_ROW_HEIGHT } from './panelStyles';
import { formatPosition } from '../../formatPosition';
import PointSheet from '../sheets/PointSheet';

interface Props {
  point: Point;
  number: number;
  isSelected: boolean;
  onSelect(pointId: string): void;
}

/** Keeps a browser from scrolling the list when a drag starts on the handle. */
const HANDLE_TOUCH_STYLE = { touchAction: 'none' } as ViewStyle;

export default memo(function PointRow({
  point,
  number,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const unit = useUnit();
  const openOverlay = useOpenOverlay();
  const startDrag = useReorderableDrag();

  function editPoint(): void {
    onSelect(point.id);
    openOverlay(<PointSheet pointId={point.id} />);
  }

  return (
    <View style={[layout.topDivider, styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        role="radio"
        aria-label={`Point ${number}, ${point.name}`}
        aria-checked={isSelected}
        onPress={() => onSelect(point.id)}
        style={panelStyles.buttonColumn}
      >
        <View style={[layout.centered, styles.number, isSelected && styles.selectedNumber]}>
          <Text variant="footnote" color={isSelected ? 'onSolid' : 'primary'}>
            {number}
          </Text>
        </View>
      </Touchable>
      <Touchable
        aria-label={`Edit ${point.name}`}
        accessibilityHint={formatPosition(point, unit)}
        onPress={editPoint}
        style={[layout.fill, styles.cells]}
      >
        <Text variant="strong" numberOfLines={2} style={[layout.fill, styles.name]}>
          {point.name}
        </Text>
        <Text variant="figure" align="right" style={panelStyles.coordinateColumn}>
          {formatLength(point.xMm, unit)}
        </Text>
        <Text variant="figure" align="right" style={panelStyles.coordinateColumn}>
          {formatLength(point.yMm, unit)}
        </Text>
      </Touchable>
      {/* A screen reader reorders with "Move up" and "Move down" in the point's form. */}
      <Pressable
        aria-hidden
        testID={`reorder-${point.name}`}
        onPressIn={startDrag}
        style={[panelStyles.buttonColumn, HANDLE_TOUCH_STYLE]}
      >
        <GripVertical size={18} color={colors.annotation} />
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { height: POINT_ROW_HEIGHT, flexDirection: 'row', backgroundColor: colors.card },
  selectedRow: { backgroundColor: colors.primaryTint },
  number: {
    minWidth: 26,
    height: 26,
    paddingHorizontal: 3,
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
  selectedNumber: { backgroundColor: colors.primary },
  cells: { flexDirection: 'row', alignItems: 'center' },
  name: { lineHeight: 17 },
});
