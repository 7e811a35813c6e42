import { loadExampleStyle } from '@services/styleFile/example';
import { buildRule, buildTriangleStyle } from '@test/builders';
import exampleLengths from '@test/fixtures/exampleLengths.json';
import {
  buildCurvedEdge,
  buildEdge,
  buildMarking,
  buildRectangle,
  buildShape,
  SMOOTH,
  toRoundedPair,
} from '@test/shapeBuilders';

import { gradePiece } from '../gradePiece';
import { computePerimeterMm } from '../perimeter';

describe('gradePiece', () => {
  it.each([
    [5, 1, 205],
    [5, 2, 210],
    [10, 1, 210],
    [5, -1, 195],
  ])('moves x = 200 with dx = %d at step %d to %d', (dxPerStepMm, step, xMm) => {
    const piece = buildRectangle({ B: { rule: buildRule(dxPerStepMm, 0) } });
    expect(gradePiece(piece, step).outline.points[1]).toEqual({ xMm, yMm: 0 });
  });

  it('leaves a point without a rule at its base position', () => {
    expect(gradePiece(buildRectangle({ C: { rule: null } }), 3).outline.points[2]).toEqual({
      xMm: 200,
      yMm: 300,
    });
  });

  it('neither clamps nor rounds a graded position', () => {
    const piece = buildShape('5000,0.0009765625', { A: { rule: buildRule(100, -100) } });
    expect(gradePiece(piece, 15).outline.points).toEqual([{ xMm: 6500, yMm: -1499.9990234375 }]);
  });

  it('gives a mirrored piece the same geometry', () => {
    const piece = buildRectangle({ B: { rule: buildRule(5, 1) } });
    expect(gradePiece({ ...piece, mirrored: true }, 1)).toEqual(gradePiece(piece, 1));
  });

  it('rotates and scales a curve point with its chord', () => {
    // (50 + 20i) * (200 + 100i) / 100 = 80 + 90i
    const piece = buildShape('0,0 100,0 0,300', {
      A: buildCurvedEdge([[50, 20]]),
      B: { rule: buildRule(100, 100) },
    });
    expect(toRoundedPair(gradePiece(piece, 1).outline.nodes[1])).toEqual([80, 90]);
  });

  it('grades the points of a marking by their own rules', () => {
    const markings = [buildMarking('drillHole', [[50, 60, { rule: buildRule(2, -3) }]])];
    expect(gradePiece(buildRectangle({}, { markings }), 2).markings[0].points).toEqual([
      { xMm: 54, yMm: 54 },
    ]);
  });

  it('ignores the edge after the last point of an open marking', () => {
    const markings = [
      buildMarking('internalLine', [
        [10, 10, SMOOTH],
        [90, 10, buildCurvedEdge([[50, 50]])],
      ]),
    ];
    expect(gradePiece(buildRectangle({}, { markings }), 0).markings[0].nodes).toEqual([
      { xMm: 10, yMm: 10 },
      { xMm: 90, yMm: 10 },
    ]);
  });

  it.each([
    ['no segment between corners', {}, []],
    ['both segments at a smooth point', { B: SMOOTH }, [0, 1]],
    ['the segments on both sides of a smooth first point', { A: SMOOTH }, [0, 3]],
    [
      'every segment when there is no corner',
      { A: SMOOTH, B: SMOOTH, C: SMOOTH, D: SMOOTH },
      [0, 1, 2, 3],
    ],
    ['the edge that has a curve point', { B: buildCurvedEdge([[220, 150]]) }, [1, 2]],
    [
      'no segment at a curve point that is a corner',
      { B: buildEdge({ curvePoints: [{ xMm: 220, yMm: 150, isCorner: true }] }) },
      [],
    ],
  ])('curves %s', (_, pointOverrides, expectedIndexes) => {
    const { nodes } = gradePiece(buildRectangle(pointOverrides), 0).outline;
    expect([...nodes.keys()].filter((index) => nodes[index].controlsToNext)).toEqual(
      expectedIndexes,
    );
  });
});

describe('computePerimeterMm', () => {
  it.each([
    [-1, 855.6],
    [0, 860.6],
    [1, 865.6],
  ])('measures the triangle at step %d as %d, without its allowance', (step, expectedMm) => {
    expect(computePerimeterMm(buildTriangleStyle().pieces[0], step)).toBeCloseTo(expectedMm, 1);
  });

  const { pieces, sizes } = loadExampleStyle();
  const expectedPerimeters = Object.entries(exampleLengths.perimeterMm).flatMap(
    ([pieceName, lengthsBySize]) =>
      Object.entries(lengthsBySize).map(
        ([sizeName, lengthMm]) => [pieceName, sizeName, lengthMm] as const,
      ),
  );

  it.each(expectedPerimeters)(
    "measures the example's %s in %s as %d",
    (pieceName, sizeName, expectedMm) => {
      const piece = pieces.find(({ name }) => name === pieceName)!;
      const { step } = sizes.find(({ name }) => name === sizeName)!;
      expect(computePerimeterMm(piece, step)).toBeCloseTo(expectedMm, 1);
    },
  );
});
