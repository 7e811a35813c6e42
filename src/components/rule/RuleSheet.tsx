import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@components/shared/buttons/Button';
import DeleteButton from '@components/shared/buttons/DeleteButton';
import TextField from '@components/shared/fields/TextField';
import DoubleTapGuard from '@components/shared/overlays/DoubleTapGuard';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useApplyEdit } from '@hooks/useApplyEdit';
import { useLayer, useOpenOverlay } from '@hooks/useOverlay';
import { useLocatedPoint, useStyleTree } from '@hooks/useStyleTree';
import { removeRule, type RuleFields, saveRule } from '@services/editing/rules';
import { getMovement } from '@services/grading/movement';
import { listPiecePoints } from '@services/records/lookup';
import { findNextPoint, type PointSequence } from '@services/rules/pointOrder';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';
import { joinCaption } from '@utils/text';

import ApplyRuleSheet from './ApplyRuleSheet';
import IncrementFields from './IncrementFields';
import RuleLibrarySheet from './RuleLibrarySheet';
import RulePreview from './RulePreview';
import RuleShortcuts from './RuleShortcuts';
import SizeBreaksField from './SizeBreaksField';
import { useRuleForm } from './useRuleForm';

interface Props {
  pointId: string;
  /** The points that "Save and next" goes through. */
  sequence?: PointSequence;
}

export default function RuleSheet({
  pointId: initialPointId,
  sequence = 'all',
}: Props): ReactElement {
  const { pieces } = useStyleTree();
  const applyEdit = useApplyEdit();
  const openOverlay = useOpenOverlay();
  const { closeLayer } = useLayer();
  const [pointId, setPointId] = useState(initialPointId);
  const [libraryStyleId, setLibraryStyleId] = useState<string>();
  const { piece, point } = useLocatedPoint(pointId);
  const form = useRuleForm(point.rule);
  const piecePoints = listPiecePoints(piece);
  const nextPoint = findNextPoint(pieces, pointId, sequence);

  /** Goes on to `followingPointId` after saving, or closes without one. */
  function submitRule(rule: RuleFields | null, followingPointId?: string): void {
    if (!rule) return;
    const isSaved = applyEdit((tree, createId) =>
      saveRule(tree, piece.id, pointId, rule, createId),
    );
    if (!isSaved) return;
    if (followingPointId) {
      form.resetForm();
      setPointId(followingPointId);
    } else {
      closeLayer();
    }
  }

  function openLibrary(): void {
    openOverlay(
      <RuleLibrarySheet
        pointName={point.name}
        initialStyleId={libraryStyleId}
        onStyleUsed={setLibraryStyleId}
        onChoose={form.fillDraft}
        onSave={(rule) => submitRule(rule, nextPoint?.id)}
      />,
    );
  }

  function openApplySheet(): void {
    const rule = form.validateForm();
    if (rule)
      openOverlay(<ApplyRuleSheet sourcePointId={pointId} rule={rule} onApplied={closeLayer} />);
  }

  return (
    <>
      <FormSheet
        title={point.name}
        caption={joinCaption(
          piece.name,
          `point ${piecePoints.indexOf(point) + 1} of ${piecePoints.length}`,
        )}
        isDirty={form.isDirty}
        drawing={<RulePreview piece={piece} point={point} {...getMovement(form.draft)} />}
        drawingHeightFraction={0.15}
        footer={
          <>
            <Button
              label="Save"
              variant={nextPoint ? 'secondary' : 'primary'}
              onPress={() => submitRule(form.validateForm())}
              style={layout.grow}
            />
            {nextPoint && (
              <Button
                label="Save and next"
                icon={ArrowRight}
                onPress={() => submitRule(form.validateForm(), nextPoint.id)}
                style={layout.grow}
              />
            )}
          </>
        }
      >
        <TextField
          label="Rule name"
          isRequired
          trailing={
            <Button
              label="Library"
              variant="link"
              onPress={openLibrary}
              style={styles.libraryButton}
            />
          }
          {...form.getFieldProps('name')}
        />
        <IncrementFields getFieldProps={form.getFieldProps} />
        <RuleShortcuts piece={piece} point={point} form={form} />
        <SizeBreaksField movement={form.draft} onChange={form.getFieldProps('breaks').onChange} />
        <TextField
          label="Rationale"
          placeholder="Why does this point move this way?"
          multiline
          {...form.getFieldProps('rationale')}
        />
        <View style={layout.wrappingRow}>
          <Button
            label="Apply rule to points"
            icon={Copy}
            variant="tinted"
            isCompact
            onPress={openApplySheet}
          />
          {point.rule && (
            <DeleteButton
              label="Remove rule"
              question={`Remove the rule of ${point.name}?`}
              consequence="The point will stay put in every size, and the audit will list it."
              confirmLabel="Remove"
              edit={(tree) => removeRule(tree, piece.id, pointId)}
            />
          )}
        </View>
      </FormSheet>
      <DoubleTapGuard key={pointId} />
    </>
  );
}

const styles = StyleSheet.create({
  libraryButton: { paddingHorizontal: spacing.md },
});
