import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Style } from '@app-types/style';
import Touchable from '@components/shared/buttons/Touchable';
import Text from '@components/shared/content/Text';
import { formatStyleTitle } from '@services/records/labels';
import { layout } from '@theme/layout';
import { colors, dimensions, radius, spacing } from '@theme/theme';

interface Props {
  otherStyle: Style;
  onPress(): void;
}

export default function OtherStyleButton({ otherStyle, onPress }: Props): ReactElement {
  return (
    <Touchable
      aria-label={`With ${formatStyleTitle(otherStyle)}. Change`}
      onPress={onPress}
      style={[layout.row, styles.button]}
    >
      <Text variant="caption" color="mutedText">
        With
      </Text>
      <Text variant="strong" numberOfLines={1} style={layout.shrink}>
        {otherStyle.name}
      </Text>
      <Text variant="strong" style={styles.revision}>
        {otherStyle.revisionLabel}
      </Text>
      <Text variant="strong" color="primary">
        Change
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: dimensions.minTarget,
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  revision: { flexGrow: 1, flexShrink: 0, paddingRight: spacing.xs },
});
