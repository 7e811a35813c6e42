import type { Piece } from '@app-types/style';
import { gradePiece } from '@services/grading/gradePiece';
import { buildRule } from '@test/builders';
import { doSegmentsCross, hasSegmentPair, measureDepthMm } from '@test/referenceGeometry';
import {
  buildCurvedEdge,
  buildEdge,
  buildHemEdge,
  buildRectangle,
  buildShape,
  FOLD_EDGE,
  formatCutLine,
  parsePositions,
  toPosition,
} from '@test/shapeBuilders';

import { computeCutLine } from '../cutLine';

describe('the cut line of a 200 x 300 rectangle', () => {
  it('is 220 x 320 with an allowance of 10', () => {
    expect(formatCutLine(buildRectangle())).toBe('-10,-10 210,-10 210,310 -10,310');
  });

  it('is 210 x 320 with the left edge on the fold', () => {
    expect(formatCutLine(buildRectangle({ D: FOLD_EDGE }))).toBe('0,-10 210,-10 210,310 0,310');
  });

  it('is 220 x 350 with a hem of 40', () => {
    expect(formatCutLine(buildRectangle({ C: buildHemEdge(40) }))).toBe(
      '-10,-10 210,-10 210,340 -10,340',
    );
  });

  it('ignores an allowance that is set on a fold', () => {
    const piece = buildRectangle({ D: buildEdge({ finish: 'fold', allowanceMm: 20 }) });
    expect(formatCutLine(piece)).toBe('0,-10 210,-10 210,310 0,310');
  });

  it('keeps the same allowance in a larger size', () => {
    const piece = buildRectangle({ B: { rule: buildRule(5, 0) }, C: { rule: buildRule(5, 0) } });
    expect(formatCutLine(piece, 2)).toBe('-10,-10 220,-10 220,310 -10,310');
  });

  it.each<Partial<Piece>>([
    { isAllowanceIncluded: true },
    { seamAllowanceMm: 0 },
    { seamAllowanceMm: null },
  ])('is the outline itself with %j', (fields) => {
    const piece = buildRectangle({}, fields);
    expect(computeCutLine(piece, 0)).toBe(gradePiece(piece, 0).outline);
  });
});

describe('a hem', () => {
  // The sides have a slope of 3 in 4, so a 10 allowance is 12.5 wide and a 40 hem adds 30.
  it('mirrors the side seams of a tapered leg', () => {
    const piece = buildShape('0,0 400,0 250,200 150,200', { C: buildHemEdge(40) });
    expect(formatCutLine(piece)).toContain('262.5,200 292.5,240 107.5,240 137.5,200');
  });

  it('mirrors the side seams of a flared skirt', () => {
    const piece = buildShape('150,0 250,0 400,200 0,200', { C: buildHemEdge(40) });
    expect(formatCutLine(piece)).toBe('-12.5,200 145,-10 255,-10 412.5,200 382.5,240 17.5,240');
  });

  it('is mirrored the same when a point lies next to its corner', () => {
    const piece = buildShape('150,0 250,0 400,200 395,200 0,200', {
      C: buildHemEdge(40),
      D: buildHemEdge(40),
    });
    expect(formatCutLine(piece)).toBe('-12.5,200 145,-10 255,-10 412.5,200 382.5,240 17.5,240');
  });

  it('mirrors a bend of the side seam that lies within its depth', () => {
    const piece = buildShape(
      '0,0 256,0 200,280 200,300 0,300',
      { D: buildHemEdge(40) },
      { seamAllowanceMm: 0 },
    );
    expect(formatCutLine(piece)).toBe('0,0 256,0 200,280 200,320 204,340 0,340');
  });

  it('runs up to a fold that it meets at an acute angle', () => {
    const piece = buildShape('0,0 200,0 200,150 0,300', { C: buildHemEdge(40), D: FOLD_EDGE });
    expect(formatCutLine(piece)).toMatch(/^0,-10 .* 0,350$/);
  });

  it('keeps its depth along a curve', () => {
    const piece = buildRectangle({
      C: buildCurvedEdge([[100, 330]], { finish: 'hem', allowanceMm: 40 }),
    });
    expect(measureDepthMm(toPosition([100, 330]), computeCutLine(piece, 0).nodes)).toBeCloseTo(
      40,
      1,
    );
  });
});

