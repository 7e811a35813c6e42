import { useRef } from 'react';
import { createStore } from 'zustand';

import { showFailure } from '@components/shared/feedback/toasts';
import ProgressDialog from '@components/shared/overlays/ProgressDialog';
import { runTaskAsync, TaskCanceledError, type Task, type TaskObserver } from '@utils/task';

import { useAppContext } from './useAppContext';

/** Runs a task in time slices and shows its progress. */
export type RunTask = <Result>(task: Task<Result>) => Promise<Result>;

interface OperationOptions {
  readonly title: string;
  /** Shown for any error other than a `UserError`. */
  readonly failureMessage: string;
  readonly isCancelable?: boolean;
}

/** Resolves to null when the work failed, was canceled or was ignored as a second tap. */
type RunOperation = <Result>(
  options: OperationOptions,
  performWork: (runTask: RunTask) => Result | Promise<Result>,
) => Promise<Result | null>;

/** Returns a function that performs work behind a progress dialog, one operation at a time. */
export function useOperation(): RunOperation {
  const { overlayStore } = useAppContext();
  const isRunningRef = useRef(false);

  return async ({ title, failureMessage, isCancelable }, performWork) => {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;

    const progressStore = createStore(() => ({ fraction: 0, isCanceled: false }));
    const observer: TaskObserver = {
      onProgress: (fraction) => progressStore.setState({ fraction }),
      isCanceled: () => progressStore.getState().isCanceled,
    };
    const { openOverlay, closeOverlay } = overlayStore.getState();
    const overlayId = openOverlay(
      <ProgressDialog title={title} progressStore={progressStore} isCancelable={isCancelable} />,
    );
    try {
      await waitForPaint();
      const result = await performWork((task) => runTaskAsync(task, observer));
      return observer.isCanceled() ? null : result;
    } catch (error) {
      if (!(error instanceof TaskCanceledError)) showFailure(error, failureMessage);
      return null;
    } finally {
      closeOverlay(overlayId);
      isRunningRef.current = false;
    }
  };
}

/** A database commit blocks the JavaScript thread, so the dialog must be on screen before it. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
