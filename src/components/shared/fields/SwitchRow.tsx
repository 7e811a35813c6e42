import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { FieldProps } from '@hooks/useForm';
import { colors, durationsMs, radius } from '@theme/theme';

import ListRow, { type ListRowProps } from '../content/ListRow';

type Props = FieldProps<boolean> & Pick<ListRowProps, 'label' | 'caption'>;

const THUMB_TRAVEL = 20;

export default function SwitchRow({ label, caption, value, onChange }: Props): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) },
    ],
  }));
  const indicator = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      label={label}
      caption={caption}
      trailing={indicator}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.gridDot },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.card },
});
