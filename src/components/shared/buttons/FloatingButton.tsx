import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { shadows, spacing } from '@theme/theme';

import Button, { type ButtonProps } from './Button';

/** A tab's main action. Give the list under it `layout.aboveFloatingButton`. */
export default function FloatingButton(props: ButtonProps): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: 20,
    boxShadow: shadows.floating,
  },
});
