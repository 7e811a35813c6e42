import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '@theme/theme';

export const tableStyles = StyleSheet.create({
  body: {
    marginBottom: spacing.md,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  columns: { flexDirection: 'row' },
  pinnedCell: { paddingLeft: 14 },
  cell: { paddingRight: 10 },
  base: { backgroundColor: colors.primaryTint },
});
