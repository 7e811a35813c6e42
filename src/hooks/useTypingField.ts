import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { FocusedField } from './useFormScope';

interface Typing {
  /** The focused field while the keyboard is open, and null otherwise. */
  readonly typingField: FocusedField | null;
  reportFocus(field: FocusedField): void;
  finishTyping(): void;
}

export function useTypingField(): Typing {
  const [focusedField, setFocusedField] = useState<FocusedField | null>(null);
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);

  // Android's back button hides the keyboard but keeps the focus, so it reopens with no focus event.
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  const reportFocus = useCallback((field: FocusedField) => {
    setFocusedField(field);
    setIsKeyboardOpen(true);
  }, []);

  function finishTyping(): void {
    Keyboard.dismiss();
    setIsKeyboardOpen(false);
  }

  return { typingField: isKeyboardOpen ? focusedField : null, reportFocus, finishTyping };
}
