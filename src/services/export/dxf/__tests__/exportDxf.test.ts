import { strFromU8, unzipSync } from 'fflate';

import type { Position } from '@app-types/geometry';
import type { Piece, StyleTree } from '@app-types/style';
import { auditStyle } from '@services/audit/auditStyle';
import { computeCutLine } from '@services/cutLine/cutLine';
import { computePathBounds, flattenPath } from '@services/geometry/paths';
import { isCutOnFold } from '@services/grading/folds';
import { gradePiece } from '@services/grading/gradePiece';
import { flattenOutline } from '@services/grading/outline';
import { drawPiece } from '@services/nest/pieceDrawing';
import { loadExampleStyle } from '@services/styleFile/example';
import { buildPiece, buildPoints, buildRule, buildTriangleStyle } from '@test/builders';
import { buildDraftTree, importDxfText, listCoordinates } from '@test/patternImports';
import { measureMaxDistanceMm } from '@test/referenceGeometry';
import { runTaskSync } from '@utils/task';

import { generateStyle } from '../../../../../dev/seeds/generatedStyles';
import { DEFAULT_DXF_OPTIONS, type DxfOptions, exportDxf } from '../exportDxf';

const CREATED_AT = new Date(2027, 0, 9, 14, 5);

function exportTexts(tree: StyleTree, options = DEFAULT_DXF_OPTIONS): [string, string?] {
  const { content } = runTaskSync(exportDxf(tree, options, CREATED_AT));
  if (typeof content === 'string') return [content];
  const [dxf, ruleTable] = Object.values(unzipSync(content));
  return [strFromU8(dxf), strFromU8(ruleTable)];
}

function buildTriangleWith(fields: Partial<Piece>): StyleTree {
  const tree = buildTriangleStyle();
  return { ...tree, pieces: [{ ...tree.pieces[0], isAllowanceIncluded: true, ...fields }] };
}

/** An import starts the base size's cut line at the origin. */
function moveToImportOrigin(piece: Piece, positions: readonly Position[]): Position[] {
  const { minXMm, minYMm } = computePathBounds(computeCutLine(piece, 0));
  return positions.map(({ xMm, yMm }) => ({ xMm: xMm - minXMm, yMm: yMm - minYMm }));
}

function measureDeviationMm(first: readonly Position[], second: readonly Position[]): number {
  return Math.max(measureMaxDistanceMm(first, second), measureMaxDistanceMm(second, first));
}

describe.each<DxfOptions & { toleranceMm: number }>([
  { standard: 'astm', grading: 'ruleTable', toleranceMm: 0.3 },
  { standard: 'aama', grading: 'ruleTable', toleranceMm: 0.3 },
  { standard: 'astm', grading: 'nest', toleranceMm: 0.2 },
  { standard: 'aama', grading: 'nest', toleranceMm: 0.2 },
])('the example as $standard with $grading, imported again', ({ toleranceMm, ...options }) => {
  const example = loadExampleStyle();
  const draft = importDxfText(...exportTexts(example, options));

  function measureAllSizes(
    measure: (piece: Piece, importedPiece: Piece, step: number) => number,
  ): number {
    return Math.max(
      ...example.pieces.flatMap((piece, index) =>
        example.sizes.map(({ step }) => measure(piece, draft.pieces[index], step)),
      ),
    );
  }

  it(`has every cut line within ${toleranceMm} mm`, () => {
    const deviationMm = measureAllSizes((piece, importedPiece, step) =>
      measureDeviationMm(
        moveToImportOrigin(piece, computeCutLine(piece, step).nodes),
        flattenOutline(importedPiece, step).vertices,
      ),
    );
    expect(deviationMm).toBeLessThan(toleranceMm);
  });

  it('has every graded point within 0.2 mm of the cut line', () => {
    const deviationMm = measureAllSizes((piece, importedPiece, step) =>
      measureMaxDistanceMm(
        gradePiece(importedPiece, step).outline.points,
        moveToImportOrigin(piece, computeCutLine(piece, step).nodes),
      ),
    );
    expect(deviationMm).toBeLessThan(0.2);
  });

  it(`has every sew line within ${toleranceMm} mm`, () => {
    const deviationMm = measureAllSizes((piece, importedPiece, step) =>
      measureMaxDistanceMm(
        moveToImportOrigin(piece, flattenOutline(piece, step).vertices),
        flattenPath(gradePiece(importedPiece, step).markings[0]).vertices,
      ),
    );
    expect(deviationMm).toBeLessThan(toleranceMm);
  });

  it('has every notch within 0.2 mm', () => {
    const deviationMm = measureAllSizes((piece, importedPiece, step) => {
      const [expected, actual] = [piece, importedPiece].map((drawnPiece) =>
        drawPiece(drawnPiece, step, 'cut').notches.map(({ nodes }) => nodes[0]),
      );
      const distancesMm = moveToImportOrigin(piece, expected).map(({ xMm, yMm }) =>
        Math.min(...actual.map((notch) => Math.hypot(notch.xMm - xMm, notch.yMm - yMm))),
      );
      return Math.max(...distancesMm);
    });
    expect(deviationMm).toBeLessThan(0.2);
  });

  it('keeps the sizes, names, quantities, folds and grainlines', () => {
    const [actual, expected] = [draft, example].map(({ pieces, sizes }) => [
      sizes.map(({ name, step }) => [name, step]),
      pieces.map((piece) => [
        piece.name,
        piece.cutQuantity,
        piece.mirrored,
        isCutOnFold(piece),
        piece.grainline !== null,
      ]),
    ]);
    expect(actual).toEqual(expected);
  });

  it('passes the audit', () => {
    expect(runTaskSync(auditStyle(buildDraftTree(draft))).status).toBe('pass');
  });
});

