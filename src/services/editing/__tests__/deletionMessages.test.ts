import { buildStyleTree } from '@test/builders';
import { buildHemEdge, buildRectangle } from '@test/shapeBuilders';

import { describePointDeletion } from '../deletionMessages';

const piece = buildRectangle({ C: buildHemEdge(40) });

describe('describePointDeletion', () => {
  it('mentions the hem only for the two points at its ends', () => {
    const points = piece.points.filter((point) =>
      describePointDeletion(buildStyleTree(), piece, point).includes('without the hem'),
    );

    expect(points.map(({ name }) => name)).toEqual(['C', 'D']);
  });
});
