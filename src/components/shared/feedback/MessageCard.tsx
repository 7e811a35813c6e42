import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@theme/theme';

import Card from '../content/Card';
import IconCircle from '../content/IconCircle';
import Text from '../content/Text';

export interface MessageCardProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Drawn across the top of the card. */
  artwork?: ReactNode;
  /** The action buttons. */
  children?: ReactNode;
}

/** An empty, no-match or failed state. */
export default function MessageCard({
  title,
  message,
  icon,
  tone,
  artwork,
  children,
}: MessageCardProps): ReactElement {
  return (
    <Card isFlush>
      {artwork}
      <View style={styles.content}>
        {icon && <IconCircle icon={icon} tone={tone} diameter={56} />}
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="mutedText" align="center">
          {message}
        </Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 20,
  },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.md },
});
