import type { Position } from './geometry';

/** In density-independent pixels. */
export interface ScreenSize {
  readonly width: number;
  readonly height: number;
}

/** In density-independent pixels from the top left of a canvas. */
export interface ScreenPosition {
  readonly x: number;
  readonly y: number;
}

export type ScreenInsets = Readonly<Record<'top' | 'right' | 'bottom' | 'left', number>>;

export interface Camera {
  /** The pattern position at the center of the canvas. */
  readonly center: Position;
  readonly pixelsPerMm: number;
}

export interface Viewport extends Camera, ScreenSize {}
