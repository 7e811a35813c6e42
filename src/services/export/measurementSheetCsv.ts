import type { OutputFile } from '@app-types/files';
import type { StyleTree } from '@app-types/style';
import { buildMeasurementSheet } from '@services/checks/measurementSheet';
import { roundToDecimals } from '@utils/numbers';

import { createCsvFile } from './csvFile';
import { formatFileStem } from './fileNames';

const LENGTH_DECIMAL_COUNT = 1;

export function exportMeasurementSheetCsv(tree: StyleTree): OutputFile {
  const { sizes, sections } = buildMeasurementSheet(tree);
  // The unit suffix also stops a spreadsheet from reading the size name "00" as a number.
  const sizeHeadings = sizes.map((size) => `${size.name} (mm)`);
  const rows = sections.flatMap((section) =>
    section.rows.map(({ label, toleranceMm, valuesMm }) => [
      section.title,
      label,
      toleranceMm,
      ...valuesMm.map((valueMm) =>
        valueMm === null ? null : roundToDecimals(valueMm, LENGTH_DECIMAL_COUNT),
      ),
    ]),
  );
  return createCsvFile(`${formatFileStem(tree.style)}-measurements.csv`, [
    ['Section', 'Measurement', 'Tolerance (mm)', ...sizeHeadings],
    ...rows,
  ]);
}
