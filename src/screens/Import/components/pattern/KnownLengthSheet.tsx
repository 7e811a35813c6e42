import type { ReactElement } from 'react';

import type { Piece } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import NumberField from '@components/shared/fields/NumberField';
import { listRecordOptions } from '@components/shared/fields/options';
import PickerField from '@components/shared/fields/PickerField';
import SegmentedControl from '@components/shared/fields/SegmentedControl';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useForm } from '@hooks/useForm';
import { useLayer } from '@hooks/useOverlay';
import { useUnit } from '@hooks/useUnit';
import {
  computeDimensionsMm,
  type Dimension,
  formatPieceDimensions,
} from '@services/import/pieceDimensions';
import { createChoiceField, createLengthField } from '@services/validation/fields';
import { INPUT_RANGE } from '@services/validation/limits';
import { layout } from '@theme/layout';

import DimensionDrawing from './DimensionDrawing';

interface Props {
  pieces: readonly Piece[];
  /** `factor` is the true size divided by the size that `pieces` have now. */
  onSubmit(factor: number): void;
}

const LENGTH_RANGE_MM = { min: 1, max: INPUT_RANGE.coordinateMm.max };
const DIMENSION_OPTIONS = [
  { value: 'width', label: 'Width' },
  { value: 'height', label: 'Height' },
] as const;

export default function KnownLengthSheet({ pieces, onSubmit }: Props): ReactElement {
  const { closeLayer } = useLayer();
  const unit = useUnit();
  const form = useForm({
    pieceId: createChoiceField(pieces[0].id),
    dimension: createChoiceField<Dimension>('width'),
    lengthMm: createLengthField(null, unit, LENGTH_RANGE_MM),
  });
  const piece = pieces.find(({ id }) => id === form.inputs.pieceId) ?? pieces[0];
  const drawnLengthMm = computeDimensionsMm(piece)[form.inputs.dimension];

  function submitLength(): void {
    const values = form.validateForm();
    if (!values) return;
    closeLayer();
    onSubmit(values.lengthMm / drawnLengthMm);
  }

  return (
    <FormSheet
      title="Known length"
      caption="It sets the scale of every piece"
      isDirty={form.inputs.lengthMm !== ''}
      drawing={<DimensionDrawing piece={piece} dimension={form.inputs.dimension} />}
      drawingHeightFraction={0.22}
      footer={
        <Button
          label="Set scale"
          disabled={drawnLengthMm === 0}
          onPress={submitLength}
          style={layout.grow}
        />
      }
    >
      <PickerField
        label="Piece or test square"
        options={listRecordOptions(pieces)}
        {...form.getFieldProps('pieceId')}
      />
      <SegmentedControl
        label="Dimension"
        options={DIMENSION_OPTIONS}
        {...form.getFieldProps('dimension')}
      />
      <NumberField
        label={`True ${form.inputs.dimension} (${unit})`}
        hint={`Now ${formatPieceDimensions(piece, unit)}`}
        unit={unit}
        isRequired
        {...form.getFieldProps('lengthMm')}
      />
    </FormSheet>
  );
}
