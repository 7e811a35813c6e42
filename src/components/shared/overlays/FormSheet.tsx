import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardToolbar } from 'react-native-keyboard-controller';

import { type FormScope, FormScopeContext } from '@hooks/useFormScope';
import { useTypingField } from '@hooks/useTypingField';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';

import BottomSheet, { type BottomSheetProps } from './BottomSheet';
import KeyboardBar from './KeyboardBar';
import { useFieldScrolling } from './useFieldScrolling';

interface Props extends BottomSheetProps {
  /** A live drawing that stays pinned while the fields scroll. It fills the area that it is given. */
  drawing?: ReactNode;
  /** The height of `drawing` as a fraction of the window's height, while the keyboard is closed. */
  drawingHeightFraction?: number;
  /** A row of buttons that stays above the keyboard. */
  footer?: ReactNode;
}

/** The height that the keyboard, its bar, the header, one field and the footer need together. */
const TYPING_RESERVED_HEIGHT = 600;
const TYPING_DRAWING_HEIGHT = { min: 56, max: 120 };

/** A bottom sheet with scrolling content, which keeps the focused field above the keyboard. */
export default function FormSheet({
  drawing,
  drawingHeightFraction = 0.17,
  footer,
  children,
  ...sheetProps
}: Props): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const { typingField, reportFocus, finishTyping } = useTypingField();
  const { scrollViewRef, contentRef, scrollIntoView, handleScroll, handleLayout } =
    useFieldScrolling(typingField);
  const scope = useMemo(
    (): FormScope => ({ scrollIntoView, reportFocus }),
    [scrollIntoView, reportFocus],
  );

  const drawingHeight = typingField
    ? Math.min(TYPING_DRAWING_HEIGHT.max, windowHeight - TYPING_RESERVED_HEIGHT)
    : Math.round(windowHeight * drawingHeightFraction);

  return (
    <BottomSheet {...sheetProps}>
      {drawing && drawingHeight >= TYPING_DRAWING_HEIGHT.min && (
        <View style={[styles.drawing, { height: drawingHeight }]}>{drawing}</View>
      )}
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        onLayout={handleLayout}
      >
        <KeyboardToolbar.Group>
          <View ref={contentRef} collapsable={false} style={styles.content}>
            <FormScopeContext value={scope}>{children}</FormScopeContext>
          </View>
        </KeyboardToolbar.Group>
      </ScrollView>
      {footer && <View style={[layout.footer, layout.topDivider]}>{footer}</View>}
      {typingField && (
        <KeyboardBar onFractionPress={typingField.appendFraction} onDone={finishTyping} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  drawing: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
