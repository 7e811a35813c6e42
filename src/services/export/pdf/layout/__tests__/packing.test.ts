import * as fc from 'fast-check';

import { doBoundsOverlap, expandBounds } from '@services/geometry/bounds';

import { packRectangles } from '../packing';

const STRIP_WIDTH_MM = 600;
const TILE = { widthMm: 200, heightMm: 300 };
const lengths = fc.integer({ min: 1, max: STRIP_WIDTH_MM });
const extentLists = fc.array(fc.record({ widthMm: lengths, heightMm: lengths }), { maxLength: 20 });
const packings = fc
  .tuple(extentLists, fc.constantFrom(TILE, null))
  .map(([extents, tile]) => packRectangles(extents, STRIP_WIDTH_MM, tile));

describe('packRectangles', () => {
  it('never overlaps two rectangles', () => {
    const property = fc.property(packings, (rectangles) => {
      const overlaps = rectangles.flatMap((rectangle, index) =>
        rectangles
          .slice(0, index)
          .filter((other) => doBoundsOverlap(expandBounds(rectangle, -0.1), other)),
      );
      expect(overlaps).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });

  it('keeps every rectangle inside the strip', () => {
    const property = fc.property(packings, (rectangles) => {
      const outliers = rectangles.filter(
        ({ minXMm, minYMm, maxXMm }) => minXMm < 0 || minYMm < 0 || maxXMm > STRIP_WIDTH_MM,
      );
      expect(outliers).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });

  it('starts a new tile for a rectangle that would straddle two', () => {
    const extent = { widthMm: 150, heightMm: 250 };
    const [, second] = packRectangles([extent, extent], STRIP_WIDTH_MM, TILE);
    expect(second).toMatchObject({ minXMm: 200, minYMm: 0 });
  });

  it('fills the rest of an earlier tile with a later rectangle', () => {
    const large = { widthMm: 150, heightMm: 250 };
    const small = { widthMm: 100, heightMm: 40 };
    const [, , third] = packRectangles([large, large, small], STRIP_WIDTH_MM, TILE);
    expect(third).toMatchObject({ minXMm: 0, minYMm: 250 });
  });
});
