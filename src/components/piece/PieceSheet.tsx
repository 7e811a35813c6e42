import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@components/shared/buttons/Button';
import MoreOptions from '@components/shared/fields/MoreOptions';
import NumberField from '@components/shared/fields/NumberField';
import SwitchRow from '@components/shared/fields/SwitchRow';
import TextField from '@components/shared/fields/TextField';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useAppContext } from '@hooks/useAppContext';
import { useApplyEdit } from '@hooks/useApplyEdit';
import { useForm } from '@hooks/useForm';
import { useLayer } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { savePiece } from '@services/editing/pieces';
import { createPiece } from '@services/records/factories';
import {
  createChoiceField,
  createIntegerField,
  createNameField,
  createOptionalLengthField,
  createTextField,
} from '@services/validation/fields';
import { INPUT_RANGE, MAX_TEXT_LENGTH } from '@services/validation/limits';
import { layout } from '@theme/layout';

interface Props {
  /** Without it the sheet adds a piece and then opens its editor. */
  pieceId?: string;
}

export default function PieceSheet({ pieceId }: Props): ReactElement {
  const navigation = useNavigation();
  const { pieces } = useStyleTree();
  const unit = useUnit();
  const applyEdit = useApplyEdit();
  const { closeLayer } = useLayer();
  const [newPieceId] = useState(useAppContext().dependencies.createId);
  const piece =
    pieces.find(({ id }) => id === pieceId) ?? createPiece({ id: newPieceId, name: '' });
  const isNew = pieceId === undefined;

  const form = useForm({
    name: createNameField(piece.name, {
      otherNames: pieces.filter((other) => other !== piece).map(({ name }) => name),
    }),
    seamAllowanceMm: createOptionalLengthField(
      piece.seamAllowanceMm,
      unit,
      INPUT_RANGE.seamAllowanceMm,
    ),
    cutQuantity: createIntegerField(piece.cutQuantity, INPUT_RANGE.cutQuantity),
    mirrored: createChoiceField(piece.mirrored),
    notes: createTextField(piece.notes, MAX_TEXT_LENGTH.notes),
    isAllowanceIncluded: createChoiceField(piece.isAllowanceIncluded),
  });

  function submitPiece(): void {
    const values = form.validateForm();
    if (!values || !applyEdit((tree) => savePiece(tree, { ...piece, ...values }))) return;
    closeLayer();
    if (isNew) navigation.navigate('PieceEditor', { pieceId: piece.id });
  }

  return (
    <FormSheet
      title={isNew ? 'Add piece' : 'Piece details'}
      isDirty={form.isDirty}
      footer={
        <Button label={isNew ? 'Create piece' : 'Save'} onPress={submitPiece} style={layout.grow} />
      }
    >
      <TextField
        label="Piece name"
        placeholder="Bodice front"
        isRequired
        autoFocus={isNew}
        {...form.getFieldProps('name')}
      />
      <View style={layout.topAlignedRow}>
        <NumberField
          label={`Seam allowance (${unit})`}
          placeholder="Not set"
          unit={unit}
          style={styles.allowance}
          {...form.getFieldProps('seamAllowanceMm')}
        />
        <NumberField
          label="Cut quantity"
          inputMode="numeric"
          style={layout.fill}
          {...form.getFieldProps('cutQuantity')}
        />
      </View>
      <SwitchRow
        label="Mirrored"
        caption="Cut as left and right pairs"
        {...form.getFieldProps('mirrored')}
      />
      <TextField label="Notes" multiline {...form.getFieldProps('notes')} />
      <MoreOptions isInitiallyOpen={piece.isAllowanceIncluded}>
        <SwitchRow
          label="Outline includes the allowance"
          caption="It is the cut line, so nothing is added"
          {...form.getFieldProps('isAllowanceIncluded')}
        />
      </MoreOptions>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  allowance: { flex: 1.5, minWidth: 0 },
});
