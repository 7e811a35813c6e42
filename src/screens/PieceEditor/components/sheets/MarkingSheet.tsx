import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Button from '@components/shared/buttons/Button';
import DeleteButton from '@components/shared/buttons/DeleteButton';
import ListRow from '@components/shared/content/ListRow';
import PagedRows from '@components/shared/content/PagedRows';
import SegmentedControl from '@components/shared/fields/SegmentedControl';
import SwitchRow from '@components/shared/fields/SwitchRow';
import TextField from '@components/shared/fields/TextField';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useForm } from '@hooks/useForm';
import { useLayer, useOpenOverlay } from '@hooks/useOverlay';
import { usePiece } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { describeMarkingDeletion } from '@services/editing/deletionMessages';
import { deleteMarking, saveMarking } from '@services/editing/markings';
import { savePiece } from '@services/editing/pieces';
import { gradePiece } from '@services/grading/gradePiece';
import { BASE_STEP } from '@services/grading/steps';
import { MARKING_KIND_LABELS } from '@services/records/labels';
import { createChoiceField, createNameField } from '@services/validation/fields';
import { layout } from '@theme/layout';

import NewPointSheet from './NewPointSheet';
import PointSheet from './PointSheet';
import SheetDrawing from './SheetDrawing';
import { formatPosition } from '../../formatPosition';
import { useEditPiece } from '../../hooks/useEditPiece';

interface Props {
  pieceId: string;
  markingId: string;
}

const LINE_KIND_OPTIONS = (['internalLine', 'cutout', 'sewLine'] as const).map((value) => ({
  value,
  label: MARKING_KIND_LABELS[value],
}));

export default function MarkingSheet({ pieceId, markingId }: Props): ReactElement {
  const piece = usePiece(pieceId);
  const unit = useUnit();
  const editPiece = useEditPiece(pieceId);
  const openOverlay = useOpenOverlay();
  const { closeLayer } = useLayer();
  const markingIndex = piece.markings.findIndex(({ id }) => id === markingId);
  const marking = piece.markings[markingIndex];
  const { points } = marking;
  const isLine = marking.kind !== 'drillHole';
  const form = useForm({
    name: createNameField(marking.name),
    kind: createChoiceField(marking.kind),
    isClosed: createChoiceField(marking.isClosed),
  });
  const draftPiece = saveMarking(piece, { ...marking, ...form.validValues });

  function submitMarking(): void {
    if (form.validateForm() && editPiece(() => draftPiece)) closeLayer();
  }

  return (
    <FormSheet
      title={marking.name}
      caption="Its points have rules on the Rules tab"
      isDirty={form.isDirty}
      drawing={
        <SheetDrawing
          piece={draftPiece}
          highlightedPath={gradePiece(draftPiece, BASE_STEP).markings[markingIndex]}
          highlightedPositions={points.slice(0, 1)}
        />
      }
      footer={<Button label="Save" onPress={submitMarking} style={layout.grow} />}
    >
      <TextField label="Marking name" isRequired {...form.getFieldProps('name')} />
      {isLine && (
        <SegmentedControl
          label="Kind of line"
          options={LINE_KIND_OPTIONS}
          {...form.getFieldProps('kind')}
        />
      )}
      {(points.length > 2 || marking.isClosed) && (
        <SwitchRow label="Closed shape" {...form.getFieldProps('isClosed')} />
      )}
      <PagedRows
        items={points}
        renderRow={(point) => (
          <ListRow
            key={point.id}
            label={point.name}
            caption={formatPosition(point, unit)}
            onPress={() => openOverlay(<PointSheet pointId={point.id} />)}
          />
        )}
      />
      <View style={layout.wrappingRow}>
        {isLine && (
          <Button
            label="Add point"
            icon={Plus}
            variant="tinted"
            isCompact
            onPress={() =>
              openOverlay(<NewPointSheet pieceId={pieceId} previousId={points.at(-1)?.id} />)
            }
          />
        )}
        <DeleteButton
          label="Delete marking"
          question={`Delete ${marking.name}?`}
          consequence={describeMarkingDeletion(marking)}
          edit={(tree) => savePiece(tree, deleteMarking(piece, markingId))}
        />
      </View>
    </FormSheet>
  );
}
