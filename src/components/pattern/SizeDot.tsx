import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSizeColor } from '@theme/sizePalette';
import { radius } from '@theme/theme';

interface Props {
  step: number;
}

export default function SizeDot({ step }: Props): ReactElement {
  return <View style={[styles.dot, { backgroundColor: getSizeColor(step) }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: radius.round },
});
