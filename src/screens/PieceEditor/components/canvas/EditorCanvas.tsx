import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import PenTool from 'lucide-react-native/icons/pen-tool';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '@app-types/geometry';
import type { Viewport } from '@app-types/viewport';
import ZoomableCanvas, { type CanvasHandle } from '@components/pattern/ZoomableCanvas';
import IconButton from '@components/shared/buttons/IconButton';
import Banner from '@components/shared/feedback/Banner';
import { useAppContext } from '@hooks/useAppContext';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useUnit } from '@hooks/useUnit';
import { findOutlineProblem, MIN_OUTLINE_POINT_COUNT } from '@services/audit/outlineCheck';
import { insertPoint } from '@services/editing/points';
import { snapPosition } from '@services/editing/snapping';
import { computeDistanceMm, ORIGIN } from '@services/geometry/vectors';
import { findNearestEdge } from '@services/grading/outline';
import { BASE_STEP } from '@services/grading/steps';
import { createPoint } from '@services/records/factories';
import { findPointIndex, listPiecePoints } from '@services/records/lookup';
import { proposePointName } from '@services/validation/names';
import { findTouchedItem, getTouchRadiusMm } from '@services/viewport/hitTesting';
import { spacing } from '@theme/theme';

import BaseDrawing, { computeDrawingBounds } from './BaseDrawing';
import CanvasStatus from './CanvasStatus';
import EditorMarkers from './EditorMarkers';
import { useEditPiece } from '../../hooks/useEditPiece';
import { usePieceDrag } from '../../hooks/usePieceDrag';
import type { SelectionProps } from '../../selection';
import EdgeSheet from '../sheets/EdgeSheet';
import PointSheet from '../sheets/PointSheet';

interface Props extends SelectionProps {
  isFullScreen: boolean;
  onFullScreenChange(isFullScreen: boolean): void;
}

const INSETS = { left: 64, right: 64, bottom: 46 };
/** With the pen, only a tap this close to a point selects it, so that dart legs can be placed. */
const PEN_SELECTION_PIXELS = 9;

export default function EditorCanvas({
  piece,
  selectedPoint,
  onSelectPoint,
  isFullScreen,
  onFullScreenChange,
}: Props): ReactElement {
  const { createId } = useAppContext().dependencies;
  const unit = useUnit();
  const editPiece = useEditPiece(piece.id);
  const openOverlay = useOpenOverlay();
  const canvasRef = useRef<CanvasHandle>(null);
  const [activeDrag, dragHandler] = usePieceDrag(piece, onSelectPoint);
  const [isPenChosen, setIsPenChosen] = useState(false);
  const isDrawing = isPenChosen || piece.points.length === 0;
  const shownPiece = activeDrag?.piece ?? piece;
  const problem = findOutlineProblem(piece, BASE_STEP);

  useEffect(() => {
    if (selectedPoint) canvasRef.current?.revealPosition(selectedPoint);
  }, [selectedPoint]);

  function addPointAt(touch: Position, { center, pixelsPerMm }: Viewport): void {
    const { position } = snapPosition(touch, [...piece.points, ORIGIN], pixelsPerMm, unit);
    const point = createPoint({
      id: createId(),
      name: proposePointName(listPiecePoints(piece).map(({ name }) => name)),
      ...position,
    });
    const previousId =
      selectedPoint && findPointIndex(piece, selectedPoint.id) !== -1
        ? selectedPoint.id
        : undefined;
    if (!editPiece((storedPiece) => insertPoint(storedPiece, point, previousId))) return;
    // A fixed camera keeps the paper still while the outline grows.
    canvasRef.current?.setCamera({ center, pixelsPerMm });
    setIsPenChosen(true);
    onSelectPoint(point.id);
  }

  function handlePenTap(touch: Position, viewport: Viewport): void {
    const point = findTouchedItem(piece.points, touch, viewport);
    if (!point || computeDistanceMm(point, touch) * viewport.pixelsPerMm > PEN_SELECTION_PIXELS) {
      addPointAt(touch, viewport);
    } else if (
      point === piece.points[0] &&
      selectedPoint === piece.points.at(-1) &&
      piece.points.length >= MIN_OUTLINE_POINT_COUNT
    ) {
      setIsPenChosen(false);
      onSelectPoint(undefined);
      canvasRef.current?.setCamera(null);
    } else {
      onSelectPoint(point.id);
    }
  }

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
        renderContent={(viewport) => (
          <BaseDrawing piece={shownPiece} viewport={viewport} marksProblem={!isDrawing} />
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
            onPress={() => setIsPenChosen(!isDrawing)}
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
