import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Text from '@components/shared/Text';
import { colors, radius } from '@theme/theme';

import { formatResultLabel, type ResultTable } from './checkSummary';

interface Props {
  table: ResultTable;
}

/** One tile per size. It scrolls sideways when the sizes do not fit. */
export default function ResultStrip({ table }: Props): ReactElement | null {
  if (table.results.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {table.results.map((result) => (
        <View
          key={result.size.id}
          accessible
          aria-label={formatResultLabel(table, result)}
          style={[styles.tile, result.isFlagged && styles.flaggedTile]}
        >
          <Text variant="caption" color={result.isFlagged ? 'warning' : 'mutedText'}>
            {result.size.name}
          </Text>
          {result.figures
            .filter((_, index) => table.columns[index].isOnCard)
            .map((figure, index) => (
              <Text key={index} variant="footnote" color={result.isFlagged ? 'warning' : 'text'}>
                {figure}
              </Text>
            ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 3 },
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
