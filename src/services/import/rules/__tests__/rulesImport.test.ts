import type { StyleTree } from '@app-types/style';
import { exportRulesCsv } from '@services/export/rulesCsv';
import { loadExampleStyle } from '@services/styleFile/example';
import {
  buildPiece,
  buildRule,
  buildStyleTree,
  buildTriangleStyle,
  createTestId,
} from '@test/builders';
import { buildInputFile, joinLines, RULES_HEADER } from '@test/importFiles';
import { runTaskSync } from '@utils/task';

import { readImport, readPatternDraft } from '../../readImport';
import { describeRuleUpdate } from '../describeRuleUpdate';
import { applyRuleUpdates, diffRules } from '../ruleUpdates';

const ROWS = [
  'Front,A,1,0,0,Rule,0,0,',
  'Front,B,2,200,0,Rule,5.5,0,',
  'Front,C,3,200,300,Rule,0,0,',
];

function readRules(text: string | Uint8Array) {
  const { source, content } = runTaskSync(
    readImport([buildInputFile('Bodice Rev 2-rules.csv', text)]),
  );
  if (content.kind !== 'rules') throw new Error(`Expected kind "rules", got "${content.kind}"`);
  return { source, ...content };
}

function readPoints(text: string) {
  return readRules(text).draft.pieces[0].points.map(({ name, xMm, yMm, rule }) => [
    name,
    xMm,
    yMm,
    rule?.dxPerStepMm,
  ]);
}

describe('as a new style', () => {
  test('the export of the example imports and exports to the same text', () => {
    const { content } = exportRulesCsv(loadExampleStyle());
    const { pieces } = readRules(content).draft;
    expect(exportRulesCsv(buildStyleTree({ pieces })).content).toBe(content);
  });

  test('text with quotes, line breaks and formula characters comes back unchanged', () => {
    const rule = buildRule(-5, 0, { name: '=Côté', rationale: '-5, "by eye"\nsee sample' });
    const { content } = exportRulesCsv(
      buildStyleTree({ pieces: [buildPiece([[0, 0, { rule }]])] }),
    );
    expect(readRules(content).draft.pieces[0].points[0].rule).toEqual({
      ...rule,
      id: expect.any(String),
    });
  });

  test('the style is named after the file', () => {
    expect(readRules(joinLines(RULES_HEADER, ...ROWS)).draft.styleName).toBe('Bodice');
  });

  test.each([
    [
      'semicolons and decimal commas',
      joinLines(RULES_HEADER, ...ROWS)
        .replace(/,/g, ';')
        .replace('.', ','),
    ],
    [
      'a title and empty rows',
      joinLines('Bodice rules', '', RULES_HEADER, ROWS[0], ',,,', ROWS[1], ROWS[2]),
    ],
    ['a row of units', joinLines(RULES_HEADER, ',,,mm,mm,,mm,mm,', ...ROWS)],
    ['units in the cells', joinLines(RULES_HEADER, ...ROWS).replace(/200/g, '200 mm')],
    ['a total and a note', joinLines(RULES_HEADER, ...ROWS, 'Total,,6,400,300,,5.5,0,', 'Checked')],
    ['sorted rows', joinLines(RULES_HEADER, ROWS[2], ROWS[0], ROWS[1])],
    ['a repeated header', joinLines(RULES_HEADER, ROWS[0], RULES_HEADER, ROWS[1], ROWS[2])],
    [
      'retyped headings',
      joinLines(
        'Piece,POINT,Order,X (mm),Y (mm),Rule name,dx per step,dy per step,Rationale',
        ...ROWS,
      ),
    ],
    [
      'reversed columns',
      joinLines(...[RULES_HEADER, ...ROWS].map((row) => row.split(',').reverse().join())),
    ],
  ])('a file with %s gives the same points', (_, text) => {
    expect(readPoints(text)).toEqual([
      ['A', 0, 0, 0],
      ['B', 200, 0, 5.5],
      ['C', 200, 300, 0],
    ]);
  });

  test('blank increments give a point without a rule', () => {
    expect(readPoints(joinLines(RULES_HEADER, 'Front,A,1,5,6,,,,'))).toEqual([
      ['A', 5, 6, undefined],
    ]);
  });

  test('a unit override scales positions and increments', () => {
    const { source } = readRules(joinLines(RULES_HEADER, ...ROWS));
    const draft = runTaskSync(readPatternDraft(source, 10));
    expect(draft.pieces[0].points[1]).toMatchObject({ xMm: 2000, rule: { dxPerStepMm: 55 } });
  });

  test.each([
    ['Front,B,2,200,0,Rule,5,,', 'Cell H3 (dy_per_step_mm) is empty'],
    ['Front,B,2,#REF!,0,Rule,5,0,', 'Cell D3 (x_mm) has “#REF!”'],
    ['Front,B,2,"1,200",0,Rule,5,0,', 'Write 1200 or 1.2000'],
    ['Front,,2,200,0,Rule,5,0,', 'Cell B3 (point) is empty'],
    ['Front,B,2,200,0,Rule,5,5,0,Wider', 'Row 3 has more cells than the header'],
    ['Front,B,2,200,0,Rule,5,5,0,', 'Row 3 has more cells than the header'],
    ['front,a,2,200,0,Rule,5,0,', 'Rows 2 and 3 have the same point name in Front'],
    ['Front,B,1,200,0,Rule,5,0,', 'Rows 2 and 3 have the same order in Front'],
  ])('the row %s is rejected with its cause', (row, expectedMessage) => {
    expect(() => readRules(joinLines(RULES_HEADER, ROWS[0], row))).toThrow(expectedMessage);
  });

  test.each([
    [RULES_HEADER, 'has headings but no points'],
    [RULES_HEADER.replace('x_mm', 'x_cm'), 'has no column for x_mm'],
    [`${RULES_HEADER},X`, 'has two x_mm columns'],
    [`${RULES_HEADER},dx_from_step_-2_mm`, 'has no column for dy_from_step_-2_mm'],
    [`${RULES_HEADER},dx_from_step_0_mm`, 'A size break needs a step'],
  ])('the header %s is rejected with its cause', (header, expectedMessage) => {
    expect(() => readRules(joinLines(header))).toThrow(expectedMessage);
  });

  test('a piece of 201 points is rejected', () => {
    const rows = Array.from({ length: 201 }, (_, index) => `Front,P${index},${index},0,0,,,,`);
    expect(() => readRules(joinLines(RULES_HEADER, ...rows))).toThrow('Front has 201 points');
  });
});

