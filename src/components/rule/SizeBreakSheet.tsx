import type { ReactElement } from 'react';

import type { Movement, SizeBreak } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import PickerField from '@components/shared/fields/PickerField';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useForm } from '@hooks/useForm';
import { useLayer } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import {
  formatSizeBreakLabel,
  insertSizeBreak,
  listFreeBreakSteps,
} from '@services/rules/sizeBreaks';
import { createChoiceField } from '@services/validation/fields';
import { layout } from '@theme/layout';

import IncrementFields, { createIncrementFields } from './IncrementFields';
import MovementTable from './MovementTable';

interface Props {
  movement: Movement;
  /** One of the movement's breaks. Without it the sheet adds a break. */
  sizeBreak?: SizeBreak;
  /** Changes the rule form's draft; nothing is stored until that form is saved. */
  onChange(breaks: readonly SizeBreak[]): void;
}

export default function SizeBreakSheet({ movement, sizeBreak, onChange }: Props): ReactElement {
  const { sizes } = useStyleTree();
  const unit = useUnit();
  const { closeLayer } = useLayer();
  const otherBreaks = movement.breaks.filter((other) => other !== sizeBreak);
  const freeSteps = listFreeBreakSteps(sizes, otherBreaks);
  const initialBreak = sizeBreak ?? { ...movement, fromStep: freeSteps[freeSteps.length - 1] };
  const form = useForm({
    fromStep: createChoiceField(initialBreak.fromStep),
    ...createIncrementFields(initialBreak, unit),
  });

  function submitBreaks(breaks: readonly SizeBreak[]): void {
    onChange(breaks);
    closeLayer();
  }

  function submitForm(): void {
    const values = form.validateForm();
    if (values) submitBreaks(insertSizeBreak(otherBreaks, values));
  }

  const options = [...new Set([...freeSteps, initialBreak.fromStep])].map((value) => ({
    value,
    label: formatSizeBreakLabel(value, sizes),
  }));
  return (
    <FormSheet
      title="Size break"
      caption="A different movement past one size"
      isDirty={form.isDirty}
      footer={
        <>
          {sizeBreak && (
            <Button
              label="Remove break"
              variant="dangerTinted"
              onPress={() => submitBreaks(otherBreaks)}
            />
          )}
          <Button
            label={sizeBreak ? 'Update break' : 'Add break'}
            onPress={submitForm}
            style={layout.grow}
          />
        </>
      }
    >
      <PickerField label="Applies" options={options} {...form.getFieldProps('fromStep')} />
      <IncrementFields getFieldProps={form.getFieldProps} />
      <MovementTable
        movement={{
          ...movement,
          breaks: insertSizeBreak(otherBreaks, { ...initialBreak, ...form.validValues }),
        }}
      />
    </FormSheet>
  );
}
