import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Size } from '@app-types/style';
import Touchable from '@components/shared/buttons/Touchable';
import Text from '@components/shared/content/Text';
import { useBaseSizeCentering } from '@hooks/useBaseSizeCentering';
import { BASE_STEP } from '@services/grading/steps';
import { layout } from '@theme/layout';
import { getSizeColor } from '@theme/sizePalette';
import { colors, dimensions, radius, spacing } from '@theme/theme';

interface Props {
  sizes: readonly Size[];
  isSelected(size: Size): boolean;
  onPress(size: Size): void;
  /** 'radio' when exactly one size is selected. */
  role?: 'checkbox' | 'radio';
}

/** A row of toggles that shows each size's line. It scrolls sideways when the sizes do not fit. */
export default function SizeLegend({
  sizes,
  isSelected,
  onPress,
  role = 'checkbox',
}: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const centeringProps = useBaseSizeCentering(sizes, (x) =>
    scrollViewRef.current?.scrollTo({ x, animated: false }),
  );
  return (
    <ScrollView
      ref={scrollViewRef}
      {...centeringProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.legend}
      contentContainerStyle={styles.content}
    >
      {sizes.map((size) => (
        <Touchable
          key={size.id}
          role={role}
          aria-label={`Size ${size.name}`}
          aria-checked={isSelected(size)}
          onPress={() => onPress(size)}
          style={[layout.centered, styles.toggle, isSelected(size) && styles.selectedToggle]}
        >
          <View
            style={[
              size.step === BASE_STEP ? styles.baseLine : styles.line,
              { backgroundColor: getSizeColor(size.step), opacity: isSelected(size) ? 1 : 0.25 },
            ]}
          />
          <Text
            variant="strong"
            color={isSelected(size) ? 'text' : 'mutedText'}
            style={role === 'checkbox' && !isSelected(size) && styles.struckLabel}
          >
            {size.name}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It scrolls through the gutter, so that a cut-off size shows that there are more.
  legend: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.lg },
  toggle: {
    flexGrow: 1,
    minWidth: dimensions.minTarget,
    minHeight: dimensions.control,
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingTop: spacing.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.track,
  },
  selectedToggle: { borderColor: colors.border, backgroundColor: colors.card },
  line: { width: 24, height: 3, marginVertical: 1.5, borderRadius: radius.round },
  baseLine: { width: 24, height: 6, borderRadius: radius.round },
  struckLabel: { textDecorationLine: 'line-through' },
});
