import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { LengthUnit } from '@app-types/settings';
import type { Size } from '@app-types/style';
import SizeDot from '@components/pattern/SizeDot';
import Touchable from '@components/shared/buttons/Touchable';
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
import { dimensions } from '@theme/theme';

import { tableStyles } from './tableStyles';
import type { TableColumns } from './useTableColumns';

interface Props {
  columns: TableColumns;
  /** Buttons under the rows. */
  children: ReactNode;
}

export const CHART_HEADINGS = ['Step', 'Bust', 'Waist', 'Hip', 'Back'].map((name) => ({ name }));

export function listChartCells(size: Size, unit: LengthUnit): string[] {
  const lengthsMm = CHART_COLUMNS.map((column) => size[column]);
  return [
    formatStep(size.step),
    ...lengthsMm.map((lengthMm) => (lengthMm === null ? '–' : formatLength(lengthMm, unit))),
  ];
}

/** The chart's rows. The names stay pinned when the measurements have to scroll sideways. */
export default function SizeChartBody({
  columns: { pinnedWidth, columnWidth, handleScroll },
  children,
}: Props): ReactElement {
  const { sizes } = useStyleTree();
  const unit = useUnit();
  return (
    <View style={tableStyles.body}>
      <View style={tableStyles.columns}>
        <View style={{ width: pinnedWidth }}>
          {sizes.map((size) => (
            <SizeRow key={size.id} size={size}>
              <View style={[layout.row, layout.shrink, tableStyles.pinnedCell, styles.name]}>
                <SizeDot step={size.step} />
                <Text variant="strong" numberOfLines={2} style={layout.shrink}>
                  {size.name}
                </Text>
                {size.step === BASE_STEP && <Badge label="Base" tone="solid" />}
              </View>
            </SizeRow>
          ))}
        </View>
        <Animated.ScrollView horizontal bounces={false} onScroll={handleScroll}>
          <View aria-hidden>
            {sizes.map((size) => (
              <SizeRow key={size.id} size={size}>
                {listChartCells(size, unit).map((cell, index) => (
                  <Text
                    key={index}
                    variant="figure"
                    align="right"
                    style={[tableStyles.cell, { width: columnWidth }]}
                  >
                    {cell}
                  </Text>
                ))}
              </SizeRow>
            ))}
          </View>
        </Animated.ScrollView>
      </View>
      <View style={[layout.wrappingRow, layout.topDivider, styles.actions]}>{children}</View>
    </View>
  );
}

/** The pinned or the scrolling part of a size's row. Both open its form. */
function SizeRow({ size, children }: { size: Size; children: ReactNode }): ReactElement {
  const unit = useUnit();
  const height = dimensions.minTarget * useTextScale();
  const openOverlay = useOpenOverlay();
  return (
    <Touchable
      aria-label={`Size ${size.name}`}
      accessibilityHint={listChartCells(size, unit)
        .map((cell, index) => `${CHART_HEADINGS[index].name} ${cell}`)
        .join(', ')}
      onPress={() => openOverlay(<SizeSheet sizeId={size.id} />)}
      style={[
        layout.topDivider,
        styles.row,
        { height },
        size.step === BASE_STEP && tableStyles.base,
      ]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'space-evenly', rowGap: 0 },
});
