import { findOutlineProblem } from '@services/audit/outlineCheck';
import { getFoldLines } from '@services/grading/folds';
import { flattenOutline } from '@services/grading/outline';
import { countCurvePoints } from '@services/records/lookup';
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
  writeText,
} from '@test/dxfBuilders';
import { SAMPLE_DXF } from '@test/fixtures/patternFiles';
import {
  importDxfText,
  listCoordinates,
  listNames,
  listNotchCoordinates,
  measureOutline,
} from '@test/patternImports';
import { measureMaxDistanceMm } from '@test/referenceGeometry';

const BOUNDARY = writePolyline(1, RECTANGLE);

function importBlock(...records: string[]) {
  const draft = importDxfText(writeAamaFile([writePieceBlock('Front', 'M', ...records)]));
  return { ...draft, piece: draft.pieces[0] };
}

describe('the outline', () => {
  it('moves to the origin with y pointing down', () => {
    const { piece } = importBlock(
      writePolyline(1, [
        [1000, 500],
        [1000, 800],
        [1200, 500],
      ]),
    );
    expect(listCoordinates(piece)).toEqual([
      [0, 300],
      [0, 0],
      [200, 300],
    ]);
  });

  it('is concatenated from one polyline per edge', () => {
    const edges = RECTANGLE.map((start, index) =>
      writePolyline(1, [start, RECTANGLE[(index + 1) % 4]], 0),
    );
    expect(importBlock(...edges).piece).toEqual(importBlock(BOUNDARY).piece);
  });

  it('is joined from edges in any order and direction', () => {
    const edges = [
      [0, 1],
      [3, 2],
      [0, 3],
      [2, 1],
    ].map(([from, to]) => writeLine(1, RECTANGLE[from], RECTANGLE[to]));
    const { piece } = importBlock(...edges);
    expect([piece.points.length, findOutlineProblem(piece, 0)]).toEqual([4, null]);
  });

  it('has named points without rules at its real corners only', () => {
    const hem = [10, 20, 30].map((x): Coordinates => [200 - x, -0.1]);
    const { piece } = importBlock(writePolyline(1, [...RECTANGLE, ...hem]));
    expect(piece.points.map(({ rule }) => rule)).toEqual([null, null, null, null]);
    expect(piece.points[3].edgeToNext.curvePoints).toHaveLength(3);
  });

  it('loses a backward step under 0.5 mm', () => {
    const { piece, warnings } = importBlock(writePolyline(1, [...RECTANGLE, [100, 0], [100.3, 0]]));
    expect(findOutlineProblem(piece, 0)).toBeNull();
    expect(warnings).toEqual(['Front: backward steps under 0.5 mm were removed from the outline.']);
  });

  it('loses a loop under 0.5 mm at a corner', () => {
    const { piece } = importBlock(
      writePolyline(1, [
        [0, 0],
        [0, 300],
        [200.2, 300],
        [200, 300.2],
        [200, 0],
      ]),
    );
    expect(findOutlineProblem(piece, 0)).toBeNull();
  });

  it('follows the validation curve between sparse curve points', () => {
    const arc = Array.from({ length: 61 }, (_, index): Coordinates => [
      200 * Math.cos((index * Math.PI) / 120),
      200 * Math.sin((index * Math.PI) / 120),
    ]);
    const { piece } = importBlock(
      writePolyline(1, [[0, 0], arc[0], arc[30], arc[60]]),
      writePoints(3, arc[30]),
      writePolyline(84, [[0, 0], ...arc]),
    );
    const expectedPositions = arc.map(([x, y]) => ({ xMm: x, yMm: 200 - y }));
    expect(measureMaxDistanceMm(expectedPositions, flattenOutline(piece, 0).vertices)).toBeLessThan(
      0.25,
    );
  });

  it('stays straight along a long run between two curve points', () => {
    const top: Coordinates[] = [
      [3, 297],
      [10, 300],
      [190, 300],
      [197, 297],
    ];
    const { piece } = importBlock(
      writePolyline(1, [[0, 0], [0, 290], ...top, [200, 290], [200, 0]]),
      writePoints(3, ...top),
    );
    expect(measureOutline(piece)).toEqual([200, 300]);
  });

  it('is thinned to the limit on curve points', () => {
    const circle = Array.from({ length: 3000 }, (_, index): Coordinates => [
      300 * Math.cos((index * Math.PI) / 1500),
      300 * Math.sin((index * Math.PI) / 1500),
    ]);
    const { piece } = importBlock(writePolyline(1, circle));
    expect(countCurvePoints(piece)).toBeLessThanOrEqual(2000);
    expect(measureOutline(piece)).toEqual([600, 600]);
  });
});

