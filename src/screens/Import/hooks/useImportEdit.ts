import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';

import type { WorkspaceTabParamList } from '@app-types/navigation';
import { SAVE_FAILURE_MESSAGE, showSuccess } from '@components/shared/feedback/toasts';
import { useApplyEdit } from '@hooks/useApplyEdit';
import { useOperation } from '@hooks/useOperation';
import type { StyleEdit } from '@store/openStyleStore';

interface Outcome {
  readonly successMessage: string;
  /** The workspace tab that shows the change. */
  readonly tab: NavigatorScreenParams<WorkspaceTabParamList>;
}

/** Returns a function that stores an import as one undoable edit of the open style. */
export function useImportEdit(): (edit: StyleEdit, outcome: Outcome) => void {
  const navigation = useNavigation();
  const applyEdit = useApplyEdit();
  const runOperation = useOperation();

  return (edit, { successMessage, tab }) => {
    runOperation({ title: 'Importing', failureMessage: SAVE_FAILURE_MESSAGE }, () => {
      if (!applyEdit(edit)) return;
      navigation.navigate('Workspace', tab, { pop: true });
      showSuccess(successMessage);
    });
  };
}
