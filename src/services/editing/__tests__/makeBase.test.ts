import * as fc from 'fast-check';

import { gradePiece } from '@services/grading/gradePiece';
import { loadExampleStyle } from '@services/styleFile/example';
import { variedPieces } from '@test/arbitraries/outlines';
import { movements } from '@test/arbitraries/styleTrees';
import { buildRule, buildSize, buildStyleTree, buildTriangleStyle } from '@test/builders';
import { buildCurvedEdge, buildMarking } from '@test/shapeBuilders';

import { makeBaseSize } from '../makeBase';
import { mapPiecePoints } from '../treeUpdates';

/** Every node and control point of every outline and marking, in every size. */
function listCoordinates({ pieces, sizes }) {
  return pieces
    .flatMap((piece) => sizes.map((size) => gradePiece(piece, size.step)))
    .flatMap(({ outline, markings }) => [outline, ...markings].flatMap((path) => path.nodes))
    .flatMap((node) => [node, ...(node.controlsToNext ?? [])])
    .flatMap(({ xMm, yMm }) => [xMm, yMm]);
}

function measureLargestChangeMm(tree, baseSize) {
  const newCoordinates = listCoordinates(makeBaseSize(tree, baseSize));
  return Math.max(
    ...listCoordinates(tree).map((value, index) => Math.abs(value - newCoordinates[index])),
  );
}

describe('makeBaseSize', () => {
  it('changes no outline or marking, for any rules and any new base', () => {
    const sizes = [-7, -3, -1, 0, 1, 2, 5, 8].map((step) => buildSize(String(step), step));
    const marking = buildMarking('internalLine', [
      [0, 0, buildCurvedEdge([[20, 9]])],
      [40, 0],
    ]);

    const property = fc.property(
      variedPieces,
      fc.infiniteStream(movements),
      fc.constantFrom(...sizes),
      (shape, stream, baseSize) => {
        const piece = mapPiecePoints({ ...shape, markings: [marking] }, (point) => ({
          ...point,
          rule: buildRule(0, 0, stream.next().value),
        }));
        expect(
          measureLargestChangeMm(buildStyleTree({ pieces: [piece], sizes }), baseSize),
        ).toBeLessThan(0.001);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 100 });
  });

  it('turns a break above the old base into one below the new base', () => {
    const example = loadExampleStyle();

    const underarm = makeBaseSize(example, example.sizes[6]).pieces[0].points[4];

    expect(underarm).toMatchObject({
      xMm: 310,
      rule: { dxPerStepMm: 15, breaks: [{ fromStep: -3, dxPerStepMm: 12.5 }] },
    });
  });

  it('rejects a base that would push a size out of the step range', () => {
    const tree = buildTriangleStyle({ sizes: [buildSize('S', -10), buildSize('L', 10)] });

    expect(() => makeBaseSize(tree, tree.sizes[0])).toThrow(
      'L would be at step +20. Steps run from −15 to 15.',
    );
  });
});
