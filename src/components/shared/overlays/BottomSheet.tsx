import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBackButton } from '@hooks/useBackButton';
import { useLayer, useOpenOverlay } from '@hooks/useOverlay';
import { useOverlayTransition } from '@hooks/useOverlayTransition';
import { layout } from '@theme/layout';
import { colors, dimensions, durationsMs, radius, spacing } from '@theme/theme';

import ConfirmationDialog from './ConfirmationDialog';
import IconButton from '../buttons/IconButton';
import TitleBlock from '../content/TitleBlock';

export interface BottomSheetProps {
  title: string;
  caption?: string;
  /** Closing the sheet asks first while this is true. */
  isDirty?: boolean;
  /** Takes the full height, for a list or a canvas. Otherwise the sheet fits its content. */
  isTall?: boolean;
  children: ReactNode;
}

const CLOSING_DRAG_DISTANCE = 100;
const CLOSING_DRAG_VELOCITY = 900;
const SLIDE_DISTANCE = 160;

/** The frame of every sheet. It has no padding or scrolling of its own; `FormSheet` adds them. */
export default function BottomSheet({
  title,
  caption,
  isDirty = false,
  isTall = false,
  children,
}: BottomSheetProps): ReactElement {
  const { closeLayer, isActive } = useLayer();
  const openOverlay = useOpenOverlay();
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const visibility = useOverlayTransition();
  const dragOffset = useSharedValue(0);

  function requestClose(): void {
    if (!isActive()) return;
    if (!isDirty) {
      closeLayer();
      return;
    }
    openOverlay(
      <ConfirmationDialog
        title="Discard changes?"
        message="What you entered here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={closeLayer}
      />,
    );
  }
  useBackButton(requestClose);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const isClosingDrag =
        translationY > CLOSING_DRAG_DISTANCE || velocityY > CLOSING_DRAG_VELOCITY;
      if (isClosingDrag) scheduleOnRN(requestClose);
      if (!isClosingDrag || isDirty) dragOffset.set(withTiming(0, { duration: durationsMs.fast }));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, visibility.get() * 2),
    transform: [{ translateY: dragOffset.get() + (1 - visibility.get()) * SLIDE_DISTANCE }],
  }));
  // The keyboard's offset is the negative of its height.
  const keyboardSpacerStyle = useAnimatedStyle(() => ({
    height: Math.max(bottomInset, -keyboardOffset.value),
  }));

  return (
    <View style={[styles.container, { paddingTop: topInset + spacing.sm }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable aria-hidden focusable={false} onPress={requestClose} style={layout.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={requestClose}
        style={[styles.sheet, isTall && layout.fill, sheetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <View style={layout.row}>
              <TitleBlock title={title} caption={caption} variant="title" maxLineCount={1} />
              <IconButton icon={X} label="Close" variant="filled" onPress={requestClose} />
            </View>
          </View>
        </GestureDetector>
        {children}
        <Animated.View style={keyboardSpacerStyle} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: dimensions.maxSheetWidth,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
});
