import type { LucideIcon } from 'lucide-react-native';
import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Move from 'lucide-react-native/icons/move';
import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import Spline from 'lucide-react-native/icons/spline';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Triangle from 'lucide-react-native/icons/triangle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Advice, AdviceCode, AdviceTarget } from '@app-types/advice';
import Touchable from '@components/shared/buttons/Touchable';
import IconCircle from '@components/shared/content/IconCircle';
import RowChevron from '@components/shared/content/RowChevron';
import Text from '@components/shared/content/Text';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';

interface Props {
  advice: Advice;
  hasDivider: boolean;
  onOpen(target: AdviceTarget): void;
}

const ADVICE_ICONS: Record<AdviceCode, LucideIcon> = {
  seamDifference: Spline,
  easeDrift: RulerDimensionLine,
  dartLegs: Triangle,
  stationaryPiece: Move,
  stepGap: BetweenHorizontalStart,
  fallingChartValue: TrendingDown,
  chartIncrement: ChartLine,
};

/** Unlike a `ListRow`, it never truncates its message, which names every affected size. */
export default function AdviceRow({ advice, hasDivider, onOpen }: Props): ReactElement {
  const { code, title, message, target } = advice;
  return (
    <Touchable
      aria-label={`${title}. ${message}`}
      onPress={() => onOpen(target)}
      style={[layout.row, layout.gutter, styles.row, hasDivider && layout.topDivider]}
    >
      <IconCircle icon={ADVICE_ICONS[code]} tone="warning" />
      <View style={[layout.fill, styles.text]}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="mutedText">
          {message}
        </Text>
      </View>
      <RowChevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingVertical: spacing.md },
  text: { gap: 2 },
});
