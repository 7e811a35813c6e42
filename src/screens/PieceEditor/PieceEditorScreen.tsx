import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';

import type { RootStackParamList } from '@app-types/navigation';
import Button from '@components/shared/buttons/Button';
import Screen from '@components/shared/screen/Screen';
import ScreenHeader from '@components/shared/screen/ScreenHeader';
import HistoryButtons from '@components/style/HistoryButtons';
import { useCloseScreen } from '@hooks/useCloseScreen';
import { useStyleTree } from '@hooks/useStyleTree';
import { formatCutInstruction } from '@services/nest/pieceLabel';
import { findPiece } from '@services/records/lookup';

import PieceEditor from './components/PieceEditor';

export default function PieceEditorScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'PieceEditor'>): ReactElement {
  const piece = findPiece(useStyleTree(), route.params.pieceId);
  const closeScreen = useCloseScreen();

  // The piece was deleted, or its creation was undone.
  useEffect(() => {
    if (!piece) closeScreen();
  }, [piece, closeScreen]);

  return (
    <Screen>
      {piece && (
        <>
          <ScreenHeader title={piece.name} caption={formatCutInstruction(piece)}>
            <HistoryButtons />
            {/* Each change is stored when it is confirmed, so Save only has to return. */}
            <Button label="Save" isCompact onPress={closeScreen} />
          </ScreenHeader>
          <PieceEditor piece={piece} />
        </>
      )}
    </Screen>
  );
}
