import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { Viewport } from '@app-types/viewport';

interface Props {
  viewport: Viewport;
  backgroundColor?: string;
  children: ReactNode;
}

/**
 * A drawing made for `viewport`, under the inverse of that viewport's camera transform. The canvas
 * applies the live camera around it, so the two cancel at rest and a redraw never moves the picture.
 * The Svg keeps the canvas's size, because Android allocates a bitmap of the Svg's size.
 */
export default function CanvasLayer({ viewport, backgroundColor, children }: Props): ReactElement {
  const { center, pixelsPerMm, width, height } = viewport;
  const transform = [
    { translateX: center.xMm },
    { translateY: center.yMm },
    { scale: 1 / pixelsPerMm },
  ];
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor, transform }]}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}
