import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import type { ReactElement } from 'react';

import type { ScaleOverride } from '@app-types/patternImport';
import type { Piece } from '@app-types/style';
import Button from '@components/shared/buttons/Button';
import type { Option } from '@components/shared/fields/options';
import { useOpenOverlay } from '@hooks/useOverlay';
import { LENGTH_UNITS, MM_PER_UNIT, UNIT_NAMES } from '@services/units/units';

import type { PatternController } from '../../hooks/usePatternDraft';
import PickerRow from '../PickerRow';
import KnownLengthSheet from './KnownLengthSheet';

interface Props {
  controller: PatternController;
  /** The pieces that the user can measure, under their retyped names. */
  pieces: readonly Piece[];
}

/** 'measure' asks for one known length. */
type ScaleChoice = ScaleOverride | 'measure';

const UNIT_OPTIONS: readonly Option<ScaleChoice>[] = LENGTH_UNITS.map((unit) => ({
  value: MM_PER_UNIT[unit],
  label: UNIT_NAMES[unit],
}));

export default function ScaleSettings({ controller, pieces }: Props): ReactElement {
  const { draft, scaleOverride, changeScale } = controller;
  const openOverlay = useOpenOverlay();

  function handleChoice(choice: ScaleChoice): void {
    if (choice !== 'measure') {
      changeScale(choice);
      return;
    }
    openOverlay(
      <KnownLengthSheet
        pieces={pieces}
        onSubmit={(factor) => handleChoice(draft.mmPerFileUnit * factor)}
      />,
    );
  }

  return (
    <>
      <PickerRow
        label="Units in the file"
        options={listScaleOptions(controller)}
        value={scaleOverride}
        onChange={handleChoice}
      />
      {draft.fileUnit === 'unknown' && (
        <Button
          label="Enter a known length"
          icon={RulerDimensionLine}
          variant="tinted"
          isCompact
          onPress={() => handleChoice('measure')}
        />
      )}
    </>
  );
}

function listScaleOptions({
  draft: { fileUnit },
  scaleOverride,
}: PatternController): Option<ScaleChoice>[] {
  const isMeasured =
    scaleOverride !== null && !UNIT_OPTIONS.some(({ value }) => value === scaleOverride);
  const measuredOptions = isMeasured ? [{ value: scaleOverride, label: 'From your length' }] : [];
  if (fileUnit === 'unknown') return [...measuredOptions, ...UNIT_OPTIONS];

  const fileOption = {
    value: null,
    label: fileUnit === 'other' ? 'As in the file' : UNIT_NAMES[fileUnit],
  };
  return [
    fileOption,
    ...UNIT_OPTIONS.filter(({ label }) => label !== fileOption.label),
    ...measuredOptions,
    { value: 'measure', label: 'Enter a known length…' },
  ];
}
