import { flipX, flipY } from '@services/geometry/flips';
import { rotateQuarterTurn } from '@services/geometry/vectors';
import { computePerimeterMm } from '@services/grading/perimeter';
import { loadExampleStyle } from '@services/styleFile/example';
import { findIntegrityProblem } from '@services/styleFile/integrity';
import { buildTriangleStyle, createTestId } from '@test/builders';

import { deletePiece, duplicatePiece, transformPiece } from '../pieces';

const example = loadExampleStyle();
const [bodiceFront] = example.pieces;

describe('transformPiece', () => {
  it.each([flipX, flipY, rotateQuarterTurn])(
    'keeps the largest perimeter of a curved piece under %p',
    (transform) => {
      expect(computePerimeterMm(transformPiece(bodiceFront, transform), 4)).toBeCloseTo(2125.75, 1);
    },
  );

  it('turns a rule together with its point', () => {
    const { points } = transformPiece(buildTriangleStyle().pieces[0], rotateQuarterTurn);

    expect(points[1]).toMatchObject({
      xMm: 300,
      yMm: 200,
      rule: { dxPerStepMm: 0, dyPerStepMm: 5 },
    });
  });

  it('moves the grainline', () => {
    expect(transformPiece(bodiceFront, flipX).grainline.start).toEqual({ xMm: 225, yMm: 130 });
  });

  it('restores every stored value when a flip is repeated', () => {
    expect(transformPiece(transformPiece(bodiceFront, flipX), flipX)).toEqual(bodiceFront);
  });
});

describe('duplicatePiece', () => {
  const tree = duplicatePiece(example, bodiceFront, createTestId);

  it('numbers the name of the copy', () => {
    expect(tree.pieces[1].name).toBe('Bodice front 2');
  });

  it('shares no id with the original', () => {
    expect(findIntegrityProblem(tree)).toBeNull();
  });
});

describe('deletePiece', () => {
  it('leaves no seam or measurement that refers to the piece', () => {
    const tree = deletePiece(example, bodiceFront);

    expect(tree.measurements.map(({ name }) => name)).toEqual(['Finished hip']);
    expect(findIntegrityProblem(tree)).toBeNull();
  });
});
