import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import SizeDot from '@components/pattern/SizeDot';
import Text from '@components/shared/content/Text';
import { useStyleTree } from '@hooks/useStyleTree';
import { layout } from '@theme/layout';
import { colors, radius, spacing } from '@theme/theme';

import TableTitle from './TableTitle';
import type { PerimeterColumns } from './usePerimeterColumns';

interface Props {
  columns: PerimeterColumns;
}

/** The size names of the matrix. It sticks to the top and follows the body's sideways scroll. */
export default function PerimeterHeader({
  columns: { pinnedWidth, columnWidth, scrollOffset },
}: Props): ReactElement {
  const { sizes } = useStyleTree();
  const scrolledStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() }],
  }));
  return (
    <View style={styles.header}>
      <TableTitle title="Perimeters" />
      <View aria-hidden style={styles.headings}>
        <Text
          variant="footnote"
          color="mutedText"
          style={[styles.pinnedHeading, { width: pinnedWidth }]}
        >
          Piece
        </Text>
        <View style={[layout.fill, styles.viewport]}>
          <Animated.View style={[styles.sizeHeadings, scrolledStyle]}>
            {sizes.map(({ id, name, step }) => (
              <View key={id} style={[styles.sizeHeading, { width: columnWidth }]}>
                <SizeDot step={step} />
                <Text variant="footnote" color="mutedText" numberOfLines={1} style={layout.shrink}>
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
  headings: { flexDirection: 'row', paddingBottom: spacing.sm },
  pinnedHeading: { paddingLeft: 14 },
  viewport: { overflow: 'hidden' },
  sizeHeadings: { flexDirection: 'row' },
  sizeHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingRight: 10,
  },
});
