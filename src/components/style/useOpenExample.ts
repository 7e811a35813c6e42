import { SAVE_FAILURE_MESSAGE } from '@components/shared/feedback/toasts';
import { useAppContext } from '@hooks/useAppContext';
import { useOperation } from '@hooks/useOperation';
import { useShowStyle } from '@hooks/useShowStyle';
import { updateStyle } from '@services/editing/treeUpdates';
import { loadExampleStyle } from '@services/styleFile/example';

/** Returns a function that adds a new copy of the bundled example and shows it. */
export function useOpenExample(): () => void {
  const { styleListStore, dependencies } = useAppContext();
  const runOperation = useOperation();
  const showStyle = useShowStyle();

  return () => {
    runOperation({ title: 'Opening the example', failureMessage: SAVE_FAILURE_MESSAGE }, () => {
      const createdAt = dependencies.getCurrentDate().toISOString();
      const example = updateStyle(loadExampleStyle(), { createdAt, updatedAt: createdAt });
      const [styleId] = styleListStore.getState().importStyles([example]);
      showStyle(styleId);
    });
  };
}
