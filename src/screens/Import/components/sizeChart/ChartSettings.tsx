import type { ReactElement } from 'react';

import type { SizeChartDraft, SizeChartOptions } from '@app-types/csvImport';
import SwitchRow from '@components/shared/fields/SwitchRow';
import { listMappedColumns } from '@services/import/sizeChart/sizeChartDraft';
import { LENGTH_UNITS, UNIT_NAMES } from '@services/units/units';

import PickerRow from '../PickerRow';

interface Props {
  draft: SizeChartDraft;
  options: SizeChartOptions;
  onChange(changes: Partial<SizeChartOptions>): void;
}

const UNIT_OPTIONS = LENGTH_UNITS.map((unit) => ({ value: unit, label: UNIT_NAMES[unit] }));

/** How the file's numbers are read. */
export default function ChartSettings({ draft, options, onChange }: Props): ReactElement {
  const { chartLabels, mapping } = draft;
  return (
    <>
      {chartLabels.length > 1 && (
        <PickerRow
          label="Size chart"
          options={chartLabels.map((label, index) => ({ value: index, label }))}
          value={options.chartIndex}
          onChange={(chartIndex) => onChange({ chartIndex })}
        />
      )}
      {listMappedColumns(mapping).length > 0 && draft.problem?.kind !== 'chart' && (
        <>
          <PickerRow
            label="Units in the file"
            options={UNIT_OPTIONS}
            value={draft.unit}
            onChange={(unit) => onChange({ unit })}
          />
          <SwitchRow
            label="Measured flat"
            caption="Doubles bust, waist and hip"
            value={options.isMeasuredFlat}
            onChange={(isMeasuredFlat) => onChange({ isMeasuredFlat })}
          />
        </>
      )}
    </>
  );
}
