import * as fc from 'fast-check';

import type { Position } from '@app-types/geometry';
import { doSegmentsCross, doSegmentsTouch, hasSegmentPair } from '@test/referenceGeometry';
import { parsePositions, toPosition } from '@test/shapeBuilders';

import { findRepeatedVertexIndex } from '../polygons';
import { findSelfContact } from '../selfContact';

/** Grid positions make segments touch and overlap; the offsets fall on both sides of the tolerance. */
const coordinate = fc
  .tuple(fc.nat(6), fc.constantFrom(0, 0, 0, 0.007, 0.013))
  .map(([cell, offsetMm]) => 10 * cell + offsetMm);
const gridPolygons = fc.array(fc.tuple(coordinate, coordinate).map(toPosition), {
  minLength: 4,
  maxLength: 7,
});

/** A circle, which has long monotone chains, with one vertex moved anywhere. */
const dentedCircles = fc
  .tuple(fc.nat(59), fc.integer({ min: -130, max: 130 }), fc.integer({ min: -130, max: 130 }))
  .map(([movedIndex, xMm, yMm]) =>
    Array.from({ length: 60 }, (_, index) => {
      const angle = (index * Math.PI) / 30;
      return index === movedIndex
        ? { xMm, yMm }
        : { xMm: 100 * Math.cos(angle), yMm: 100 * Math.sin(angle) };
    }),
  );

describe('findSelfContact', () => {
  it.each<[string, fc.Arbitrary<Position[]>]>([
    ['grid polygons', gridPolygons],
    ['dented circles', dentedCircles],
  ])('agrees with a test of all pairs on %s', (_, polygons) => {
    const property = fc.property(polygons, (polygon) => {
      fc.pre(findRepeatedVertexIndex(polygon) === -1);
      const hasContact =
        hasSegmentPair(polygon, doSegmentsTouch) || hasSegmentPair(polygon, doSegmentsCross);
      expect(findSelfContact(polygon) !== null).toBe(hasContact);
    });
    fc.assert(property, { seed: 1, numRuns: 1500 });
  });

  it('gives the indexes of the two segments', () => {
    expect(findSelfContact(parsePositions('0,0 100,100 100,0 0,100'))).toEqual({
      kind: 'crosses',
      segmentIndexes: [0, 2],
    });
  });

  it.each([
    [0.009, 'touches'],
    [0.011, undefined],
  ])('reports a gap of %d mm as %s', (gapMm, expectedKind) => {
    expect(findSelfContact(parsePositions(`0,0 100,0 100,100 50,${gapMm} 0,100`))?.kind).toBe(
      expectedKind,
    );
  });
});
