import * as fc from 'fast-check';

import { buildRange, buildSkirtStyle } from '@test/checkBuilders';
import { sumBy } from '@utils/arrays';

import { computeSideLengthMm } from '../seamLengths';
import { type SeamSides, toggleSideEdge } from '../seamSides';

const tree = buildSkirtStyle();
const [front, back] = tree.pieces;
const NO_SIDES: SeamSides = { sideA: [], sideB: [] };

function toggleEdges(edgeIndexes: readonly number[], piece = back, initialSides = NO_SIDES) {
  return edgeIndexes.reduce(
    (sides, index) => toggleSideEdge(sides, 'sideA', piece, index),
    initialSides,
  );
}

describe('toggleSideEdge', () => {
  it('joins adjacent edges into one range', () => {
    expect(toggleEdges([1, 0]).sideA).toEqual([buildRange(back, 'A', 'C')]);
  });

  it('joins the last edge with the first', () => {
    expect(toggleEdges([0, 3]).sideA).toEqual([buildRange(back, 'D', 'B')]);
  });

  it('splits a range when an inner edge is removed', () => {
    expect(toggleEdges([0, 1, 2, 1]).sideA).toEqual([
      buildRange(back, 'A', 'B'),
      buildRange(back, 'C', 'D'),
    ]);
  });

  it('measures the perimeter when every edge is chosen', () => {
    expect(computeSideLengthMm(tree, toggleEdges([0, 1, 2, 3]).sideA, 0)).toBe(1400);
  });

  it('keeps the ranges of other pieces', () => {
    const { sideA } = toggleEdges([0], front, toggleEdges([0]));

    expect(sideA).toEqual([buildRange(back, 'A', 'B'), buildRange(front, 'A', 'B')]);
  });

  it('moves an edge from the other side', () => {
    const ranges = [buildRange(back, 'A', 'B')];

    expect(toggleEdges([0], back, { sideA: [], sideB: ranges })).toEqual({
      sideA: ranges,
      sideB: [],
    });
  });

  it('does not add a dart leg', () => {
    expect(toggleEdges([1, 2], front)).toEqual(NO_SIDES);
  });

  it('removes an edge that became a dart leg after it was chosen', () => {
    const sides = { sideA: [buildRange(front, 'B', 'C')], sideB: [] };

    expect(toggleEdges([1], front, sides)).toEqual(NO_SIDES);
  });

  it('measures exactly the edges that were toggled an odd number of times', () => {
    const seamLengthsMm = [100, 0, 0, 200, 400, 360, 400];
    fc.assert(
      fc.property(fc.array(fc.nat(6), { maxLength: 30 }), (edgeIndexes) => {
        const expectedMm = sumBy(
          seamLengthsMm,
          (lengthMm, edgeIndex) =>
            lengthMm * (edgeIndexes.filter((index) => index === edgeIndex).length % 2),
        );

        expect(computeSideLengthMm(tree, toggleEdges(edgeIndexes, front).sideA, 0)).toBe(
          expectedMm,
        );
      }),
      { seed: 7 },
    );
  });
});
