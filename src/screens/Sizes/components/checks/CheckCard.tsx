import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Touchable from '@components/shared/buttons/Touchable';
import Card from '@components/shared/content/Card';
import Text from '@components/shared/content/Text';
import TitleBlock from '@components/shared/content/TitleBlock';
import Badge from '@components/shared/feedback/Badge';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';
import { joinCaption } from '@utils/text';

import CheckDrawing from './CheckDrawing';
import { type CheckSummary, CUT_LINE_NOTE } from './checkSummary';
import ResultStrip from './ResultStrip';

interface Props {
  summary: CheckSummary;
  onPress(): void;
}

const DRAWING_HEIGHT = 148;

export default function CheckCard({ summary, onPress }: Props): ReactElement {
  const { name, caption, badge, warning, highlights, table } = summary;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={name}
        accessibilityHint={joinCaption(caption, badge?.label)}
        onPress={onPress}
        style={styles.target}
      >
        <View style={[layout.row, styles.inset]}>
          <TitleBlock title={name} caption={caption} />
          {badge && <Badge {...badge} />}
        </View>
        <CheckDrawing highlights={highlights} height={DRAWING_HEIGHT} />
      </Touchable>
      <ResultStrip table={table} />
      {warning !== null && (
        <Text variant="caption" color="warning" style={styles.inset}>
          {warning}
        </Text>
      )}
      {summary.isOnCutLine && (
        <Text variant="caption" color="mutedText" style={styles.inset}>
          {CUT_LINE_NOTE}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  target: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
});
