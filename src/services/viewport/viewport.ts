import type { Bounds, Position } from '@app-types/geometry';
import type {
  Camera,
  ScreenInsets,
  ScreenPosition,
  ScreenSize,
  Viewport,
} from '@app-types/viewport';
import { computeBounds, getBoundsCenter, getHeightMm, getWidthMm } from '@services/geometry/bounds';

/** Keeps the scale finite when the content is a single point or a line. */
const MIN_FITTED_EXTENT_MM = 10;

export function createUniformInsets(inset: number): ScreenInsets {
  return { top: inset, right: inset, bottom: inset, left: inset };
}

/** The viewport that centers all of `bounds` in the part of the canvas inside `insets`. */
export function fitViewport(bounds: Bounds, size: ScreenSize, insets: ScreenInsets): Viewport {
  const availableWidth = Math.max(size.width - insets.left - insets.right, size.width / 3);
  const availableHeight = Math.max(size.height - insets.top - insets.bottom, size.height / 3);
  const pixelsPerMm = Math.min(
    availableWidth / Math.max(getWidthMm(bounds), MIN_FITTED_EXTENT_MM),
    availableHeight / Math.max(getHeightMm(bounds), MIN_FITTED_EXTENT_MM),
  );
  return { ...size, ...centerCamera(getBoundsCenter(bounds), pixelsPerMm, insets) };
}

/** The camera that centers `position` inside `insets`, or null when it is inside them already. */
export function findRevealingCamera(
  position: Position,
  viewport: Viewport,
  insets: ScreenInsets,
): Camera | null {
  const { x, y } = toScreenPosition(position, viewport);
  const isVisible =
    x >= insets.left &&
    x <= viewport.width - insets.right &&
    y >= insets.top &&
    y <= viewport.height - insets.bottom;
  return isVisible ? null : centerCamera(position, viewport.pixelsPerMm, insets);
}

function centerCamera({ xMm, yMm }: Position, pixelsPerMm: number, insets: ScreenInsets): Camera {
  const center = {
    xMm: xMm + (insets.right - insets.left) / 2 / pixelsPerMm,
    yMm: yMm + (insets.bottom - insets.top) / 2 / pixelsPerMm,
  };
  return { center, pixelsPerMm };
}

export function toScreenPosition(position: Position, viewport: Viewport): ScreenPosition {
  const { center, pixelsPerMm, width, height } = viewport;
  return {
    x: (position.xMm - center.xMm) * pixelsPerMm + width / 2,
    y: (position.yMm - center.yMm) * pixelsPerMm + height / 2,
  };
}

export function toPatternPosition({ x, y }: ScreenPosition, viewport: Viewport): Position {
  const { center, pixelsPerMm, width, height } = viewport;
  return {
    xMm: center.xMm + (x - width / 2) / pixelsPerMm,
    yMm: center.yMm + (y - height / 2) / pixelsPerMm,
  };
}

export function computeVisibleBounds(viewport: Viewport): Bounds {
  return computeBounds([
    toPatternPosition({ x: 0, y: 0 }, viewport),
    toPatternPosition({ x: viewport.width, y: viewport.height }, viewport),
  ]);
}
