import {
  buildRectangle,
  type Coordinates,
  RECTANGLE,
  writeAamaFile,
  writeLine,
  writePieceBlock,
  writePolyline,
  writeRuleTable,
  writeText,
} from '@test/dxfBuilders';
import { SAMPLE_DXF, SAMPLE_RUL } from '@test/fixtures/patternFiles';
import { importDxfText, listCoordinates, listNames, measureOutline } from '@test/patternImports';

const ZERO_RULE = '0,0 0,0 0,0';

/** A rectangle with rule 1 on its left corners and rule 2 on its right corners. */
function writeRectangleFile(...records: string[]): string {
  const references = RECTANGLE.map((corner) => writeText(corner[0] === 0 ? '# 1' : '# 2', corner));
  return writeAamaFile([
    writePieceBlock('Front', 'M', writePolyline(1, RECTANGLE), ...references, ...records),
  ]);
}

function importRectangle(rule: string, ...records: string[]) {
  return importDxfText(writeRectangleFile(...records), writeRuleTable([ZERO_RULE, rule])).pieces[0];
}

it('takes the sizes from the table, with the sample size at step 0', () => {
  expect(importDxfText(SAMPLE_DXF, SAMPLE_RUL).sizes).toMatchObject([
    { name: 'S', step: -1 },
    { name: 'M', step: 0 },
    { name: 'L', step: 1 },
  ]);
});

it('reports that the table is missing when points refer to rules', () => {
  expect(importDxfText(SAMPLE_DXF).isRuleTableMissing).toBe(true);
});

it('gives only the sample size without the table', () => {
  expect(listNames(importDxfText(SAMPLE_DXF).sizes)).toEqual(['M']);
});

it('gives an even grade no size break', () => {
  expect(importRectangle('-5,0 0,0 5,0').points[2].rule).toMatchObject({
    name: 'Rule 2',
    dxPerStepMm: 5,
    breaks: [],
  });
});

it('reverses the y of a rule', () => {
  expect(importRectangle('0,-2 0,0 0,2').points[2].rule?.dyPerStepMm).toBe(-2);
});

it('gives an uneven grade one size break', () => {
  expect(importRectangle('-5,0 0,0 12.5,0').points[2].rule).toMatchObject({
    dxPerStepMm: 12.5,
    breaks: [{ fromStep: -1, dxPerStepMm: 5, dyPerStepMm: 0 }],
  });
});

it('moves a corner without a rule with the chord between its graded neighbors', () => {
  const block = writePieceBlock(
    'Front',
    'M',
    writePolyline(1, RECTANGLE),
    writeText('# 1', [0, 0]),
    writeText('# 2', [200, 300]),
  );
  const [piece] = importDxfText(
    writeAamaFile([block]),
    writeRuleTable([ZERO_RULE, '0,0 0,0 20,30']),
  ).pieces;
  expect(listCoordinates(piece, 1)).toEqual([
    [0, 300],
    [0, -30],
    [220, -30],
    [220, 300],
  ]);
});

it('measures a rule along the grade reference line', () => {
  expect(
    importRectangle('-5,0 0,0 5,0', writeLine(5, [50, 0], [50, 100])).points[2].rule,
  ).toMatchObject({ dxPerStepMm: 0, dyPerStepMm: -5 });
});

it('keeps an internal line without references fixed', () => {
  const piece = importRectangle('-5,0 0,0 5,0', writeLine(8, [50, 100], [190, 100]));
  expect(piece.markings[0].points.map(({ rule }) => rule?.name)).toEqual([
    'No movement',
    'No movement',
  ]);
});

it('moves a sew line without references with the outline', () => {
  const piece = importRectangle(
    '-5,0 0,0 5,0',
    writePolyline(14, buildRectangle(180, 260, 10, 20)),
  );
  expect(listCoordinates(piece, 1, 0)[2]).toEqual([195, 20]);
});

it('gives an internal line its own rule where it meets a graded corner', () => {
  const piece = importRectangle(
    '-5,0 0,0 5,0',
    writeLine(8, [50, 100], [200, 0]),
    writeText('# 1', [200, 0], 8),
  );
  expect([listCoordinates(piece, 1)[3], listCoordinates(piece, 1, 0)[1]]).toEqual([
    [205, 300],
    [200, 300],
  ]);
});

