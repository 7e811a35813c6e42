import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';

import type { Position } from '@app-types/geometry';
import type { OutlineRange, Piece, Point } from '@app-types/style';
import type { Viewport } from '@app-types/viewport';
import Button from '@components/shared/buttons/Button';
import { showSuccess } from '@components/shared/feedback/toasts';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useApplyEdit } from '@hooks/useApplyEdit';
import { useForm } from '@hooks/useForm';
import { useLayer, useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { createMeasurementFields } from '@services/checks/checkFields';
import { getInitialPiece } from '@services/checks/outlineRanges';
import { createSpan } from '@services/checks/spans';
import { saveMeasurement } from '@services/editing/checkEdits';
import { findTouchedItem } from '@services/viewport/hitTesting';
import { layout } from '@theme/layout';
import { removeItem, replaceItem } from '@utils/arrays';

import MeasurementSettings from './MeasurementSettings';
import { createSpanHighlight } from './measurementSummary';
import SpanPointsSheet from './SpanPointsSheet';
import SpanRow from './SpanRow';
import PieceStrip from '../checks/PieceStrip';
import SelectionCanvas, { SELECTION_CANVAS_HEIGHT_FRACTION } from '../checks/SelectionCanvas';
import SelectionError from '../checks/SelectionError';

interface Props {
  /** Omit it to add a measurement. */
  measurementId?: string;
}

export default function MeasurementFormSheet({ measurementId }: Props): ReactElement {
  const tree = useStyleTree();
  const measurement = tree.measurements.find(({ id }) => id === measurementId);
  const form = useForm(createMeasurementFields(tree, measurement, useUnit()));
  const { value: spans, onChange: setSpans, error: spansError } = form.getFieldProps('spans');
  const [piece, setPiece] = useState(() => getInitialPiece(tree, spans));
  const [startPoint, setStartPoint] = useState<Point>();
  const applyEdit = useApplyEdit();
  const openOverlay = useOpenOverlay();
  const { closeLayer } = useLayer();

  function selectPiece(selectedPiece: Piece): void {
    setPiece(selectedPiece);
    setStartPoint(undefined);
  }

  /** A new span is measured in the same way as the previous one. */
  function addSpan(range: OutlineRange): void {
    setSpans([...spans, createSpan(piece, range, spans[spans.length - 1]?.kind ?? 'straight')]);
    setStartPoint(undefined);
  }

  function handleTap(position: Position, viewport: Viewport): void {
    const point = findTouchedItem(piece.points, position, viewport);
    if (!point || point === startPoint) setStartPoint(undefined);
    else if (!startPoint) setStartPoint(point);
    else addSpan({ pieceId: piece.id, fromPointId: startPoint.id, toPointId: point.id });
  }

  function submitForm(): void {
    const values = form.validateForm();
    if (!values) return;
    const isSaved = applyEdit((currentTree, createId) =>
      saveMeasurement(currentTree, { id: measurementId ?? createId(), ...values }),
    );
    if (!isSaved) return;
    if (!measurement) showSuccess(`Added ${values.name}`);
    closeLayer();
  }

  const highlights = spans.map((span) => createSpanHighlight(tree, span));
  return (
    <FormSheet
      isTall
      title={measurement ? 'Edit measurement' : 'New measurement'}
      caption={
        startPoint ? `From ${startPoint.name}: tap the other end` : 'Tap two points to add a span'
      }
      isDirty={form.isDirty}
      drawing={
        <SelectionCanvas
          piece={piece}
          highlights={highlights}
          selectedPosition={startPoint}
          onTap={handleTap}
        />
      }
      drawingHeightFraction={SELECTION_CANVAS_HEIGHT_FRACTION}
      footer={<Button label="Save measurement" onPress={submitForm} style={layout.grow} />}
    >
      <PieceStrip selectedPiece={piece} highlights={highlights} onSelect={selectPiece} />
      {spans.map((span, index) => (
        <SpanRow
          key={index}
          span={span}
          onChange={(changedSpan) => setSpans(replaceItem(spans, index, changedSpan))}
          onRemove={() => setSpans(removeItem(spans, index))}
        />
      ))}
      <Button
        label="Choose points from a list"
        icon={ListChecks}
        variant="secondary"
        isCompact
        onPress={() => openOverlay(<SpanPointsSheet piece={piece} onAdd={addSpan} />)}
      />
      {spansError !== undefined && <SelectionError message={spansError} />}
      <MeasurementSettings form={form} />
    </FormSheet>
  );
}
