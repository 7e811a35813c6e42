import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, dimensions, radius, shadows } from '@theme/theme';

import Touchable from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: 'raised' | 'filled' | 'plain';
  /** Makes the button a toggle. */
  isSelected?: boolean;
  disabled?: boolean;
}

export default function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'raised',
  isSelected,
  disabled,
}: Props): ReactElement {
  const idleColor = variant === 'raised' ? colors.primary : colors.mutedText;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant], isSelected && styles.selected]}
    >
      <Icon size={20} color={isSelected ? colors.onSolid : idleColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: dimensions.minTarget,
    height: dimensions.minTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  raised: { backgroundColor: colors.card, boxShadow: shadows.control },
  filled: { backgroundColor: colors.input },
  plain: {},
  selected: { backgroundColor: colors.primary },
});
