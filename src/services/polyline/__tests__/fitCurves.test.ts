import * as fc from 'fast-check';

import { flattenOutline } from '@services/grading/outline';
import { importSvgContent } from '@test/patternImports';
import { measureMaxDistanceMm } from '@test/referenceGeometry';

const SAMPLE_COUNT = 400;

function evaluateCubic([start, first, second, end]: readonly number[], parameter: number): number {
  const complement = 1 - parameter;
  return (
    complement ** 3 * start +
    3 * complement * parameter * (complement * first + parameter * second) +
    parameter ** 3 * end
  );
}

it('stays within 0.25 mm of any cubic edge, in both directions', () => {
  const coordinate = fc.integer({ min: 0, max: 400 });
  const property = fc.property(coordinate, coordinate, coordinate, coordinate, (x1, y1, x2, y2) => {
    const [xValues, yValues] = [
      [400, x1, x2, 0],
      [300, y1 + 100, y2 + 100, 300],
    ];
    const [piece] = importSvgContent(
      `<path d="M0 0H400V300C${x1} ${yValues[1]} ${x2} ${yValues[2]} 0 300Z"/>`,
    ).pieces;
    const curve = Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => ({
      xMm: evaluateCubic(xValues, index / SAMPLE_COUNT),
      yMm: evaluateCubic(yValues, index / SAMPLE_COUNT),
    }));
    const expectedOutline = [{ xMm: 0, yMm: 0 }, { xMm: 400, yMm: 0 }, ...curve];
    const { vertices } = flattenOutline(piece, 0);
    expect(measureMaxDistanceMm(expectedOutline, vertices)).toBeLessThan(0.25);
    expect(measureMaxDistanceMm(vertices, expectedOutline)).toBeLessThan(0.25);
  });
  fc.assert(property, { seed: 6, numRuns: 25 });
});
