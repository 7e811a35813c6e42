import {
  buildRectangle,
  type Coordinates,
  writeBlock,
  writeLine,
  writePieceBlock,
  writePoints,
  writePolyline,
  writeRuleTable,
} from '@test/dxfBuilders';
import { NEST_DXF, SAMPLE_DXF, SAMPLE_RUL } from '@test/fixtures/patternFiles';
import {
  importBlocks,
  importDxfText,
  listNames,
  listNotchCoordinates,
  measureOutline,
} from '@test/patternImports';

const SIZE_NAMES = ['S', 'M', 'L'];

function writeSize(
  name: string,
  sizeName: string,
  vertices: readonly Coordinates[],
  ...records: string[]
): string {
  return writePieceBlock(name, sizeName, writePolyline(1, vertices), ...records);
}

/** Rectangles in S, M and L that are 190, 200 and 210 wide. */
function writeSizes(getName: (sizeName: string, index: number) => string, height = 300): string[] {
  return SIZE_NAMES.map((sizeName, index) =>
    writeSize(getName(sizeName, index), sizeName, buildRectangle(190 + 10 * index, height)),
  );
}

it('gives the same points and rules as the sample size with its table', () => {
  const [nestPiece, samplePiece] = [
    importDxfText(NEST_DXF),
    importDxfText(SAMPLE_DXF, SAMPLE_RUL),
  ].map(({ pieces }) =>
    pieces[0].points.map(({ xMm, yMm, rule }) => [xMm, yMm, rule?.dxPerStepMm, rule?.breaks]),
  );
  expect(nestPiece).toEqual(samplePiece);
});

it('states the largest deviation from the file', () => {
  expect(importDxfText(NEST_DXF).warnings).toEqual([
    expect.stringContaining('The largest deviation from the file is 0.00 mm.'),
  ]);
});

it('aligns the sizes on their grade reference lines', () => {
  const { pieces } = importBlocks(
    writeSize('Front', 'M', buildRectangle(200, 300), writeLine(5, [0, 50], [90, 50])),
    writeSize('Front', 'L', buildRectangle(210, 300, -5), writeLine(5, [-5, 50], [85, 50])),
  );
  expect(pieces[0].points.map(({ rule }) => rule?.dxPerStepMm)).toEqual([0, 0, 10, 10]);
});

it.each<[string, (vertices: Coordinates[]) => Coordinates[]]>([
  ['starts at another corner', (vertices) => [...vertices.slice(2), ...vertices.slice(0, 2)]],
  ['runs in the other direction', (vertices) => vertices.reverse()],
  ['has more vertices', (vertices) => [...vertices, [120, 0], [60, 0]]],
])('pairs the corners of a size that %s', (_, changeVertices) => {
  const { pieces } = importBlocks(
    writeSize('Front', 'M', buildRectangle(200, 300)),
    writeSize('Front', 'L', changeVertices(buildRectangle(210, 300))),
  );
  expect(pieces[0].points.map(({ rule }) => rule?.dxPerStepMm)).toEqual([0, 0, 10, 10]);
});

it.each<[string, Coordinates[]]>([
  ['lacks', buildRectangle(200, 300)],
  ['has on top of a corner', [...buildRectangle(200, 300), [200, 0]]],
])('keeps a vertex of a size that the sample %s', (_, sampleVertices) => {
  const { pieces } = importBlocks(
    writeSize('Front', 'M', sampleVertices),
    writeSize('Front', 'L', [...buildRectangle(200, 300), [150, -12]]),
  );
  expect([measureOutline(pieces[0], 0), measureOutline(pieces[0], 1)]).toEqual([
    [200, 300],
    [200, 312],
  ]);
});

it('grades a notch that slides along its edge', () => {
  const { pieces } = importBlocks(
    writeSize('Front', 'M', buildRectangle(200, 300), writePoints(4, [200, 100])),
    writeSize('Front', 'L', buildRectangle(210, 300), writePoints(4, [210, 130])),
  );
  expect(listNotchCoordinates(pieces[0], 1)).toEqual([[210, 170]]);
});

describe('grouping blocks into pieces', () => {
  const [tallBlocks, shortBlocks] = [300, 150].map((height) => writeSizes(() => 'noname', height));

  it.each([
    ['one name, ordered by piece', [...tallBlocks, ...shortBlocks]],
    [
      'one name, ordered by size',
      tallBlocks.flatMap((block, index) => [block, shortBlocks[index]]),
    ],
    [
      'the size in each name',
      [...writeSizes((size) => `SLEEVE-${size}`), ...writeSizes((size) => `COLLAR-${size}`, 150)],
    ],
    [
      'a number for each block',
      [
        ...writeSizes((_, index) => `part ${index}`),
        ...writeSizes((_, index) => `part ${index + 3}`, 150),
      ],
    ],
  ])('separates two pieces with %s', (_, blocks) => {
    expect(importBlocks(...blocks).pieces.map((piece) => measureOutline(piece, 1))).toEqual([
      [210, 300],
      [210, 150],
    ]);
  });

  it('takes the sizes and the name from the block names when there is no text', () => {
    const draft = importBlocks(
      ...SIZE_NAMES.map((size, index) =>
        writeBlock(`SLEEVE_${size}`, writePolyline(1, buildRectangle(190 + 10 * index, 300))),
      ),
    );
    expect([listNames(draft.pieces), listNames(draft.sizes)]).toEqual([['SLEEVE'], SIZE_NAMES]);
  });

  describe('a piece that exists in one size only', () => {
    const { pieces, warnings } = importBlocks(
      ...tallBlocks,
      writeSize('Pocket', 'M', buildRectangle(90, 120)),
    );

    it('is the same in the other sizes', () => {
      expect(measureOutline(pieces[1], 1)).toEqual([90, 120]);
    });

    it('is reported', () => {
      expect(warnings).toContain('Pocket: not graded in the file, so all sizes are the same.');
    });
  });

  it('reports a piece that lacks a size', () => {
    const { warnings } = importBlocks(...tallBlocks, ...writeSizes(() => 'Yoke').slice(0, 2));
    expect(warnings).toContain('Yoke: missing in L, where the nearest size is repeated.');
  });

  it.each([[[1, 0, 2]], [[2, 1, 0]]])('orders the sizes from blocks in the order %j', (order) => {
    expect(listNames(importBlocks(...order.map((index) => tallBlocks[index])).sizes)).toEqual(
      SIZE_NAMES,
    );
  });
});

it('rejects more than 30 sizes', () => {
  const blocks = Array.from({ length: 31 }, (_, index) =>
    writeSize('Front', `${index}`, buildRectangle(200 + index, 300)),
  );
  expect(() => importBlocks(...blocks)).toThrow(
    'This pattern has 31 sizes. A style can have at most 30 sizes.',
  );
});

it('rejects a rule table for other sizes', () => {
  expect(() => importDxfText(NEST_DXF, writeRuleTable([], { 'SIZE LIST': 'M XL' }))).toThrow(
    'its size list lacks S and L',
  );
});
