/**
 * The content of test/fixtures/version1.db and version1.sizerun.json, which stand for the data on
 * users' phones. Never regenerate them: when the model gains a field, add its default here.
 */
import type { Edge, Piece, StyleTree } from '@app-types/style';

const PLAIN_EDGE: Edge = { curvePoints: [], finish: 'seam', allowanceMm: null };
const PLAIN_POINT = { kind: 'corner', rule: null, notch: null, edgeToNext: PLAIN_EDGE } as const;
const NO_MEASUREMENTS = { bustMm: null, waistMm: null, hipMm: null, backLengthMm: null };

const FRONT: Piece = {
  id: 'front',
  name: 'Front',
  seamAllowanceMm: 15.875,
  isAllowanceIncluded: false,
  cutQuantity: 1,
  mirrored: false,
  notes: 'Stay-stitch the waist.\nPress the "dart" toward 前中心.',
  grainline: { start: { xMm: 40, yMm: 200 }, end: { xMm: 40, yMm: 500 } },
  points: [
    { ...PLAIN_POINT, id: 'waist', name: 'CF waist', xMm: 0, yMm: 0 },
    {
      ...PLAIN_POINT,
      id: 'dart-start',
      name: 'Dart start',
      xMm: 80,
      yMm: 0,
      notch: { id: 'dart-notch', type: 'single', label: null },
    },
    { ...PLAIN_POINT, id: 'dart-tip', name: 'Dart tip', xMm: 90, yMm: 120, kind: 'dartTip' },
    { ...PLAIN_POINT, id: 'dart-end', name: 'Dart end', xMm: 100, yMm: 0 },
    {
      ...PLAIN_POINT,
      id: 'side',
      name: 'Side waist',
      xMm: 220.123456789,
      yMm: -12.5,
      edgeToNext: {
        curvePoints: [
          { xMm: 235, yMm: 40, isCorner: true },
          { xMm: 250, yMm: 120 },
        ],
        finish: 'seam',
        allowanceMm: 0,
      },
    },
    {
      id: 'hip',
      name: 'Side hip',
      xMm: 255,
      yMm: 200,
      kind: 'smooth',
      rule: {
        id: 'hip-rule',
        name: 'Hip width',
        dxPerStepMm: 12.5,
        dyPerStepMm: -0.25,
        breaks: [
          { fromStep: -2, dxPerStepMm: 10, dyPerStepMm: 0 },
          { fromStep: 3, dxPerStepMm: 150, dyPerStepMm: 1 },
        ],
        rationale: '=A quarter of the hip grade',
      },
      notch: { id: 'hip-notch', type: 'double', label: 'Zip end' },
      edgeToNext: PLAIN_EDGE,
    },
    {
      ...PLAIN_POINT,
      id: 'side-hem',
      name: 'Side hem',
      xMm: 255,
      yMm: 600,
      edgeToNext: { curvePoints: [], finish: 'hem', allowanceMm: 40 },
    },
    {
      ...PLAIN_POINT,
      id: 'center-hem',
      name: 'CF hem',
      xMm: 0,
      yMm: 600,
      edgeToNext: { curvePoints: [], finish: 'fold', allowanceMm: null },
    },
  ],
  markings: [
    {
      id: 'hip-line',
      name: 'Hip line',
      kind: 'internalLine',
      isClosed: false,
      points: [
        { ...PLAIN_POINT, id: 'hip-line-b', name: 'Hip line 1', xMm: 0, yMm: 200 },
        { ...PLAIN_POINT, id: 'hip-line-a', name: 'Hip line 2', xMm: 255, yMm: 200 },
      ],
    },
    {
      id: 'drill',
      name: 'Drill hole',
      kind: 'drillHole',
      isClosed: false,
      points: [
        {
          ...PLAIN_POINT,
          id: 'drill-center',
          name: 'Drill hole',
          xMm: 90,
          yMm: 110,
          rule: {
            id: 'drill-rule',
            name: 'Fixed',
            dxPerStepMm: 0,
            dyPerStepMm: 0,
            breaks: [],
            rationale: '',
          },
        },
      ],
    },
  ],
};

