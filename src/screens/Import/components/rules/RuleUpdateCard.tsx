import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import PieceThumbnail from '@components/pattern/PieceThumbnail';
import Card from '@components/shared/content/Card';
import Text from '@components/shared/content/Text';
import { useUnit } from '@hooks/useUnit';
import { describeRuleUpdate } from '@services/import/rules/describeRuleUpdate';
import type { RuleUpdate } from '@services/import/rules/ruleUpdates';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';
import { joinCaption } from '@utils/text';

interface Props {
  update: RuleUpdate;
}

export default memo(function RuleUpdateCard({ update }: Props): ReactElement {
  const { piece, point } = update;
  const changes = describeRuleUpdate(update, useUnit());
  return (
    <Card accessible style={styles.card}>
      <PieceThumbnail piece={piece} size={52} highlight={point} />
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={2}>
          {joinCaption(piece.name, point.name)}
        </Text>
        {changes.map((change) => (
          <Text key={change} variant="caption" color="mutedText" numberOfLines={2}>
            {change}
          </Text>
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
});
