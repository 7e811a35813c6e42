import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { layout } from '@theme/layout';
import { colors, dimensions, radius, spacing } from '@theme/theme';

import Button from '../buttons/Button';
import IconButton from '../buttons/IconButton';
import Touchable from '../buttons/Touchable';
import Text from '../content/Text';

interface Props {
  /** Shows the fraction keys when given. */
  onFractionPress?(fraction: string): void;
  onDone(): void;
}

const FRACTIONS = ['1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8', '1/16', '3/16', '5/16', '1/32'];

/** The row above the keyboard: previous field, next field, inch fractions and Done. */
export default function KeyboardBar({ onFractionPress, onDone }: Props): ReactElement {
  return (
    <View style={[layout.topDivider, styles.bar]}>
      <IconButton
        icon={ChevronUp}
        label="Previous field"
        variant="plain"
        onPress={() => KeyboardController.setFocusTo('prev')}
      />
      <IconButton
        icon={ChevronDown}
        label="Next field"
        variant="plain"
        onPress={() => KeyboardController.setFocusTo('next')}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={layout.fill}
      >
        {onFractionPress &&
          FRACTIONS.map((fraction) => (
            <Touchable
              key={fraction}
              aria-label={fraction}
              onPress={() => onFractionPress(fraction)}
              style={styles.keyTarget}
            >
              <View style={[layout.centered, styles.key]}>
                <Text variant="strong">{fraction}</Text>
              </View>
            </Touchable>
          ))}
      </ScrollView>
      <Button
        label="Done"
        accessibilityLabel="Hide keyboard"
        variant="link"
        onPress={onDone}
        style={styles.doneButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.input },
  keyTarget: {
    minWidth: dimensions.minTarget,
    height: dimensions.minTarget,
    paddingHorizontal: 2,
    paddingVertical: 5,
  },
  key: { flex: 1, paddingHorizontal: 6, borderRadius: radius.small, backgroundColor: colors.card },
  doneButton: { paddingHorizontal: spacing.lg },
});
