import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { layout } from '@theme/layout';
import { type ColorName, colors, dimensions, radius, spacing } from '@theme/theme';

import Touchable from './Touchable';
import Text from '../content/Text';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger' | 'dangerTinted' | 'link';

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  isCompact?: boolean;
  disabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onSolid',
  secondary: 'text',
  tinted: 'primary',
  danger: 'onSolid',
  dangerTinted: 'danger',
  link: 'primary',
};

export default function Button({
  label,
  onPress,
  icon: Icon,
  variant = 'primary',
  isCompact = variant === 'link',
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
    >
      {Icon && <Icon size={isCompact ? 16 : 20} color={colors[labelColor]} style={styles.icon} />}
      <Text
        variant={isCompact ? 'strong' : 'heading'}
        color={labelColor}
        align="center"
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  compact: { minHeight: dimensions.minTarget, gap: 6, paddingHorizontal: 14 },
  icon: { flexShrink: 0 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.primaryTint },
  danger: { backgroundColor: colors.danger },
  dangerTinted: { backgroundColor: colors.dangerTint },
  link: { minWidth: dimensions.minTarget, paddingHorizontal: spacing.xs },
});
