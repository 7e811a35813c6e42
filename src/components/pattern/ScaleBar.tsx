import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@components/shared/content/Text';
import { useUnit } from '@hooks/useUnit';
import { formatLengthWithUnit } from '@services/units/formatLength';
import { findRoundLengthMm } from '@services/units/roundLengths';
import { layout } from '@theme/layout';
import { colors, spacing } from '@theme/theme';

interface Props {
  pixelsPerMm: number;
}

const MIN_BAR_WIDTH = 36;

export default function ScaleBar({ pixelsPerMm }: Props): ReactElement {
  const unit = useUnit();
  const lengthMm = findRoundLengthMm(MIN_BAR_WIDTH / pixelsPerMm, unit);
  const lengthText = formatLengthWithUnit(lengthMm, unit);
  return (
    <View accessible aria-label={`Scale bar, ${lengthText}`} style={[layout.row, styles.container]}>
      <View style={[styles.bar, { width: lengthMm * pixelsPerMm }]} />
      <Text variant="footnote" color="mutedText">
        {lengthText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    bottom: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.translucentCard,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.mutedText },
});
