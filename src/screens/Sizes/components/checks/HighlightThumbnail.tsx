import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import StaticCanvas from '@components/pattern/StaticCanvas';
import { BASE_STEP } from '@services/grading/steps';
import { computePieceBounds } from '@services/nest/pieceDrawing';
import { dimensions, radius } from '@theme/theme';

import type { Highlight } from './checkSummary';
import HighlightedPiece from './HighlightedPiece';

interface Props {
  highlight: Highlight;
}

/** The drawing at the start of a row about an edge or a span. */
export default function HighlightThumbnail({ highlight }: Props): ReactElement {
  const { piece, color, paths } = highlight;
  return (
    <StaticCanvas
      contentBounds={computePieceBounds(piece, [BASE_STEP], 'sew')}
      padding={5}
      style={styles.thumbnail}
      renderContent={(viewport) => (
        <HighlightedPiece
          piece={piece}
          highlights={[{ piece, color, paths }]}
          viewport={viewport}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: dimensions.control, height: dimensions.control, borderRadius: radius.input },
});
