import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Bounds, Position } from '@app-types/geometry';
import type { Camera, ScreenInsets, Viewport } from '@app-types/viewport';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { isInsideBounds } from '@services/geometry/bounds';
import { subtractVectors } from '@services/geometry/vectors';
import {
  computeVisibleBounds,
  createUniformInsets,
  findRevealingCamera,
  fitViewport,
} from '@services/viewport/viewport';
import { colors, radius } from '@theme/theme';

import CanvasLayer from './CanvasLayer';
import DotGrid from './DotGrid';
import ScaleBar from './ScaleBar';
import { type CanvasHandlers, useCanvasGestures, zoomCamera } from './useCanvasGestures';
import ZoomButtons from './ZoomButtons';

export interface CanvasHandle {
  /** Null fits the content again. */
  setCamera(camera: Camera | null): void;
  /** Pans to `position` unless it is in view and clear of `coveredInsets`. */
  revealPosition(position: Position, coveredInsets?: ScreenInsets): void;
}

interface SurfaceProps extends CanvasHandlers {
  ref?: Ref<CanvasHandle>;
  /** Draws what is in `viewport`. When zoomed, it also draws the fitted view, as a backdrop for pans. */
  renderContent(viewport: Viewport): ReactNode;
  /** Draws in screen coordinates, over the content. */
  renderMarkers?(viewport: Viewport): ReactNode;
  surface?: 'card' | 'drawingArea';
  hasScaleBar?: boolean;
  /** The zoom buttons keep this position in place while it is in view. */
  zoomAnchor?: Position;
  zoomButtonDirection?: 'row' | 'column';
}

interface Props extends SurfaceProps {
  label: string;
  /** The canvas fits these bounds until the user zooms or pans. */
  contentBounds: Bounds;
  insets?: Partial<ScreenInsets>;
  /** Controls that float over the canvas. */
  children?: ReactNode;
}

/** The fitted content stays clear of the zoom buttons and the scale bar. */
const DEFAULT_INSETS: ScreenInsets = { top: 20, right: 60, bottom: 30, left: 20 };
const MAX_PIXELS_PER_MM = 40;
const ZOOM_COLUMN_HEIGHT = 156;

/** A drawing that fills its parent, with pinch, pan, tap and drag, and buttons to zoom and fit. */
export default function ZoomableCanvas({
  label,
  contentBounds,
  insets,
  surface = 'card',
  children,
  ...surfaceProps
}: Props): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View
      role="group"
      aria-label={label}
      onLayout={handleLayout}
      style={[styles.canvas, { backgroundColor: colors[surface] }]}
    >
      {size && (
        <CanvasSurface
          fittedViewport={fitViewport(contentBounds, size, { ...DEFAULT_INSETS, ...insets })}
          surface={surface}
          {...surfaceProps}
        />
      )}
      {children}
    </View>
  );
}

function CanvasSurface({
  ref,
  fittedViewport,
  renderContent,
  renderMarkers,
  surface = 'card',
  hasScaleBar = false,
  zoomAnchor,
  zoomButtonDirection = 'column',
  ...handlers
}: SurfaceProps & { fittedViewport: Viewport }): ReactElement {
  const [camera, setCamera] = useState<Camera | null>(null);
  const viewport = { ...fittedViewport, ...camera };
  const { pixelsPerMm } = viewport;
  const { xMm, yMm } = viewport.center;
  const liveCamera = useSharedValue<Camera>({ pixelsPerMm, center: { xMm, yMm } });
  useLayoutEffect(() => {
    liveCamera.set({ pixelsPerMm, center: { xMm, yMm } });
  }, [liveCamera, pixelsPerMm, xMm, yMm]);

  const scaleRange = { min: fittedViewport.pixelsPerMm / 8, max: MAX_PIXELS_PER_MM };
  const gesture = useCanvasGestures({
    viewport,
    liveCamera,
    scaleRange,
    onCameraSettled: setCamera,
    ...handlers,
  });
  const cameraStyle = useAnimatedStyle(() => {
    const { center, pixelsPerMm: scale } = liveCamera.get();
    return { transform: [{ scale }, { translateX: -center.xMm }, { translateY: -center.yMm }] };
  });

  function revealPosition(position: Position, coveredInsets = createUniformInsets(0)): void {
    const revealingCamera = findRevealingCamera(position, viewport, coveredInsets);
    if (revealingCamera) setCamera(revealingCamera);
  }
  useImperativeHandle(ref, () => ({ setCamera, revealPosition }));

  function changeZoom(factor: number): void {
    const isAnchorVisible =
      zoomAnchor && isInsideBounds(zoomAnchor, computeVisibleBounds(viewport));
    const offset = subtractVectors(isAnchorVisible ? zoomAnchor : viewport.center, viewport.center);
    const anchor = { x: offset.xMm * pixelsPerMm, y: offset.yMm * pixelsPerMm };
    setCamera(zoomCamera(viewport, factor, anchor, scaleRange));
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.layers, cameraStyle]}>
            {camera && (
              <CanvasLayer viewport={fittedViewport}>{renderContent(fittedViewport)}</CanvasLayer>
            )}
            <CanvasLayer viewport={viewport} backgroundColor={colors[surface]}>
              <DotGrid viewport={viewport} />
              {renderContent(viewport)}
              {renderMarkers?.(viewport)}
            </CanvasLayer>
          </Animated.View>
        </View>
      </GestureDetector>
      {hasScaleBar && <ScaleBar pixelsPerMm={pixelsPerMm} />}
      <ZoomButtons
        direction={viewport.height < ZOOM_COLUMN_HEIGHT ? 'row' : zoomButtonDirection}
        onZoom={changeZoom}
        onFit={() => setCamera(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', borderRadius: radius.card },
  layers: { flex: 1, pointerEvents: 'none' },
});
