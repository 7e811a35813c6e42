import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '@components/shared/buttons/Button';
import AlertText from '@components/shared/feedback/AlertText';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';

export interface ConfirmBarProps {
  confirmLabel: string;
  /** What the user has to answer or fix first. It disables the button. */
  problem: string | null;
  onConfirm(): void;
}

export default function ConfirmBar({
  confirmLabel,
  problem,
  onConfirm,
}: ConfirmBarProps): ReactElement {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();

  // A stored import leaves the screen, so a second tap finds it out of focus.
  function confirmOnce(): void {
    if (navigation.isFocused()) onConfirm();
  }

  return (
    <View style={[layout.bottomBar, { paddingBottom: bottom }]}>
      <View style={[layout.contentWidth, styles.content]}>
        {problem && <AlertText message={problem} color="warning" align="center" />}
        <Button
          label={confirmLabel}
          icon={Check}
          disabled={problem !== null}
          onPress={confirmOnce}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
