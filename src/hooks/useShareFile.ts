import { useRef } from 'react';

import type { OutputFile } from '@app-types/files';
import { showFailure } from '@components/shared/feedback/toasts';

import { useAppContext } from './useAppContext';
import { type RunTask, useOperation } from './useOperation';

const EXPORT_FAILURE_MESSAGE = 'Export failed, try again';

/** Resolves to true once the share sheet has been shown and closed. */
type ShareFile = (
  title: string,
  createFile: (runTask: RunTask) => OutputFile | Promise<OutputFile>,
) => Promise<boolean>;

/** Returns a function that builds a file, with progress and Cancel, and opens the share sheet. */
export function useShareFile(): ShareFile {
  const { dependencies } = useAppContext();
  const runOperation = useOperation();
  const isSharingRef = useRef(false);

  return async (title, createFile) => {
    if (isSharingRef.current) return false;
    const file = await runOperation(
      { title, failureMessage: EXPORT_FAILURE_MESSAGE, isCancelable: true },
      createFile,
    );
    if (!file) return false;

    isSharingRef.current = true;
    try {
      await dependencies.files.shareFile(file);
      return true;
    } catch (error) {
      showFailure(error, EXPORT_FAILURE_MESSAGE);
      return false;
    } finally {
      isSharingRef.current = false;
    }
  };
}
