import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import AlertText from '@components/shared/feedback/AlertText';
import { useFormScope } from '@hooks/useFormScope';

interface Props {
  message: string;
}

/** The error of a field that is filled on the canvas. It scrolls itself into view. */
export default function SelectionError({ message }: Props): ReactElement {
  const scope = useFormScope();
  const frameRef = useRef<View>(null);
  useEffect(() => scope?.scrollIntoView(frameRef), [scope, message]);
  return (
    <View ref={frameRef} collapsable={false}>
      <AlertText message={message} />
    </View>
  );
}
