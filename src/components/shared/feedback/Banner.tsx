import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@theme/layout';
import { colors, radius, spacing, tones } from '@theme/theme';

import Text from '../content/Text';

interface Props {
  message: string;
  tone?: 'primary' | 'warning' | 'danger';
  /** A link button at the end of the banner. */
  action?: ReactNode;
}

export default function Banner({ message, tone = 'warning', action }: Props): ReactElement {
  const { foreground, background } = tones[tone];
  const Icon = tone === 'primary' ? Info : TriangleAlert;
  return (
    <View
      aria-live="polite"
      style={[layout.row, styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon size={17} color={colors[foreground]} />
      <Text variant="caption" color={foreground} style={[layout.fill, styles.message]}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.input },
  message: { paddingVertical: 10 },
});
