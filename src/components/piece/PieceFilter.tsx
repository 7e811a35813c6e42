import type { ReactElement } from 'react';

import type { Piece } from '@app-types/style';
import { listRecordOptions } from '@components/shared/fields/options';
import PickerField from '@components/shared/fields/PickerField';
import { useStyleTree } from '@hooks/useStyleTree';
import { layout } from '@theme/layout';

const ALL_PIECES = 'all';

interface Props {
  /** Undefined, or the id of a piece that no longer exists, means all pieces. */
  pieceId: string | undefined;
  onChange(pieceId: string | undefined): void;
}

/** The pieces that a `PieceFilter` with this `pieceId` selects. */
export function filterPieces(
  pieces: readonly Piece[],
  pieceId: string | undefined,
): readonly Piece[] {
  const piece = pieces.find(({ id }) => id === pieceId);
  return piece ? [piece] : pieces;
}

export default function PieceFilter({ pieceId, onChange }: Props): ReactElement {
  const { pieces } = useStyleTree();
  return (
    <PickerField
      label="Piece"
      isLabelHidden
      surface="card"
      options={[{ value: ALL_PIECES, label: 'All pieces' }, ...listRecordOptions(pieces)]}
      value={pieces.find(({ id }) => id === pieceId)?.id ?? ALL_PIECES}
      onChange={(value) => onChange(value === ALL_PIECES ? undefined : value)}
      style={layout.fill}
    />
  );
}
