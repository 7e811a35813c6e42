import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { showFailure } from '@components/shared/feedback/toasts';

import { useAppContext } from './useAppContext';

export const OPEN_FAILURE_MESSAGE = 'Could not open this style';

/** Returns a function that loads a style and shows its workspace directly above the style list. */
export function useShowStyle(): (styleId: string) => void {
  const navigation = useNavigation();
  const { openStyleStore } = useAppContext();

  return useCallback(
    (styleId) => {
      try {
        openStyleStore.getState().loadStyle(styleId);
      } catch (error) {
        showFailure(error, OPEN_FAILURE_MESSAGE);
        return;
      }
      navigation.navigate('StyleList', undefined, { pop: true });
      navigation.navigate('Workspace');
    },
    [navigation, openStyleStore],
  );
}
