import { useState } from 'react';

import type { ImportSource } from '@app-types/import';
import type { PatternDraft, ScaleOverride } from '@app-types/patternImport';
import { type RunTask, useOperation } from '@hooks/useOperation';
import { usePickFiles } from '@hooks/usePickFiles';
import { readPatternDraft } from '@services/import/readImport';
import { attachRuleTable } from '@services/import/source/importSource';
import { readPickedFiles } from '@services/import/source/pickedFiles';

import { READ_FAILURE_MESSAGE } from './useParsedImport';

interface PatternState {
  readonly source: ImportSource;
  readonly scaleOverride: ScaleOverride;
  readonly draft: PatternDraft;
}

export interface PatternController extends PatternState {
  changeScale(scaleOverride: ScaleOverride): void;
  addRuleTable(): void;
}

const READ_OPERATION = {
  title: 'Reading the file',
  failureMessage: READ_FAILURE_MESSAGE,
  isCancelable: true,
};

/** The draft always matches its source and scale: a failed or canceled read changes none. */
export function usePatternDraft(
  initialSource: ImportSource,
  initialDraft: PatternDraft,
): PatternController {
  const runOperation = useOperation();
  const pickFiles = usePickFiles();
  const [state, setState] = useState<PatternState>({
    source: initialSource,
    scaleOverride: null,
    draft: initialDraft,
  });

  async function readDraft(
    runTask: RunTask,
    source: ImportSource,
    scaleOverride: ScaleOverride,
  ): Promise<void> {
    setState({
      source,
      scaleOverride,
      draft: await runTask(readPatternDraft(source, scaleOverride)),
    });
  }

  return {
    ...state,
    changeScale(scaleOverride) {
      runOperation(READ_OPERATION, (runTask) => readDraft(runTask, state.source, scaleOverride));
    },
    addRuleTable() {
      pickFiles((pickedFiles) =>
        runOperation(READ_OPERATION, async (runTask) => {
          const source = await runTask(
            attachRuleTable(state.source, await readPickedFiles(pickedFiles)),
          );
          await readDraft(runTask, source, state.scaleOverride);
        }),
      );
    },
  };
}
