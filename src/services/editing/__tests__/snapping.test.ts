import { snapPosition } from '../snapping';

const touch = { xMm: 101.3, yMm: 48.2 };

describe('snapPosition', () => {
  it.each([
    [0.5, 'mm', { xMm: 100, yMm: 50 }],
    [2, 'mm', { xMm: 101, yMm: 48 }],
    [1, 'in', { xMm: 101.6, yMm: 47.625 }],
  ])('uses a round grid at %d pixels per mm in %s', (pixelsPerMm, unit, expectedPosition) => {
    expect(snapPosition(touch, [], pixelsPerMm, unit).position).toEqual(expectedPosition);
  });

  it('lines one coordinate up with a nearby anchor', () => {
    const anchor = { xMm: 98.76, yMm: 300 };

    expect(snapPosition(touch, [anchor], 1, 'mm')).toEqual({
      position: { xMm: 98.76, yMm: 48 },
      alignedAnchors: [anchor],
    });
  });

  it('stays within the range of a typed coordinate', () => {
    expect(snapPosition({ xMm: 9000, yMm: -9000 }, [], 1, 'mm').position).toEqual({
      xMm: 5000,
      yMm: -5000,
    });
  });
});
