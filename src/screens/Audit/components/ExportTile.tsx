import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Touchable from '@components/shared/buttons/Touchable';
import IconCircle from '@components/shared/content/IconCircle';
import TitleBlock from '@components/shared/content/TitleBlock';
import { useTextScale } from '@hooks/useTextScale';
import { layout } from '@theme/layout';
import { colors, radius, spacing, type Tone } from '@theme/theme';

export interface ExportFormat {
  title: string;
  caption: string;
  icon: LucideIcon;
  tone: Tone;
  onPress(): void;
}

interface Props {
  format: ExportFormat;
  isLocked: boolean;
}

const MIN_TILE_WIDTH = 166;

export default function ExportTile({
  format: { title, caption, icon, tone, onPress },
  isLocked,
}: Props): ReactElement {
  const minWidth = MIN_TILE_WIDTH * useTextScale();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={caption}
      disabled={isLocked}
      onPress={onPress}
      style={[layout.row, styles.tile, { minWidth }]}
    >
      <IconCircle icon={isLocked ? Lock : icon} tone={tone} />
      <TitleBlock title={title} caption={caption} variant="strong" maxLineCount={1} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingVertical: 14,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
