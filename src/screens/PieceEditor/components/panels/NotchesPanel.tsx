import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Point } from '@app-types/style';
import PieceThumbnail from '@components/pattern/PieceThumbnail';
import Button from '@components/shared/buttons/Button';
import Card from '@components/shared/content/Card';
import ListRow from '@components/shared/content/ListRow';
import { useOpenOverlay } from '@hooks/useOverlay';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';
import { joinCaption } from '@utils/text';

import PanelMessage from './PanelMessage';
import { panelStyles } from './panelStyles';
import type { SelectionProps } from '../../selection';
import NotchSheet from '../sheets/NotchSheet';

export default function NotchesPanel({
  piece,
  selectedPoint,
  onSelectPoint,
}: SelectionProps): ReactElement {
  const openOverlay = useOpenOverlay();
  const notchedPoints = piece.points.filter((point) => point.notch);
  const freePoints = piece.points.filter((point) => !point.notch);
  const proposedPoint = freePoints.find((point) => point === selectedPoint) ?? freePoints[0];

  function openNotchSheet(point: Point): void {
    onSelectPoint(point.id);
    openOverlay(<NotchSheet pointId={point.id} />);
  }

  return (
    <>
      {notchedPoints.length === 0 ? (
        <PanelMessage
          title="No notches yet"
          message="A notch marks a point to match when sewing. It is drawn in every size."
        />
      ) : (
        <Card isFlush style={panelStyles.card}>
          <FlatList
            data={notchedPoints}
            contentContainerStyle={styles.list}
            renderItem={({ item: point }) => (
              <ListRow
                label={point.name}
                caption={joinCaption(
                  point.notch?.type === 'double' ? 'Double notch' : 'Single notch',
                  point.notch?.label,
                )}
                leading={<PieceThumbnail piece={piece} highlight={point} size={40} />}
                onPress={() => openNotchSheet(point)}
              />
            )}
          />
        </Card>
      )}
      <View style={layout.footer}>
        <Button
          label="Add notch"
          icon={Plus}
          isCompact
          disabled={freePoints.length === 0}
          onPress={() => openNotchSheet(proposedPoint)}
          style={layout.grow}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingVertical: 6 },
});
