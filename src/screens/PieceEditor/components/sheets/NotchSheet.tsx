import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NotchType } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import DeleteButton from '@components/shared/buttons/DeleteButton';
import MoreOptions from '@components/shared/fields/MoreOptions';
import { listRecordOptions, type Option } from '@components/shared/fields/options';
import PickerField from '@components/shared/fields/PickerField';
import SegmentedControl from '@components/shared/fields/SegmentedControl';
import TextField from '@components/shared/fields/TextField';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useForm } from '@hooks/useForm';
import { useLayer } from '@hooks/useOverlay';
import { useLocatedPoint } from '@hooks/useStyleTree';
import { savePiece } from '@services/editing/pieces';
import { setNotch } from '@services/editing/points';
import { createChoiceField, createTextField } from '@services/validation/fields';
import { MAX_TEXT_LENGTH } from '@services/validation/limits';
import { normalizeName } from '@services/validation/names';
import { layout } from '@theme/layout';

import SheetDrawing from './SheetDrawing';
import { useEditPiece } from '../../hooks/useEditPiece';

interface Props {
  /** The point whose notch is edited, or the point proposed for a new notch. */
  pointId: string;
}

const TYPE_OPTIONS: readonly Option<NotchType>[] = [
  { value: 'single', label: 'Single' },
  { value: 'double', label: 'Double' },
];

export default function NotchSheet({ pointId }: Props): ReactElement {
  const { piece, point } = useLocatedPoint(pointId);
  const editPiece = useEditPiece(piece.id);
  const { closeLayer } = useLayer();
  const { notch } = point;
  const pieceWithoutNotch = setNotch(piece, pointId, null);
  const freePoints = pieceWithoutNotch.points.filter((candidate) => !candidate.notch);
  const form = useForm({
    pointId: createChoiceField(pointId),
    label: createTextField(notch?.label ?? '', MAX_TEXT_LENGTH.name),
    type: createChoiceField(notch?.type ?? 'single'),
  });

  function submitNotch(): void {
    const values = form.validateForm();
    if (!values) return;
    const fields = { type: values.type, label: normalizeName(values.label) || null };
    const isSaved = editPiece((_, createId) =>
      setNotch(pieceWithoutNotch, values.pointId, { id: notch?.id ?? createId(), ...fields }),
    );
    if (isSaved) closeLayer();
  }

  return (
    <FormSheet
      title={notch ? 'Edit notch' : 'Add notch'}
      isDirty={form.isDirty}
      drawing={
        <SheetDrawing
          piece={piece}
          highlightedPositions={freePoints.filter(({ id }) => id === form.inputs.pointId)}
        />
      }
      footer={<Button label="Save" onPress={submitNotch} style={layout.grow} />}
    >
      <PickerField
        label="Point"
        options={listRecordOptions(freePoints)}
        {...form.getFieldProps('pointId')}
      />
      <TextField label="Label" placeholder="Optional" {...form.getFieldProps('label')} />
      <MoreOptions isInitiallyOpen={notch?.type === 'double'}>
        <SegmentedControl
          label="Kind of notch"
          options={TYPE_OPTIONS}
          {...form.getFieldProps('type')}
        />
      </MoreOptions>
      {notch && (
        <View style={layout.row}>
          <DeleteButton
            label="Delete notch"
            question={`Delete the notch at ${point.name}?`}
            consequence="The point and its rule are kept."
            edit={(tree) => savePiece(tree, pieceWithoutNotch)}
          />
        </View>
      )}
    </FormSheet>
  );
}
