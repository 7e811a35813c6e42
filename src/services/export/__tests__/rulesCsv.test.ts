import { parse } from 'papaparse';

import type { GradeRule, Piece } from '@app-types/style';
import { buildRule, buildStyleTree, buildTriangleStyle } from '@test/builders';
import { buildShape } from '@test/shapeBuilders';

import { exportRulesCsv } from '../rulesCsv';

const HEADER = 'piece,point,order,x_mm,y_mm,rule_name,dx_per_step_mm,dy_per_step_mm,rationale';

function exportText(...pieces: Piece[]): string {
  return exportRulesCsv(buildStyleTree({ pieces })).content as string;
}

function exportRows(...pieces: Piece[]) {
  return parse<Record<string, string>>(exportText(...pieces), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

function buildPieceWithRule(fields: Partial<GradeRule>): Piece {
  return buildShape('0,0', { A: { rule: buildRule(0, 0, fields) } });
}

describe('exportRulesCsv', () => {
  it('writes the header and one row per point, with CRLF and no byte order mark', () => {
    expect(exportRulesCsv(buildTriangleStyle())).toEqual({
      name: 'Bodice-rules.csv',
      mimeType: 'text/csv',
      uti: 'public.comma-separated-values-text',
      content: `${HEADER}\r\nFront,A,1,0,0,Rule,0,0,\r\nFront,B,2,200,0,Rule,5,0,\r\nFront,C,3,200,300,Rule,0,0,\r\n`,
    });
  });

  it('orders the rows by piece and numbers the points of each from 1', () => {
    const rows = exportRows(buildShape('0,0 1,1'), buildShape('0,0', {}, { name: 'Back' }));
    expect(rows.map(({ piece, order }) => `${piece} ${order}`)).toEqual([
      'Front 1',
      'Front 2',
      'Back 1',
    ]);
  });

  it('quotes commas, quotes and line breaks', () => {
    expect(exportText(buildPieceWithRule({ rationale: '1/4", then\nblend' }))).toContain(
      ',"1/4"", then\nblend"\r\n',
    );
  });

  it.each(['=SUM(A1)', '+1 size', '-5', '@home', '=1\n2'])(
    'puts an apostrophe before the text %j',
    (rationale) => {
      expect(exportRows(buildPieceWithRule({ rationale }))[0].rationale).toBe(`'${rationale}`);
    },
  );

  it.each([
    [-5, '-5'],
    [1 / 3, '0.3333'],
    [0.0001, '0.0001'],
    [1e-7, '0'],
    [-1e-7, '0'],
  ])('writes the number %d as %s', (dxPerStepMm, expectedText) => {
    expect(exportRows(buildPieceWithRule({ dxPerStepMm }))[0].dx_per_step_mm).toBe(expectedText);
  });

  it('starts with a byte order mark when any text is not ASCII', () => {
    expect(exportText(buildPieceWithRule({ name: 'Épaule' }))).toMatch(/^\uFEFFpiece,/);
  });

  it('leaves the rule cells of a point without a rule empty', () => {
    expect(exportText(buildShape('1,2', { A: { rule: null } }))).toContain(
      '\r\nFront,A,1,1,2,,,,\r\n',
    );
  });

  it('appends a pair of columns per break step, ascending', () => {
    const piece = buildShape('0,0 1,1', {
      A: {
        rule: buildRule(12.5, 0, { breaks: [{ fromStep: 3, dxPerStepMm: 15, dyPerStepMm: 0 }] }),
      },
      B: { rule: buildRule(0, 2, { breaks: [{ fromStep: -2, dxPerStepMm: 0, dyPerStepMm: 1 }] }) },
    });
    expect(exportText(piece).split('\r\n')).toEqual([
      `${HEADER},dx_from_step_-2_mm,dy_from_step_-2_mm,dx_from_step_3_mm,dy_from_step_3_mm`,
      'Front,A,1,0,0,Rule,12.5,0,,,,15,0',
      'Front,B,2,1,1,Rule,0,2,,0,1,,',
      '',
    ]);
  });
});
