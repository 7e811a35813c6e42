import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '@app-types/style';
import { describeIncrement } from '@components/rule/directions';
import IncrementChips from '@components/rule/IncrementChips';
import RuleSheet from '@components/rule/RuleSheet';
import Touchable from '@components/shared/buttons/Touchable';
import Text from '@components/shared/content/Text';
import Badge from '@components/shared/feedback/Badge';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useUnit } from '@hooks/useUnit';
import type { PointSequence } from '@services/rules/pointOrder';
import { layout } from '@theme/layout';
import { colors, radius } from '@theme/theme';
import { formatCount, joinCaption } from '@utils/text';

/** No prop changes when another point is edited, so such an edit does not render this row. */
interface Props {
  pieceName: string;
  point: Point;
  sequence: PointSequence;
  isLast?: boolean;
}

export default memo(function RuleRow({ pieceName, point, sequence, isLast }: Props): ReactElement {
  const unit = useUnit();
  const openOverlay = useOpenOverlay();
  const { rule } = point;
  const explanation = rule ? rule.rationale : 'Stays put in every size until it has a rule.';

  return (
    <View style={[layout.topDivider, styles.surface, isLast && styles.lastSurface]}>
      <Touchable
        aria-label={joinCaption(pieceName, point.name)}
        accessibilityHint={rule ? joinCaption(rule.name, describeIncrement(rule, unit)) : 'No rule'}
        onPress={() => openOverlay(<RuleSheet pointId={point.id} sequence={sequence} />)}
        style={[layout.row, styles.row]}
      >
        <View style={layout.fill}>
          <Text variant="strong" numberOfLines={2}>
            {point.name}
            {rule && <Text variant="caption" color="primary">{` · ${rule.name}`}</Text>}
          </Text>
          {explanation !== '' && (
            <Text variant="caption" color="mutedText" numberOfLines={2}>
              {explanation}
            </Text>
          )}
        </View>
        {rule ? (
          <View style={styles.movement}>
            <IncrementChips increment={rule} />
            {rule.breaks.length > 0 && (
              <Text variant="footnote" color="mutedText" align="center">
                {formatCount(rule.breaks.length, 'size break')}
              </Text>
            )}
          </View>
        ) : (
          <Badge label="No rule" tone="warning" icon={TriangleAlert} />
        )}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  surface: { backgroundColor: colors.card },
  lastSurface: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: { minHeight: 52, paddingHorizontal: 14, paddingVertical: 10 },
  movement: { gap: 3 },
});
