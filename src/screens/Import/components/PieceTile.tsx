import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Piece, Size } from '@app-types/style';
import NestedOutlines from '@components/pattern/NestedOutlines';
import PatternSpace from '@components/pattern/PatternSpace';
import PieceAnnotations from '@components/pattern/PieceAnnotations';
import SizeOutline from '@components/pattern/SizeOutline';
import StaticCanvas from '@components/pattern/StaticCanvas';
import Touchable from '@components/shared/buttons/Touchable';
import Card from '@components/shared/content/Card';
import Text from '@components/shared/content/Text';
import CheckMark from '@components/shared/fields/CheckMark';
import { useUnit } from '@hooks/useUnit';
import { BASE_STEP, listNestSteps } from '@services/grading/steps';
import { formatPieceDimensions } from '@services/import/pieceDimensions';
import { isUndecoded } from '@services/import/undecodedNames';
import { computePieceBounds } from '@services/nest/pieceDrawing';
import { formatCutInstruction } from '@services/nest/pieceLabel';
import { selectDistinctSteps } from '@services/viewport/levelOfDetail';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';
import { joinCaption } from '@utils/text';

import type { Selection } from '../hooks/useSelection';

interface DrawingProps {
  piece: Piece;
  sizes: readonly Size[];
}

interface Props extends DrawingProps {
  selection: Selection<Piece>;
}

const DRAWING_HEIGHT = 124;
const STROKE_WIDTH = 0.7;

export default function PieceTile({ piece, sizes, selection }: Props): ReactElement {
  const captions = [formatPieceDimensions(piece, useUnit()), formatCutInstruction(piece)];
  const isSelected = selection.isSelected(piece);
  return (
    <Card isFlush style={layout.grow}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={piece.name}
        accessibilityHint={joinCaption(...captions)}
        onPress={() => selection.setSelected([piece], !isSelected)}
        style={layout.grow}
      >
        <View style={!isSelected && styles.unselected}>
          <PieceDrawing piece={piece} sizes={sizes} />
        </View>
        <View style={styles.checkMark}>
          <CheckMark isChecked={isSelected} />
        </View>
        <View style={styles.caption}>
          <Text
            variant="strong"
            color={isUndecoded(piece.name) ? 'warning' : 'text'}
            numberOfLines={2}
          >
            {piece.name}
          </Text>
          {captions.map((caption) => (
            <Text key={caption} variant="caption" color="mutedText">
              {caption}
            </Text>
          ))}
        </View>
      </Touchable>
    </Card>
  );
}

const PieceDrawing = memo(function PieceDrawing({ piece, sizes }: DrawingProps): ReactElement {
  const steps = selectDistinctSteps(listNestSteps(sizes), DRAWING_HEIGHT);
  return (
    <StaticCanvas
      contentBounds={computePieceBounds(piece, steps, 'sew')}
      style={styles.drawing}
      renderContent={(viewport) => {
        const outlineProps = {
          piece,
          pixelsPerMm: viewport.pixelsPerMm,
          strokeWidth: STROKE_WIDTH,
        };
        return (
          <PatternSpace viewport={viewport}>
            <NestedOutlines {...outlineProps} steps={steps.filter((step) => step !== BASE_STEP)} />
            <SizeOutline {...outlineProps} step={BASE_STEP} isDetailed />
            <PieceAnnotations piece={piece} pixelsPerMm={viewport.pixelsPerMm} />
          </PatternSpace>
        );
      }}
    />
  );
});

const styles = StyleSheet.create({
  drawing: { height: DRAWING_HEIGHT },
  unselected: { opacity: 0.4 },
  checkMark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
