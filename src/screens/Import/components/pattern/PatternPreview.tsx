import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import type { ImportSource } from '@app-types/import';
import type { PatternDraft } from '@app-types/patternImport';
import Banner from '@components/shared/Banner';
import Button from '@components/shared/Button';
import Card from '@components/shared/Card';
import TextField from '@components/shared/TextField';
import { useAppContext } from '@hooks/useAppContext';
import { createImportedStyle, fillAllowances } from '@services/import/importedStyle';
import { findOpenQuestion, findPieceCountProblem } from '@services/import/patternProblems';
import {
  findRetypeProblem,
  renameRecords,
  type RetypedNames,
} from '@services/import/undecodedNames';
import { formatCount } from '@utils/text';

import { useImportStyles } from '../../hooks/useImportStyles';
import { usePatternDraft } from '../../hooks/usePatternDraft';
import { useSelection } from '../../hooks/useSelection';
import { useStyleName } from '../../hooks/useStyleName';
import ContentSummary from '../ContentSummary';
import PieceTile from '../PieceTile';
import PreviewLayout from '../PreviewLayout';
import SelectionHeader from '../SelectionHeader';
import WarningCard from '../WarningCard';
import AllowanceCard from './AllowanceCard';
import ScaleSettings from './ScaleSettings';
import UndecodedNamesBanner from './UndecodedNamesBanner';

interface Props {
  source: ImportSource;
  /** As read with the default options. */
  draft: PatternDraft;
  destinationControl: ReactNode;
}

/** A DXF, SVG or rules file as a new style. */
export default function PatternPreview({
  source: initialSource,
  draft: initialDraft,
  destinationControl,
}: Props): ReactElement {
  const { dependencies } = useAppContext();
  const importStyles = useImportStyles();
  const controller = usePatternDraft(initialSource, initialDraft);
  const { source, options, draft } = controller;
  const styleName = useStyleName(draft.styleName);
  const [retypedNames, setRetypedNames] = useState<RetypedNames>(new Map());
  const [allowanceMm, setAllowanceMm] = useState<number | null>(null);
  const { pieces, sizes } = useMemo(
    () => renameRecords(draft, retypedNames),
    [draft, retypedNames],
  );
  const selection = useSelection(pieces, draft.unselectedPieceIds);
  const selectedPieces = selection.selectedItems;

  function importPattern(): void {
    const records = { pieces: fillAllowances(selectedPieces, allowanceMm), sizes };
    importStyles([createImportedStyle(styleName.name, records, dependencies.getCurrentDate())]);
  }

  return (
    <PreviewLayout
      source={source}
      isDirty={styleName.isDirty || retypedNames.size > 0}
      isGrid
      items={pieces}
      renderItem={(piece) => <PieceTile piece={piece} sizes={draft.sizes} selection={selection} />}
      confirmLabel={`Import ${formatCount(selectedPieces.length, 'piece')}`}
      problem={
        styleName.problem ??
        findRetypeProblem({ pieces, sizes }, retypedNames) ??
        findOpenQuestion(draft, options) ??
        findPieceCountProblem(selectedPieces.length)
      }
      onConfirm={importPattern}
    >
      {destinationControl}
      <ContentSummary pieces={selectedPieces} sizes={sizes} />
      <Card>
        <TextField {...styleName.fieldProps} />
        <ScaleSettings controller={controller} pieces={pieces} />
      </Card>
      {draft.isRuleTableMissing && (
        <Banner
          message="The other sizes are in a separate RUL file."
          action={
            <Button label="Add the RUL file" variant="link" onPress={controller.addRuleTable} />
          }
        />
      )}
      <UndecodedNamesBanner draft={draft} names={retypedNames} onChange={setRetypedNames} />
      {draft.isAllowanceUnknown && (
        <AllowanceCard
          controller={controller}
          allowanceMm={allowanceMm}
          onAllowanceChange={setAllowanceMm}
        />
      )}
      <WarningCard warnings={[...draft.warnings, ...source.warnings]} />
      <SelectionHeader noun="piece" selection={selection} />
    </PreviewLayout>
  );
}
