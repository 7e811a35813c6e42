import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, type Tone, tones } from '@theme/theme';

import Text from '../content/Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export default function Badge({ label, tone, icon: Icon }: BadgeProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {Icon && <Icon size={13} strokeWidth={2.25} color={colors[foreground]} />}
      <Text variant="footnote" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
});
