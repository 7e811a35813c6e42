import type { AdviceCode } from '@app-types/advice';
import type { Piece } from '@app-types/style';
import { buildPiece, buildRule, buildTriangleStyle } from '@test/builders';
import { buildDartedPiece } from '@test/checkBuilders';

import { listPieceAdvice } from '../pieceAdvice';

function getAdvice(code: AdviceCode, piece: Piece) {
  const { sizes } = buildTriangleStyle();
  return listPieceAdvice(piece, sizes, 'mm').filter((advice) => advice.code === code);
}

describe('advice on dart legs', () => {
  it('accepts legs that differ by 0.96 mm', () => {
    expect(getAdvice('dartLegs', buildDartedPiece({ xMm: 130.8 }))).toEqual([]);
  });

  it('links legs that differ by 1.2 mm in the base size to the piece editor', () => {
    const piece = buildDartedPiece({ xMm: 131 });

    expect(getAdvice('dartLegs', piece)).toMatchObject([
      {
        title: 'Front · C',
        message: 'The dart legs differ in every size, by up to 1.2 mm.',
        target: { screen: 'pieceEditor', pieceId: piece.id },
      },
    ]);
  });

  it('links legs that differ only in graded sizes to the rules', () => {
    const piece = buildDartedPiece({ rule: buildRule(2, 0) });

    expect(getAdvice('dartLegs', piece)).toMatchObject([
      {
        message: 'The dart legs differ in S and L, by up to 2.4 mm.',
        target: { screen: 'rules', pieceId: piece.id },
      },
    ]);
  });
});

describe('advice on zero rules', () => {
  it('flags a piece whose rules are all zero', () => {
    const piece = buildDartedPiece();

    expect(getAdvice('stationaryPiece', piece)).toMatchObject([
      { title: 'Front', target: { screen: 'rules', pieceId: piece.id } },
    ]);
  });

  it('accepts a piece that moves only from a size break', () => {
    const rule = buildRule(0, 0, { breaks: [{ fromStep: 1, dxPerStepMm: 0, dyPerStepMm: 2 }] });

    expect(getAdvice('stationaryPiece', buildDartedPiece({ rule }))).toEqual([]);
  });

  it('leaves a missing rule to the audit', () => {
    expect(getAdvice('stationaryPiece', buildDartedPiece({ rule: null }))).toEqual([]);
  });

  it('accepts a piece without points', () => {
    expect(getAdvice('stationaryPiece', buildPiece([]))).toEqual([]);
  });
});
