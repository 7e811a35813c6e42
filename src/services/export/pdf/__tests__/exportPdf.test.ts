import { UserError } from '@services/validation/userError';
import { buildTriangleStyle } from '@test/builders';
import { buildPanel } from '@test/pdfBuilders';
import type { Task } from '@utils/task';

import { loadFontFile } from '../../../../../dev/scripts/fontFiles';
import { exportPdf, getDefaultPdfOptions } from '../exportPdf';

const tree = buildTriangleStyle();
const defaultOptions = getDefaultPdfOptions(tree);

describe('exportPdf', () => {
  it.each([
    [{}, 'Bodice-A4.pdf'],
    [{ paper: 'projector' }, 'Bodice-Projector.pdf'],
    [{ paper: 'letter', scale: 0.5 }, 'Bodice-Letter-half-scale.pdf'],
  ] as const)('names the file for %o', async (overrides, name) => {
    const file = await exportPdf(tree, { ...defaultOptions, ...overrides }, loadFontFile);
    expect([file.name, file.mimeType]).toEqual([name, 'application/pdf']);
  });

  it('rejects more than 500 pages with a message for the user', async () => {
    const largeTree = buildTriangleStyle({ pieces: [buildPanel(6000, 6000)] });
    const result = exportPdf(largeTree, getDefaultPdfOptions(largeTree), loadFontFile);
    await expect(result).rejects.toThrow(UserError);
  });

  it('reports progress that never decreases', async () => {
    const percentages: number[] = [];
    function recordProgress<Result>(task: Task<Result>): Result {
      let iteration = task.next();
      while (!iteration.done) {
        percentages.push(Math.round(iteration.value * 100));
        iteration = task.next();
      }
      return iteration.value;
    }
    await exportPdf(
      tree,
      { ...defaultOptions, hasMeasurementSheet: true },
      loadFontFile,
      recordProgress,
    );
    expect(percentages).toEqual([...percentages].sort((first, second) => first - second));
    expect(percentages).toContain(100);
  });
});
