import type { StyleTree } from '@app-types/style';
import { buildStyle } from '@test/builders';
import { addWaistSeam, addWidthMeasurement, buildSkirtStyle, setHips } from '@test/checkBuilders';

import { exportMeasurementSheetCsv } from '../measurementSheetCsv';

function exportLines(tree: StyleTree) {
  return String(exportMeasurementSheetCsv(tree).content).trimEnd().split('\r\n');
}

describe('exportMeasurementSheetCsv', () => {
  it('writes every section with one column per size', () => {
    const skirt = addWaistSeam(setHips(buildSkirtStyle(), [null, 560, 579.96]));
    const tree = addWidthMeasurement(skirt, { multiplier: 2, chartColumn: 'hipMm' });

    expect(exportLines(tree)).toEqual([
      'Section,Measurement,Tolerance (mm),S (mm),M (mm),L (mm)',
      'Finished measurements,Width,,580,600,620',
      'Body measurements,Hip,,,560,580',
      'Ease,Width,5,,40,40',
      'Seams,Waist: side A,,300,300,300',
      'Seams,Waist: side B,,290,300,310',
      'Seams,Waist: difference,2,-10,0,10',
      'Perimeters,Front,,1560,1560,1560',
      'Perimeters,Back,,1380,1400,1420',
    ]);
  });

  it('has no ease row for a measurement that is not linked', () => {
    const sections = exportLines(addWidthMeasurement(buildSkirtStyle())).map(
      (line) => line.split(',')[0],
    );

    expect(sections).toEqual(['Section', 'Finished measurements', 'Perimeters', 'Perimeters']);
  });

  it('labels a measurement of a piece that includes its allowance', () => {
    const tree = addWidthMeasurement(buildSkirtStyle());
    const pieces = tree.pieces.map((piece) => ({ ...piece, isAllowanceIncluded: true }));

    expect(exportLines({ ...tree, pieces })[1]).toContain(',Width (on the cut line),');
  });

  it('keeps a measurement name that looks like a formula as text', () => {
    const lines = exportLines(addWidthMeasurement(buildSkirtStyle(), { name: '=1+1,"x"' }));

    expect(lines[1]).toBe('Finished measurements,"\'=1+1,""x""",,290,300,310');
  });

  it('keeps a size name that looks like a formula as text', () => {
    const tree = buildSkirtStyle();

    const [header] = exportLines({ ...tree, sizes: [{ ...tree.sizes[1], name: '+1' }] });

    expect(header).toBe('Section,Measurement,Tolerance (mm),"\'+1 (mm)"');
  });

  it('names the file after the style and its revision', () => {
    const tree = buildSkirtStyle({ style: buildStyle({ revisionLabel: 'Rev 2' }) });

    expect(exportMeasurementSheetCsv(tree).name).toBe('Bodice Rev 2-measurements.csv');
  });
});
