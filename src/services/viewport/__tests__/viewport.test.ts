import {
  computeVisibleBounds,
  createUniformInsets,
  fitViewport,
  toPatternPosition,
  toScreenPosition,
} from '../viewport';

const CANVAS_SIZE = { width: 400, height: 700 };
const VIEWPORT = { ...CANVAS_SIZE, center: { xMm: 100, yMm: 150 }, pixelsPerMm: 2 };

describe('fitViewport', () => {
  it('fits the bounds inside unequal insets', () => {
    const bounds = { minXMm: 0, minYMm: 0, maxXMm: 100, maxYMm: 300 };
    const viewport = fitViewport(bounds, CANVAS_SIZE, { top: 20, right: 0, bottom: 80, left: 40 });
    expect(toScreenPosition({ xMm: 0, yMm: 0 }, viewport)).toEqual({ x: 120, y: 20 });
    expect(toScreenPosition({ xMm: 100, yMm: 300 }, viewport)).toEqual({ x: 320, y: 620 });
  });

  it('has a finite scale for a single point', () => {
    const bounds = { minXMm: 5, minYMm: 5, maxXMm: 5, maxYMm: 5 };
    expect(fitViewport(bounds, CANVAS_SIZE, createUniformInsets(0)).pixelsPerMm).toBeLessThan(
      Infinity,
    );
  });
});

it('toPatternPosition has x to the right and y down', () => {
  expect(toPatternPosition({ x: 220, y: 390 }, VIEWPORT)).toEqual({ xMm: 110, yMm: 170 });
});

it('computeVisibleBounds covers the whole canvas', () => {
  expect(computeVisibleBounds(VIEWPORT)).toEqual({
    minXMm: 0,
    minYMm: -25,
    maxXMm: 200,
    maxYMm: 325,
  });
});
