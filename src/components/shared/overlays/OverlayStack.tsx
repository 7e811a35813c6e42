import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppContext } from '@hooks/useAppContext';
import { DEFAULT_LAYER, type Layer, LayerContext } from '@hooks/useOverlay';
import { type Overlay, selectActiveOverlayId } from '@store/overlayStore';
import { layout } from '@theme/layout';
import { durationsMs } from '@theme/theme';

import DoubleTapGuard from './DoubleTapGuard';
import StyleTreeProvider from '../providers/StyleTreeProvider';

interface Props {
  /** The screens. */
  children: ReactNode;
}

/**
 * Draws the open sheets and dialogs over the screens. They are plain views, not native modals, so
 * they stack safely and the system share sheet can be presented at any time.
 */
export default function OverlayStack({ children }: Props): ReactElement {
  const { overlayStore } = useAppContext();
  const overlays = useStore(overlayStore, (state) => state.overlays);
  const activeOverlayId = useStore(overlayStore, selectActiveOverlayId);
  const screenLayer = useMemo(
    (): Layer => ({
      ...DEFAULT_LAYER,
      isActive: () => selectActiveOverlayId(overlayStore.getState()) === null,
    }),
    [overlayStore],
  );

  // A subscription runs before the new overlay mounts, so it does not undo that overlay's autofocus.
  useEffect(
    () =>
      overlayStore.subscribe((state, previousState) => {
        if (selectActiveOverlayId(state) !== selectActiveOverlayId(previousState))
          Keyboard.dismiss();
      }),
    [overlayStore],
  );

  return (
    <View style={styles.stack}>
      <View collapsable={false} aria-hidden={activeOverlayId !== null} style={layout.fill}>
        <LayerContext value={screenLayer}>{children}</LayerContext>
      </View>
      {overlays.map((overlay) => (
        <View
          key={overlay.id}
          collapsable={false}
          aria-hidden={overlay.id !== activeOverlayId}
          style={StyleSheet.absoluteFill}
        >
          <OverlayLayer {...overlay} />
        </View>
      ))}
      <DoubleTapGuard key={activeOverlayId} />
    </View>
  );
}

function OverlayLayer({ id, element, isClosing }: Overlay): ReactElement {
  const { overlayStore } = useAppContext();
  const layer = useMemo(
    (): Layer => ({
      isClosing,
      isActive: () => selectActiveOverlayId(overlayStore.getState()) === id,
      closeLayer: () => overlayStore.getState().closeOverlay(id),
    }),
    [overlayStore, id, isClosing],
  );

  useEffect(() => {
    if (!isClosing) return undefined;
    const timeout = setTimeout(
      () => overlayStore.getState().removeOverlay(id),
      durationsMs.overlay,
    );
    return () => clearTimeout(timeout);
  }, [overlayStore, id, isClosing]);

  return (
    <LayerContext value={layer}>
      <StyleTreeProvider isFrozen={isClosing}>{element}</StyleTreeProvider>
    </LayerContext>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, overflow: 'hidden' },
});
