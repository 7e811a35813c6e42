import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '@app-types/style';
import PositionTable from '@components/pattern/PositionTable';
import IncrementChips from '@components/rule/IncrementChips';
import RuleSheet from '@components/rule/RuleSheet';
import Button from '@components/shared/buttons/Button';
import IconButton from '@components/shared/buttons/IconButton';
import Card from '@components/shared/content/Card';
import Text from '@components/shared/content/Text';
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { gradePoint } from '@services/grading/gradePiece';
import { layout } from '@theme/layout';
import { shadows, spacing } from '@theme/theme';

interface Props {
  point: Point;
  isStacked: boolean;
  onStack(): void;
  onSelectAdjacent(indexOffset: number): void;
  onClose(): void;
}

/** A point's rule and its position in every size, over the bottom of the nest. */
export default function SelectedPointCard({
  point,
  isStacked,
  onStack,
  onSelectAdjacent,
  onClose,
}: Props): ReactElement {
  const { sizes } = useStyleTree();
  const isNarrowWindow = useIsNarrowWindow();
  const openOverlay = useOpenOverlay();
  const { rule } = point;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="heading" role="heading" numberOfLines={1} style={layout.fill}>
          {point.name}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous point"
          variant="plain"
          onPress={() => onSelectAdjacent(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next point"
          variant="plain"
          onPress={() => onSelectAdjacent(1)}
        />
        <IconButton icon={X} label="Deselect point" variant="plain" onPress={onClose} />
      </View>
      <View style={layout.row}>
        <Text variant="caption" color="mutedText" numberOfLines={1} style={layout.fill}>
          {rule?.name ?? 'No rule'}
        </Text>
        {rule && <IncrementChips increment={rule} />}
      </View>
      {sizes.length > 0 && (
        <PositionTable sizes={sizes} getPosition={(step) => gradePoint(point, step)} />
      )}
      <View style={layout.row}>
        <Button
          label="Stack here"
          icon={isNarrowWindow ? undefined : Crosshair}
          variant="secondary"
          isCompact
          disabled={isStacked}
          onPress={onStack}
          style={[layout.grow, layout.shrink]}
        />
        <Button
          label={rule ? 'Edit rule' : 'Add rule'}
          icon={isNarrowWindow ? undefined : Pencil}
          isCompact
          onPress={() => openOverlay(<RuleSheet pointId={point.id} />)}
          style={[layout.grow, layout.shrink]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: 0,
    boxShadow: shadows.floating,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
});
