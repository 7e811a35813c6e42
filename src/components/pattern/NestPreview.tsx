import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Piece, Size } from '@app-types/style';
import { listNestSteps } from '@services/grading/steps';
import { computePieceBounds } from '@services/nest/pieceDrawing';
import { selectDistinctSteps } from '@services/viewport/levelOfDetail';
import { layout } from '@theme/layout';
import { colors, spacing } from '@theme/theme';

import NestedOutlines from './NestedOutlines';
import PatternSpace from './PatternSpace';
import StaticCanvas from './StaticCanvas';

export const MAX_PREVIEW_PIECE_COUNT = 5;

interface Props {
  pieces: readonly Piece[];
  sizes: readonly Size[];
  height: number;
}

/** The first pieces side by side, each fitted to its own cell, with their sizes nested. */
export default memo(function NestPreview({ pieces, sizes, height }: Props): ReactElement {
  const steps = selectDistinctSteps(listNestSteps(sizes), height);
  const drawnPieces = pieces
    .filter((piece) => piece.points.length > 1)
    .slice(0, MAX_PREVIEW_PIECE_COUNT);
  return (
    <View style={[styles.row, { height, padding: Math.min(spacing.sm, height / 16) }]}>
      {drawnPieces.map((piece) => (
        <StaticCanvas
          key={piece.id}
          contentBounds={computePieceBounds(piece, steps, 'sew')}
          padding={spacing.xs}
          style={[layout.fill, drawnPieces.length > 1 && { maxWidth: height }]}
          renderContent={(viewport) => (
            <PatternSpace viewport={viewport}>
              <NestedOutlines
                piece={piece}
                steps={steps}
                pixelsPerMm={viewport.pixelsPerMm}
                strokeWidth={0.65}
              />
            </PatternSpace>
          )}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.drawingArea },
});
