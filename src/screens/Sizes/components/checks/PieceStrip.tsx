import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Piece } from '@app-types/style';
import PieceThumbnail from '@components/pattern/PieceThumbnail';
import Touchable from '@components/shared/buttons/Touchable';
import Text from '@components/shared/content/Text';
import { useStyleTree } from '@hooks/useStyleTree';
import { listMeasurablePieces } from '@services/checks/outlineRanges';
import { layout } from '@theme/layout';
import { colors, radius, spacing } from '@theme/theme';

import type { Highlight } from './checkSummary';

interface Props {
  selectedPiece: Piece;
  highlights: readonly Highlight[];
  onSelect(piece: Piece): void;
}

const THUMBNAIL_SIZE = 36;

/** Chooses the piece on the canvas. The pieces that have a highlight on mount come first. */
export default function PieceStrip({ selectedPiece, highlights, onSelect }: Props): ReactElement {
  const tree = useStyleTree();
  const [pieces] = useState(() => [
    ...new Set([...highlights.map(({ piece }) => piece), ...listMeasurablePieces(tree)]),
  ]);
  return (
    <FlatList
      horizontal
      role="radiogroup"
      accessibilityLabel="Piece"
      data={pieces}
      extraData={selectedPiece}
      initialNumToRender={6}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[layout.gutter, styles.content]}
      renderItem={({ item: piece }) => (
        <Touchable
          role="radio"
          aria-label={piece.name}
          aria-checked={piece === selectedPiece}
          onPress={() => onSelect(piece)}
          style={[layout.row, styles.option, piece === selectedPiece && styles.selectedOption]}
        >
          <PieceThumbnail piece={piece} size={THUMBNAIL_SIZE} />
          <Text variant="strong" numberOfLines={1} style={layout.shrink}>
            {piece.name}
          </Text>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm },
  option: {
    maxWidth: 220,
    padding: 3,
    paddingRight: spacing.md,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.divider,
  },
  selectedOption: { borderColor: colors.text },
});
