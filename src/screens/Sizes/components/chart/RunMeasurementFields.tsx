import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LengthUnit } from '@app-types/settings';
import type { ChartColumn, Size } from '@app-types/style';
import Text from '@components/shared/content/Text';
import NumberField from '@components/shared/fields/NumberField';
import type { Form } from '@hooks/useForm';
import { useUnit } from '@hooks/useUnit';
import { CHART_COLUMN_LABELS, CHART_COLUMNS } from '@services/records/labels';
import { createOptionalLengthField, type Field } from '@services/validation/fields';
import { INPUT_RANGE } from '@services/validation/limits';
import { layout } from '@theme/layout';

type RunFields = Record<`${ChartColumn}.${'base' | 'increment'}`, Field<string, number | null>>;

interface Props {
  form: Form<RunFields>;
  baseSizeName: string;
}

const CHART_INCREMENT_RANGE_MM = { min: 0, max: 300 };

export function createRunFields(baseSize: Size | undefined, unit: LengthUnit): RunFields {
  return Object.fromEntries(
    CHART_COLUMNS.flatMap((column) => [
      [
        `${column}.base`,
        createOptionalLengthField(baseSize?.[column] ?? null, unit, INPUT_RANGE.bodyMeasurementMm),
      ],
      [`${column}.increment`, createOptionalLengthField(null, unit, CHART_INCREMENT_RANGE_MM)],
    ]),
  ) as RunFields;
}

/** One row for each chart column, with its value in the base size and its increment per step. */
export default function RunMeasurementFields({ form, baseSizeName }: Props): ReactElement {
  const unit = useUnit();
  const headings = ['Optional', `Size ${baseSizeName} (${unit})`, `Per step (${unit})`];
  return (
    <>
      <View aria-hidden style={[layout.row, styles.headings]}>
        {headings.map((heading) => (
          <Text key={heading} variant="footnote" color="mutedText" style={layout.fill}>
            {heading}
          </Text>
        ))}
      </View>
      {CHART_COLUMNS.map((column) => {
        const label = CHART_COLUMN_LABELS[column];
        return (
          <View key={column} style={layout.topAlignedRow}>
            <Text aria-hidden variant="strong" style={[layout.fill, styles.rowLabel]}>
              {label}
            </Text>
            <NumberField
              label={`${label} of the base size`}
              isLabelHidden
              unit={unit}
              style={layout.fill}
              {...form.getFieldProps(`${column}.base`)}
            />
            <NumberField
              label={`${label} per step`}
              isLabelHidden
              unit={unit}
              style={layout.fill}
              {...form.getFieldProps(`${column}.increment`)}
            />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  headings: { marginBottom: -6 },
  rowLabel: { paddingTop: 14 },
});
