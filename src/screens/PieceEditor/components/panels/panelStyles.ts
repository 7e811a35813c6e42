import { StyleSheet } from 'react-native';

import { dimensions, spacing } from '@theme/theme';

export const POINT_ROW_HEIGHT = 46;

export const panelStyles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: spacing.lg },
  buttonColumn: { width: dimensions.minTarget, alignItems: 'center', justifyContent: 'center' },
  coordinateColumn: { minWidth: 58, paddingLeft: spacing.xs },
});
