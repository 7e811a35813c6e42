import { useNavigation, usePreventRemove } from '@react-navigation/native';

import ConfirmationDialog from '@components/shared/overlays/ConfirmationDialog';
import { useOpenOverlay } from '@hooks/useOverlay';

/** Asks before going back while `isDirty`. A confirmed import leaves by navigating, and is not asked. */
export function useDiscardConfirmation(isDirty: boolean): void {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (action.type === 'NAVIGATE') {
      navigation.dispatch(action);
      return;
    }
    openOverlay(
      <ConfirmationDialog
        title="Discard this import?"
        message="Nothing has been imported, and the names you typed will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(action)}
      />,
    );
  });
}
