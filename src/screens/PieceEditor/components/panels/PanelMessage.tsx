import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Card from '@components/shared/content/Card';
import Text from '@components/shared/content/Text';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';

import { panelStyles } from './panelStyles';

interface Props {
  title: string;
  message: string;
  children?: ReactNode;
}

/** The empty state of a panel, which has less room than a `MessageCard` needs. */
export default function PanelMessage({ title, message, children }: Props): ReactElement {
  return (
    <Card isFlush style={panelStyles.card}>
      <ScrollView contentContainerStyle={[layout.centered, styles.content]}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="mutedText" align="center">
          {message}
        </Text>
        {children}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
});
