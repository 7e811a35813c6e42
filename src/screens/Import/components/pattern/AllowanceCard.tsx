import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AllowanceAnswer } from '@app-types/patternImport';
import Button from '@components/shared/buttons/Button';
import Card from '@components/shared/content/Card';
import ListRow from '@components/shared/content/ListRow';
import TitleBlock from '@components/shared/content/TitleBlock';
import NumberField from '@components/shared/fields/NumberField';
import type { Option } from '@components/shared/fields/options';
import SegmentedControl from '@components/shared/fields/SegmentedControl';
import FormSheet from '@components/shared/overlays/FormSheet';
import { type FieldProps, useForm } from '@hooks/useForm';
import { useLayer, useOpenOverlay } from '@hooks/useOverlay';
import { useUnit } from '@hooks/useUnit';
import { formatLengthWithUnit } from '@services/units/formatLength';
import { createOptionalLengthField } from '@services/validation/fields';
import { INPUT_RANGE } from '@services/validation/limits';
import { layout } from '@theme/layout';

type Props = FieldProps<AllowanceAnswer>;

const QUESTION = 'Do the outlines include seam allowance?';
const ANSWER_OPTIONS: readonly Option<boolean | null>[] = [
  { value: true, label: 'Yes, cut lines' },
  { value: false, label: 'No, sew lines' },
];

export default function AllowanceCard({ value, onChange }: Props): ReactElement {
  const openOverlay = useOpenOverlay();
  const unit = useUnit();
  const { isIncluded, seamAllowanceMm } = value;
  return (
    <Card>
      <View style={layout.row}>
        <TitleBlock
          title={QUESTION}
          caption="For the pieces drawn with only one line"
          variant="strong"
          color={isIncluded === null ? 'warning' : 'text'}
        />
      </View>
      <SegmentedControl
        label={QUESTION}
        options={ANSWER_OPTIONS}
        value={isIncluded}
        onChange={(answer) => onChange({ ...value, isIncluded: answer })}
      />
      {isIncluded === false && (
        <ListRow
          label="Seam allowance to add"
          caption={
            seamAllowanceMm === null ? 'Not set yet' : formatLengthWithUnit(seamAllowanceMm, unit)
          }
          onPress={() => openOverlay(<AllowanceSheet value={value} onChange={onChange} />)}
        />
      )}
    </Card>
  );
}

function AllowanceSheet({ value, onChange }: Props): ReactElement {
  const { closeLayer } = useLayer();
  const unit = useUnit();
  const form = useForm({
    seamAllowanceMm: createOptionalLengthField(
      value.seamAllowanceMm,
      unit,
      INPUT_RANGE.seamAllowanceMm,
    ),
  });

  function submitAllowance(): void {
    const values = form.validateForm();
    if (!values) return;
    closeLayer();
    onChange({ ...value, ...values });
  }

  return (
    <FormSheet
      title="Seam allowance to add"
      isDirty={form.isDirty}
      footer={<Button label="Set allowance" onPress={submitAllowance} style={layout.grow} />}
    >
      <NumberField
        label={`Seam allowance (${unit})`}
        hint="You can change it later for each piece and edge."
        unit={unit}
        autoFocus
        {...form.getFieldProps('seamAllowanceMm')}
      />
    </FormSheet>
  );
}
