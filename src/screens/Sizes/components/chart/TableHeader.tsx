import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import SizeDot from '@components/pattern/SizeDot';
import Text from '@components/shared/content/Text';
import { useUnit } from '@hooks/useUnit';
import { layout } from '@theme/layout';
import { colors, dimensions, radius, spacing } from '@theme/theme';

import { tableStyles } from './tableStyles';
import type { TableColumns } from './useTableColumns';

interface Props {
  title: string;
  action?: ReactNode;
  pinnedHeading: string;
  /** A heading with a step gets that size's dot. */
  headings: readonly { name: string; step?: number }[];
  columns: TableColumns;
}

/** A table's title and headings. It sticks to the top and follows the body's sideways scroll. */
export default function TableHeader({
  title,
  action,
  pinnedHeading,
  headings,
  columns: { pinnedWidth, columnWidth, scrollOffset },
}: Props): ReactElement {
  const unit = useUnit();
  const scrolledStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() }],
  }));
  return (
    <View style={styles.header}>
      <View style={[layout.row, tableStyles.pinnedCell, tableStyles.cell, styles.title]}>
        <Text variant="heading" role="heading" style={layout.fill}>
          {title}{' '}
          <Text variant="caption" color="mutedText">
            {unit}
          </Text>
        </Text>
        {action}
      </View>
      <View aria-hidden style={styles.headingRow}>
        <Text
          variant="footnote"
          color="mutedText"
          style={[tableStyles.pinnedCell, { width: pinnedWidth }]}
        >
          {pinnedHeading}
        </Text>
        <View style={[layout.fill, styles.viewport]}>
          <Animated.View style={[styles.headings, scrolledStyle]}>
            {headings.map(({ name, step }) => (
              <View key={name} style={[tableStyles.cell, styles.heading, { width: columnWidth }]}>
                {step !== undefined && <SizeDot step={step} />}
                <Text variant="footnote" color="mutedText" align="right" style={layout.shrink}>
                  {name}
                </Text>
              </View>
            ))}
          </Animated.View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  title: { minHeight: dimensions.minTarget },
  headingRow: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.sm },
  viewport: { overflow: 'hidden' },
  headings: { flexDirection: 'row' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
