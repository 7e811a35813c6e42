import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, colors, MAX_FONT_SCALE, typography } from '@theme/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export default function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        textProps.adjustsFontSizeToFit && styles.shrinkable,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // With a fixed line height, iOS shrinks the font to 4 pt when the frame rounds slightly short.
  shrinkable: { lineHeight: undefined },
});
