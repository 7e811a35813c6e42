import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Movement } from '@app-types/style';
import PositionTable from '@components/pattern/PositionTable';
import Text from '@components/shared/content/Text';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { computeOffset } from '@services/grading/movement';
import { formatSignedLength } from '@services/units/formatLength';
import { colors, radius, spacing } from '@theme/theme';

interface Props {
  movement: Movement;
}

export default function MovementTable({ movement }: Props): ReactElement {
  const { sizes } = useStyleTree();
  const unit = useUnit();
  return (
    <View style={styles.panel}>
      <Text variant="label" color="mutedText">
        Movement from the base size ({unit})
      </Text>
      <PositionTable
        sizes={sizes}
        getPosition={(step) => computeOffset(movement, step)}
        formatValue={formatSignedLength}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: 10,
    borderRadius: radius.input,
    backgroundColor: colors.drawingArea,
  },
});
