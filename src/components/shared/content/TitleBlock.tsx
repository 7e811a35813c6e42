import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@theme/layout';
import type { ColorName } from '@theme/theme';

import Text from './Text';

interface Props {
  title: string;
  caption?: string;
  variant?: 'display' | 'title' | 'heading' | 'strong';
  color?: ColorName;
  isHeading?: boolean;
  /** The most lines that the title and the caption may each take. */
  maxLineCount?: number;
}

/** A title over a muted caption. It takes the free width of its row. */
export default function TitleBlock({
  title,
  caption,
  variant = 'heading',
  color,
  isHeading = variant === 'title',
  maxLineCount = 2,
}: Props): ReactElement {
  return (
    <View style={layout.fill}>
      <Text
        variant={variant}
        color={color}
        role={isHeading ? 'heading' : undefined}
        numberOfLines={maxLineCount}
      >
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="mutedText" numberOfLines={maxLineCount}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
