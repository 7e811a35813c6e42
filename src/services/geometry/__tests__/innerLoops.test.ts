import { formatCorners, parsePositions } from '@test/shapeBuilders';

import { removeInnerLoops } from '../innerLoops';

describe('removeInnerLoops', () => {
  it('returns a polygon without loops as it is', () => {
    const polygon = parsePositions('0,0 100,0 100,100');
    expect(removeInnerLoops(polygon)).toBe(polygon);
  });

  it('cuts off a loop at its crossing', () => {
    const polygon = parsePositions('0,0 50,0 50,60 40,60 40,50 100,50 100,100 0,100');
    expect(formatCorners(removeInnerLoops(polygon)!)).toBe('0,0 50,0 50,50 100,50 100,100 0,100');
  });

  it.each([
    ['a loop outside the polygon', '0,0 100,0 40,100 60,100'],
    ['a loop that holds the leftmost vertex', '100,0 100,100 0,40 0,60'],
    ['a touch of the boundary', '0,0 100,0 100,100 50,0 0,100'],
  ])('returns null for %s', (_, coordinates) => {
    expect(removeInnerLoops(parsePositions(coordinates))).toBeNull();
  });
});
