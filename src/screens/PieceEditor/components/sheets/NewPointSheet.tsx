import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import type { CreateId, Point } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import MoreOptions from '@components/shared/fields/MoreOptions';
import SwitchRow from '@components/shared/fields/SwitchRow';
import TextField from '@components/shared/fields/TextField';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useAppContext } from '@hooks/useAppContext';
import { useForm } from '@hooks/useForm';
import { useLayer } from '@hooks/useOverlay';
import { usePiece } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { copyNearestRule } from '@services/editing/markings';
import { findPointPath } from '@services/editing/pointPaths';
import { insertPoint } from '@services/editing/points';
import { ORIGIN } from '@services/geometry/vectors';
import { createPoint } from '@services/records/factories';
import { listPiecePoints } from '@services/records/lookup';
import { createChoiceField, createNameField } from '@services/validation/fields';
import { proposePointName } from '@services/validation/names';
import { layout } from '@theme/layout';
import { removeRoundingError } from '@utils/numbers';

import PointKindField from './PointKindField';
import PositionFields, { createCoordinateField } from './PositionFields';
import SheetDrawing from './SheetDrawing';
import { formatPosition } from '../../formatPosition';
import { useEditPiece } from '../../hooks/useEditPiece';

interface Props {
  pieceId: string;
  /** The outline or marking point to insert after. By default the point ends the outline. */
  previousId?: string;
  onAdded?(pointId: string): void;
}

type PointValues = Pick<Point, 'name' | 'xMm' | 'yMm' | 'kind'>;

export default function NewPointSheet({
  pieceId,
  previousId: initialPreviousId,
  onAdded,
}: Props): ReactElement {
  const { dependencies } = useAppContext();
  const piece = usePiece(pieceId);
  const unit = useUnit();
  const editPiece = useEditPiece(pieceId);
  const { closeLayer } = useLayer();
  const xInputRef = useRef<TextInput>(null);
  const [previousId, setPreviousId] = useState(initialPreviousId ?? piece.points.at(-1)?.id);
  const [isRelative, setIsRelative] = useState(false);

  const path = findPointPath(piece, previousId);
  const previous = path.points.find(({ id }) => id === previousId);
  const origin = isRelative && previous ? previous : ORIGIN;
  const otherNames = listPiecePoints(piece).map(({ name }) => name);
  const form = useForm({
    name: createNameField(proposePointName(otherNames), { otherNames }),
    xMm: createCoordinateField(null, unit, origin.xMm),
    yMm: createCoordinateField(null, unit, origin.yMm),
    kind: createChoiceField<Point['kind']>('corner'),
  });

  function buildPoint(values: PointValues, createId: CreateId): Point {
    const position = {
      xMm: removeRoundingError(origin.xMm + values.xMm),
      yMm: removeRoundingError(origin.yMm + values.yMm),
    };
    const rule = path.id === pieceId ? null : copyNearestRule(piece, position, createId);
    return createPoint({ id: createId(), ...values, ...position, rule });
  }

  /** Returns the stored point, or null when the form is invalid or the save failed. */
  function savePoint(): Point | null {
    const values = form.validateForm();
    const point = values && buildPoint(values, dependencies.createId);
    // Inserting into the rendered piece makes a double tap replace its first point, not repeat it.
    if (!point || !editPiece(() => insertPoint(piece, point, previousId))) return null;
    onAdded?.(point.id);
    return point;
  }

  function saveAndClose(): void {
    if (savePoint()) closeLayer();
  }

  function saveAndContinue(): void {
    const point = savePoint();
    if (!point) return;
    xInputRef.current?.focus();
    setPreviousId(point.id);
    form.resetForm();
  }

  const { xMm, yMm } = form.validValues;
  const draftPoint =
    xMm === undefined || yMm === undefined
      ? null
      : buildPoint({ ...form.inputs, xMm, yMm }, () => 'draft');
  return (
    <FormSheet
      title="Add point"
      caption={previous ? `After ${previous.name}` : 'x runs right and y runs down'}
      isDirty={form.isDirty}
      drawing={
        <SheetDrawing
          piece={draftPoint ? insertPoint(piece, draftPoint, previousId) : piece}
          highlightedPositions={[draftPoint ?? previous ?? ORIGIN]}
        />
      }
      footer={
        <>
          <Button label="Save" variant="secondary" onPress={saveAndClose} style={layout.grow} />
          <Button label="Save and add next" onPress={saveAndContinue} style={layout.grow} />
        </>
      }
    >
      <TextField label="Point name" isRequired selectTextOnFocus {...form.getFieldProps('name')} />
      <PositionFields getFieldProps={form.getFieldProps} xInputRef={xInputRef} autoFocus />
      <MoreOptions isInitiallyOpen={false}>
        {previous && (
          <SwitchRow
            label="Measure from the previous point"
            caption={`${previous.name} is at ${formatPosition(previous, unit)}`}
            value={isRelative}
            onChange={setIsRelative}
          />
        )}
        <PointKindField {...form.getFieldProps('kind')} />
      </MoreOptions>
    </FormSheet>
  );
}
