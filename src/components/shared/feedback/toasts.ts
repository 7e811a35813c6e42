import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { UserError } from '@services/validation/userError';

export const SAVE_FAILURE_MESSAGE = 'Could not save';

/** A repeated message replaces its toast instead of stacking. */
function showToast(kind: 'success' | 'error', message: string): void {
  toast[kind](message, { id: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccess(message: string): void {
  showToast('success', message);
}

export function showError(message: string): void {
  showToast('error', message);
}

/** Shows the message of a `UserError`. Any other error is logged and shown as `failureMessage`. */
export function showFailure(error: unknown, failureMessage: string): void {
  if (error instanceof UserError) {
    showError(error.message);
    return;
  }
  console.warn(failureMessage, error);
  showError(failureMessage);
}

/** Returns whether `save` succeeded, and shows the failure when it did not. */
export function attemptSave(save: () => void): boolean {
  try {
    save();
    return true;
  } catch (error) {
    showFailure(error, SAVE_FAILURE_MESSAGE);
    return false;
  }
}
