import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import Button from '@components/shared/buttons/Button';
import Banner from '@components/shared/feedback/Banner';
import type { Option } from '@components/shared/fields/options';
import PickerField from '@components/shared/fields/PickerField';
import SegmentedControl from '@components/shared/fields/SegmentedControl';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useForm } from '@hooks/useForm';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { findBaseSize } from '@services/grading/steps';
import {
  buildSizeRun,
  findSizeRunProblem,
  proposeRunRange,
  proposeSizeSystem,
  setRangeIndex,
  SIZE_NAMES,
  type SizeRunRange,
  type SizeSystem,
} from '@services/sizes/sizeRuns';
import { layout } from '@theme/layout';
import { formatCount } from '@utils/text';

import RunMeasurementFields, { createRunFields } from './RunMeasurementFields';
import { useReplaceSizes } from './useReplaceSizes';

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

export default function SizeRunSheet(): ReactElement {
  const unit = useUnit();
  const { sizes: currentSizes } = useStyleTree();
  const replaceSizes = useReplaceSizes();
  const [system, setSystem] = useState(proposeSizeSystem(currentSizes));
  const [range, setRange] = useState(proposeRunRange(system, currentSizes));
  const form = useForm(createRunFields(findBaseSize(currentSizes), unit));

  const names = SIZE_NAMES[system];
  const sizes = buildSizeRun(system, range, (column) => ({
    baseMm: form.validValues[`${column}.base`] ?? null,
    incrementMm: form.validValues[`${column}.increment`] ?? null,
  }));
  const problem = findSizeRunProblem(sizes);

  function changeSystem(newSystem: SizeSystem): void {
    setSystem(newSystem);
    setRange(proposeRunRange(newSystem, currentSizes));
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
      <RunMeasurementFields form={form} baseSizeName={names[range.baseIndex]} />
      {problem && <Banner tone="danger" message={problem} />}
    </FormSheet>
  );
}
