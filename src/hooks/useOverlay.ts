import { createContext, type ReactElement, useContext } from 'react';

import { useAppContext } from './useAppContext';

/** The overlay that a component is in, or the layer of the screens under all overlays. */
export interface Layer {
  readonly isClosing: boolean;
  /** True while the layer is on top and open. It is current even before the next render. */
  isActive(): boolean;
  closeLayer(): void;
}

export const DEFAULT_LAYER: Layer = {
  isClosing: false,
  isActive: () => true,
  closeLayer: () => {},
};

export const LayerContext = createContext(DEFAULT_LAYER);

export function useLayer(): Layer {
  return useContext(LayerContext);
}

/**
 * Returns a function that shows a sheet or dialog over everything. The element keeps the props that
 * it was opened with, so pass ids and read the records with `useStyleTree`.
 */
export function useOpenOverlay(): (element: ReactElement) => void {
  return useAppContext().overlayStore.getState().openOverlay;
}
