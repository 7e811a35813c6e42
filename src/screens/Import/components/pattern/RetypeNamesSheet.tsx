import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Piece, Size, StyleTree } from '@app-types/style';
import PieceThumbnail from '@components/pattern/PieceThumbnail';
import Button from '@components/shared/buttons/Button';
import TextField from '@components/shared/fields/TextField';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useLayer } from '@hooks/useOverlay';
import {
  findNameError,
  getRetypeKey,
  isRetypable,
  renameRecords,
  type RetypedNames,
} from '@services/import/undecodedNames';
import { formatStep } from '@services/units/formatLength';
import { layout } from '@theme/layout';

interface Props {
  /** The records under the names that the file gives them. */
  draft: Pick<StyleTree, 'pieces' | 'sizes'>;
  initialNames: RetypedNames;
  onSubmit(names: RetypedNames): void;
}

export default function RetypeNamesSheet({ draft, initialNames, onSubmit }: Props): ReactElement {
  const { closeLayer } = useLayer();
  const [names, setNames] = useState(initialNames);
  const renamedDraft = renameRecords(draft, names);
  const records = [...draft.pieces, ...draft.sizes].filter(isRetypable);

  function formatLabel(record: Piece | Size): string {
    return 'step' in record
      ? `Size at step ${formatStep(record.step)}`
      : `Piece ${draft.pieces.indexOf(record) + 1}`;
  }

  function submitNames(): void {
    closeLayer();
    onSubmit(names);
  }

  const errors = records.map(({ id }) => findNameError(renamedDraft, id));
  return (
    <FormSheet
      title="Retype names"
      caption="Some letters could not be read"
      isDirty={names !== initialNames}
      footer={
        <Button
          label="Use these names"
          disabled={errors.some(Boolean)}
          onPress={submitNames}
          style={layout.grow}
        />
      }
    >
      {records.map((record, index) => (
        <View key={record.id} style={layout.topAlignedRow}>
          {'points' in record && <PieceThumbnail piece={record} size={71} />}
          <TextField
            label={formatLabel(record)}
            value={names.get(getRetypeKey(record)) ?? record.name}
            onChange={(text) => setNames(new Map(names).set(getRetypeKey(record), text))}
            error={errors[index]}
            selectTextOnFocus
            style={layout.fill}
          />
        </View>
      ))}
    </FormSheet>
  );
}
