import { useEffect, useState } from 'react';

import type { PickedFile } from '@app-types/files';
import type { ParsedImport } from '@app-types/import';
import { readImport } from '@services/import/readImport';
import { readPickedFiles } from '@services/import/source/pickedFiles';
import { UserError } from '@services/validation/userError';
import { runTaskAsync, TaskCanceledError } from '@utils/task';

export const READ_FAILURE_MESSAGE =
  'The file could not be read. Choose it again, or export a new copy.';

type ParseState =
  | { readonly status: 'reading'; readonly fraction: number }
  | { readonly status: 'failed'; readonly message: string }
  | ({ readonly status: 'parsed' } & ParsedImport);

const INITIAL_STATE: ParseState = { status: 'reading', fraction: 0 };

/** Reads and parses `files` between frames. Leaving the screen cancels the work. */
export function useParsedImport(files: readonly PickedFile[]): ParseState {
  const [latest, setLatest] = useState({ files, state: INITIAL_STATE });

  useEffect(() => {
    let isCanceled = false;
    function publishState(state: ParseState): void {
      if (!isCanceled) setLatest({ files, state });
    }
    async function parseFiles(): Promise<void> {
      const parsedImport = await runTaskAsync(readImport(await readPickedFiles(files)), {
        onProgress: (fraction) => publishState({ status: 'reading', fraction }),
        isCanceled: () => isCanceled,
      });
      publishState({ status: 'parsed', ...parsedImport });
    }

    parseFiles().catch((error: unknown) => {
      if (error instanceof TaskCanceledError) return;
      publishState({ status: 'failed', message: describeFailure(error) });
    });
    return () => {
      isCanceled = true;
    };
  }, [files]);

  return latest.files === files ? latest.state : INITIAL_STATE;
}

function describeFailure(error: unknown): string {
  if (error instanceof UserError) return error.message;
  console.warn('Reading the picked files failed', error);
  return READ_FAILURE_MESSAGE;
}
