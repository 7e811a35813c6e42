import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Button from '@components/shared/buttons/Button';
import { showError } from '@components/shared/feedback/toasts';
import { flipX, flipY } from '@services/geometry/flips';
import { NO_MOVEMENT, transformMovement } from '@services/grading/movement';
import type { LocatedPoint } from '@services/records/lookup';
import { computeMovementBetween, findGradedNeighbors } from '@services/rules/neighborMovement';
import { spacing } from '@theme/theme';

import type { RuleForm } from './useRuleForm';

interface Props extends LocatedPoint {
  form: RuleForm;
}

const STATIONARY_LABEL = 'Does not move';
const BETWEEN_LABEL = 'Between neighbors';

/** One-tap movements. They also name a rule that has no name yet. */
export default function RuleShortcuts({
  piece,
  point,
  form: { draft, fillDraft },
}: Props): ReactElement {
  function fillBetweenNeighbors(): void {
    const neighbors = findGradedNeighbors(piece, point);
    if (neighbors)
      fillDraft({ name: draft.name || BETWEEN_LABEL, ...computeMovementBetween(point, neighbors) });
    else showError('Give a rule to a point on each side first.');
  }

  const shortcuts = [
    {
      label: STATIONARY_LABEL,
      onPress: () => fillDraft({ name: draft.name || STATIONARY_LABEL, ...NO_MOVEMENT }),
    },
    { label: 'Flip X', onPress: () => fillDraft(transformMovement(draft, flipX)) },
    { label: 'Flip Y', onPress: () => fillDraft(transformMovement(draft, flipY)) },
    { label: BETWEEN_LABEL, onPress: fillBetweenNeighbors },
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {shortcuts.map((shortcut) => (
        <Button key={shortcut.label} variant="secondary" isCompact {...shortcut} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  content: { gap: 6, paddingHorizontal: spacing.lg },
});
