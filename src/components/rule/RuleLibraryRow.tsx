import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import PieceThumbnail from '@components/pattern/PieceThumbnail';
import Button from '@components/shared/buttons/Button';
import Touchable from '@components/shared/buttons/Touchable';
import Text from '@components/shared/content/Text';
import { useStyleTree } from '@hooks/useStyleTree';
import type { LibraryEntry } from '@services/rules/ruleLibrary';
import { formatSizeBreakLabel } from '@services/rules/sizeBreaks';
import { layout } from '@theme/layout';
import { dimensions, spacing } from '@theme/theme';
import { formatCount } from '@utils/text';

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
  // A break belongs to a step, so it is named after the open style's size at that step.
  const { sizes } = useStyleTree();
  const breakLabels = rule.breaks.map(({ fromStep }) => formatSizeBreakLabel(fromStep, sizes));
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
          {rule.breaks.length > 0 && (
            <Text
              variant="footnote"
              color="primary"
              numberOfLines={2}
            >{`${formatCount(rule.breaks.length, 'size break')}: ${breakLabels.join(', ')}`}</Text>
          )}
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
