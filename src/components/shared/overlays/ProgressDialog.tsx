import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { colors } from '@theme/theme';

import Dialog from './Dialog';
import Button from '../buttons/Button';
import ProgressBar from '../feedback/ProgressBar';

interface Props {
  title: string;
  progressStore: StoreApi<{ fraction: number; isCanceled: boolean }>;
  isCancelable?: boolean;
}

/** The dialog blocks input at once, but work that ends within this time does not show it. */
const ENTER_DELAY_MS = 150;

export default function ProgressDialog({
  title,
  progressStore,
  isCancelable = false,
}: Props): ReactElement {
  const fraction = useStore(progressStore, (state) => state.fraction);

  function requestCancel(): void {
    progressStore.setState({ isCanceled: isCancelable });
  }

  return (
    <Dialog title={title} onBack={requestCancel} enterDelayMs={ENTER_DELAY_MS}>
      {fraction > 0 ? (
        <ProgressBar label={title} fraction={fraction} />
      ) : (
        <ActivityIndicator color={colors.primary} />
      )}
      {isCancelable && <Button label="Cancel" variant="secondary" onPress={requestCancel} />}
    </Dialog>
  );
}
