import type { Size } from '@app-types/style';
import { parseCsvTable } from '@services/import/csv/csvTable';
import {
  createSizeChartDraft,
  DEFAULT_CHART_OPTIONS,
} from '@services/import/sizeChart/sizeChartDraft';
import { loadExampleStyle } from '@services/styleFile/example';
import { buildSize, buildTriangleStyle } from '@test/builders';
import { runTaskSync } from '@utils/task';

import { exportSizeChartCsv } from '../sizeChartCsv';

function omitIds(sizes: readonly Size[]) {
  return sizes.map(({ id, ...fields }) => fields);
}

test('writes the size chart and the perimeter matrix', () => {
  const sizes = [buildSize('S', -1), buildSize('M', 0, { bustMm: 920 }), buildSize('L', 1)];
  expect(runTaskSync(exportSizeChartCsv(buildTriangleStyle({ sizes })))).toMatchObject({
    name: 'Bodice-sizes.csv',
    content: [
      'size,S,M,L',
      'step,-1,0,1',
      'bust_mm,,920,',
      'waist_mm,,,',
      'hip_mm,,,',
      'back_length_mm,,,',
      'Front perimeter_mm,855.6,860.6,865.6',
      'Front perimeter_from_base_mm,-5,0,5',
      '',
    ].join('\r\n'),
  });
});

test.each([
  ['the example', loadExampleStyle()],
  ['sizes without measurements', buildTriangleStyle()],
  ['one size', buildTriangleStyle({ sizes: [buildSize('One size', 0, { hipMm: 1234.5678 })] })],
  ['doll sizes', buildTriangleStyle({ sizes: [buildSize('18"', 0, { bustMm: 285.125 })] })],
  [
    'unusual size names',
    buildTriangleStyle({
      sizes: [
        '00',
        '0',
        '=1+1',
        '-2',
        'S, "tall"',
        'Größe 2',
        'Average',
        'Size A',
        'Grade 1',
        'cm',
      ].map((name, step) => buildSize(name, step)),
    }),
  ],
])('the export of %s imports back', (_, tree) => {
  const { name, content } = runTaskSync(exportSizeChartCsv(tree));
  const table = runTaskSync(parseCsvTable({ name, text: String(content) }));
  expect(omitIds(createSizeChartDraft(table, DEFAULT_CHART_OPTIONS).sizes)).toEqual(
    omitIds(tree.sizes),
  );
});
