import { buildRule } from '@test/builders';
import { buildShape } from '@test/shapeBuilders';

import { computeMovementBetween, findGradedNeighbors } from '../neighborMovement';

const NO_RULE = { rule: null };

describe('findGradedNeighbors', () => {
  it('skips points without a rule and wraps around the outline', () => {
    const piece = buildShape('0,0 100,0 200,0 200,300 0,300', { B: NO_RULE, E: NO_RULE });

    expect(findGradedNeighbors(piece, piece.points[0])).toMatchObject({
      start: { name: 'D' },
      end: { name: 'C' },
    });
  });

  it('is null when only one other point has a rule', () => {
    const piece = buildShape('0,0 100,0 100,100', { B: NO_RULE });

    expect(findGradedNeighbors(piece, piece.points[0])).toBeNull();
  });
});

describe('computeMovementBetween', () => {
  it("takes a proportional share of the neighbors' increments and size breaks", () => {
    const rule = buildRule(8, 4, { breaks: [{ fromStep: 3, dxPerStepMm: 12, dyPerStepMm: 4 }] });
    const [start, point, end] = buildShape('0,0 50,0 200,0', { C: { rule } }).points;

    expect(computeMovementBetween(point, { start, end })).toEqual({
      dxPerStepMm: 2,
      dyPerStepMm: 1,
      breaks: [{ fromStep: 3, dxPerStepMm: 3, dyPerStepMm: 1 }],
    });
  });
});
