import type { ReactElement } from 'react';

import type { Position } from '@app-types/geometry';
import type { CreateId, Piece } from '@app-types/style';
import { usePiece } from '@hooks/useStyleTree';
import { createMarking, proposeMarkingLine, saveMarking } from '@services/editing/markings';
import { MARKING_KIND_LABELS } from '@services/records/labels';

import PositionsSheet from './PositionsSheet';
import { useEditPiece } from '../../hooks/useEditPiece';

interface Props {
  pieceId: string;
  kind: 'drillHole' | 'internalLine';
}

export default function NewMarkingSheet({ pieceId, kind }: Props): ReactElement {
  const piece = usePiece(pieceId);
  const editPiece = useEditPiece(pieceId);
  const { start, end } = proposeMarkingLine(piece);

  function buildPiece(positions: readonly Position[], createId: CreateId): Piece {
    return saveMarking(piece, createMarking(piece, kind, positions, createId));
  }

  return (
    <PositionsSheet
      title={`Add ${MARKING_KIND_LABELS[kind].toLowerCase()}`}
      caption="It takes the nearest point’s rule"
      initialPositions={kind === 'drillHole' ? [start] : [start, end]}
      buildPreview={(positions) => buildPiece(positions, () => 'draft')}
      onSubmit={(positions) => editPiece((_, createId) => buildPiece(positions, createId))}
    />
  );
}
