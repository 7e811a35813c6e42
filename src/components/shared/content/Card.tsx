import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, shadows, spacing } from '@theme/theme';

interface Props extends ViewProps {
  /** For content that reaches the card's edges, such as rows or a drawing. */
  isFlush?: boolean;
}

export default function Card({ isFlush = false, style, ...viewProps }: Props): ReactElement {
  return (
    <View style={[styles.card, isFlush ? styles.flush : styles.padded, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: shadows.card },
  flush: { overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
