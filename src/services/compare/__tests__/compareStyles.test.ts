import type { Piece, Point, StyleTree } from '@app-types/style';
import { createRevision } from '@services/editing/copies';
import { makeBaseSize } from '@services/editing/makeBase';
import { STRAIGHT_EDGE } from '@services/records/factories';
import { loadExampleStyle } from '@services/styleFile/example';
import {
  buildPoints,
  buildRule,
  buildSize,
  buildTriangleStyle,
  createTestId,
} from '@test/builders';
import { runTaskSync } from '@utils/task';

import { flipCapTopRule, updateNamedPoints } from '../../../../dev/seeds/checkSeeds';
import { compareStyles } from '../compareStyles';

const triangle = buildTriangleStyle();
const [pointA, pointB, pointC] = triangle.pieces[0].points;

function listChanges(after: StyleTree, before = triangle) {
  return runTaskSync(compareStyles(before, after, 'mm')).changes;
}

function changePoint(name: string, fields: Partial<Point>, tree = triangle) {
  return updateNamedPoints(tree, name, (point) => ({ ...point, ...fields }));
}

function changePiece(fields: Partial<Piece>) {
  return { ...triangle, pieces: [{ ...triangle.pieces[0], ...fields }] };
}

/** Gives the edge from A(0,0) to B(200,0) one curve point. */
function bendTopEdge(xMm: number, yMm: number) {
  return changePoint('A', { edgeToNext: { ...STRAIGHT_EDGE, curvePoints: [{ xMm, yMm }] } });
}

describe('comparing revisions', () => {
  const example = loadExampleStyle();
  const revision = createRevision(example, [], createTestId, example.style.createdAt);

  it('lists nothing for an unedited revision', () => {
    expect(listChanges(revision, example)).toEqual([]);
  });

  it('lists exactly one moved point and one changed rule, largest movement first', () => {
    const editedRevision = flipCapTopRule(changePoint('CF neck', { yMm: 86 }, revision));

    // The cap top's offset in 3XL changes from -17 to 17.
    expect(listChanges(editedRevision, example)).toMatchObject([
      { entity: 'rule', kind: 'changed', name: 'Cap top', movementMm: 34, peakStep: 4 },
      { entity: 'point', kind: 'changed', name: 'CF neck', movementMm: 10 },
    ]);
  });
});

describe('comparing pieces', () => {
  it('matches names without regard to case', () => {
    expect(listChanges(changePiece({ name: 'FRONT' }))).toEqual([]);
  });

  it('lists a renamed piece as added and removed, without its points', () => {
    expect(listChanges(changePiece({ name: 'Yoke' }))).toMatchObject([
      { entity: 'piece', kind: 'added', name: 'Yoke' },
      { entity: 'piece', kind: 'removed', name: 'Front' },
    ]);
  });

  it.each<[string, Partial<Piece>]>([
    ['Seam allowance: not set (was 10 mm)', { seamAllowanceMm: null }],
    ['Cut quantity: 2 (was 1)', { cutQuantity: 2 }],
    ['Mirrored: yes (was no)', { mirrored: true }],
    ['Grainline: yes (was no)', { grainline: { start: pointA, end: pointC } }],
    ['Notes edited', { notes: 'Interface' }],
    ['Points reordered', { points: [pointA, pointC, pointB] }],
  ])('reports “%s”', (expectedDetail, fields) => {
    expect(listChanges(changePiece(fields))).toMatchObject([
      { entity: 'piece', kind: 'changed', details: [expectedDetail] },
    ]);
  });

  it('ignores a different start point of the same outline', () => {
    expect(listChanges(changePiece({ points: [pointB, pointC, pointA] }))).toEqual([]);
  });
});

