import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FieldProps } from '@hooks/useForm';
import { layout } from '@theme/layout';
import { colors, dimensions, radius, shadows, spacing } from '@theme/theme';

import type { Option } from './options';
import Touchable from '../buttons/Touchable';
import Text from '../content/Text';

export interface SegmentedControlProps<Value> extends FieldProps<Value> {
  /** Read by screen readers only. */
  label: string;
  options: readonly Option<Value>[];
}

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[layout.centered, styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="strong"
                color={isSelected ? 'text' : 'mutedText'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.round, backgroundColor: colors.track },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: dimensions.minTarget,
    height: dimensions.minTarget,
    padding: 3,
  },
  segment: { flex: 1, paddingHorizontal: spacing.xs, borderRadius: radius.round },
  selectedSegment: { backgroundColor: colors.card, boxShadow: shadows.control },
});
