import { StyleSheet } from 'react-native';

import { colors, dimensions, spacing } from './theme';

/** Room below a list for a floating button. */
const FLOATING_BUTTON_CLEARANCE = 84;
const CONTENT_WIDTH = {
  width: '100%',
  maxWidth: dimensions.maxContentWidth,
  alignSelf: 'center',
} as const;

/** Flexbox arrangements that most screens use. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  selfStart: { alignSelf: 'flex-start' },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  topAlignedRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.md },
  centered: { alignItems: 'center', justifyContent: 'center' },
  contentWidth: CONTENT_WIDTH,
  contentColumn: { flex: 1, ...CONTENT_WIDTH },
  gutter: { paddingHorizontal: spacing.lg },
  topDivider: { borderTopWidth: 1, borderTopColor: colors.divider },
  bottomBar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  scrollContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
