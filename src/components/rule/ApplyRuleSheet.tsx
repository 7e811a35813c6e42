import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Point } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import { showSuccess } from '@components/shared/feedback/toasts';
import CheckboxRow from '@components/shared/fields/CheckboxRow';
import { listRecordOptions } from '@components/shared/fields/options';
import PickerField from '@components/shared/fields/PickerField';
import BottomSheet from '@components/shared/overlays/BottomSheet';
import { useApplyEdit } from '@hooks/useApplyEdit';
import { useLayer } from '@hooks/useOverlay';
import { useLocatedPoint, usePiece, useStyleTree } from '@hooks/useStyleTree';
import { applyRuleToPoints, type RuleFields, saveRule } from '@services/editing/rules';
import { listPiecePoints } from '@services/records/lookup';
import { layout } from '@theme/layout';
import { toggleItem } from '@utils/arrays';
import { formatCount } from '@utils/text';

import PointChooserCanvas from './PointChooserCanvas';

interface Props {
  sourcePointId: string;
  /** Also saved to the source point, in the same edit. */
  rule: RuleFields;
  onApplied(): void;
}

export default function ApplyRuleSheet({ sourcePointId, rule, onApplied }: Props): ReactElement {
  const { pieces } = useStyleTree();
  const applyEdit = useApplyEdit();
  const { closeLayer } = useLayer();
  const source = useLocatedPoint(sourcePointId);
  const [pieceId, setPieceId] = useState(source.piece.id);
  const [pointIds, setPointIds] = useState<ReadonlySet<string>>(new Set());
  const piece = usePiece(pieceId);
  const points = listPiecePoints(piece).filter((point) => point.id !== sourcePointId);

  function togglePoint(point: Point): void {
    setPointIds((ids) => toggleItem(ids, point.id));
  }

  function applyRule(): void {
    const isSaved = applyEdit((tree, createId) =>
      applyRuleToPoints(
        saveRule(tree, source.piece.id, sourcePointId, rule, createId),
        rule,
        pointIds,
        createId,
      ),
    );
    if (!isSaved) return;
    showSuccess(`Changed ${formatCount(pointIds.size, 'rule')}`);
    closeLayer();
    onApplied();
  }

  return (
    <BottomSheet
      title="Apply rule to points"
      caption={`They will move like ${source.point.name}`}
      isDirty={pointIds.size > 0}
      isTall
    >
      <View style={[layout.toolbar, styles.chooser]}>
        <PickerField
          label="Piece"
          isLabelHidden
          options={listRecordOptions(pieces)}
          value={pieceId}
          onChange={setPieceId}
        />
        <PointChooserCanvas
          piece={piece}
          source={source}
          points={points}
          selectedPointIds={pointIds}
          onToggle={togglePoint}
        />
      </View>
      <FlatList
        data={points}
        style={layout.fill}
        contentContainerStyle={layout.gutter}
        renderItem={({ item: point }) => (
          <CheckboxRow
            label={point.name}
            caption={point.rule?.name ?? 'No rule'}
            value={pointIds.has(point.id)}
            onChange={() => togglePoint(point)}
          />
        )}
      />
      <View style={[layout.footer, layout.topDivider]}>
        <Button
          label={
            pointIds.size === 0 ? 'Choose points' : `Change ${formatCount(pointIds.size, 'rule')}`
          }
          disabled={pointIds.size === 0}
          onPress={applyRule}
          style={layout.grow}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chooser: { flex: 1.2 },
});
