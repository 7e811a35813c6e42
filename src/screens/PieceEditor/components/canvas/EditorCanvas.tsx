import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import PenTool from 'lucide-react-native/icons/pen-tool';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '@app-types/geometry';
import type { Viewport } from '@app-types/viewport';
import ZoomableCanvas, { type CanvasHandle } from '@components/pattern/ZoomableCanvas';
import IconButton from '@components/shared/buttons/IconButton';
import Banner from '@components/shared/feedback/Banner';
import { useOpenOverlay } from '@hooks/useOverlay';
import { findOutlineProblem } from '@services/audit/outlineCheck';
import { findNearestEdge } from '@services/grading/outline';
import { BASE_STEP } from '@services/grading/steps';
import { listPiecePoints } from '@services/records/lookup';
import { findTouchedItem, getTouchRadiusMm } from '@services/viewport/hitTesting';
import { spacing } from '@theme/theme';

import BaseDrawing, { computeDrawingBounds } from './BaseDrawing';
import CanvasStatus from './CanvasStatus';
import EditorMarkers from './EditorMarkers';
import { usePenTool } from '../../hooks/usePenTool';
import { usePieceDrag } from '../../hooks/usePieceDrag';
import type { SelectionProps } from '../../selection';
import EdgeSheet from '../sheets/EdgeSheet';
import PointSheet from '../sheets/PointSheet';

interface Props extends SelectionProps {
  isFullScreen: boolean;
  onFullScreenChange(isFullScreen: boolean): void;
}

const INSETS = { left: 64, right: 64, bottom: 46 };

export default function EditorCanvas({
  piece,
  selectedPoint,
  onSelectPoint,
  isFullScreen,
  onFullScreenChange,
}: Props): ReactElement {
  const openOverlay = useOpenOverlay();
  const canvasRef = useRef<CanvasHandle>(null);
  const [activeDrag, dragHandler] = usePieceDrag(piece, onSelectPoint);
  const { isDrawing, togglePen, handlePenTap } = usePenTool(
    { piece, selectedPoint, onSelectPoint },
    canvasRef,
  );
  const shownPiece = activeDrag?.piece ?? piece;
  const problem = findOutlineProblem(piece, BASE_STEP);

  useEffect(() => {
    if (selectedPoint) canvasRef.current?.revealPosition(selectedPoint);
  }, [selectedPoint]);

  function handleSelectionTap(touch: Position, viewport: Viewport): void {
    const point = findTouchedItem(listPiecePoints(piece), touch, viewport);
    const { edgeIndex, distanceMm } = findNearestEdge(piece, touch);
    onSelectPoint(point?.id);
    if (point && point === selectedPoint) openOverlay(<PointSheet pointId={point.id} />);
    if (!point && distanceMm <= getTouchRadiusMm(viewport))
      openOverlay(<EdgeSheet pieceId={piece.id} edgeIndex={edgeIndex} />);
  }

  return (
    <>
      <ZoomableCanvas
        ref={canvasRef}
        label="Piece drawing"
        contentBounds={computeDrawingBounds(piece)}
        insets={INSETS}
        zoomAnchor={selectedPoint}
        renderContent={(viewport) => (
          <BaseDrawing piece={shownPiece} viewport={viewport} isProblemMarked={!isDrawing} />
        )}
        renderMarkers={(viewport) => (
          <EditorMarkers
            piece={shownPiece}
            viewport={viewport}
            selectedPointId={selectedPoint?.id}
            activeDrag={activeDrag}
          />
        )}
        onTap={isDrawing ? handlePenTap : handleSelectionTap}
        dragHandler={dragHandler}
      >
        <View style={styles.tools}>
          <IconButton
            icon={PenTool}
            label="Place points by tapping"
            isSelected={isDrawing}
            onPress={togglePen}
          />
          <IconButton
            icon={isFullScreen ? Minimize2 : Maximize2}
            label={isFullScreen ? 'Show the table' : 'Fill the screen'}
            onPress={() => onFullScreenChange(!isFullScreen)}
          />
        </View>
        <CanvasStatus
          piece={shownPiece}
          selectedPoint={selectedPoint}
          activeDrag={activeDrag}
          isDrawing={isDrawing}
        />
      </ZoomableCanvas>
      {problem && !isDrawing && <Banner message={problem.message} />}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { position: 'absolute', top: spacing.sm, left: spacing.sm, gap: 6 },
});
