import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Spline from 'lucide-react-native/icons/spline';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Piece, Point } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import DeleteButton from '@components/shared/buttons/DeleteButton';
import ListRow from '@components/shared/content/ListRow';
import MoreOptions from '@components/shared/fields/MoreOptions';
import TextField from '@components/shared/fields/TextField';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useForm } from '@hooks/useForm';
import { useLayer, useOpenOverlay } from '@hooks/useOverlay';
import { useLocatedPoint, useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { describePointDeletion } from '@services/editing/deletionMessages';
import { findPointPath } from '@services/editing/pointPaths';
import { deletePoint, movePoint } from '@services/editing/points';
import { updatePoint } from '@services/editing/treeUpdates';
import { listPiecePoints } from '@services/records/lookup';
import { createChoiceField, createNameField } from '@services/validation/fields';
import { layout } from '@theme/layout';
import { getCyclicItem } from '@utils/arrays';

import EdgeSheet from './EdgeSheet';
import PointKindField from './PointKindField';
import PositionFields, { createCoordinateField } from './PositionFields';
import SheetDrawing from './SheetDrawing';
import { useEditPiece } from '../../hooks/useEditPiece';
import { useReorderPoint } from '../../hooks/useReorderPoint';

interface Props {
  pointId: string;
}

export default function PointSheet({ pointId }: Props): ReactElement {
  const currentTree = useStyleTree();
  const { piece, point } = useLocatedPoint(pointId);
  const unit = useUnit();
  const editPiece = useEditPiece(piece.id);
  const reorderPoint = useReorderPoint(piece);
  const openOverlay = useOpenOverlay();
  const { closeLayer } = useLayer();
  const path = findPointPath(piece, pointId);
  const index = path.points.indexOf(point);
  const isOutlinePoint = path.id === piece.id;

  const form = useForm({
    name: createNameField(point.name, {
      otherNames: listPiecePoints(piece)
        .filter((other) => other !== point)
        .map(({ name }) => name),
    }),
    xMm: createCoordinateField(point.xMm, unit),
    yMm: createCoordinateField(point.yMm, unit),
    kind: createChoiceField(point.kind),
  });
  const draftPoint = { ...point, ...form.validValues };
  const draftPiece = applyPointFields(piece, draftPoint);

  function submitPoint(): void {
    if (form.validateForm() && editPiece(() => draftPiece)) closeLayer();
  }

  return (
    <FormSheet
      title={point.name}
      caption={`Point ${index + 1} of ${path.points.length}`}
      isDirty={form.isDirty}
      drawing={<SheetDrawing piece={draftPiece} highlightedPositions={[draftPoint]} />}
      footer={<Button label="Save" onPress={submitPoint} style={layout.grow} />}
    >
      <TextField label="Point name" isRequired {...form.getFieldProps('name')} />
      <PositionFields getFieldProps={form.getFieldProps} />
      {path.points.length > 1 && (
        <MoreOptions
          isInitiallyOpen={point.kind !== 'corner' || point.edgeToNext.curvePoints.length > 0}
        >
          <PointKindField {...form.getFieldProps('kind')} />
          {isOutlinePoint && (
            <ListRow
              icon={Spline}
              label={`Edge to ${getCyclicItem(path.points, index + 1).name}`}
              caption="Curve, finish and allowance"
              onPress={() => openOverlay(<EdgeSheet pieceId={piece.id} edgeIndex={index} />)}
            />
          )}
        </MoreOptions>
      )}
      <View style={layout.wrappingRow}>
        {isOutlinePoint && (
          <>
            <Button
              label="Move up"
              icon={ArrowUp}
              variant="secondary"
              isCompact
              disabled={index === 0}
              onPress={() => reorderPoint(index, index - 1)}
            />
            <Button
              label="Move down"
              icon={ArrowDown}
              variant="secondary"
              isCompact
              disabled={index === path.points.length - 1}
              onPress={() => reorderPoint(index, index + 1)}
            />
          </>
        )}
        {/* A marking's last two points go only with the marking itself. */}
        {(isOutlinePoint || path.points.length > 2) && (
          <DeleteButton
            label="Delete point"
            question={`Delete ${point.name}?`}
            consequence={describePointDeletion(currentTree, piece, point)}
            edit={(tree) => deletePoint(tree, piece.id, pointId)}
          />
        )}
      </View>
    </FormSheet>
  );
}

function applyPointFields(piece: Piece, { id, name, kind, xMm, yMm }: Point): Piece {
  return updatePoint(movePoint(piece, id, { xMm, yMm }), id, (point) => ({ ...point, name, kind }));
}
