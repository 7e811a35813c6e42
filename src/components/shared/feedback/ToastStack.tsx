import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { typography } from '@theme/theme';

/** Toasts stay below the header, whose Back and Undo buttons are often the next thing to tap. */
const HEADER_HEIGHT = 68;
const TOAST_OPTIONS = { titleStyle: typography.strong };

/** A full-window overlay would hide the app from VoiceOver while a toast shows. */
export default function ToastStack(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      position="top-center"
      offset={top + HEADER_HEIGHT}
      theme="dark"
      fullWindowOverlay={false}
      swipeToDismissDirection="up"
      toastOptions={TOAST_OPTIONS}
    />
  );
}
