import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Position } from '@app-types/geometry';
import type { Piece } from '@app-types/style';
import DeleteButton from '@components/shared/buttons/DeleteButton';
import { usePiece } from '@hooks/useStyleTree';
import { proposeGrainline } from '@services/editing/markings';
import { savePiece } from '@services/editing/pieces';
import { layout } from '@theme/layout';

import PositionsSheet from './PositionsSheet';
import { useEditPiece } from '../../hooks/useEditPiece';

interface Props {
  pieceId: string;
}

export default function GrainlineSheet({ pieceId }: Props): ReactElement {
  const piece = usePiece(pieceId);
  const editPiece = useEditPiece(pieceId);
  const initialLine = piece.grainline ?? proposeGrainline(piece);

  function buildPiece([start, end]: readonly Position[]): Piece {
    return { ...piece, grainline: { start, end } };
  }

  return (
    <PositionsSheet
      title="Grainline"
      caption="Lay it along the selvage when cutting"
      initialPositions={[initialLine.start, initialLine.end]}
      buildPreview={buildPiece}
      onSubmit={(positions) => editPiece(() => buildPiece(positions))}
    >
      {piece.grainline && (
        <View style={layout.row}>
          <DeleteButton
            label="Delete grainline"
            question="Delete the grainline?"
            consequence="Exports of this piece will not show its grain."
            edit={(tree) => savePiece(tree, { ...piece, grainline: null })}
          />
        </View>
      )}
    </PositionsSheet>
  );
}
