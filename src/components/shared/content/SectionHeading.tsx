import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '@theme/layout';

import Text from './Text';

interface Props {
  title: string;
  note?: string;
  /** 'title' above a card, 'heading' inside one. */
  variant?: 'title' | 'heading';
  style?: StyleProp<ViewStyle>;
}

/** A heading with a muted note at the end of its row, or below it when both do not fit. */
export default function SectionHeading({
  title,
  note,
  variant = 'heading',
  style,
}: Props): ReactElement {
  return (
    <View style={[layout.wrappingRow, style]}>
      <Text variant={variant} role="heading" style={layout.grow}>
        {title}
      </Text>
      {note !== undefined && (
        <Text variant="caption" color="mutedText">
          {note}
        </Text>
      )}
    </View>
  );
}
