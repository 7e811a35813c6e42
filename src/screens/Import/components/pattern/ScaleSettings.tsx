import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import type { ReactElement } from 'react';

import type { Piece } from '@app-types/style';
import Button from '@components/shared/Button';
import type { Option } from '@components/shared/SegmentedControl';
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

/** A scale in mm per file unit, null for the file's own scale, or a request to measure a piece. */
type ScaleChoice = number | null | 'measure';

const UNIT_OPTIONS: readonly Option<ScaleChoice>[] = LENGTH_UNITS.map((unit) => ({
  value: MM_PER_UNIT[unit],
  label: UNIT_NAMES[unit],
}));

export default function ScaleSettings({ controller, pieces }: Props): ReactElement {
  const { draft, options, changeOptions } = controller;
  const openOverlay = useOpenOverlay();

  function changeScale(choice: ScaleChoice): void {
    if (choice !== 'measure') {
      changeOptions({ mmPerFileUnit: choice });
      return;
    }
    openOverlay(
      <KnownLengthSheet
        pieces={pieces}
        onSubmit={(factor) => changeScale(draft.mmPerFileUnit * factor)}
      />,
    );
  }

  return (
    <>
      <PickerRow
        label="Units in the file"
        options={listScaleOptions(controller)}
        value={options.mmPerFileUnit}
        onChange={changeScale}
      />
      {draft.fileUnit === 'unknown' && (
        <Button
          label="Enter a known length"
          icon={RulerDimensionLine}
          variant="tinted"
          isCompact
          onPress={() => changeScale('measure')}
        />
      )}
    </>
  );
}

function listScaleOptions({
  draft: { fileUnit },
  options,
}: PatternController): Option<ScaleChoice>[] {
  const { mmPerFileUnit } = options;
  const isMeasured =
    mmPerFileUnit !== null && !UNIT_OPTIONS.some(({ value }) => value === mmPerFileUnit);
  const measuredOptions = isMeasured ? [{ value: mmPerFileUnit, label: 'From your length' }] : [];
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
