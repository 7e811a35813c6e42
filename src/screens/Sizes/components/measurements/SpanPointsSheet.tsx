import { type ReactElement, useState } from 'react';

import type { OutlineRange, Piece } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import { listRecordOptions } from '@components/shared/fields/options';
import PickerField from '@components/shared/fields/PickerField';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useLayer } from '@hooks/useOverlay';
import { layout } from '@theme/layout';

interface Props {
  piece: Piece;
  onAdd(range: OutlineRange): void;
}

/** Chooses the two ends of a span by name, as tapping them on the drawing does. */
export default function SpanPointsSheet({ piece, onAdd }: Props): ReactElement {
  const { closeLayer } = useLayer();
  const options = listRecordOptions(piece.points);
  const [fromPointId, setFromPointId] = useState(options[0].value);
  const [toPointId, setToPointId] = useState(options[options.length - 1].value);
  const hasEqualEnds = fromPointId === toPointId;

  function addSpan(): void {
    closeLayer();
    onAdd({ pieceId: piece.id, fromPointId, toPointId });
  }

  return (
    <FormSheet
      title="New span"
      caption={piece.name}
      footer={
        <Button label="Add span" disabled={hasEqualEnds} onPress={addSpan} style={layout.grow} />
      }
    >
      <PickerField label="From" options={options} value={fromPointId} onChange={setFromPointId} />
      <PickerField
        label="To"
        options={options}
        value={toPointId}
        onChange={setToPointId}
        error={hasEqualEnds ? 'Choose two different points' : undefined}
      />
    </FormSheet>
  );
}
