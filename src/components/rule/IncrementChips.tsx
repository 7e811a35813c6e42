import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Increment } from '@app-types/style';
import Text from '@components/shared/content/Text';
import { useUnit } from '@hooks/useUnit';
import { formatSignedLength } from '@services/units/formatLength';
import { colors, spacing } from '@theme/theme';

import { type Axis, DIRECTIONS } from './directions';

export const INCREMENT_CHIP_WIDTH = 60;

interface Props {
  increment: Increment;
}

export default function IncrementChips({ increment }: Props): ReactElement {
  return (
    <View style={styles.chips}>
      <AxisChip axis="x" lengthMm={increment.dxPerStepMm} />
      <AxisChip axis="y" lengthMm={increment.dyPerStepMm} />
    </View>
  );
}

function AxisChip({ axis, lengthMm }: { axis: Axis; lengthMm: number }): ReactElement {
  const unit = useUnit();
  const isMoving = lengthMm !== 0;
  const Icon = DIRECTIONS[axis][lengthMm < 0 ? 'negative' : 'positive'].icon;
  return (
    <View style={[styles.chip, isMoving && styles.movingChip]}>
      {isMoving && <Icon size={12} strokeWidth={2.5} color={colors.primary} />}
      <Text variant="label" color={isMoving ? 'primary' : 'mutedText'}>
        {formatSignedLength(lengthMm, unit)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.xs },
  chip: {
    minWidth: INCREMENT_CHIP_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.input,
  },
  movingChip: { backgroundColor: colors.primaryTint },
});
