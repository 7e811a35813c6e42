import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Position } from '@app-types/geometry';
import type { Viewport } from '@app-types/viewport';
import Button from '@components/shared/buttons/Button';
import { showSuccess } from '@components/shared/feedback/toasts';
import FieldFrame from '@components/shared/fields/FieldFrame';
import NumberField from '@components/shared/fields/NumberField';
import TextField from '@components/shared/fields/TextField';
import FormSheet from '@components/shared/overlays/FormSheet';
import { useApplyEdit } from '@hooks/useApplyEdit';
import { useForm } from '@hooks/useForm';
import { useLayer, useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { createSeamFields } from '@services/checks/checkFields';
import { SEAM_SIDE_LETTERS } from '@services/checks/checkLabels';
import { getInitialPiece } from '@services/checks/outlineRanges';
import { computeSeamLengths } from '@services/checks/seamLengths';
import {
  getSideEdgeIndexes,
  type SeamSide,
  setSideEdges,
  toggleSideEdge,
} from '@services/checks/seamSides';
import { saveSeamPair } from '@services/editing/checkEdits';
import { findNearestEdge } from '@services/grading/outline';
import { getTouchRadiusMm } from '@services/viewport/hitTesting';
import { layout } from '@theme/layout';

import EdgeListSheet from './EdgeListSheet';
import { buildSeamTable, listSeamHighlights } from './seamSummary';
import SideSelector from './SideSelector';
import PieceStrip from '../checks/PieceStrip';
import ResultStrip from '../checks/ResultStrip';
import SelectionCanvas, { SELECTION_CANVAS_HEIGHT_FRACTION } from '../checks/SelectionCanvas';
import SelectionError from '../checks/SelectionError';

interface Props {
  /** Omit it to add a seam. */
  seamPairId?: string;
}

export default function SeamFormSheet({ seamPairId }: Props): ReactElement {
  const tree = useStyleTree();
  const unit = useUnit();
  const applyEdit = useApplyEdit();
  const openOverlay = useOpenOverlay();
  const { closeLayer } = useLayer();
  const seamPair = tree.seamPairs.find(({ id }) => id === seamPairId);
  const form = useForm(createSeamFields(tree, seamPair, unit));
  const { value: sides, onChange: setSides, error: sidesError } = form.getFieldProps('sides');
  const [side, setSide] = useState<SeamSide>('sideA');
  const [piece, setPiece] = useState(() => getInitialPiece(tree, sides.sideA));
  const [isDartTapped, setIsDartTapped] = useState(false);

  function handleTap(position: Position, viewport: Viewport): void {
    const { edgeIndex, distanceMm } = findNearestEdge(piece, position);
    if (distanceMm > getTouchRadiusMm(viewport)) return;
    const toggledSides = toggleSideEdge(sides, side, piece, edgeIndex);
    setIsDartTapped(toggledSides === sides);
    setSides(toggledSides);
  }

  function selectSide(selectedSide: SeamSide): void {
    setSide(selectedSide);
    setIsDartTapped(false);
  }

  function openEdgeList(): void {
    openOverlay(
      <EdgeListSheet
        piece={piece}
        side={side}
        initialEdgeIndexes={getSideEdgeIndexes(piece, sides[side])}
        onChange={(edgeIndexes) => setSides(setSideEdges(sides, side, piece, edgeIndexes))}
      />,
    );
  }

  function submitForm(): void {
    const values = form.validateForm();
    if (!values) return;
    const { sides: validSides, ...fields } = values;
    const isSaved = applyEdit((currentTree, createId) =>
      saveSeamPair(currentTree, { id: seamPairId ?? createId(), ...fields, ...validSides }),
    );
    if (!isSaved) return;
    if (!seamPair) showSuccess(`Added ${values.name}`);
    closeLayer();
  }

  const highlights = listSeamHighlights(tree, sides);
  const { easeMm = 0, toleranceMm = Infinity } = form.validValues;
  const lengths = computeSeamLengths(tree, { ...sides, easeMm, toleranceMm });
  return (
    <FormSheet
      isTall
      title={seamPair ? 'Edit seam' : 'New seam'}
      caption={
        isDartTapped ? 'Darts are skipped' : `Tap the edges of side ${SEAM_SIDE_LETTERS[side]}`
      }
      isDirty={form.isDirty}
      drawing={<SelectionCanvas piece={piece} highlights={highlights} onTap={handleTap} />}
      drawingHeightFraction={SELECTION_CANVAS_HEIGHT_FRACTION}
      footer={<Button label="Save seam" onPress={submitForm} style={layout.grow} />}
    >
      <PieceStrip selectedPiece={piece} highlights={highlights} onSelect={setPiece} />
      <SideSelector sides={sides} value={side} onChange={selectSide} />
      {sidesError !== undefined && <SelectionError message={sidesError} />}
      <Button
        label="Choose edges from a list"
        icon={ListChecks}
        variant="secondary"
        isCompact
        onPress={openEdgeList}
      />
      <TextField
        label="Seam name"
        placeholder="Shoulder"
        isRequired
        {...form.getFieldProps('name')}
      />
      <View style={layout.topAlignedRow}>
        <NumberField
          label={`Ease (${unit})`}
          hint="Side B minus side A"
          unit={unit}
          isSigned
          style={layout.fill}
          {...form.getFieldProps('easeMm')}
        />
        <NumberField
          label={`Tolerance (${unit})`}
          hint="Above or below"
          unit={unit}
          style={layout.fill}
          {...form.getFieldProps('toleranceMm')}
        />
      </View>
      {form.validValues.sides && lengths.length > 0 && (
        <FieldFrame label={`Difference in each size (${unit})`}>
          <ResultStrip table={buildSeamTable(lengths, unit)} />
        </FieldFrame>
      )}
    </FormSheet>
  );
}
