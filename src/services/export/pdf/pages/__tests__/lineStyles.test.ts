import { buildSize, buildTriangleStyle } from '@test/builders';
import { buildPageContext } from '@test/pdfBuilders';

import { getSizeDashesMm, getSizeStroke } from '../lineStyles';

const ALL_STEPS = Array.from({ length: 31 }, (_, index) => index - 15);
/** A common multiple of the lengths of all dash arrays. */
const SAMPLE_LENGTH = 24;

/** Equal for two dash arrays that draw the same line from different starting points. */
function normalizeDashes(dashesMm: readonly number[]): string {
  const rotations = dashesMm.map((_, offset) =>
    Array.from(
      { length: SAMPLE_LENGTH },
      (__, index) => dashesMm[(offset + index) % dashesMm.length],
    ).join(),
  );
  return rotations.sort()[0] ?? 'solid';
}

describe('size lines', () => {
  it('have a different dash pattern at each of the 31 steps', () => {
    expect(new Set(ALL_STEPS.map((step) => normalizeDashes(getSizeDashesMm(step)))).size).toBe(31);
  });

  it('are a solid cut line and a dashed sew line for a single size', () => {
    const context = buildPageContext(buildTriangleStyle({ sizes: [buildSize('L', 1)] }));
    expect(getSizeStroke('boundary', 1, context).dashesMm).toBeUndefined();
    expect(getSizeStroke('sewLine', 1, context).dashesMm).toEqual([3, 1.5]);
  });

  it('differ in color from an imported sew line of the same size', () => {
    const context = buildPageContext(buildTriangleStyle());
    expect(getSizeStroke('sewLine', 1, context).color).not.toBe(
      getSizeStroke('boundary', 1, context).color,
    );
  });

  it('leave the notches of a dashed size solid', () => {
    const context = buildPageContext(buildTriangleStyle());
    expect(getSizeStroke('notch', 1, context).dashesMm).toBeUndefined();
  });

  it('are solid and 4 pt wide for a projector', () => {
    const context = buildPageContext(buildTriangleStyle(), { paper: 'projector' });
    expect(getSizeStroke('boundary', 1, context)).toEqual({
      color: '#E11D48',
      widthMm: expect.closeTo(1.411),
    });
  });
});
