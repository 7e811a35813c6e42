import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Svg } from 'react-native-svg';

import type { Bounds } from '@app-types/geometry';
import type { Viewport } from '@app-types/viewport';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { createUniformInsets, fitViewport } from '@services/viewport/viewport';
import { colors, radius, spacing } from '@theme/theme';

import DotGrid from './DotGrid';

interface Props {
  /** Omit it for a drawing that the text beside it already describes. */
  label?: string;
  contentBounds: Bounds;
  renderContent(viewport: Viewport): ReactNode;
  padding?: number;
  hasGrid?: boolean;
  /** Must give the canvas a height. By default it fills its parent and has rounded corners. */
  style?: StyleProp<ViewStyle>;
}

/** A drawing that is fitted to its view and does not zoom. */
export default function StaticCanvas({
  label,
  contentBounds,
  renderContent,
  padding = spacing.md,
  hasGrid = false,
  style = styles.inset,
}: Props): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const viewport = size && fitViewport(contentBounds, size, createUniformInsets(padding));
  const accessibilityProps = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} onLayout={handleLayout} style={[styles.canvas, style]}>
      {viewport && (
        <Svg width={viewport.width} height={viewport.height} style={styles.drawing}>
          {hasGrid && <DotGrid viewport={viewport} />}
          {renderContent(viewport)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden', backgroundColor: colors.drawingArea },
  inset: { flex: 1, borderRadius: radius.tile },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
