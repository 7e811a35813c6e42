import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Touchable from '@components/shared/buttons/Touchable';
import TitleBlock from '@components/shared/content/TitleBlock';
import type { FieldProps } from '@hooks/useForm';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { SEAM_SIDE_LETTERS } from '@services/checks/checkLabels';
import { computeSideLengthMm } from '@services/checks/seamLengths';
import { SEAM_SIDES, type SeamSide, type SeamSides } from '@services/checks/seamSides';
import { BASE_STEP } from '@services/grading/steps';
import { formatMeasuredLengthWithUnit } from '@services/units/formatLength';
import { layout } from '@theme/layout';
import { colors, radius, spacing, tones } from '@theme/theme';

import { SEAM_SIDE_TONES } from './seamSummary';

interface Props extends FieldProps<SeamSide> {
  sides: SeamSides;
}

/** Chooses the side that taps edit, and shows the length of each side in the base size. */
export default function SideSelector({ sides, value, onChange }: Props): ReactElement {
  const tree = useStyleTree();
  const unit = useUnit();

  function formatSideLength(side: SeamSide): string {
    if (sides[side].length === 0) return 'No edges yet';
    const lengthMm = computeSideLengthMm(tree, sides[side], BASE_STEP);
    return formatMeasuredLengthWithUnit(lengthMm, unit);
  }

  return (
    <View role="radiogroup" aria-label="Side" style={layout.row}>
      {SEAM_SIDES.map((side) => {
        const { foreground, background } = tones[SEAM_SIDE_TONES[side]];
        const selectedStyle = {
          borderColor: colors[foreground],
          backgroundColor: colors[background],
        };
        const title = `Side ${SEAM_SIDE_LETTERS[side]}`;
        const caption = formatSideLength(side);
        return (
          <Touchable
            key={side}
            role="radio"
            aria-label={title}
            aria-checked={side === value}
            accessibilityHint={caption}
            onPress={() => onChange(side)}
            style={[layout.fill, layout.row, styles.option, side === value && selectedStyle]}
          >
            <View style={[styles.swatch, { backgroundColor: colors[foreground] }]} />
            <TitleBlock title={title} caption={caption} variant="strong" maxLineCount={1} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  swatch: { width: spacing.xs, height: 28, borderRadius: radius.round },
});
