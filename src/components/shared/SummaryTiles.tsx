import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '@theme/layout';
import { colors, radius, spacing, type Tone } from '@theme/theme';

import IconCircle from './IconCircle';
import TitleBlock from './TitleBlock';

interface Props {
  tiles: readonly { icon: LucideIcon; tone: Tone; value: string; label: string }[];
}

/** Below this window width, at normal text size, the figures need the room of the icons. */
const MIN_WIDTH_FOR_ICONS = 370;
const MAX_VALUE_LENGTH_WITH_ICONS = 6;

export default function SummaryTiles({ tiles }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasIcons =
    width / fontScale >= MIN_WIDTH_FOR_ICONS &&
    tiles.every(({ value }) => value.length <= MAX_VALUE_LENGTH_WITH_ICONS);
  return (
    <View style={layout.row}>
      {tiles.map(({ icon, tone, value, label }) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={[layout.fill, layout.row, styles.tile]}
        >
          {hasIcons && <IconCircle icon={icon} tone={tone} diameter={30} />}
          <TitleBlock title={value} caption={label} maxLineCount={1} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
});
