import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Piece } from '@app-types/style';
import type { Option } from '@components/shared/fields/options';
import SegmentedControl from '@components/shared/fields/SegmentedControl';
import { useBackButton } from '@hooks/useBackButton';
import { listPiecePoints } from '@services/records/lookup';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';

import EditorCanvas from './canvas/EditorCanvas';
import DetailsPanel from './panels/DetailsPanel';
import NotchesPanel from './panels/NotchesPanel';
import PointsPanel from './panels/PointsPanel';

interface Props {
  piece: Piece;
}

type Panel = 'points' | 'notches' | 'details';

/** The drawing over three panels. The drawing and the point table share one selection. */
export default function PieceEditor({ piece }: Props): ReactElement {
  const [panel, setPanel] = useState<Panel>('points');
  const [selectedPointId, setSelectedPointId] = useState<string>();
  const [isFullScreen, setIsFullScreen] = useState(false);
  useBackButton(() => setIsFullScreen(false), isFullScreen);

  const selectionProps = {
    selectedPoint: listPiecePoints(piece).find(({ id }) => id === selectedPointId),
    onSelectPoint: setSelectedPointId,
  };
  const panelOptions: Option<Panel>[] = [
    { value: 'points', label: `Points (${piece.points.length})` },
    { value: 'notches', label: `Notches (${piece.points.filter((point) => point.notch).length})` },
    { value: 'details', label: 'Details' },
  ];

  return (
    <>
      <View style={[isFullScreen ? layout.fill : styles.drawing, styles.section]}>
        <EditorCanvas
          piece={piece}
          {...selectionProps}
          isFullScreen={isFullScreen}
          onFullScreenChange={setIsFullScreen}
        />
      </View>
      {!isFullScreen && (
        <View style={layout.fill}>
          <View style={styles.section}>
            <SegmentedControl
              label="Panel"
              options={panelOptions}
              value={panel}
              onChange={setPanel}
            />
          </View>
          {panel === 'points' && <PointsPanel piece={piece} {...selectionProps} />}
          {panel === 'notches' && <NotchesPanel piece={piece} {...selectionProps} />}
          {panel === 'details' && <DetailsPanel piece={piece} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  // Room for the canvas's buttons and status line above an outline warning.
  drawing: { height: '44%', minHeight: 262 },
});
