import { useMemo, useState } from 'react';

import type { CsvTable, SizeChartDraft, SizeChartOptions } from '@app-types/csvImport';
import type { Size } from '@app-types/style';
import { findBaseSize } from '@services/grading/steps';
import {
  createSizeChartDraft,
  DEFAULT_CHART_OPTIONS,
} from '@services/import/sizeChart/sizeChartDraft';

interface SizeChartController {
  readonly draft: SizeChartDraft;
  readonly options: SizeChartOptions;
  changeOptions(changes: Partial<SizeChartOptions>): void;
}

/** Until the user chooses another, the base size is the one that `styleSizes` have. */
export function useSizeChart(table: CsvTable, styleSizes: readonly Size[]): SizeChartController {
  const [chosenOptions, setChosenOptions] = useState(DEFAULT_CHART_OPTIONS);
  const baseSizeName = chosenOptions.baseSizeName ?? findBaseSize(styleSizes)?.name ?? null;
  const options = useMemo(
    () => ({ ...chosenOptions, baseSizeName }),
    [chosenOptions, baseSizeName],
  );
  const draft = useMemo(() => createSizeChartDraft(table, options), [table, options]);
  return {
    draft,
    options,
    changeOptions: (changes) => setChosenOptions((current) => ({ ...current, ...changes })),
  };
}
