import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayer } from '@hooks/useOverlay';
import { layout } from '@theme/layout';

import Dialog from './Dialog';
import Button from '../buttons/Button';
import Text from '../content/Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
}

export default function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
}: Props): ReactElement {
  const { closeLayer } = useLayer();

  function handleConfirm(): void {
    closeLayer();
    onConfirm();
  }

  return (
    <Dialog title={title} onBack={closeLayer}>
      <ScrollView alwaysBounceVertical={false}>
        <Text color="mutedText">{message}</Text>
      </ScrollView>
      <View style={layout.wrappingRow}>
        <Button label={cancelLabel} variant="secondary" onPress={closeLayer} style={layout.grow} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={handleConfirm}
          style={layout.grow}
        />
      </View>
    </Dialog>
  );
}
