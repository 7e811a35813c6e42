import Anchor from 'lucide-react-native/icons/anchor';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartColumn, Size } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import DeleteButton from '@components/shared/buttons/DeleteButton';
import Banner from '@components/shared/feedback/Banner';
import { SAVE_FAILURE_MESSAGE } from '@components/shared/feedback/toasts';
import NumberField from '@components/shared/fields/NumberField';
import TextField from '@components/shared/fields/TextField';
import ConfirmationDialog from '@components/shared/overlays/ConfirmationDialog';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useApplyEdit } from '@hooks/useApplyEdit';
import { useForm } from '@hooks/useForm';
import { useOperation } from '@hooks/useOperation';
import { useLayer, useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { makeBaseSize } from '@services/editing/makeBase';
import { deleteSize, proposeStep, saveSize } from '@services/editing/sizes';
import { BASE_STEP } from '@services/grading/steps';
import { CHART_COLUMN_LABELS, CHART_COLUMNS } from '@services/records/labels';
import {
  createIntegerField,
  createNameField,
  createOptionalLengthField,
  type Field,
} from '@services/validation/fields';
import { INPUT_RANGE, MAX_TEXT_LENGTH } from '@services/validation/limits';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';

interface Props {
  /** Without it the sheet adds a size. */
  sizeId?: string;
}

export default function SizeSheet({ sizeId }: Props): ReactElement {
  const { sizes } = useStyleTree();
  const unit = useUnit();
  const applyEdit = useApplyEdit();
  const runOperation = useOperation();
  const openOverlay = useOpenOverlay();
  const { closeLayer } = useLayer();
  const size = sizes.find(({ id }) => id === sizeId);
  const otherSizes = sizes.filter((other) => other !== size);

  function createColumnField(column: ChartColumn): Field<string, number | null> {
    return createOptionalLengthField(size?.[column] ?? null, unit, INPUT_RANGE.bodyMeasurementMm);
  }
  const form = useForm({
    name: createNameField(size?.name ?? '', {
      otherNames: otherSizes.map(({ name }) => name),
      maxLength: MAX_TEXT_LENGTH.sizeName,
    }),
    step: createIntegerField(size?.step ?? proposeStep(sizes), INPUT_RANGE.step),
    bustMm: createColumnField('bustMm'),
    waistMm: createColumnField('waistMm'),
    hipMm: createColumnField('hipMm'),
    backLengthMm: createColumnField('backLengthMm'),
  });
  const sizeAtSameStep = otherSizes.find(({ step }) => step === form.validValues.step);

  function submitSize(): void {
    const values = form.validateForm();
    if (!values) return;
    const isSaved = applyEdit((tree, createId) =>
      saveSize(tree, { id: sizeId ?? createId(), ...values }),
    );
    if (isSaved) closeLayer();
  }

  function submitAsBase(baseSize: Size): void {
    runOperation({ title: 'Changing the base size', failureMessage: SAVE_FAILURE_MESSAGE }, () => {
      if (applyEdit((tree) => makeBaseSize(saveSize(tree, baseSize), baseSize))) closeLayer();
    });
  }

  function confirmMakeBase({ id }: Size): void {
    const values = form.validateForm();
    if (!values) return;
    openOverlay(
      <ConfirmationDialog
        title={`Make ${values.name} the base size?`}
        message={`You will then draw and edit in ${values.name}. Steps and rules are rewritten, so every size keeps its outline.`}
        confirmLabel="Make base"
        isDestructive={false}
        onConfirm={() => submitAsBase({ id, ...values })}
      />,
    );
  }

  return (
    <FormSheet
      title={size ? `Size ${size.name}` : 'Add size'}
      caption="Step 0 is the base size"
      isDirty={form.isDirty}
      footer={<Button label="Save" onPress={submitSize} style={layout.grow} />}
    >
      <View style={layout.topAlignedRow}>
        <TextField
          label="Size name"
          isRequired
          autoFocus={!size}
          autoCapitalize="characters"
          style={layout.fill}
          {...form.getFieldProps('name')}
        />
        <NumberField
          label="Step"
          isRequired
          isSigned
          inputMode="numeric"
          style={layout.fill}
          {...form.getFieldProps('step')}
        />
      </View>
      {sizeAtSameStep && (
        <Banner
          message={`${sizeAtSameStep.name} is already at this step. The audit needs a different step for each size.`}
        />
      )}
      <View style={[layout.topAlignedRow, styles.grid]}>
        {CHART_COLUMNS.map((column) => (
          <NumberField
            key={column}
            label={`${CHART_COLUMN_LABELS[column]} (${unit})`}
            placeholder="Optional"
            unit={unit}
            style={styles.cell}
            {...form.getFieldProps(column)}
          />
        ))}
      </View>
      {size && (
        <View style={layout.wrappingRow}>
          {size.step !== BASE_STEP && (
            <Button
              label="Make base"
              icon={Anchor}
              variant="tinted"
              isCompact
              onPress={() => confirmMakeBase(size)}
            />
          )}
          <DeleteButton
            label="Delete size"
            question={`Delete size ${size.name}?`}
            consequence={
              size.step === BASE_STEP
                ? 'This is the base size. No other size will take its place.'
                : 'Its measurements go with it. Points and rules are kept.'
            }
            edit={(tree) => deleteSize(tree, size.id)}
          />
        </View>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', rowGap: spacing.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