describe('as updated rules', () => {
  function diffRulesText(tree: StyleTree, ...lines: string[]) {
    return runTaskSync(diffRules(tree, readRules(joinLines(...lines)).table));
  }

  function buildStyleWithRule(rule: ReturnType<typeof buildRule> | null) {
    return buildStyleTree({ pieces: [buildPiece([[0, 0, { rule }]])] });
  }

  test('an unedited export changes nothing, although it is rounded', () => {
    const breaks = [{ fromStep: -2, dxPerStepMm: 2 / 3, dyPerStepMm: 0 }];
    const tree = buildStyleWithRule(
      buildRule(1 / 3, 0.00005, { breaks, rationale: 'One\r\ntwo ' }),
    );
    expect(runTaskSync(diffRules(tree, readRules(exportRulesCsv(tree).content).table))).toEqual({
      updates: [],
      matchedCount: 1,
      warnings: [],
    });
  });

  test('a changed increment replaces that of the rule and keeps its id', () => {
    const tree = buildTriangleStyle();
    const { updates } = diffRulesText(tree, RULES_HEADER, ...ROWS);
    const [, point] = applyRuleUpdates(tree, updates, createTestId).pieces[0].points;
    expect(point.rule).toEqual({ ...tree.pieces[0].points[1].rule, dxPerStepMm: 5.5 });
  });

  test('a change is described with its old value', () => {
    const { updates } = diffRulesText(buildTriangleStyle(), RULES_HEADER, ...ROWS);
    expect(updates.map((update) => describeRuleUpdate(update, 'mm'))).toEqual([
      ['dx +5.5 mm, was +5'],
    ]);
  });

  test('a point without a rule gets one', () => {
    const tree = buildStyleWithRule(null);
    const { updates } = diffRulesText(tree, RULES_HEADER, 'FRONT,a,1,0,0,Neck,1,2,');
    expect(applyRuleUpdates(tree, updates, () => 'new-id').pieces[0].points[0].rule).toEqual(
      buildRule(1, 2, { id: 'new-id', name: 'Neck' }),
    );
  });

  test.each([
    ['Back,A,1,0,0,Rule,9,9,', 'this style has no such point: Back A'],
    ['Front,B,2,210,0,Rule,5,0,', 'do not move: Front B'],
    ['Front,B,2,200,0,,,,', 'keep their own: Front B'],
  ])('the row %s changes nothing and is reported', (row, expectedWarning) => {
    expect(diffRulesText(buildTriangleStyle(), RULES_HEADER, row)).toMatchObject({
      updates: [],
      warnings: [expect.stringContaining(expectedWarning)],
    });
  });

  test('absent text columns keep the stored name and rationale', () => {
    const tree = buildStyleWithRule(buildRule(0, 0, { name: 'Neck', rationale: 'Why' }));
    const { updates } = diffRulesText(
      tree,
      'piece,point,x,y,dx_per_step,dy_per_step',
      'Front,A,0,0,1,0',
    );
    expect(updates[0].rule).toMatchObject({ name: 'Neck', rationale: 'Why', dxPerStepMm: 1 });
  });

  test('text that did not decode keeps the stored text', () => {
    const tree = buildStyleWithRule(buildRule(0, 0, { name: 'Côté' }));
    const bytes = Buffer.from(joinLines(RULES_HEADER, 'Front,A,1,0,0,Côté,0,0,'), 'latin1');
    expect(runTaskSync(diffRules(tree, readRules(bytes).table)).updates).toEqual([]);
  });
});
