import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Position } from '@app-types/geometry';
import type { Camera, ScreenPosition, Viewport } from '@app-types/viewport';
import type { NumberRange } from '@services/validation/limits';
import { toPatternPosition } from '@services/viewport/viewport';

/** Lets one finger move something on the canvas instead of panning it. */
export interface CanvasDragHandler {
  /** Called at touch-down. Returns whether there is something to drag at `position`. */
  prepareDrag(position: Position, viewport: Viewport): boolean;
  updateDrag(position: Position, viewport: Viewport): void;
  /** `position` is null when the drag was canceled. */
  finishDrag(position: Position | null, viewport: Viewport): void;
}

export interface CanvasHandlers {
  onTap?(position: Position, viewport: Viewport): void;
  dragHandler?: CanvasDragHandler;
}

interface Options extends CanvasHandlers {
  viewport: Viewport;
  liveCamera: SharedValue<Camera>;
  scaleRange: NumberRange;
  onCameraSettled(camera: Camera): void;
}

const TAP_SLOP = 6;

/** Scales `camera` about the point that is `anchor` pixels from the center of the canvas. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  anchor: ScreenPosition,
  scaleRange: NumberRange,
): Camera {
  'worklet';
  const pixelsPerMm = Math.min(
    scaleRange.max,
    Math.max(scaleRange.min, camera.pixelsPerMm * factor),
  );
  const mmPerPixelChange = 1 / camera.pixelsPerMm - 1 / pixelsPerMm;
  return {
    pixelsPerMm,
    center: {
      xMm: camera.center.xMm + anchor.x * mmPerPixelChange,
      yMm: camera.center.yMm + anchor.y * mmPerPixelChange,
    },
  };
}

/** Pan and pinch move `liveCamera` on the UI thread; `onCameraSettled` runs when both have ended. */
export function useCanvasGestures({
  viewport,
  liveCamera,
  scaleRange,
  onCameraSettled,
  onTap,
  dragHandler,
}: Options): ComposedGesture {
  const { width, height } = viewport;
  const hasDragTarget = useSharedValue(false);
  const isDragging = useSharedValue(false);
  const cameraGestureCount = useSharedValue(0);

  function handleTouchDown(touch: ScreenPosition): void {
    hasDragTarget.set(
      dragHandler?.prepareDrag(toPatternPosition(touch, viewport), viewport) ?? false,
    );
  }
  function handleDrag(touch: ScreenPosition): void {
    dragHandler?.updateDrag(toPatternPosition(touch, viewport), viewport);
  }
  function handleDrop(touch: ScreenPosition | null): void {
    dragHandler?.finishDrag(touch && toPatternPosition(touch, viewport), viewport);
  }
  function handleTap(touch: ScreenPosition): void {
    onTap?.(toPatternPosition(touch, viewport), viewport);
  }

  const beginCameraGesture = (): void => {
    'worklet';
    cameraGestureCount.set(cameraGestureCount.get() + 1);
  };
  const endCameraGesture = (): void => {
    'worklet';
    cameraGestureCount.set(cameraGestureCount.get() - 1);
    if (cameraGestureCount.get() === 0) scheduleOnRN(onCameraSettled, liveCamera.get());
  };

  const pan = Gesture.Pan()
    .withTestId('canvas-pan')
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      hasDragTarget.set(false);
      scheduleOnRN(handleTouchDown, { x, y });
    })
    .onStart(({ numberOfPointers }) => {
      isDragging.set(
        hasDragTarget.get() && numberOfPointers === 1 && cameraGestureCount.get() === 0,
      );
      if (!isDragging.get()) beginCameraGesture();
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      if (isDragging.get() && numberOfPointers > 1) {
        isDragging.set(false);
        scheduleOnRN(handleDrop, null);
        beginCameraGesture();
      }
      if (isDragging.get()) {
        scheduleOnRN(handleDrag, { x, y });
        return;
      }
      const { center, pixelsPerMm } = liveCamera.get();
      liveCamera.set({
        pixelsPerMm,
        center: {
          xMm: center.xMm - changeX / pixelsPerMm,
          yMm: center.yMm - changeY / pixelsPerMm,
        },
      });
    })
    .onEnd(({ x, y }, isCompleted) => {
      if (isDragging.get()) scheduleOnRN(handleDrop, isCompleted ? { x, y } : null);
      else endCameraGesture();
    });

  const pinch = Gesture.Pinch()
    .withTestId('canvas-pinch')
    .onStart(() => {
      hasDragTarget.set(false);
      beginCameraGesture();
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      const anchor = { x: focalX - width / 2, y: focalY - height / 2 };
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, anchor, scaleRange));
    })
    .onEnd(endCameraGesture);

  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => scheduleOnRN(handleTap, { x, y }));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
