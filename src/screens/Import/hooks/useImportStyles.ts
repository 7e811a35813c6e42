import { useNavigation } from '@react-navigation/native';

import type { StyleTree } from '@app-types/style';
import { SAVE_FAILURE_MESSAGE, showSuccess } from '@components/shared/feedback/toasts';
import { useAppContext } from '@hooks/useAppContext';
import { useOperation } from '@hooks/useOperation';
import { useShowStyle } from '@hooks/useShowStyle';
import { formatCount } from '@utils/text';

/** Returns a function that stores `trees` as new styles in one transaction and then shows them. */
export function useImportStyles(): (trees: readonly StyleTree[]) => void {
  const navigation = useNavigation();
  const { styleListStore } = useAppContext();
  const runOperation = useOperation();
  const showStyle = useShowStyle();

  return (trees) => {
    runOperation({ title: 'Importing', failureMessage: SAVE_FAILURE_MESSAGE }, () => {
      const styleIds = styleListStore.getState().importStyles(trees);
      if (styleIds.length === 1) {
        showStyle(styleIds[0]);
        return;
      }
      navigation.navigate('StyleList', undefined, { pop: true });
      showSuccess(`Imported ${formatCount(styleIds.length, 'style')}`);
    });
  };
}
