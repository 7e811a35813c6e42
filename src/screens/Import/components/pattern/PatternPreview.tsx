import { type ReactElement, useMemo, useState } from 'react';

import type { AllowanceAnswer, PatternDraft } from '@app-types/patternImport';
import Button from '@components/shared/buttons/Button';
import Card from '@components/shared/content/Card';
import Banner from '@components/shared/feedback/Banner';
import TextField from '@components/shared/fields/TextField';
import { useAppContext } from '@hooks/useAppContext';
import { applyAllowanceAnswer, createImportedStyle } from '@services/import/importedStyle';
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
import ContentSummary from '../ContentSummary';
import PieceTile from '../PieceTile';
import PreviewLayout from '../PreviewLayout';
import type { PreviewProps } from '../previewProps';
import SelectionHeader from '../SelectionHeader';
import WarningCard from '../WarningCard';
import AllowanceCard from './AllowanceCard';
import ScaleSettings from './ScaleSettings';
import UndecodedNamesBanner from './UndecodedNamesBanner';

interface Props extends PreviewProps {
  /** As read at the file's own scale. */
  draft: PatternDraft;
}

/** A DXF, SVG or rules file as a new style. */
export default function PatternPreview({
  source: initialSource,
  draft: initialDraft,
  destinationControl,
  styleName,
}: Props): ReactElement {
  const { dependencies } = useAppContext();
  const importStyles = useImportStyles();
  const controller = usePatternDraft(initialSource, initialDraft);
  const { source, scaleOverride, draft } = controller;
  const [retypedNames, setRetypedNames] = useState<RetypedNames>(new Map());
  const [allowance, setAllowance] = useState<AllowanceAnswer>({
    isIncluded: null,
    seamAllowanceMm: null,
  });
  const { pieces, sizes } = useMemo(
    () => renameRecords(draft, retypedNames),
    [draft, retypedNames],
  );
  const selection = useSelection(pieces, draft.unselectedPieceIds);
  const selectedPieces = selection.selectedItems;

  function importPattern(): void {
    const records = {
      pieces: selectedPieces.map((piece) => applyAllowanceAnswer(piece, allowance)),
      sizes,
    };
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
        findOpenQuestion(draft, scaleOverride, allowance) ??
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
      {draft.isAllowanceUnknown && <AllowanceCard value={allowance} onChange={setAllowance} />}
      <WarningCard warnings={[...draft.warnings, ...source.warnings]} />
      <SelectionHeader noun="piece" selection={selection} />
    </PreviewLayout>
  );
}
