import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@components/shared/buttons/Button';
import Card from '@components/shared/content/Card';
import IconCircle from '@components/shared/content/IconCircle';
import Text from '@components/shared/content/Text';
import { layout } from '@theme/layout';
import { dimensions, spacing } from '@theme/theme';

interface Props {
  warnings: readonly string[];
}

const COLLAPSED_COUNT = 3;

export default function WarningCard({ warnings }: Props): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (warnings.length === 0) return null;

  const visibleWarnings = isExpanded ? warnings : warnings.slice(0, COLLAPSED_COUNT);
  return (
    <Card style={styles.card}>
      <View style={[layout.row, styles.header]}>
        <IconCircle icon={TriangleAlert} tone="warning" diameter={28} />
        <Text variant="strong" role="heading" style={layout.fill}>
          Left out or changed
        </Text>
        {warnings.length > COLLAPSED_COUNT && (
          <Button
            label={isExpanded ? 'Show fewer' : `Show all ${warnings.length}`}
            variant="link"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {visibleWarnings.map((warning, index) => (
        <View key={index} style={[layout.topDivider, styles.warning]}>
          <Text variant="caption" color="mutedText">
            {warning}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  header: { minHeight: dimensions.control },
  warning: { paddingVertical: 10 },
});
