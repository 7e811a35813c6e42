import { buildCurvedEdge, buildRectangle, FOLD_EDGE, parsePositions } from '@test/shapeBuilders';

import { findDragTarget } from '../dragging';

const [grainStart, grainEnd] = parsePositions('100,100 100,200');
const piece = {
  ...buildRectangle({ A: buildCurvedEdge([[100, 0]]), D: FOLD_EDGE }),
  grainline: { start: grainStart, end: grainEnd },
};

function dragBetween(positionsText: string) {
  const [touch, destination] = parsePositions(positionsText);
  return findDragTarget(piece, touch, 20)?.moveTo(destination);
}

describe('findDragTarget', () => {
  it('moves a curve point near the touch instead of adding one', () => {
    expect(dragBetween('105,2 100,-30').points[0].edgeToNext.curvePoints).toEqual(
      parsePositions('100,-30'),
    );
  });

  it('adds a curve point in its order along the edge', () => {
    expect(dragBetween('50,0 50,-10').points[0].edgeToNext.curvePoints).toEqual(
      parsePositions('50,-10 100,0'),
    );
  });

  it('moves one end of the grainline', () => {
    expect(dragBetween('100,195 120,250').grainline).toEqual({
      start: grainStart,
      end: { xMm: 120, yMm: 250 },
    });
  });

  it('does not curve a fold', () => {
    expect(dragBetween('0,150 -20,150')).toBeUndefined();
  });
});
