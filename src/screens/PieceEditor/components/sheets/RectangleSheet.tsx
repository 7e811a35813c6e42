import type { ReactElement } from 'react';
import { View } from 'react-native';

import Button from '@components/shared/buttons/Button';
import NumberField from '@components/shared/fields/NumberField';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useForm } from '@hooks/useForm';
import { useLayer } from '@hooks/useOverlay';
import { useUnit } from '@hooks/useUnit';
import { createRectanglePoints } from '@services/editing/pieces';
import { createLengthField } from '@services/validation/fields';
import { INPUT_RANGE } from '@services/validation/limits';
import { layout } from '@theme/layout';

import { useEditPiece } from '../../hooks/useEditPiece';

interface Props {
  pieceId: string;
}

const SIDE_RANGE_MM = { min: 1, max: INPUT_RANGE.coordinateMm.max };

export default function RectangleSheet({ pieceId }: Props): ReactElement {
  const unit = useUnit();
  const editPiece = useEditPiece(pieceId);
  const { closeLayer } = useLayer();
  const form = useForm({
    widthMm: createLengthField(null, unit, SIDE_RANGE_MM),
    heightMm: createLengthField(null, unit, SIDE_RANGE_MM),
  });

  function submitRectangle(): void {
    const values = form.validateForm();
    if (!values) return;
    const isSaved = editPiece((piece, createId) => ({
      ...piece,
      points: createRectanglePoints(values.widthMm, values.heightMm, createId),
    }));
    if (isSaved) closeLayer();
  }

  return (
    <FormSheet
      title="Start from a rectangle"
      caption="Then drag its corners and edges"
      isDirty={form.isDirty}
      footer={<Button label="Draw rectangle" onPress={submitRectangle} style={layout.grow} />}
    >
      <View style={layout.topAlignedRow}>
        <NumberField
          label={`Width (${unit})`}
          unit={unit}
          isRequired
          autoFocus
          style={layout.fill}
          {...form.getFieldProps('widthMm')}
        />
        <NumberField
          label={`Height (${unit})`}
          unit={unit}
          isRequired
          style={layout.fill}
          {...form.getFieldProps('heightMm')}
        />
      </View>
    </FormSheet>
  );
}
