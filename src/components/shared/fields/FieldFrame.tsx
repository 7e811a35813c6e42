import type { ReactElement, ReactNode, Ref } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import Text from '../content/Text';
import AlertText from '../feedback/AlertText';

export interface FieldFrameProps {
  label: string;
  /** For a control that a row or column heading already labels on screen. */
  isLabelHidden?: boolean;
  isRequired?: boolean;
  error?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FieldFrameProps {
  ref?: Ref<View>;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export default function FieldFrame({
  ref,
  label,
  isLabelHidden,
  isRequired,
  error,
  hint,
  style,
  children,
}: Props): ReactElement {
  return (
    <View ref={ref} collapsable={false} style={[styles.frame, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="mutedText" numberOfLines={1} adjustsFontSizeToFit>
          {label}
          {isRequired && (
            <Text variant="label" color="danger">
              {' *'}
            </Text>
          )}
        </Text>
      )}
      {children}
      {error !== undefined && <AlertText message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="mutedText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
