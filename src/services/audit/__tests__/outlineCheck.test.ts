import { computePerimeterMm } from '@services/grading/perimeter';
import { buildRule } from '@test/builders';
import {
  buildCurvedEdge,
  buildRectangle,
  buildShape,
  buildEdge,
  FOLD_EDGE,
  reverseOutline,
} from '@test/shapeBuilders';

import { findOutlineProblem } from '../outlineCheck';

describe('findOutlineProblem', () => {
  it('accepts a point in the middle of a straight edge', () => {
    const piece = buildShape('0,0 50,0 100,0 100,100');
    expect(findOutlineProblem(piece, 0)).toBeNull();
    expect(computePerimeterMm(piece, 0)).toBeCloseTo(341.4, 1);
  });

  it('accepts a counterclockwise outline', () => {
    expect(findOutlineProblem(reverseOutline(buildRectangle()), 0)).toBeNull();
  });

  it.each([
    ['0,0 100,0', 'An outline needs at least 3 points.'],
    ['0,0 0.1,0.3 0.3,0.9', 'The points are all on one line.'],
    ['5,5 5,5 5,5', 'The points are all on one line.'],
    ['0,0 100,100 100,0 0,100', 'Edges A–B and C–D cross.'],
    ['0,0 100,0 100,100 50,0 0,100', /^Edges A–B and (C–D|D–E) touch\.$/],
    ['0,0 100,0 50,0 50,50', 'Edge B–C doubles back over A–B.'],
    [
      '0,0 200,0 200,300 0,0',
      'The last point, D, repeats the first, A. The outline closes by itself.',
    ],
    ['0,0 200,0 200,0.005 200,300', 'B and C are in the same place.'],
  ])('describes %s as: %s', (coordinates, expectedMessage) => {
    expect(findOutlineProblem(buildShape(coordinates), 0)?.message).toMatch(expectedMessage);
  });

  it('finds a curve that crosses an edge although its chord does not', () => {
    expect(
      findOutlineProblem(buildRectangle({ B: buildCurvedEdge([[-20, 150]]) }), 0),
    ).toMatchObject({ kind: 'crosses', edgeIndexes: [1, 3] });
  });

  it('names the edge whose curve point repeats its neighbor', () => {
    expect(
      findOutlineProblem(buildRectangle({ B: buildCurvedEdge([[200, 300]]) }), 0)?.message,
    ).toBe('A curve point on edge B–C is on top of its neighbor.');
  });

  it.each([
    [-2, undefined],
    [-3, 'touches'],
    [-4, 'crosses'],
  ])('reports a point that moves toward an edge at step %d as %s', (step, expectedKind) => {
    const piece = buildShape('0,0 100,0 100,100 50,30 0,100', { D: { rule: buildRule(0, 10) } });
    expect(findOutlineProblem(piece, step)?.kind).toBe(expectedKind);
  });

  it.each([
    [-1, undefined],
    [-2, 'collinear'],
    [-4, 'inverted'],
  ])('reports a triangle that flattens at step %d as %s', (step, expectedKind) => {
    const piece = buildShape('0,0 100,0 50,20', { C: { rule: buildRule(0, 10) } });
    expect(findOutlineProblem(piece, step)?.kind).toBe(expectedKind);
  });

  it.each([
    [0, undefined],
    [1, 'The fold from D to A is not straight.'],
  ])('checks at step %d a fold that bends when it is graded', (step, expectedMessage) => {
    const piece = buildShape('0,0 200,0 200,300 0,300 0,150', {
      D: FOLD_EDGE,
      E: { ...FOLD_EDGE, rule: buildRule(1, 0) },
    });
    expect(findOutlineProblem(piece, step)?.message).toBe(expectedMessage);
  });

  it.each([
    [null, 'Edge E–A continues the fold. Make it a fold too, or give it no allowance.'],
    [0, undefined],
  ])('checks a seam in line with a fold, with the allowance %s', (allowanceMm, expectedMessage) => {
    const piece = buildShape('0,0 200,0 200,300 0,300 0,150', {
      D: FOLD_EDGE,
      E: buildEdge({ allowanceMm }),
    });

    expect(findOutlineProblem(piece, 0)?.message).toBe(expectedMessage);
  });

  it('rejects a curved fold', () => {
    expect(
      findOutlineProblem(buildRectangle({ D: buildCurvedEdge([[5, 150]], { finish: 'fold' }) }), 0)
        ?.kind,
    ).toBe('bentFold');
  });
});
