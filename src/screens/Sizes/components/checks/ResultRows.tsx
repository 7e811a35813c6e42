import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import SizeDot from '@components/pattern/SizeDot';
import Text from '@components/shared/content/Text';
import { layout } from '@theme/layout';
import { colors, spacing } from '@theme/theme';

import { formatResultLabel, type ResultTable } from './checkSummary';

interface Props {
  table: ResultTable;
}

const MAX_SHORT_NAME_LENGTH = 4;

/** Every column of `table`, with one row per size. */
export default function ResultRows({ table }: Props): ReactElement {
  const hasLongNames = table.results.some(({ size }) => size.name.length > MAX_SHORT_NAME_LENGTH);
  const sizeCellStyle = hasLongNames ? styles.wideSizeCell : styles.narrowSizeCell;
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <Text variant="footnote" color="mutedText" numberOfLines={1} style={sizeCellStyle}>
          Size
        </Text>
        {table.columns.map(({ label }) => (
          <Text
            key={label}
            variant="footnote"
            color="mutedText"
            align="right"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={layout.fill}
          >
            {label}
          </Text>
        ))}
      </View>
      {table.results.map((result) => (
        <View
          key={result.size.id}
          accessible
          aria-label={formatResultLabel(table, result)}
          style={[styles.row, layout.topDivider, result.isFlagged && styles.flaggedRow]}
        >
          <View style={[layout.row, sizeCellStyle]}>
            <View style={[layout.centered, styles.marker]}>
              {result.isFlagged ? (
                <TriangleAlert size={14} color={colors.warning} />
              ) : (
                <SizeDot step={result.size.step} />
              )}
            </View>
            <Text variant="strong" style={layout.fill}>
              {result.size.name}
            </Text>
          </View>
          {result.figures.map((figure, index) => (
            <Text
              key={index}
              variant="figure"
              color={result.isFlagged ? 'warning' : 'text'}
              align="right"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={layout.fill}
            >
              {figure}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  flaggedRow: { backgroundColor: colors.warningTint },
  narrowSizeCell: { width: '25%' },
  wideSizeCell: { width: '37%' },
  marker: { width: 14 },
});
