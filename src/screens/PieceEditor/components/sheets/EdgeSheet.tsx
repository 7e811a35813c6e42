import type { ReactElement } from 'react';

import type { EdgeFinish } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import NumberField from '@components/shared/fields/NumberField';
import type { Option } from '@components/shared/fields/options';
import SegmentedField from '@components/shared/fields/SegmentedField';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useForm } from '@hooks/useForm';
import { useLayer } from '@hooks/useOverlay';
import { usePiece } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { updateEdge } from '@services/editing/edges';
import { computePathLengthMm } from '@services/geometry/paths';
import { getEdgePath } from '@services/grading/outline';
import { BASE_STEP } from '@services/grading/steps';
import { formatEdgeName } from '@services/records/labels';
import { formatLength, formatMeasuredLengthWithUnit } from '@services/units/formatLength';
import { createChoiceField, createOptionalLengthField } from '@services/validation/fields';
import { INPUT_RANGE } from '@services/validation/limits';
import { layout } from '@theme/layout';

import CurvePointsField from './CurvePointsField';
import SheetDrawing from './SheetDrawing';
import { useEditPiece } from '../../hooks/useEditPiece';

interface Props {
  pieceId: string;
  edgeIndex: number;
}

const FINISH_OPTIONS: readonly Option<EdgeFinish>[] = [
  { value: 'seam', label: 'Seam' },
  { value: 'hem', label: 'Hem' },
  { value: 'fold', label: 'Fold' },
];

const FINISH_HINTS: Partial<Record<EdgeFinish, string>> = {
  hem: 'Its ends are shaped to lie flat when turned up.',
  fold: 'A fold takes no allowance and must be straight in every size.',
};

export default function EdgeSheet({ pieceId, edgeIndex }: Props): ReactElement {
  const piece = usePiece(pieceId);
  const unit = useUnit();
  const editPiece = useEditPiece(pieceId);
  const { closeLayer } = useLayer();
  const edge = piece.points[edgeIndex].edgeToNext;
  const allowanceField = createOptionalLengthField(
    edge.allowanceMm,
    unit,
    INPUT_RANGE.edgeAllowanceMm,
  );
  const form = useForm({
    finish: createChoiceField(edge.finish),
    allowanceMm: allowanceField,
    curvePoints: createChoiceField(edge.curvePoints),
  });
  const draftPiece = updateEdge(piece, edgeIndex, form.validValues);
  const edgePath = getEdgePath(draftPiece, BASE_STEP, edgeIndex);

  // A fold hides the allowance field, so text typed there must not keep the form from saving.
  function changeFinish(finish: EdgeFinish): void {
    form.editInputs(
      finish === 'fold' ? { finish, allowanceMm: allowanceField.initialInput } : { finish },
    );
  }

  function submitEdge(): void {
    if (form.validateForm() && editPiece(() => draftPiece)) closeLayer();
  }

  const pieceAllowanceText =
    piece.seamAllowanceMm === null ? '' : ` (${formatLength(piece.seamAllowanceMm, unit)})`;
  return (
    <FormSheet
      title={`Edge of ${formatMeasuredLengthWithUnit(computePathLengthMm(edgePath), unit)}`}
      caption={formatEdgeName(piece, edgeIndex)}
      isDirty={form.isDirty}
      drawing={<SheetDrawing piece={draftPiece} highlightedPath={edgePath} />}
      footer={<Button label="Save" onPress={submitEdge} style={layout.grow} />}
    >
      <SegmentedField
        label="Finish"
        hint={FINISH_HINTS[form.inputs.finish]}
        options={FINISH_OPTIONS}
        value={form.inputs.finish}
        onChange={changeFinish}
      />
      {form.inputs.finish !== 'fold' && !piece.isAllowanceIncluded && (
        <NumberField
          label={`Allowance (${unit})`}
          placeholder={`Same as the piece${pieceAllowanceText}`}
          unit={unit}
          {...form.getFieldProps('allowanceMm')}
        />
      )}
      <CurvePointsField
        piece={draftPiece}
        edgeIndex={edgeIndex}
        onChange={form.getFieldProps('curvePoints').onChange}
      />
    </FormSheet>
  );
}
