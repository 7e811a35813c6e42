import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@theme/layout';
import { colors, radius, type Tone, tones } from '@theme/theme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  diameter?: number;
}

export default function IconCircle({
  icon: Icon,
  tone = 'primary',
  diameter = 36,
}: Props): ReactElement {
  const { foreground, background } = tones[tone];
  const circleStyle = {
    width: diameter,
    height: diameter,
    borderRadius: radius.round,
    backgroundColor: colors[background],
  };
  return (
    <View style={[layout.centered, circleStyle]}>
      <Icon size={Math.round(diameter * 0.52)} color={colors[foreground]} />
    </View>
  );
}
