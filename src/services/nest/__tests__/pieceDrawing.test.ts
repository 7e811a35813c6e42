import * as fc from 'fast-check';

import { formatCompoundPathData, formatPathData } from '@services/geometry/pathData';
import { styleTrees } from '@test/arbitraries/styleTrees';
import {
  buildMarking,
  buildRectangle,
  FOLD_EDGE,
  reverseOutline,
  toPosition,
} from '@test/shapeBuilders';

import { drawFoldMarks, drawGrainline } from '../annotations';
import { drawPiece } from '../pieceDrawing';

describe('drawPiece', () => {
  it('draws a drill hole as a circle with a cross', () => {
    const piece = buildRectangle({}, { markings: [buildMarking('drillHole', [[50, 60]])] });
    expect(formatCompoundPathData(drawPiece(piece, 0, 'sew').markings[0].paths)).toMatch(
      /^M52 60 C.* Z M46.5 60 L53.5 60 M50 56.5 L50 63.5$/,
    );
  });

  it('gives finite coordinates for any piece, closed or not', () => {
    const property = fc.property(
      styleTrees,
      fc.integer({ min: -1, max: 1 }),
      ({ pieces }, step) => {
        for (const piece of pieces) {
          const { boundary, notches, markings } = drawPiece(piece, step, 'cut');
          const paths = [
            boundary,
            ...notches,
            ...markings.flatMap((marking) => marking.paths),
            ...drawFoldMarks(piece, step),
            ...drawGrainline(piece),
          ];
          expect(formatCompoundPathData(paths)).toMatch(/^[MLCZ\d. -]*$/);
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

it('drawGrainline draws a line with an arrowhead at each end', () => {
  const grainline = { start: toPosition([100, 50]), end: toPosition([100, 250]) };
  expect(
    drawGrainline(buildRectangle({}, { grainline })).map((path) => formatPathData(path)),
  ).toEqual(['M100 50 L100 250', 'M95.5 59 L100 50 L104.5 59', 'M104.5 241 L100 250 L95.5 241']);
});

it.each([
  ['clockwise', buildRectangle({ D: FOLD_EDGE })],
  ['counterclockwise', reverseOutline(buildRectangle({ D: FOLD_EDGE }))],
])('drawFoldMarks puts the bracket inside a %s piece', (_, piece) => {
  expect(drawFoldMarks(piece, 0)[0].nodes.map(({ xMm }) => xMm)).toEqual([2, 14, 14, 2]);
});
