import { createPoint, STRAIGHT_EDGE } from '@services/records/factories';
import { buildStyleTree } from '@test/builders';
import {
  buildCurvedEdge,
  buildHemEdge,
  buildMarking,
  buildRectangle,
  buildShape,
  FOLD_EDGE,
  parsePositions,
} from '@test/shapeBuilders';

import { deletePoint, insertPoint, movePoint, reorderPoint } from '../points';

function buildNewPoint(xMm: number, yMm: number) {
  return createPoint({ id: 'new', name: 'New', xMm, yMm });
}

function deletePointAt(piece, index: number) {
  return deletePoint(buildStyleTree({ pieces: [piece] }), piece.id, piece.points[index].id)
    .pieces[0];
}

const curvedPiece = buildRectangle({
  A: buildCurvedEdge([
    [50, -20],
    [150, -20],
  ]),
});

describe('insertPoint', () => {
  it('divides the curve points of the split edge by position', () => {
    const { points } = insertPoint(curvedPiece, buildNewPoint(100, -25), curvedPiece.points[0].id);

    expect(points[0].edgeToNext.curvePoints).toEqual(parsePositions('50,-20'));
    expect(points[1].edgeToNext.curvePoints).toEqual(parsePositions('150,-20'));
  });

  it('gives both halves the finish and allowance of the split edge', () => {
    const piece = buildRectangle({ C: buildHemEdge(40) });

    const { points } = insertPoint(piece, buildNewPoint(100, 300), piece.points[2].id);

    expect(points.map((point) => point.edgeToNext.allowanceMm)).toEqual([null, null, 40, 40, null]);
  });

  it('extends the marking that contains the previous point', () => {
    const marking = buildMarking('internalLine', [
      [10, 10],
      [20, 10],
    ]);

    const piece = insertPoint(
      { ...curvedPiece, markings: [marking] },
      buildNewPoint(30, 10),
      marking.points[1].id,
    );

    expect(piece.markings[0].points.map((point) => point.xMm)).toEqual([10, 20, 30]);
    expect(piece.points).toBe(curvedPiece.points);
  });
});

describe('movePoint', () => {
  it('scales the curve points of an adjoining edge with its chord', () => {
    const { points } = movePoint(curvedPiece, curvedPiece.points[1].id, { xMm: 400, yMm: 0 });

    expect(points[0].edgeToNext.curvePoints).toEqual(parsePositions('100,-40 300,-40'));
  });
});

describe('reorderPoint', () => {
  it('resets only the edges that join other points afterward', () => {
    const piece = buildShape('0,0 100,0 200,0 200,300 0,300', {
      A: FOLD_EDGE,
      D: buildHemEdge(40),
    });

    const { points } = reorderPoint(piece, 1, 2);

    expect(points.map((point) => `${point.name} ${point.edgeToNext.finish}`)).toEqual([
      'A seam',
      'C seam',
      'B seam',
      'D hem',
      'E seam',
    ]);
  });
});

describe('deletePoint', () => {
  it('keeps the curve points of both adjoining edges', () => {
    const piece = buildRectangle({
      A: buildCurvedEdge([[100, -20]]),
      B: buildCurvedEdge([[220, 150]]),
    });

    expect(deletePointAt(piece, 1).points[0].edgeToNext.curvePoints).toEqual(
      parsePositions('100,-20 220,150'),
    );
  });

  it('keeps a fold that runs through the point', () => {
    const piece = buildShape('0,0 200,0 0,300 0,150', { C: FOLD_EDGE, D: FOLD_EDGE });

    expect(deletePointAt(piece, 3).points[2].edgeToNext.finish).toBe('fold');
  });

  it('does not extend a fold that ends at the point', () => {
    expect(deletePointAt(buildRectangle({ A: FOLD_EDGE }), 1).points[0].edgeToNext).toEqual(
      STRAIGHT_EDGE,
    );
  });
});