const FACING: Piece = {
  id: 'facing',
  name: 'Facing',
  seamAllowanceMm: null,
  isAllowanceIncluded: true,
  cutQuantity: 2,
  mirrored: true,
  notes: '',
  grainline: null,
  points: [
    { ...PLAIN_POINT, id: 'facing-a', name: 'A', xMm: 0, yMm: 0 },
    { ...PLAIN_POINT, id: 'facing-b', name: 'B', xMm: 200, yMm: 0 },
    { ...PLAIN_POINT, id: 'facing-c', name: 'C', xMm: 0, yMm: 150 },
  ],
  markings: [
    {
      id: 'sew',
      name: 'Sew line',
      kind: 'sewLine',
      isClosed: true,
      points: [
        { ...PLAIN_POINT, id: 'sew-a', name: 'Sew 1', xMm: 10, yMm: 10 },
        { ...PLAIN_POINT, id: 'sew-b', name: 'Sew 2', xMm: 170, yMm: 10 },
        { ...PLAIN_POINT, id: 'sew-c', name: 'Sew 3', xMm: 10, yMm: 130 },
      ],
    },
    {
      id: 'cutout',
      name: 'Cutout',
      kind: 'cutout',
      isClosed: true,
      points: [
        { ...PLAIN_POINT, id: 'cutout-a', name: 'Cutout 1', xMm: 30, yMm: 30 },
        { ...PLAIN_POINT, id: 'cutout-b', name: 'Cutout 2', xMm: 70, yMm: 30 },
        { ...PLAIN_POINT, id: 'cutout-c', name: 'Cutout 3', xMm: 30, yMm: 60 },
      ],
    },
  ],
};

const SECOND_REVISION: StyleTree = {
  style: {
    id: 'skirt-2',
    name: 'Jupe d’été 🧵',
    revisionLabel: 'Rev 2',
    parentStyleId: 'skirt-1',
    familyId: 'skirt',
    createdAt: '2026-12-02T09:00:00.000Z',
    updatedAt: '2026-12-03T17:30:00.000Z',
    lastAuditStatus: 'issues',
  },
  pieces: [FRONT, FACING],
  sizes: [
    { id: 'size-small', name: '00', step: -2, ...NO_MEASUREMENTS },
    {
      id: 'size-base',
      name: '0',
      step: 0,
      bustMm: 920,
      waistMm: 740.5,
      hipMm: 980,
      backLengthMm: 410,
    },
    { id: 'size-large', name: 'L / XL', step: 3, ...NO_MEASUREMENTS },
  ],
  seamPairs: [
    {
      id: 'waist-seam',
      name: 'Waist',
      sideA: [
        { pieceId: 'front', fromPointId: 'waist', toPointId: 'dart-start' },
        { pieceId: 'front', fromPointId: 'dart-end', toPointId: 'side' },
      ],
      sideB: [{ pieceId: 'facing', fromPointId: 'facing-a', toPointId: 'facing-b' }],
      easeMm: -1.5,
      toleranceMm: 2,
    },
  ],
  measurements: [
    {
      id: 'hip-girth',
      name: 'Finished hip',
      spans: [{ pieceId: 'front', fromPointId: 'waist', toPointId: 'hip', kind: 'horizontal' }],
      multiplier: 4,
      chartColumn: 'hipMm',
      toleranceMm: 10,
    },
    {
      id: 'binding',
      name: 'Binding',
      spans: [
        { pieceId: 'front', fromPointId: 'side', toPointId: 'side-hem', kind: 'outline' },
        { pieceId: 'front', fromPointId: 'waist', toPointId: 'center-hem', kind: 'vertical' },
        { pieceId: 'facing', fromPointId: 'facing-b', toPointId: 'facing-c', kind: 'straight' },
      ],
      multiplier: 0.5,
      chartColumn: null,
      toleranceMm: 0,
    },
  ],
};

const FIRST_REVISION: StyleTree = {
  style: {
    id: 'skirt-1',
    name: 'Jupe',
    revisionLabel: 'Rev 1',
    parentStyleId: null,
    familyId: 'skirt',
    createdAt: '2026-12-01T10:00:00.000Z',
    updatedAt: '2026-12-01T10:00:00.000Z',
    lastAuditStatus: 'notRun',
  },
  pieces: [],
  sizes: [],
  seamPairs: [],
  measurements: [],
};

/** In the order of the style list, which puts the revision before its parent. */
export const VERSION_1_STYLES: readonly StyleTree[] = [SECOND_REVISION, FIRST_REVISION];
