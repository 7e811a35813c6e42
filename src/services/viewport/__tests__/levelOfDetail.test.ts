import { measureMaxDistanceMm } from '@test/referenceGeometry';
import { parsePositions } from '@test/shapeBuilders';

import { formatScreenPathData, selectDistinctSteps, selectSpacedItems } from '../levelOfDetail';

describe('formatScreenPathData', () => {
  const circle = Array.from({ length: 400 }, (_, index) => ({
    xMm: 200 * Math.cos((index * Math.PI) / 200),
    yMm: 200 * Math.sin((index * Math.PI) / 200),
  }));

  function listDrawnVertices(pixelsPerMm: number) {
    const pathData = formatScreenPathData({ nodes: circle, isClosed: true }, pixelsPerMm);
    return [...pathData.matchAll(/[ML](\S+) (\S+)/g)].map(([, x, y]) => ({
      xMm: Number(x),
      yMm: Number(y),
    }));
  }

  it('keeps every node at a scale that shows them', () => {
    expect(listDrawnVertices(4)).toHaveLength(400);
  });

  it('drops most nodes of a piece that is small on the screen', () => {
    expect(listDrawnVertices(0.05).length).toBeLessThan(100);
  });

  it('moves the line by less than a pixel when it drops nodes', () => {
    expect(measureMaxDistanceMm(circle, listDrawnVertices(0.05)) * 0.05).toBeLessThan(1);
  });
});

describe('selectDistinctSteps', () => {
  const steps = Array.from({ length: 12 }, (_, index) => index - 5);

  it('keeps every size of a large piece', () => {
    expect(selectDistinctSteps(steps, 400)).toEqual(steps);
  });

  it('keeps the base and both ends among the fewer sizes of a small piece', () => {
    expect(selectDistinctSteps(steps, 20)).toEqual([-5, -4, 0, 4, 6]);
  });
});

it('selectSpacedItems drops each item near one that it has kept', () => {
  expect(selectSpacedItems(parsePositions('0,0 6,0 12,0 1,1'), 10)).toEqual(
    parsePositions('0,0 12,0'),
  );
});
