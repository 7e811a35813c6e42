import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radius } from '@theme/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export default function ProgressBar({ label, fraction, color = 'primary' }: Props): ReactElement {
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radius.round, backgroundColor: colors.track },
  bar: { height: 8, borderRadius: radius.round },
});
