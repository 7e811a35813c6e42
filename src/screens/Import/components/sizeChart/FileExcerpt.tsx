import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { CsvTable } from '@app-types/csvImport';
import Card from '@components/shared/content/Card';
import Text from '@components/shared/content/Text';
import { getCell } from '@services/import/csv/cells';
import { formatLetterName } from '@services/validation/names';
import { layout } from '@theme/layout';
import { colors, spacing } from '@theme/theme';
import { abbreviateText } from '@utils/text';

interface Props {
  table: CsvTable;
}

interface ColumnProps {
  heading: string;
  texts: readonly string[];
  isRowHeader?: boolean;
}

const MAX_ROW_COUNT = 8;
const MAX_COLUMN_COUNT = 16;

/** The first cells of the file, so that the user can answer a question about it. */
export default function FileExcerpt({ table }: Props): ReactElement {
  const rows = table.rows.slice(0, MAX_ROW_COUNT);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(...rows.map((row) => row.length)));
  return (
    <Card isFlush>
      <Text variant="strong" role="heading" style={styles.title}>
        How the file starts
      </Text>
      <View style={styles.table}>
        <ExcerptColumn
          heading=""
          texts={rows.map(([{ rowIndex }]) => String(rowIndex + 1))}
          isRowHeader
        />
        <ScrollView horizontal contentContainerStyle={layout.grow}>
          {Array.from({ length: columnCount }, (_, index) => (
            <ExcerptColumn
              key={index}
              heading={formatLetterName(index)}
              texts={rows.map((row) => abbreviateText(getCell(row, index).text))}
            />
          ))}
        </ScrollView>
      </View>
    </Card>
  );
}

function ExcerptColumn({ heading, texts, isRowHeader = false }: ColumnProps): ReactElement {
  return (
    <View style={!isRowHeader && layout.grow}>
      {[heading, ...texts].map((text, index) => {
        const isHeader = isRowHeader || index === 0;
        return (
          <View key={index} style={[layout.topDivider, styles.cell, isHeader && styles.header]}>
            <Text variant="figure" color={isHeader ? 'mutedText' : 'text'} numberOfLines={1}>
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  table: { flexDirection: 'row' },
  cell: { height: 34, justifyContent: 'center', paddingHorizontal: spacing.md },
  header: { backgroundColor: colors.drawingArea },
});
