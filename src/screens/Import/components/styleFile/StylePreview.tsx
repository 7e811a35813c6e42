import type { ReactElement } from 'react';

import type { StyleTree } from '@app-types/style';
import Card from '@components/shared/content/Card';
import TextField from '@components/shared/fields/TextField';
import { updateStyle } from '@services/editing/treeUpdates';
import { keepPieces, listRemovedCheckNames } from '@services/import/importedStyle';
import { findPieceCountProblem } from '@services/import/patternProblems';
import { describeItems, formatCount } from '@utils/text';

import { useDuplicateNotice } from '../../hooks/useDuplicateNotice';
import { useImportStyles } from '../../hooks/useImportStyles';
import { useSelection } from '../../hooks/useSelection';
import ContentSummary from '../ContentSummary';
import PieceTile from '../PieceTile';
import PreviewLayout from '../PreviewLayout';
import type { PreviewProps } from '../previewProps';
import SelectionHeader from '../SelectionHeader';
import WarningCard from '../WarningCard';

interface Props extends PreviewProps {
  tree: StyleTree;
}

/** A style file with one style. */
export default function StylePreview({
  source,
  tree,
  destinationControl,
  styleName,
}: Props): ReactElement {
  const importStyles = useImportStyles();
  const selection = useSelection(tree.pieces);
  const importedTree = updateStyle(keepPieces(tree, selection.selectedItems), {
    name: styleName.name,
  });
  const duplicateNotice = useDuplicateNotice([importedTree]);

  const pieceCount = importedTree.pieces.length;
  const hasPieces = tree.pieces.length > 0;
  const removalWarnings = describeItems(
    'Seams and measurements left out with their pieces',
    listRemovedCheckNames(tree, importedTree),
  );
  return (
    <PreviewLayout
      source={source}
      isDirty={styleName.isDirty}
      isGrid
      items={tree.pieces}
      renderItem={(piece) => <PieceTile piece={piece} sizes={tree.sizes} selection={selection} />}
      footer={<WarningCard warnings={removalWarnings} />}
      confirmLabel={`Import ${hasPieces ? formatCount(pieceCount, 'piece') : 'style'}`}
      problem={styleName.problem ?? (hasPieces ? findPieceCountProblem(pieceCount) : null)}
      onConfirm={() => importStyles([importedTree])}
    >
      {destinationControl}
      <ContentSummary pieces={importedTree.pieces} sizes={tree.sizes} />
      <Card>
        <TextField {...styleName.fieldProps} hint={duplicateNotice ?? styleName.fieldProps.hint} />
      </Card>
      <WarningCard warnings={source.warnings} />
      <SelectionHeader noun="piece" selection={selection} />
    </PreviewLayout>
  );
}
