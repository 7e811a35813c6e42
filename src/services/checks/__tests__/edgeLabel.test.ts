import { getEdgePath } from '@services/grading/outline';
import { buildRectanglePiece } from '@test/checkBuilders';

import { computeEdgeLabelPosition } from '../edgeLabel';

describe('computeEdgeLabelPosition', () => {
  const piece = buildRectanglePiece();

  it('is outside the middle of the longest path', () => {
    const paths = [getEdgePath(piece, 0, 0), getEdgePath(piece, 0, 1)];

    expect(computeEdgeLabelPosition(piece, paths, 10)).toEqual({ xMm: 310, yMm: 200 });
  });

  it('is outside a counterclockwise outline', () => {
    const reversedPiece = { ...piece, points: [...piece.points].reverse() };
    const paths = [getEdgePath(reversedPiece, 0, 1)];

    expect(computeEdgeLabelPosition(reversedPiece, paths, 10)).toEqual({ xMm: 310, yMm: 200 });
  });
});
