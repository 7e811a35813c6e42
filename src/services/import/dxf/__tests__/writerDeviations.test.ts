import { findOutlineProblem } from '@services/audit/outlineCheck';
import {
  buildRectangle,
  type Coordinates,
  RECTANGLE,
  writeAamaFile,
  writeBlock,
  writeLine,
  writePieceBlock,
  writePoints,
  writePolyline,
  writeRuleTable,
  writeSections,
  writeText,
} from '@test/dxfBuilders';
import {
  importBlocks,
  importDxfText,
  listCoordinates,
  listNames,
  listNotchCoordinates,
  measureOutline,
} from '@test/patternImports';

describe('an outline that retraces itself', () => {
  /** `text` lists further vertices of the rectangle's bottom edge, from right to left. */
  function importBottomEdge(text: string) {
    const vertices = text.split(' ').map((pair): Coordinates => {
      const [x, y] = pair.split(',').map(Number);
      return [x, y];
    });
    return importBlocks(
      writePieceBlock('Front', 'M', writePolyline(1, [...RECTANGLE, ...vertices])),
    ).pieces[0];
  }

  it.each([
    ['along an edge', '80,0 120,0'],
    ['past a corner', '-30,0'],
    ['in a slit', '100,0 100,5 100,0'],
    ['in a bent slit', '100,0 100,50 110,90 100,50 100,0'],
  ])('%s passes the outline check', (_, text) => {
    expect(findOutlineProblem(importBottomEdge(text), 0)).toBeNull();
  });

  it('has a notch at a short slit', () => {
    expect(listNotchCoordinates(importBottomEdge('100,0 100,5 100,0'))).toEqual([[100, 300]]);
  });

  it('has an internal line for a long slit', () => {
    expect(listCoordinates(importBottomEdge('100,0 100,90 100,0'), 0, 0)).toEqual([
      [100, 210],
      [100, 300],
    ]);
  });

  it('keeps a narrow dart', () => {
    expect(listCoordinates(importBottomEdge('100.5,0 100,90 99.5,0'))).toContainEqual([100, 210]);
  });
});

describe('a block with several pieces', () => {
  const { pieces } = importBlocks(
    writeBlock(
      'MERGED',
      writePolyline(1, RECTANGLE),
      writeText('Piece Name: Front'),
      writePoints(4, [500, 20]),
      writePolyline(1, buildRectangle(400, 60, 500)),
      writeText('Piece Name: Collar'),
    ),
  );

  it('gives each piece its own outline', () => {
    expect(pieces.map((piece) => [piece.name, ...measureOutline(piece)])).toEqual([
      ['Front', 200, 300],
      ['Collar', 400, 60],
    ]);
  });

  it('gives a piece the notch that precedes its boundary', () => {
    expect(listNotchCoordinates(pieces[1])).toEqual([[0, 40]]);
  });
});

it('reads only the sample size when no point refers to the rule table', () => {
  const dxf = writeAamaFile([writePieceBlock('Front', 'M', writePolyline(1, RECTANGLE))]);
  expect(importDxfText(dxf, writeRuleTable(['-5,0 0,0 5,0']))).toMatchObject({
    sizes: [{ name: 'M' }],
    warnings: ['No point of the DXF refers to a rule in test.rul, so it has only one size.'],
  });
});

it('ignores grade reference lines that would move stacked sizes apart', () => {
  const { pieces } = importBlocks(
    writePieceBlock('Front', 'M', writePolyline(1, RECTANGLE), writeLine(5, [0, 0], [90, 0])),
    writePieceBlock(
      'Front',
      'L',
      writePolyline(1, buildRectangle(210, 300)),
      writeLine(5, [-180, 0], [-90, 0]),
    ),
  );
  expect(pieces[0].points.map(({ rule }) => rule?.dxPerStepMm)).toEqual([0, 0, 10, 10]);
});

describe('sizes that lie side by side', () => {
  const SAMPLE_BLOCK = writePieceBlock(
    'Gore',
    'M',
    writePolyline(1, RECTANGLE.slice(0, 3)),
    writeLine(7, [20, 100], [20, 250]),
  );
  const [bottomLeft, topLeft, topRight, bottomRight] = buildRectangle(210, 310, 500);

  function importWithSize(vertices: Coordinates[], ...records: string[]) {
    return importBlocks(
      SAMPLE_BLOCK,
      writePieceBlock('Gore', 'L', writePolyline(1, vertices), ...records),
    );
  }

  it('are a nest when they have one orientation', () => {
    expect(listNames(importWithSize([bottomLeft, topLeft, topRight]).sizes)).toEqual(['M', 'L']);
  });

  it.each<[string, Coordinates[], string]>([
    ['is turned over', [bottomRight, topRight, topLeft], ''],
    ['is turned by 180 degrees', [topRight, bottomRight, bottomLeft], ''],
    ['has its grain across', [bottomLeft, topLeft, topRight], writeLine(7, [520, 290], [650, 290])],
  ])('are separate pieces when one %s', (_, vertices, grainline) => {
    expect(listNames(importWithSize(vertices, grainline).pieces)).toEqual(['Gore M', 'Gore L']);
  });
});

it('names a piece by the label that follows it, although that label starts on a neighbor', () => {
  const entities = [
    writePolyline(1, RECTANGLE),
    writeText('Piece Name: Front', [220, 30]),
    writePolyline(1, buildRectangle(400, 60, 210)),
    writeText('Piece Name: Collar', [300, 30]),
  ];
  expect(listNames(importDxfText(writeSections({ ENTITIES: entities })).pieces)).toEqual([
    'Front',
    'Collar',
  ]);
});
