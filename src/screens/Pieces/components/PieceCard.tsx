import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Piece } from '@app-types/style';
import PieceThumbnail from '@components/pattern/PieceThumbnail';
import OutlineBadge from '@components/piece/OutlineBadge';
import Touchable from '@components/shared/buttons/Touchable';
import Card from '@components/shared/content/Card';
import RowChevron from '@components/shared/content/RowChevron';
import Text from '@components/shared/content/Text';
import Badge from '@components/shared/feedback/Badge';
import { findOutlineProblem } from '@services/audit/outlineCheck';
import { isCutOnFold } from '@services/grading/folds';
import { BASE_STEP } from '@services/grading/steps';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';
import { formatCount, joinCaption } from '@utils/text';

interface Props {
  piece: Piece;
}

export default memo(function PieceCard({ piece }: Props): ReactElement {
  const navigation = useNavigation();
  const problem = findOutlineProblem(piece, BASE_STEP);
  const caption = joinCaption(
    formatCount(piece.points.length, 'point'),
    `Cut ${piece.cutQuantity}`,
  );
  return (
    <Touchable
      aria-label={piece.name}
      accessibilityHint={joinCaption(
        caption,
        piece.mirrored && 'Mirrored',
        problem?.message ?? 'Closed',
      )}
      onPress={() => navigation.navigate('PieceEditor', { pieceId: piece.id })}
    >
      <Card style={styles.card}>
        <PieceThumbnail piece={piece} size={72} />
        <View style={layout.fill}>
          <Text variant="heading" numberOfLines={2}>
            {piece.name}
          </Text>
          <Text variant="caption" color="mutedText">
            {caption}
          </Text>
          <View style={[layout.wrappingRow, styles.badges]}>
            <OutlineBadge isClosed={!problem} />
            {piece.mirrored && <Badge label="Mirrored" tone="neutral" icon={ArrowLeftRight} />}
            {isCutOnFold(piece) && <Badge label="On fold" tone="neutral" icon={FoldHorizontal} />}
            {problem && (
              <Text variant="caption" color="warning">
                {problem.message}
              </Text>
            )}
          </View>
        </View>
        <RowChevron />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  badges: { gap: spacing.xs, marginTop: 6 },
});
