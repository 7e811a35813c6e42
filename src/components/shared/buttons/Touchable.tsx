import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useLayer } from '@hooks/useOverlay';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every tappable control. It ignores a press once its layer is covered or closing, so a
 * double tap opens one sheet and saves one record.
 */
export default function Touchable({
  onPress,
  style,
  disabled,
  ...pressableProps
}: Props): ReactElement {
  const { isActive } = useLayer();

  function handlePress(): void {
    if (isActive()) onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
