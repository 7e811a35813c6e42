import { formatCorners, parsePositions, toPosition } from '@test/shapeBuilders';

import {
  castRay,
  clipToHalfPlane,
  computeSignedArea,
  findNearestSegment,
  isInsidePolygon,
  removeRepeatedVertices,
} from '../polygons';

const SQUARE = parsePositions('0,0 100,0 100,100 0,100');
const U_SHAPE = parsePositions('0,0 30,0 30,70 70,70 70,0 100,0 100,100 0,100');
const RIGHT = toPosition([1, 0]);

describe('computeSignedArea', () => {
  it('is positive for a clockwise polygon', () => {
    expect(computeSignedArea(U_SHAPE)).toBe(7200);
  });

  it('is negative for a counterclockwise polygon', () => {
    expect(computeSignedArea([...U_SHAPE].reverse())).toBe(-7200);
  });
});

it.each([
  [15, 30, true],
  [50, 30, false],
  [15, 70, true],
  [-5, 70, false],
])('isInsidePolygon at (%d, %d) of a U shape is %s', (xMm, yMm, expected) => {
  expect(isInsidePolygon({ xMm, yMm }, U_SHAPE)).toBe(expected);
});

describe('findNearestSegment', () => {
  it('includes the closing segment of a polygon', () => {
    expect(findNearestSegment(toPosition([-5, 40]), SQUARE)).toEqual({
      segmentIndex: 3,
      distanceMm: 5,
    });
  });

  it('omits the closing segment of a polyline', () => {
    expect(findNearestSegment(toPosition([5, 40]), SQUARE, false)).toEqual({
      segmentIndex: 0,
      distanceMm: 40,
    });
  });
});

describe('castRay', () => {
  it('stops at the first boundary ahead', () => {
    expect(castRay(toPosition([10, 35]), RIGHT, U_SHAPE)).toEqual({ xMm: 30, yMm: 35 });
  });

  it('meets a vertex that it only grazes', () => {
    expect(castRay(toPosition([0, 0]), RIGHT, parsePositions('50,0 60,20 40,20'))).toEqual({
      xMm: 50,
      yMm: 0,
    });
  });

  it('returns null when the polygon is behind the origin', () => {
    expect(castRay(toPosition([110, 50]), RIGHT, SQUARE)).toBeNull();
  });
});

it('clipToHalfPlane keeps the clockwise side of the line', () => {
  const line = { start: toPosition([0, 40]), end: toPosition([1, 40]) };
  expect(formatCorners(clipToHalfPlane(SQUARE, line))).toBe('0,40 100,40 100,100 0,100');
});

it('removeRepeatedVertices also compares the last vertex with the first', () => {
  expect(removeRepeatedVertices([...SQUARE, toPosition([0, 0.005])])).toEqual(SQUARE);
});
