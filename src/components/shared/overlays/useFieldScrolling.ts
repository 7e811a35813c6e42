import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

import type { FocusedField, FormScope } from '@hooks/useFormScope';
import { spacing } from '@theme/theme';

interface FieldScrolling extends Pick<FormScope, 'scrollIntoView'> {
  readonly scrollViewRef: RefObject<ScrollView | null>;
  /** For the view inside the scroll view that holds the fields. */
  readonly contentRef: RefObject<View | null>;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  handleLayout(event: LayoutChangeEvent): void;
}

/** Keeps `typingField` visible in a scroll view that shrinks as the keyboard opens. */
export function useFieldScrolling(typingField: FocusedField | null): FieldScrolling {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const visibleRangeRef = useRef({ top: 0, height: 0 });

  const scrollIntoView = useCallback((frameRef: FocusedField['frameRef']) => {
    if (!contentRef.current) return;
    frameRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const visibleRange = visibleRangeRef.current;
      const minOffset = top + height + spacing.sm - visibleRange.height;
      scrollViewRef.current?.scrollTo({
        y: Math.min(top, Math.max(minOffset, visibleRange.top)),
      });
    });
  }, []);

  useEffect(() => {
    if (typingField) scrollIntoView(typingField.frameRef);
  }, [scrollIntoView, typingField]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    visibleRangeRef.current.top = nativeEvent.contentOffset.y;
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    visibleRangeRef.current.height = nativeEvent.layout.height;
    if (typingField) scrollIntoView(typingField.frameRef);
  }

  return { scrollViewRef, contentRef, scrollIntoView, handleScroll, handleLayout };
}
