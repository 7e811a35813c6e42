import * as fc from 'fast-check';

import { findOutlineProblem } from '@services/audit/outlineCheck';
import { formatCompoundPathData } from '@services/geometry/pathData';
import { computePerimeterMm } from '@services/grading/perimeter';
import { buildPiece, buildRule } from '@test/builders';
import { buildCurvedEdge, buildNotch } from '@test/shapeBuilders';

import { drawFoldMarks } from '../annotations';
import { computePieceBounds, drawPiece } from '../pieceDrawing';

/** A coarse grid makes repeated points, flat outlines and reversals common. */
const coordinates = fc.constantFrom(0, 50, 100);
const pointTuples = fc
  .record({
    xMm: coordinates,
    yMm: coordinates,
    kind: fc.constantFrom('corner', 'smooth', 'dartTip'),
    finish: fc.constantFrom('seam', 'hem', 'fold'),
    allowanceMm: fc.constantFrom(null, 0, 100),
    curvePoints: fc.array(fc.tuple(coordinates, coordinates), { maxLength: 1 }),
    dxPerStepMm: fc.constantFrom(0, 50, -50),
  })
  .map(({ xMm, yMm, kind, curvePoints, dxPerStepMm, ...edge }) => [
    xMm,
    yMm,
    {
      kind,
      rule: buildRule(dxPerStepMm),
      ...buildCurvedEdge(curvePoints, edge),
      ...buildNotch('double'),
    },
  ]);

// Every confirmed change is stored, so the screens must draw a piece in any state.
it('draws any unfinished or degenerate piece with finite numbers', () => {
  const property = fc.property(
    fc.array(pointTuples, { maxLength: 6 }),
    fc.constantFrom(0, 1),
    (tuples, step) => {
      const piece = buildPiece(tuples);
      const { boundary, notches } = drawPiece(piece, step, 'cut');

      const output = [
        formatCompoundPathData([boundary, ...notches, ...drawFoldMarks(piece, step)]),
        Object.values(computePieceBounds(piece, [step], 'cut')),
        computePerimeterMm(piece, step),
        findOutlineProblem(piece, step)?.message,
      ];

      expect(output.join()).not.toMatch(/NaN|Infinity|undefined/);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
