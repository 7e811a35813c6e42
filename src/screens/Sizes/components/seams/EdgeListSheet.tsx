import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import type { Piece } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import CheckboxRow from '@components/shared/fields/CheckboxRow';
import BottomSheet from '@components/shared/overlays/BottomSheet';
import { useLayer } from '@hooks/useOverlay';
import { useUnit } from '@hooks/useUnit';
import { SEAM_SIDE_LETTERS } from '@services/checks/checkLabels';
import { listSeamEdgeIndexes, type SeamSide } from '@services/checks/seamSides';
import { computePathLengthMm } from '@services/geometry/paths';
import { getEdgePath } from '@services/grading/outline';
import { BASE_STEP } from '@services/grading/steps';
import { formatEdgeName } from '@services/records/labels';
import { formatMeasuredLengthWithUnit } from '@services/units/formatLength';
import { layout } from '@theme/layout';
import { toggleItem } from '@utils/arrays';

import { SEAM_SIDE_TONES } from './seamSummary';
import HighlightThumbnail from '../checks/HighlightThumbnail';

interface Props {
  piece: Piece;
  side: SeamSide;
  initialEdgeIndexes: ReadonlySet<number>;
  /** Called with the whole selection after each toggle. */
  onChange(edgeIndexes: ReadonlySet<number>): void;
}

/** Chooses the edges of one side on one piece, as tapping them on the drawing does. */
export default function EdgeListSheet({
  piece,
  side,
  initialEdgeIndexes,
  onChange,
}: Props): ReactElement {
  const unit = useUnit();
  const { closeLayer } = useLayer();
  const [edgeIndexes, setEdgeIndexes] = useState(initialEdgeIndexes);

  function toggleEdge(edgeIndex: number): void {
    const toggledIndexes = toggleItem(edgeIndexes, edgeIndex);
    setEdgeIndexes(toggledIndexes);
    onChange(toggledIndexes);
  }

  function renderEdge(edgeIndex: number): ReactElement {
    const path = getEdgePath(piece, BASE_STEP, edgeIndex);
    const highlight = { piece, color: SEAM_SIDE_TONES[side], paths: [path] };
    return (
      <CheckboxRow
        label={formatEdgeName(piece, edgeIndex)}
        caption={formatMeasuredLengthWithUnit(computePathLengthMm(path), unit)}
        leading={<HighlightThumbnail highlight={highlight} />}
        value={edgeIndexes.has(edgeIndex)}
        onChange={() => toggleEdge(edgeIndex)}
      />
    );
  }

  return (
    <BottomSheet title={`Edges of side ${SEAM_SIDE_LETTERS[side]}`} caption={piece.name}>
      <FlatList
        data={listSeamEdgeIndexes(piece, initialEdgeIndexes)}
        extraData={edgeIndexes}
        keyExtractor={String}
        initialNumToRender={12}
        windowSize={5}
        contentContainerStyle={layout.gutter}
        renderItem={({ item }) => renderEdge(item)}
      />
      <View style={layout.footer}>
        <Button label="Done" onPress={closeLayer} style={layout.grow} />
      </View>
    </BottomSheet>
  );
}