it('puts a DXF and a RUL of the same name in one zip by default', () => {
  const { name, content } = runTaskSync(
    exportDxf(buildTriangleStyle(), DEFAULT_DXF_OPTIONS, CREATED_AT),
  );
  expect([name, Object.keys(unzipSync(content as Uint8Array))]).toEqual([
    'Bodice-astm.zip',
    ['Bodice.dxf', 'Bodice.rul'],
  ]);
});

it('writes each distinct movement once, as offsets from the sample size', () => {
  expect(
    exportTexts(buildTriangleWith({}), { standard: 'aama', grading: 'ruleTable' })[1]?.split(
      '\r\n',
    ),
  ).toEqual([
    'ANSI/AAMA VERSION: 1.0.0',
    'AUTHOR: Sizerun',
    'CREATION DATE: 09-01-2027',
    'CREATION TIME: 14:05',
    'UNITS: METRIC',
    'GRADE RULE TABLE: Bodice',
    'NUMBER OF SIZES: 3',
    'SIZE LIST: S M L',
    'SAMPLE SIZE: M',
    'RULE: DELTA 1',
    '  0.000, 0.000  0.000, 0.000  0.000, 0.000',
    'RULE: DELTA 2',
    '  -5.000, 0.000  0.000, 0.000  5.000, 0.000',
    'END',
    '',
  ]);
});

it.each(['ruleTable', 'nest'] as const)('grades the markings in the %s form', (grading) => {
  const rule = buildRule(2, 3);
  const tree = buildTriangleWith({
    markings: [
      {
        id: 'cutout',
        name: 'Slot',
        kind: 'cutout',
        isClosed: true,
        points: buildPoints([
          [150, 20],
          [180, 20, { rule }],
          [180, 60],
        ]),
      },
      {
        id: 'hole',
        name: 'Hole',
        kind: 'drillHole',
        isClosed: false,
        points: buildPoints([[170, 100, { rule }]]),
      },
      {
        id: 'line',
        name: 'Line',
        kind: 'internalLine',
        isClosed: false,
        points: buildPoints([
          [100, 50],
          [190, 200, { rule }],
        ]),
      },
    ],
  });
  const [importedPiece] = importDxfText(...exportTexts(tree, { standard: 'astm', grading })).pieces;
  const [actual, expected] = [importedPiece, tree.pieces[0]].map((piece) =>
    piece.markings.map(({ kind, isClosed }, index) => [
      kind,
      isClosed,
      listCoordinates(piece, 1, index),
    ]),
  );
  expect(actual).toEqual(expected);
});

it('adds no vertex to a polygon with gentle corners', () => {
  const tree = generateStyle({
    name: 'Lobes',
    pieceCount: 1,
    pointCount: 100,
    sizeCount: 9,
    curvePointsPerEdge: 0,
  });
  expect(exportTexts(tree)[0].match(/VERTEX\r\n8\r\n14\r\n/g)).toHaveLength(100);
});

it('keeps text with line breaks and control codes from adding records', () => {
  const [dxf, ruleTable] = exportTexts(
    buildTriangleWith({ name: 'Größe %%d \\P', notes: 'One\n0\nEOF' }),
  );
  expect(dxf).toMatch(/^[ -~\r\n]+$/);
  expect(importDxfText(dxf, ruleTable).pieces).toMatchObject([
    { name: 'Grosse %d P', notes: 'Annotation: One 0 EOF' },
  ]);
});

it('refuses notches that coincide in some sizes only', () => {
  const notch = { id: 'notch', type: 'double', label: null } as const;
  const piece = buildPiece([
    [0, 0],
    [100, 0, { notch }],
    [106, 0, { notch, rule: buildRule(2, 0) }],
    [200, 0],
    [200, 300],
  ]);
  expect(() => exportTexts(buildTriangleStyle({ pieces: [piece] }))).toThrow(
    'Two notches of Front meet in some sizes',
  );
});
