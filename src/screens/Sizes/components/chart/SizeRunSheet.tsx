import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartColumn } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import Text from '@components/shared/content/Text';
import Banner from '@components/shared/feedback/Banner';
import NumberField from '@components/shared/fields/NumberField';
import type { Option } from '@components/shared/fields/options';
import PickerField from '@components/shared/fields/PickerField';
import SegmentedControl from '@components/shared/fields/SegmentedControl';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useForm } from '@hooks/useForm';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { findBaseSize } from '@services/grading/steps';
import { CHART_COLUMN_LABELS, CHART_COLUMNS } from '@services/records/labels';
import {
  buildSizeRun,
  DEFAULT_RUN_RANGES,
  findSizeRunProblem,
  setRangeIndex,
  SIZE_NAMES,
  type SizeRunRange,
  type SizeSystem,
} from '@services/sizes/sizeRuns';
import { createOptionalLengthField, type Field } from '@services/validation/fields';
import { INPUT_RANGE } from '@services/validation/limits';
import { layout } from '@theme/layout';
import { formatCount } from '@utils/text';

import { useReplaceSizes } from './useReplaceSizes';

type RunFields = Record<`${ChartColumn}.${'base' | 'increment'}`, Field<string, number | null>>;

const SYSTEM_OPTIONS: readonly Option<SizeSystem>[] = [
  { value: 'letters', label: 'Letters' },
  { value: 'uk', label: 'UK' },
  { value: 'us', label: 'US' },
  { value: 'eu', label: 'EU' },
];

const RANGE_FIELDS: readonly Option<keyof SizeRunRange>[] = [
  { value: 'firstIndex', label: 'From' },
  { value: 'baseIndex', label: 'Base' },
  { value: 'lastIndex', label: 'To' },
];

const CHART_INCREMENT_RANGE_MM = { min: 0, max: 300 };

export default function SizeRunSheet(): ReactElement {
  const unit = useUnit();
  const currentBaseSize = findBaseSize(useStyleTree().sizes);
  const replaceSizes = useReplaceSizes();
  const [system, setSystem] = useState<SizeSystem>('letters');
  const [range, setRange] = useState(DEFAULT_RUN_RANGES.letters);
  const form = useForm(
    Object.fromEntries(
      CHART_COLUMNS.flatMap((column) => [
        [
          `${column}.base`,
          createOptionalLengthField(
            currentBaseSize?.[column] ?? null,
            unit,
            INPUT_RANGE.bodyMeasurementMm,
          ),
        ],
        [`${column}.increment`, createOptionalLengthField(null, unit, CHART_INCREMENT_RANGE_MM)],
      ]),
    ) as RunFields,
  );

  const names = SIZE_NAMES[system];
  const sizes = buildSizeRun(system, range, (column) => ({
    baseMm: form.validValues[`${column}.base`] ?? null,
    incrementMm: form.validValues[`${column}.increment`] ?? null,
  }));
  const problem = findSizeRunProblem(sizes);

  function changeSystem(newSystem: SizeSystem): void {
    setSystem(newSystem);
    setRange(DEFAULT_RUN_RANGES[newSystem]);
  }

  function submitRun(): void {
    if (form.validateForm()) replaceSizes(sizes);
  }

  return (
    <FormSheet
      title="Add a size run"
      caption="Every value can be edited afterward"
      isDirty={form.isDirty}
      footer={
        <Button
          label={`Add ${formatCount(sizes.length, 'size')}`}
          icon={Plus}
          disabled={problem !== null}
          onPress={submitRun}
          style={layout.grow}
        />
      }
    >
      <SegmentedControl
        label="Size system"
        options={SYSTEM_OPTIONS}
        value={system}
        onChange={changeSystem}
      />
      <View style={layout.row}>
        {RANGE_FIELDS.map(({ value: key, label }) => (
          <PickerField
            key={`${system} ${key}`}
            label={label}
            options={names.map((name, index) => ({ value: index, label: name }))}
            value={range[key]}
            onChange={(index) => setRange(setRangeIndex(range, key, index))}
            style={layout.fill}
          />
        ))}
      </View>
      <View aria-hidden style={[layout.row, styles.headings]}>
        {['Optional', `Size ${names[range.baseIndex]} (${unit})`, `Per step (${unit})`].map(
          (heading) => (
            <Text key={heading} variant="footnote" color="mutedText" style={layout.fill}>
              {heading}
            </Text>
          ),
        )}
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
      {problem && <Banner tone="danger" message={problem} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  headings: { marginBottom: -6 },
  rowLabel: { paddingTop: 14 },
});
