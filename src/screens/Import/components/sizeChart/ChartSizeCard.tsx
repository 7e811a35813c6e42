import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartColumn, Size } from '@app-types/style';
import SizeDot from '@components/pattern/SizeDot';
import Touchable from '@components/shared/buttons/Touchable';
import Card from '@components/shared/content/Card';
import Text from '@components/shared/content/Text';
import Badge from '@components/shared/feedback/Badge';
import CheckMark from '@components/shared/fields/CheckMark';
import type { FieldProps } from '@hooks/useForm';
import { useUnit } from '@hooks/useUnit';
import { BASE_STEP } from '@services/grading/steps';
import { CHART_COLUMN_LABELS } from '@services/records/labels';
import { formatLengthWithUnit, formatStep } from '@services/units/formatLength';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';
import { joinCaption } from '@utils/text';

interface Props extends FieldProps<boolean> {
  /** The size as it will be stored. */
  size: Size;
  columns: readonly ChartColumn[];
  /** True when the import adds this size to a style that has others. */
  isAddition: boolean;
}

export default function ChartSizeCard({
  size,
  columns,
  isAddition,
  value,
  onChange,
}: Props): ReactElement {
  const unit = useUnit();
  const stepText = size.step === BASE_STEP ? 'Base' : `Step ${formatStep(size.step)}`;
  const measurements = columns.map((column) => {
    const lengthMm = size[column];
    return {
      label: CHART_COLUMN_LABELS[column],
      text: lengthMm === null ? '–' : formatLengthWithUnit(lengthMm, unit),
    };
  });
  return (
    <Card isFlush>
      <Touchable
        role="checkbox"
        aria-checked={value}
        aria-label={`Size ${size.name}`}
        accessibilityHint={joinCaption(
          stepText,
          ...measurements.map(({ label, text }) => `${label} ${text}`),
        )}
        onPress={() => onChange(!value)}
        style={styles.content}
      >
        <View style={layout.row}>
          <View style={[layout.row, layout.fill]}>
            <SizeDot step={size.step} />
            <Text variant="heading" numberOfLines={1} style={layout.shrink}>
              {size.name}
            </Text>
            {value && (
              <Badge label={stepText} tone={size.step === BASE_STEP ? 'solid' : 'neutral'} />
            )}
            {value && isAddition && <Badge label="New" tone="success" />}
          </View>
          <CheckMark isChecked={value} />
        </View>
        {measurements.length > 0 && (
          <View style={layout.topAlignedRow}>
            {measurements.map(({ label, text }) => (
              <View key={label} style={layout.fill}>
                <Text variant="footnote" color="mutedText" numberOfLines={1} adjustsFontSizeToFit>
                  {label}
                </Text>
                <Text variant="figure">{text}</Text>
              </View>
            ))}
          </View>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
