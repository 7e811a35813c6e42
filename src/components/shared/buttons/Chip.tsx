import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '@theme/layout';
import { type ColorName, colors, dimensions, radius, spacing } from '@theme/theme';

import Touchable from './Touchable';
import Text from '../content/Text';

interface Props {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon: LucideIcon;
  iconColor?: ColorName;
}

/** A filter that is on or off. */
export default function Chip({
  label,
  isSelected,
  onPress,
  icon: Icon,
  iconColor = 'primary',
}: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Icon size={16} color={colors[isSelected ? 'onSolid' : iconColor]} />
      <Text
        variant="strong"
        color={isSelected ? 'onSolid' : 'text'}
        numberOfLines={1}
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: dimensions.minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary },
});
