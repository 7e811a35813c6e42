import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns a function that pops the component's stack screen, once. `goBack` would step through the
 * history of the workspace tabs first, and would pop a second screen on a double tap.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.pop());
  }, [navigation]);
}
