import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Size } from '@app-types/style';
import SizeDot from '@components/pattern/SizeDot';
import Touchable from '@components/shared/buttons/Touchable';
import Card from '@components/shared/content/Card';
import Text from '@components/shared/content/Text';
import Badge from '@components/shared/feedback/Badge';
import SizeSheet from '@components/size/SizeSheet';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { useTextScale } from '@hooks/useTextScale';
import { useUnit } from '@hooks/useUnit';
import { BASE_STEP } from '@services/grading/steps';
import { CHART_COLUMNS } from '@services/records/labels';
import { formatLength, formatStep } from '@services/units/formatLength';
import { layout } from '@theme/layout';
import { colors, dimensions, spacing } from '@theme/theme';

import TableTitle from './TableTitle';

interface Props {
  action: ReactNode;
  /** Buttons under the table. */
  children: ReactNode;
}

const HEADINGS = ['Step', 'Bust', 'Waist', 'Hip', 'Back'];
const DIGIT_WIDTH = 9;
const MIN_DIGIT_COUNT = 4;

/** The size chart. The names stay pinned when the measurements have to scroll sideways. */
export default function SizeChartCard({ action, children }: Props): ReactElement {
  const { sizes } = useStyleTree();
  const unit = useUnit();
  const textScale = useTextScale();
  const openOverlay = useOpenOverlay();

  function listCells(size: Size): string[] {
    const lengthsMm = CHART_COLUMNS.map((column) => size[column]);
    return [
      formatStep(size.step),
      ...lengthsMm.map((lengthMm) => (lengthMm === null ? '–' : formatLength(lengthMm, unit))),
    ];
  }

  function renderRow(size: Size, content: ReactNode): ReactElement {
    return (
      <Touchable
        key={size.id}
        aria-label={`Size ${size.name}`}
        accessibilityHint={listCells(size)
          .map((cell, index) => `${HEADINGS[index]} ${cell}`)
          .join(', ')}
        onPress={() => openOverlay(<SizeSheet sizeId={size.id} />)}
        style={[layout.topDivider, styles.row, size.step === BASE_STEP && styles.baseRow]}
      >
        {content}
      </Touchable>
    );
  }

  const digitCount = Math.max(
    MIN_DIGIT_COUNT,
    ...sizes.flatMap(listCells).map((cell) => cell.length),
  );
  const cellStyle = [styles.cell, { width: (digitCount + 1) * DIGIT_WIDTH * textScale }];
  return (
    <Card isFlush>
      <TableTitle title="Size chart" action={action} />
      <View style={styles.table}>
        <View style={styles.pinnedColumn}>
          <Text
            aria-hidden
            variant="footnote"
            color="mutedText"
            style={[styles.heading, styles.name]}
          >
            Size
          </Text>
          {sizes.map((size) => renderRow(size, <SizeName size={size} />))}
        </View>
        <ScrollView horizontal bounces={false} contentContainerStyle={layout.grow}>
          <View aria-hidden style={layout.grow}>
            <View style={styles.table}>
              {HEADINGS.map((heading) => (
                <Text
                  key={heading}
                  variant="footnote"
                  color="mutedText"
                  align="right"
                  style={[styles.heading, cellStyle]}
                >
                  {heading}
                </Text>
              ))}
            </View>
            {sizes.map((size) =>
              renderRow(
                size,
                listCells(size).map((cell, index) => (
                  <Text key={HEADINGS[index]} variant="figure" align="right" style={cellStyle}>
                    {cell}
                  </Text>
                )),
              ),
            )}
          </View>
        </ScrollView>
      </View>
      <View style={[layout.wrappingRow, layout.topDivider, styles.actions]}>{children}</View>
    </Card>
  );
}

function SizeName({ size }: { size: Size }): ReactElement {
  return (
    <View style={[layout.row, layout.shrink, styles.name]}>
      <SizeDot step={size.step} />
      <Text variant="strong" numberOfLines={1} style={layout.shrink}>
        {size.name}
      </Text>
      {size.step === BASE_STEP && <Badge label="Base" tone="solid" />}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row' },
  pinnedColumn: { minWidth: 80, maxWidth: '50%' },
  heading: { paddingBottom: spacing.sm },
  name: { gap: 6, paddingLeft: 14 },
  row: { height: dimensions.minTarget + 1, flexDirection: 'row', alignItems: 'center' },
  baseRow: { backgroundColor: colors.primaryTint },
  cell: { flexGrow: 1, right: 14 },
  actions: { justifyContent: 'space-evenly', rowGap: 0 },
});
