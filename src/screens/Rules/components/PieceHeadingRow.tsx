import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Piece } from '@app-types/style';
import PieceThumbnail from '@components/pattern/PieceThumbnail';
import { INCREMENT_CHIP_WIDTH } from '@components/rule/IncrementChips';
import Text from '@components/shared/content/Text';
import { useUnit } from '@hooks/useUnit';
import { layout } from '@theme/layout';
import { colors, radius, spacing } from '@theme/theme';

interface Props {
  piece: Piece;
}

export default memo(function PieceHeadingRow({ piece }: Props): ReactElement {
  const unit = useUnit();
  return (
    <View style={[layout.row, styles.row]}>
      <PieceThumbnail piece={piece} size={40} />
      <Text variant="heading" role="heading" numberOfLines={2} style={[layout.fill, styles.name]}>
        {piece.name}
      </Text>
      {['dx', 'dy'].map((axisLabel) => (
        <Text
          key={axisLabel}
          aria-hidden
          variant="footnote"
          color="mutedText"
          align="center"
          style={styles.columnHeading}
        >
          {axisLabel} {unit}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    marginTop: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  name: { marginLeft: 6 },
  columnHeading: { minWidth: INCREMENT_CHIP_WIDTH },
});
