import { computePerimeterMm } from '@services/grading/perimeter';
import {
  buildRectangle,
  RECTANGLE,
  writeBlock,
  writeLine,
  writePolyline,
  writeRecord,
  writeSections,
  writeText,
} from '@test/dxfBuilders';
import { importDxfText, listNames, measureOutline } from '@test/patternImports';

const DIAMETER = writeLine(0, [0, 0], [200, 0]);
const HALF_DISC_PERIMETER_MM = 200 + 100 * Math.PI;

/** Writes a record from groups in the form "code=value". */
function writeGroups(type: string, groups: string): string {
  return writeRecord(type, ...groups.split(/[ =]/));
}

function importEntities(...entities: string[]) {
  return importDxfText(writeSections({ ENTITIES: entities }));
}

it.each([
  [
    'a closed LWPOLYLINE',
    [writeGroups('LWPOLYLINE', '70=1 10=0 20=0 10=300 20=0 10=0 20=400')],
    1200,
  ],
  [
    'a bulge',
    [writeGroups('LWPOLYLINE', '70=1 10=0 20=0 10=200 20=0 42=1')],
    HALF_DISC_PERIMETER_MM,
  ],
  ['a CIRCLE', [writeGroups('CIRCLE', '10=5 20=5 40=150')], 300 * Math.PI],
  [
    'an ELLIPSE',
    [writeGroups('ELLIPSE', '10=0 20=0 11=0 21=200 40=0.5 41=0 42=6.283185307')],
    968.84,
  ],
  [
    'a LINE and an ARC',
    [DIAMETER, writeGroups('ARC', '10=100 20=0 40=100 50=0 51=180')],
    HALF_DISC_PERIMETER_MM,
  ],
  [
    'a LINE and a mirrored ARC',
    [DIAMETER, writeGroups('ARC', '10=-100 20=0 40=100 50=0 51=180 230=-1')],
    HALF_DISC_PERIMETER_MM,
  ],
  [
    'a LINE and a rational SPLINE',
    [
      writeLine(0, [200, 0], [0, 200]),
      writeGroups(
        'SPLINE',
        `71=2 40=0 40=0 40=0 40=1 40=1 40=1 41=1 41=${Math.SQRT1_2} 41=1 10=200 20=0 10=200 20=200 10=0 20=200`,
      ),
    ],
    200 * Math.SQRT2 + 100 * Math.PI,
  ],
])('reads the perimeter of %s', (_, entities, expectedMm) => {
  expect(importEntities(...entities).pieces.map((piece) => computePerimeterMm(piece, 0))).toEqual([
    expect.closeTo(expectedMm, 0),
  ]);
});

it('bends a positive bulge counterclockwise', () => {
  const { pieces } = importEntities(
    writeGroups('LWPOLYLINE', '70=1 10=0 20=0 42=0.2 10=200 20=0 10=200 20=300 10=0 20=300'),
  );
  expect(measureOutline(pieces[0])).toEqual([200, 320]);
});

describe('an inserted block', () => {
  const [piece] = importDxfText(
    writeSections({
      BLOCKS: [writeBlock('Cuff', writePolyline(0, RECTANGLE))],
      ENTITIES: [writeGroups('INSERT', '2=Cuff 10=0 20=0 41=2 42=2 50=90')],
    }),
  ).pieces;

  it('is scaled and rotated', () => {
    expect(measureOutline(piece)).toEqual([600, 400]);
  });

  it('gives the piece its name', () => {
    expect(piece.name).toBe('Cuff');
  });
});

it('rejects a block that contains itself', () => {
  const insert = writeGroups('INSERT', '2=Loop');
  expect(() =>
    importDxfText(writeSections({ BLOCKS: [writeBlock('Loop', insert)], ENTITIES: [insert] })),
  ).toThrow('a block contains itself');
});

it('skips a layer that is turned off', () => {
  const dxf = writeSections({
    TABLES: [writeGroups('LAYER', '2=Old 62=-7')],
    ENTITIES: [
      writePolyline('Old', buildRectangle(400, 90, 500)),
      writePolyline('Back', RECTANGLE),
    ],
  });
  expect(listNames(importDxfText(dxf).pieces)).toEqual(['Back']);
});

it.each([
  ['centimeters', 5, [2000, 3000]],
  ['meters, which would make the piece implausibly large', 6, [200, 300]],
])('handles a header that names %s', (_, unitCode, expectedSize) => {
  const dxf = writeSections({
    HEADER: [`9\n$INSUNITS\n70\n${unitCode}\n`],
    ENTITIES: [writePolyline(0, RECTANGLE)],
  });
  expect(measureOutline(importDxfText(dxf).pieces[0])).toEqual(expectedSize);
});

it('reads a nest in centimeters that has one layer per size', () => {
  const { pieces, sizes } = importEntities(
    ...['S', 'M', 'L'].flatMap((sizeName, index) => [
      writePolyline(index + 1, buildRectangle(19 + index, 30)),
      writeText('Piece Name: Front', [5, 20], index + 1),
      writeText(`Size: ${sizeName}`, [5, 18], index + 1),
    ]),
  );
  expect([listNames(sizes), pieces.map((piece) => measureOutline(piece, 1))]).toEqual([
    ['S', 'M', 'L'],
    [[210, 300]],
  ]);
});
