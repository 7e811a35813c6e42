import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow';
import { layout } from '@theme/layout';
import { colors, radius, spacing, type Tone } from '@theme/theme';
import { formatInteger } from '@utils/text';

import IconCircle from './IconCircle';
import TitleBlock from './TitleBlock';

interface Props {
  tiles: readonly { icon: LucideIcon; tone: Tone; value: string; label: string }[];
}

/** A longer figure needs the room of the icons. */
const MAX_VALUE_LENGTH_WITH_ICONS = 6;

export function formatTileCount(count: number, noun: string): { value: string; label: string } {
  return { value: formatInteger(count), label: count === 1 ? noun : `${noun}s` };
}

export default function SummaryTiles({ tiles }: Props): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const hasIcons =
    !isNarrowWindow && tiles.every(({ value }) => value.length <= MAX_VALUE_LENGTH_WITH_ICONS);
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
    gap: 6,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
});