describe('comparing points', () => {
  it('gives both coordinates and the distance of a move', () => {
    expect(listChanges(changePoint('C', { xMm: 203, yMm: 304 }))).toMatchObject([
      { movementMm: 5, details: ['x: 203 mm (was 200 mm)', 'y: 304 mm (was 300 mm)'] },
    ]);
  });

  it('ignores the rounding of a file', () => {
    expect(listChanges(changePoint('C', { xMm: 200.0001 }))).toEqual([]);
  });

  it('lists a renamed point as added and removed, without its rule', () => {
    expect(listChanges(changePoint('C', { name: 'Hem' }))).toMatchObject([
      { entity: 'point', kind: 'added', name: 'Hem' },
      { entity: 'point', kind: 'removed', name: 'C' },
    ]);
  });

  it('lists a new notch', () => {
    const after = changePoint('B', { notch: { id: 'notch', type: 'double', label: null } });

    expect(listChanges(after)).toMatchObject([{ details: ['Notch: double (was none)'] }]);
  });

  it('lists a moved marking point', () => {
    const points = buildPoints([[150, 50, { name: 'Pocket' }]]);
    const before = changePiece({
      markings: [{ id: 'hole', name: 'Hole', kind: 'drillHole', isClosed: false, points }],
    });

    expect(listChanges(changePoint('Pocket', { yMm: 57 }, before), before)).toMatchObject([
      { entity: 'point', name: 'Pocket', movementMm: 7 },
    ]);
  });
});

describe('comparing curves', () => {
  const curved = bendTopEdge(100, -20);

  it('measures a new curve from the straight edge', () => {
    expect(listChanges(curved)).toMatchObject([
      { name: 'A', movementMm: 20, details: ['Curve to B reshaped'] },
    ]);
  });

  it('measures a moved curve point', () => {
    expect(listChanges(bendTopEdge(100, -26), curved)).toMatchObject([
      { name: 'A', movementMm: 6 },
    ]);
  });

  it('lists only the moved end when the curve points follow it', () => {
    const after = changePoint('B', { xMm: 300 }, bendTopEdge(150, -30));

    expect(listChanges(after, curved)).toMatchObject([{ name: 'B', movementMm: 100 }]);
  });
});

describe('comparing rules', () => {
  it('lists a removed rule with the movement that it caused', () => {
    expect(listChanges(changePoint('B', { rule: null }))).toMatchObject([
      { entity: 'rule', kind: 'removed', movementMm: 5 },
    ]);
  });

  it('lists an added zero rule', () => {
    expect(listChanges(triangle, changePoint('A', { rule: null }))).toMatchObject([
      { entity: 'rule', kind: 'added', movementMm: 0 },
    ]);
  });

  it('lists a new size break at the size that it moves', () => {
    const breaks = [{ fromStep: -1, dxPerStepMm: 2, dyPerStepMm: 0 }];

    expect(listChanges(changePoint('B', { rule: buildRule(5, 0, { breaks }) }))).toMatchObject([
      { movementMm: 3, peakStep: -1, details: ['Size break at step −1: dx 2, dy 0 mm (was none)'] },
    ]);
  });

  it('lists an edited rationale', () => {
    const rule = buildRule(5, 0, { rationale: 'A quarter of the bust grade' });

    expect(listChanges(changePoint('B', { rule }))).toMatchObject([
      { details: ['Rationale edited'] },
    ]);
  });
});

describe('comparing sizes', () => {
  it('lists added, changed and removed sizes', () => {
    const sizes = [buildSize('M', 0, { hipMm: 980 }), buildSize('L', 2), buildSize('XL', 3)];

    expect(listChanges({ ...triangle, sizes })).toMatchObject([
      { name: 'M', kind: 'changed', details: ['Hip: 980 mm (was not set)'] },
      { name: 'L', kind: 'changed', details: ['Step: +2 (was +1)'] },
      { name: 'XL', kind: 'added' },
      { name: 'S', kind: 'removed' },
    ]);
  });
});

it('lists no change after "Make base", which alters no outline', () => {
  const example = loadExampleStyle();
  const rebasedExample = makeBaseSize(example, example.sizes[4]);

  expect(listChanges(rebasedExample, example)).toEqual([]);
  expect(listChanges(example, rebasedExample)).toEqual([]);
});
