import type { ReactElement, ReactNode } from 'react';

import type { Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import Banner from '@components/shared/feedback/Banner';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useForm } from '@hooks/useForm';
import { useLayer } from '@hooks/useOverlay';
import { useUnit } from '@hooks/useUnit';
import { CONTACT_TOLERANCE_MM } from '@services/geometry/tolerance';
import { computeDistanceMm } from '@services/geometry/vectors';
import { layout } from '@theme/layout';

import PositionFields, { createCoordinateField } from './PositionFields';
import SheetDrawing from './SheetDrawing';

interface Props {
  title: string;
  caption: string;
  submitLabel?: string;
  /** One position, or the two ends of a line. */
  initialPositions: readonly Position[];
  buildPreview(positions: readonly Position[]): Piece;
  /** Returns whether the positions were accepted. */
  onSubmit(positions: readonly Position[]): boolean;
  children?: ReactNode;
}

const LINE_END_LABELS = ['Start', 'End'];

/** A form of coordinates alone, for a curve point, a grainline or a new marking. */
export default function PositionsSheet({
  title,
  caption,
  submitLabel = 'Save',
  initialPositions,
  buildPreview,
  onSubmit,
  children,
}: Props): ReactElement {
  const unit = useUnit();
  const { closeLayer } = useLayer();
  const form = useForm(
    Object.fromEntries(
      initialPositions.flatMap(({ xMm, yMm }, index) => [
        [`${index}.xMm`, createCoordinateField(xMm, unit)] as const,
        [`${index}.yMm`, createCoordinateField(yMm, unit)] as const,
      ]),
    ),
  );
  const positions = initialPositions.map(({ xMm, yMm }, index) => ({
    xMm: form.validValues[`${index}.xMm`] ?? xMm,
    yMm: form.validValues[`${index}.yMm`] ?? yMm,
  }));
  const isLine = positions.length > 1;
  const hasEqualEnds =
    isLine && computeDistanceMm(positions[0], positions[1]) <= CONTACT_TOLERANCE_MM;

  function submitPositions(): void {
    if (form.validateForm() && onSubmit(positions)) closeLayer();
  }

  return (
    <FormSheet
      title={title}
      caption={caption}
      isDirty={form.isDirty}
      drawing={<SheetDrawing piece={buildPreview(positions)} highlightedPositions={positions} />}
      drawingHeightFraction={0.24}
      footer={
        <Button
          label={submitLabel}
          disabled={hasEqualEnds}
          onPress={submitPositions}
          style={layout.grow}
        />
      }
    >
      {positions.map((_, index) => (
        <PositionFields
          key={index}
          labelPrefix={isLine ? LINE_END_LABELS[index] : undefined}
          getFieldProps={(axis) => form.getFieldProps(`${index}.${axis}`)}
        />
      ))}
      {hasEqualEnds && <Banner tone="danger" message="The two ends are in the same place." />}
      {children}
    </FormSheet>
  );
}
