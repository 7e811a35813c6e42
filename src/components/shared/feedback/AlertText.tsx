import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, type TextStyle } from 'react-native';

import type { ColorName } from '@theme/theme';

import Text from '../content/Text';

interface Props {
  message: string;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** A problem that a screen reader speaks when it appears. Native text has no live regions. */
export default function AlertText({ message, color = 'danger', align }: Props): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="caption" color={color} align={align}>
      {message}
    </Text>
  );
}