describe('a corner', () => {
  it.each([5, 15, 30])('of %d degrees is cut square at twice the allowance', (degrees) => {
    const halfAngle = (degrees * Math.PI) / 360;
    const yMm = 400 * Math.tan(halfAngle);
    const halfWidthMm = (10 - 20 * Math.sin(halfAngle)) / Math.cos(halfAngle);
    const corners = parsePositions(formatCutLine(buildShape(`0,0 400,${-yMm} 400,${yMm}`)));
    expect(corners.filter(({ xMm }) => xMm < 0)).toEqual([
      { xMm: -20, yMm: expect.closeTo(-halfWidthMm) },
      { xMm: -20, yMm: expect.closeTo(halfWidthMm) },
    ]);
  });

  it('between unequal allowances is cut square at twice the larger one', () => {
    const piece = buildShape('0,0 400,-50 400,50', { A: buildEdge({ allowanceMm: 15 }) });
    expect(Math.min(...computeCutLine(piece, 0).nodes.map(({ xMm }) => xMm))).toBeCloseTo(-30);
  });

  it('that is concave stays sharp', () => {
    expect(formatCutLine(buildShape('0,0 100,0 100,100 200,100 200,200 0,200'))).toBe(
      '-10,-10 110,-10 110,90 210,90 210,210 -10,210',
    );
  });

  it('of a V neck ends on the fold', () => {
    // The neckline has a sine of 5/13 to the fold, so its offset meets the fold 26 higher.
    const piece = buildShape('0,120 50,0 200,0 200,300 0,300', { E: FOLD_EDGE });
    expect(formatCutLine(piece)).toBe('0,94 43.33,-10 210,-10 210,310 0,310');
  });
});

describe('allowances of 6.35, 15.875 and 0', () => {
  const edges = {
    A: buildEdge({ allowanceMm: 6.35 }),
    B: buildEdge({ allowanceMm: 15.875 }),
    C: buildEdge({ allowanceMm: 0 }),
  };

  it('meet in clean corners', () => {
    expect(formatCutLine(buildRectangle(edges))).toBe('-10,-6.35 215.88,-6.35 215.88,300 -10,300');
  });

  it('meet in steps on collinear edges', () => {
    expect(formatCutLine(buildShape('200,0 200,100 200,200 200,300 0,300 0,0', edges))).toBe(
      '-10,-10 206.35,-10 206.35,100 215.88,100 215.88,200 200,200 200,310 -10,310',
    );
  });

  it('keep the wider allowance up to a shallow corner', () => {
    expect(formatCutLine(buildShape('165,0 200,100 200,200 0,200 0,0', edges))).toContain(
      '215.88,100 215.88,200',
    );
  });
});

describe('a feature smaller than the allowance leaves no loop:', () => {
  it('a 3 mm step', () => {
    expect(formatCutLine(buildShape('0,0 100,0 100,3 200,3 200,300 0,300'))).toBe(
      '-10,-10 110,-10 110,-7 210,-7 210,310 -10,310',
    );
  });

  it.each([6, 20])('a slit %d mm wide', (widthMm) => {
    const xMm = 90 + widthMm;
    expect(
      formatCutLine(buildShape(`0,0 90,0 90,120 ${xMm},120 ${xMm},0 200,0 200,300 0,300`)),
    ).toBe('-10,-10 210,-10 210,310 -10,310');
  });

  it('a concave radius of 5 mm', () => {
    const piece = buildShape('0,0 60,0 95,40 105,40 140,0 200,0 200,100 0,100', {
      C: buildCurvedEdge([
        [96.5, 43.5],
        [100, 45],
        [103.5, 43.5],
      ]),
    });
    expect(hasSegmentPair(computeCutLine(piece, 0).nodes, doSegmentsCross)).toBe(false);
  });
});
