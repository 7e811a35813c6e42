import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** A sheet or dialog that is drawn over the screens. */
export interface Overlay {
  readonly id: number;
  readonly element: ReactElement;
  /** True during the exit animation. */
  readonly isClosing: boolean;
}

export interface OverlayState {
  /** From bottom to top. */
  readonly overlays: readonly Overlay[];
  openOverlay(element: ReactElement): number;
  closeOverlay(overlayId: number): void;
  removeOverlay(overlayId: number): void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  let lastId = 0;
  return createStore((set, get) => ({
    overlays: [],

    openOverlay(element) {
      lastId += 1;
      set({ overlays: [...get().overlays, { id: lastId, element, isClosing: false }] });
      return lastId;
    },

    closeOverlay(overlayId) {
      set({
        overlays: get().overlays.map((overlay) =>
          overlay.id === overlayId ? { ...overlay, isClosing: true } : overlay,
        ),
      });
    },

    removeOverlay(overlayId) {
      set({ overlays: get().overlays.filter((overlay) => overlay.id !== overlayId) });
    },
  }));
}

/** The id of the overlay that takes input, or null when the screen does. */
export function selectActiveOverlayId({ overlays }: OverlayState): number | null {
  return overlays.findLast((overlay) => !overlay.isClosing)?.id ?? null;
}
