import { runTaskSync } from '@utils/task';

import { listNumberReadings, type NumberFormat } from '../csvNumbers';
import { parseCsvTable } from '../csvTable';

function parseTable(text: string) {
  return runTaskSync(parseCsvTable({ name: 'table.csv', text }));
}

function parseTexts(text: string) {
  return parseTable(text).rows.map((row) => row.map((cell) => cell.text));
}

describe('parseCsvTable', () => {
  test.each([
    ['commas', 'a,b\n1,"x, y"\n'],
    ['semicolons', 'a;b\n1;x, y\n'],
    ['tabs', 'a\tb\n1\tx, y\n'],
    ['mixed line ends', 'a,b\r\n\r1,"x, y"\n'],
    ['no final line end', 'a,b\n1,"x, y"'],
    ['spaces after the separators', 'a, b\n1, "x, y"\n'],
    ['empty rows and columns', ',,\na,b,\n  \n1,"x, y",\n,,\n'],
  ])('reads a table with %s', (_, text) => {
    expect(parseTexts(text)).toEqual([
      ['a', 'b'],
      ['1', 'x, y'],
    ]);
  });

  test('finds semicolons among decimal commas under a title', () => {
    expect(parseTexts('Sizes, women\nS;88,5;70,5\n')).toEqual([
      ['Sizes, women'],
      ['S', '88,5', '70,5'],
    ]);
  });

  test('removes an apostrophe only before a formula character', () => {
    expect(parseTexts("'=A1,'70s\n")).toEqual([['=A1', "'70s"]]);
  });

  test('counts empty rows in the location of a cell', () => {
    expect(parseTable('a,b\n\n1,2\n').rows[1][1]).toEqual({
      text: '2',
      rowIndex: 2,
      columnIndex: 1,
    });
  });

  test.each([
    ['a,b\n1,"x', 'row 2 has a quotation mark that is not closed'],
    ['a,b,c\n1,2,3\n4,5', 'it ends in the middle of row 3'],
    [',,\n,,\n', 'has only empty cells'],
  ])('rejects %j', (text, expectedMessage) => {
    expect(() => parseTable(text)).toThrow(expectedMessage);
  });

  test('rejects more than 20,000 rows', () => {
    expect(() => parseTable('1,2\n'.repeat(20_001))).toThrow('has over 20,000 rows');
  });

  test.each([
    ['a;1,200;2,5\n', ','],
    ['a;1,200;2.5\n', '.'],
    ['a;1,200;2\n', null],
    ['a;2,5;2.5\n', null],
  ])('finds the decimal mark of %j', (text, expectedMark) => {
    expect(parseTable(text).decimalMark).toBe(expectedMark);
  });
});

describe('listNumberReadings', () => {
  const range = { min: -5000, max: 5000 };
  const unknownFormat: NumberFormat = { delimiter: ';', decimalMark: null };

  test.each([
    ['12,5', 12.5],
    ['−0.25', -0.25],
    ['.5', 0.5],
    ['0,125', 0.125],
    ['1.25E+02', 125],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1\u00A0200,5', 1200.5],
    ["1'200.5", 1200.5],
    ['１２', 12],
    ['31.125', 31.125],
  ])('reads %s as %d', (text, expectedValue) => {
    expect(listNumberReadings(text, unknownFormat, range)).toEqual([expectedValue]);
  });

  test.each([
    '',
    '-',
    'NaN',
    'Infinity',
    '#REF!',
    '12abc',
    '1.2.3',
    '0x10',
    '86-90',
    '12. Mai',
    '88¹',
  ])('finds no number in %j', (text) => {
    expect(listNumberReadings(text, unknownFormat, range)).toEqual([]);
  });

  test('gives both readings of 1,200 when nothing decides', () => {
    expect(listNumberReadings('1,200', unknownFormat, range)).toEqual([1200, 1.2]);
  });

  test.each([
    ['.', 1200],
    [',', 1.2],
  ] as const)('reads 1,200 by the decimal mark %j of the file', (decimalMark, expectedValue) => {
    expect(listNumberReadings('1,200', { delimiter: ';', decimalMark }, range)).toEqual([
      expectedValue,
    ]);
  });
});
