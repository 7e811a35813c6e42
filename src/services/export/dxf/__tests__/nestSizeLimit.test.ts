import { buildTriangleStyle } from '@test/builders';
import { runTaskSync } from '@utils/task';

import { exportDxf } from '../exportDxf';

jest.mock('@services/validation/limits', () => ({
  ...jest.requireActual('@services/validation/limits'),
  MAX_IMPORT_BYTE_COUNT: 1000,
}));

it('refuses a graded nest over the file size limit, and names the smaller form', () => {
  const task = exportDxf(buildTriangleStyle(), { standard: 'astm', grading: 'nest' }, new Date(0));

  expect(() => runTaskSync(task)).toThrow('Choose Sample + RUL instead.');
});
