import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useBackButton } from '@hooks/useBackButton';
import { useOverlayTransition } from '@hooks/useOverlayTransition';
import { layout } from '@theme/layout';
import { colors, radius, spacing } from '@theme/theme';

import Text from '../content/Text';

interface Props {
  title: string;
  onBack(): void;
  enterDelayMs?: number;
  children: ReactNode;
}

export default function Dialog({ title, onBack, enterDelayMs, children }: Props): ReactElement {
  const visibility = useOverlayTransition(enterDelayMs);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(visibility.get(), [0, 1], [0.94, 1]) }],
  }));
  useBackButton(onBack);

  return (
    <Animated.View style={[layout.centered, styles.scrim, scrimStyle]}>
      <Animated.View
        role="alertdialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onBack}
        style={[styles.card, cardStyle]}
      >
        <Text variant="title" role="heading">
          {title}
        </Text>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, padding: spacing.xl, backgroundColor: colors.scrim },
  card: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '90%',
    gap: spacing.md,
    padding: 20,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