it('keeps every size of a piece with a rule on more than 200 vertices', () => {
  const circle = Array.from({ length: 240 }, (_, index): Coordinates => [
    200 * Math.cos((index * Math.PI) / 120),
    200 * Math.sin((index * Math.PI) / 120),
  ]);
  const references = circle.map((vertex, index) => writeText(`# ${index + 1}`, vertex));
  const dxf = writeAamaFile([
    writePieceBlock('Crown', 'M', writePolyline(1, circle), ...references),
  ]);
  const [piece] = importDxfText(
    dxf,
    writeRuleTable(circle.map(([x]) => `0,0 0,0 ${(x / 10).toFixed(3)},0`)),
  ).pieces;
  expect(piece.points.length).toBeLessThanOrEqual(200);
  expect(measureOutline(piece, 1)).toEqual([440, 400]);
});

describe('a table whose steps would pass 15', () => {
  const sizeNames = ['M', ...Array.from({ length: 19 }, (_, index) => `${index + 1}X`)];
  const rules = [0, 5].map((increment) =>
    sizeNames.map((_, index) => `${index * increment},0`).join(' '),
  );
  const draft = importDxfText(
    writeRectangleFile(),
    writeRuleTable(rules, { 'SIZE LIST': sizeNames.join(' ') }),
  );

  it('gets another base size and keeps the outline of the sample', () => {
    expect([draft.sizes[0].step, measureOutline(draft.pieces[0], -4)]).toEqual([-4, [200, 300]]);
  });

  it('is reported', () => {
    expect(draft.warnings[0]).toContain('The base size is 4X instead of the sample size M');
  });
});

it('reads a table in inches for a DXF in millimeters', () => {
  const table = writeRuleTable([ZERO_RULE, '-1,0 0,0 1,0'], { UNITS: 'ENGLISH' });
  expect(measureOutline(importDxfText(writeRectangleFile(), table).pieces[0], 1)).toEqual([
    225.4, 300,
  ]);
});

it('applies a unit override to the rules too', () => {
  const draft = importDxfText(writeRectangleFile(), SAMPLE_RUL, 10);
  expect(measureOutline(draft.pieces[0], 1)).toEqual([2125, 3000]);
});

it.each<[string, (text: string) => string]>([
  ['no commas', (text) => text.replace(/,/g, '')],
  ['the pairs on the rule line', (text) => text.replace(/(DELTA \d)\n/g, '$1 ')],
  ['no END', (text) => text.replace('END', '')],
  ['CRLF and blank lines', (text) => `\n${text}`.replace(/\n/g, '\r\n\r\n')],
  ['a wrapped size list', (text) => text.replace('S M L', 'S M\n L')],
  [
    'decimal commas',
    (text) => text.replace('-10, 0  0, 0  12.5, 0', '-10,00, 0,00  0,00, 0,00  12,50, 0,00'),
  ],
])('reads a table with %s', (_, changeText) => {
  expect(importDxfText(SAMPLE_DXF, changeText(SAMPLE_RUL))).toEqual(
    importDxfText(SAMPLE_DXF, SAMPLE_RUL),
  );
});

it.each([
  [
    'lacks a rule',
    writeRuleTable([ZERO_RULE]),
    'test.rul does not match the DXF: it has no rule 2, which Skirt uses.',
  ],
  [
    'has another sample size',
    writeRuleTable([ZERO_RULE, ZERO_RULE], { 'SAMPLE SIZE': 'L' }),
    'its sample size is L, and that of the DXF is M',
  ],
  [
    'ends inside a rule',
    writeRuleTable([ZERO_RULE, '-5,0 0,0']),
    'rule 2 has 4 numbers instead of 6',
  ],
  [
    'ends inside its last number',
    writeRuleTable([ZERO_RULE, '0,0 0,0 1.25,1.75']).slice(0, -6),
    'it ends inside a number',
  ],
  [
    'moves the sample size',
    writeRuleTable([ZERO_RULE, '0,0 5,0 10,0']),
    'rule 2 moves the sample size M',
  ],
  ['is empty', '', 'test.rul is not a grade rule table'],
])('rejects a table that %s', (_, table, expectedMessage) => {
  expect(() => importDxfText(SAMPLE_DXF, table)).toThrow(expectedMessage);
});
