import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NameMatch, StyleChange, StyleComparison } from '@app-types/comparison';
import type { Piece, Size } from '@app-types/style';
import type { Camera } from '@app-types/viewport';
import type { CanvasHandle } from '@components/pattern/ZoomableCanvas';
import PickerField from '@components/shared/fields/PickerField';
import { findComparedSteps, locateComparedPoint } from '@services/compare/comparedOutlines';
import { computeBounds, expandBounds } from '@services/geometry/bounds';
import { findBaseSize } from '@services/grading/steps';
import { createUniformInsets, fitViewport } from '@services/viewport/viewport';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';

import ChangeList from './ChangeList';
import ComparisonCanvas from './ComparisonCanvas';

interface Props {
  comparison: StyleComparison;
}

interface Selection {
  readonly pieceMatch?: NameMatch<Piece>;
  readonly size?: Size;
  readonly change?: StyleChange;
}

/** The three zoom buttons need this height. */
const MIN_CANVAS_HEIGHT = 164;
/** A selected point is shown with this much of the outline around it. */
const POINT_MARGIN_MM = 45;

/** The two outlines of one piece in one size, above the list of changes. */
export default function ComparisonView({ comparison }: Props): ReactElement {
  const { after, pieceMatches, changes } = comparison;
  const canvasRef = useRef<CanvasHandle>(null);
  const [{ pieceMatch, size, change }, setSelection] = useState<Selection>({
    pieceMatch: changes[0]?.pieceMatch ?? pieceMatches[0],
    size: findBaseSize(after.sizes) ?? after.sizes[0],
  });

  function showSelection(selection: Selection): void {
    setSelection(selection);
    canvasRef.current?.setCamera(computeSelectionCamera(comparison, selection));
  }

  function selectPiece(name: string): void {
    showSelection({ size, pieceMatch: pieceMatches.find((match) => match.name === name) });
  }

  function selectSize(sizeId: string): void {
    showSelection({ pieceMatch, change, size: after.sizes.find(({ id }) => id === sizeId) });
  }

  function toggleChange(pressedChange: StyleChange): void {
    showSelection({
      pieceMatch: pressedChange.pieceMatch,
      change: pressedChange === change ? undefined : pressedChange,
      size: after.sizes.find(({ step }) => step === pressedChange.peakStep) ?? size,
    });
  }

  return (
    <View style={[layout.fill, layout.gutter, styles.content]}>
      {pieceMatch && (
        <>
          <View style={layout.row}>
            <PickerField
              label="Piece"
              isLabelHidden
              surface="card"
              options={pieceMatches.map(({ name }) => ({ value: name, label: name }))}
              value={pieceMatch.name}
              onChange={selectPiece}
              style={styles.piecePicker}
            />
            {size && (
              <PickerField
                label="Size"
                isLabelHidden
                surface="card"
                options={after.sizes.map(({ id, name }) => ({ value: id, label: `Size ${name}` }))}
                value={size.id}
                onChange={selectSize}
                style={styles.sizePicker}
              />
            )}
          </View>
          <View style={styles.canvas}>
            <ComparisonCanvas
              ref={canvasRef}
              comparison={comparison}
              pieceMatch={pieceMatch}
              steps={findComparedSteps(comparison.before.sizes, size)}
              selectedChange={change}
            />
          </View>
        </>
      )}
      <ChangeList changes={changes} selectedChange={change} onPress={toggleChange} />
    </View>
  );
}

/** Frames both positions of the selected point. Null, which fits the piece, without a point. */
function computeSelectionCamera(
  comparison: StyleComparison,
  { change, size }: Selection,
): Camera | null {
  if (!change?.pointMatch) return null;
  const positions = locateComparedPoint(
    change.pointMatch,
    findComparedSteps(comparison.before.sizes, size),
  );
  const { center, pixelsPerMm } = fitViewport(
    expandBounds(computeBounds(positions), POINT_MARGIN_MM),
    { width: MIN_CANVAS_HEIGHT, height: MIN_CANVAS_HEIGHT },
    createUniformInsets(0),
  );
  return { center, pixelsPerMm };
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.md },
  piecePicker: { flex: 3 },
  sizePicker: { flex: 2 },
  canvas: { flex: 1, minHeight: MIN_CANVAS_HEIGHT },
});
