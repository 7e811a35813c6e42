import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import Button from '@components/shared/buttons/Button';
import DeleteButton from '@components/shared/buttons/DeleteButton';
import Text from '@components/shared/content/Text';
import Banner from '@components/shared/feedback/Banner';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { UNIT_NAMES } from '@services/units/units';
import { layout } from '@theme/layout';

import CheckDrawing from './CheckDrawing';
import type { CheckKind, CheckRecord } from './checkKind';
import { CUT_LINE_NOTE } from './checkSummary';
import ResultRows from './ResultRows';

interface Props<Item extends CheckRecord> {
  kind: CheckKind<Item>;
  recordId: string;
}

const DRAWING_HEIGHT = 190;

/** All figures of one seam or measurement, with its actions. */
export default function CheckDetailSheet<Item extends CheckRecord>({
  kind,
  recordId,
}: Props<Item>): ReactElement | null {
  const tree = useStyleTree();
  const unit = useUnit();
  const openOverlay = useOpenOverlay();
  const record = kind.listRecords(tree).find(({ id }) => id === recordId);
  if (!record) return null;
  const { name, caption, warning, isOnCutLine, highlights, table } = kind.summarizeRecord(
    tree,
    record,
    unit,
  );

  const footer = (
    <>
      <DeleteButton
        label="Delete"
        question={`Delete ${name}?`}
        consequence={`This ${kind.noun} will no longer be checked. The pieces do not change.`}
        edit={(currentTree) => kind.deleteRecord(currentTree, recordId)}
      />
      <Button
        label="Edit"
        accessibilityLabel={`Edit ${kind.noun}`}
        icon={Pencil}
        onPress={() => openOverlay(kind.renderForm(recordId))}
        style={layout.grow}
      />
    </>
  );
  return (
    <FormSheet title={name} caption={caption} footer={footer}>
      <CheckDrawing highlights={highlights} height={DRAWING_HEIGHT} />
      {warning !== null && <Banner message={warning} />}
      {table.results.length > 0 && <ResultRows table={table} />}
      <Text variant="caption" color="mutedText">
        {`In ${UNIT_NAMES[unit].toLowerCase()}. ${isOnCutLine ? CUT_LINE_NOTE : 'Measured on the sew line.'}`}
      </Text>
    </FormSheet>
  );
}
