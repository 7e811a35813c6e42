import X from 'lucide-react-native/icons/x';
import { type ReactElement, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Position } from '@app-types/geometry';
import type { ScreenSize, Viewport } from '@app-types/viewport';
import ZoomableCanvas, { type CanvasHandle } from '@components/pattern/ZoomableCanvas';
import { filterPieces } from '@components/piece/PieceFilter';
import RuleSheet from '@components/rule/RuleSheet';
import Button from '@components/shared/buttons/Button';
import Banner from '@components/shared/feedback/Banner';
import ProgressCard from '@components/shared/feedback/ProgressCard';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { useTaskResult } from '@hooks/useTaskResult';
import { BASE_STEP, findBaseSize, listNestSteps } from '@services/grading/steps';
import { layOutNest } from '@services/nest/layout';
import { findTouchedItem } from '@services/viewport/hitTesting';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';
import { getCyclicItem } from '@utils/arrays';

import {
  computeSceneBounds,
  findPlacedPoint,
  listPlacedPoints,
  listVisiblePlacements,
  type NestScene,
  type PlacedPoint,
} from '../nestScene';
import { getOutermostLineKind, type NestViewStore } from '../nestViewStore';
import NestMarkers from './NestMarkers';
import NestPieces from './NestPieces';
import SelectedPointCard from './SelectedPointCard';

interface Props {
  viewStore: NestViewStore;
  /** The size of the view that the canvas fills, or null before its first layout. */
  size: ScreenSize | null;
}

const INSETS = { top: 60, right: 16, bottom: 46, left: 16 };
/** What the zoom buttons and the selected point's card cover. */
const COVERED_INSETS = { top: 52, right: 0, bottom: 224, left: 0 };

export default function NestCanvas({ viewStore, size }: Props): ReactElement {
  const { pieces, sizes } = useStyleTree();
  const { pieceId, hiddenSizeIds, lineMode, selectedPointId, stackPointId } = useStore(viewStore);
  const openOverlay = useOpenOverlay();
  const canvasRef = useRef<CanvasHandle>(null);
  const aspectRatio = size ? computeContentAspectRatio(size) : 1;
  const hasBaseSize = findBaseSize(sizes) !== undefined;

  const { result: nestLayout, fraction } = useTaskResult(
    useCallback(
      () =>
        layOutNest(
          filterPieces(pieces, pieceId),
          listNestSteps(hasBaseSize ? sizes : []),
          getOutermostLineKind(lineMode),
          aspectRatio,
        ),
      [pieces, pieceId, sizes, hasBaseSize, lineMode, aspectRatio],
    ),
  );
  if (!nestLayout) {
    return (
      <View style={layout.fill}>
        <ProgressCard title="Grading every size" fraction={fraction} />
      </View>
    );
  }

  const { placements } = nestLayout;
  const visibleSizes = sizes.filter(({ id }) => !hiddenSizeIds.has(id));
  const visibleSteps = hasBaseSize
    ? [...new Set(visibleSizes.map(({ step }) => step))]
    : [BASE_STEP];
  const selection = findPlacedPoint(placements, selectedPointId);
  const stack = findPlacedPoint(placements, stackPointId);
  const scene: NestScene = { placements, visibleSteps, lineMode, selection, stack };

  function selectPoint(placedPoint: PlacedPoint | undefined): void {
    viewStore.setState({ selectedPointId: placedPoint?.point.id });
    if (placedPoint) canvasRef.current?.revealPosition(placedPoint, COVERED_INSETS);
  }

  function selectAdjacentPoint(indexOffset: number): void {
    const placedPoints = listPlacedPoints(placements);
    const index = placedPoints.findIndex(({ point }) => point.id === selectedPointId);
    selectPoint(getCyclicItem(placedPoints, index + indexOffset));
  }

  function handleTap(position: Position, viewport: Viewport): void {
    const touchedPoint = findTouchedItem(
      listPlacedPoints(listVisiblePlacements(scene, viewport)),
      position,
      viewport,
    );
    if (touchedPoint && !touchedPoint.point.rule)
      openOverlay(<RuleSheet pointId={touchedPoint.point.id} sequence="missingRules" />);
    else selectPoint(touchedPoint);
  }

  return (
    <ZoomableCanvas
      key={pieceId}
      ref={canvasRef}
      label="Nest drawing"
      contentBounds={computeSceneBounds(scene)}
      insets={INSETS}
      zoomAnchor={selection}
      zoomButtonDirection="row"
      hasScaleBar={!selection}
      renderContent={(viewport) => <NestPieces scene={scene} viewport={viewport} />}
      renderMarkers={(viewport) => <NestMarkers scene={scene} viewport={viewport} />}
      onTap={handleTap}
    >
      {(placements.length === 0 || visibleSteps.length === 0) && (
        <View style={styles.emptyNotice}>
          <Banner
            tone="primary"
            message={
              placements.length === 0
                ? 'This piece has no points yet.'
                : 'Every size is hidden. Tap one below to show it.'
            }
          />
        </View>
      )}
      {stack && (
        <Button
          label="Unstack"
          icon={X}
          variant="tinted"
          isCompact
          onPress={() => viewStore.setState({ stackPointId: undefined })}
          style={styles.unstackButton}
        />
      )}
      {selection && (
        <SelectedPointCard
          point={selection.point}
          isStacked={selectedPointId === stackPointId}
          onStack={() => viewStore.setState({ stackPointId: selectedPointId })}
          onSelectAdjacent={selectAdjacentPoint}
          onClose={() => selectPoint(undefined)}
        />
      )}
    </ZoomableCanvas>
  );
}

function computeContentAspectRatio({ width, height }: ScreenSize): number {
  const contentWidth = width - INSETS.left - INSETS.right;
  const contentHeight = Math.max(1, height - INSETS.top - INSETS.bottom);
  return contentWidth / contentHeight;
}

const styles = StyleSheet.create({
  emptyNotice: { position: 'absolute', top: '40%', left: spacing.lg, right: spacing.lg },
  unstackButton: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
