import type { SizeChartOptions } from '@app-types/csvImport';
import { joinLines } from '@test/importFiles';
import { runTaskSync } from '@utils/task';

import { parseCsvTable } from '../../csv/csvTable';
import { recognizeField } from '../headings';
import { createSizeChartDraft, DEFAULT_CHART_OPTIONS } from '../sizeChartDraft';

function readChart(lines: readonly string[], options: Partial<SizeChartOptions> = {}) {
  const table = runTaskSync(parseCsvTable({ name: 'sizes.csv', text: joinLines(...lines) }));
  return createSizeChartDraft(table, { ...DEFAULT_CHART_OPTIONS, ...options });
}

/** Name, step, bust and waist of each size. */
function readSizes(lines: readonly string[], options?: Partial<SizeChartOptions>) {
  return readChart(lines, options).sizes.map(({ name, step, bustMm, waistMm }) => [
    name,
    step,
    bustMm,
    waistMm,
  ]);
}

describe('layout', () => {
  test.each([
    ['sizes in rows', ['Size,Bust (cm),Waist (cm)', 'S,88.5,70', 'M,92,74']],
    ['sizes in columns', ['Size,S,M', 'Bust (cm),88.5,92', 'Waist (cm),70,74']],
    ['an empty corner cell', [';S;M', 'Tour de poitrine;88,5;92', 'Tour de taille;70;74']],
    ['a title above rows', ['Size chart', '', 'SIZE,WAIST,CHEST', 'S,70,88.5', 'M,74,92']],
    [
      'details above columns',
      ['Size chart', 'Season,Spring', '', 'Measurement,S,M', 'Bust,88.5,92', 'Waist,70,74'],
    ],
    ['details above an empty corner cell', ['Style,12', ',S,M', 'Bust,88.5,92', 'Waist,70,74']],
    ['a row of units', ['Size,Bust,Waist', ',cm,mm', 'S,88.5,700', 'M,92,740']],
    ['units in the cells', ['Size,Bust,Waist', 'S,88.5 cm,700mm', 'M,92 cm,740mm']],
    [
      'a total and a note',
      ['Size,Bust,Waist', 'S,88.5,70', 'M,92,74', 'Total,180.5,144', 'Check on a sample'],
    ],
    [
      'code and tolerance columns',
      ['Code,Point of measure,Tol,S,M', 'A,Bust,1,88.5,92', 'B,Waist,1,70,74'],
    ],
    ['the largest size first', ['Size,Bust,Waist', 'M,92,74', 'S,88.5,70']],
    [
      'another table below',
      ['Size,Bust,Waist', 'S,88.5,70', 'M,92,74', 'Size,Waist,Bust', 'L,78,96'],
    ],
  ])('a chart with %s gives its sizes', (_, lines) => {
    expect(readSizes(lines)).toEqual([
      ['S', -1, 885, 700],
      ['M', 0, 920, 740],
    ]);
  });

  test.each([
    ['2XL,L,M,S,XL,XS', 'XS,S,M,L,XL,2XL'],
    ['14,12,10', '10,12,14'],
    ['18,24,2,3', '18,24,2,3'],
  ])('the names %s without measurements are ordered as %s', (names, expectedNames) => {
    expect(
      readChart([`Size,${names}`])
        .sizes.map(({ name }) => name)
        .join(),
    ).toBe(expectedNames);
  });

  test('00 and 0 are different sizes', () => {
    expect(readChart(['Size,Bust', '00,31', '0,32']).sizes.map(({ name }) => name)).toEqual([
      '00',
      '0',
    ]);
  });

  test('a dash or a blank is no measurement', () => {
    expect(readSizes(['Size,Bust,Waist', 'S,-,', 'M,92,n/a'])).toEqual([
      ['S', -1, null, null],
      ['M', 0, 920, null],
    ]);
  });

  test('a step column gives the steps', () => {
    expect(readChart(['Size,Step', 'M,-2', 'XL,0']).sizes.map(({ step }) => step)).toEqual([-2, 0]);
  });

  test('a chosen base size is at step 0', () => {
    const { sizes } = readChart(['Size,Bust', 'S,88', 'M,92', 'L,96'], { baseSizeName: 'S' });
    expect(sizes.map(({ step }) => step)).toEqual([0, 1, 2]);
  });

  test('a range is listed as changed', () => {
    expect(readChart(['Size,Bust cm', 'M,86-90']).warnings).toEqual([
      'Each range was read as its midpoint: 86-90.',
    ]);
  });

  test('unknown columns are listed as left out', () => {
    expect(readChart(['Size,Bust mm,Inseam', 'M,920,780']).warnings).toEqual(['Left out: Inseam.']);
  });
});

