import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Position } from '@app-types/geometry';
import type { Size } from '@app-types/style';
import Text from '@components/shared/content/Text';
import { useBaseSizeCentering } from '@hooks/useBaseSizeCentering';
import { useUnit } from '@hooks/useUnit';
import { formatLength } from '@services/units/formatLength';
import { spacing } from '@theme/theme';

import SizeDot from './SizeDot';

interface Props {
  sizes: readonly Size[];
  getPosition(step: number): Position;
  formatValue?: typeof formatLength;
}

/** An x and a y for every size. The sizes scroll sideways beside the pinned row labels. */
export default function PositionTable({
  sizes,
  getPosition,
  formatValue = formatLength,
}: Props): ReactElement {
  const unit = useUnit();
  const scrollViewRef = useRef<ScrollView>(null);
  const centeringProps = useBaseSizeCentering(sizes, (x) =>
    scrollViewRef.current?.scrollTo({ x, animated: false }),
  );
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.rowLabels}>
        <Text variant="caption" color="mutedText">
          x
        </Text>
        <Text variant="caption" color="mutedText">
          y
        </Text>
      </View>
      <ScrollView
        ref={scrollViewRef}
        {...centeringProps}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.columns}
      >
        {sizes.map(({ id, name, step }) => {
          const { xMm, yMm } = getPosition(step);
          const [xText, yText] = [formatValue(xMm, unit), formatValue(yMm, unit)];
          return (
            <View
              key={id}
              accessible
              aria-label={`${name}: x ${xText}, y ${yText}`}
              style={styles.column}
            >
              <SizeDot step={step} />
              <Text variant="footnote" color="mutedText">
                {name}
              </Text>
              <Text variant="caption">{xText}</Text>
              <Text variant="caption">{yText}</Text>
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', alignItems: 'flex-end' },
  rowLabels: { gap: 3, paddingRight: spacing.xs },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1, alignItems: 'center', gap: 3, paddingHorizontal: 5 },
});
