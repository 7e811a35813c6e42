import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import PieceThumbnail from '@components/pattern/PieceThumbnail';
import Button from '@components/shared/buttons/Button';
import Touchable from '@components/shared/buttons/Touchable';
import Text from '@components/shared/content/Text';
import type { LibraryEntry } from '@services/rules/ruleLibrary';
import { layout } from '@theme/layout';
import { dimensions, spacing } from '@theme/theme';

import IncrementChips from './IncrementChips';

interface Props {
  entry: LibraryEntry;
  onChoose(): void;
  onUse(): void;
}

export default function RuleLibraryRow({
  entry: { piece, point, rule },
  onChoose,
  onUse,
}: Props): ReactElement {
  return (
    <View style={[layout.row, layout.topDivider]}>
      <Touchable
        aria-label={rule.name}
        accessibilityHint={rule.rationale}
        onPress={onChoose}
        style={[layout.fill, styles.entry]}
      >
        <PieceThumbnail piece={piece} highlight={point} size={dimensions.control} />
        <View style={[layout.fill, styles.description]}>
          <Text variant="strong">{rule.name}</Text>
          {rule.rationale !== '' && (
            <Text variant="caption" color="mutedText" numberOfLines={3}>
              {rule.rationale}
            </Text>
          )}
          <IncrementChips increment={rule} />
        </View>
      </Touchable>
      <Button
        label="Use"
        accessibilityLabel={`Use ${rule.name}`}
        variant="tinted"
        isCompact
        onPress={onUse}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  description: { gap: spacing.xs },
});
