import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Text from '@components/shared/content/Text';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { colors, radius } from '@theme/theme';

import { formatResultLabel, type ResultTable, type SizeResult } from './checkSummary';

interface Props {
  table: ResultTable;
}

/** One tile per size. When they do not fit, the strip scrolls sideways and a chevron says so. */
export default function ResultStrip({ table }: Props): ReactElement | null {
  const [size, handleLayout] = useMeasuredSize();
  const [contentWidth, setContentWidth] = useState(0);
  if (table.results.length === 0) return null;

  const isScrollable = size !== null && contentWidth > Math.ceil(size.width);
  return (
    <View onLayout={handleLayout} style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerStyle={styles.content}
      >
        {table.results.map((result) => (
          <ResultTile key={result.size.id} table={table} result={result} />
        ))}
      </ScrollView>
      {isScrollable && <ChevronRight size={16} color={colors.mutedText} style={styles.chevron} />}
    </View>
  );
}

function ResultTile({ table, result }: Props & { result: SizeResult }): ReactElement {
  const { size, figures, isFlagged } = result;
  return (
    <View
      accessible
      aria-label={formatResultLabel(table, result)}
      style={[styles.tile, isFlagged && styles.flaggedTile]}
    >
      <Text variant="caption" color={isFlagged ? 'warning' : 'mutedText'}>
        {size.name}
      </Text>
      {figures
        .filter((_, index) => table.columns[index].isOnCard)
        .map((figure, index) => (
          <Text key={index} variant="footnote" color={isFlagged ? 'warning' : 'text'}>
            {figure}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
  content: { flexGrow: 1, gap: 3 },
  chevron: { flexShrink: 0 },
  tile: {
    flexGrow: 1,
    minWidth: 42,
    alignItems: 'center',
    paddingHorizontal: 3,
    paddingVertical: 5,
    borderRadius: radius.input,
    backgroundColor: colors.input,
  },
  flaggedTile: { backgroundColor: colors.warningTint },
});
