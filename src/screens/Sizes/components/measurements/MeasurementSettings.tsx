import type { ReactElement } from 'react';
import { View } from 'react-native';

import FieldFrame from '@components/shared/fields/FieldFrame';
import NumberField from '@components/shared/fields/NumberField';
import type { Option } from '@components/shared/fields/options';
import PickerField from '@components/shared/fields/PickerField';
import TextField from '@components/shared/fields/TextField';
import type { Form } from '@hooks/useForm';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import type { ChartColumnChoice, MeasurementFields } from '@services/checks/checkFields';
import { computeMeasurementValues } from '@services/checks/measurementValues';
import { CHART_COLUMN_LABELS, CHART_COLUMNS } from '@services/records/labels';
import { layout } from '@theme/layout';

import { buildMeasurementTable } from './measurementSummary';
import ResultStrip from '../checks/ResultStrip';

interface Props {
  form: Form<MeasurementFields>;
}

const CHART_COLUMN_OPTIONS: readonly Option<ChartColumnChoice>[] = [
  { value: 'none', label: 'Not linked' },
  ...CHART_COLUMNS.map((column) => ({ value: column, label: CHART_COLUMN_LABELS[column] })),
];

/** The fields of a measurement other than its spans, and its live result in each size. */
export default function MeasurementSettings({ form }: Props): ReactElement {
  const tree = useStyleTree();
  const unit = useUnit();
  const { spans, multiplier, chartColumn = null, toleranceMm } = form.validValues;
  const values =
    spans && multiplier
      ? computeMeasurementValues(tree, {
          spans,
          multiplier,
          chartColumn,
          toleranceMm: toleranceMm ?? Infinity,
        })
      : [];
  // An invalid tolerance blocks saving, so it stays on screen after the link is removed.
  const isToleranceShown = chartColumn !== null || toleranceMm === undefined;

  return (
    <>
      <TextField
        label="Measurement name"
        placeholder="Finished bust"
        isRequired
        {...form.getFieldProps('name')}
      />
      <View style={layout.topAlignedRow}>
        <NumberField
          label="Multiplier"
          hint="2 for half pieces"
          style={layout.fill}
          {...form.getFieldProps('multiplier')}
        />
        <PickerField
          label="Size chart column"
          hint="Shows the ease"
          options={CHART_COLUMN_OPTIONS}
          style={layout.fill}
          {...form.getFieldProps('chartColumn')}
        />
      </View>
      {isToleranceShown && (
        <NumberField
          label={`Tolerance (${unit})`}
          hint="How far a size’s ease may drift from the base size’s"
          unit={unit}
          {...form.getFieldProps('toleranceMm')}
        />
      )}
      {values.length > 0 && (
        <FieldFrame label={`${chartColumn ? 'Length and ease' : 'Length'} in each size (${unit})`}>
          <ResultStrip table={buildMeasurementTable(values, unit)} />
        </FieldFrame>
      )}
    </>
  );
}
