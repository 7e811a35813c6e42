import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import StaticCanvas from '@components/pattern/StaticCanvas';
import Text from '@components/shared/content/Text';
import { BASE_STEP } from '@services/grading/steps';
import { computePieceBounds } from '@services/nest/pieceDrawing';
import { layout } from '@theme/layout';
import { colors, radius, spacing } from '@theme/theme';

import type { Highlight } from './checkSummary';
import HighlightedPiece from './HighlightedPiece';

interface Props {
  highlights: readonly Highlight[];
  height: number;
}

const MAX_DRAWN_PIECE_COUNT = 4;
/** Leaves room for a side's letter outside the outline. */
const PIECE_PADDING = 18;

/** The pieces that a seam or a measurement covers, side by side, each above its name. */
export default function CheckDrawing({ highlights, height }: Props): ReactElement {
  const pieces = [...new Set(highlights.map((highlight) => highlight.piece))];
  const hiddenCount = pieces.length - MAX_DRAWN_PIECE_COUNT;
  return (
    <View style={[styles.frame, { height }]}>
      {pieces.slice(0, MAX_DRAWN_PIECE_COUNT).map((piece) => (
        <View key={piece.id} style={[layout.fill, styles.piece]}>
          <StaticCanvas
            contentBounds={computePieceBounds(piece, [BASE_STEP], 'sew')}
            padding={PIECE_PADDING}
            renderContent={(viewport) => (
              <HighlightedPiece piece={piece} highlights={highlights} viewport={viewport} />
            )}
          />
          <Text variant="footnote" color="mutedText" align="center" numberOfLines={1}>
            {piece.name}
          </Text>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="strong" color="mutedText" style={styles.hiddenCount}>
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.drawingArea,
  },
  piece: { maxWidth: 160, paddingBottom: 6, paddingHorizontal: 2 },
  hiddenCount: { alignSelf: 'center', paddingRight: spacing.sm },
});
