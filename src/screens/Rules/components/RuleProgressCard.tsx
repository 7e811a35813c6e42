import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import RuleSheet from '@components/rule/RuleSheet';
import Button from '@components/shared/buttons/Button';
import Card from '@components/shared/content/Card';
import Text from '@components/shared/content/Text';
import ProgressBar from '@components/shared/feedback/ProgressBar';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { listPiecePoints, listPointsWithoutRule } from '@services/records/lookup';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';
import { sumBy } from '@utils/arrays';
import { formatCount, formatInteger } from '@utils/text';

export default function RuleProgressCard(): ReactElement {
  const navigation = useNavigation();
  const { pieces } = useStyleTree();
  const openOverlay = useOpenOverlay();
  const pointCount = sumBy(pieces, (piece) => listPiecePoints(piece).length);
  const missingPoints = pieces.flatMap((piece) => listPointsWithoutRule(piece));
  const ruleCount = pointCount - missingPoints.length;

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <Text variant="heading" style={[layout.fill, styles.title]}>
          {`${formatInteger(ruleCount)} of ${formatCount(pointCount, 'point')} ${ruleCount === 1 ? 'has' : 'have'} a rule`}
        </Text>
        {missingPoints.length > 0 ? (
          <Button
            label="Next missing"
            variant="link"
            onPress={() =>
              openOverlay(<RuleSheet pointId={missingPoints[0].id} sequence="missingRules" />)
            }
          />
        ) : (
          <Button
            label="See nest"
            variant="link"
            onPress={() => navigation.navigate('Workspace', { screen: 'Nest' })}
          />
        )}
      </View>
      <ProgressBar label="Points with a rule" fraction={ruleCount / pointCount} color="progress" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  title: { paddingVertical: spacing.sm },
});
