import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient as SvgGradient, Path, Stop, Svg } from 'react-native-svg';

import { layout } from '@theme/layout';
import { backdrop, colors } from '@theme/theme';

interface Props {
  children: ReactNode;
  /** For a screen with a tab bar, which spans the window and covers the bottom inset itself. */
  isEdgeToEdge?: boolean;
}

const SLEEVE_CAP_PATH_DATA = [0, 1, 2, 3, 4, 5]
  .map((step) => {
    const apexY = 48 - step * 9;
    const leftX = 60 - step * 12;
    return `M${leftX} 190 C${leftX + 80} 180 ${leftX + 85} ${apexY} 240 ${apexY} S${395 - leftX} 180 ${480 - leftX} 190`;
  })
  .join(' ');

/** The opaque backdrop of a stack screen, with its content in a column inside the safe area. */
export default function Screen({ children, isEdgeToEdge = false }: Props): ReactElement {
  const gradientId = useId();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={backdrop.colors}
      locations={backdrop.locations}
      style={[layout.fill, { paddingTop: top }]}
    >
      <Svg width={300} height={200} style={styles.artwork}>
        <Defs>
          <SvgGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.card} stopOpacity={0.55} />
            <Stop offset="0.85" stopColor={colors.card} stopOpacity={0} />
          </SvgGradient>
        </Defs>
        <Path
          d={SLEEVE_CAP_PATH_DATA}
          fill="none"
          stroke={`url(#${gradientId})`}
          strokeWidth={1.25}
        />
      </Svg>
      <View style={isEdgeToEdge ? layout.fill : [layout.contentColumn, { paddingBottom: bottom }]}>
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  artwork: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
