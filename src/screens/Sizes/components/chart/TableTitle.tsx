import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@components/shared/content/Text';
import { useUnit } from '@hooks/useUnit';
import { layout } from '@theme/layout';
import { dimensions } from '@theme/theme';

interface Props {
  title: string;
  action?: ReactNode;
}

/** A table's title with the unit of its lengths. */
export default function TableTitle({ title, action }: Props): ReactElement {
  const unit = useUnit();
  return (
    <View style={[layout.row, styles.row]}>
      <Text variant="heading" role="heading" style={layout.fill}>
        {title}{' '}
        <Text variant="caption" color="mutedText">
          {unit}
        </Text>
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: dimensions.minTarget, paddingLeft: 14, paddingRight: 10 },
});