describe('headings', () => {
  test.each([
    ['CHEST (C)', 'bustMm'],
    ['Chest / Bust', 'bustMm'],
    ['Bust girth in inches', 'bustMm'],
    ['Hüftumfang', 'hipMm'],
    ['backLengthMm', 'backLengthMm'],
    ['Nape to waist', 'backLengthMm'],
    ['Größe', 'name'],
    ['胸围cm', 'bustMm'],
  ])('%s is %s', (heading, expectedField) => {
    expect(recognizeField(heading)).toBe(expectedField);
  });

  test.each([
    'Half chest',
    '1/2 chest',
    'Chest (½)',
    'Chest width',
    'High bust',
    'Waist to hip',
    'Body length',
    'Waist perimeter_mm',
  ])('%s is not taken for a body measurement', (heading) => {
    expect(recognizeField(heading)).toBeUndefined();
  });

  test('Name holds the size names when no heading says Size', () => {
    expect(readSizes(['Name,Bust', 'Medium,92'])).toEqual([['Medium', 0, 920, null]]);
  });

  const foreignLines = ['Koko,Rinta,Vyötärö', 'Pieni,88,70', 'Suuri,96,78'];

  test('unknown headings ask for the size names', () => {
    expect(readChart(foreignLines).problem?.kind).toBe('mapping');
  });

  test('a chosen mapping reads unknown headings', () => {
    const mapping = { name: 0, bustMm: 1, waistMm: 2, hipMm: null, backLengthMm: null, step: null };
    expect(readSizes(foreignLines, { mapping })).toEqual([
      ['Pieni', 0, 880, 700],
      ['Suuri', 1, 960, 780],
    ]);
  });
});

describe('unit', () => {
  test.each([
    ['920', 920],
    ['92', 920],
    ['36', 914.4],
    ['36 1/2', 927.1],
    ['36½"', 927.1],
    ['"1,020"', 1020],
    ['86-90', 880],
    ['86 – 90 cm', 880],
    ['86cm~90cm', 880],
    ['"86,5-90,5"', 885],
    ['35 to 37', 914.4],
    ['35"-37"', 914.4],
    ['35 1/2-36 1/2', 914.4],
    ['36-1/2', 927.1],
  ])('a bust of %s is %d mm', (text, expectedMm) => {
    expect(readChart(['Size,Bust', `M,${text}`]).sizes[0].bustMm).toBe(expectedMm);
  });

  const ambiguousLines = ['Size,Chest', 'S,44', 'M,46'];

  test('is asked for when centimeters and inches both fit', () => {
    expect(readChart(ambiguousLines)).toMatchObject({ sizes: [], problem: { kind: 'unit' } });
  });

  test('is taken from a note', () => {
    expect(readChart(['All measurements in inches', ...ambiguousLines]).unit).toBe('in');
  });

  test('is not taken from a note that the measurements contradict', () => {
    expect(readChart(['Size,Bust', 'S,34', 'M,36', 'Height is in cm']).problem?.kind).toBe('unit');
  });

  test('a chosen unit overrides the heading', () => {
    expect(readChart(['Size,Bust (mm)', 'M,92'], { unit: 'cm' }).sizes[0].bustMm).toBe(920);
  });

  test('flat measurements double the girths and not the back length', () => {
    const { sizes } = readChart(['Size,Chest,Back length', 'M,46,41'], {
      unit: 'cm',
      isMeasuredFlat: true,
    });
    expect(sizes[0]).toMatchObject({ bustMm: 920, backLengthMm: 410 });
  });
});

describe('several charts', () => {
  const lines = [
    'Range,Size,Bust',
    'Women,S,88',
    'Women,M,92',
    'Men,S,96',
    'Men,M,100',
    'Teen,12,76',
    'Teen,14,80',
  ];

  test('are offered by their descriptors', () => {
    expect(readChart(lines)).toMatchObject({
      problem: { kind: 'chart' },
      chartLabels: ['Women · S–M', 'Men · S–M', 'Teen · 12–14'],
    });
  });

  test('only the chosen chart is read', () => {
    expect(readSizes(lines, { chartIndex: 1 })).toEqual([
      ['S', -1, 960, null],
      ['M', 0, 1000, null],
    ]);
  });

  test.each(['Size', ''])('stacked in columns under the corner cell %j are not mixed', (corner) => {
    const stackedLines = [`${corner},S,M`, 'Bust,88,92', `${corner},4,6`, 'Waist,54,56'];
    expect(readSizes(stackedLines)).toEqual([
      ['S', -1, 880, null],
      ['M', 0, 920, null],
    ]);
  });
});

test.each([
  [['Size,Bust', 'S,88', 'M,about 92'], 'Cell B3 (Bust) has “about 92”'],
  [['Size,S,M', 'Bust,88,90-86'], 'Cell C2 (Bust) has “90-86”'],
  [['Size,Bust', 'M,12-40'], 'Cell B2 (Bust) has “12-40”'],
  [['Size,Bust', 'M,34in-36cm'], 'Cell B2 (Bust) has “34in-36cm”'],
  [['Size,Bust (in)', 'M,36/38'], 'Cell B2 (Bust) has “36/38”'],
  [['Size,Bust (cm)', 'M,920'], 'not a body measurement in centimeters'],
  [['Size,Bust', 'S,88', ',92'], 'Cell A3 (Size name) is empty'],
  [['Size,Bust', '0,80', '0,84', '2,88'], 'Cells A2 and A3 both name the size “0”'],
  [['Size,Bust,Waist', 'S,88,5,70'], 'Row 2 has more cells than the header'],
  [['Size,Step', 'S,0.5'], 'It needs a whole number'],
  [['Size,Bust,Waist'], 'No sizes were found in sizes.csv'],
])('%j gets a message that names the cause', (lines, expectedMessage) => {
  expect(readChart(lines).problem?.message).toContain(expectedMessage);
});
