import { useCallback } from 'react';

import type { AuditResult } from '@app-types/audit';
import { SAVE_FAILURE_MESSAGE } from '@components/shared/feedback/toasts';
import { useAppContext } from '@hooks/useAppContext';
import { useOperation } from '@hooks/useOperation';
import { useStyleTree } from '@hooks/useStyleTree';
import { useTaskResult } from '@hooks/useTaskResult';
import { auditStyle } from '@services/audit/auditStyle';
import type { Task } from '@utils/task';

export interface Audit {
  /** Null after any edit, and while a stored status is being recomputed. */
  readonly result: AuditResult | null;
  /** The progress of that recomputation, or null when none is running. */
  readonly pendingFraction: number | null;
  runAudit(): void;
}

export function useAudit(): Audit {
  const tree = useStyleTree();
  const { openStyleStore, dependencies } = useAppContext();
  const runOperation = useOperation();
  const hasStatus = tree.style.lastAuditStatus !== 'notRun';

  // Exports are gated by this result, never by the stored status alone.
  const { result, fraction } = useTaskResult(
    useCallback(
      function* recomputeAudit(): Task<AuditResult | null> {
        return hasStatus ? yield* auditStyle(tree) : null;
      },
      [tree, hasStatus],
    ),
  );

  function runAudit(): void {
    runOperation(
      { title: 'Checking every size', failureMessage: SAVE_FAILURE_MESSAGE, isCancelable: true },
      async (runTask) => {
        const { status } = await runTask(auditStyle(tree));
        openStyleStore.getState().saveAuditStatus(status);
        dependencies.haptics.playLightImpact();
      },
    );
  }

  return { result, pendingFraction: hasStatus && !result ? fraction : null, runAudit };
}
