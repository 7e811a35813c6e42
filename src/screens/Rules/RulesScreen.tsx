import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Move from 'lucide-react-native/icons/move';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { WorkspaceTabParamList } from '@app-types/navigation';
import type { Piece, Point } from '@app-types/style';
import NoPointsMessage from '@components/piece/NoPointsMessage';
import PieceFilter, { filterPieces } from '@components/piece/PieceFilter';
import Button from '@components/shared/buttons/Button';
import Chip from '@components/shared/buttons/Chip';
import MessageCard from '@components/shared/feedback/MessageCard';
import { useStyleTree } from '@hooks/useStyleTree';
import { listPiecePoints, listPointsWithoutRule } from '@services/records/lookup';
import type { PointSequence } from '@services/rules/pointOrder';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';
import { sumBy } from '@utils/arrays';
import { memoizeByIdentity } from '@utils/memoize';
import { formatInteger } from '@utils/text';

import PieceHeadingRow from './components/PieceHeadingRow';
import RuleProgressCard from './components/RuleProgressCard';
import RuleRow from './components/RuleRow';

interface ListItem {
  readonly id: string;
  readonly piece: Piece;
  /** Absent on the piece's heading row. */
  readonly point?: Point;
  readonly isLast?: boolean;
}

const listPieceItems = memoizeByIdentity((piece: Piece, sequence: PointSequence): ListItem[] => {
  const points = sequence === 'all' ? listPiecePoints(piece) : listPointsWithoutRule(piece);
  const rows = points.map((point, index) => ({
    id: point.id,
    piece,
    point,
    isLast: index === points.length - 1,
  }));
  return rows.length === 0 ? [] : [{ id: piece.id, piece }, ...rows];
});

export default function RulesScreen({
  route,
  navigation,
}: BottomTabScreenProps<WorkspaceTabParamList, 'Rules'>): ReactElement {
  const { pieces } = useStyleTree();
  const [sequence, setSequence] = useState<PointSequence>('all');
  const pieceId = route.params?.pieceId;
  const shownPieces = filterPieces(pieces, pieceId);

  if (pieces.every((piece) => piece.points.length === 0)) {
    return (
      <NoPointsMessage
        icon={Move}
        title="No points to grade yet"
        message="Draw a piece first. Each of its points then gets a rule for how it moves from size to size."
      />
    );
  }

  function clearFilters(): void {
    setSequence('all');
    navigation.setParams({ pieceId: undefined });
  }

  const missingCount = sumBy(shownPieces, (piece) => listPointsWithoutRule(piece).length);
  const header = (
    <View style={layout.stack}>
      <RuleProgressCard />
      <View style={layout.row}>
        <PieceFilter pieceId={pieceId} onChange={(id) => navigation.setParams({ pieceId: id })} />
        <Chip
          label={`Missing (${formatInteger(missingCount)})`}
          icon={TriangleAlert}
          iconColor={missingCount > 0 ? 'warning' : 'mutedText'}
          isSelected={sequence === 'missingRules'}
          onPress={() => setSequence(sequence === 'all' ? 'missingRules' : 'all')}
        />
      </View>
    </View>
  );
  return (
    <FlatList
      data={shownPieces.flatMap((piece) => listPieceItems(piece, sequence))}
      renderItem={({ item: { piece, point, isLast } }) =>
        point ? (
          <RuleRow pieceName={piece.name} point={point} isLast={isLast} sequence={sequence} />
        ) : (
          <PieceHeadingRow piece={piece} />
        )
      }
      initialNumToRender={8}
      windowSize={3}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.noMatch}>
          <MessageCard
            icon={CircleCheck}
            tone="success"
            title="No rule is missing here"
            message="No point matches these filters."
          >
            <Button label="Show all points" variant="secondary" onPress={clearFilters} />
          </MessageCard>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  noMatch: { marginTop: spacing.md },
});
