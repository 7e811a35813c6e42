import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Position } from '@app-types/geometry';
import type { CurvePoint, Piece } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import IconButton from '@components/shared/buttons/IconButton';
import ListRow from '@components/shared/content/ListRow';
import PagedRows from '@components/shared/content/PagedRows';
import FieldFrame from '@components/shared/fields/FieldFrame';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useUnit } from '@hooks/useUnit';
import { insertCurvePoint, updateEdge } from '@services/editing/edges';
import { interpolatePositions } from '@services/geometry/vectors';
import { layout } from '@theme/layout';
import { getCyclicItem, removeItem, replaceItem } from '@utils/arrays';

import PositionsSheet from './PositionsSheet';
import { formatPosition } from '../../formatPosition';

interface Props {
  /** The piece as the edge form would save it. */
  piece: Piece;
  edgeIndex: number;
  onChange(curvePoints: readonly CurvePoint[]): void;
}

/** Shapes an edge by typed coordinates, as dragging it does on the drawing. */
export default function CurvePointsField({ piece, edgeIndex, onChange }: Props): ReactElement {
  const unit = useUnit();
  const openOverlay = useOpenOverlay();
  const start = piece.points[edgeIndex];
  const { curvePoints } = start.edgeToNext;

  function openCurvePointSheet(
    initialPosition: Position,
    buildCurvePoints: (position: Position) => CurvePoint[],
  ): void {
    function submitPosition([position]: readonly Position[]): boolean {
      onChange(buildCurvePoints(position));
      return true;
    }
    openOverlay(
      <PositionsSheet
        title="Curve point"
        caption="It follows its neighbors in every size"
        submitLabel="Apply"
        initialPositions={[initialPosition]}
        buildPreview={([position]) =>
          updateEdge(piece, edgeIndex, { curvePoints: buildCurvePoints(position) })
        }
        onSubmit={submitPosition}
      />,
    );
  }

  function addCurvePoint(): void {
    const midpoint = interpolatePositions(
      curvePoints.at(-1) ?? start,
      getCyclicItem(piece.points, edgeIndex + 1),
      0.5,
    );
    openCurvePointSheet(midpoint, (position) => insertCurvePoint(piece, edgeIndex, position));
  }

  return (
    <FieldFrame label="Curve">
      <PagedRows
        items={curvePoints}
        renderRow={(curvePoint, index) => (
          <View key={index} style={[layout.row, index > 0 && layout.topDivider]}>
            <ListRow
              label={`Curve point ${index + 1}`}
              caption={formatPosition(curvePoint, unit)}
              onPress={() =>
                openCurvePointSheet(curvePoint, (position) =>
                  replaceItem(curvePoints, index, { ...curvePoint, ...position }),
                )
              }
              style={layout.fill}
            />
            <IconButton
              icon={X}
              label={`Remove curve point ${index + 1}`}
              variant="plain"
              onPress={() => onChange(removeItem(curvePoints, index))}
            />
          </View>
        )}
      />
      <View style={layout.wrappingRow}>
        <Button
          label="Add curve point"
          icon={Plus}
          variant="tinted"
          isCompact
          onPress={addCurvePoint}
        />
        {curvePoints.length > 0 && (
          <Button
            label="Straighten"
            icon={Minus}
            variant="secondary"
            isCompact
            onPress={() => onChange([])}
          />
        )}
      </View>
    </FieldFrame>
  );
}
