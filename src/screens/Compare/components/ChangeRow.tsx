import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChangeKind, StyleChange } from '@app-types/comparison';
import PieceThumbnail from '@components/pattern/PieceThumbnail';
import Touchable from '@components/shared/buttons/Touchable';
import IconCircle from '@components/shared/content/IconCircle';
import Text from '@components/shared/content/Text';
import { useUnit } from '@hooks/useUnit';
import { formatMeasuredLengthWithUnit } from '@services/units/formatLength';
import { layout } from '@theme/layout';
import { type ColorName, colors, dimensions, spacing } from '@theme/theme';
import { joinCaption } from '@utils/text';

interface Props {
  change: StyleChange;
  isSelected: boolean;
  onPress(change: StyleChange): void;
}

const ENTITY_LABELS: Record<StyleChange['entity'], string> = {
  piece: 'Piece',
  point: 'Point',
  rule: 'Rule',
  size: 'Size',
};

const KIND_COLORS: Record<ChangeKind, ColorName> = {
  added: 'success',
  removed: 'danger',
  changed: 'primary',
};

/** A change of a piece can be tapped to show it on the canvas; a change of a size cannot. */
export default function ChangeRow({ change, isSelected, onPress }: Props): ReactElement {
  const { pieceMatch, pointMatch } = change;
  const piece = pieceMatch?.after ?? pieceMatch?.before;
  if (!piece) {
    return (
      <View accessible style={[layout.topDivider, styles.row]}>
        <IconCircle icon={Ruler} tone="violet" diameter={dimensions.minTarget} />
        <ChangeText change={change} />
      </View>
    );
  }
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onPress(change)}
      style={[layout.topDivider, styles.row, isSelected && styles.selectedRow]}
    >
      <PieceThumbnail
        piece={piece}
        size={dimensions.minTarget}
        highlight={pointMatch?.after ?? pointMatch?.before ?? undefined}
      />
      <ChangeText change={change} />
    </Touchable>
  );
}

function ChangeText({ change }: Pick<Props, 'change'>): ReactElement {
  const unit = useUnit();
  const { entity, kind, name, details, movementMm, pieceMatch, pointMatch } = change;
  const movement = formatMeasuredLengthWithUnit(movementMm, unit);
  return (
    <View style={layout.fill}>
      <View style={[layout.wrappingRow, styles.summary]}>
        <Text variant="footnote" color={KIND_COLORS[kind]} style={layout.grow}>
          {`${ENTITY_LABELS[entity]} ${kind}`}
        </Text>
        {movementMm > 0 && (
          <Text variant="footnote">{entity === 'rule' ? `up to ${movement}` : movement}</Text>
        )}
      </View>
      <Text variant="strong">{joinCaption(pointMatch && pieceMatch?.name, name)}</Text>
      {details.map((detail) => (
        <Text key={detail} variant="caption" color="mutedText">
          {detail}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  summary: { rowGap: 0 },
});
