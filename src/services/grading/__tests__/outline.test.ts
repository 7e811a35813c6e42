import {
  buildCurvedEdge,
  buildRectangle,
  buildShape,
  DART_TIP,
  FOLD_EDGE,
  parsePositions,
  reverseOutline,
  SMOOTH,
  toPosition,
} from '@test/shapeBuilders';

import { findDarts, findPieceDarts } from '../findDarts';
import { findFolds } from '../folds';
import { computePointTangents, findNearestEdge, sliceOutline } from '../outline';

it('sliceOutline wraps around the end of the point list', () => {
  expect(sliceOutline(buildRectangle(), 0, 3, 1).nodes).toEqual(parsePositions('0,300 0,0 200,0'));
});

it('findNearestEdge measures to the curve of an edge', () => {
  const piece = buildRectangle({ B: buildCurvedEdge([[260, 150]]) });
  expect(findNearestEdge(piece, toPosition([265, 150]))).toEqual({ edgeIndex: 1, distanceMm: 5 });
});

describe('computePointTangents', () => {
  const piece = buildShape('0,0 100,0 100,100 200,100 200,200 0,200');

  it.each([
    ['clockwise', piece, [90, 90, -90, 90, 90, 90]],
    ['counterclockwise', reverseOutline(piece), [90, 90, 90, -90, 90, 90]],
  ])('gives a negative turn at the concave corner of a %s outline', (_, shape, expectedDegrees) => {
    expect(
      shape.points.map((_point, index) => computePointTangents(shape, 0, index).turnDegrees),
    ).toEqual(expectedDegrees);
  });
});

describe('findFolds', () => {
  it('joins consecutive fold edges across the end of the point list', () => {
    const piece = buildShape('0,150 0,0 200,0 200,300 0,300', { A: FOLD_EDGE, E: FOLD_EDGE });
    expect(findFolds(piece)).toEqual([{ fromIndex: 4, toIndex: 1 }]);
  });

  it('lists separate folds', () => {
    expect(findFolds(buildRectangle({ B: FOLD_EDGE, D: FOLD_EDGE }))).toEqual([
      { fromIndex: 1, toIndex: 2 },
      { fromIndex: 3, toIndex: 0 },
    ]);
  });
});

describe('findPieceDarts', () => {
  it('follows each leg through its points to the seam', () => {
    const piece = buildShape('100,120 105,60 110,0 200,0 200,300 0,300 0,0 90,0 92,60', {
      A: DART_TIP,
    });
    expect(findPieceDarts(piece)).toEqual([{ startIndex: 7, tipIndex: 0, endIndex: 2 }]);
  });

  it('finds two darts that share the end of a leg', () => {
    const piece = buildShape('80,0 90,120 100,0 110,120 120,0 200,300 0,300', {
      B: DART_TIP,
      D: DART_TIP,
    });
    expect(findPieceDarts(piece)).toEqual([
      { startIndex: 0, tipIndex: 1, endIndex: 2 },
      { startIndex: 2, tipIndex: 3, endIndex: 4 },
    ]);
  });

  it('omits a dart that is centered on a fold', () => {
    expect(
      findPieceDarts(buildShape('0,120 10,0 200,0 200,300 0,300', { A: DART_TIP, E: FOLD_EDGE })),
    ).toEqual([]);
  });
});

it('findDarts rejects a dart on a fold whose leg crosses the line of the fold', () => {
  const piece = buildShape('0,120 10,100 -5,60 30,0 200,0 200,300 0,300', {
    A: DART_TIP,
    B: SMOOTH,
    C: SMOOTH,
    G: FOLD_EDGE,
  });
  expect(findDarts(piece, 0)).toEqual([]);
});