describe('notches', () => {
  it.each([
    ['a point in the middle of an edge', writePoints(4, [200, 100])],
    ['a T notch on layer 80', writePoints(80, [200, 100])],
    ['a point that is repeated on the sew line', writePoints(4, [200, 100], [190, 100])],
    ['a line that starts on the sew line', writeLine(4, [190, 100], [185, 100])],
    [
      'a V of two lines',
      writeLine(4, [200, 97], [194, 100]) + writeLine(4, [194, 100], [200, 103]),
    ],
  ])('reads one notch from %s', (_, records) => {
    const { piece, warnings } = importBlock(BOUNDARY, records);
    expect([listNotchCoordinates(piece), warnings]).toEqual([[[200, 200]], []]);
  });

  it('reports a notch that is not on the cut line', () => {
    expect(importBlock(BOUNDARY, writePoints(4, [100, 100])).warnings).toEqual([
      'Front: left out 1 notch that is not on the cut line.',
    ]);
  });
});

describe('the mirror line', () => {
  it('becomes a fold on its edge', () => {
    const { piece } = importBlock(BOUNDARY, writeLine(6, [0, 300], [0, 0]));
    expect(getFoldLines(piece, 0)).toEqual([
      { start: { xMm: 0, yMm: 300 }, end: { xMm: 0, yMm: 0 } },
    ]);
  });

  it('stays straight through a rounded notch position', () => {
    const { piece } = importBlock(
      writePolyline(1, [[0, 0], [0.05, 120], ...RECTANGLE.slice(1)]),
      writePoints(4, [0.05, 120]),
      writeLine(6, [0, 0], [0, 300]),
    );
    expect([listNotchCoordinates(piece), findOutlineProblem(piece, 0)]).toEqual([[[0, 180]], null]);
  });

  it('becomes an internal line when it crosses the piece', () => {
    const { piece } = importBlock(BOUNDARY, writeLine(6, [100, 0], [100, 300]));
    expect([getFoldLines(piece, 0), piece.markings[0].kind]).toEqual([[], 'internalLine']);
  });
});

describe('the seam allowance', () => {
  it.each([14, 8, 0])('is included when layer %i holds a sew line', (layer) => {
    const { piece, isAllowanceUnknown } = importBlock(
      BOUNDARY,
      writePolyline(layer, buildRectangle(180, 280, 10, 10)),
    );
    expect([piece.isAllowanceIncluded, piece.markings[0].kind, isAllowanceUnknown]).toEqual([
      true,
      'sewLine',
      false,
    ]);
  });

  it('is unknown when the file has no sew line', () => {
    expect(importBlock(BOUNDARY).isAllowanceUnknown).toBe(true);
  });
});

it('reads the grainline', () => {
  const [piece] = importDxfText(SAMPLE_DXF).pieces;
  expect(piece.grainline).toEqual({ start: { xMm: 50, yMm: 250 }, end: { xMm: 50, yMm: 50 } });
});

it('reads the markings', () => {
  const [piece] = importDxfText(SAMPLE_DXF).pieces;
  expect(listNames(piece.markings)).toEqual(['Sew line 1', 'Drill hole 1', 'Internal line 1']);
});

describe('text', () => {
  it.each([
    ['Quantity: 1,1', 2, true],
    ['QUANTITY:0,2', 2, false],
    ['Fabric, Cut 4', 4, false],
    ['Quantity: 0', 1, false],
  ])('reads "%s"', (text, cutQuantity, mirrored) => {
    expect(importBlock(BOUNDARY, writeText(text)).piece).toMatchObject({ cutQuantity, mirrored });
  });

  it('numbers a repeated name without taking the name of another piece', () => {
    const blocks = ['Yoke', 'YOKE', 'Yoke 2'].map((name) => writePieceBlock(name, 'M', BOUNDARY));
    expect(listNames(importDxfText(writeAamaFile(blocks)).pieces)).toEqual([
      'Yoke',
      'YOKE 3',
      'Yoke 2',
    ]);
  });

  it.each([
    ['the block name', writeBlock('POCKET', BOUNDARY), 'POCKET'],
    ['Unicode escapes', writePieceBlock('\\U+00C4rmel', 'M', BOUNDARY), 'Ärmel'],
    ['undecoded characters', writePieceBlock('\uFFFD\uFFFD', 'M', BOUNDARY), '\uFFFD\uFFFD'],
  ])('names a piece with %s', (_, block, expectedName) => {
    expect(importDxfText(writeAamaFile([block])).pieces[0].name).toBe(expectedName);
  });
});

it('marks a name that decoded only by chance in a file of another encoding', () => {
  const blocks = ['\uFFFD', '˫'].map((name) => writePieceBlock(name, 'M', BOUNDARY));
  expect(importDxfText(writeAamaFile(blocks)).pieces[1].name).toContain('\uFFFD');
});

describe('units', () => {
  const blocks = [writePieceBlock('Front', 'M', writePolyline(1, buildRectangle(10, 20)))];

  it('reads ENGLISH as inches', () => {
    expect(
      measureOutline(importDxfText(writeAamaFile(blocks, { Units: 'ENGLISH' })).pieces[0]),
    ).toEqual([254, 508]);
  });

  it('applies an override', () => {
    const draft = importDxfText(writeAamaFile(blocks), undefined, 10);
    expect([draft.fileUnit, measureOutline(draft.pieces[0])]).toEqual(['mm', [100, 200]]);
  });

  it('asks when the unit is missing and the dimensions fit several', () => {
    expect(importDxfText(writeAamaFile(blocks, { Units: '' })).fileUnit).toBe('unknown');
  });
});
