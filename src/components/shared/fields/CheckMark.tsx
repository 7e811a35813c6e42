import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@theme/layout';
import { colors, radius } from '@theme/theme';

interface Props {
  isChecked: boolean;
}

/** The indicator of a checkbox. The control around it carries the role and the state. */
export default function CheckMark({ isChecked }: Props): ReactElement {
  return (
    <View style={[layout.centered, styles.circle, isChecked && styles.checked]}>
      {isChecked && <Check size={15} strokeWidth={3} color={colors.onSolid} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.annotation,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
