import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import PieceThumbnail from '@components/pattern/PieceThumbnail';
import Button from '@components/shared/buttons/Button';
import SelectAllButton from '@components/shared/buttons/SelectAllButton';
import Text from '@components/shared/content/Text';
import CheckboxRow from '@components/shared/fields/CheckboxRow';
import BottomSheet from '@components/shared/overlays/BottomSheet';
import { useLayer } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { formatCutInstruction } from '@services/nest/pieceLabel';
import { layout } from '@theme/layout';
import { dimensions } from '@theme/theme';
import { toggleItem } from '@utils/arrays';

interface Props {
  initialPieceIds: ReadonlySet<string>;
  /** Called at every change, so that closing the sheet in any way keeps the selection. */
  onChange(pieceIds: ReadonlySet<string>): void;
}

export default function PieceSelectionSheet({ initialPieceIds, onChange }: Props): ReactElement {
  const { pieces } = useStyleTree();
  const { closeLayer } = useLayer();
  const [pieceIds, setPieceIds] = useState(initialPieceIds);

  function changeSelection(nextPieceIds: ReadonlySet<string>): void {
    setPieceIds(nextPieceIds);
    onChange(nextPieceIds);
  }

  function setAllPiecesSelected(isAllSelected: boolean): void {
    changeSelection(new Set(isAllSelected ? pieces.map(({ id }) => id) : []));
  }

  return (
    <BottomSheet title="Pieces to print">
      <View style={[layout.row, layout.gutter]}>
        <Text variant="label" color="mutedText" style={layout.fill}>
          {pieceIds.size} of {pieces.length} selected
        </Text>
        <SelectAllButton
          noun="pieces"
          value={pieceIds.size === pieces.length}
          onChange={setAllPiecesSelected}
        />
      </View>
      <FlatList
        data={pieces}
        extraData={pieceIds}
        windowSize={3}
        contentContainerStyle={layout.gutter}
        renderItem={({ item: piece }) => (
          <CheckboxRow
            label={piece.name}
            caption={formatCutInstruction(piece)}
            leading={<PieceThumbnail piece={piece} size={dimensions.control} />}
            value={pieceIds.has(piece.id)}
            onChange={() => changeSelection(toggleItem(pieceIds, piece.id))}
          />
        )}
      />
      <View style={layout.footer}>
        <Button label="Done" onPress={closeLayer} style={layout.grow} />
      </View>
    </BottomSheet>
  );
}
