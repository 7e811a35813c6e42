import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@theme/theme';

import Screen from './Screen';
import Button from '../buttons/Button';
import MessageCard from '../feedback/MessageCard';

interface Props {
  title: string;
  message: string;
  onRetry(): void;
}

export default function FailureScreen({ title, message, onRetry }: Props): ReactElement {
  return (
    <Screen>
      <View style={styles.content}>
        <MessageCard icon={TriangleAlert} tone="danger" title={title} message={message}>
          <Button label="Retry" icon={RotateCw} onPress={onRetry} />
        </MessageCard>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
